import NetInfo from '@react-native-community/netinfo';

/** Must run before any subscription: NetInfo's default check calls Google. */
export function configureNetworkCheck(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
}

/** Calls `listener(hasNetwork)`. A null from NetInfo means unknown, not offline. */
export function subscribeToNetwork(listener) {
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
