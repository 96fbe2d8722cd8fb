import equal from 'fast-deep-equal';

import { todaysLesson, type Syllabus } from '../abacus/syllabus';
import {
  difficulties,
  type Difficulty,
  type DrillPlan,
  type QuestionSettings,
} from '../model/question';
import type { TaskForm } from '../model/task';
import type { Millis } from '../model/time';
import { adjusted } from '../questions/formats';
import {
  defaultPlan,
  defaultSettings,
  difficultyPresets,
  withDifficulty,
} from '../questions/presets';
import { startingDates, withFreshDates } from './dates';
import { planFor } from './form';
import { suggestedTitle } from './wording';

type Taught = Syllabus & { id: string };

/** A new task, but for what `start` gives. Only the active `batches` can stay chosen. */
export function startingForm(
  start: Partial<TaskForm>,
  batches: readonly Taught[],
  now: Millis,
): TaskForm {
  const active = batches.map(({ id }) => id);
  const form: TaskForm = {
    title: '',
    kind: 'practice',
    batchIds: active.length === 1 ? active : [],
    studentIds: null,
    difficulty: 'easy',
    plan: defaultPlan,
    batchPlans: {},
    reteach: null,
    ...startingDates(now),
    ...start,
  };
  const batchIds = form.batchIds.filter((id) => active.includes(id));
  return batchIds.length < form.batchIds.length ? withBatches(form, batchIds, batches) : form;
}

/** Moves the dates forward to `now`, and clears a generated title so that it is generated again. */
export function duplicateForm(form: TaskForm, now: Millis): TaskForm {
  const title = form.title === suggestedTitle(form) ? '' : form.title;
  return withFreshDates({ ...form, title }, now);
}

/** Keeps a batch's own plan only where it differs from the shared one. */
function withPlans(
  form: TaskForm,
  plan: DrillPlan,
  planOf: (batchId: string) => DrillPlan,
): TaskForm {
  const own = form.batchIds
    .map((id) => [id, planOf(id)] as const)
    .filter(([, one]) => !equal(one, plan));
  return { ...form, plan, batchPlans: Object.fromEntries(own) };
}

export const hasOwnPlan = (form: TaskForm, batchId: string) => planFor(form, batchId) !== form.plan;

export const withBatchPlan = (form: TaskForm, batchId: string, own: DrillPlan) =>
  withPlans(form, form.plan, (id) => (id === batchId ? own : planFor(form, id)));

/** A batch's own plan follows the shared one in all that was not adjusted for it. */
export const withSharedPlan = (form: TaskForm, plan: DrillPlan) =>
  withPlans(form, plan, (id) =>
    hasOwnPlan(form, id) ? following(planFor(form, id), form.plan, plan) : plan,
  );

const firstSection = ({ sections }: DrillPlan) => sections[0] ?? defaultSettings;

function following(own: DrillPlan, before: DrillPlan, after: DrillPlan): DrillPlan {
  const follow = <Part>(part: (plan: DrillPlan) => Part) =>
    equal(part(own), part(before)) ? part(after) : part(own);
  const isPaper = ({ sections }: DrillPlan) => sections.length > 1;
  if (isPaper(own) !== isPaper(before) || isPaper(own) !== isPaper(after)) return own;

  const timeLimitSec = follow((plan) => plan.timeLimitSec);
  if (isPaper(own)) return { ...own, timeLimitSec, sections: follow((plan) => plan.sections) };
  const sums = follow((plan) => ({ ...firstSection(plan), questionCount: 0 }));
  const questionCount = follow((plan) => firstSection(plan).questionCount);
  const presentation = follow((plan) => plan.presentation);
  return adjusted(own, { sections: [{ ...sums, questionCount }], presentation, timeLimitSec });
}

const withSums = (plan: DrillPlan, sums: QuestionSettings) =>
  adjusted(plan, { sections: [{ ...sums, questionCount: firstSection(plan).questionCount }] });

export function withPreset(form: TaskForm, difficulty: Difficulty): TaskForm {
  const sums = withDifficulty(firstSection(form.plan), difficulty);
  return withSharedPlan({ ...form, difficulty }, withSums(form.plan, sums));
}

/** Returns the preset that matches the digits and rows of `plan`, or undefined if none does. */
export function findDifficulty(plan: DrillPlan): Difficulty | undefined {
  const { digits, rows } = firstSection(plan);
  return difficulties.find((difficulty) => equal(difficultyPresets[difficulty], { digits, rows }));
}

const chosenOf = ({ batchIds }: TaskForm, batches: readonly Taught[]) =>
  batches.filter(({ id }) => batchIds.includes(id));

/** Whether every chosen batch has the lesson that its own syllabus gives. */
export function setsTodaysLesson(form: TaskForm, batches: readonly Taught[]): boolean {
  const chosen = chosenOf(form, batches);
  const hasLesson = (batch: Taught) =>
    equal(firstSection(planFor(form, batch.id)).lesson, todaysLesson(batch).lesson);
  return chosen.length > 0 && chosen.every(hasLesson);
}

function withLessonsFor(form: TaskForm, batches: readonly Taught[]): TaskForm {
  return batches.reduce(
    (next, batch) =>
      withBatchPlan(next, batch.id, withSums(planFor(next, batch.id), todaysLesson(batch))),
    form,
  );
}

/** The editor shows the shared plan first, so some batch must be getting it. */
function withSharedPlanInUse(form: TaskForm): TaskForm {
  const [first] = form.batchIds;
  if (first === undefined || !form.batchIds.every((id) => hasOwnPlan(form, id))) return form;
  return withPlans(form, planFor(form, first), (id) => planFor(form, id));
}

export const withTodaysLesson = (form: TaskForm, batches: readonly Taught[]) =>
  withSharedPlanInUse(withLessonsFor(form, chosenOf(form, batches)));

export function withoutLessons(form: TaskForm): TaskForm {
  const sums = withDifficulty(defaultSettings, form.difficulty);
  return withPlans(form, withSums(form.plan, sums), (id) => withSums(planFor(form, id), sums));
}

/** A batch that joins today's lesson gets its own. Named students belonged to the old choice. */
export function withBatches(
  form: TaskForm,
  batchIds: string[],
  batches: readonly Taught[],
): TaskForm {
  const next = withPlans({ ...form, batchIds, studentIds: null, reteach: null }, form.plan, (id) =>
    planFor(form, id),
  );
  const added = chosenOf(next, batches).filter(({ id }) => !form.batchIds.includes(id));
  // With no batch ticked, a lesson left by the last one must not reach the next as it is.
  const byLesson =
    form.batchIds.length > 0
      ? setsTodaysLesson(form, batches)
      : batches.some((batch) => setsTodaysLesson({ ...form, batchIds: [batch.id] }, [batch]));
  return withSharedPlanInUse(byLesson ? withLessonsFor(next, added) : next);
}
