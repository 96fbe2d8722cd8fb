import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, FlatList, Share } from 'react-native';

import { renderApp, wait } from '../../../../test/support/app/renderApp';
import { Failure } from '../../../api/failure';
import { DAY } from '../../../domain/calendar';
import { noActivity } from '../../../domain/model/rollup';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kathmandu' }] }));

const documents = {
  'batches/b1/private/code': { code: 'K7M2QX', expiresAt: Date.now() + DAY },
  'batches/b1/enrollments/s1': {
    batchId: 'b1',
    studentId: 's1',
    displayName: 'Riya',
    username: 'riya',
    joinedAt: 0,
    active: true,
    activity: noActivity,
  },
};

const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 360, width: 360, height: 280 } };

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(300);
}

test('a new batch takes the phone’s time zone, and only a retry keeps its id', async () => {
  const { server } = await renderApp('meera@example.com', { documents });
  server.replies.createBatch = () => Promise.reject(new Failure('offline'));
  await press('New batch');
  for (const name of ['Cubs', 'Cubs', 'Lions']) {
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await press('Create batch');
  }
  const [first, retry, other] = server.calls.flatMap(({ name, request }) =>
    name === 'createBatch' ? request : [],
  );
  expect(first).toMatchObject({ name: 'Cubs', level: 1, timeZone: 'Asia/Kathmandu' });
  expect(retry).toEqual(first);
  expect(other.batchId).not.toBe(first.batchId);
});

test('the code goes to the share sheet, and is copied only if that fails', async () => {
  await renderApp('meera@example.com', { documents });
  await press(/K7M2QX/);
  expect(screen.getByText('riya · No drills yet')).toBeOnTheScreen();

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const message = expect.stringContaining('K7M2QX');
  await press('Share code');
  expect(share).toHaveBeenCalledWith({ message });
  expect(setStringAsync).not.toHaveBeenCalled();

  share.mockRejectedValue(new Error('Nothing to share with'));
  await press('Share code');
  expect(setStringAsync).toHaveBeenCalledWith(message);
});

test('the join code and shortcuts are hidden while the keyboard is open', async () => {
  await renderApp('meera@example.com', { documents });
  await press(/K7M2QX/);

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByText('Join code')).toBeNull();
  expect(screen.queryByText('Add students')).toBeNull();

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByText('Join code')).toBeOnTheScreen();
  expect(screen.getByText('Add students')).toBeOnTheScreen();
});

test('the roster scrolls to the top when the keyboard opens', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp('meera@example.com', { documents });
  await press(/K7M2QX/);

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});
