import { SIGN_IN_CODE } from '@vouchline/domain/signIn';
import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/https';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { EMAIL_SENDER, SMTP_URL } from '../lib/params.js';
import { translate } from '../lib/translate.js';
import { callPlatform } from '../platform/client.js';

// Nodemailer's defaults are minutes long, and the app waits 15 s.
const SMTP_TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

async function sendEmail(message) {
  const transport = createTransport({ url: SMTP_URL.value(), ...SMTP_TIMEOUTS });
  try {
    await transport.sendMail({ from: EMAIL_SENDER.value(), ...message });
  } catch ({ code, responseCode }) {
    // The error's message can quote the address.
    logger.error(`SMTP delivery failed with code=${code} responseCode=${responseCode}`);
    throw new HttpsError('unavailable', 'SMTP delivery failed', { reason: 'email_unavailable' });
  }
}

export function sendSignInCode({ channel, address }, code, language) {
  const params = { code, minutes: SIGN_IN_CODE.validityMinutes };
  const getText = (key) => translate(language, `signIn:${key}`, params);

  return channel === 'phone'
    ? callPlatform('POST', '/sms', {
        payload: { to: address, text: getText('sms') },
        replySchema: z.unknown(),
      })
    : sendEmail({ to: address, subject: getText('emailSubject'), text: getText('emailBody') });
}
