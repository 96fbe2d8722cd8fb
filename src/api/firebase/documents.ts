import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  runTransaction,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import type { DocumentBackend } from '../backend';
import type { Read } from '../reads/read';
import { request } from './failures';
import { queryFor } from './queries';
import { decodeDocument, watchDocument, watchQuery } from './snapshots';

/** With retries enabled, the SDK fails an internal assertion when a token refresh fails offline. */
const SINGLE_ATTEMPT = { maxAttempts: 1 };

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
        if (read.kind === 'document') return decodeDocument(await fetchDocument(read.path));
        return (await getDocsFromServer(queryFor(db, read))).docs.map(decodeDocument);
      }) as Promise<Result>,

    watch: (read, observer) =>
      read.kind === 'document'
        ? watchDocument(doc(db, read.path), observer)
        : watchQuery(queryFor(db, read), observer),

    saveDraft: (draft) => write((change) => change.set(doc(db, 'assignments', draft.id), draft)),
    deleteDraft: (draftId) => write((change) => change.delete(doc(db, 'assignments', draftId))),
    savePushToken: (uid, fcmToken) =>
      write((change) => change.update(doc(db, 'users', uid), { fcmToken })),

    // Queued together, so that no read falls between them and fails.
    reconnect: async () => void (await Promise.all([disableNetwork(db), enableNetwork(db)])),
  };
}
