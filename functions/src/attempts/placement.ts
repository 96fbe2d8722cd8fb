import type { Task } from '../../../src/domain/model/task';
import type { Millis } from '../../../src/domain/model/time';
import type { Membership, Student } from '../../../src/domain/model/user';
import { covers, heirOf, lastsUntil } from '../history/stays';

/** A batch in which an attempt counts. */
export interface Place {
  batchId: string;
  teacherId: string;
  /** The student's work has counted here since this time, perhaps by way of a move. */
  since: Millis;
}

function placesOf(stays: Membership[], { memberships }: Student): Place[] {
  const places = new Map<string, Place>();
  for (const stay of stays) {
    const { batchId, teacherId } = heirOf(stay, memberships);
    if (!places.has(batchId)) places.set(batchId, { batchId, teacherId, since: stay.joinedAt });
  }
  return [...places.values()];
}

export function placesForPractice(student: Student, finishedAt: Millis): Place[] {
  // No drill is older than the account, whatever a clock says.
  const at = Math.max(finishedAt, student.memberships[0]?.joinedAt ?? 0);
  return placesOf(
    student.memberships.filter((stay) => covers(stay, at)),
    student,
  );
}

/** None if the task was not this student's when the drill ended. */
export function placesForTask(student: Student, task: Task, finishedAt: Millis): Place[] {
  if (task.studentIds && !task.studentIds.includes(student.id)) return [];
  const handedOutAt = Math.max(task.createdAt, task.kind === 'test' ? task.opensAt : 0);
  const stays = student.memberships.filter(
    (stay) =>
      task.batchIds.includes(stay.batchId) &&
      stay.joinedAt <= task.dueAt &&
      lastsUntil(stay, handedOutAt) &&
      // A child who is offline hears nothing of a move, and goes on with the old batch's tasks.
      lastsUntil(heirOf(stay, student.memberships), finishedAt),
  );
  return placesOf(stays, student);
}
