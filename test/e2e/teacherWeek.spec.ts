import { read } from '../../functions/src/core/refs';
import { addDays, DAY, dayOf, HOUR } from '../../src/domain/calendar';
import { classOf, docs, make, outcomeOf } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expectAccessible } from '../support/browser/accessibility';
import {
  batchRow,
  chooseStudentAction,
  createBatch,
  figure,
  listedUnder,
  openBatch,
  rosterRow,
} from '../support/browser/batches';
import { expect, test } from '../support/browser/fixtures';
import { fillIn, openTab, press, shown, signOut } from '../support/browser/phone';
import { signIn } from '../support/browser/signIn';
import { fillPlan, fillTask, named, pressPublish, taskRow } from '../support/browser/tasks';

/** Four days' homework, on which Asha improves, Bala is steady and Chen does nothing. */
async function classInMidTerm() {
  const now = Date.now();
  const school = await classOf(['Asha', 'Bala', 'Chen'], { name: 'Juniors', at: now - 40 * DAY });
  const { teacher, batch, students } = school;
  const [asha, bala] = students;
  for (let n = 0; n < 8; n++)
    await drill.practice(bala, { right: 9, at: now - 6 * DAY + n * HOUR });
  for (const day of [1, 2, 3, 4]) {
    const at = now - (6 - day) * DAY;
    const { taskId } = await make.publish(teacher, [batch], { title: `Day ${day}`, at });
    await drill.task(asha, taskId, { right: 5 + day, at: at + HOUR });
    await drill.task(bala, taskId, { right: 9, at: at + HOUR });
  }
  return school;
}

