import { addEvents, rankBoard } from './board';

const week = '2027-01-04';
const time = (nanoseconds) => ({ seconds: 100, nanoseconds });
const event = (studentId, amount, correct, rest = {}) => ({
  studentId,
  amount,
  correct,
  total: 10,
  week,
  createdAt: time(9),
  ...rest,
});
const brief = (rows) => rows.map(({ rank, name, points }) => `${rank} ${name} ${points}`);

test('ties go to accuracy, and then share a rank in a fixed order', () => {
  const names = { e: 'Esha', d: 'Dev', c: 'Chen', b: 'Bea', a: 'Abe' };
  const events = [event('d', 9, 9), event('c', 9, 8), event('b', 9, 8), event('a', 5, 10)];
  const rows = rankBoard({ through: time(0), names, totals: {} }, events, null);
  expect(brief(rows)).toEqual(['1 Dev 9', '2 Bea 9', '2 Chen 9', '4 Abe 5', '5 Esha 0']);
  expect(rows.at(-1).accuracy).toBeNull();
});

test('carried events count once, weeks stay apart, and only named students are ranked', () => {
  const old = [
    event('a', 1, 1, { createdAt: time(4), week: '2026-12-28' }),
    event('a', 2, 1, { createdAt: time(5) }),
  ];
  const carried = { through: time(5), names: { a: 'Abe' }, totals: addEvents({}, old) };
  const events = [...old, event('a', 4, 1, { createdAt: time(6) }), event('removed', 50, 10)];
  expect(brief(rankBoard(carried, events, null))).toEqual(['1 Abe 7']);
  expect(brief(rankBoard(carried, events, week))).toEqual(['1 Abe 6']);
});
