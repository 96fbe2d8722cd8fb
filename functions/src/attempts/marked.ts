import { SECOND } from '../../../src/domain/calendar';
import type { Attempt, TaskResult } from '../../../src/domain/model/attempt';
import type { Best } from '../../../src/domain/model/score';
import type { Task } from '../../../src/domain/model/task';
import type { Millis } from '../../../src/domain/model/time';
import type { Student } from '../../../src/domain/model/user';
import { pointsOf, scoreAttempt, type Scored } from '../../../src/domain/scoring/points';
import type { Admitted } from './admit';

/** An attempt with all that follows from it, ready to be written. */
export interface Marked extends Scored {
  attempt: Attempt;
  assigned: { task: Task; earlier: TaskResult | null; result: TaskResult } | null;
}

/** Of two equal scores, the quicker is the better. */
function bestOf(
  earlier: TaskResult | null,
  attempt: Attempt,
  { marks }: Scored,
): TaskResult['best'] {
  const { id, finishedAt, receivedAt, durationSec, correct, total, flagged } = attempt;
  const { sections, missed } = marks;
  const best = earlier?.best;
  if (best && (correct - best.correct || best.durationSec - durationSec) <= 0) return best;
  return {
    attemptId: id,
    finishedAt,
    receivedAt,
    durationSec,
    correct,
    total,
    flagged,
    sections,
    missed,
  };
}

export function markAttempt(
  { work, task, places }: Admitted,
  student: Student,
  before: { result: TaskResult | null; best: Best | null },
  now: Millis,
): Marked {
  const scored = scoreAttempt(work, { zone: student.zone, progress: student.progress, ...before });
  const { marks, line, award, after } = scored;
  const attempt: Attempt = {
    ...work,
    studentId: student.id,
    teacherIds: [...new Set(places.map(({ teacherId }) => teacherId))],
    receivedAt: now,
    durationSec: Math.round(marks.durationMs / SECOND),
    correct: marks.correct,
    total: marks.total,
    accuracy: marks.accuracy,
    late: line.late,
    flagged: marks.flagged,
    points: pointsOf(award),
    award,
  };
  if (!task || !after.result) return { ...scored, attempt, assigned: null };

  const earlier = before.result;
  const result: TaskResult = {
    ...after.result,
    taskId: task.id,
    studentId: student.id,
    teacherId: task.teacherId,
    dueAt: task.dueAt,
    attempts: (earlier?.attempts ?? 0) + 1,
    best: bestOf(earlier, attempt, scored),
  };
  return { ...scored, attempt, assigned: { task, earlier, result } };
}
