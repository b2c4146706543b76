import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

interface ConfirmState {
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  hostIds: string[];
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  answerRequest: (isConfirmed: boolean) => void;
  registerHost: (hostId: string) => () => void;
}

function createConfirmStore() {
  return createStore<ConfirmState>((set, get) => ({
    request: null,
    hostIds: [],
    confirm: (options) => {
      get().request?.resolve(false);
      return new Promise((resolve) => set({ request: { ...options, resolve } }));
    },
    answerRequest: (isConfirmed) => {
      get().request?.resolve(isConfirmed);
      set({ request: null });
    },
    registerHost: (hostId) => {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter((id) => id !== hostId) });
    },
  }));
}

const ConfirmContext = createContext<ReturnType<typeof createConfirmStore> | null>(null);

function useConfirmStore() {
  const store = useContext(ConfirmContext);
  if (!store) throw new Error('useConfirm requires a UiProvider ancestor');
  return store;
}

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm() {
  return useStore(useConfirmStore(), (state) => state.confirm);
}

/**
 * Renders the dialog if it is the most recently mounted host. On iOS the dialog covers only its
 * host's parent view, so every BottomSheet mounts a host.
 */
export function ConfirmHost() {
  const hostId = useId();
  const { request, hostIds, answerRequest, registerHost } = useStore(useConfirmStore());

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (!request || hostIds.at(-1) !== hostId) return null;
  return <ConfirmDialog {...request} onAnswer={answerRequest} />;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createConfirmStore);

  return (
    <ConfirmContext value={store}>
      <ConfirmHost />
      {children}
    </ConfirmContext>
  );
}
