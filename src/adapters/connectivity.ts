import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {ConnectivityAdapter} from '../types/adapters';

export function createConnectivity(serverUrl: string): ConnectivityAdapter {
  // The default configuration probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(
        ({isConnected, isInternetReachable}) => {
          // null means not known yet, which must not block requests.
          const isOnline =
            isConnected !== false && isInternetReachable !== false;
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
          }
        },
      );
      // A suspended app misses network changes, and its probe fails.
      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          if (status === 'active') {
            void NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
