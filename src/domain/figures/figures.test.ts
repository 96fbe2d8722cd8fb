import fc from 'fast-check';

import { matching } from '../search';
import { describeZone, zoneChoices } from '../timeZones';
import { consistencyOf, figuresOf } from './attempts';
import { concernsOf, describeConcern } from './attention';
import { missedTasks, rateOf } from './completion';
import { describeGain, gainOf } from './improving';
import { periodsOf } from './range';
import { rangeFor, trimRange } from './rangeChoice';
import { sortRoster } from './roster';

const line = (correct, total = 10, durationMs = 40_000) => ({
  correct,
  total,
  reached: total,
  durationMs,
});
const scoring = (...scores) => scores.map((correct) => line(correct));

test('a figure with nothing behind it is null, not 0', () => {
  expect(figuresOf([])).toEqual({ attempts: 0, accuracy: null, msPerQuestion: null });
  expect(figuresOf([{ ...line(0), reached: 0 }]).msPerQuestion).toBeNull();
  expect(consistencyOf(scoring(7))).toBeNull();
  expect(rateOf({ done: 0, of: 0 })).toBeNull();
});

test('consistency takes the population deviation of the last 10 attempts', () => {
  expect(consistencyOf(scoring(6, 10))).toBe(80);
  expect(consistencyOf(scoring(0, ...Array(10).fill(5)))).toBe(100);
});

test.each([
  ['four poor attempts', scoring(1, 1, 1, 1), 1, []],
  ['exactly 60%', scoring(6, 6, 6, 6, 6), 0, []],
  ['poor work that is behind them', scoring(0, 0, 7, 7, 7, 7, 7), 0, []],
  ['pooled, not averaged', [...scoring(9, 9, 9, 9), line(14, 60)], 0, [/^50% accuracy/]],
  ['just under the line', [...scoring(6, 6, 6, 6), line(119, 200)], 0, [/^59% accuracy/]],
  ['both reasons', scoring(5, 5, 5, 5, 5), 2, [/^50% accuracy/, /^Missed 2 due dates$/]],
])('needs attention: %s', (_, recent, missed, reasons) => {
  expect(concernsOf(recent, missed).map(describeConcern)).toEqual(
    reasons.map((reason) => expect.stringMatching(reason)),
  );
});

test('a due date is missed by late work, but not by a task closed early or due this instant', () => {
  const task = (taskId, given) => ({
    taskId,
    dueAt: 50,
    closedAt: null,
    studentIds: null,
    ...given,
  });
  const tasks = [
    task('on time'),
    task('late'),
    task('closed early', { closedAt: 40 }),
    task('closed afterwards', { closedAt: 60 }),
    task('for others', { studentIds: ['other'] }),
    task('due now', { dueAt: 100 }),
  ];
  const record = {
    student: { studentId: 's', joinedAt: 0 },
    done: { 'on time': { late: false }, late: { late: true } },
  };
  expect(missedTasks(tasks, record, 100).map(({ taskId }) => taskId)).toEqual([
    'late',
    'closed afterwards',
  ]);
});

test('improving is more accurate, or faster and no less accurate', () => {
  const thenQuick = (correct) => [...scoring(8, 8), ...Array(2).fill(line(correct, 10, 30_000))];
  expect(describeGain(gainOf(scoring(5, 6, 0, 8, 9)))).toBe('Accuracy up from 55% to 85%');
  expect(describeGain(gainOf(thenQuick(8)))).toBe('Faster: from 4.0 s to 3.0 s a question');
  expect([thenQuick(7), scoring(1, 5, 10), scoring(8, 8, 8, 8)].map(gainOf)).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([4, 10, 30])(
  'a child who stays at 80%% over %i drills is seldom called improving',
  (count) => {
    const times = (length, arbitrary) =>
      fc.array(arbitrary, { minLength: length, maxLength: length });
    const drill = times(10, fc.nat(4)).map((answers) => line(answers.filter(Boolean).length));
    const children = fc.sample(times(count, drill), { numRuns: 400, unbiased: true });
    expect(children.filter(gainOf).length / children.length).toBeLessThan(0.15);
  },
);

test('a range is cut at Mondays and at firsts of the month', () => {
  const cuts = (from, to, step) => periodsOf({ from, to }, step).map(Object.values).map(String);
  expect(cuts('2026-12-31', '2027-01-05', 'week')).toEqual([
    '2026-12-31,2027-01-03',
    '2027-01-04,2027-01-05',
  ]);
  expect(cuts('2028-01-31', '2028-03-01', 'month')).toEqual([
    '2028-01-31,2028-01-31',
    '2028-02-01,2028-02-29',
    '2028-03-01,2028-03-01',
  ]);
});

test('dates typed backwards or centuries apart give a range that can be read', () => {
  const term = { from: '2026-09-01', to: '2027-01-07' };
  expect(trimRange(rangeFor({ from: '9027-01-01', to: '1027-01-01' }, term.to), term)).toEqual(
    term,
  );
  expect(trimRange({ from: '2001-01-01', to: '2009-01-01' }, term)).toEqual({
    from: '2009-01-01',
    to: '2009-01-01',
  });
});

test('the roster sorts a student with no attempts as least active, and last by accuracy', () => {
  const roster = [
    ['Zoë', 9, 1],
    ['asha', 4, 2],
    ['New', null, null],
  ].map(([displayName, score, lastActiveAt]) => ({
    displayName,
    activity: { recent: score ? scoring(score) : [], lastActiveAt },
  }));
  const names = (order) => String(sortRoster(roster, order).map((one) => one.displayName));
  expect(['name', 'leastAccurate', 'mostAccurate', 'leastActive'].map(names)).toEqual([
    'asha,New,Zoë',
    'asha,Zoë,New',
    'Zoë,asha,New',
    'New,Zoë,asha',
  ]);
});

test('a search ignores case, accents, apostrophes and the order of words', () => {
  const find = (typed) => matching(['Zoë O’Neil', 'रिया शाह'], typed, String);
  expect([" o'neil  ZOE", 'रिया', '.*'].map(find)).toEqual([['Zoë O’Neil'], ['रिया शाह'], []]);
});

test('every time zone on offer is one that the server knows', () => {
  expect(describeZone('Asia/Kolkata')).toBe('Kolkata (UTC+05:30)');
  for (const { name } of zoneChoices()) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone: name })).not.toThrow();
  }
});
