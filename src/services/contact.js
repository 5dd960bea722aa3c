import { Linking } from 'react-native';

/** `phone` is in E.164 format. Both reject if the device has no app for the URL scheme. */
export const contact = {
  openDialer: (phone) => Linking.openURL(`tel:${phone}`),
  openMessages: (phone) => Linking.openURL(`sms:${phone}`),
};
