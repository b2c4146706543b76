import { create } from 'zustand';

import { parseActivationLink, type Activation } from '../services/activationLink';

/** An opened activation link. It waits here until the sign-in screen is mounted. */
export const useActivationStore = create<{ activation: Activation | null }>(() => ({
  activation: null,
}));

export function storeActivationLink(url: string): void {
  const activation = parseActivationLink(url);
  if (activation) useActivationStore.setState({ activation });
}
