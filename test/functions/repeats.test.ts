import { planWith } from '../../dev/builders';
import { read } from '../../functions/src/core/refs';
import { DAY, HOUR } from '../../src/domain/calendar';
import { classOf, docs, make } from './support/school';
import { calendarOf, tasksOf } from './support/tasks';

// 16:00 in London, ten days before its clocks went forward. Long past, so that the runs of the
// schedule here find no other test's series due.
const at = Date.parse('2021-03-18T16:00Z');
const timeZone = 'Europe/London';

const clockOf = (instant, zone = timeZone) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone: zone, timeStyle: 'short' });
const occurrencesOf = async (series) => (await tasksOf(series)).map((task) => task.occurrence);
const upTo = (last) => [...Array(last + 1).keys()];

const started = [];
afterEach(() => Promise.all(started.splice(0).map((id) => docs.series(id).delete())));

async function repeating(teacher, batches, given = {}) {
  const form = { at, dueAt: at + 4 * HOUR, repeat: 'daily', ...given };
  const series = await make.publish(teacher, batches, form);
  started.push(series.seriesId);
  return series;
}

const londonClass = (names = []) => classOf(names, { at, timeZone });

it('makes repeats seven days ahead, each with questions of its own', async () => {
  const { teacher, batch } = await londonClass();
  const series = await repeating(teacher, [batch]);
  const papers = await Promise.all(series.taskIds.map(make.questions));

  expect(await occurrencesOf(series)).toEqual(upTo(7));
  expect(new Set(papers.map((paper) => JSON.stringify(paper))).size).toBe(8);
});

it('makes each repeat once and at the same local time, run twice or after three days down', async () => {
  const { teacher, batch } = await londonClass();
  const series = await repeating(teacher, [batch]);
  await Promise.all([make.schedule(at + DAY), make.schedule(at + DAY)]);
  expect(await occurrencesOf(series)).toEqual(upTo(8));

  await make.schedule(at + 5 * DAY);
  const tasks = await tasksOf(series);
  await make.schedule(at + 5 * DAY);
  await make.schedule(at + 2 * DAY);

  expect(await tasksOf(series)).toEqual(tasks);
  expect(
    tasks.map((task) => [task.occurrence, clockOf(task.opensAt), clockOf(task.dueAt)]),
  ).toEqual(upTo(12).map((occurrence) => [occurrence, '16:00', '20:00']));
  expect(tasks[10].opensAt - tasks[9].opensAt).toBe(23 * HOUR);
  expect((await calendarOf(batch)).map(({ taskId }) => taskId)).toEqual(tasks.map(({ id }) => id));
});

it('repeats weekly up to and including the end date', async () => {
  const { teacher, batch } = await londonClass();
  const series = await repeating(teacher, [batch], { repeat: 'weekly', repeatUntil: '2021-04-01' });
  await make.schedule(at + 60 * DAY);

  expect((await tasksOf(series)).map(({ dueDay }) => dueDay)).toEqual([
    '2021-03-18',
    '2021-03-25',
    '2021-04-01',
  ]);
  expect(await read(docs.series(series.seriesId))).toMatchObject({
    status: 'published',
    nextRunAt: null,
  });
});

it('parts two batches when the clocks change for only one', async () => {
  const { teacher, batch: london } = await londonClass();
  const pune = await make.batch(teacher, { at });
  const series = await repeating(teacher, [london, pune], { repeat: 'weekly', dueAt: at + HOUR });
  await make.schedule(at + 7 * DAY);

  expect(await tasksOf(series)).toMatchObject([
    { opensAt: at, batchIds: [london.id, pune.id] },
    { opensAt: at + 7 * DAY, batchIds: [london.id, pune.id] },
    { opensAt: at + 14 * DAY - HOUR, batchIds: [london.id] },
    { opensAt: at + 14 * DAY, batchIds: [pune.id] },
  ]);
});

it('keeps the local time for later repeats when a batch changes zone', async () => {
  const { teacher, batch } = await londonClass();
  const series = await repeating(teacher, [batch], { repeat: 'weekly' });
  await make.call(
    teacher,
    'updateBatch',
    { batchId: batch.id, timeZone: 'Asia/Kathmandu' },
    { at },
  );
  await make.schedule(at + 7 * DAY);

  expect(clockOf((await tasksOf(series))[2].opensAt, 'Asia/Kathmandu')).toBe('16:00');
});

