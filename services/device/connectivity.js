import NetInfo from '@react-native-community/netinfo';

/** "Online" means that the API answers, so a captive portal counts as offline. */
export const createConnectivity = (apiUrl) => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribe: (listener) => {
      let wasOnline;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both fields are null until they have been measured; requests need not wait for that.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
};
