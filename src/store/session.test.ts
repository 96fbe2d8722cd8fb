import { taskDocuments } from '../../test/support/app/documents';
import { pass, practise, signedIn, stateOf } from '../../test/support/app/home';
import { Failure } from '../api/failure';
import { MINUTE } from '../domain/calendar';
import { selectActiveDays } from './student/activeDays';
import { selectHomework } from './student/homework';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('retries back off when Firestore is reachable and Functions is not', async () => {
  const { server, phone } = await signedIn();
  const connect = server.connect;
  // As in Firestore, a reconnect interrupts each listener, which then emits a snapshot.
  const reconnect = jest.fn(async () => {
    server.become({ online: false });
    setTimeout(() => server.become({ online: true }), 200);
  });
  server.connect = () => ({ ...connect(), reconnect });
  const household = await phone.launch();
  server.replies.submitAttempt = jest.fn(() => Promise.reject(new Failure('offline')));
  practise(household);
  await pass(5 * MINUTE);
  expect(reconnect.mock.calls.length).toBeLessThan(12);
  expect(server.replies.submitAttempt.mock.calls.length).toBeLessThan(60);
});

test('an inactive session caches the progress that its uploads produce', async () => {
  const { server, phone, household } = await signedIn('riya', { documents: taskDocuments('a') });
  server.become({ online: false });
  practise(household);
  household.stepOut();
  await pass(5000);

  const [user, task] = [server.documents['users/s1'], server.documents['assignments/a']];
  const best = { attemptId: 'x', correct: 7, total: 10 };
  server.put({
    'users/s1': {
      ...user,
      progress: { ...user.progress, activeDays: ['2027-01-04'] },
      recentResults: [{ taskId: 'a', dueAt: task.dueAt, best }],
    },
  });
  server.become({ online: true });
  phone.wake();
  await pass(5000);

  server.become({ online: false });
  const reopened = await phone.launch();
  expect(selectActiveDays(stateOf(reopened))).toContain('2027-01-04');
  expect(selectHomework(stateOf(reopened))).toMatchObject([{ outcome: best }]);
});
