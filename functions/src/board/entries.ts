import { FieldValue, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { refs } from '../core/refs';

// None of these reads the board, so a whole class can join at once without waiting for it.

export function createBoard(db: Firestore, tx: Transaction, batchId: string): void {
  tx.set(refs(db).board(batchId), { through: new Timestamp(0, 0), names: {}, totals: {} });
}

/** Ranks a student under `name`, with any points from an earlier stay. */
export function putOnBoard(
  db: Firestore,
  tx: Transaction,
  batchId: string,
  studentId: string,
  name: string,
): void {
  tx.set(refs(db).board(batchId), { names: { [studentId]: name } }, { merge: true });
}

export function takeOffBoard(
  db: Firestore,
  tx: Transaction,
  batchId: string,
  studentId: string,
): void {
  tx.set(refs(db).board(batchId), { names: { [studentId]: FieldValue.delete() } }, { merge: true });
}
