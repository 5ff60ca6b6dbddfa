import NetInfo from '@react-native-community/netinfo';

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
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
