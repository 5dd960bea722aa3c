import merge from 'lodash/merge';
import { createMemoryDatabase } from './memoryDatabase';

function createAsyncMock() {
  return jest.fn(async () => {});
}

/** `callables` maps a name to its implementation; `overrides` adds or replaces service methods. */
export function createTestServices({ collections, callables = {}, overrides }) {
  const services = {
    auth: { signOut: createAsyncMock() },
    database: createMemoryDatabase(collections),
    callFunction: jest.fn(async (name, input) => callables[name](input)),
    crashReporter: { recordError: jest.fn() },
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
