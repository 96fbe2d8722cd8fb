import { readAll } from '../../functions/src/core/refs';
import { classOf, docs, make } from '../functions/support/school';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { press } from '../support/browser/phone';
import {
  fillPlan,
  fillTask,
  named,
  openTaskEditor,
  pressPublish,
  taskRow,
} from '../support/browser/tasks';

async function createTeacherWithBatches(levels: number[]) {
  const teacher = await make.teacher();
  const batches = [];
  for (const level of levels) {
    batches.push(await make.batch(teacher, { name: `Level ${level}`, level }));
  }
  return { teacher, batches };
}

const readTasks = (batch) => readAll(docs.tasks().where('batchIds', 'array-contains', batch.id));

async function expectDailyPlans(batch, { style, digits, formula }) {
  const expectedPlan = {
    presentation: { style },
    sections: [{ digits, lesson: { focus: [formula] } }],
  };
  expect(await readTasks(batch)).toMatchObject(Array(7).fill({ plan: expectedPlan }));
}

test('task editor: publishes a week of daily lessons with a separate plan for each batch', async ({
  deviceOf,
}) => {
  const { teacher, batches } = await createTeacherWithBatches([2, 3, 5]);
  const page = await deviceOf(teacher);
  await openTaskEditor(page);
  await press(page, 'Tick all');
  await fillTask(page, { repeat: 'Daily', todaysLesson: true });
  await named(page, 'switch', 'End on a date').check();
  await page.getByRole('button', { name: /^Level 5/ }).click();
  await fillPlan(named(page, 'dialog', 'Level 5'), { format: 'Flash', digits: 3 });
  await press(page, 'Done');
  await expectAccessible(page);
  await pressPublish(page);

  const [level2, level3, level5] = batches;
  await expectDailyPlans(level2, { style: 'written', digits: 1, formula: 'small-1' });
  await expectDailyPlans(level3, { style: 'written', digits: 1, formula: 'big+1' });
  await expectDailyPlans(level5, { style: 'flash', digits: 3, formula: 'combo-9' });
});

test('task editor: publishes an edited draft in place of the draft', async ({ deviceOf }) => {
  const { teacher, batch } = await classOf();
  const page = await deviceOf(teacher);
  await openTaskEditor(page);
  await fillTask(page, { title: 'Mock exam', format: 'Paper', paper: 'Mental exam, kyu 4' });
  await press(page, 'Save draft');
  await named(page, 'radio', 'Drafts').click();

  await taskRow(page, 'Mock exam').click();
  await page.getByRole('button', { name: 'Section 2' }).click();
  await fillPlan(page, { questions: 10 });
  await press(page, 'Done');
  await pressPublish(page);
  await press(page, 'Back');

  await expect(page.getByText('No drafts')).toBeVisible();
  const sections = [{ questionCount: 20 }, { questionCount: 10 }, { questionCount: 30 }];
  expect(await readTasks(batch)).toMatchObject([{ title: 'Mock exam', plan: { sections } }]);
});

test('task editor: deleting the duplicate of a draft keeps the original', async ({ deviceOf }) => {
  const { teacher } = await classOf();
  const page = await deviceOf(teacher);
  await openTaskEditor(page);
  await fillTask(page, { title: 'Original' });
  await press(page, 'Save draft');
  await press(page, 'More for Original');
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await fillTask(page, { title: 'Copy' });
  await press(page, 'Save draft');

  await press(page, 'More for Copy');
  await press(page, 'Delete this draft');
  await press(page, 'Delete draft');
  await expect(page.getByTestId('task-row')).toHaveText([/Original/]);
});

test('task editor: Publish scrolls to each validation error until the form is valid', async ({
  deviceOf,
}) => {
  const { teacher, batches } = await createTeacherWithBatches([2, 3]);
  const page = await deviceOf(teacher);
  async function expectPublishError(message: string) {
    await press(page, 'Publish');
    await expect(page.getByText(message)).toBeInViewport({ ratio: 1 });
  }

  await openTaskEditor(page);
  await fillTask(page, { title: 'Minus', operations: ['Subtract'], rows: 12 });
  await fillTask(page, { due: '2020-01-01T09:00' });
  await expectPublishError('Choose at least one batch.');
  await fillTask(page, { batches: ['Level 2'] });
  await expectPublishError('The due date must be after the open date.');
  await fillTask(page, { due: '2099-01-01T09:00' });
  await expectPublishError('No subtraction of 12 rows');
  await press(page, 'Fix it');
  await fillPlan(page, { format: 'Dictation', timeLimitSec: 30 });
  await expectPublishError('Allow more time.');
  await press(page, 'Fix it');

  await pressPublish(page);
  expect(await readTasks(batches[0])).toMatchObject([{ title: 'Minus' }]);
});
