import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { monthOf } from '../../../src/domain/calendar';
import type { AttemptLine, TaskResult } from '../../../src/domain/model/attempt';
import { encodeLine, encodeTaskScore } from '../../../src/domain/model/monthEncoding';
import type { Enrollment } from '../../../src/domain/model/rollup';
import type { Task } from '../../../src/domain/model/task';
import type { Context } from '../core/context';
import { readTogether } from '../core/readTogether';
import { readAll, refs } from '../core/refs';

// A month is added to without being read, so a full one costs no more than an empty one.

type Row = Pick<Enrollment, 'batchId' | 'studentId'>;

export function fileLine(
  db: Firestore,
  tx: Transaction,
  { batchId, studentId }: Row,
  line: AttemptLine,
): void {
  const month = monthOf(line.day);
  const lines = FieldValue.arrayUnion(encodeLine(line));
  tx.set(refs(db).month(batchId, studentId, month), { studentId, month, lines }, { merge: true });
}

export function fileDone(
  db: Firestore,
  tx: Transaction,
  { batchId, studentId }: Row,
  task: Task,
  { best, late }: TaskResult,
): void {
  const month = monthOf(task.dueDay);
  const done = { [task.id]: encodeTaskScore({ correct: best.correct, total: best.total, late }) };
  tx.set(refs(db).month(batchId, studentId, month), { studentId, month, done }, { merge: true });
}

/**
 * A student who joins may have done this batch's open tasks in another, and must not be shown as
 * missing them. `tx` holds the user's document, so no upload changes a result meanwhile.
 */
export async function fileEarlierTasks({ db, now }: Context, tx: Transaction, row: Row) {
  const at = refs(db);
  const results = await readAll(
    at.allResults().where('studentId', '==', row.studentId).where('dueAt', '>=', now),
  );
  const tasks = await readTogether(
    db,
    results.map(({ taskId }) => at.task(taskId)),
  );
  for (const result of results) {
    const task = tasks(at.task(result.taskId));
    if (task?.batchIds.includes(row.batchId)) fileDone(db, tx, row, task, result);
  }
}
