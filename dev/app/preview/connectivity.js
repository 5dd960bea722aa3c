import { connectivity as phoneConnectivity } from '../../../src/services/connectivity';

// In Chromium, NetInfo listens to `navigator.connection`, which misses the return to online.
export const connectivity = {
  ...phoneConnectivity,

  observeOnline(onChange) {
    const controller = new AbortController();
    const reportStatus = () => onChange(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};
