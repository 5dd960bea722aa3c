// Tracks the shape of each Admin SDK query, and checks it against the indexes when it runs.
import { AggregateField, Query, Transaction } from 'firebase-admin/firestore';
import { assertQueryIndexed } from '../../indexes/assertQueryIndexed.js';

const shapes = new WeakMap();
const summedFieldNames = new WeakMap();

/** Calls `onCall(receiver, args, result)` after each call of the method. */
function observeMethod(target, methodName, onCall) {
  const method = target[methodName];
  target[methodName] = function observedMethod(...args) {
    const result = method.apply(this, args);
    onCall(this, args, result);
    return result;
  };
}

function getShape(query) {
  return shapes.get(query) ?? { collection: query.id, where: [], orderBy: [] };
}

const SHAPE_CHANGES = {
  where: ({ where }, filter) => ({ where: [...where, filter] }),
  orderBy: ({ orderBy }, order) => ({ orderBy: [...orderBy, order] }),
  limit: () => ({}),
  select: () => ({}),
  startAfter: () => ({}),
};

for (const [methodName, getChange] of Object.entries(SHAPE_CHANGES)) {
  observeMethod(Query.prototype, methodName, (query, args, nextQuery) => {
    shapes.set(nextQuery, { ...getShape(query), ...getChange(getShape(query), args) });
  });
}

for (const methodName of ['get', 'stream', 'count']) {
  observeMethod(Query.prototype, methodName, (query) => assertQueryIndexed(getShape(query)));
}

observeMethod(Transaction.prototype, 'get', (transaction, [target]) => {
  if (target instanceof Query) assertQueryIndexed(getShape(target));
});

observeMethod(AggregateField, 'sum', (receiver, [name], field) =>
  summedFieldNames.set(field, name),
);

observeMethod(Query.prototype, 'aggregate', (query, [fields]) => {
  const summedFields = Object.values(fields).map((field) => summedFieldNames.get(field));
  assertQueryIndexed({ ...getShape(query), summedFields: summedFields.filter(Boolean) });
});
