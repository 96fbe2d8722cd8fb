import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { DAY, getUtcDay, MINUTE } from '../../../src/domain/calendar';
import type { CarriedBoard } from '../../../src/domain/model/score';
import type { Millis } from '../../../src/domain/model/time';
import { addEvents, isAfter } from '../../../src/domain/scoring/board';
import type { Context } from '../core/context';
import { inPages, throwAny } from '../core/paging';
import { read, readAll, refs } from '../core/refs';
import { archiveEvents } from './archive';

/**
 * A server timestamp is taken when a write arrives, which is before it commits, so a young event may
 * yet be joined by an older one. No transaction lives this long.
 */
const SETTLED_AFTER = 5 * MINUTE;

/** This week and the last, in any time zone. */
const WEEKS_KEPT_FOR = 15 * DAY;

const EVENTS_AT_ONCE = 1000;

const settledBy = (now: Millis) => Timestamp.fromMillis(now - SETTLED_AFTER);

export function withoutOldWeeks(
  totals: CarriedBoard['totals'],
  now: Millis,
): CarriedBoard['totals'] {
  const oldest = getUtcDay(now - WEEKS_KEPT_FOR);
  return Object.fromEntries(
    Object.entries(totals).map(([studentId, { allTime, weeks }]) => {
      const recent = Object.entries(weeks).filter(([week]) => week >= oldest);
      return [studentId, { allTime, weeks: Object.fromEntries(recent) }];
    }),
  );
}

/** Tells whether more events may be waiting. */
function carryPage(db: Firestore, batchId: string, now: Millis): Promise<boolean> {
  const at = refs(db);
  return db.runTransaction(async (tx) => {
    const board = await read(at.board(batchId), tx);
    if (!board) return false;
    const later = at.pointEvents(batchId).orderBy('createdAt').startAfter(board.through);
    const page = await readAll(later.endAt(settledBy(now)).limit(EVENTS_AT_ONCE), tx);
    const through = page.at(-1)?.createdAt;
    if (!through) return false;

    // A full page may end among events that share a time, and `through` cannot part those.
    const full = page.length === EVENTS_AT_ONCE;
    const events = full
      ? [
          ...page.filter(({ createdAt }) => isAfter(through, createdAt)),
          ...(await readAll(at.pointEvents(batchId).where('createdAt', '==', through), tx)),
        ]
      : page;
    const totals = withoutOldWeeks(addEvents(board.totals, events), now);
    tx.set(at.board(batchId), { ...board, through, totals });
    return full;
  });
}

export async function carryBoard({ db, now }: Pick<Context, 'db' | 'now'>, batchId: string) {
  while (await carryPage(db, batchId, now));
}

/**
 * Carries and archives the events of each batch that has had new ones since the last run. A batch
 * that fails blocks no other, keeps a correct board, and is retried after its next event.
 */
export async function carryBoards({ db, now }: Pick<Context, 'db' | 'now'>): Promise<void> {
  const at = refs(db);
  const lastRun = await read(at.boardsCarried());
  const settled = at
    .allPointEvents()
    .orderBy('createdAt')
    .endAt(settledBy(now))
    .limit(EVENTS_AT_ONCE);
  const seen = new Set<string>();
  const failures: unknown[] = [];

  let page = settled.startAfter(lastRun?.through ?? new Timestamp(0, 0));
  for (;;) {
    const { docs } = await page.get();
    const last = docs.at(-1);
    if (!last) return throwAny(failures);
    const batchIds = new Set(docs.map((doc) => doc.data().batchId).filter((id) => !seen.has(id)));
    await inPages([...batchIds], async (batchId) => {
      seen.add(batchId);
      try {
        await carryBoard({ db, now }, batchId);
        await archiveEvents({ db, now }, batchId);
      } catch (error) {
        failures.push(error);
      }
    });
    // Saved for each page, so that a backlog too long for one run still shrinks.
    await at.boardsCarried().set({ through: last.data().createdAt });
    page = settled.startAfter(last);
  }
}
