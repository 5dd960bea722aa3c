import { parsePhoneNumber } from '@vouchline/domain/signIn';
import { loadConfig } from '../config/loadConfig.js';
import { InvalidArgumentError } from '../lib/errors.js';
import { firestore } from '../lib/firebase.js';
import { computeHmac } from '../lib/hashing.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';

async function parsePhoneAddress(text) {
  const { defaultCountry } = await loadConfig(firestore);
  const phoneNumber = parsePhoneNumber(text, defaultCountry);
  if (!phoneNumber) throw new InvalidArgumentError('address', 'phone_invalid');
  return phoneNumber;
}

/** Returns the canonical `address`, and an `id` that stands for it in storage. */
export async function resolveRecipient(input) {
  const { channel } = input;
  const address = channel === 'phone' ? await parsePhoneAddress(input.address) : input.address;
  const id = computeHmac(URL_SIGNING_SECRET.value(), `recipient:${channel}:${address}`);
  return { id, channel, address };
}
