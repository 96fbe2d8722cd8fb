import { randomUUID } from 'node:crypto';

import { readAll } from '../../functions/src/core/refs';
import { MINUTE } from '../../src/domain/calendar';
import { addressFor } from '../../src/domain/text';
import { loopback, projectId } from '../../dev/ports';
import { classOf, docs, make } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { batchRow, createBatch, openBatch, rosterRow } from '../support/browser/batches';
import { expectBoard } from '../support/browser/board';
import { answerSums, expectResult, solve, submitEarly } from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import {
  fillIn,
  openTab,
  press,
  pushesTo,
  shown,
  startTest,
  taskCard,
} from '../support/browser/phone';
import {
  fillTask,
  named,
  openTaskEditor,
  previewedSums,
  publishTask,
} from '../support/browser/tasks';
import { ports } from '../support/emulators';

// Check 8 is with the offline journeys, and check 10 with the teacher's.

const TITLE = 'Friday test';

async function classWithTest(names = ['Riya Shah']) {
  const school = await classOf(names);
  return {
    ...school,
    ...(await make.publish(school.teacher, [school.batch], { title: TITLE, kind: 'test' })),
  };
}

test('acceptance 1: a new teacher creates a batch', async ({ newDevice }) => {
  const page = await newDevice();
  await press(page, 'Register as a teacher');
  await fillIn(page, {
    'Your name': 'Meera Nair',
    'E-mail': `${randomUUID()}@example.com`,
    Password: 'beads-and-rods',
  });
  await press(page, 'Create account');
  await expect(shown(page, 'Create your first batch')).toBeVisible();
  await expect(page.getByRole('tab')).toContainText([
    'Batches',
    'Assignments',
    'Analytics',
    'Profile',
  ]);

  expect(await createBatch(page, 'Level 2')).toHaveLength(6);
  await expect(batchRow(page, 'Level 2')).toContainText('0 students');
});

test('acceptance 2: a student joins with the code', async ({ deviceOf, newDevice }) => {
  const { teacher, batch } = await classOf();
  const [desk, page] = await Promise.all([deviceOf(teacher), newDevice()]);
  await openBatch(desk, batch.name);
  await expect(desk.getByTestId('join-code')).toHaveText(/^\w{6}$/);
  const code = await desk.getByTestId('join-code').innerText();

  await press(page, 'Join with a batch code');
  await fillIn(page, {
    'Batch code': ` ${code.toLowerCase()}`,
    'Your name': 'Riya Shah',
    Password: 'mango42',
  });
  await press(page, 'Join');
  const username = await page.getByTestId('username').innerText();
  expect(username).toMatch(/^riya\d+$/);
  await press(page, 'Got it');
  await expect(shown(page, 'No tasks yet — try free practice')).toBeVisible();
  await expect(rosterRow(desk, 'Riya Shah')).toContainText(username);
});

test("acceptance 3: a published test reaches the student's Home, with a push", async ({
  deviceOf,
}) => {
  const { teacher, students } = await classOf(['Riya Shah']);
  const [desk, page] = await Promise.all([deviceOf(teacher), deviceOf(students[0])]);
  await publishTask(desk, {
    title: TITLE,
    kind: 'Test',
    operations: ['Add'],
    digits: 2,
    rows: 3,
    questions: 10,
    timeLimitSec: 60,
  });

  await expect(taskCard(page, TITLE)).toContainText(/Add · 2 digits · 3 rows.*Test · 1 min/);
  await expect.poll(() => pushesTo(page)).toMatchObject([{ kind: 'new-task', body: TITLE }]);
});

test('acceptance 4: two students get identical questions', async ({ deviceOf }) => {
  const { students } = await classWithTest(['Riya Shah', 'Dev Rao']);
  const [riyas, devs] = await Promise.all(
    students.map(async (student) => {
      const page = await deviceOf(student);
      await startTest(page, TITLE);
      return answerSums(page, 10);
    }),
  );
  expect(new Set(riyas).size).toBeGreaterThan(5);
  expect(devs).toEqual(riyas);
});

