// Expo Go and the browser cannot receive push. The simulator's inbox shows what is sent to the token.
import { createUuid } from '../../src/services/identifiers';
import { storage } from '../../src/services/storage';

const PERMISSION_KEY = 'dev:pushPermission';
const TOKEN_KEY = 'dev:pushToken';

const pendingTaps = [];
let tapListener = null;

/** Acts as a tap on a notification with `data`. Before the app listens, it is a cold start. */
globalThis.simulatePushTap = (data) => (tapListener ? tapListener(data) : pendingTaps.push(data));

async function grantPermission() {
  await storage.setItem(PERMISSION_KEY, 'granted');
  return 'granted';
}

export const push = {
  createChannel: async () => {},
  getPermission: async () => (await storage.getItem(PERMISSION_KEY)) ?? 'undetermined',
  requestPermission: grantPermission,
  openSystemSettings: grantPermission,

  async getToken() {
    const token = (await storage.getItem(TOKEN_KEY)) ?? `ExponentPushToken[${createUuid()}]`;
    await storage.setItem(TOKEN_KEY, token);
    return token;
  },

  observeTokenChange: () => () => {},

  observeTaps(onTap) {
    tapListener = onTap;
    pendingTaps.splice(0).forEach((data) => onTap(data));
    return () => {
      tapListener = null;
    };
  },

  unregister: () => storage.removeItem(TOKEN_KEY),
};
