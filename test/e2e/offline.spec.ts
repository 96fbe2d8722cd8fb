import { planWith } from '../../dev/builders';
import { readAll } from '../../functions/src/core/refs';
import { HOUR, SECOND } from '../../src/domain/calendar';
import { classOf, docs, make } from '../functions/support/school';
import { progressOf } from '../functions/support/scores';
import { answerSums, expectResult, readSum, solve, submitEarly } from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import {
  airplaneMode,
  fillIn,
  openTab,
  press,
  restart,
  shown,
  signOut,
  startTest,
  storageDump,
  taskCard,
} from '../support/browser/phone';
import { signIn } from '../support/browser/signIn';

const TITLE = 'Speed sums';

const attemptsOf = ({ uid }) => readAll(docs.attempts().where('studentId', '==', uid));

/** Two classmates, and a phone on which the first has downloaded a task. */
async function withTask(deviceOf, task = {}) {
  const school = await classOf(['Riya Shah', 'Arjun Shah']);
  const published = await make.publish(school.teacher, [school.batch], task);
  const page = await deviceOf(school.students[0]);
  await expect(taskCard(page, TITLE)).toContainText('Ready offline');
  return { ...school, ...published, page, riya: school.students[0], arjun: school.students[1] };
}

async function finishOffline(page) {
  await airplaneMode(page, true);
  await taskCard(page, TITLE).click();
  const sums = await answerSums(page, 2);
  await submitEarly(page);
  await expectResult(page, { score: '2 of 10', points: 12, pending: true });
  await press(page, 'Done');
  await expect(shown(page, '1 drill waiting to be sent.')).toBeVisible();
  return sums;
}

test('acceptance 8: a drill finished in airplane mode is synced exactly once', async ({
  deviceOf,
}) => {
  const { page, riya } = await withTask(deviceOf);
  await page.context().setOffline(true);
  await finishOffline(page);
  expect(await attemptsOf(riya)).toEqual([]);

  await page.context().setOffline(false);
  await airplaneMode(page, false);
  await expect(page.getByText('waiting to be sent')).toBeHidden();
  const reopened = await restart(page);
  await expect(taskCard(reopened, TITLE)).toContainText('2/10');
  expect(await attemptsOf(riya)).toMatchObject([{ correct: 2, points: 12 }]);
});

test('started with no connection, the app shows what it has and says what it lacks', async ({
  deviceOf,
}) => {
  const { teacher, batch, page: online } = await withTask(deviceOf);
  await make.publish(teacher, [batch], {
    title: 'Friday test',
    kind: 'test',
    opensAt: Date.now() + HOUR,
  });
  await expect(shown(online, 'Friday test')).toBeVisible();
  await airplaneMode(online, true);
  await expect(shown(online, /Last updated/)).toBeVisible();

  const page = await restart(online, () => online.clock.setSystemTime(Date.now() + 2 * HOUR));
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expect(taskCard(page, 'Friday test')).toContainText('Not on this device');
  await startTest(page, 'Friday test');
  await expect(shown(page, 'This task is not on this device yet')).toBeVisible();
  await finishOffline(page);
  await openTab(page, 'Leaderboard');
  await expect(shown(page, 'Arjun Shah')).toBeVisible();
  await openTab(page, 'Practice');
  await press(page, 'Start');
  expect(await readSum(page)).toMatch(/\d/);
});

test('a killed test resumes by the wall clock, and is submitted once when its time is up', async ({
  deviceOf,
}) => {
  const { page: first, riya } = await withTask(deviceOf, { kind: 'test' });
  const { clock } = first.context();
  await startTest(first, TITLE);
  await answerSums(first, 4);
  async function readRemainingSeconds(page) {
    const [minutes, seconds] = (await page.getByRole('timer').innerText()).match(/\d+/g);
    return 60 * Number(minutes) + Number(seconds);
  }
  const startedAt = Date.now() - (60 - (await readRemainingSeconds(first))) * SECOND;
  const moveTo = (second) => clock.setSystemTime(startedAt + second * SECOND);
  await moveTo(20);
  await expect.poll(() => readRemainingSeconds(first)).toBeLessThan(40);

  // The first reading is the one that counts, however long this test takes to look.
  await first.context().addInitScript(() => {
    const note = () => (window.firstReading ??= document.querySelector('[role=timer]')?.ariaLabel);
    new MutationObserver(note).observe(document, { childList: true, subtree: true });
  });
  const second = await restart(first, () => clock.setFixedTime(startedAt + 35 * SECOND));
  // The start is known only to the second that the countdown shows.
  await expect.poll(() => second.evaluate(() => window.firstReading)).toMatch(/^2[456] s left/);
  await expect(shown(second, 'Sum 5 of 10')).toBeVisible();

  const third = await restart(second, () => moveTo(90));
  await taskCard(third, TITLE).click();
  await expectResult(third, { score: '4 of 10', points: 14 });
  expect(await attemptsOf(riya)).toMatchObject([{ correct: 4, durationSec: 60 }]);
});

