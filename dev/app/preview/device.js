import { createUuid } from '../../../src/services/identifiers';
import { version } from '../package.json';

const DEVICE_ID_KEY = 'preview:deviceId';

export const device = {
  getAppVersion: () => `${version} (preview)`,

  async getIdentity() {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createUuid();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return { deviceId, platform: 'web', name: 'Browser preview' };
  },
};
