import * as Application from 'expo-application';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export const device = {
  getAppVersion: () =>
    `${Application.nativeApplicationVersion} (${Application.nativeBuildVersion})`,

  /** `name` is the model, because the name that an owner gives a phone is personal data. */
  async getIdentity() {
    const deviceId =
      Platform.OS === 'android'
        ? Application.getAndroidId()
        : await Application.getIosIdForVendorAsync();
    return { deviceId, platform: Platform.OS, name: modelName };
  },
};
