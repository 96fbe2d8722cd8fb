import type { Firestore, Query } from 'firebase-admin/firestore';

import { FORMER_STUDENT } from '../../../src/domain/scoring/board';
import { digest } from '../core/digest';
import { finishAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { boardWith, boardWithout, nextEvents } from './events';

const DELETES_AT_ONCE = 300;

async function deleteAll<T>(query: Query<T>): Promise<void> {
  const { docs } = await query.select().limit(DELETES_AT_ONCE).get();
  if (docs.length === 0) return;
  const deletes = query.firestore.batch();
  for (const { ref } of docs) deletes.delete(ref);
  await deletes.commit();
  if (docs.length === DELETES_AT_ONCE) await deleteAll(query);
}

/** Hands a page of a student's points to an alias, and tells whether it was the last. */
function anonymisePage(db: Firestore, batchId: string, studentId: string): Promise<boolean> {
  const boardRef = refs(db).board(batchId);
  // The same on every run, so that a resumed deletion makes one row, and different in each batch.
  const alias = `former-${digest(batchId, studentId)}`;
  return db.runTransaction(async (tx) => {
    const before = await read(boardRef, tx);
    if (!before) return true;
    const { docs, last } = await nextEvents(db, tx, batchId, studentId);
    const events = docs.map((doc) => doc.data());
    const renamed = events.map((event) => ({ ...event, studentId: alias }));
    const board = boardWith(boardWithout(before, events), renamed);

    // A removed student was not ranked, and does not come back as a former one.
    if (studentId in board.names) board.names[alias] = FORMER_STUDENT;
    delete board.names[studentId];
    if (last) delete board.totals[studentId];
    tx.set(boardRef, board);
    for (const { ref } of docs) tx.update(ref, { studentId: alias });
    return last;
  });
}

async function eraseFromBatch(db: Firestore, batchId: string, studentId: string): Promise<void> {
  const at = refs(db);
  while (!(await anonymisePage(db, batchId, studentId)));
  await deleteAll(at.months(batchId).where('studentId', '==', studentId));
  await at.batchMastery(batchId, studentId).delete();
}

/**
 * Removes all that a student's attempts left behind, except nameless points on the boards. The user
 * must be marked `deleting` first, which stops uploads and moves. Safe to run again.
 */
export async function eraseHistory(db: Firestore, studentId: string): Promise<void> {
  const at = refs(db);
  const student = await read(at.user(studentId));
  if (student?.role !== 'student') return;
  const batchIds = new Set(student.memberships.map(({ batchId }) => batchId));
  await finishAll<unknown>([
    ...[...batchIds].map((batchId) => eraseFromBatch(db, batchId, studentId)),
    deleteAll(at.attempts().where('studentId', '==', studentId)),
    deleteAll(at.allResults().where('studentId', '==', studentId)),
    deleteAll(at.moves().where('studentId', '==', studentId)),
    deleteAll(at.bests(studentId)),
    deleteAll(at.badges(studentId)),
    at.ownMastery(studentId).delete(),
  ]);
}
