import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import type { Series, TaskForm } from '../../../src/domain/model/task';
import type { Millis } from '../../../src/domain/model/time';
import type { Teacher } from '../../../src/domain/model/user';
import { taskFormProblems } from '../../../src/domain/tasks/form';
import type { Context, Handler } from '../core/context';
import { requireActive, requireTeacher } from '../core/guards';
import { read, readAll, readEach, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { advance, catchUp, namedStudentsStillIn } from './repeats';
import { firstTimetable } from './timetable';

export const publishTask: Handler<'publishTask'> = async (context, { seriesId, form }) => {
  const { db, now } = context;
  const teacher = await requireTeacher(context);
  requireSound(form, now);
  if (!form.batchIds.every((id) => teacher.batchIds.includes(id))) throw new Refused('not-allowed');

  const series = await db.runTransaction(async (tx) => {
    const earlier = await read(refs(db).series(seriesId), tx);
    if (!earlier) return startSeries(context, tx, teacher, seriesId, form);
    if (earlier.teacherId !== teacher.id) throw new Refused('not-allowed');
    // A task that opens "now" has a later `opensAt` on each retry.
    const isRetry = isDeepStrictEqual({ ...earlier.form, opensAt: form.opensAt }, form);
    if (!isRetry) throw new Refused('already-published');
    return earlier;
  });
  await catchUp(context, series);

  const tasks = await readAll(refs(db).tasks().where('seriesId', '==', seriesId));
  return { taskIds: tasks.sort((a, b) => a.occurrence - b.occurrence).map(({ id }) => id) };
};

function requireSound(form: TaskForm, now: Millis): void {
  const { plan, batchPlans = {}, ...fields } = taskFormProblems(form, now);
  const [inField] = Object.values(fields);
  if (inField) throw new Refused('malformed', inField);
  const inPlan = plan ?? Object.values(batchPlans)[0];
  if (inPlan) throw new Refused('impossible-settings', inPlan.message);
}

async function startSeries(
  context: Context,
  tx: Transaction,
  teacher: Teacher,
  id: string,
  form: TaskForm,
): Promise<Series> {
  const { batch, drafts } = refs(context.db);
  const draft = await read(drafts().doc(id), tx);
  if (draft && draft.teacherId !== teacher.id) throw new Refused('not-allowed');
  const batches = (await readEach(tx, form.batchIds.map(batch))).map(requireActive);
  if ((await namedStudentsStillIn(context, tx, form))?.length === 0) {
    throw new Refused('not-found', 'None of those students is in this batch now.');
  }

  const series = await advance(context, tx, {
    id,
    teacherId: teacher.id,
    status: 'published',
    form,
    createdAt: context.now,
    nextRunAt: context.now,
    timetables: batches.map((one) => firstTimetable(form, one)),
  });
  if (draft) tx.delete(drafts().doc(id));
  return series;
}
