import { DAY, dayOf } from '../calendar';
import { limits } from '../limits';
import type { DrillPlan } from '../model/question';
import type { TaskForm } from '../model/task';
import type { Millis, Zone } from '../model/time';
import { planProblem, type PlanProblem } from '../questions/problems';
import { titleProblem } from '../text';

const checkedFields = [
  'title',
  'batchIds',
  'studentIds',
  'opensAt',
  'dueAt',
  'repeatUntil',
] as const;
type CheckedField = (typeof checkedFields)[number];

/** Only fields with a problem have a key, so a sound form gives an empty object. */
export interface TaskFormProblems extends Partial<Record<CheckedField, string>> {
  plan?: PlanProblem;
  /** By batch id. */
  batchPlans?: Record<string, PlanProblem>;
}

/** Where a day ends last: a date that is past there is past for every batch. */
const DATE_LINE: Zone = { name: 'Etc/GMT+12', offsets: [{ from: 0, minutes: -12 * 60 }] };

const checks: Record<CheckedField, (form: TaskForm, now?: Millis) => string | null> = {
  title: ({ title }) => titleProblem(title),

  batchIds({ batchIds }) {
    const most = limits.batchesPerTask;
    if (batchIds.length === 0) return 'Choose at least one batch.';
    if (new Set(batchIds).size < batchIds.length) return 'Choose each batch once.';
    return batchIds.length > most ? `A task can go to up to ${most} batches.` : null;
  },

  studentIds({ studentIds, batchIds }) {
    if (studentIds === null) return null;
    if (studentIds.length === 0) return 'Choose at least one student.';
    if (new Set(studentIds).size < studentIds.length) return 'Choose each student once.';
    return batchIds.length > 1 ? 'A task for chosen students goes to one batch.' : null;
  },

  opensAt({ opensAt, repeat }, now = opensAt) {
    const longPast = repeat !== 'none' && opensAt < now - 7 * DAY;
    return longPast ? 'A repeating task cannot open more than a week ago.' : null;
  },

  dueAt: ({ opensAt, dueAt }) =>
    dueAt > opensAt ? null : 'The due date must be after the open date.',

  repeatUntil({ repeat, repeatUntil, opensAt }) {
    if (repeat === 'none' || repeatUntil === null) return null;
    return repeatUntil < dayOf(opensAt, DATE_LINE)
      ? 'The repeats cannot end before the open date.'
      : null;
  },
};

/** The plan that one of the form's batches gets. */
export function planFor({ plan, batchPlans }: TaskForm, batchId: string): DrillPlan {
  return new Map(Object.entries(batchPlans)).get(batchId) ?? plan;
}

/** What stops this form from being published, for the editor and the server alike. */
export function taskFormProblems(form: TaskForm, now?: Millis): TaskFormProblems {
  const problems: TaskFormProblems = {};
  for (const field of checkedFields) {
    const message = checks[field](form, now);
    if (message) problems[field] = message;
  }
  const shared = taskPlanProblem(form.plan);
  if (shared) problems.plan = shared;
  for (const batchId of form.batchIds) {
    const plan = planFor(form, batchId);
    const own = plan !== form.plan && taskPlanProblem(plan);
    if (own) problems.batchPlans = { ...problems.batchPlans, [batchId]: own };
  }
  return problems;
}

function taskPlanProblem(plan: DrillPlan): PlanProblem | null {
  if (plan.timeLimitSec === null)
    return { field: 'timeLimitSec', message: 'A task needs a time limit.' };
  return planProblem(plan);
}
