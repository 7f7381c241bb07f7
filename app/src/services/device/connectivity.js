import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../../config/server';

const listeners = new Set();

// On Android NetInfo repeats the system's "no internet" even while its own probe reaches our server.
async function reachabilityTest({ status }) {
  const isOurServer = status === 204;
  if (isOurServer) listeners.forEach((listener) => listener(true));
  return isOurServer;
}

// Left alone, NetInfo probes a Google address on iOS.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/** Tells `listener` whether the server can be reached, at times twice in a row. */
export function onConnectivity(listener) {
  listeners.add(listener);
  // null means not known yet, which is not offline.
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
  return () => {
    listeners.delete(listener);
    unsubscribe();
  };
}
