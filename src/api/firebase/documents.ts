import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';

import type { DocumentBackend, Observer } from '../backend';
import type { Read } from '../reads/read';
import { request, translate } from './failures';
import { queryFor } from './queries';

/** With retries enabled, the SDK fails an internal assertion when a token refresh fails offline. */
const SINGLE_ATTEMPT = { maxAttempts: 1 };

/** A document as plain data, fit for the store and for storage. */
function plainData(snapshot: DocumentSnapshot): DocumentData | null {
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
    if (newIndex >= 0) rows.splice(newIndex, 0, plainData(changed));
  }
}

export function documentBackend(db: Firestore): DocumentBackend {
  /** A plain write made offline would hang and commit later. A transaction fails and is gone. */
  const write = (change: (transaction: Transaction) => unknown) =>
    request(() =>
      runTransaction(db, async (transaction) => void change(transaction), SINGLE_ATTEMPT),
    );

  /**
   * Reads `path` in a request of its own. `getDocFromServer` shares the listen stream, so it
   * rejects while that stream is backing off or `reconnect` is restarting it. Resolves without
   * waiting for the empty commit, which costs a round trip and fails if `path` has changed.
   */
  const fetchDocument = (path: string) =>
    new Promise<DocumentSnapshot>((resolve, reject) => {
      const readDocument = (transaction: Transaction) =>
        transaction.get(doc(db, path)).then(resolve);
      runTransaction(db, readDocument, SINGLE_ATTEMPT).catch(reject);
    });

  return {
    get: <Result>(read: Read<Result>) =>
      request(async () => {
        if (read.kind === 'document') return plainData(await fetchDocument(read.path));
        return (await getDocsFromServer(queryFor(db, read))).docs.map(plainData);
      }) as Promise<Result>,

    watch<Result>(read: Read<Result>, observer: Observer<Result>) {
      const options = { includeMetadataChanges: true };
      const fail = (error: unknown) => observer.onFailure(translate(error));
      // Offline, Firestore answers from its empty cache as though nothing existed.
      const report = ({ metadata }: DocumentSnapshot | QuerySnapshot, result: unknown) =>
        metadata.fromCache ? observer.onInterrupted() : observer.onResult(result as Result);

      if (read.kind === 'document') {
        const onDocument = (snapshot: DocumentSnapshot) => report(snapshot, plainData(snapshot));
        return onSnapshot(doc(db, read.path), options, onDocument, fail);
      }
      const rows: unknown[] = [];
      const onRows = (snapshot: QuerySnapshot) => {
        applyChanges(rows, snapshot);
        report(snapshot, [...rows]);
      };
      return onSnapshot(queryFor(db, read), options, onRows, fail);
    },

    saveDraft: (draft) => write((change) => change.set(doc(db, 'assignments', draft.id), draft)),
    deleteDraft: (draftId) => write((change) => change.delete(doc(db, 'assignments', draftId))),
    savePushToken: (uid, fcmToken) =>
      write((change) => change.update(doc(db, 'users', uid), { fcmToken })),

    // Queued together, so that no read falls between them and fails.
    reconnect: async () => void (await Promise.all([disableNetwork(db), enableNetwork(db)])),
  };
}
