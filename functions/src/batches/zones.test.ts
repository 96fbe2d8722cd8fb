import fc from 'fast-check';

import { dayOf } from '../../../src/domain/calendar';
import { instantOf, wallTimeOf, zoneAt } from './zones';

const now = Date.UTC(2024, 5);
const names = [
  'Asia/Kathmandu',
  'Europe/London',
  'America/St_Johns',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Chatham',
];

it('finds a clock change that falls on the half hour', () => {
  expect(zoneAt('Australia/Adelaide', now).offsets).toContainEqual({
    from: Date.parse('2024-10-05T16:30Z'),
    minutes: 630,
  });
});

it.each(names)('gives the days of %s from two years back to ten ahead', (name) => {
  const zone = zoneAt(name, now);
  const { format } = new Intl.DateTimeFormat('sv', { timeZone: name });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2022, 5), max: Date.UTC(2034, 5) }), (at) => {
      expect(dayOf(at, zone)).toBe(format(at));
    }),
  );
  for (const { from } of zone.offsets.slice(1)) {
    expect(wallTimeOf(from, zone) - wallTimeOf(from - 1, zone)).not.toBe(1);
  }
});

it.each([
  ['2024-03-09T02:30:15.250Z', '2024-03-09T07:30:15.250Z'],
  ['2024-03-10T02:30Z', '2024-03-10T07:30Z'],
  ['2024-03-11T02:30Z', '2024-03-11T06:30Z'],
  ['2024-11-03T01:30Z', '2024-11-03T05:30Z'],
])('takes %s on a wall in New York for %s', (wall, instant) => {
  expect(instantOf(Date.parse(wall), zoneAt('America/New_York', now))).toBe(Date.parse(instant));
});
