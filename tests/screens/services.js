import merge from 'lodash/merge';
import { createMemoryDatabase } from './memoryDatabase';

function createAsyncMock() {
  return jest.fn(async () => {});
}

function createObserverMock() {
  return jest.fn(() => function unsubscribe() {});
}

/** `callables` maps a name to its implementation; `overrides` adds or replaces service methods. */
export function createTestServices({ collections, callables = {}, overrides }) {
  const services = {
    appearance: { setColorScheme: jest.fn() },
    auth: { observeUser: createObserverMock(), signOut: createAsyncMock() },
    database: createMemoryDatabase(collections),
    callFunction: jest.fn(async (name, input) => callables[name](input)),
    connectivity: { observeOnline: createObserverMock(), observeForeground: createObserverMock() },
    crashReporter: { recordError: jest.fn() },
    device: {
      getAppVersion: () => '1.0.0 (1)',
      getIdentity: async () => ({
        deviceId: 'device-1',
        platform: 'android',
        name: 'Tecno Spark 20',
      }),
    },
    files: {
      downloadReport: jest.fn(async ({ fileName }) => `file:///cache/reports/${fileName}`),
      shareReport: createAsyncMock(),
      deleteReports: createAsyncMock(),
    },
    push: {
      createChannel: createAsyncMock(),
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSystemSettings: createAsyncMock(),
      getToken: jest.fn(async () => 'ExponentPushToken[first]'),
      observeTokenChange: createObserverMock(),
      observeTaps: createObserverMock(),
      unregister: createAsyncMock(),
    },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn(), signalSelection: jest.fn() },
    sharing: { shareText: createAsyncMock(), copyText: createAsyncMock() },
  };
  return merge(services, overrides);
}

/** Returns a callable implementation that fails as the Functions SDK does for a broken rule. */
export function refuseWith(reason, details) {
  return () => {
    throw Object.assign(new Error(reason), {
      code: 'functions/failed-precondition',
      details: { ...details, reason },
    });
  };
}
