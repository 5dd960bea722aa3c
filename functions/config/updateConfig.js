import { configUpdatedSchema, resolveConfig } from '@vouchline/domain/config';
import { syncBondCapacity } from '../bonds/syncBondCapacity.js';
import { findDocument } from '../lib/documents.js';
import { InvalidArgumentError } from '../lib/errors.js';
import { configReference } from './loadConfig.js';

/** Drops each field that an event with a later timestamp has already set. */
function selectNewerFields(data, fieldTimes, timestamp) {
  return Object.fromEntries(
    Object.entries(data).filter(([field]) => !fieldTimes[field] || timestamp >= fieldTimes[field]),
  );
}

/** Returns the settings that are stored per currency, for the currency after `changes`. */
function buildCurrencySettings(storedConfig, changes) {
  const currency = changes.currency ?? storedConfig?.currency;
  if (!currency) throw new InvalidArgumentError('data.currency', 'required_in_first_config');

  const config = { ...resolveConfig(storedConfig, currency), ...changes };
  const missingField = ['minimumBond', 'minimumPayout'].find((field) => !config[field]);
  if (missingField)
    throw new InvalidArgumentError(`data.${missingField}`, 'required_with_currency');

  const { minimumBond, minimumPayout, payoutProviders, defaultCountry } = config;
  return {
    minimumsByCurrency: { [currency]: { minimumBond, minimumPayout } },
    payoutSettingsByCurrency: {
      [currency]: { payoutProviders, ...(defaultCountry && { defaultCountry }) },
    },
  };
}

function buildShareRateHistory(storedConfig, changes, timestamp) {
  const { shareRate, shareRateHistory } = resolveConfig(storedConfig);
  const isReplaced = storedConfig && 'shareRate' in changes && changes.shareRate !== shareRate;
  return isReplaced
    ? [...shareRateHistory, { rate: shareRate, endedAt: timestamp }]
    : shareRateHistory;
}

async function updateConfig({ transaction, data, timestamp }) {
  const storedConfig = await findDocument(transaction, configReference);
  const changes = selectNewerFields(data, storedConfig?.fieldTimes ?? {}, timestamp);
  const { minimumBond, minimumPayout, ...settings } = changes;

  const fieldTimes = Object.fromEntries(Object.keys(changes).map((field) => [field, timestamp]));
  const update = {
    ...settings,
    ...buildCurrencySettings(storedConfig, changes),
    shareRateHistory: buildShareRateHistory(storedConfig, changes, timestamp),
    fieldTimes: { ...storedConfig?.fieldTimes, ...fieldTimes },
  };
  transaction.set(configReference, update, { merge: true });
}

async function applyConfigToBonds({ data, now }) {
  if ('capacityPerUnit' in data) await syncBondCapacity({ now });
}

export const configUpdatedHandler = {
  schema: configUpdatedSchema,
  transact: updateConfig,
  afterCommit: applyConfigToBonds,
};
