import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler, Platform, View } from 'react-native';

import { taskDocuments } from '../../../test/support/app/documents';
import { launchOn, renderApp, wait } from '../../../test/support/app/renderApp';

const mockAwake = { holders: 0 };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockAwake.holders++;
      return () => mockAwake.holders--;
    }, []),
}));
jest.mock('expo-haptics');

async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait(0);
}

async function begin(kind = 'test') {
  const app = await renderApp('riya', { documents: taskDocuments('a', { kind, opensAt: 0 }) });
  await press(/Speed sums/);
  if (kind === 'test') await press('Start');
  await wait(3000);
  const sent = () => app.server.calls.filter(({ name }) => name === 'submitAttempt');
  return { ...app, answersSent: () => sent().map(({ request }) => request.answers[0].given) };
}

const activate = (name) => fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
const typed = () => screen.getByTestId('answer');

afterEach(() => jest.clearAllMocks());

test('the screen stays awake until zero, when the digits typed are handed in', async () => {
  const { answersSent } = await begin();
  ['4', '2', '9', 'Delete'].forEach(activate);
  await wait(59_000);
  expect(screen.getByRole('timer')).toHaveTextContent(/0:01/);
  expect(mockAwake.holders).toBe(1);

  await wait(1000);
  // Runs the timer that opens Result, which is set when the effects of the last tick are flushed.
  await wait(100);
  expect(screen.getByLabelText(/^Score: /)).toBeOnTheScreen();
  expect(answersSent()).toEqual([42]);
  expect(mockAwake.holders).toBe(0);
});

test('each finger presses the key under it, whichever view the phone reports', async () => {
  await begin();
  View.prototype.measure.mockImplementation((report) => report(0, 0, 300, 240, 30, 400));
  const finger = (identifier, timestamp, pageX, pageY) => ({ identifier, timestamp, pageX, pageY });
  const land = (view, ...changedTouches) =>
    fireEvent(view, 'touchStart', { nativeEvent: { changedTouches } });

  // Android: a thumb rests on the sum, and so every touch is reported there.
  const sum = screen.getByTestId('sum');
  land(sum, finger(0, 1, 20, 200));
  land(sum, finger(1, 2, 40, 410));
  land(sum, finger(2, 3, 320, 570));
  // iOS: two fingers land together, and both keys hear of both.
  const together = [finger(1, 4, 180, 490), finger(2, 4, 180, 630)];
  for (const name of ['5', '0']) land(screen.getByRole('button', { name }), ...together);

  expect(typed()).toHaveTextContent('1950');
  const tick = Platform.OS === 'ios' ? Haptics.selectionAsync : Haptics.performAndroidHapticsAsync;
  expect(tick).toHaveBeenCalledTimes(4);
});

test('a hardware keyboard types, erases and confirms', async () => {
  await begin();
  const field = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  expect(field).toHaveProp('showSoftInputOnFocus', false);
  for (const text of ['1', '1x', '1x23', '1x2'])
    fireEvent.changeText(field, field.props.defaultValue + text);
  expect(typed()).toHaveTextContent('12');
  fireEvent(field, 'submitEditing');
  expect(screen.getByText('Sum 2 of 10')).toBeOnTheScreen();
});

test('the back button asks first, and leaving a test hands it in', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const { answersSent } = await begin();
  const back = () => act(() => void listening.mock.calls.at(-1)[1]());

  back();
  await press('Keep going');
  activate('7');
  expect(answersSent()).toEqual([]);

  back();
  expect(screen.getByText('Leave this test?')).toBeOnTheScreen();
  await press('Leave');
  expect(answersSent()).toEqual([7]);
});

test('practice left with nothing answered is not handed in', async () => {
  const { answersSent } = await begin('practice');
  await press('Leave');
  await press('Leave');
  expect(screen.getByRole('button', { name: /Speed sums/ })).toBeOnTheScreen();
  expect(answersSent()).toEqual([]);
});

test('after a kill the drill opens where it was, less the time away', async () => {
  const { phone } = await begin();
  ['8', 'Next', '3'].forEach(activate);
  await wait(20_000);
  phone.kill();
  screen.unmount();
  await wait(15_000);
  await launchOn(phone);
  expect(screen.getByText('Sum 2 of 10')).toBeOnTheScreen();
  expect(typed()).toHaveTextContent('3');
  expect(screen.getByRole('timer')).toHaveTextContent(/0:25/);
});