test("work left unsent at sign-out waits, sealed, and is never a sibling's", async ({
  deviceOf,
}) => {
  const { page, riya, arjun } = await withTask(deviceOf, { plan: planWith({ digits: 6 }) });
  const sums = await finishOffline(page);
  const dump = await storageDump(page);
  expect(dump).toContain('/uploads/');
  for (const secret of [
    'Riya Shah',
    'Arjun',
    riya.username,
    riya.password,
    TITLE,
    ...sums.map(solve),
  ]) {
    expect(dump).not.toContain(String(secret));
  }
  await signOut(page);

  await airplaneMode(page, false);
  await signIn(page, arjun);
  await expect(taskCard(page, TITLE)).toContainText('Ready offline');
  await signOut(page);
  expect([await attemptsOf(riya), await attemptsOf(arjun)]).toEqual([[], []]);
  expect(await storageDump(page)).not.toContain(arjun.uid);

  await signIn(page, riya);
  await expect.poll(() => attemptsOf(riya)).toMatchObject([{ correct: 2 }]);
  expect(await progressOf(arjun)).toMatchObject({ points: 0, drills: 0 });
});

test("siblings switch offline behind a picture lock, and one connection sends everyone's work", async ({
  deviceOf,
}) => {
  const { page: first, riya, arjun } = await withTask(deviceOf);
  const tap = async (page, ...pictures) => {
    for (const picture of pictures) await press(page, picture);
  };
  await openTab(first, 'Profile');
  await first.getByRole('button', { name: 'Picture lock' }).click();
  await tap(first, 'Fish', 'Star', 'Car', 'Fish', 'Star', 'Car');
  await first.getByRole('button', { name: 'Switch or add a student' }).click();
  await press(first, 'Add someone');
  await signIn(first, arjun);
  await expect(taskCard(first, TITLE)).toContainText('Ready offline');
  await finishOffline(first);

  await press(first, 'Switch student');
  await press(first, 'Riya Shah, locked');
  await tap(first, 'Fish', 'Car', 'Star');
  await expect(shown(first, 'Not those')).toBeVisible();
  await tap(first, 'Fish', 'Star', 'Car');
  await finishOffline(first);

  const page = await restart(first);
  await expect(shown(page, "Who's practising?")).toBeVisible();
  await airplaneMode(page, false);
  for (const child of [riya, arjun]) await expect.poll(() => attemptsOf(child)).toHaveLength(1);

  await press(page, 'Riya Shah, locked');
  await press(page, 'Use my password');
  await fillIn(page, { Password: riya.password });
  await press(page, 'Sign in');
  await expect(taskCard(page, TITLE)).toContainText('2/10');
});

test('work queued before a removal and a password reset uploads at the next sign-in', async ({
  deviceOf,
}) => {
  const { page, teacher, batch, riya } = await withTask(deviceOf);
  await finishOffline(page);
  const who = { batchId: batch.id, studentId: riya.uid };
  const { password } = await make.call(teacher, 'resetStudentPassword', who);
  await make.call(teacher, 'removeStudent', who);

  await airplaneMode(page, false);
  await expect(shown(page, 'You were signed out')).toBeVisible();
  expect(await attemptsOf(riya)).toEqual([]);
  await fillIn(page, { Password: password });
  await press(page, 'Sign in');
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await expect(page.getByText(batch.name)).toHaveCount(0);
  await expect.poll(() => attemptsOf(riya)).toMatchObject([{ correct: 2, late: false }]);
});

test('an attempt on a task closed meanwhile stays on the device, with the reason', async ({
  deviceOf,
}) => {
  const { page, teacher, seriesId, riya } = await withTask(deviceOf);
  await finishOffline(page);
  await make.call(teacher, 'closeTask', { seriesId });
  await airplaneMode(page, false);
  await expect(shown(page, '1 drill could not be handed in.')).toBeVisible();
  await press(page, 'View');
  await expect(taskCard(page, TITLE).first()).toContainText(/closed this task.*2\/10/);
  expect(await attemptsOf(riya)).toEqual([]);
});
