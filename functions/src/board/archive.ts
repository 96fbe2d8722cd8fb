import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { DAY, getUtcDay, getUtcMidnight, weekOf } from '../../../src/domain/calendar';
import type { PointArchive, PointEvent } from '../../../src/domain/model/score';
import type { Millis } from '../../../src/domain/model/time';
import { isAfter } from '../../../src/domain/scoring/board';
import type { Context } from '../core/context';
import { read, refs } from '../core/refs';

const PAGE_SIZE = 1000;

/** Keeps an event in `pointEvents` until long after open listeners have moved past it. */
const MIN_EVENT_AGE = 2 * DAY;

export type IdentifiedEvent = PointEvent & { id: string };

/** The cutoff advances once a week, so that an archive is usually written only once. */
function getCutoff(now: Millis): Timestamp {
  const weekStart = weekOf(getUtcDay(now - MIN_EVENT_AGE));
  return Timestamp.fromMillis(getUtcMidnight(weekStart));
}

export function unpackArchive({ events, ...sharedFields }: PointArchive): IdentifiedEvent[] {
  return Object.entries(events).map(([id, event]) => ({ ...sharedFields, ...event, id }));
}

/** Merges each of `events` into the archive for its batch, student and week. */
export function writeArchives(db: Firestore, tx: Transaction, events: IdentifiedEvent[]): void {
  const archivesByPath = new Map<string, PointArchive>();
  for (const { id, batchId, studentId, week, ...event } of events) {
    const { path } = refs(db).pointArchive(batchId, studentId, week);
    const archive = archivesByPath.get(path) ?? { batchId, studentId, week, events: {} };
    archive.events[id] = event;
    archivesByPath.set(path, archive);
  }
  for (const [path, archive] of archivesByPath) tx.set(db.doc(path), archive, { merge: true });
}

/** Returns true if the page was full, so that more events may be due. */
function archivePage(db: Firestore, batchId: string, cutoff: Timestamp): Promise<boolean> {
  return db.runTransaction(async (tx) => {
    const dueEvents = refs(db).pointEvents(batchId).where('createdAt', '<', cutoff);
    const page = await tx.get(dueEvents.orderBy('createdAt').limit(PAGE_SIZE));
    if (page.empty) return false;

    const board = await read(refs(db).board(batchId), tx);
    if (!board) return false;
    // Devices add the events after `through` to the totals, so those must stay in `pointEvents`.
    const carriedDocs = page.docs.filter((doc) => !isAfter(doc.data().createdAt, board.through));
    const events = carriedDocs.map((doc) => ({ ...doc.data(), id: doc.id }));
    writeArchives(db, tx, events);
    for (const { ref } of carriedDocs) tx.delete(ref);
    return carriedDocs.length === PAGE_SIZE;
  });
}

/**
 * Moves the carried events of past weeks from `pointEvents` to `pointArchives`. This bounds what a
 * device with an old `through` downloads, and lets a student's points move a week at a time.
 */
export async function archiveEvents({ db, now }: Pick<Context, 'db' | 'now'>, batchId: string) {
  while (await archivePage(db, batchId, getCutoff(now)));
}
