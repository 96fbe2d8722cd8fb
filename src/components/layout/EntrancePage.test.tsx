import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { EntrancePage } from './EntrancePage';

const TAGLINE = 'Abacus and mental math';

async function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

beforeEach(() => {
  render(<EntrancePage title="Sign in" onBack={jest.fn()} />);
});

test('the header collapses when the keyboard opens', async () => {
  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByText(TAGLINE)).toBeNull();
});

test('the header expands when the keyboard closes', async () => {
  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByText(TAGLINE)).toBeOnTheScreen();
});
