import { decodeMonth, encodeLine, encodeTaskScore } from './monthEncoding';

const line = {
  attemptId: 'attempt-1',
  taskId: 'series_0_0',
  day: '2027-01-08',
  finishedAt: 1_799_400_000_000,
  correct: 7,
  total: 10,
  reached: 9,
  durationMs: 41_250,
  late: true,
};

test.each([
  ['a task', line],
  ['a free practice', { ...line, taskId: null, late: false }],
])('the line for %s survives encoding', (_, expected) => {
  expect(decodeMonth({ lines: [encodeLine(expected)] }).lines).toEqual([expected]);
});

test('a task score survives encoding', () => {
  const score = { correct: 4, total: 10, late: true };
  expect(decodeMonth({ done: { task: encodeTaskScore(score) } }).done).toEqual({ task: score });
});

test('a month without lines or scores decodes as empty', () => {
  expect(decodeMonth({ studentId: 'riya', month: '2027-01' })).toEqual({ lines: [], done: {} });
});
