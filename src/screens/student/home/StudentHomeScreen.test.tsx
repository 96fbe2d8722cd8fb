import { fireEvent, screen } from '@testing-library/react-native';

import { practise, signedIn } from '../../../../test/support/app/home';
import { launchOn, wait } from '../../../../test/support/app/renderApp';
import { Failure } from '../../../api/failure';

/** Renders Home after one free drill per entry of `correctCounts`, with every upload failing. */
async function renderHomeWithUploads({ correctCounts, failureReason }) {
  jest.useFakeTimers({ now: new Date('2027-01-20T12:00:00Z') });
  const { server, phone, household } = await signedIn('riya');
  server.replies.submitAttempt = () => Promise.reject(new Failure(failureReason));
  for (const correctCount of correctCounts) {
    practise(household, correctCount);
    await wait(1000);
  }
  await Promise.all([household.close(), wait(1000)]);
  await launchOn(phone);
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(500);
}

test('the upload notice totals the points of queued attempts', async () => {
  // 3 points for 7 correct, then 4 for 9 correct plus the improvement bonus of 5.
  await renderHomeWithUploads({ correctCounts: [7, 9], failureReason: 'offline' });
  expect(screen.getByText('2 drills waiting to be sent. 12 points pending.')).toBeOnTheScreen();
});

test('a queued attempt marks its day in the current week', async () => {
  await renderHomeWithUploads({ correctCounts: [7], failureReason: 'offline' });
  expect(screen.getByLabelText('Wed 20 Jan, practised')).toBeOnTheScreen();
});

test('a refused attempt is removed only after confirmation', async () => {
  await renderHomeWithUploads({ correctCounts: [7], failureReason: 'task-closed' });
  await pressButton('View');
  await pressButton('Remove Free practice');
  expect(screen.getByText('Remove this result?')).toBeOnTheScreen();
  await pressButton('Yes, remove');
  expect(screen.getByText('Nothing left to send')).toBeOnTheScreen();
});
