import {
  onSnapshot,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Observer } from '../backend';
import { createThrottle } from '../throttle';
import { translate } from './failures';

/** Offline, Firestore emits from its empty cache, so `fromCache` is reported as an interruption. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** When a class submits at once, snapshots arrive faster than a slow device can render them. */
const QUERY_THROTTLE_MS = 300;

/** A document as plain data, fit for the store and for storage. */
export function decodeDocument(snapshot: DocumentSnapshot): DocumentData | null {
  const data = snapshot.data();
  if (!data) return null;
  for (const [field, value] of Object.entries(data)) {
    if (value instanceof Timestamp) {
      data[field] = { seconds: value.seconds, nanoseconds: value.nanoseconds };
    }
  }
  return data;
}

/** Decodes only what changed, so that an update costs little and other rows keep their identity. */
function applyChanges(rows: unknown[], snapshot: QuerySnapshot) {
  for (const { doc: changed, oldIndex, newIndex } of snapshot.docChanges()) {
    if (oldIndex >= 0) rows.splice(oldIndex, 1);
    if (newIndex >= 0) rows.splice(newIndex, 0, decodeDocument(changed));
  }
}

export function watchDocument(reference: DocumentReference, observer: Observer<unknown>) {
  function handleSnapshot(snapshot: DocumentSnapshot) {
    if (snapshot.metadata.fromCache) observer.onInterrupted();
    else observer.onResult(decodeDocument(snapshot));
  }
  return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, (error) =>
    observer.onFailure(translate(error)),
  );
}

export function watchQuery(query: Query, observer: Observer<unknown>) {
  const rows: unknown[] = [];
  const throttle = createThrottle(QUERY_THROTTLE_MS);

  function handleSnapshot(snapshot: QuerySnapshot) {
    applyChanges(rows, snapshot);
    if (snapshot.metadata.fromCache) {
      throttle.cancel();
      observer.onInterrupted();
    } else {
      throttle.scheduleTask(() => observer.onResult([...rows]));
    }
  }

  const unsubscribe = onSnapshot(query, LISTEN_OPTIONS, handleSnapshot, (error) => {
    throttle.cancel();
    observer.onFailure(translate(error));
  });
  return () => {
    throttle.cancel();
    unsubscribe();
  };
}
