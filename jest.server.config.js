const NATIVE_MODULES = { testEnvironment: 'node', transform: {} };

export default {
  maxWorkers: '50%',
  testTimeout: 60_000,
  projects: [
    {
      ...NATIVE_MODULES,
      displayName: 'unit',
      testMatch: ['<rootDir>/{functions,dev}/**/__tests__/*.test.js'],
    },
    { ...NATIVE_MODULES, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/*.test.js'] },
    { ...NATIVE_MODULES, displayName: 'http', testMatch: ['<rootDir>/tests/http/*.test.js'] },
    { ...NATIVE_MODULES, displayName: 'release', testMatch: ['<rootDir>/tests/release/*.test.js'] },
    {
      ...NATIVE_MODULES,
      displayName: 'integration',
      testMatch: ['<rootDir>/tests/integration/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/integration/support/environment.js'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/integration/support/logs.js',
        '<rootDir>/tests/integration/support/indexCheck.js',
        '<rootDir>/tests/integration/support/teardown.js',
      ],
    },
  ],
};
