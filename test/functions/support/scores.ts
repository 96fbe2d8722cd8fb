import { Timestamp } from 'firebase-admin/firestore';

import { drillsFor } from '../../../dev/drills';
import { archiveEvents, unpackArchive } from '../../../functions/src/board/archive';
import { carryBoard } from '../../../functions/src/board/carry';
import { read, readAll } from '../../../functions/src/core/refs';
import { DAY, HOUR } from '../../../src/domain/calendar';
import { rankBoard } from '../../../src/domain/scoring/board';
import { db } from '../../support/backend';
import { docs, make } from './school';

export const drill = drillsFor(make);

/** The ranking as a device works it out. */
export async function boardOf({ id }, week = null) {
  const carried = await read(docs.board(id));
  const later = await readAll(docs.pointEvents(id).where('createdAt', '>', carried.through));
  return rankBoard(carried, later, week);
}

export const pointsOn = async (batch, week = null) =>
  (await boardOf(batch, week)).map(({ name, points }) => `${name} ${points}`);

/** Every event of a batch, archived or not, ordered by id. */
export async function eventsOf({ id: batchId }) {
  const { docs: eventDocs } = await docs.pointEvents(batchId).get();
  const archives = await readAll(docs.pointArchives(batchId));
  const unarchivedEvents = eventDocs.map((doc) => ({ ...doc.data(), id: doc.id }));
  return [...unarchivedEvents, ...archives.flatMap(unpackArchive)].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
}

/** A batch's points summed by reason. */
export async function paidIn(batch) {
  const paid = {};
  for (const { reason, amount } of await eventsOf(batch))
    paid[reason] = (paid[reason] ?? 0) + amount;
  return paid;
}

export const progressOf = async ({ uid }) => (await read(docs.user(uid))).progress;
export const activityOf = async ({ id }, { uid }) =>
  (await read(docs.enrollment(id, uid))).activity;

/** Carries every event so far, as the schedule would once they had settled. */
export const carry = ({ id }) => carryBoard({ db, now: Date.now() + HOUR }, id);

/** Archives every carried event, as the schedule would two weeks from now. */
export const archiveCarriedEvents = ({ id }) =>
  archiveEvents({ db, now: Date.now() + 14 * DAY }, id);

export async function carryAndArchiveEvents(batch) {
  await carry(batch);
  await archiveCarriedEvents(batch);
}

/** A long history of one-point events, all committed at one moment. */
export async function addBareEvents(
  { id: batchId },
  { uid: studentId },
  count,
  { week = '2020-01-06', at = Date.now() } = {},
) {
  const writes = db.batch();
  const event = { studentId, batchId, reason: 'correct', amount: 1, correct: 1, total: 1, week };
  const createdAt = Timestamp.fromMillis(at);
  for (let n = 0; n < count; n++)
    writes.create(docs.pointEvents(batchId).doc(), { ...event, createdAt });
  await writes.commit();
}
