import { findCodeViolation, revokeClusterCodeSchema } from '@vouchline/domain/codes';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { loadOwnedDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';

async function revokeClusterCode({ transaction, managerId, input, now }) {
  const reference = collections.codes.doc(input.codeId);
  const code = await loadOwnedDocument(transaction, reference, managerId);

  const violation = findCodeViolation(code, now);
  if (violation) throw new PreconditionError(violation, { codeId: code.id });

  transaction.update(reference, { status: 'revoked' });
  const target = { type: 'code', id: code.id };
  const params = { code: code.code };
  recordActivity(transaction, { managerId, type: 'code_revoked', params, target }, now);
}

export const revokeClusterCodeAction = {
  name: 'revokeClusterCode',
  schema: revokeClusterCodeSchema,
  transact: revokeClusterCode,
};
