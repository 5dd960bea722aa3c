import { requestCodeSchema } from '@vouchline/domain/signIn';
import { PLATFORM_API_TOKEN, SMTP_URL, URL_SIGNING_SECRET } from '../lib/params.js';
import { enforceRateLimit } from '../lib/rateLimit.js';
import { resolveRecipient } from './recipient.js';
import { sendSignInCode } from './sendSignInCode.js';
import { generateSignInCode, storeSignInCode } from './signInCodes.js';

// With five attempts per code, the daily limit allows 100 guesses in a million per address.
const ADDRESS_RATE_LIMITS = [
  { maxCount: 5, windowSeconds: 600 },
  { maxCount: 20, windowSeconds: 86_400 },
];

// Never looks up the account, so neither the reply nor its timing reveals whether one exists.
async function requestCode({ input, now }) {
  const recipient = await resolveRecipient(input);
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    const key = `requestCode:${recipient.id}:${rateLimit.windowSeconds}`;
    await enforceRateLimit({ ...rateLimit, key }, now);
  }

  const code = generateSignInCode();
  await storeSignInCode(recipient.id, code, now);
  await sendSignInCode(recipient, code, input.language);
  return {};
}

export const requestCodeAction = {
  name: 'requestCode',
  schema: requestCodeSchema,
  secrets: [PLATFORM_API_TOKEN, SMTP_URL, URL_SIGNING_SECRET],
  // A mobile carrier puts many subscribers behind one IP address.
  ipRateLimit: { maxCount: 100, windowSeconds: 600 },
  handle: requestCode,
};
