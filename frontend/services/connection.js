import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '../../common/rules.js';
import { SERVER_URL } from './serverAddress';

// Left alone, NetInfo probes an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 2 * SECOND,
  useNativeReachability: false,
});

/** Reports whether our server can be reached. Returns a function that stops watching. */
export const watchConnection = (onChange) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onChange(false);
    else if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });

export const recheckConnection = () => NetInfo.refresh();
