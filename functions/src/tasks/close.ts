import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Task } from '../../../src/domain/model/task';
import type { Context, Handler } from '../core/context';
import { requireTeacher } from '../core/guards';
import { visitAll } from '../core/paging';
import { read, readAll, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { markCalendars } from './calendar';

const TASKS_PER_TRANSACTION = 15;

function publishedIn({ db }: Context, seriesId: string) {
  return refs(db).tasks().where('seriesId', '==', seriesId).where('status', '==', 'published');
}

export const closeTask: Handler<'closeTask'> = async (context, { seriesId, taskId }) => {
  const teacher = await requireTeacher(context);
  const series = await read(refs(context.db).series(seriesId));
  if (series?.teacherId !== teacher.id) throw new Refused('not-allowed');
  await (taskId === undefined ? closeAll(context, seriesId) : closeOne(context, seriesId, taskId));
  await closeIfSpent(context, seriesId);
  return null;
};

function closeOne(context: Context, seriesId: string, taskId: string): Promise<void> {
  return context.db.runTransaction(async (tx) => {
    const task = await read(refs(context.db).task(taskId), tx);
    if (task && task.seriesId !== seriesId) throw new Refused('not-allowed');
    if (task?.status === 'published') shut(context, tx, task);
  });
}

async function closeAll(context: Context, seriesId: string): Promise<void> {
  await refs(context.db).series(seriesId).update({ timetables: [], nextRunAt: null });
  const page = publishedIn(context, seriesId).limit(TASKS_PER_TRANSACTION);
  let more = true;
  while (more) {
    more = await context.db.runTransaction(async (tx) => {
      const tasks = await readAll(page, tx);
      for (const task of tasks) shut(context, tx, task);
      return tasks.length === TASKS_PER_TRANSACTION;
    });
  }
}

/** Stops a batch's repeats and withdraws its unopened tasks. Other batches of a series go on. */
export async function stopTasksFor(context: Context, batchId: string): Promise<void> {
  const { db, now } = context;
  const live = refs(db)
    .allSeries()
    .where('form.batchIds', 'array-contains', batchId)
    .where('status', '==', 'published');
  const unopened = (seriesId: string) => publishedIn(context, seriesId).where('opensAt', '>', now);

  await visitAll(live, async (doc) => {
    const { id, form } = doc.data();
    if (form.repeat === 'none' && form.opensAt <= now) return;
    await db.runTransaction(async (tx) => {
      const series = await read(doc.ref, tx);
      if (!series) return;
      const tasks = await readAll(unopened(id), tx);
      for (const task of tasks.filter(({ batchIds }) => batchIds.includes(batchId))) {
        withdraw(context, tx, task, [batchId]);
      }
      const timetables = series.timetables.filter((one) => one.batchId !== batchId);
      tx.update(doc.ref, {
        timetables,
        nextRunAt: timetables.length > 0 ? series.nextRunAt : null,
      });
    });
    await closeIfSpent(context, id);
  });
}

/** A task that has not opened is withdrawn, so that nobody has missed it. */
function shut(context: Context, tx: Transaction, task: Task): void {
  const { db, now } = context;
  if (task.opensAt > now) return withdraw(context, tx, task, task.batchIds);
  tx.update(refs(db).task(task.id), { status: 'closed', closedAt: now });
  markCalendars(db, tx, task, { closedAt: now });
}

function withdraw({ db }: Context, tx: Transaction, task: Task, batchIds: string[]): void {
  markCalendars(db, tx, { ...task, batchIds }, FieldValue.delete());
  if (batchIds.length < task.batchIds.length) {
    const others = FieldValue.arrayRemove(...batchIds);
    tx.update(refs(db).task(task.id), { batchIds: others, audience: others });
  } else {
    tx.delete(refs(db).task(task.id));
    tx.delete(refs(db).questionSet(task.id));
  }
}

/** A series is closed once it has no task open and none to come. */
async function closeIfSpent(context: Context, seriesId: string): Promise<void> {
  const ref = refs(context.db).series(seriesId);
  if ((await read(ref))?.nextRunAt !== null) return;
  const { empty } = await publishedIn(context, seriesId).limit(1).get();
  if (empty) await ref.update({ status: 'closed' });
}
