import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { EMULATOR_VARIABLES, LOOPBACK_HOST } from '../../../dev/environment.js';

async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// expo-server-sdk reads EXPO_BASE_URL on import, so the simulator's port is chosen before it starts.
const simulatorUrl = `http://${LOOPBACK_HOST}:${await findFreePort()}`;

// Each test file has its own project: its data is isolated and no emulated trigger fires.
Object.assign(process.env, EMULATOR_VARIABLES, {
  GCLOUD_PROJECT: `demo-test-${randomBytes(6).toString('hex')}`,
  PLATFORM_BASE_URL: simulatorUrl,
  EXPO_BASE_URL: `${simulatorUrl}/expo`,
  FUNCTIONS_BASE_URL: `http://${LOOPBACK_HOST}/functions`,
  EMAIL_SENDER: 'Vouchline <no-reply@vouchline.example>',
  PLATFORM_API_TOKEN: randomBytes(16).toString('hex'),
  PLATFORM_WEBHOOK_SECRET: `whsec_${randomBytes(24).toString('base64')}`,
  URL_SIGNING_SECRET: randomBytes(32).toString('hex'),
});
