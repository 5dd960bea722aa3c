import { NOTIFICATION_CATEGORIES } from '@vouchline/domain/activity';
import { isConfigComplete } from '@vouchline/domain/config';
import { createManagerSchema, STALLED_TASK_MINUTES } from '@vouchline/domain/managers';
import { loadConfig } from '../config/loadConfig.js';
import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { auth, firestore } from '../lib/firebase.js';

function buildManager({ user, config, language, now }) {
  return {
    managerId: user.uid,
    authUserId: user.uid,
    displayName: '',
    phone: user.phoneNumber ?? null,
    email: user.email ?? null,
    status: 'pending_bond',
    currency: config.currency,
    timeZone: config.timeZone,
    language,
    stalledTaskMinutes: STALLED_TASK_MINUTES.default,
    notificationPreferences: Object.fromEntries(
      NOTIFICATION_CATEGORIES.map((category) => [category, true]),
    ),
    activityReadAt: now,
    erasureAt: null,
    createdAt: now,
  };
}

function createClusterDocuments(transaction, { managerId, config, now }) {
  transaction.create(collections.bonds.doc(managerId), {
    managerId,
    amount: 0,
    status: 'unfunded',
    capacityPerUnit: config.capacityPerUnit,
    usedCapacity: 0,
    updatedAt: now,
  });
  transaction.create(collections.wallets.doc(managerId), {
    managerId,
    availableBalance: 0,
    pendingBalance: 0,
    pendingWithdrawal: null,
    payoutAccount: null,
  });
  transaction.create(collections.clusterCounters.doc(managerId), {
    managerId,
    activeAgentCount: 0,
    activeRiderCount: 0,
    liveTaskCount: 0,
    pendingRequestCount: 0,
  });
}

async function createManager({ managerId, input, now }) {
  const user = await auth.getUser(managerId);
  const config = await loadConfig(firestore);
  if (!isConfigComplete(config)) throw new PreconditionError('platform_not_configured');

  await firestore.runTransaction(async (transaction) => {
    const reference = collections.managers.doc(managerId);
    if (await findDocument(transaction, reference)) return;

    transaction.create(reference, buildManager({ user, config, language: input.language, now }));
    createClusterDocuments(transaction, { managerId, config, now });
  });
  return {};
}

export const createManagerAction = {
  name: 'createManager',
  schema: createManagerSchema,
  handle: createManager,
};
