import { randomBytes } from 'node:crypto';
import { EMULATOR_VARIABLES, LOOPBACK_HOST } from '../../../dev/environment.js';

// Each test file has its own project: its data is isolated and no emulated trigger fires.
Object.assign(process.env, EMULATOR_VARIABLES, {
  GCLOUD_PROJECT: `demo-test-${randomBytes(6).toString('hex')}`,
  FUNCTIONS_BASE_URL: `http://${LOOPBACK_HOST}/functions`,
  EMAIL_SENDER: 'Vouchline <no-reply@vouchline.example>',
  PLATFORM_API_TOKEN: randomBytes(16).toString('hex'),
  PLATFORM_WEBHOOK_SECRET: `whsec_${randomBytes(24).toString('base64')}`,
  URL_SIGNING_SECRET: randomBytes(32).toString('hex'),
});
