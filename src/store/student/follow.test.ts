import { taskDocuments } from '../../../test/support/app/documents';
import { finish, pass, signedIn, stateOf } from '../../../test/support/app/home';
import { localPush } from '../../../dev/app/localPush';
import { DAY, HOUR } from '../../domain/calendar';
import { startTask } from '../slices/drill';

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
