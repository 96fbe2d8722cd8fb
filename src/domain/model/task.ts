import type { Difficulty, DrillPlan, FormulaId, Question } from './question';
import type { DayKey, Millis, MonthKey } from './time';

export const taskKinds = ['practice', 'test'] as const;
export type TaskKind = (typeof taskKinds)[number];

export const repeats = ['none', 'daily', 'weekly'] as const;
export type Repeat = (typeof repeats)[number];

/** What the teacher fills in. */
export interface TaskForm {
  title: string;
  kind: TaskKind;
  batchIds: string[];
  /** Set when the task is for some children of one batch only. */
  studentIds: string[] | null;
  difficulty: Difficulty;
  plan: DrillPlan;
  /** Plans adjusted for single batches, by batch id. Other batches get `plan`. */
  batchPlans: Record<string, DrillPlan>;
  opensAt: Millis;
  dueAt: Millis;
  repeat: Repeat;
  /** The last local day on which a repeat may open. */
  repeatUntil: DayKey | null;
  /** The formula that this task was set to mend, from "Reteach next". */
  reteach: FormulaId | null;
}

/** `assignments/{id}` until it is published, when its id becomes the series' id. */
export interface Draft {
  id: string;
  teacherId: string;
  status: 'draft';
  audience: [];
  form: TaskForm;
  updatedAt: Millis;
}

/**
 * One batch's place in a series. The first task's dates are kept as its wall clock showed them, so
 * that repeats hold their local time through clock changes and a change of time zone.
 */
export interface Timetable {
  batchId: string;
  opensWall: Millis;
  dueWall: Millis;
  /** The first occurrence not made yet. */
  next: number;
}

/** `series/{id}`: one for each press of Publish, and one row of the Assignments list. */
export interface Series {
  id: string;
  teacherId: string;
  status: 'published' | 'closed';
  form: TaskForm;
  createdAt: Millis;
  /** When the schedule must next make a repeat; null once there are no more. */
  nextRunAt: Millis | null;
  /** One for each batch that has repeats still to be made. */
  timetables: Timetable[];
}

/** `assignments/{id}`: one repeat of a series, for the batches that share a plan and dates. */
export interface Task {
  id: string;
  seriesId: string;
  /** Which repeat this is, from 0. */
  occurrence: number;
  teacherId: string;
  status: 'published' | 'closed';
  title: string;
  kind: TaskKind;
  difficulty: Difficulty;
  plan: DrillPlan;
  batchIds: string[];
  studentIds: string[] | null;
  /** Who may read it: `batchIds`, or those of `studentIds` who are still in the batch. */
  audience: string[];
  opensAt: Millis;
  dueAt: Millis;
  /** Fixed at publishing, so that a change of time zone never refiles the task. */
  dueDay: DayKey;
  repeat: Repeat;
  createdAt: Millis;
  closedAt: Millis | null;
}

/** `assignments/{id}/questions/set` */
export interface QuestionSet {
  seed: number;
  questions: Question[];
}

export interface CalendarEntry {
  taskId: string;
  seriesId: string;
  title: string;
  kind: TaskKind;
  opensAt: Millis;
  dueAt: Millis;
  dueDay: DayKey;
  closedAt: Millis | null;
  studentIds: string[] | null;
  reteach: FormulaId | null;
}

/**
 * `batches/{b}/calendar/{month}`: the batch's tasks that fall due in a month, by task id, so that a
 * year's completion costs twelve reads and not one for each task.
 */
export interface CalendarMonth {
  month: MonthKey;
  tasks: Record<string, CalendarEntry>;
}
