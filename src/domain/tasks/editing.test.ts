import { defaultTaught, todaysLesson } from '../abacus/syllabus';
import { adjusted, withStyle } from '../questions/formats';
import { papers } from '../questions/papers';
import { flashGrades, gradePlan } from '../questions/playback';
import { planProblem } from '../questions/problems';
import {
  duplicateForm,
  findDifficulty,
  setsTodaysLesson,
  startingForm,
  withBatches,
  withBatchPlan,
  withoutLessons,
  withPreset,
  withSharedPlan,
  withTodaysLesson,
} from './editing';
import { planFor } from './form';
import { titleOf } from './wording';

const batches = [1, 3, 5].map((level) => ({
  id: `level${level}`,
  level,
  taught: defaultTaught(level),
}));
const formFor = (...batchIds) => startingForm({ batchIds }, batches, Date.UTC(2027, 0, 7));
const changed = (plan, settings) => ({ ...plan, sections: [{ ...plan.sections[0], ...settings }] });
const sumsFor = (form, batchId) => planFor(form, batchId).sections[0];

test('an only batch starts ticked, and an archived one is dropped', () => {
  expect(startingForm({}, batches.slice(0, 1), 0).batchIds).toEqual(['level1']);
  expect(startingForm({}, batches, 0).batchIds).toEqual([]);
  expect(formFor('archived', 'level3').batchIds).toEqual(['level3']);
});

test('a batch keeps what was adjusted for it and follows the rest', () => {
  let form = formFor('level1', 'level3');
  form = withBatchPlan(form, 'level3', changed(form.plan, { digits: 4 }));
  form = withSharedPlan(form, { ...changed(form.plan, { questionCount: 20 }), timeLimitSec: 90 });
  form = withPreset(form, 'medium');
  expect(sumsFor(form, 'level1')).toMatchObject({ digits: 2, rows: 5, questionCount: 20 });
  expect(sumsFor(form, 'level3')).toMatchObject({ digits: 4, rows: 3, questionCount: 20 });
  expect(planFor(form, 'level3').timeLimitSec).toBe(90);
  expect(planFor(withSharedPlan(form, papers[0].plan), 'level3')).toEqual(planFor(form, 'level3'));
});

test('the plan on screen is the one that a batch left alone will get', () => {
  const both = formFor('level1', 'level3');
  const form = withBatches(
    withBatchPlan(both, 'level3', changed(both.plan, { digits: 4 })),
    ['level3'],
    batches,
  );
  expect(form.plan.sections[0].digits).toBe(4);
  expect(form.batchPlans).toEqual({});
});

test('today’s lesson gives each batch its own, also one ticked afterwards', () => {
  const lesson = withTodaysLesson(formFor('level3', 'level5'), batches);
  const all = withBatches(lesson, ['level1', 'level3', 'level5'], batches);
  for (const batch of batches) expect(sumsFor(all, batch.id)).toEqual(todaysLesson(batch));
  expect(setsTodaysLesson(all, batches)).toBe(true);

  const swapped = withBatches(withBatches(lesson, [], batches), ['level1'], batches);
  expect(swapped.plan.sections).toEqual([todaysLesson(batches[0])]);
  expect(withoutLessons(all)).toEqual(formFor('level1', 'level3', 'level5'));
});

test('a blank title is suggested from the task', () => {
  const form = formFor('level3');
  expect(titleOf({ ...form, title: ' \u200b ', kind: 'test' })).toBe('Addition test');
  expect(titleOf(withTodaysLesson(form, batches))).toBe('Big friend +1 practice');
  expect(
    titleOf({ ...withTodaysLesson(formFor('level3', 'level5'), batches), repeat: 'daily' }),
  ).toBe('Daily abacus practice');
  expect(titleOf({ ...form, title: ' Friday  sums ' })).toBe('Friday sums');
});

test('duplicateForm keeps a custom title', () => {
  const form = { ...formFor('level3'), title: 'Friday sums' };
  expect(duplicateForm(form, 0).title).toBe('Friday sums');
});

test('duplicateForm clears a generated title', () => {
  const form = { ...formFor('level3'), title: 'Addition practice' };
  expect(duplicateForm(form, 0).title).toBe('');
});

test('a grade’s pass mark goes with the grade, and dictation starts slow enough to say', () => {
  const graded = gradePlan(flashGrades[29]);
  expect(adjusted(graded, changed(graded, { questionCount: 20 })).passPercent).toBe(70);
  expect(
    adjusted(graded, { sections: changed(graded, { digits: 6 }).sections }),
  ).not.toHaveProperty('passPercent');
  const spoken = withStyle({ ...changed(graded, { digits: 6 }), timeLimitSec: null }, 'dictation');
  expect(planProblem(spoken)).toBeNull();
});

test('findDifficulty returns the preset with the same digits and rows', () => {
  const { plan } = withPreset(formFor('level3'), 'hard');
  expect(findDifficulty(plan)).toBe('hard');
});

test('findDifficulty returns undefined once a preset is adjusted', () => {
  const { plan } = withPreset(formFor('level3'), 'hard');
  expect(findDifficulty(changed(plan, { rows: 10 }))).toBeUndefined();
});
