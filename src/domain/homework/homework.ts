import { DAY } from '../calendar';
import type { Task } from '../model/task';
import type { Millis } from '../model/time';
import type { Student } from '../model/user';

/** How long after its due date a task stays on Home. It keeps Home's cost level over the years. */
const DAYS_SHOWN = 30;

/** Moves once a day, so that the query stays the same in between. */
export const earliestDueShown = (now: Millis): Millis => (Math.floor(now / DAY) - DAYS_SHOWN) * DAY;

/** A task that fell due before the student joined is not theirs. */
export const isSetFor = ({ memberships }: Student, task: Task) =>
  memberships.some(
    ({ batchId, joinedAt, leftAt }) =>
      leftAt === null && joinedAt <= task.dueAt && task.batchIds.includes(batchId),
  );

export interface Outcome {
  attemptId: string;
  correct: number;
  total: number;
  /** Still on this device only. */
  waiting: boolean;
}

/** A task as one student has it. */
export interface Homework {
  task: Task;
  /** Its questions are on the device. */
  ready: boolean;
  /** The best attempt so far. */
  outcome: Outcome | null;
}

export type Stage = 'open' | 'overdue' | 'upcoming' | 'done' | 'closed';

export function stageOf({ task, outcome }: Homework, now: Millis): Stage {
  if (outcome) return 'done';
  if (task.status === 'closed') return 'closed';
  if (now < task.opensAt) return 'upcoming';
  return now > task.dueAt ? 'overdue' : 'open';
}

export const canAttempt = ({ task, outcome }: Homework) =>
  task.status === 'published' && (task.kind === 'practice' || !outcome);

const DOWNLOAD_BUDGET = 400_000;

/** About how many characters a task's stored questions take. */
const sizeOf = ({ plan }: Task) =>
  plan.sections.reduce(
    (size, { questionCount, rows, digits }) => size + questionCount * (60 + rows * (digits + 2)),
    0,
  );

/** The tasks whose questions belong on the device, most needed first, as far as there is room. */
export function tasksToDownload(homework: Homework[], now: Millis): string[] {
  const usable = homework.filter(
    (item) => canAttempt(item) && (item.task.kind === 'practice' || item.task.opensAt <= now),
  );
  const inStage = (stage: Stage) => usable.filter((item) => stageOf(item, now) === stage);
  const byNeed = [
    ...inStage('open'),
    ...inStage('upcoming'),
    ...inStage('overdue').reverse(),
    ...inStage('done').filter(({ task }) => task.dueAt >= now),
  ];
  let size = 0;
  return byNeed
    .filter(({ task }) => (size += sizeOf(task)) <= DOWNLOAD_BUDGET)
    .map(({ task }) => task.id);
}
