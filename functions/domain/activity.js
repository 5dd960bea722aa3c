export const NOTIFICATION_CATEGORIES = [
  'requests',
  'kyc',
  'stalledTasks',
  'disputes',
  'penalties',
  'payments',
];

/**
 * `actor` is who causes the event; only `platform` events count as unread.
 * An event with a `category` is also sent as a push notification.
 */
export const ACTIVITY_TYPES = {
  code_created: { actor: 'manager' },
  code_revoked: { actor: 'manager' },
  request_received: { actor: 'platform', category: 'requests' },
  kyc_verified: { actor: 'platform', category: 'kyc' },
  kyc_failed: { actor: 'platform', category: 'kyc' },
  request_approved: { actor: 'manager' },
  request_declined: { actor: 'manager' },
  request_expired: { actor: 'platform' },
  member_suspended: { actor: 'manager' },
  member_reinstated: { actor: 'manager' },
  member_removed: { actor: 'manager' },
  member_limit_changed: { actor: 'platform' },
  task_stalled: { actor: 'platform', category: 'stalledTasks' },
  task_disputed: { actor: 'platform', category: 'disputes' },
  bond_topup_succeeded: { actor: 'platform', category: 'payments' },
  bond_topup_failed: { actor: 'platform', category: 'payments' },
  bond_penalized: { actor: 'platform', category: 'penalties' },
  manager_restricted: { actor: 'platform' },
  restriction_lifted: { actor: 'platform' },
  bond_release_requested: { actor: 'manager' },
  bond_release_cancelled: { actor: 'manager' },
  bond_released: { actor: 'platform', category: 'payments' },
  payout_account_linked: { actor: 'manager' },
  withdrawal_requested: { actor: 'manager' },
  withdrawal_succeeded: { actor: 'platform', category: 'payments' },
  withdrawal_failed: { actor: 'platform', category: 'payments' },
  sessions_revoked: { actor: 'manager' },
  deletion_requested: { actor: 'manager' },
  deletion_cancelled: { actor: 'manager' },
};
