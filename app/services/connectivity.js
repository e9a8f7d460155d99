import NetInfo from "@react-native-community/netinfo";

/** "Online" means that our server answers, and no third-party host is polled. */
export function createConnectivity(apiUrl) {
  return {
    /** Calls `onChange(isOnline)` now and after each check. Returns the unsubscribe function. */
    subscribeToStatus(onChange) {
      NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/health`,
        async reachabilityTest({ status }) {
          // On a network change, Android's own verdict replaces this one in NetInfo's state, and
          // NetInfo does not report a check whose result is the same as the last.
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
