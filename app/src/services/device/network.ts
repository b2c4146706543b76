import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current status and on each change. Returns an unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export const network: Network = {
  subscribe(listener) {
    // The default reachability probe calls a third-party host; API requests measure reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
