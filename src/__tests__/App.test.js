import { act, render, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { buildAccountCollections, USER } from '../../tests/screens/account';
import { pressControl } from '../../tests/screens/controls';
import { buildRequest } from '../../tests/screens/requests';
import { createTestServices } from '../../tests/screens/services';
import { App } from '../App';
import { storage } from '../services/storage';
import { usePreferenceStore } from '../stores/preferenceStore';
import { useQueryStore } from '../stores/queryStore';
import { useSessionStore } from '../stores/sessionStore';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function reportUser(onUser) {
  onUser(USER);
}

function renderApp({ collections, observeUser = reportUser } = {}) {
  const services = createTestServices({
    collections: { ...buildAccountCollections({}), ...collections },
    overrides: { auth: { observeUser } },
  });
  render(<App services={services} />);
  return services;
}

function setLaunchLink(url) {
  getLinkingURL.mockReturnValue(url);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
}

function findHome() {
  return screen.findByText('Earnings this week');
}

beforeEach(() => setLaunchLink(null));
afterEach(() => jest.restoreAllMocks());

test('a link opens its record, with Home underneath', async () => {
  setLaunchLink('vouchline://requests/request-1');
  renderApp({ collections: { requests: [buildRequest({ status: 'expired' })] } });
  await screen.findByRole('heading', { name: 'Ngozi Okafor' });

  await pressControl('Back');

  expect(await findHome()).toBeOnTheScreen();
});

test('a return from the background reconnects the listeners', async () => {
  const { connectivity, database } = renderApp();
  await findHome();

  await act(async () => {
    connectivity.observeForeground.mock.calls.forEach(([onForeground]) => onForeground());
  });

  expect(database.reconnect).toHaveBeenCalledTimes(1);
});

test('a crash is reported, and the way back does not reopen the link that caused it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  setLaunchLink('vouchline://requests/request-1');
  const malformedRequest = buildRequest({ codeId: null });
  const { crashReporter } = renderApp({ collections: { requests: [malformedRequest] } });
  await screen.findByText('Something went wrong');
  expect(crashReporter.recordError.mock.calls[0][0]).toBeInstanceOf(TypeError);

  await pressControl('Back to the start');

  expect(await findHome()).toBeOnTheScreen();
});

test('a cold start opens Home from the cache before Auth or the database answers', async () => {
  renderApp();
  await findHome();
  screen.unmount();
  const storedSession = await storage.getItem('session');
  useQueryStore.setState({}, true);
  useSessionStore.setState({ user: undefined });
  await storage.setItem('session', storedSession);

  renderApp({
    collections: { managers: 'loading', bonds: 'loading', config: 'loading' },
    observeUser: () => {},
  });
  await act(() => useSessionStore.persist.rehydrate());

  expect(await findHome()).toBeOnTheScreen();
});

test('the appearance preference also applies to the native keyboards and dialogs', async () => {
  const { appearance } = renderApp({ observeUser: () => {} });

  await act(async () => usePreferenceStore.setState({ appearance: 'dark' }));

  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
