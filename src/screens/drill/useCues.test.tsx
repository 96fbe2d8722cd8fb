import { renderHook, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { SessionContext } from '../../store/hooks';
import { useCues } from './useCues';

const mockPlay = jest.fn();
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: mockPlay }),
}));
jest.mock('expo-haptics');

function celebrate(preferences) {
  const session = { store: { getState: () => ({ preferences }) } };
  const wrapper = ({ children }) => <SessionContext value={session}>{children}</SessionContext>;
  const { sound, buzz } = renderHook(useCues, { wrapper }).result.current;
  sound('cheer');
  buzz('success');
}

test('sound and haptics each follow their own switch, and sound the phone’s too', async () => {
  celebrate({ sound: false, haptics: true });
  celebrate({ sound: true, haptics: false });
  await waitFor(() => expect(mockPlay).toHaveBeenCalled());
  expect(mockPlay).toHaveBeenCalledTimes(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false }),
  );
});
