import NetInfo from "@react-native-community/netinfo";

/** `isOnline` means that `GET /health` at `apiUrl` returns 200. No other host is polled. */
export function createConnectivity(apiUrl) {
  return {
    /** Calls `onChange(isOnline)` now and after each check. Returns the unsubscribe function. */
    subscribeToStatus(onChange) {
      NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/health`,
        async reachabilityTest({ status }) {
          // On a network change, Android overwrites `isInternetReachable` in NetInfo's state, and
          // NetInfo emits no event for a check whose result equals that of the previous check.
          onChange(status === 200);
          return status === 200;
        },
      });
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both values are null while unknown, which must not block requests.
        onChange(isConnected !== false && isInternetReachable !== false),
      );
    },

    /** Checks now, without waiting for NetInfo's timer. */
    refreshStatus: () => NetInfo.refresh(),
  };
}
