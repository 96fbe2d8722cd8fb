import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { CarriedBoard, PointEvent } from '../../../src/domain/model/score';
import type { Millis } from '../../../src/domain/model/time';
import { addEvents, isAfter } from '../../../src/domain/scoring/board';
import { unpackArchive, writeArchives, type IdentifiedEvent } from '../board/archive';
import { withoutOldWeeks } from '../board/carry';
import { readAll, refs } from '../core/refs';

const EVENT_PAGE_SIZE = 200;
const ARCHIVE_PAGE_SIZE = 60;

export type EventOwner = Pick<PointEvent, 'batchId' | 'studentId'>;

/** Events that are all in `pointArchives` or all in `pointEvents`. */
interface EventPage {
  events: IdentifiedEvent[];
  isArchived: boolean;
}

interface StoredPage extends EventPage {
  documentRefs: DocumentReference[];
  isLast: boolean;
}

/**
 * Reads the first page of `owner`'s events. The caller deletes `documentRefs`, so the next call
 * finds the next page. Archives come last, because the schedule may add to them in the meantime.
 */
export async function readEventPage(
  db: Firestore,
  tx: Transaction,
  { batchId, studentId }: EventOwner,
): Promise<StoredPage> {
  const { pointEvents, pointArchives } = refs(db);
  const ownEvents = pointEvents(batchId).where('studentId', '==', studentId);
  const { docs: eventDocs } = await tx.get(ownEvents.limit(EVENT_PAGE_SIZE));
  if (eventDocs.length > 0) {
    return {
      events: eventDocs.map((doc) => ({ ...doc.data(), id: doc.id })),
      isArchived: false,
      documentRefs: eventDocs.map(({ ref }) => ref),
      isLast: false,
    };
  }

  const ownArchives = pointArchives(batchId).where('studentId', '==', studentId);
  const { docs: archiveDocs } = await tx.get(ownArchives.limit(ARCHIVE_PAGE_SIZE));
  return {
    events: archiveDocs.flatMap((doc) => unpackArchive(doc.data())),
    isArchived: true,
    documentRefs: archiveDocs.map(({ ref }) => ref),
    isLast: archiveDocs.length < ARCHIVE_PAGE_SIZE,
  };
}

/**
 * Returns those of `events` whose id `owner` has in neither collection. It reads every week's
 * archive, because batches in different time zones can put one event in different weeks.
 */
export async function findMissingEvents(
  db: Firestore,
  tx: Transaction,
  { batchId, studentId }: EventOwner,
  events: IdentifiedEvent[],
): Promise<IdentifiedEvent[]> {
  const { pointEvents, pointArchives } = refs(db);
  const [{ docs: eventDocs }, archives] = await Promise.all([
    tx.get(pointEvents(batchId).where('studentId', '==', studentId).select()),
    readAll(pointArchives(batchId).where('studentId', '==', studentId), tx),
  ]);
  const storedIds = new Set([...eventDocs, ...archives.flatMap(unpackArchive)].map(({ id }) => id));
  return events.filter(({ id }) => !storedIds.has(id));
}

/** Stores each event of `page` under its own `batchId` and `studentId`. */
export function writeEventPage(db: Firestore, tx: Transaction, page: EventPage): void {
  if (page.isArchived) return writeArchives(db, tx, page.events);
  for (const { id, ...event } of page.events) {
    tx.set(refs(db).pointEvents(event.batchId).doc(id), event);
  }
}

/** Returns `board` as it is with `page` stored. Devices sum the unarchived events after `through`. */
export function addToBoard(board: CarriedBoard, page: EventPage, now: Millis): CarriedBoard {
  const carriedEvents = page.events.filter(
    ({ createdAt }) => page.isArchived || !isAfter(createdAt, board.through),
  );
  return { ...board, totals: withoutOldWeeks(addEvents(board.totals, carriedEvents), now) };
}

export function subtractFromBoard(board: CarriedBoard, page: EventPage, now: Millis): CarriedBoard {
  const negatedEvents = page.events.map(({ amount, correct, total, ...event }) => ({
    ...event,
    amount: -amount,
    correct: -correct,
    total: -total,
  }));
  return addToBoard(board, { ...page, events: negatedEvents }, now);
}