test('teacher week: batches, homework, tracking, analytics, the roster and the profile', async ({
  deviceOf,
}) => {
  test.slow();
  const { teacher, batch, students } = await classInMidTerm();
  const stored = () => read(docs.batch(batch.id));
  const page = await deviceOf(teacher, { permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const roster = page.getByTestId('roster-row');

  await test.step('make a batch, and renew, share and replace a code', async () => {
    await expect(batchRow(page, 'Juniors')).toContainText(
      /Code expired.*3 students.*Needs attention: Chen.*Improving: Asha/,
    );
    await createBatch(page, 'Seniors', 5);
    await openBatch(page, 'Juniors');
    await press(page, 'Renew');
    await press(page, 'Copy code');
    await expect.poll(clipboard).toBe(batch.code);
    await press(page, 'Regenerate');
    await press(page, 'Regenerate');
    await expect(page.getByTestId('join-code')).not.toHaveText(batch.code);
    expect(await outcomeOf(make.student(batch))).toBe('code-not-found');
    await press(page, 'Share code');
    await expect.poll(clipboard).toContain(await page.getByTestId('join-code').innerText());
    await expectAccessible(page);
  });

  await test.step('change the settings and the syllabus', async () => {
    await press(page, 'Batch settings');
    await fillIn(page, { Name: 'Cubs' });
    await named(page, 'combobox', 'Level').selectOption({ index: 0 });
    await page.getByRole('button', { name: 'Time zone' }).click();
    await named(page, 'searchbox', 'Search by country').fill('sri lanka');
    await page.getByRole('button', { name: 'Colombo' }).click();
    await named(page, 'switch', 'Cap free practice').check();
    await fillIn(page, { 'Points a day': '25' });
    await expectAccessible(page);
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await press(page, 'Save');
    await press(page, 'Syllabus');
    await named(page, 'checkbox', 'Small friend +4').check();
    await expectAccessible(page);
    await press(page, 'Save');
    await expect(roster.first()).toBeVisible();
    expect(await stored()).toMatchObject({
      name: 'Cubs',
      level: 1,
      zone: { name: 'Asia/Colombo' },
      freePracticeCap: 25,
      taught: ['small+4'],
    });
    await press(page, 'Back');
  });

  await test.step('set daily homework for both batches, by way of a draft', async () => {
    await press(page, 'New task');
    await fillTask(page, { title: 'Daily ten', batches: ['Cubs', 'Seniors'], repeat: 'Daily' });
    await page.getByRole('button', { name: /^Seniors/ }).click();
    await fillPlan(named(page, 'dialog', 'Seniors'), { digits: 3 });
    await press(page, 'Done');
    await press(page, 'Save draft');
    await openTab(page, 'Assignments');
    await taskRow(page, 'Daily ten').click();
    await pressPublish(page);
    await press(page, 'Back');
    await expect(taskRow(page, 'Daily ten')).toHaveText([/Daily.*0\/3 done/]);
  });

  await test.step('chase a task, and close it', async () => {
    await taskRow(page, 'Day 4').click();
    await expect(page.getByTestId('completion')).toHaveText('2/3 done');
    await press(page, 'Share the not-done list (1)');
    await expect.poll(clipboard).toMatch(/Not done:\n• Chen$/);
    await press(page, 'Task actions');
    await press(page, 'Close this task');
    await press(page, 'Close task');
    await press(page, 'Back');
    await named(page, 'radio', 'Closed').click();
    await expect(page.getByTestId('task-row')).toHaveText([/Day 4/]);
  });

  await test.step('read the analytics, for four weeks and for two dates', async () => {
    await openTab(page, 'Analytics');
    await expect(figure(page, 'Mean accuracy')).toContainText('86%16 attempts');
    await expect(figure(page, 'Mean time')).toContainText('3.0 s');
    await expect(figure(page, 'Consistency')).toContainText('94');
    await expect(figure(page, 'Completion')).toContainText('8/15 done');
    await expect(listedUnder(page, 'Needs attention')).toHaveText([/Chen.*Missed 4 due dates/]);
    await expect(listedUnder(page, 'Improving')).toHaveText([/Asha.*from 65% to 85%/]);
    for (const chart of ['Accuracy', 'Time per question', 'Consistency', 'Completion']) {
      await expect(page.getByLabel(new RegExp(`^${chart}\\. .*\\d`))).toBeVisible();
    }
    const firstDue = dayOf(Date.now() - 4 * DAY, (await stored()).zone);
    await press(page, 'Pick dates');
    await fillIn(page, { From: addDays(firstDue, -1), To: firstDue });
    await expect(figure(page, 'Completion')).toContainText('2/3 done');
    await expect(listedUnder(page, 'Needs attention')).toHaveCount(0);
  });

  await test.step('sort and search the roster, and page through a student’s attempts', async () => {
    await openBatch(page, 'Cubs');
    await named(page, 'radio', 'Highest accuracy').click();
    await expect(roster).toHaveText([/Bala.*90%/, /Asha.*75%/, /Chen.*No drills yet.*–/]);
    await named(page, 'searchbox', 'Search students').fill(' BAL');
    await expect(roster).toHaveCount(1);
    await roster.click();
    await expect(page.getByLabel('Accuracy per operation. Add: 90%.')).toBeVisible();
    const attempts = page.getByTestId('attempt-row');
    await expect(attempts).toHaveCount(10);
    await press(page, 'Show older attempts');
    await expect(attempts).toHaveCount(12);
    await attempts.last().click();
    await expect(attempts.last()).toBeHidden();
    await expect(shown(page, '90%')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('rename, move, reset and remove', async () => {
    await chooseStudentAction(page, 'Rename');
    await fillIn(page, { Name: 'Bala Iyer' });
    await press(page, 'Save');
    await chooseStudentAction(page, 'Move to another batch');
    await press(page, 'Move');
    await press(page, 'Show everyone');

    await rosterRow(page, 'Chen').click();
    await chooseStudentAction(page, 'Reset password');
    await press(page, 'Reset password');
    const password = await page.getByTestId('new-password').innerText();
    await deviceOf({ ...students[2], password });
    await press(page, 'Close');
    await chooseStudentAction(page, 'Remove from batch');
    await press(page, 'Remove');
    await expect(roster).toHaveText([/Asha/]);
    await named(page, 'radio', 'Leaderboard').click();
    await named(page, 'radio', 'All time').click();
    await expect(shown(page, 'Asha')).toBeVisible();
    await press(page, 'Back');

    await openBatch(page, 'Seniors');
    await expect(roster).toHaveText([/Bala Iyer.*90%/]);
    await press(page, 'Batch analytics');
    await named(page, 'radio', 'Year').click();
    await expect(figure(page, 'Mean accuracy')).toContainText('90%12 attempts');
  });

  await test.step('archive a batch, and restore it', async () => {
    await openBatch(page, 'Cubs');
    await press(page, 'Batch settings');
    await press(page, 'Archive batch');
    await press(page, 'Archive');
    await press(page, 'Back');
    await press(page, 'Back');
    await expect(page.getByTestId('batch-row')).toHaveText([/Seniors/]);
    await page.getByRole('button', { name: 'Cubs' }).click();
    await press(page, 'Restore');
    await expect(page.getByTestId('join-code')).toHaveText(/^\w{6}$/);
    await press(page, 'Back');
  });

  await test.step('change the profile, then delete the account', async () => {
    await openTab(page, 'Profile');
    await press(page, 'Change name');
    await fillIn(page, { Name: 'Meera Menon' });
    await press(page, 'Save');
    await named(page, 'radio', 'Dark').click();
    await press(page, 'Privacy');
    await expect(named(page, 'heading', 'Privacy')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Back');
    await press(page, 'Change password');
    await fillIn(page, { 'Current password': teacher.password, 'New password': 'new-beads' });
    await press(page, 'Save new password');
    await signOut(page);

    await signIn(page, { ...teacher, password: 'new-beads' });
    await expect(shown(page, 'Meera Menon')).toBeVisible();
    await openTab(page, 'Profile');
    await expect(named(page, 'radio', 'Dark')).toBeChecked();
    await press(page, 'Delete account');
    await fillIn(page, { Password: 'new-beads' });
    await press(page, 'Delete my account');
    await press(page, 'Delete');
    await expect(named(page, 'button', 'Sign in')).toBeVisible();
    await expect.poll(() => read(docs.user(teacher.uid))).toBeUndefined();
    expect(await stored()).toMatchObject({ archived: true });
  });
});
