import { runExpo } from './expo.js';

// Android grants these at install time, without asking the user.
const INSTALL_TIME_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

let nativeConfig;

beforeAll(async () => {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  nativeConfig = config._internal.modResults;
});

test('Android requests no runtime permission but notifications', () => {
  const runtimePermissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])
    .filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name))
    .filter((name) => name !== 'android.permission.POST_NOTIFICATIONS');

  expect(runtimePermissions).toEqual([]);
});

test('Android backup is off', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;

  expect(application.$['android:allowBackup']).toBe('false');
});

test('iOS declares no permission prompt', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS allows only encrypted connections', () => {
  expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
});

test('a build without configuration fails and names the missing variable', async () => {
  await expect(runExpo(['config'], { FIREBASE_API_KEY: '' })).rejects.toThrow(
    'Missing build configuration: FIREBASE_API_KEY',
  );
});
