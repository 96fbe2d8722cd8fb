import { readAll } from '../../functions/src/core/refs';
import { DAY, HOUR } from '../../src/domain/calendar';
import { classOf, docs, make } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { openTab, press, shown } from '../support/browser/phone';
import { named, taskRow } from '../support/browser/tasks';

const createClass = () =>
  classOf(['Asha', 'Bala', 'Chen', 'Dev', 'Esha'], { at: Date.now() - 5 * DAY });

/** Publishes a daily series whose second occurrence opened an hour ago. */
function publishDailySeries(teacher, batch) {
  const at = Date.now() - DAY - HOUR;
  return make.publish(teacher, [batch], { at, dueAt: at + 12 * HOUR, repeat: 'daily' });
}

test('task tracking: the list counts students, not attempts, live', async ({ deviceOf }) => {
  const { teacher, batch, students } = await createClass();
  const { taskId } = await make.publish(teacher, [batch], { at: Date.now() - HOUR });
  const page = await deviceOf(teacher);
  await openTab(page, 'Assignments');
  await expect(taskRow(page, 'Speed sums')).toContainText('0/5 done');

  for (const right of [7, 9, 8]) await drill.task(students[0], taskId, { right });
  await expect(taskRow(page, 'Speed sums')).toContainText('1/5 done');
  await expectAccessible(page);
});

test('task tracking: the report shows results by student and by question, live', async ({
  deviceOf,
}) => {
  const { teacher, batch, students } = await createClass();
  const [asha, bala] = students;
  const { taskId } = await make.publish(teacher, [batch], { at: Date.now() - HOUR });
  const page = await deviceOf(teacher);
  await openTab(page, 'Assignments');
  await taskRow(page, 'Speed sums').click();
  await expect(page.getByTestId('completion')).toHaveText('0/5 done');

  for (const right of [9, 7]) await drill.task(asha, taskId, { right });
  await drill.task(bala, taskId, { right: 6, msEach: 50 });
  const studentRows = page.getByTestId('student-row');
  await expect(studentRows).toHaveText([
    /Chen.*Not done/,
    /Dev.*Not done/,
    /Esha.*Not done/,
    /Asha.*9\/10.*30 s.*Best of 2/,
    /Bala.*6\/10.*Too fast/,
  ]);
  await expectAccessible(page);

  await named(page, 'radio', 'Questions').click();
  await expect(page.getByTestId('missed-question').first()).toContainText(
    'Question 10 · missed by 2 of 2',
  );
  await named(page, 'radio', 'Done').click();
  await studentRows.first().click();
  await expect(shown(page, '90%')).toBeVisible();
});

test('task tracking: each occurrence of a series has its own results', async ({ deviceOf }) => {
  const { teacher, batch, students } = await createClass();
  const { taskId: firstTaskId } = await publishDailySeries(teacher, batch);
  await drill.task(students[0], firstTaskId);

  const page = await deviceOf(teacher);
  await openTab(page, 'Assignments');
  await expect(page.getByTestId('task-row')).toHaveText([/Daily.*0\/5 done/]);
  await taskRow(page, 'Speed sums').click();
  await press(page, 'Earlier repeat');
  await expect(page.getByTestId('completion')).toHaveText('1/5 done');
  await expect(page.getByTestId('student-row').last()).toHaveText(/Asha.*Late/);
});

test('task tracking: closing a series withdraws its unopened occurrences', async ({ deviceOf }) => {
  const { teacher, batch } = await classOf();
  const { seriesId } = await publishDailySeries(teacher, batch);
  const page = await deviceOf(teacher);
  await openTab(page, 'Assignments');
  await press(page, 'More for Speed sums');
  await page.getByRole('button', { name: 'Close the whole series' }).click();
  await expectAccessible(page);
  await press(page, 'Close series');

  await expect(taskRow(page, 'Speed sums')).toContainText('Closed');
  await expect
    .poll(() => readAll(docs.tasks().where('seriesId', '==', seriesId)))
    .toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
});

test('task tracking: the list is paginated', async ({ deviceOf }) => {
  const { teacher, batch } = await classOf();
  for (let ageInDays = 1; ageInDays <= 14; ageInDays++) {
    await make.publish(teacher, [batch], { at: Date.now() - ageInDays * DAY });
  }
  const page = await deviceOf(teacher, { viewport: { width: 1180, height: 820 } });
  await openTab(page, 'Assignments');
  await expect(page.getByTestId('task-row')).toHaveCount(12);
  await press(page, 'Show older');
  await expect(page.getByTestId('task-row')).toHaveCount(14);
});
