import type { Query } from 'firebase-admin/firestore';

import { FORMER_STUDENT } from '../../../src/domain/scoring/board';
import type { Context } from '../core/context';
import { digest } from '../core/digest';
import { finishAll } from '../core/paging';
import { read, refs } from '../core/refs';
import {
  addToBoard,
  readEventPage,
  subtractFromBoard,
  writeEventPage,
  type EventOwner,
} from './events';

const DELETES_AT_ONCE = 300;

async function deleteAll<T>(query: Query<T>): Promise<void> {
  const { docs } = await query.select().limit(DELETES_AT_ONCE).get();
  if (docs.length === 0) return;
  const deletes = query.firestore.batch();
  for (const { ref } of docs) deletes.delete(ref);
  await deletes.commit();
  if (docs.length === DELETES_AT_ONCE) await deleteAll(query);
}

/** Reassigns a page of `owner`'s events to an alias. Returns true if it was the last page. */
function anonymisePage({ db, now }: Context, owner: EventOwner): Promise<boolean> {
  const { batchId, studentId } = owner;
  const boardRef = refs(db).board(batchId);
  // The same on every run, so that a resumed deletion makes one row, and different in each batch.
  const alias = `former-${digest(batchId, studentId)}`;
  return db.runTransaction(async (tx) => {
    const before = await read(boardRef, tx);
    if (!before) return true;
    const page = await readEventPage(db, tx, owner);
    const aliasPage = {
      ...page,
      events: page.events.map((event) => ({ ...event, studentId: alias })),
    };
    const board = addToBoard(subtractFromBoard(before, page, now), aliasPage, now);

    // A removed student was not ranked, and does not come back as a former one.
    if (studentId in board.names) board.names[alias] = FORMER_STUDENT;
    delete board.names[studentId];
    if (page.isLast) delete board.totals[studentId];
    tx.set(boardRef, board);
    // An event is overwritten under its id, whereas an archive's id includes `studentId`.
    if (page.isArchived) for (const ref of page.documentRefs) tx.delete(ref);
    writeEventPage(db, tx, aliasPage);
    return page.isLast;
  });
}

async function eraseFromBatch(context: Context, batchId: string, studentId: string): Promise<void> {
  const at = refs(context.db);
  while (!(await anonymisePage(context, { batchId, studentId })));
  await deleteAll(at.months(batchId).where('studentId', '==', studentId));
  await at.batchMastery(batchId, studentId).delete();
}

/**
 * Removes all that a student's attempts left behind, except nameless points on the boards. The user
 * must be marked `deleting` first, which stops uploads and moves. Safe to run again.
 */
export async function eraseHistory(context: Context, studentId: string): Promise<void> {
  const at = refs(context.db);
  const student = await read(at.user(studentId));
  if (student?.role !== 'student') return;
  const batchIds = new Set(student.memberships.map(({ batchId }) => batchId));
  await finishAll<unknown>([
    ...[...batchIds].map((batchId) => eraseFromBatch(context, batchId, studentId)),
    deleteAll(at.attempts().where('studentId', '==', studentId)),
    deleteAll(at.allResults().where('studentId', '==', studentId)),
    deleteAll(at.moves().where('studentId', '==', studentId)),
    deleteAll(at.bests(studentId)),
    deleteAll(at.badges(studentId)),
    at.ownMastery(studentId).delete(),
  ]);
}
