import { createStore } from 'zustand';

export function createFakeNetwork() {
  const store = createStore(() => ({ isConnected: true }));
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(store.getState().isConnected);
      return store.subscribe(({ isConnected }) => listener(isConnected));
    },
    setConnected: (isConnected: boolean) => store.setState({ isConnected }),
  };
}
