import { taskDocuments } from '../../../test/support/app/documents';
import { finish, pass, signedIn, stateOf } from '../../../test/support/app/home';
import { PASSWORD } from '../../../test/support/app/memoryServer';
import { localPush } from '../../../dev/app/localPush';
import { DAY, HOUR } from '../../domain/calendar';
import { signIn } from '../entrance';
import { startTask } from '../slices/drill';
import { selectHomework } from './homework';

jest.useFakeTimers();

async function withPush(log = {}) {
  globalThis.localPushLog = log;
  const scene = await signedIn('riya', { push: localPush(), documents: taskDocuments('a') });
  return {
    ...scene,
    sent: () => log.sent.map(({ kind }) => kind),
    token: () => scene.server.documents['users/s1'].fcmToken,
  };
}

afterEach(() => jest.clearAllTimers());

test('a task is announced once, and once more when it is due soon, across a restart', async () => {
  const { phone, sent } = await withPush();
  expect(sent()).toEqual(['new-task']);
  await phone.launch();
  await pass(DAY);
  expect(sent()).toEqual(['new-task', 'due-soon']);
});

test('work done offline gets no further reminder', async () => {
  const { server, household, sent } = await withPush();
  server.become({ online: false });
  await household.activeSession().store.dispatch(startTask(server.documents['assignments/a']));
  finish(household);
  await pass(DAY);
  expect(sent()).toEqual(['new-task']);
});

test('signing out clears the token and withdraws the reminders', async () => {
  const { household, sent, token } = await withPush();
  expect(token()).toBe('local-device');
  await household.remove('s1', 'chosen');
  await pass(DAY);
  expect(token()).toBeNull();
  expect(sent()).toEqual(['new-task']);
});

test('a second sign-in schedules only the reminders that are still undelivered', async () => {
  const { household, sent } = await withPush();
  await household.remove('s1', 'chosen');
  await pass(HOUR);
  await signIn(household, 'riya', PASSWORD);
  await pass(DAY);
  expect(sent()).toEqual(['new-task', 'due-soon']);
});

test("sign-out does not clear another device's push token", async () => {
  const { server, household, token } = await withPush();
  server.put({ 'users/s1': { ...server.documents['users/s1'], fcmToken: 'tablet' } });
  await household.remove('s1', 'chosen');
  expect(token()).toBe('tablet');
});

test('with permission denied nothing is stored or sent', async () => {
  const { sent, token } = await withPush({ denied: true });
  expect({ sent: sent(), token: token() }).toEqual({ sent: [], token: null });
});

test('practice downloads ahead, a test only once it opens, and a closed task is dropped', async () => {
  const opensAt = Date.now() + HOUR;
  const documents = {
    ...taskDocuments('practice', { opensAt }),
    ...taskDocuments('test', { opensAt, kind: 'test' }),
  };
  const { server, household } = await signedIn('riya', { documents });
  const onDevice = () => Object.keys(stateOf(household).downloads.byTask);
  expect(onDevice()).toEqual(['practice']);
  await pass(HOUR);
  expect(onDevice()).toEqual(['practice', 'test']);
  server.put(taskDocuments('practice', { status: 'closed' }));
  await pass();
  expect(onDevice()).toEqual(['test']);
});

test.each([60, -60])(
  'tasks are listed and downloaded with a clock offset of %i days',
  async (days) => {
    const { server, phone } = await signedIn('riya', { documents: taskDocuments('a') });
    phone.kill();
    server.put(taskDocuments('b', { kind: 'test' }));
    server.replies.serverTime = () =>
      new Promise((resolve) => setTimeout(() => resolve({ now: Date.now() }), 500));
    phone.clockShift = days * DAY;
    const reopened = await phone.launch();
    await pass(5000);
    expect(selectHomework(stateOf(reopened))).toMatchObject([{ ready: true }, { ready: true }]);
  },
);

test('a refused batch read purges the batch before the user listener fires', async () => {
  const { server, phone } = await signedIn('riya', { documents: taskDocuments('a') });
  const backend = server.connect();
  const watchExceptUser = (read, observer) =>
    read.path === 'users/s1' ? () => undefined : backend.watch(read, observer);
  server.connect = () => ({ ...backend, watch: watchExceptUser });
  const household = await phone.launch();
  await pass();

  server.put({ 'users/s1': { ...server.documents['users/s1'], batchIds: [], memberships: [] } });
  server.become({ refused: ['batches/b1'] });
  await pass();
  expect(stateOf(household).downloads.byTask).toEqual({});
});
