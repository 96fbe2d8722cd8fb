import { screen } from '@testing-library/react-native';

import { signedIn } from '../../../test/support/app/home';
import { launchOn, wait } from '../../../test/support/app/renderApp';
import { DAY } from '../../domain/calendar';

const BOARD_PATH = 'batches/b1/board/carried';

const pointEvent = {
  studentId: 's1',
  amount: 5,
  correct: 5,
  total: 10,
  week: '2027-01-18',
  createdAt: { seconds: 1, nanoseconds: 0 },
};

/** Caches a board on which Riya's rank depends on `pointEvent`, then closes the app for a day. */
async function cacheBoardForADay() {
  jest.useFakeTimers({ now: new Date('2027-01-19T12:00:00Z') });
  const documents = { 'batches/b1/pointEvents/e1': pointEvent };
  const { server, phone, household } = await signedIn('riya', { documents });
  await Promise.all([household.close(), wait(1000)]);
  await launchOn(phone);
  await wait(5000);
  screen.unmount();
  phone.kill();
  jest.setSystemTime(Date.now() + DAY);
  return { server, phone };
}

test('with stale cached totals, events are requested only after the current totals', async () => {
  const { server, phone } = await cacheBoardForADay();
  const through = { seconds: 100, nanoseconds: 0 };
  server.put({ [BOARD_PATH]: { ...server.documents[BOARD_PATH], through } });
  server.watchedReads = [];
  await launchOn(phone);

  const eventReads = server.watchedReads.filter(({ path }) => path.endsWith('pointEvents'));
  expect(eventReads).toMatchObject([{ where: [['createdAt', '>', through]] }]);
});

test('with stale cached totals, the offline rank includes the cached events', async () => {
  const { server, phone } = await cacheBoardForADay();
  server.become({ online: false });
  await launchOn(phone);
  expect(screen.getByText('1st')).toBeOnTheScreen();
});
