import { read } from '../../../functions/src/core/refs';
import { batchReads } from '../../../src/api/reads/batches';
import { masteryReads } from '../../../src/api/reads/mastery';
import { calendarFor, monthsFor } from '../../../src/api/reads/register';
import { dayOf } from '../../../src/domain/calendar';
import { lastChangeBy, recordsOf, tasksIn } from '../../../src/domain/figures/completion';
import { db } from '../../support/backend';
import { docs } from './school';

/** What Analytics reads for a batch, and how many documents that takes. */
export async function openAnalytics({ id }, range, at = Date.now()) {
  let documents = 0;
  async function run({ path, where = [] }) {
    const query = where.reduce((all, filter) => all.where(...filter), db.collection(path));
    const found = await query.get();
    // Firestore bills an empty query as one read.
    documents += Math.max(1, found.size);
    return found.docs.map((doc) => doc.data());
  }

  const { zone, teacherId } = await read(docs.batch(id));
  const [calendar, roster] = await Promise.all(
    [
      calendarFor(id, range.from),
      batchReads.roster(id),
      batchReads.ofTeacher(teacherId),
      masteryReads.ofBatch(id),
    ].map(run),
  );
  const when = { range, now: lastChangeBy(calendar, at), today: dayOf(at, zone) };
  const tasks = tasksIn(calendar, zone, when);
  const months = await Promise.all(monthsFor(id, range, tasks, when.today).map(run));
  return { register: { ...when, tasks, records: recordsOf(roster, months.flat()) }, documents };
}
