import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups the digits of an E.164 number, with spaces that do not break across lines. */
export function formatPhoneNumber(phoneNumber) {
  const text = parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
  return text.replaceAll(' ', '\u00a0');
}

export function formatRecipient({ channel, address }) {
  return channel === 'phone' ? formatPhoneNumber(address) : address;
}

/** Returns the recipient of a signed-in user's codes; a phone number takes precedence. */
export function getUserRecipient({ phoneNumber, email }) {
  return phoneNumber
    ? { channel: 'phone', address: phoneNumber }
    : { channel: 'email', address: email };
}
