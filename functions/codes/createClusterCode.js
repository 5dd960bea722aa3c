import { randomInt } from 'node:crypto';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  createClusterCodeSchema,
  findCodeCreationViolation,
} from '@vouchline/domain/codes';
import { addHours } from 'date-fns';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { findDocument, loadDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';

async function generateUnusedCode(transaction) {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  const code = characters.join('');
  const isUsed = await findDocument(transaction, collections.codes.doc(code));
  return isUsed ? generateUnusedCode(transaction) : code;
}

async function createClusterCode({ transaction, managerId, input, now }) {
  const manager = await loadDocument(transaction, collections.managers.doc(managerId));

  const violation = findCodeCreationViolation(manager);
  if (violation) throw new PreconditionError(violation, { status: manager.status });

  // The code is its own document id, which makes it unique and makes redemption one read.
  const code = await generateUnusedCode(transaction);
  transaction.create(collections.codes.doc(code), {
    managerId,
    code,
    role: input.role,
    maxUses: input.maxUses,
    uses: 0,
    status: 'active',
    expiresAt: addHours(now, input.expiryDays * 24),
    createdAt: now,
  });
  const target = { type: 'code', id: code };
  recordActivity(transaction, { managerId, type: 'code_created', params: { code }, target }, now);
  return { codeId: code, code };
}

export const createClusterCodeAction = {
  name: 'createClusterCode',
  schema: createClusterCodeSchema,
  transact: createClusterCode,
};
