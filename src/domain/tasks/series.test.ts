import { DAY, HOUR } from '../calendar';
import { currentTasks, runningFirst, seriesStage } from './series';

const first = new Date('2027-01-04T08:00').getTime();
const series = {
  status: 'published',
  form: { opensAt: first, repeat: 'daily', repeatUntil: '2027-01-06' },
};
const tasks = [2, 2, 1, 1, 0, 0].map((occurrence) => {
  const opensAt = first + occurrence * DAY;
  return { occurrence, status: 'published', opensAt, dueAt: opensAt + 12 * HOUR };
});
const stageAt = (now) => seriesStage(series, currentTasks(tasks, now), now);

test('a series shows its latest repeat to have opened, for all its batches', () => {
  expect(currentTasks(tasks, first + DAY)).toEqual(tasks.slice(2, 4));
});

test('a series is open from its first task until its last is due', () => {
  const moments = [-1, 0, 13 * HOUR, 2 * DAY, 2 * DAY + 13 * HOUR];
  expect(moments.map((passed) => stageAt(first + passed)).join()).toBe(
    'scheduled,open,open,open,pastDue',
  );
});

test('an old series that still runs stays on top, once, and a closed one does not', () => {
  const [old, closed, recent, newest] = ['published', 'closed', 'published', 'published'].map(
    (status, createdAt) => ({ id: `s${createdAt}`, status, createdAt }),
  );
  expect(runningFirst([old, closed, recent, old], [newest, recent])).toEqual([recent, old, newest]);
});
