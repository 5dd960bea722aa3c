import { createHash } from 'node:crypto';
import express from 'express';
import { z } from 'zod';
import { drawImage } from './images/drawImage.js';

export const ACCOUNT_HOLDER_NAME = 'AMAKA N. OBI';
const UNKNOWN_ACCOUNT_SUFFIX = '0000';

const textSchema = z.string().min(1);

const paymentSchema = z.object({
  transactionId: textSchema,
  managerId: textSchema,
  amount: z.int().positive(),
  currency: z.string().length(3),
});
const checkoutSchema = paymentSchema.extend({ returnUrl: z.url() });
const payoutSchema = paymentSchema.extend({ payoutToken: textSchema });
const payoutAccountSchema = z.object({
  managerId: textSchema,
  providerCode: textSchema,
  accountNumber: textSchema,
});
const smsSchema = z.object({ to: z.e164(), text: textSchema });

function createPaymentRouter({ payments, publicUrl, onPayoutCreated }) {
  function acceptPayment(kind, input, response, buildReply) {
    const { result, isReplyLost } = payments.getControls(input.managerId);
    const existingPayment = payments.findPayment(input.transactionId);
    if (!existingPayment && result === 'refused') {
      return response.status(422).json({ reason: 'payment_declined' });
    }

    const payment = existingPayment ?? payments.createPayment(kind, input);
    if (!existingPayment && kind === 'payout') onPayoutCreated?.(payment);
    if (isReplyLost) return response.destroy();
    response.json(buildReply(payment));
  }

  return express
    .Router()
    .post('/checkouts', ({ body }, response) =>
      acceptPayment('checkout', checkoutSchema.parse(body), response, (payment) => ({
        checkoutUrl: `${publicUrl}/checkout/${payment.transactionId}`,
        providerRef: payment.providerRef,
      })),
    )
    .post('/payouts', ({ body }, response) =>
      acceptPayment('payout', payoutSchema.parse(body), response, ({ providerRef }) => ({
        providerRef,
      })),
    )
    .get('/payments/:transactionId', ({ params }, response) => {
      const payment = payments.findPayment(params.transactionId);
      if (!payment) return response.status(404).json({ reason: 'not_found' });

      const { status, amount, providerRef, reason } = payment;
      response.json({ status, amount, providerRef, reason });
    });
}

function resolvePayoutAccount({ body }, response) {
  const account = payoutAccountSchema.parse(body);
  if (account.accountNumber.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) {
    return response.status(422).json({ reason: 'account_not_found' });
  }
  const digest = createHash('sha256').update(JSON.stringify(account)).digest('hex');
  response.json({ payoutToken: `acct_${digest.slice(0, 24)}`, holderName: ACCOUNT_HOLDER_NAME });
}

function serveFile(request, response) {
  const image = drawImage(request.path);
  if (!image) return response.status(404).json({ reason: 'not_found' });
  response.type('image/svg+xml').send(image);
}

/** The endpoints that the server calls; see docs/platform-contract.md. */
export function createPlatformApi({ apiToken, inbox, events, ...paymentOptions }) {
  function requireBearerToken(request, response, next) {
    if (request.get('authorization') === `Bearer ${apiToken}`) return next();
    response.status(401).json({ reason: 'token_invalid' });
  }

  function receiveSms({ body }, response) {
    inbox.addMessage({ channel: 'sms', ...smsSchema.parse(body) });
    response.json({});
  }

  return express
    .Router()
    .use(requireBearerToken)
    .get('/files/*path', serveFile)
    .use(events.router)
    .use(express.json())
    .use(createPaymentRouter(paymentOptions))
    .post('/payout-accounts', resolvePayoutAccount)
    .post('/sms', receiveSms);
}
