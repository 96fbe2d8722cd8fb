import snapshotV1 from '../../test/samples/storage-v1.json';
import { stateOf } from '../../test/support/app/home';
import { createServer } from '../../test/support/app/memoryServer';
import { createPhone } from '../../test/support/app/phone';
import { markWork } from '../domain/scoring/marking';
import { selectRun } from './slices/drill';
import { selectHomework } from './student/homework';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Launches the app offline on a storage dump that is encrypted with `testCipher`'s key. */
async function launchFromSnapshot({ savedAt, entries }) {
  jest.setSystemTime(savedAt);
  const server = createServer();
  server.become({ online: false });
  const household = await createPhone(server, { disk: new Map(Object.entries(entries)) }).launch();
  const { members } = household.store.getState();
  await household.enter(members.find(({ displayName }) => displayName === 'Riya Shah').uid);
  return { deviceState: household.store.getState(), accountState: stateOf(household) };
}

describe('storage format version 1', () => {
  let deviceState;
  let accountState;

  beforeEach(async () => {
    ({ deviceState, accountState } = await launchFromSnapshot(snapshotV1));
  });

  test('opens without a storage error', () => {
    expect(deviceState.storageTrouble).toBeNull();
  });

  test('restores the accounts and their picture locks', () => {
    expect(deviceState.members).toMatchObject([
      { displayName: 'Arjun Shah', lock: ['Fish', 'Star', 'Car'] },
      { displayName: 'Riya Shah', lock: null },
    ]);
  });

  test('restores the preferences', () => {
    expect(deviceState.theme).toBe('dark');
    expect(accountState.preferences.sound).toBe(false);
  });

  test('restores the upload queue in order', () => {
    const uploads = accountState.uploads.map(({ state, reason, attempt }) => ({
      state,
      reason,
      title: attempt.title,
      correct: markWork(attempt).correct,
    }));
    expect(uploads).toEqual([
      { state: 'refused', reason: 'task-closed', title: 'Monday homework', correct: 1 },
      { state: 'waiting', title: 'Speed sums', correct: 2 },
    ]);
  });

  test('resumes the drill in progress', () => {
    const run = selectRun(accountState);
    expect(run).toMatchObject({ title: 'Friday test', current: 3 });
    expect(run.answers.filter(({ given }) => given !== null)).toHaveLength(3);
  });

  test('restores the downloaded tasks', () => {
    const downloadedTasks = selectHomework(accountState).filter(({ ready }) => ready);
    expect(downloadedTasks.map(({ task }) => task.title)).toEqual(['Speed sums', 'Friday test']);
  });

  test('restores the confirmed results', () => {
    expect(accountState.results.confirmed).toMatchObject([{ title: 'Free practice', correct: 4 }]);
  });
});
