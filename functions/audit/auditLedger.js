import { auditBond, auditManagerStatus, auditWallet } from './auditBalances.js';
import { auditEntries, auditPayoutAllocation } from './auditEarnings.js';
import { auditCounters, auditMembers, auditPeriodTotals } from './auditTotals.js';
import { loadLedger } from './loadLedger.js';

const AUDITS = [
  auditBond,
  auditManagerStatus,
  auditWallet,
  auditEntries,
  auditPayoutAllocation,
  auditCounters,
  auditMembers,
  auditPeriodTotals,
];

/** Recounts a manager's records and returns each difference as `{ name, id, expected, actual }`. */
export async function auditLedger(managerId) {
  const ledger = await loadLedger(managerId);
  return AUDITS.flatMap((audit) => audit(ledger));
}
