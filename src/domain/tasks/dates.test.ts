import fc from 'fast-check';

import { DAY, MINUTE } from '../calendar';
import { repeats } from '../model/task';
import { startingDates, taskCount, usualEnd, withDates, withFreshDates } from './dates';
import { describeDates } from './wording';

const at = (local) => new Date(local).getTime();
const now = at('2027-01-07T10:15:42');
const start = startingDates(now);

test('the due date follows the repeat until the teacher sets it', () => {
  expect(start).toMatchObject({ opensAt: at('2027-01-07T10:15'), dueAt: at('2027-01-08T21:00') });
  expect(withDates(start, { repeat: 'daily' }).dueAt).toBe(at('2027-01-07T21:00'));
  expect(withDates(start, { repeat: 'weekly' }).dueAt).toBe(at('2027-01-13T21:00'));
  const own = withDates(start, { dueAt: at('2027-01-09T08:00') });
  expect(withDates(own, { repeat: 'daily' }).dueAt).toBe(own.dueAt);
});

test('daily homework set in the evening is due the next day', () => {
  const evening = startingDates(at('2027-01-07T20:30'));
  expect(withDates(evening, { repeat: 'daily' }).dueAt).toBe(at('2027-01-08T21:00'));
});

test('a week of homework is spelled out, and its end goes with the repeat', () => {
  const daily = withDates(start, { repeat: 'daily' });
  const week = withDates(daily, { repeatUntil: usualEnd(daily) });
  expect(describeDates(week, now)).toBe(
    '7 tasks, one every day from Thu 7 Jan to Wed 13 Jan. Each has new questions, opens at 10:15 am and is due at 9:00 pm that day.',
  );
  expect(taskCount(withDates(week, { repeat: 'weekly' }))).toBe(4);
  expect(withDates(week, { repeat: 'none' }).repeatUntil).toBeNull();
});

test('a copy of homework opens at once, and a copy of a sitting keeps its hour', () => {
  const homework = { ...start, opensAt: at('2026-11-02T18:00'), dueAt: at('2026-11-04T08:00') };
  expect(withFreshDates(homework, now)).toMatchObject({
    opensAt: start.opensAt,
    dueAt: at('2027-01-09T08:00'),
  });
  const sitting = { ...start, opensAt: at('2026-11-02T09:00'), dueAt: at('2026-11-02T09:30') };
  expect(withFreshDates(sitting, now)).toMatchObject({
    opensAt: at('2027-01-08T09:00'),
    dueAt: at('2027-01-08T09:30'),
  });
});

test('any copy is due in the future and makes as many tasks as its original', () => {
  const minutes = (most) =>
    fc.integer({ min: 1, max: most / MINUTE }).map((count) => count * MINUTE);
  fc.assert(
    fc.property(
      minutes(60 * DAY),
      minutes(9 * DAY),
      fc.constantFrom(...repeats),
      (age, length, repeat) => {
        const open = {
          ...start,
          repeat,
          opensAt: start.opensAt - age,
          dueAt: start.opensAt - age + length,
        };
        const original = withDates(open, { repeatUntil: usualEnd(open) });
        const copy = withFreshDates(original, now);
        expect(copy.dueAt).toBeGreaterThan(Math.max(now, copy.opensAt));
        expect(copy.opensAt).toBeGreaterThan(now - DAY);
        expect(taskCount(copy)).toBe(taskCount(original));
        if (repeat === 'weekly')
          expect(new Date(copy.opensAt).getDay()).toBe(new Date(open.opensAt).getDay());
      },
    ),
  );
});
