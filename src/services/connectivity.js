import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const connectivity = {
  /** `isInternetReachable` is null while unknown, which is not offline. */
  observeOnline: (onChange) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    ),

  observeForeground(onForeground) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};
