import { z } from 'zod';
import { amountSchema, idSchema, normalizedTextSchema, TEXT_LIMITS } from './fields.js';
import { MAX_AMOUNT } from './money.js';
import { parsePhoneNumber } from './signIn.js';

const ACCOUNT_NUMBER_SEPARATORS = /[\s\u200b-\u200f\u202a-\u202e\u2010-\u2015()./-]/g;
/** A domestic account number, a phone number or an IBAN. */
const ACCOUNT_NUMBER_PATTERN = /^(\+?\d{6,24}|[A-Z]{2}\d{2}[A-Z0-9]{11,30})$/;
const VISIBLE_DIGIT_COUNT = 4;

/** The rules check the maximum, so that the error can name it. */
export const paymentRequestSchema = z.object({
  amount: z.int('amount_not_integer').positive('amount_not_positive'),
});

export const linkPayoutAccountSchema = z.object({
  providerCode: z.string('provider_required').min(1, 'provider_required').pipe(idSchema),
  accountNumber: z
    .string('account_number_required')
    .overwrite((text) =>
      text.normalize('NFKC').replace(ACCOUNT_NUMBER_SEPARATORS, '').toUpperCase(),
    )
    .min(1, 'account_number_required')
    .regex(ACCOUNT_NUMBER_PATTERN, 'account_number_invalid'),
});

export const paymentCompletedSchema = z.object({
  transactionId: idSchema,
  status: z.enum(['succeeded', 'failed']),
  amount: amountSchema,
  providerRef: z.string().max(200).nullish(),
  reason: normalizedTextSchema.max(TEXT_LIMITS.maxReasonLength, 'reason_too_long').nullish(),
});

/** A mobile money account that is a phone number is sent in E.164, however it was typed. */
export function formatAccountNumber(accountNumber, { provider, config }) {
  if (provider.type !== 'mobile_money') return accountNumber;
  return parsePhoneNumber(accountNumber, config.defaultCountry) ?? accountNumber;
}

export function maskAccountNumber(accountNumber) {
  return `•••• ${accountNumber.slice(-VISIBLE_DIGIT_COUNT)}`;
}

export function findPayoutProvider(config, providerCode) {
  return config.payoutProviders.find(({ code }) => code === providerCode) ?? null;
}

/** A pending withdrawal can be resubmitted, and must then reach the account that was reviewed. */
export function findPayoutAccountViolation(wallet) {
  return wallet.pendingWithdrawal ? 'withdrawal_pending' : null;
}

/** Without a bond, a balance under the minimum payout can be withdrawn in full. */
export function getWithdrawalLimits({ wallet, bond, config }) {
  const balance = Math.max(0, wallet.availableBalance);
  const isFinalBalance = bond.amount === 0 && balance > 0;
  return {
    minimum: isFinalBalance ? Math.min(balance, config.minimumPayout) : config.minimumPayout,
    maximum: Math.min(balance, MAX_AMOUNT),
  };
}

export function findWithdrawalViolation({ wallet, bond, config }, amount) {
  if (!wallet.payoutAccount) return 'payout_account_missing';
  if (wallet.pendingWithdrawal) return 'withdrawal_pending';

  const { minimum, maximum } = getWithdrawalLimits({ wallet, bond, config });
  if (amount > wallet.availableBalance) return 'amount_above_balance';
  if (amount > maximum) return 'amount_above_maximum';
  if (amount < minimum) return 'amount_below_minimum';
  return null;
}
