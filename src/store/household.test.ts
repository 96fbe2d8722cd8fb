import { taskDocuments } from '../../test/support/app/documents';
import {
  answerFirst,
  pass,
  practise,
  signedIn,
  startPractice,
  stateOf,
} from '../../test/support/app/home';
import { PASSWORD } from '../../test/support/app/memoryServer';
import { signIn } from './entrance';
import { memberChanged } from './slices/device';
import { selectHomework } from './student/homework';

jest.useFakeTimers();

const keysOf = (phone, uid) =>
  [...phone.disk.keys()]
    .filter((key) => key.includes(`/${uid}/`))
    .map((key) => key.split(`/${uid}/`)[1]);

test('started offline, the stored tasks are there and ready, and stay', async () => {
  const { server, phone } = await signedIn('riya', { documents: taskDocuments('a') });
  await pass(2000);
  server.become({ online: false });
  const reopened = await phone.launch();
  await pass(10_000);
  expect(selectHomework(stateOf(reopened))).toMatchObject([{ task: { id: 'a' }, ready: true }]);
  expect(stateOf(reopened).account.offline).toBe(true);
});

test('moving to the background persists the drill without waiting for a timer', async () => {
  const { phone, household } = await signedIn('riya');
  startPractice(household);
  await pass(4000);
  answerFirst(household, 1);
  phone.moveToBackground();
  await new Promise(jest.requireActual('node:timers').setImmediate);
  const { answers, questions } = stateOf(await phone.launch()).drill.run;
  expect(answers[0].given).toBe(questions[0].answer);
});

test("a removed student's device keeps nothing of the batch", async () => {
  const { server, phone } = await signedIn('riya', { documents: taskDocuments('a') });
  server.put({ 'users/s1': { ...server.documents['users/s1'], batchIds: [], memberships: [] } });
  await pass(3000);
  server.become({ online: false });
  const { reads, downloads } = stateOf(await phone.launch());
  expect(JSON.stringify({ reads, downloads })).not.toMatch(/b1|Level 2|Speed sums/);
});

test('signing out leaves only unsent work, which goes at the next sign-in', async () => {
  const { server, phone, household } = await signedIn('riya', { documents: taskDocuments('a') });
  server.become({ online: false });
  const id = practise(household);
  await household.remove('s1', 'chosen');
  await pass(5000);
  expect(keysOf(phone, 's1')).toEqual([`uploads/${id}`]);

  server.become({ online: true });
  await signIn(household, 'arjun', PASSWORD);
  await pass(5000);
  expect(server.calls.map(({ name }) => name)).not.toContain('submitAttempt');

  await signIn(household, ' RIYA ', PASSWORD);
  await pass();
  expect(stateOf(household).results.confirmed).toMatchObject([{ id }]);
});

test('a sign-in that the server ends in mid-drill keeps the drill', async () => {
  const { server, phone, household } = await signedIn();
  startPractice(household);
  answerFirst(household, 4);
  server.become({ refused: ['users/s1'] });
  await pass();
  expect(household.store.getState()).toMatchObject({
    members: [],
    activeUid: null,
    endedLogin: 'riya',
  });
  expect(keysOf(phone, 's1')).toEqual(['drill']);

  server.become({ refused: [] });
  await signIn(household, 'riya', PASSWORD);
  expect(stateOf(household).drill.run.answers.filter(({ given }) => given !== null)).toHaveLength(
    4,
  );
});

test('an account deleted elsewhere leaves nothing on the device', async () => {
  const { server, phone, household } = await signedIn();
  startPractice(household);
  server.put({ 'users/s1': null });
  await pass();
  expect(keysOf(phone, 's1')).toEqual([]);
});

test("a sibling's work is sent while nobody, or somebody else, has the phone", async () => {
  const { server, phone, household } = await signedIn();
  await signIn(household, 'arjun', PASSWORD);
  server.become({ online: false });
  const id = practise(household);
  await pass();

  const reopened = await phone.launch();
  expect(reopened.activeSession()).toBeUndefined();
  server.become({ online: true });
  await pass(3000);
  expect(server.calls).toContainEqual({
    name: 'submitAttempt',
    request: expect.objectContaining({ clientId: id }),
  });
  await reopened.enter('s1');
  expect(stateOf(reopened).results.confirmed).toEqual([]);
});

test('a lock is asked for at the start, and outlasts a sign-in by password', async () => {
  const { phone, household } = await signedIn();
  const lock = ['Fish', 'Star', 'Car'];
  household.store.dispatch(memberChanged({ uid: 's1', lock }));
  await pass();

  const reopened = await phone.launch();
  expect(reopened.activeSession()).toBeUndefined();
  await signIn(reopened, 'riya', PASSWORD);
  expect(reopened.store.getState()).toMatchObject({ activeUid: 's1', members: [{ lock }] });
});

test('storage that cannot be read just now is not overwritten', async () => {
  const { phone } = await signedIn();
  phone.kill();
  const before = new Map(phone.disk);
  phone.unreadable = true;
  await expect(phone.launch()).rejects.toMatchObject({ reason: 'storage-closed' });
  await pass(10_000);
  expect(phone.disk).toEqual(before);

  phone.unreadable = false;
  expect(stateOf(await phone.launch()).account.user.displayName).toBe('Riya');
});

test('starting afresh after a crash hands in the drill and drops the caches', async () => {
  const { server, household } = await signedIn('riya', { documents: taskDocuments('a') });
  server.become({ online: false });
  startPractice(household);
  answerFirst(household, 2);
  await household.startAfresh();
  expect(stateOf(household).uploads).toHaveLength(1);
  expect(stateOf(household).reads.entries).toEqual({});
});

test('enter is a no-op for a member whose sign-out is in progress', async () => {
  const { server, phone } = await signedIn();
  const connect = server.connect;
  server.connect = () => ({ ...connect(), signOut: () => new Promise(() => undefined) });
  const household = await phone.launch();
  household.stepOut();
  void household.remove('s1', 'signed-out');
  await pass(500);
  void household.enter('s1');
  await pass(5000);
  expect(household.activeSession()).toBeUndefined();
  expect(keysOf(phone, 's1')).toEqual([]);
});

test('switching accounts during a pending password change leaks no listener', async () => {
  const { household } = await signedIn();
  const { store } = household.activeSession();
  void household.whileUnwatched(() => new Promise((resolve) => setTimeout(resolve, 10_000)));
  household.stepOut();
  await household.enter('s1');
  await pass(10_000);
  household.stepOut();
  await pass(5000);
  expect(store.getState().reads.statuses).toEqual({});
});
