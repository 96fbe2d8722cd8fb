import { randomUUID } from 'node:crypto';

import { loopback, projectId } from '../../dev/ports';
import { read } from '../../functions/src/core/refs';
import { classOf, docs, make } from '../functions/support/school';
import { auth } from '../support/backend';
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
  taskCard,
} from '../support/browser/phone';
import { signIn } from '../support/browser/signIn';
import { ports } from '../support/emulators';

const tokenOf = async ({ uid }) => (await read(docs.user(uid))).fcmToken;

test('sign-in and joining give the inline errors, and a sign-in outlasts a restart', async ({
  newDevice,
}) => {
  const [riya] = (await classOf(['Riya Shah'])).students;
  const page = await newDevice();
  await press(page, 'Join with a batch code');
  await fillIn(page, { 'Batch code': 'zzz zzz', 'Your name': 'Riya', Password: 'short' });
  await press(page, 'Join');
  await expect(shown(page, 'Use at least 6 characters.')).toBeVisible();
  await fillIn(page, { Password: 'long enough' });
  await press(page, 'Join');
  await expect(shown(page, 'Code not found')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Sign in');
  const attempt = async (login, password) => {
    await fillIn(page, { 'Username or e-mail': login, Password: password });
    await press(page, 'Sign in');
  };
  for (const login of ['nobody99', riya.username]) {
    await attempt(login, 'not this one');
    await expect(shown(page, 'Wrong password')).toBeVisible();
  }
  await airplaneMode(page, true);
  await attempt(` ${riya.username.toUpperCase()} `, riya.password);
  await expect(shown(page, 'Offline')).toBeVisible();
  await airplaneMode(page, false);
  await press(page, 'Sign in');
  await expect(shown(page, 'No tasks yet')).toBeVisible();

  const tabs = (await restart(page)).getByRole('tab');
  await expect(tabs).toContainText(['Home', 'Practice', 'Leaderboard', 'Profile']);
});

test('a registration cut short finishes at the next sign-in, and a reset mail can be asked for', async ({
  deviceOf,
  request,
}) => {
  const login = { email: `${randomUUID()}@example.com`, password: 'beads-and-rods' };
  const { uid } = await auth.createUser({ ...login, displayName: 'Meera Nair' });
  const page = await deviceOf(login);
  expect(await read(docs.user(uid))).toMatchObject({ role: 'teacher', displayName: 'Meera Nair' });

  await signOut(page);
  await press(page, 'Sign in');
  await press(page, 'Forgot your password?');
  await fillIn(page, { 'E-mail': login.email });
  await press(page, 'Send the link');
  await expect(shown(page, 'on its way')).toBeVisible();
  const mail = await request.get(
    `http://${loopback}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  expect((await mail.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: login.email, requestType: 'PASSWORD_RESET' }),
  );
});

test("a teacher on the children's phone never appears among them", async ({ deviceOf }) => {
  const { teacher, students } = await classOf(['Riya Shah']);
  const page = await deviceOf(students[0]);
  await press(page, 'Switch student');
  await press(page, 'Add someone');
  await signIn(page, teacher);
  await signOut(page);
  await expect(page.getByRole('button')).toContainText(['Riya Shah', 'Add someone']);
  await expect(page.getByText(teacher.displayName)).toHaveCount(0);
});

test('a change of password keeps this device signed in and signs the other out', async ({
  deviceOf,
}) => {
  const { teacher, batch, students } = await classOf(['Riya Shah']);
  const [page, other] = [await deviceOf(students[0]), await deviceOf(students[0])];
  await openTab(page, 'Profile');
  await press(page, 'Change password');
  await fillIn(page, { 'Current password': 'not this one', 'New password': 'papaya77' });
  await press(page, 'Save new password');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await fillIn(page, { 'Current password': students[0].password });
  await press(page, 'Save new password');
  await expect(shown(other, 'You were signed out')).toBeVisible();

  await make.publish(teacher, [batch]);
  await openTab(page, 'Home');
  await expect(taskCard(page, 'Speed sums')).toContainText('Ready offline');
  await expect.poll(() => tokenOf(students[0])).toBe('local-device');
  await signOut(page);
  expect(await tokenOf(students[0])).toBeNull();
});

test('with push permission denied, reminders show on Home and nothing fails', async ({
  newDevice,
}) => {
  const { teacher, batch, students } = await classOf(['Riya Shah']);
  const page = await newDevice();
  await page.addInitScript(() => (globalThis.localPushLog = { denied: true }));
  await page.reload();
  await signIn(page, students[0]);
  await make.publish(teacher, [batch]);
  await expect(shown(page, 'You have 1 new task.')).toBeVisible();
  await expect(taskCard(page, 'Speed sums')).toContainText('Ready offline');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect([await pushesTo(page), await tokenOf(students[0])]).toEqual([[], null]);
});

test('a second browser tab suspends the first', async ({ deviceOf }) => {
  const { students } = await classOf(['Riya Shah']);
  const firstTab = await deviceOf(students[0]);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');

  await expect(shown(secondTab, 'Riya Shah')).toBeVisible();
  await expect(shown(firstTab, 'Open in another tab')).toBeVisible();
});
