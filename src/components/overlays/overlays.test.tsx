import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useTabLook } from '../layout/tabs';
import { useWindowInsets } from '../layout/windowInsets';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
const queryModals = () => screen.UNSAFE_queryAllByType(Modal);
const pressBackButton = () => fireEvent(queryModals()[0], 'requestClose');

test('useWindowInsets returns every inset inside a tab screen', () => {
  const insets = { top: 24, right: 30, bottom: 48, left: 20 };
  const TabScreen = ({ children }) => useTabLook().screenLayout({ children });
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={insets}>
      <TabScreen>{children}</TabScreen>
    </SafeAreaInsetsContext>
  );
  expect(renderHook(useWindowInsets, { wrapper }).result.current).toEqual(insets);
});

test('the back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Menu" onClose={onClose} />);
  pressBackButton();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the back button does not close a busy dialog', () => {
  const onCancel = jest.fn();
  render(<Dialog title="Remove?" busy onCancel={onCancel} />);
  pressBackButton();
  expect(onCancel).not.toHaveBeenCalled();
});

describe('a dialog nested in a sheet', () => {
  const renderNestedDialog = (onConfirm) =>
    render(
      <Sheet title="Menu">
        <Dialog title="Close it?" confirmLabel="Yes" onConfirm={onConfirm} />
      </Sheet>,
    );

  test('receives presses', () => {
    const onConfirm = jest.fn();
    renderNestedDialog(onConfirm);
    fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
    expect(onConfirm).toHaveBeenCalled();
  });

  test('mounts a second native modal on Android only', () => {
    renderNestedDialog();
    expect(queryModals()).toHaveLength(isIos ? 1 : 2);
  });
});

test('a dialog that replaces a sheet mounts after a delay on iOS only', () => {
  render(<Sheet title="Menu" />, { wrapper: View });
  screen.rerender(<Dialog title="Remove?" />);
  expect(queryModals()).toHaveLength(isIos ? 0 : 1);
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Remove?')).toBeVisible();
});