it('makes a week for many batches with a plan each, in several transactions', async () => {
  const teacher = await make.teacher();
  const batches = [];
  while (batches.length < 10) batches.push(await make.batch(teacher));
  const plans = batches.map(({ id }, index) => [id, planWith({ questionCount: 5 + index })]);
  const series = await repeating(teacher, batches, { batchPlans: Object.fromEntries(plans) });
  expect(series.taskIds).toHaveLength(80);

  await make.call(teacher, 'closeTask', { seriesId: series.seriesId }, { at });
  expect(await tasksOf(series)).toMatchObject(Array(10).fill({ status: 'closed' }));
});

it('closes what has opened, withdraws the rest and makes no more', async () => {
  const { teacher, batch } = await londonClass();
  const { seriesId, taskIds } = await repeating(teacher, [batch]);
  const closedAt = at + DAY + HOUR;
  await make.call(teacher, 'closeTask', { seriesId }, { at: closedAt });
  await make.schedule(at + 9 * DAY);

  expect(await tasksOf({ seriesId })).toMatchObject(Array(2).fill({ status: 'closed', closedAt }));
  expect(await calendarOf(batch)).toMatchObject([{ closedAt }, { closedAt }]);
  expect(await read(docs.questionSet(taskIds[2]))).toBeUndefined();
  expect(await read(docs.series(seriesId))).toMatchObject({ status: 'closed', nextRunAt: null });
});

it('skips one withdrawn repeat for good, and goes on', async () => {
  const { teacher, batch } = await londonClass();
  const { seriesId, taskIds } = await repeating(teacher, [batch]);
  const skip = () => make.call(teacher, 'closeTask', { seriesId, taskId: taskIds[7] }, { at });
  await skip();
  await skip();
  await make.schedule(at + DAY);

  expect(await occurrencesOf({ seriesId })).toEqual([...upTo(6), 8]);
  expect((await read(docs.series(seriesId))).status).toBe('published');
});

it('stops for an archived batch, even once restored, and goes on for the other', async () => {
  const { teacher, batch } = await londonClass();
  const other = await make.batch(teacher, { at, timeZone });
  const series = await repeating(teacher, [batch, other]);
  for (const archived of [true, false]) {
    await make.call(teacher, 'updateBatch', { batchId: batch.id, archived }, { at: at + HOUR });
  }
  await make.schedule(at + DAY);

  expect((await tasksOf(series)).map(({ audience }) => audience)).toEqual([
    [batch.id, other.id],
    ...Array(8).fill([other.id]),
  ]);
  expect(await calendarOf(batch)).toHaveLength(1);
  expect(await calendarOf(other)).toHaveLength(9);
});

it('leaves removed children out of later repeats, and stops when none is left', async () => {
  const {
    teacher,
    batch,
    students: [riya, omar],
  } = await londonClass(['Riya', 'Omar']);
  const series = await repeating(teacher, [batch], { studentIds: [riya.uid, omar.uid] });
  for (const [index, { uid }] of [riya, omar].entries()) {
    await make.call(teacher, 'removeStudent', { batchId: batch.id, studentId: uid }, { at });
    await make.schedule(at + (index + 1) * DAY);
  }

  expect((await tasksOf(series)).at(-1)).toMatchObject({ occurrence: 8, studentIds: [omar.uid] });
  expect((await read(docs.series(series.seriesId))).nextRunAt).toBeNull();
});

it('goes past a page of broken series to a sound one, and reports them', async () => {
  const { teacher, batch } = await londonClass();
  const series = await repeating(teacher, [batch]);
  const sound = await read(docs.series(series.seriesId));
  const form = { ...sound.form, plan: planWith({ digits: 99 }) };
  const ids = upTo(29).map((index) => `${sound.id}-${index}`);
  started.push(...ids);
  await Promise.all(ids.map((id) => docs.series(id).set({ ...sound, id, form, nextRunAt: at })));

  await expect(make.schedule(at + DAY)).rejects.toHaveProperty('errors.length', 30);
  expect(await occurrencesOf(series)).toEqual(upTo(8));
});
