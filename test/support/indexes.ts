import { isDeepStrictEqual } from 'node:util';

import declared from '../../firestore.indexes.json';

const orders = { asc: 'ASCENDING', desc: 'DESCENDING' };
const modeOf = ({ order, arrayConfig }) => order ?? arrayConfig;

/** Collections index each field unless it, or a map around it, is exempt. Groups index none. */
function fieldIsIndexed(collection, queryScope, [field, mode]) {
  const [override] = declared.fieldOverrides
    .filter(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collection && `${field}.`.startsWith(`${fieldPath}.`),
    )
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length);
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === queryScope && modeOf(index) === mode,
  );
}

/** Whether production could serve a query from firestore.indexes.json. The emulator never asks. */
export function isIndexed({ path, group = false, where = [], orderBy = undefined }) {
  const collection = path.split('/').at(-1);
  const queryScope = group ? 'COLLECTION_GROUP' : 'COLLECTION';
  const isRange = ([, op]) => /[<>]/.test(op);
  const matched = where
    .filter((filter) => !isRange(filter))
    .map(([field, op]) => [field, op === 'array-contains' ? 'CONTAINS' : 'ASCENDING']);
  const [sortField, direction] = orderBy ?? [where.find(isRange)?.[0]];
  const sorted = sortField ? [[sortField, orders[direction ?? 'asc']]] : [];

  // Firestore merges single-field indexes for matches alone, but not for matches with an order.
  if (matched.length === 0 || sorted.length === 0) {
    return [...matched, ...sorted].every((part) => fieldIsIndexed(collection, queryScope, part));
  }
  return declared.indexes.some((index) => {
    const fields = index.fields.map((field) => [field.fieldPath, modeOf(field)]);
    return isDeepStrictEqual(
      [index.collectionGroup, index.queryScope, fields.slice(0, -1).sort(), fields.slice(-1)],
      [collection, queryScope, matched.sort(), sorted],
    );
  });
}
