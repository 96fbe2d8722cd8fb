import { CollectionGroup, CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { isIndexed } from './indexes';

// Makes each query that a handler builds fail without its index, as it would in production.

const shapes = new WeakMap();
const shapeOf = (query) =>
  query instanceof CollectionReference ? { path: query.path } : shapes.get(query);

function follow(type, method, change = (shape) => shape) {
  const original = type.prototype[method];
  type.prototype[method] = function (...args) {
    const query = original.apply(this, args);
    const shape = change(shapeOf(this), args);
    shapes.set(query, shape);
    const caller = new Error().stack.split('\n')[2];
    if (caller.includes('functions/src') && !isIndexed(shape)) {
      throw new Error(`No index in firestore.indexes.json serves ${JSON.stringify(shape)}`);
    }
    return query;
  };
}

follow(Firestore, 'collectionGroup', (_, [path]) => ({ path, group: true }));
follow(CollectionGroup, 'withConverter');
follow(Query, 'where', (shape, filter) => ({ ...shape, where: [...(shape.where ?? []), filter] }));
follow(Query, 'orderBy', (shape, orderBy) => ({ ...shape, orderBy }));
for (const method of ['limit', 'select', 'startAfter', 'endAt', 'withConverter'])
  follow(Query, method);
