import { NOTIFICATION_CATEGORIES } from '@vouchline/domain/activity';
import { PLATFORM_CONFIG } from '../../dev/environment';

export const MANAGER_ID = 'manager-1';

export const USER = {
  uid: MANAGER_ID,
  email: 'amaka@example.com',
  emailVerified: true,
  phoneNumber: null,
  hasPassword: true,
};

const CREATED_AT = new Date('2026-01-05T09:00:00Z');

/** The collections of an active manager with a ₦150,000 bond, with fields overridden. */
export function buildAccountCollections({ manager, bond, wallet, counters, config }) {
  const identity = { id: MANAGER_ID, managerId: MANAGER_ID };
  return {
    config: [{ id: 'platform', ...PLATFORM_CONFIG, ...config }],
    managers: [
      {
        ...identity,
        displayName: 'Amaka Obi',
        email: USER.email,
        phone: null,
        status: 'active',
        currency: 'NGN',
        timeZone: 'Africa/Lagos',
        language: 'en',
        stalledTaskMinutes: 30,
        notificationPreferences: Object.fromEntries(
          NOTIFICATION_CATEGORIES.map((category) => [category, true]),
        ),
        activityReadAt: CREATED_AT,
        erasureAt: null,
        createdAt: CREATED_AT,
        ...manager,
      },
    ],
    bonds: [
      {
        ...identity,
        amount: 15_000_000,
        status: 'active',
        capacityPerUnit: 300,
        usedCapacity: 0,
        ...bond,
      },
    ],
    wallets: [
      {
        ...identity,
        availableBalance: 0,
        pendingBalance: 0,
        pendingWithdrawal: null,
        payoutAccount: null,
        ...wallet,
      },
    ],
    clusterCounters: [
      {
        ...identity,
        activeAgentCount: 0,
        activeRiderCount: 0,
        liveTaskCount: 0,
        pendingRequestCount: 0,
        ...counters,
      },
    ],
  };
}
