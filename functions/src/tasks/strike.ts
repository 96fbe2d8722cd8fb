import { FieldValue } from 'firebase-admin/firestore';

import type { Context } from '../core/context';
import { visitAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { markCalendars } from './calendar';

/** Takes a deleted student out of everything that was set for them by name. */
export async function strikeFromTasks({ db }: Context, studentId: string): Promise<void> {
  const { allSeries, tasks } = refs(db);
  const others = FieldValue.arrayRemove(studentId);
  await visitAll(allSeries().where('form.studentIds', 'array-contains', studentId), ({ ref }) =>
    ref.update({ 'form.studentIds': others }),
  );
  await visitAll(tasks().where('studentIds', 'array-contains', studentId), ({ ref }) =>
    db.runTransaction(async (tx) => {
      const task = await read(ref, tx);
      if (!task) return;
      tx.update(ref, { studentIds: others, audience: others });
      markCalendars(db, tx, task, { studentIds: others });
    }),
  );
}
