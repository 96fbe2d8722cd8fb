import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Batch } from '../../../src/domain/model/batch';
import type { DrillPlan } from '../../../src/domain/model/question';
import type { Series, Task, TaskForm, Timetable } from '../../../src/domain/model/task';
import type { Millis } from '../../../src/domain/model/time';
import { generatePaper } from '../../../src/domain/questions/generate';
import { planFor } from '../../../src/domain/tasks/form';
import type { Context } from '../core/context';
import { visitAll } from '../core/paging';
import { read, readEach, refs } from '../core/refs';
import { markCalendars } from './calendar';
import { nextSlot, timeToMake, type Slot } from './timetable';

/** Keeps a transaction under Firestore's 10 MB when every batch has a long paper of its own. */
const SLOTS_PER_TRANSACTION = 64;

/** Batches with the same plan and dates share a task, and so its questions. */
interface Sitting {
  slot: Slot;
  plan: DrillPlan;
  batchIds: string[];
}

export function makeDueRepeats(context: Context): Promise<void> {
  const due = refs(context.db).allSeries().where('nextRunAt', '<=', context.now);
  return visitAll(due, (doc) => catchUp(context, doc.data()));
}

/** Makes every task of a series that should exist by now. */
export async function catchUp(context: Context, series: Series | undefined): Promise<void> {
  const isDue = ({ nextRunAt }: Series) => nextRunAt !== null && nextRunAt <= context.now;
  if (!series || !isDue(series)) return;
  const advanced = await context.db.runTransaction(async (tx) => {
    const current = await read(refs(context.db).series(series.id), tx);
    return current && isDue(current) ? advance(context, tx, current) : undefined;
  });
  await catchUp(context, advanced);
}

/** Stores a series' next tasks together with its place in the timetable, so none is made twice. */
export async function advance(context: Context, tx: Transaction, series: Series): Promise<Series> {
  const { db, now } = context;
  const batches = await readEach(
    tx,
    series.timetables.map(({ batchId }) => refs(db).batch(batchId)),
  );
  const studentIds = await namedStudentsStillIn(context, tx, series.form);
  const running = studentIds?.length === 0 ? [] : batches.filter(({ archived }) => !archived);

  const { sittings, ...place } = dueSittings(series, running, now);
  for (const sitting of sittings) storeTask(context, tx, series, sitting, studentIds);
  const advanced = { ...series, ...place };
  tx.set(refs(db).series(series.id), advanced);
  return advanced;
}

export async function namedStudentsStillIn(
  { db }: Context,
  tx: Transaction,
  { batchIds: [batchId], studentIds }: TaskForm,
): Promise<string[] | null> {
  if (studentIds === null || batchId === undefined) return null;
  const rows = await readEach(
    tx,
    studentIds.map((id) => refs(db).enrollment(batchId, id)),
  );
  return rows.filter(({ active }) => active).map(({ studentId }) => studentId);
}

function dueSittings({ form, timetables: before }: Series, batches: Batch[], now: Millis) {
  const sittings: Sitting[] = [];
  const timetables: Timetable[] = [];
  const runs: Millis[] = [];
  const slotsPerBatch = Math.floor(SLOTS_PER_TRANSACTION / before.length);

  for (const { ...timetable } of before) {
    const batch = batches.find(({ id }) => id === timetable.batchId);
    if (!batch) continue;
    const plan = planFor(form, batch.id);
    const stopAt = timetable.next + slotsPerBatch;
    let slot = nextSlot(form, timetable, batch.zone);
    while (slot && timeToMake(slot) <= now && timetable.next < stopAt) {
      seat(sittings, { slot, plan }, batch.id);
      timetable.next++;
      slot = nextSlot(form, timetable, batch.zone);
    }
    if (!slot) continue;
    timetables.push(timetable);
    runs.push(timeToMake(slot));
  }
  return { sittings, timetables, nextRunAt: runs.length > 0 ? Math.min(...runs) : null };
}

function seat(sittings: Sitting[], wanted: Omit<Sitting, 'batchIds'>, batchId: string): void {
  const shared = sittings.find(({ slot, plan }) => isDeepStrictEqual({ slot, plan }, wanted));
  if (shared) shared.batchIds.push(batchId);
  else sittings.push({ ...wanted, batchIds: [batchId] });
}

function storeTask(
  { db, now }: Context,
  tx: Transaction,
  { id: seriesId, teacherId, form }: Series,
  { slot, plan, batchIds }: Sitting,
  studentIds: string[] | null,
): void {
  const { title, kind, difficulty, repeat, reteach } = form;
  const { occurrence, ...dates } = slot;
  // No id that a device picks has an underscore, so no draft can be in the way.
  const id = `${seriesId}_${occurrence}_${form.batchIds.findIndex((one) => one === batchIds[0])}`;
  const shared = { seriesId, title, kind, ...dates, studentIds, closedAt: null };
  const task: Task = {
    ...shared,
    id,
    occurrence,
    teacherId,
    status: 'published',
    difficulty,
    plan,
    batchIds,
    audience: studentIds ?? batchIds,
    repeat,
    createdAt: now,
  };
  const seed = randomInt(2 ** 32);
  tx.create(refs(db).task(id), task);
  tx.create(refs(db).questionSet(id), { seed, questions: generatePaper(plan.sections, seed) });
  markCalendars(db, tx, task, { ...shared, taskId: id, reteach });
}
