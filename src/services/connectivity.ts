import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Tells the listener now and at each change. Returns a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

/** Online means that our own server answers, which a kitchen's wifi alone does not promise. */
export function createConnectivity(serverUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  // iOS tells an app in the background of no change, and fails the check that it had under way.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
