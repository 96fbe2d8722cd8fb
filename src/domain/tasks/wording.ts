import equal from 'fast-deep-equal';

import { formulaName } from '../abacus/formulas';
import { daysBetween, weekdayOf } from '../calendar';
import {
  formatDuration,
  formatTime,
  formatWeekday,
  formatWhen,
  localDay,
  plural,
  weekdayNames,
} from '../format';
import type { DrillPlan, Operation } from '../model/question';
import type { Repeat, TaskForm, TaskKind } from '../model/task';
import type { Millis } from '../model/time';
import { describePlan, styleNames } from '../questions/describe';
import { papers } from '../questions/papers';
import { questionTotal } from '../questions/sections';
import { tidyText } from '../text';
import { openingDay, taskCount, type TaskDates } from './dates';

export const taskKindNames: Record<TaskKind, string> = { practice: 'Practice', test: 'Test' };
export const repeatNames: Record<Repeat, string> = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
};

const topics: Record<Operation, string> = {
  add: 'Addition',
  subtract: 'Subtraction',
  mixed: 'Add & subtract',
  multiply: 'Multiplication',
  divide: 'Division',
};

function subjectOf({ plan, batchPlans, kind }: TaskForm): string {
  const { sections, presentation } = plan;
  const [only] = sections;
  if (!only || sections.length > 1)
    return (
      papers.find((paper) => equal(paper.plan.sections, sections))?.name ??
      `${taskKindNames[kind]} paper`
    );
  if (presentation.style !== 'written') return `${styleNames[presentation.style]} ${kind}`;

  const sameForAll = (part: 'lesson' | 'operations') =>
    Object.values(batchPlans).every((own) => equal(own.sections[0]?.[part], only[part]));
  if (only.lesson) {
    const [focus, another] = only.lesson.focus;
    return `${focus && !another && sameForAll('lesson') ? formulaName(focus) : 'Abacus'} ${kind}`;
  }
  const [operation, another] = only.operations;
  return `${operation && !another && sameForAll('operations') ? topics[operation] : 'Mental math'} ${kind}`;
}

/** "Addition test", or "Daily abacus practice". */
export const suggestedTitle = (form: TaskForm) =>
  form.repeat === 'none'
    ? subjectOf(form)
    : `${repeatNames[form.repeat]} ${subjectOf(form).toLowerCase()}`;

export const titleOf = (form: TaskForm) => tidyText(form.title) || suggestedTitle(form);

/** "Add · 2 digits · 3 rows · 10 questions in 1 min". */
export const describeWholePlan = (plan: DrillPlan) =>
  `${describePlan(plan)} · ${plural(questionTotal(plan.sections), 'question')} in ${formatDuration(plan.timeLimitSec)}`;

/** "Level 2, Level 3", "Level 2 and 5 more", or "3 students of Level 2". */
export function describeAudience(
  { batchIds, studentIds }: Pick<TaskForm, 'batchIds' | 'studentIds'>,
  batches: readonly { id: string; name: string }[],
): string {
  if (batchIds.length === 0) return 'No batch yet';
  const names = batches.filter(({ id }) => batchIds.includes(id)).map(({ name }) => name);
  const nameList = names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(', ');
  const batchLabel = nameList || plural(batchIds.length, 'batch', 'batches');
  return studentIds ? `${plural(studentIds.length, 'student')} of ${batchLabel}` : batchLabel;
}

/** What publishing will make, in plain sentences. */
export function describeDates(dates: TaskDates, now: Millis): string {
  const { opensAt, dueAt, repeat } = dates;
  const count = taskCount(dates);
  if (count === 1) {
    return `One task. It opens ${opensAt <= now ? 'at once' : formatWhen(opensAt, now)} and is due ${formatWhen(dueAt, now)}.`;
  }
  const firstDay = localDay(opensAt);
  const every = repeat === 'daily' ? 'every day' : `every ${weekdayNames[weekdayOf(firstDay)]}`;
  const run =
    count === null
      ? `A task ${every} from ${formatWeekday(firstDay)} until you close the series.`
      : `${plural(count, 'task')}, one ${every} from ${formatWeekday(firstDay)} to ${formatWeekday(openingDay(dates, count - 1))}.`;
  const days = daysBetween(firstDay, localDay(dueAt));
  const dueDay = ['that day', 'the next day'][days] ?? `${days} days later`;
  return `${run} Each has new questions, opens at ${formatTime(opensAt)} and is due at ${formatTime(dueAt)} ${dueDay}.`;
}

/** "Test · Add · 2 digits · 3 rows". */
export function describeTask({ kind, plan, batchPlans }: TaskForm): string {
  const alike = Object.keys(batchPlans).length === 0;
  return `${taskKindNames[kind]} · ${alike ? describePlan(plan) : 'Adjusted for each batch'}`;
}
