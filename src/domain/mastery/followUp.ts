import type { FormulaId } from '../model/question';
import type { CalendarEntry, CalendarMonth } from '../model/task';
import type { Millis } from '../model/time';
import type { Learner } from './learners';

/** A task that was set to mend a formula, and how its children stand now. */
export interface FollowUp {
  task: CalendarEntry;
  formula: FormulaId;
  children: Learner[];
  mended: Learner[];
  /** Neither closed nor past its due date. */
  running: boolean;
}

/** Newest first. A task that repeats is listed once, as the repeat that opened last. */
export function followUps(
  calendar: readonly CalendarMonth[],
  learners: readonly Learner[],
  now: Millis,
): FollowUp[] {
  const tasks = calendar.flatMap((month) => Object.values(month.tasks));
  const bySeries = new Map<string, CalendarEntry>();
  for (const task of tasks.sort((a, b) => a.opensAt - b.opensAt)) {
    if (task.opensAt <= now || !bySeries.has(task.seriesId)) bySeries.set(task.seriesId, task);
  }
  return [...bySeries.values()].reverse().flatMap((task) => {
    const formula = task.reteach;
    if (!formula) return [];
    const children = learners.filter(
      ({ studentId }) => task.studentIds?.includes(studentId) ?? true,
    );
    const mended = children.filter(({ mastery }) => !mastery.weak.includes(formula));
    const running = task.closedAt === null && now <= task.dueAt;
    return children.length > 0 ? { task, formula, children, mended, running } : [];
  });
}

/** Those of a group who have no running task on its formula. */
export function withoutPractice(
  { formula, children }: Pick<FollowUp, 'formula' | 'children'>,
  set: readonly FollowUp[],
): Learner[] {
  const covered = set.flatMap((one) =>
    one.running && one.formula === formula ? one.children : [],
  );
  return children.filter((child) => !covered.includes(child));
}
