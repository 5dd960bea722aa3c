import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';

export const SIGN_IN_CODE = { length: 6, validityMinutes: 10, maxAttemptCount: 5 };
export const PASSWORD_LIMITS = { minLength: 8, maxLength: 128 };

const MAX_ADDRESS_LENGTH = 254;

/** Text copied from a contact card or a message carries zero-width and directional marks. */
function normalizePastedText(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** Returns the E.164 form of an international number or a national one of `country`, or null. */
export function parsePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(normalizePastedText(text), {
    defaultCountry: country,
    extract: false,
  });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export const phoneTextSchema = z
  .string()
  .trim()
  .min(1, 'phone_required')
  .max(MAX_ADDRESS_LENGTH, 'phone_invalid');

/** Returns a schema whose output is the number in E.164. */
export function createPhoneSchema(country) {
  return phoneTextSchema
    .transform((text) => parsePhoneNumber(text, country))
    .pipe(z.string('phone_invalid'));
}

export const emailSchema = z
  .string()
  .overwrite(normalizePastedText)
  .toLowerCase()
  .min(1, 'email_required')
  .max(MAX_ADDRESS_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

export function normalizeSignInCode(text) {
  return normalizePastedText(text).replace(/[\s\u2010-\u2015-]/g, '');
}

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.length}}$`), 'sign_in_code_malformed');

export const passwordSchema = z
  .string()
  .min(PASSWORD_LIMITS.minLength, 'password_too_short')
  .max(PASSWORD_LIMITS.maxLength, 'password_too_long');

function createAddressedSchema(shape) {
  return z.discriminatedUnion('channel', [
    z.object({ channel: z.literal('email'), address: emailSchema, ...shape }),
    // The server parses a phone address afterwards, with the configured default country.
    z.object({ channel: z.literal('phone'), address: phoneTextSchema, ...shape }),
  ]);
}

export const requestCodeSchema = createAddressedSchema({
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const verifyCodeSchema = createAddressedSchema({ code: signInCodeSchema });

/** `storedCode` is null if no code was requested or the code has been used. */
export function findSignInCodeViolation({ storedCode, isMatch }, now) {
  if (!storedCode || now >= storedCode.expiresAt) return 'sign_in_code_expired';
  if (storedCode.attemptCount >= SIGN_IN_CODE.maxAttemptCount) return 'sign_in_attempts_exceeded';
  return isMatch ? null : 'sign_in_code_incorrect';
}
