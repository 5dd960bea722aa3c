import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const sharing = {
  // expo-sharing accepts only file URLs.
  shareText: (message) => Share.share({ message }),
  copyText: (text) => setStringAsync(text),
};
