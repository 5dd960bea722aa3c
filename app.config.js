const BRAND_COLOR = '#1b4f46';
const APPLICATION_ID = 'com.vouchline.app';

const REQUIRED_VARIABLES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'EAS_PROJECT_ID',
];

// EAS supplies secret file variables only on its builder, not while the CLI reads this config.
const BUILDER_VARIABLES = ['GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICES_PLIST'];

// Added by the native template or by a library; the app uses none of them.
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

function readSettings() {
  const names = [...REQUIRED_VARIABLES, ...(process.env.EAS_BUILD ? BUILDER_VARIABLES : [])];
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing build configuration: ${missingNames.join(', ')}. See docs/release.md. ` +
        'To run the app locally, use "npm run dev".',
    );
  }
  return process.env;
}

export default function createAppConfig() {
  const settings = readSettings();

  return {
    name: 'Vouchline',
    slug: 'vouchline',
    version: '1.0.0',
    scheme: 'vouchline',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      '@react-native-community/datetimepicker',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      ['expo-localization', { supportedLocales: ['en', 'fr', 'sw'] }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      'expo-web-browser',
    ],
    extra: {
      eas: { projectId: settings.EAS_PROJECT_ID },
      firebase: {
        options: {
          apiKey: settings.FIREBASE_API_KEY,
          projectId: settings.FIREBASE_PROJECT_ID,
          appId: settings.FIREBASE_APP_ID,
        },
        region: 'us-central1',
      },
    },
  };
}
