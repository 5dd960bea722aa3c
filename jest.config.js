// The app is tested in a zone west of UTC, and unlike the cluster's, to expose local-time mistakes.
process.env.TZ = 'America/Bogota';

const TRANSFORMED_PACKAGES = [
  '@expo',
  '@openspacelabs',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    // React flushes its work in these callbacks; faked, they block the next test's render.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/setup.js'],
    moduleNameMapper: {
      // The preset does not transform `.mjs`, which is this package's React Native build.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  // `npm test` runs the app's and the server's tests at the same time.
  maxWorkers: '50%',
  // With an empty cache, the first render of a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
  projects: [createProject('ios'), createProject('android')],
};
