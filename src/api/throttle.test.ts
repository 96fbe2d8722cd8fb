import { createThrottle } from './throttle';

jest.useFakeTimers();

const INTERVAL_MS = 300;

function scheduleThreeTasks() {
  const throttle = createThrottle(INTERVAL_MS);
  const executedIds = [];
  for (const id of [1, 2, 3]) throttle.scheduleTask(() => executedIds.push(id));
  return { throttle, executedIds };
}

test('runs the first task synchronously', () => {
  expect(scheduleThreeTasks().executedIds).toEqual([1]);
});

test('runs only the latest pending task after the interval', () => {
  const { executedIds } = scheduleThreeTasks();
  jest.advanceTimersByTime(INTERVAL_MS);
  expect(executedIds).toEqual([1, 3]);
});

test('returns to idle after an interval without tasks', () => {
  const { throttle, executedIds } = scheduleThreeTasks();
  jest.advanceTimersByTime(2 * INTERVAL_MS);
  throttle.scheduleTask(() => executedIds.push(4));
  expect(executedIds).toEqual([1, 3, 4]);
});

test('cancel drops the pending task', () => {
  const { throttle, executedIds } = scheduleThreeTasks();
  throttle.cancel();
  jest.advanceTimersByTime(INTERVAL_MS);
  expect(executedIds).toEqual([1]);
});