test('acceptance 5: the timer submits at zero, for 40% and 4 + 10 points', async ({ deviceOf }) => {
  const { students, taskId } = await classWithTest();
  const page = await deviceOf(students[0]);
  await startTest(page, TITLE);
  await answerSums(page, 4);
  await page.clock.setSystemTime(Date.now() + MINUTE);

  await expectResult(page, { score: '4 of 10', points: 14 });
  await expect(page.getByTestId('points')).toContainText(/\+4.*\+10/);
  await expect(shown(page, '40%')).toBeVisible();
  const questions = await make.questions(taskId);
  await expect(page.getByTestId('answer-row')).toContainText(
    questions.map(({ answer }) => `= ${answer}`),
  );
});

test('acceptance 6: a test reopens as its result, on any device', async ({ deviceOf }) => {
  const { students, taskId } = await classWithTest();
  const first = await deviceOf(students[0]);
  await startTest(first, TITLE);
  await answerSums(first, 2);
  await submitEarly(first);
  await expectResult(first, { score: '2 of 10', points: 12 });
  await press(first, 'Done');

  for (const page of [first, await deviceOf(students[0])]) {
    await taskCard(page, TITLE).click();
    await expectResult(page, { score: '2 of 10', points: 12 });
    await expect(page.getByRole('button', { name: /^(Start|Try again)$/ })).toHaveCount(0);
  }
  expect(await readAll(docs.allResults().where('studentId', '==', students[0].uid))).toMatchObject([
    { taskId, attempts: 1 },
  ]);
});

test('acceptance 7: previewed divisions are whole and subtractions never negative', async ({
  deviceOf,
}) => {
  const page = await deviceOf((await classOf()).teacher);
  await openTaskEditor(page);
  for (const [operation, sign] of [
    ['Divide', '÷'],
    ['Subtract', '−'],
  ]) {
    await fillTask(page, { operations: [operation], digits: 3 });
    if (operation === 'Subtract') await named(page, 'checkbox', 'Divide').uncheck();
    for (const { sum, answer } of await previewedSums(page)) {
      expect(sum).toContain(sign);
      expect(answer).toMatch(/^\d+$/);
      expect(Number(answer)).toBe(solve(sum));
    }
  }
});

test("acceptance 9: another device's leaderboard reorders within 5 s", async ({ deviceOf }) => {
  const { students, taskId } = await classWithTest(['Riya Shah', 'Dev Rao']);
  await drill.task(students[1], taskId, { right: 1 });
  const [riya, dev] = await Promise.all(students.map((student) => deviceOf(student)));
  await openTab(dev, 'Leaderboard');
  await expectBoard(dev, ['Dev Rao 11', 'Riya Shah 0']);

  await startTest(riya, TITLE);
  await answerSums(riya, 3);
  await submitEarly(riya);
  await expectBoard(dev, ['Riya Shah 13', 'Dev Rao 11'], { timeout: 5000 });
  await expect(shown(dev, /Last updated/)).toBeVisible();
});

test("acceptance 11: another batch's data is refused, and nothing of it is shown", async ({
  deviceOf,
}) => {
  const [own, other] = await Promise.all([classOf(['Riya Shah']), classWithTest(['Zoe Park'])]);
  const page = await deviceOf(own.students[0]);
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await openTab(page, 'Leaderboard');
  await expectBoard(page, ['Riya Shah 0']);

  // No screen asks for another batch, so the student's sign-in asks Firestore directly.
  const { username, password } = own.students[0];
  const signedIn = await page.request.post(
    `http://${loopback}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    { data: { email: addressFor(username), password } },
  );
  const headers = { authorization: `Bearer ${(await signedIn.json()).idToken}` };
  const documents = `http://${loopback}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents`;
  const statusOf = async (path) =>
    (await page.request.get(`${documents}/${path}`, { headers })).status();
  expect(await statusOf(`batches/${own.batch.id}/board/carried`)).toBe(200);
  for (const part of ['', '/board/carried', '/pointEvents', '/enrollments']) {
    expect(await statusOf(`batches/${other.batch.id}${part}`)).toBe(403);
  }
  expect(await statusOf(`assignments/${other.taskId}`)).toBe(403);

  await make.call(own.teacher, 'removeStudent', {
    batchId: own.batch.id,
    studentId: own.students[0].uid,
  });
  await expect(shown(page, 'You are not in a batch')).toBeVisible();
  await expectBoard(page, []);
  expect(await statusOf(`batches/${own.batch.id}/board/carried`)).toBe(403);
});
