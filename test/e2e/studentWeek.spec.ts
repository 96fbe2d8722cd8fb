import { planWith } from '../../dev/builders';
import { read } from '../../functions/src/core/refs';
import { DAY, HOUR } from '../../src/domain/calendar';
import { classOf, docs, make } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expectAccessible } from '../support/browser/accessibility';
import { expectBoard } from '../support/browser/board';
import { answerSums, expectResult } from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import {
  airplaneMode,
  fillIn,
  openTab,
  press,
  pushesTo,
  restart,
  shown,
  signOut,
  startTest,
} from '../support/browser/phone';
import { fillPlan, named } from '../support/browser/tasks';

/** Returns a time zone whose local hour is 12, so that the test crosses no day or week boundary. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

const createPlan = (questionCount) => planWith({ digits: 1, questionCount }, 600);
const getTimeDaysAgo = (dayCount) => Date.now() - dayCount * DAY;

test('student week: a task, practice, a sprint, points, a streak, the board and Profile', async ({
  deviceOf,
}) => {
  test.slow();
  const timeZone = getNoonTimeZone();
  const { teacher, batch, students } = await classOf(['Riya', 'Dev'], {
    at: getTimeDaysAgo(9),
    timeZone,
  });
  const [riya, dev] = students;
  const secondBatch = await make.batch(teacher, { name: 'Squad', timeZone });
  await drill.practice(dev, { plan: createPlan(80), at: getTimeDaysAgo(8) });
  await drill.practice(dev, { plan: createPlan(10) });
  // Free practice with `right: 1` earns 0 points, so Riya starts with a 6-day streak and no points.
  for (const dayCount of [6, 5, 4, 3, 2, 1])
    await drill.practice(riya, { right: 1, at: getTimeDaysAgo(dayCount) });

  let page = await deviceOf(riya, { timezoneId: timeZone });
  const getReminders = async () =>
    (await pushesTo(page)).map(({ kind, body }) => `${kind} ${body}`);
  const getPushToken = async () => (await read(docs.user(riya.uid))).fcmToken;

  await test.step('reminders', async () => {
    await expect.poll(getPushToken).toBe('local-device');
    await make.publish(teacher, [batch], {
      title: 'Friday test',
      kind: 'test',
      plan: createPlan(5),
    });
    await expect.poll(getReminders).toEqual(['new-task Friday test']);
    await make.publish(teacher, [batch], { at: getTimeDaysAgo(1), dueAt: Date.now() + HOUR });
    await expect(shown(page, 'You have 1 new task and 1 task due soon.')).toBeVisible();
    await expect(shown(page, '6 days')).toBeVisible();
  });

  await test.step('a test on the seventh day, and its mistake again', async () => {
    await startTest(page, 'Friday test');
    const questions = await answerSums(page, 5, { wrong: 1 });
    await expectResult(page, { score: '4 of 5', points: 34 });
    await expect(page.getByTestId('points')).toContainText(/\+4.*on time.*\+10.*Streak.*\+20/);
    await expect(named(page, 'group', 'New badge: 7-Day Streak')).toBeVisible();
    await expect(named(page, 'group', 'New badge: First Test')).toBeVisible();
    await press(page, 'Try my mistakes again');
    expect(await answerSums(page, 1)).toEqual(questions.slice(-1));
    await expect(named(page, 'img', 'Score: 1 of 1')).toBeVisible();
    await press(page, 'Done');
  });

  await test.step('practice and a sprint', async () => {
    await openTab(page, 'Practice');
    await press(page, 'Change');
    await fillPlan(page, { operations: ['Multiply'], questions: 5 });
    await press(page, 'Start');
    await answerSums(page, 5);
    await expectResult(page, { score: '5 of 5', points: 2 });
    await press(page, 'Done');
    await page.getByRole('button', { name: '1-minute sprint' }).click();
    expect(await answerSums(page, 2)).toEqual(Array(2).fill(expect.stringContaining('×')));
    await press(page, 'Leave');
    await named(page.getByRole('dialog'), 'button', 'Leave').click();
    await expectResult(page, { score: '2 of 2', points: 1 });
    await press(page, 'Done');
  });

  await test.step('Home and the leaderboard', async () => {
    await openTab(page, 'Home');
    for (const expectedText of [/^37$/, '7 days', '1st', 'Sharp Mind'])
      await expect(shown(page, expectedText)).toBeVisible();
    await openTab(page, 'Leaderboard');
    await expectBoard(page, ['Riya 37', 'Dev 5']);
    await named(page, 'radio', 'All time').click();
    await expectBoard(page, ['Dev 45', 'Riya 37']);
    await expect(page.getByTestId('own-row')).toContainText('9 more points to be 1st');
    await named(page, 'radio', 'This week').click();
    await drill.practice(dev, { plan: createPlan(70) });
    await expectBoard(page, ['Dev 40', 'Riya 37']);
    await expect(shown(page, /Last updated today/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('Profile', async () => {
    await openTab(page, 'Profile');
    await expect(shown(page, riya.username)).toBeVisible();
    await expect(shown(page, '3 of 4 earned')).toBeVisible();
    await expect(page.getByRole('group', { name: '100 Drills, locked. 9 of 100' })).toBeVisible();
    await expect(page.getByRole('img', { name: /, practised$/ }).last()).toBeVisible();
    await expect(page.getByLabel(/^Accuracy\..*10%.*80%.*100%/)).toBeVisible();
    await expectAccessible(page);
    await named(page, 'switch', 'Sound').uncheck();
  });

  await test.step('a second batch', async () => {
    await press(page, 'Join another batch');
    await fillIn(page, { 'Batch code': secondBatch.code.toLowerCase() });
    await press(page, 'Join');
    await expect(shown(page, 'You joined Squad')).toBeVisible();
    await openTab(page, 'Leaderboard');
    await expectBoard(page, ['Riya 0']);
    await named(page, 'radio', batch.name).click();
    await expectBoard(page, ['Dev 40', 'Riya 37']);
  });

  await test.step('each reminder was sent once', async () => {
    expect(await getReminders()).toEqual(['new-task Friday test', 'due-soon Speed sums']);
  });

  await test.step('the board and history, started offline', async () => {
    await airplaneMode(page, true);
    await openTab(page, 'Practice');
    await press(page, 'Start');
    await answerSums(page, 5, { wrong: 1 });
    await expectResult(page, { score: '4 of 5', points: 2, pending: true });
    page = await restart(page);
    await openTab(page, 'Leaderboard');
    await expectBoard(page, ['Dev 40', 'Riya 37']);
    await expect(shown(page, /Offline\. Last updated/)).toBeVisible();
    await openTab(page, 'Profile');
    await expect(named(page, 'switch', 'Sound')).not.toBeChecked();
    await page.getByRole('button', { name: 'History' }).click();
    const historyRows = page.getByTestId('attempt-row');
    await expect(historyRows).toHaveCount(10);
    await expect(historyRows.first()).toContainText('Waiting to send');
    await historyRows.filter({ hasText: 'Friday test' }).click();
    await expectResult(page, { score: '4 of 5', points: 34 });
    await press(page, 'Back');
    await airplaneMode(page, false);
    await expect(historyRows.first()).toContainText('2 points');
    await expect(historyRows).toHaveCount(10);
    await press(page, 'Back');
  });

  await test.step('sign-out clears the push token', async () => {
    await signOut(page);
    await expect.poll(getPushToken).toBeNull();
  });
});
