import { zoneAt } from '../batches/zones';
import { firstTimetable, nextSlot } from './timetable';

it('keeps the length of a task that falls wholly in the hour that a clock change skips', () => {
  const [opensAt, dueAt] = ['2024-03-30T01:30Z', '2024-03-30T02:00Z'].map(Date.parse);
  const form = { opensAt, dueAt, repeat: 'daily', repeatUntil: null };
  const zone = zoneAt('Europe/London', opensAt);

  expect(nextSlot(form, { ...firstTimetable(form, { id: 'b', zone }), next: 1 }, zone)).toEqual({
    occurrence: 1,
    opensAt: Date.parse('2024-03-31T01:30Z'),
    dueAt: Date.parse('2024-03-31T02:00Z'),
    dueDay: '2024-03-31',
  });
});
