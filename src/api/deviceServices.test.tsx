import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

// Only the native module is mocked, so NetInfo's JavaScript subscription logic is under test.
const OFFLINE_STATE = { type: 'none', isConnected: false };
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(OFFLINE_STATE);
const { onWake, addBackgroundListener } = jest.requireActual('./deviceServices').deviceServices;

const emitNetworkState = (state) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
const emitWifiState = (strength) =>
  emitNetworkState({ type: 'wifi', isConnected: true, details: { strength } });
const emitAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

beforeEach(() => AppState.addEventListener.mockClear());

describe('onWake', () => {
  let listener;
  let unsubscribe;

  beforeEach(async () => {
    globalThis.fetch = jest.fn();
    await new Promise(setImmediate);
    emitNetworkState(OFFLINE_STATE);
    listener = jest.fn();
    unsubscribe = onWake(listener);
  });
  afterEach(() => unsubscribe());

  test('ignores a change of signal strength', () => {
    emitWifiState(40);
    emitWifiState(80);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps a listener when another subscribes and unsubscribes', () => {
    const unsubscribeOther = onWake(jest.fn());
    unsubscribeOther();
    emitWifiState(40);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('sends no reachability request', () => {
    emitWifiState(40);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('fires when the app returns to the foreground', () => {
    emitAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
])('app state %s calls the background listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  addBackgroundListener(listener);
  emitAppState(state);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
