import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../../config/server';

// Left alone, NetInfo probes a Google address on iOS.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async ({ status }) => status === 204,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

// null means not known yet, which is not offline.
export const onConnectivity = (listener) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
