import { alphabetical } from '../alphabetical';
import type { Enrollment } from '../model/rollup';
import {
  behindWithTasks,
  everyStudent,
  improving,
  needingAttention,
  type Register,
} from './analytics';
import { completionOf, type Completion } from './completion';
import { during, weekSoFar } from './range';

/** A batch in one look. Each list starts with the student who stands out most. */
interface BatchSummary {
  thisWeek: Completion;
  /** Those with a task of this week still to do. */
  notDone: Enrollment[];
  needAttention: Enrollment[];
  improving: Enrollment[];
}

export function glanceAt(register: Register): BatchSummary {
  const { tasks, records, today } = register;
  const weeksTasks = during(tasks, weekSoFar(today));
  const students = everyStudent(register);
  const weeksWork = alphabetical(records, ({ student }) => student.displayName).map((record) => ({
    student: record.student,
    completion: completionOf(weeksTasks, [record]),
  }));
  const who = (rows: { student: Enrollment }[]) => rows.map(({ student }) => student);
  return {
    thisWeek: completionOf(weeksTasks, records),
    notDone: who(behindWithTasks(weeksWork)),
    needAttention: who(needingAttention(students)),
    improving: who(improving(students)),
  };
}
