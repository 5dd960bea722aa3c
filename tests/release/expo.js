import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const BUILD_VARIABLES = {
  FIREBASE_API_KEY: 'release-check',
  FIREBASE_PROJECT_ID: 'release-check',
  FIREBASE_APP_ID: 'release-check',
  EAS_PROJECT_ID: 'release-check',
};

/** Runs the Expo CLI on the production project and returns its standard output. */
export async function runExpo(args, variables) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...BUILD_VARIABLES,
    ...variables,
  };
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], { env });
  return stdout;
}
