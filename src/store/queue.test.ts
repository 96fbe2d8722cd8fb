import {
  answerFirst,
  finish,
  pass,
  practise,
  signedIn,
  startPractice,
  stateOf,
} from '../../test/support/app/home';
import { Failure } from '../api/failure';
import { HOUR, MINUTE } from '../domain/calendar';

jest.useFakeTimers();
// redux-persist logs each write that the full-storage tests make fail.
jest.spyOn(console, 'error').mockImplementation();

const sentTo = (server) =>
  server.calls
    .filter(({ name }) => name === 'submitAttempt')
    .map(({ request }) => request.clientId);

function refuse(server, id, reason) {
  const accept = server.replies.submitAttempt;
  server.replies.submitAttempt = (request) =>
    request.clientId === id ? Promise.reject(new Failure(reason)) : accept(request);
}

test('work done offline outlasts a restart and goes oldest first, whatever the clock did', async () => {
  const { server, phone, household } = await signedIn();
  server.become({ online: false });
  const ids = [0, -HOUR, HOUR].map((shift) => {
    phone.clockShift = shift;
    return practise(household);
  });
  await pass();

  const reopened = await phone.launch();
  server.become({ online: true });
  phone.wake();
  await pass();
  expect(sentTo(server)).toEqual(ids);
  expect(stateOf(reopened).uploads).toEqual([]);
  expect([...phone.disk.keys()].join()).not.toContain('uploads');
});

test('with no hint of a connection it keeps trying, less and less often', async () => {
  const { server, household } = await signedIn();
  server.replies.submitAttempt = () => Promise.reject(new Failure('offline'));
  practise(household);
  await pass(10 * MINUTE);
  expect(sentTo(server).length).toBeGreaterThan(10);
  expect(sentTo(server).length).toBeLessThan(30);
});

test.each([
  ['task-closed', 'refused'],
  ['test-taken', 'refused'],
  ['not-your-task', 'refused'],
  ['malformed', 'refused'],
  ['task-not-open', 'waiting'],
  ['signed-out', 'waiting'],
  ['unexpected', 'waiting'],
])(
  'after %s an attempt is %s on the device, and the next one still goes',
  async (reason, state) => {
    const { server, phone, household } = await signedIn();
    const [first, second] = [practise(household), practise(household)];
    refuse(server, first, reason);
    await pass();

    const { uploads, results } = stateOf(await phone.launch());
    expect(uploads).toMatchObject([{ state, attempt: { id: first } }]);
    expect(results.confirmed).toMatchObject([{ id: second }]);
  },
);

test.each([0, 1, 2, 3, 4])(
  'killed %i writes after Submit, the attempt still arrives',
  async (writes) => {
    const { server, phone, household } = await signedIn();
    server.become({ online: false });
    startPractice(household);
    answerFirst(household, 7);
    await pass(10_000);
    let left = writes;
    phone.beforeWrite = () => left-- === 0 && phone.kill();
    const id = finish(household);
    await pass(MINUTE);

    phone.beforeWrite = () => undefined;
    const reopened = await phone.launch();
    server.become({ online: true });
    await pass();
    expect(stateOf(reopened).results.confirmed).toMatchObject([{ id }]);
    expect(stateOf(reopened)).toMatchObject({ uploads: [], drill: { run: null } });
  },
);

test('an answer survives a kill 50 ms later', async () => {
  const { phone, household } = await signedIn();
  startPractice(household);
  await pass(5000);
  answerFirst(household, 1);
  await pass(50);

  const { run } = stateOf(await phone.launch()).drill;
  expect(run.answers[0].given).toBe(run.questions[0].answer);
});

test('a run is not resumed if its attempt is already queued', async () => {
  const { server, phone, household } = await signedIn();
  server.become({ online: false });
  startPractice(household);
  await pass(5000);
  const id = finish(household);
  await pass(0);

  const restarted = await phone.launch();
  expect(stateOf(restarted)).toMatchObject({
    uploads: [{ attempt: { id } }],
    drill: { run: null },
  });
});

test('with no room at all the child is told, and the attempt is sent from memory', async () => {
  const { server, phone, household } = await signedIn();
  phone.storageCapacity = 0;
  const id = practise(household);
  await pass();
  expect(household.store.getState().storageTrouble).toBe('storage-full');
  expect(sentTo(server)).toEqual([id]);
});

test('an attempt that found no room is stored once there is some', async () => {
  const { server, phone, household } = await signedIn();
  server.become({ online: false });
  phone.storageCapacity = 0;
  const id = practise(household);
  await pass();
  phone.storageCapacity = Infinity;
  await pass(MINUTE);
  expect(stateOf(await phone.launch()).uploads).toMatchObject([{ attempt: { id } }]);
});

describe('with an attempt that storage was too full to persist', () => {
  async function finishDrillWithFullStorage() {
    const { server, phone, household } = await signedIn();
    server.become({ online: false });
    startPractice(household);
    await pass();
    const durableEntries = [...phone.disk].filter(([key]) => !key.includes('cache'));
    phone.storageCapacity = durableEntries.reduce((sum, [, value]) => sum + value.length, 300);
    const id = finish(household);
    await pass();
    return { phone, household, id };
  }

  test('starting a drill fails and the attempt survives a restart', async () => {
    const { phone, household, id } = await finishDrillWithFullStorage();
    expect(() => startPractice(household)).toThrow('This device is full');
    await pass();
    expect(stateOf(await phone.launch()).uploads).toMatchObject([{ attempt: { id } }]);
  });

  test('signing out fails and the attempt survives a restart', async () => {
    const { phone, household, id } = await finishDrillWithFullStorage();
    await expect(household.remove('s1', 'chosen')).rejects.toThrow('This device is full');
    await pass();
    expect(stateOf(await phone.launch()).uploads).toMatchObject([{ attempt: { id } }]);
  });
});

test('one damaged attempt is reported and costs no other', async () => {
  const { server, phone, household } = await signedIn();
  server.become({ online: false });
  const [first, second] = [practise(household), practise(household)];
  await pass();
  phone.disk.set(`sumbeam/accounts/s1/uploads/${first}`, 'v1.AAAA');

  const reopened = await phone.launch();
  expect(reopened.store.getState().storageTrouble).toBe('storage-damaged');
  expect(stateOf(reopened).uploads).toMatchObject([{ attempt: { id: second } }]);
});
