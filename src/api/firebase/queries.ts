import {
  collection,
  collectionGroup,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { Filter, QuerySource } from '../reads/read';

function constraintFor([field, op, value]: Filter) {
  const bound = typeof value === 'object' ? new Timestamp(value.seconds, value.nanoseconds) : value;
  return where(field, op, bound);
}

export function queryFor(db: Firestore, source: QuerySource): Query {
  return query(
    source.group ? collectionGroup(db, source.path) : collection(db, source.path),
    ...(source.where ?? []).map(constraintFor),
    ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}
