import {
  formatAgo,
  formatClock,
  formatDue,
  formatDuration,
  formatMonth,
  formatPace,
  formatPercent,
  formatRank,
  formatSum,
  localDay,
  localDayStart,
  plural,
} from './format';

const local = (text) => new Date(text).getTime();
const now = local('2027-01-07T18:30');

test('a percentage never rounds to all or to none, and nothing is a dash', () => {
  const shares = [null, NaN, 0, 0.001, 23 / 40, 199 / 200, 1];
  expect(shares.map(formatPercent)).toEqual(['–', '–', '0%', '1%', '58%', '99%', '100%']);
});

test('lengths of time', () => {
  expect([null, 0, 59.6, 125, 3600, 5400].map(formatDuration).join('|')).toBe(
    '–|0 s|1 min|2 min 5 s|1 h|1 h 30 min',
  );
  expect([-1, 0.2, 59.5, 3600].map(formatClock)).toEqual(['0:00', '0:01', '1:00', '60:00']);
  expect([null, 4240, 75_000].map(formatPace)).toEqual(['–', '4.2 s', '1 min 15 s']);
});

test('counts and ranks', () => {
  expect([0, 1, 1200].map((count) => plural(count, 'batch', 'batches')).join('|')).toBe(
    '0 batches|1 batch|1,200 batches',
  );
  expect([1, 2, 3, 4, 11, 22, 113].map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 22nd 113th',
  );
});

test('a sum on one line', () => {
  expect(formatSum({ operator: 'mixed', operands: [12, 7, -3] })).toBe('12 + 7 − 3');
  expect(formatSum({ operator: 'divide', operands: [84, 7] })).toBe('84 ÷ 7');
});

test('days follow the device', () => {
  expect(localDay(local('2027-01-07T23:59'))).toBe('2027-01-07');
  expect(localDayStart('2027-03-28')).toBe(local('2027-03-28T00:00'));
  expect(formatMonth('2027-12')).toBe('December 2027');
});

test.each([
  ['2027-01-07T18:50', 'Due in 20 min'],
  ['2027-01-07T23:59', 'Due today, 11:59 pm'],
  ['2027-01-08T00:05', 'Due tomorrow, 12:05 am'],
  ['2027-01-09T12:00', 'Due Sat 9 Jan, 12:00 pm'],
  ['2027-01-06T18:00', 'Was due yesterday, 6:00 pm'],
])('%s is %s', (at, words) => {
  expect(formatDue(local(at), now)).toBe(words);
});

test.each([
  ['2027-01-07T18:35', 'just now'],
  ['2027-01-07T18:25', '5 min ago'],
  ['2027-01-07T01:00', '17 h ago'],
  ['2027-01-06T23:00', 'yesterday'],
  ['2027-01-03T09:00', '4 days ago'],
  ['2026-12-25T09:00', 'Fri 25 Dec'],
  ['2026-01-07T09:00', '7 Jan 2026'],
])('%s was %s', (at, words) => {
  expect(formatAgo(local(at), now)).toBe(words);
});
