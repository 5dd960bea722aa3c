import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { MANAGER_ID } from '../../../../tests/screens/account';
import { pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { Button } from '../../../components/Button';
import { usePushNotifications } from '../../../hooks/usePushNotifications';
import {
  DEVICE_DELETION_TIMEOUT_MS,
  useSignOut,
  useSignOutCleanup,
} from '../../../hooks/useSignOut';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { usePushStore } from '../../../stores/pushStore';
import { DevicesScreen } from '../../settings/DevicesScreen';
import { NotificationSettingsScreen } from '../../settings/NotificationSettingsScreen';
import { PushPrompt } from '../PushPrompt';

const TARGET = { type: 'request', id: 'request-1' };

function PushHost() {
  usePushNotifications();
  return <PushPrompt />;
}

function SignOutHost() {
  useSignOutCleanup();
  return <Button label="Sign out" onPress={useSignOut()} />;
}

/** Calls the listener that was last passed to `observerMock`. */
function emitEvent(observerMock, value) {
  return act(async () => observerMock.mock.lastCall[0](value));
}

function renderUndetermined(counters) {
  const push = { getPermission: jest.fn(async () => 'undetermined') };
  return renderScreen(PushHost, { counters, services: { push } });
}

function getSavedToken({ database }) {
  return database.saveDevice.mock.lastCall[1].pushToken;
}

describe('permission prompt', () => {
  test('is absent until the cluster has a member or a request', async () => {
    await renderUndetermined({});

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  test('registers the token once the permission is granted', async () => {
    const { services } = await renderUndetermined({ pendingRequestCount: 1 });
    expect(getSavedToken(services)).toBeNull();

    await pressControl('Turn on notifications');

    expect(getSavedToken(services)).toBe('ExponentPushToken[first]');
  });

  test('is dismissed without a permission request', async () => {
    const { services } = await renderUndetermined({ activeRiderCount: 1 });

    await pressControl('Not now');

    expect(screen.queryByText('Turn on notifications')).toBeNull();
    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });
});

describe('device registration', () => {
  test('saves a changed token', async () => {
    const { services } = await renderScreen(PushHost);
    services.push.getToken.mockResolvedValue('ExponentPushToken[second]');

    await emitEvent(services.push.observeTokenChange);

    expect(getSavedToken(services)).toBe('ExponentPushToken[second]');
  });

  test('clears the token when the permission is revoked in system settings', async () => {
    const { services } = await renderScreen(PushHost);
    services.push.getPermission.mockResolvedValue('denied');

    await emitEvent(services.connectivity.observeForeground);

    expect(getSavedToken(services)).toBeNull();
  });

  test('waits for a connection', async () => {
    const { services } = await renderScreen(PushHost, { isOnline: false });
    expect(services.database.saveDevice).not.toHaveBeenCalled();

    await act(async () => useConnectivityStore.setState({ isOnline: true }));

    expect(services.database.saveDevice).toHaveBeenCalledTimes(1);
  });
});

describe('notification tap', () => {
  test('opens the target', async () => {
    const { services, onNavigate } = await renderScreen(PushHost);

    await emitEvent(services.push.observeTaps, { managerId: MANAGER_ID, target: TARGET });

    expect(onNavigate).toHaveBeenCalledWith('RequestDetail', { requestId: 'request-1' });
  });

  test.each([
    ['for another manager', { managerId: 'manager-2', target: TARGET }, {}],
    ['without data', undefined, {}],
    [
      'while the bond is unfunded',
      { managerId: MANAGER_ID, target: TARGET },
      { status: 'unfunded' },
    ],
  ])('is ignored %s', async (description, data, bond) => {
    const { services, onNavigate } = await renderScreen(PushHost, { bond });

    await emitEvent(services.push.observeTaps, data);

    expect(onNavigate).not.toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  test('ends the session when the device deletion never settles', async () => {
    const database = { deleteDevice: jest.fn(() => new Promise(() => {})) };
    const { services } = await renderScreen(SignOutHost, { services: { database } });
    jest.useFakeTimers();

    fireEvent.press(screen.getByText('Sign out'));
    await act(() => jest.advanceTimersByTimeAsync(DEVICE_DELETION_TIMEOUT_MS));

    expect(database.deleteDevice).toHaveBeenCalledWith(MANAGER_ID, 'device-1');
    expect(services.auth.signOut).toHaveBeenCalled();
  });

  test('ends the session at once while offline', async () => {
    const { services } = await renderScreen(SignOutHost, { isOnline: false });

    await pressControl('Sign out');

    expect(services.auth.signOut).toHaveBeenCalled();
  });

  test('deletes saved reports when no one is signed in', async () => {
    const { services } = await renderScreen(SignOutHost, { user: null });

    expect(services.files.deleteReports).toHaveBeenCalled();
  });

  test('unregisters push again on reconnection', async () => {
    const { services } = await renderScreen(SignOutHost, { user: null, isOnline: false });

    await act(async () => useConnectivityStore.setState({ isOnline: true }));

    expect(services.push.unregister).toHaveBeenCalledTimes(2);
  });

  test('keeps push registered while signed in', async () => {
    const { services } = await renderScreen(SignOutHost);

    expect(services.push.unregister).not.toHaveBeenCalled();
  });
});

describe('notification settings', () => {
  function disableDisputes() {
    return act(async () => fireEvent(screen.getByLabelText('Disputes'), 'valueChange', false));
  }

  test('links to system settings after a refusal', async () => {
    usePushStore.setState({ permission: 'denied' });
    const { services } = await renderScreen(NotificationSettingsScreen);

    await pressControl('Open phone settings');

    expect(services.push.openSystemSettings).toHaveBeenCalled();
  });

  test('writes every category when one is switched off', async () => {
    const { services } = await renderScreen(NotificationSettingsScreen);

    await disableDisputes();

    const otherCategories = { requests: true, kyc: true, stalledTasks: true, penalties: true };
    expect(services.database.updateManager).toHaveBeenCalledWith(MANAGER_ID, {
      notificationPreferences: { ...otherCategories, payments: true, disputes: false },
    });
  });

  test('restores the switch and reports a failed save', async () => {
    const database = { updateManager: () => Promise.reject(new Error('write failed')) };
    await renderScreen(NotificationSettingsScreen, { services: { database } });

    await disableDisputes();

    // `toBeChecked` does not support Android's native switch.
    const switchValues = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value);
    expect(switchValues).not.toContain(false);
    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});

describe('devices', () => {
  test('marks only this device', async () => {
    const devices = [
      { id: '1', deviceId: 'device-1', name: 'Tecno Spark 20', lastSeen: new Date() },
      { id: '2', deviceId: 'device-2', name: null, lastSeen: new Date() },
    ];
    await renderScreen(DevicesScreen, { collections: { devices } });

    expect(screen.getAllByText('This device')).toHaveLength(1);
    expect(screen.getByText('Unknown phone')).toBeOnTheScreen();
  });

  test('revokes every session and then ends this one', async () => {
    const { services } = await renderScreen(DevicesScreen, { callables: { revokeSessions() {} } });

    await pressControl('Sign out everywhere');
    await pressControl('Sign out all devices');

    expect(services.callFunction).toHaveBeenCalledWith('revokeSessions', expect.anything());
    expect(services.auth.signOut).toHaveBeenCalled();
  });
});
