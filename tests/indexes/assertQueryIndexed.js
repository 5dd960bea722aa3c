// The emulator does not enforce indexes, so the tests check each query that they run.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

function toIndexField([fieldPath, direction = 'asc']) {
  return { fieldPath, order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING' };
}

/** Returns the equality fields, in any order, and the fields that must follow them in an index. */
function getIndexRequirement({ where = [], orderBy = [], summedFields = [] }) {
  const isEquality = ([, operator]) => EQUALITY_OPERATORS.includes(operator);
  const equalityFields = where.filter(isEquality).map(([field]) => field);
  const rangeFields = where.filter((filter) => !isEquality(filter)).map(([field]) => field);
  const orderedFields = orderBy.map(([field]) => field);
  const implicitOrders = [...new Set([...rangeFields, ...summedFields])]
    .filter((field) => !orderedFields.includes(field))
    .map((field) => [field]);
  return { equalityFields, sortFields: [...orderBy, ...implicitOrders].map(toIndexField) };
}

function hasSingleFieldIndex(collection, field) {
  return !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === field,
  );
}

function hasCompositeIndex(collection, { equalityFields, sortFields }) {
  return indexes.some(({ collectionGroup, fields }) => {
    const prefix = fields.slice(0, equalityFields.length).map(({ fieldPath }) => fieldPath);
    return (
      collectionGroup === collection &&
      isDeepStrictEqual(prefix.sort(), [...equalityFields].sort()) &&
      isDeepStrictEqual(fields.slice(equalityFields.length), sortFields)
    );
  });
}

/** `shape` is `{ collection, where, orderBy, summedFields }`, with filters as in a descriptor. */
export function assertQueryIndexed(shape) {
  const { collection } = shape;
  const requirement = getIndexRequirement(shape);
  const { equalityFields, sortFields } = requirement;
  const fields = [...equalityFields.map((field) => toIndexField([field])), ...sortFields];

  // Firestore merges single-field indexes for a query that has only equality filters.
  const isIndexed =
    sortFields.length === 0 || fields.length === 1
      ? fields.every(({ fieldPath }) => hasSingleFieldIndex(collection, fieldPath))
      : hasCompositeIndex(collection, requirement);
  if (isIndexed) return;

  const index = { collectionGroup: collection, queryScope: 'COLLECTION', fields };
  throw new Error(`firestore.indexes.json lacks index=${JSON.stringify(index)}`);
}
