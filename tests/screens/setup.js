import { act, configure } from '@testing-library/react-native';
import { i18n } from '../../src/i18n';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { usePreferenceStore } from '../../src/stores/preferenceStore';
import { usePushStore } from '../../src/stores/pushStore';
import { resetQueries } from '../../src/stores/queryStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { useToastStore } from '../../src/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `vouchline:/${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'NG', decimalSeparator: '.' }],
}));

configure({ asyncUtilTimeout: 10_000 });

// A missing translation fails the test that renders it.
i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`translation key=${key} is missing`);
};

const STORES = [
  useConnectivityStore,
  usePreferenceStore,
  usePushStore,
  useSessionStore,
  useToastStore,
];

beforeEach(() =>
  act(async () => {
    STORES.forEach((store) => store.setState(store.getInitialState(), true));
    await i18n.changeLanguage('en');
    await resetQueries();
  }),
);

afterEach(() => jest.useRealTimers());
