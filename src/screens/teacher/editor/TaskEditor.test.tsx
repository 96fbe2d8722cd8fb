import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp, wait } from '../../../../test/support/app/renderApp';

const TRANSITION_MS = 500;

let addBackListener;

beforeEach(() => {
  addBackListener = jest.spyOn(BackHandler, 'addEventListener');
});

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await wait(TRANSITION_MS);
}

/** Emits Android's hardware back event, or the event that iOS emits for a prevented back swipe. */
async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    const [, handleBackPress] = addBackListener.mock.lastCall;
    act(() => {
      handleBackPress();
    });
  } else {
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  await wait(TRANSITION_MS);
}

async function openEditor() {
  const { server } = await renderApp('meera@example.com');
  fireEvent.press(screen.getByText('Assignments'));
  await wait(TRANSITION_MS);
  await pressButton('New task');
  return { server };
}

function typeTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('an unchanged form closes without confirmation', async () => {
  await openEditor();
  await pressButton('Back');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('cancelling the discard confirmation keeps the input', async () => {
  await openEditor();
  typeTitle('Friday sums');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Friday sums');
});

test('system back navigation asks for confirmation before it discards the input', async () => {
  await openEditor();
  typeTitle('Friday sums');
  await triggerSystemBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a draft that fails to save offline can be saved after reconnecting', async () => {
  const { server } = await openEditor();
  typeTitle('Friday sums');
  server.online = false;
  await triggerSystemBack();
  await pressButton('Save as a draft instead');
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  server.online = true;
  await pressButton('Save draft');
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByText('Friday sums')).toBeOnTheScreen();
});
