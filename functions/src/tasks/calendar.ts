import type {
  FieldValue,
  Firestore,
  PartialWithFieldValue,
  Transaction,
} from 'firebase-admin/firestore';

import { monthOf } from '../../../src/domain/calendar';
import type { CalendarEntry, Task } from '../../../src/domain/model/task';
import { refs } from '../core/refs';

/** Merges `entry` into the task's line in each batch's calendar, without reading any. */
export function markCalendars(
  db: Firestore,
  tx: Transaction,
  { id, dueDay, batchIds }: Pick<Task, 'id' | 'dueDay' | 'batchIds'>,
  entry: PartialWithFieldValue<CalendarEntry> | FieldValue,
): void {
  const month = monthOf(dueDay);
  for (const batchId of batchIds) {
    const ref = refs(db).calendar(batchId).doc(month);
    tx.set(ref, { month, tasks: { [id]: entry } }, { merge: true });
  }
}
