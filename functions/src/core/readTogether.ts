import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** Reads documents of any types in one round trip, and returns a look-up of their data. */
export async function readTogether(source: Firestore | Transaction, wanted: DocumentReference[]) {
  const snapshots = wanted.length > 0 ? await source.getAll(...wanted) : [];
  const byPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));

  function dataOf<T>(ref: DocumentReference<T>): T | undefined;
  function dataOf({ path }: DocumentReference) {
    return byPath.get(path);
  }
  return dataOf;
}
