import NetInfo from "@react-native-community/netinfo";

export function createConnectivity(apiUrl) {
  // "Online" means that our server answers, and no third-party host is polled.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    /** Calls `onChange(isOnline)` now and on each change. Returns the unsubscribe function. */
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both values are null while unknown, which must not block requests.
        onChange(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
