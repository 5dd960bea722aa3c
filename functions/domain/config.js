import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { isCurrencyCode } from './currency.js';
import { amountSchema, idSchema, normalizedTextSchema } from './fields.js';
import { RATE_SCALE } from './money.js';

const DEFAULT_CONFIG = {
  capacityPerUnit: 300,
  memberLimitRate: 0.2,
  shareRate: 0.05,
  shareRateHistory: [],
  payoutProviders: [],
};

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const rateSchema = z
  .number()
  .min(0)
  .max(1)
  .refine((rate) => Math.round(rate * RATE_SCALE) / RATE_SCALE === rate, 'rate_too_precise');

const payoutProviderSchema = z.object({
  code: idSchema,
  name: normalizedTextSchema.min(1).max(80),
  type: z.enum(['bank', 'mobile_money']),
});

export const configUpdatedSchema = z
  .object({
    currency: z.string().trim().toUpperCase().refine(isCurrencyCode, 'currency_unknown'),
    timeZone: z.string().trim().refine(isTimeZone, 'time_zone_unknown'),
    defaultCountry: z.string().trim().toUpperCase().refine(isSupportedCountry, 'country_unknown'),
    minimumBond: amountSchema,
    minimumPayout: amountSchema,
    capacityPerUnit: z.int().min(1).max(10_000),
    memberLimitRate: rateSchema.positive(),
    shareRate: rateSchema,
    payoutProviders: z.array(payoutProviderSchema).max(200),
  })
  .partial();

/**
 * Returns the stored config with defaults applied, and with the minimums, `payoutProviders` and
 * `defaultCountry` of `currency`. A manager keeps their currency when the platform's changes.
 */
export function resolveConfig(storedConfig, currency = storedConfig?.currency) {
  return {
    ...DEFAULT_CONFIG,
    ...storedConfig,
    ...storedConfig?.minimumsByCurrency?.[currency],
    ...storedConfig?.payoutSettingsByCurrency?.[currency],
  };
}

export function isConfigComplete(config) {
  return Boolean(config.currency && config.timeZone && config.minimumBond && config.minimumPayout);
}

/** `shareRateHistory` lists, oldest first, each replaced rate and the time that it ended. */
export function getShareRateAt(config, time) {
  const pastEntry = config.shareRateHistory.find(({ endedAt }) => time < endedAt);
  return pastEntry ? pastEntry.rate : config.shareRate;
}
