import { PLATFORM_CONFIG } from '../../dev/environment.js';
import { readRecord, sendEvent } from '../../dev/server.js';
import { loadConfig } from '../../functions/config/loadConfig.js';
import { firestore } from '../../functions/lib/firebase.js';
import { processPlatformEvent } from '../../functions/platform/processEvent.js';
import { configurePlatform, createUnfundedManager } from './support/managers.js';
import { linkBankAccount } from './support/money.js';
import { useSimulator } from './support/simulator.js';

const KENYAN_SETTINGS = {
  currency: 'KES',
  defaultCountry: 'KE',
  minimumBond: 500_000,
  minimumPayout: 10_000,
  payoutProviders: [{ code: 'rift-bank', name: 'Rift Bank', type: 'bank' }],
};

useSimulator();

beforeEach(() => configurePlatform());

test('a change of currency keeps the minimums, providers and country of the previous one', async () => {
  const { minimumBond, minimumPayout, payoutProviders, defaultCountry } = PLATFORM_CONFIG;

  await sendEvent('config.updated', KENYAN_SETTINGS);

  const previousSettings = { minimumBond, minimumPayout, payoutProviders, defaultCountry };
  expect(await loadConfig(firestore, 'NGN')).toMatchObject(previousSettings);
  expect(await loadConfig(firestore)).toMatchObject(KENYAN_SETTINGS);
});

test('a manager links an account in their own currency after a change of currency', async () => {
  const managerId = await createUnfundedManager();
  await sendEvent('config.updated', KENYAN_SETTINGS);

  await linkBankAccount(managerId, { providerCode: 'harbour-bank' });

  const { payoutAccount } = await readRecord('wallets', managerId);
  expect(payoutAccount).toMatchObject({ providerName: 'Harbour Bank' });
});

test('rejects a future timestamp, which would outrank every later event', async () => {
  const payload = { type: 'config.updated', timestamp: '2620-06-30T09:00:00Z', data: {} };

  const reply = await processPlatformEvent({ eventId: 'future', payload, now: new Date() });

  expect(reply).toEqual({ status: 400, body: { field: 'timestamp', reason: 'time_in_future' } });
});
