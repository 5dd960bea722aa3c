export const PROJECT_ID = 'demo-vouchline';
export const REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  expo: 8081,
  simulator: 8090,
  smtp: 8025,
};

export const SIMULATOR_URL = `http://${LOOPBACK_HOST}:${PORTS.simulator}`;

/** A service that a phone reaches at `host` must also accept connections on loopback. */
export function getBindAddress(host) {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
}

/** Operations' settings of the local platform. */
export const PLATFORM_CONFIG = {
  currency: 'NGN',
  timeZone: 'Africa/Lagos',
  defaultCountry: 'NG',
  minimumBond: 5_000_000,
  minimumPayout: 100_000,
  capacityPerUnit: 300,
  memberLimitRate: 0.2,
  shareRate: 0.05,
  payoutProviders: [
    { code: 'harbour-bank', name: 'Harbour Bank', type: 'bank' },
    { code: 'savanna-trust', name: 'Savanna Trust', type: 'bank' },
    { code: 'swiftpay', name: 'SwiftPay Mobile Money', type: 'mobile_money' },
  ],
};

/** Points the Admin SDK at the emulators and stops it from probing for a metadata server. */
export const EMULATOR_VARIABLES = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
