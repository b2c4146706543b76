import { create } from 'zustand';

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** False from a request that got no response until the next one that does. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

/** Screens read this through `useIsOnline` from the component kit. */
export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}
