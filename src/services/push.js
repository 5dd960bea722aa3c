import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports the status `denied` before the first request, so `status` is not used. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const push = {
  /** Android needs the channel before the permission request and the token. A no-op on iOS. */
  createChannel: (name) =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  openSystemSettings: () => Linking.openSettings(),

  async getToken() {
    const { projectId } = Constants.expoConfig.extra.eas;
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
  },

  /** Every `getToken` call also emits the native token, so only a different one is reported. */
  observeTokenChange(onChange) {
    let previousToken;
    const subscription = Notifications.addPushTokenListener(({ data: nativeToken }) => {
      const hasChanged = previousToken !== undefined && nativeToken !== previousToken;
      previousToken = nativeToken;
      if (hasChanged) onChange();
    });
    return () => subscription.remove();
  },

  /** Reports the `data` of each tapped notification once, including the one that opened the app. */
  observeTaps(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Stops delivery to this installation. On Android it rejects while offline. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    // Otherwise the next start would link a new native token to the same Expo token.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },
};
