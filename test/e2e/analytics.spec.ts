import { DAY, HOUR } from '../../src/domain/calendar';
import { classOf, make } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expectAccessible } from '../support/browser/accessibility';
import { batchRow, figure, listedUnder } from '../support/browser/batches';
import { expect, test } from '../support/browser/fixtures';
import { openTab, press, shown } from '../support/browser/phone';

test('acceptance 10: a student with 5 attempts under 60% needs attention', async ({ deviceOf }) => {
  const { teacher, students } = await classOf(['Asha', 'Bala'], { at: Date.now() - DAY });
  const [asha, bala] = students;
  for (const right of [6, 6, 6, 6, 6]) await drill.practice(asha, { right });
  for (const right of [5, 4, 5, 3]) await drill.practice(bala, { right });

  const page = await deviceOf(teacher);
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Mean accuracy')).toContainText('9 attempts');
  await expect(listedUnder(page, 'Needs attention')).toHaveCount(0);

  await drill.practice(bala, { right: 3 });
  const reason = '40% accuracy over the last 5 attempts';
  await expect(listedUnder(page, 'Needs attention')).toHaveText([new RegExp(`Bala${reason}`)]);
  await expectAccessible(page);

  await listedUnder(page, 'Needs attention').click();
  await expect(page.getByTestId('attempt-row')).toHaveCount(5);
  await expect(shown(page, reason)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await openTab(page, 'Batches');
  await expect(batchRow(page, 'Level 2')).toContainText('Needs attention: Bala');
  await expectAccessible(page);
});

test('analytics: completion counts students, and a task stays counted when it is closed', async ({
  deviceOf,
}) => {
  const at = Date.now() - HOUR;
  const { teacher, batch, students } = await classOf([...'ABCDE'], { at });
  const page = await deviceOf(teacher);
  await expect(batchRow(page, 'Level 2')).toContainText('No tasks this week');
  await openTab(page, 'Analytics');
  for (const label of ['Mean accuracy', 'Mean time', 'Consistency', 'Completion']) {
    await expect(figure(page, label)).toContainText('–');
  }

  const { seriesId, taskId } = await make.publish(teacher, [batch], { at, dueAt: at + 40 * DAY });
  for (const right of [10, 10, 10]) await drill.task(students[0], taskId, { right });
  await expect(figure(page, 'Completion')).toContainText('1/5 done');
  await expect(figure(page, 'Mean accuracy')).toContainText('100%3 attempts');
  await make.call(teacher, 'closeTask', { seriesId });
  await openTab(page, 'Batches');
  await expect(batchRow(page, 'Level 2')).toContainText(
    /20% done this week.*Not done: B, C and 2 more/,
  );
});
