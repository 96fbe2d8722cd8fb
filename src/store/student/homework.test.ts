import { smallClass, taskDocuments } from '../../../test/support/app/documents';
import { pass, signedIn, stateOf } from '../../../test/support/app/home';
import { selectHomework } from './homework';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const best = { attemptId: 'x', correct: 7, total: 10 };
const result = { taskId: 'a', studentId: 's1', dueAt: Date.now(), best };

const createUserDocument = (recentResults) => ({
  'users/s1': { ...smallClass()['users/s1'], recentResults },
});

function signInWithResults(recentResults) {
  const documents = {
    ...taskDocuments('a'),
    ...createUserDocument(recentResults),
    'assignments/a/results/s1': result,
  };
  return signedIn('riya', { documents });
}

describe('with recentResults in the user document', () => {
  test('a task has its outcome from that field', async () => {
    const { household } = await signInWithResults([{ ...result, best: { ...best, correct: 9 } }]);
    expect(selectHomework(stateOf(household))).toMatchObject([{ outcome: { correct: 9 } }]);
  });

  test('results are not queried', async () => {
    const { household } = await signInWithResults([result]);
    expect(stateOf(household).reads.entries).not.toHaveProperty('ownResults');
  });
});

describe('without recentResults in the user document', () => {
  test('a task has its outcome from the results query', async () => {
    const { household } = await signInWithResults(undefined);
    expect(selectHomework(stateOf(household))).toMatchObject([{ outcome: best }]);
  });

  test('the outcome survives an offline restart', async () => {
    const { server, phone } = await signInWithResults(undefined);
    await pass(2000);
    server.become({ online: false });
    const restarted = await phone.launch();
    expect(selectHomework(stateOf(restarted))).toMatchObject([{ outcome: best }]);
  });

  test('the results listener closes when the field arrives', async () => {
    const { server, household } = await signInWithResults(undefined);
    expect(stateOf(household).reads.statuses.ownResults).toBe('live');
    server.put(createUserDocument([result]));
    await pass(2000);
    expect(stateOf(household).reads.statuses).not.toHaveProperty('ownResults');
  });
});
