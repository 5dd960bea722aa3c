import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, SIMULATOR_URL } from './environment.js';

export const ENV_FILE_PATH = new URL('../functions/.env.local', import.meta.url);
export const SECRET_FILE_PATH = new URL('../functions/.secret.local', import.meta.url);

export function readVariables(path) {
  return parseEnv(readFileSync(path, 'utf8'));
}

function writeVariables(path, variables) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path, lines.join(''), { mode: 0o600 });
}

/** Writes the emulator's settings and new secrets. `host` is the address that the app reaches. */
export function writeEnvironmentFiles(host) {
  writeVariables(ENV_FILE_PATH, {
    PLATFORM_BASE_URL: SIMULATOR_URL,
    FUNCTIONS_BASE_URL: getFunctionsUrl(host),
    EMAIL_SENDER: 'Vouchline <no-reply@vouchline.example>',
    EXPO_BASE_URL: `${SIMULATOR_URL}/expo`,
    METADATA_SERVER_DETECTION: 'none',
  });
  // The emulator asks Secret Manager for any secret that this file lacks.
  writeVariables(SECRET_FILE_PATH, {
    PLATFORM_API_TOKEN: randomBytes(16).toString('hex'),
    PLATFORM_WEBHOOK_SECRET: `whsec_${randomBytes(24).toString('base64')}`,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    URL_SIGNING_SECRET: randomBytes(32).toString('hex'),
  });
}
