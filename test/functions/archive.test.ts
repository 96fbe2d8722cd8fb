import { archiveEvents } from '../../functions/src/board/archive';
import { carryBoards } from '../../functions/src/board/carry';
import { readAll } from '../../functions/src/core/refs';
import { HOUR } from '../../src/domain/calendar';
import { db } from '../support/backend';
import { classOf, docs } from './support/school';
import {
  addBareEvents,
  archiveCarriedEvents,
  boardOf,
  carry,
  carryAndArchiveEvents,
  drill,
  eventsOf,
} from './support/scores';

let batch;
let riya;
let dev;

beforeEach(async () => {
  const school = await classOf(['Riya', 'Dev']);
  batch = school.batch;
  [riya, dev] = school.students;
});

const readUnarchivedEvents = () => readAll(docs.pointEvents(batch.id));

test('archiving leaves the ranking unchanged', async () => {
  await drill.practice(riya, { right: 4 });
  await drill.practice(dev, { right: 8 });
  const expectedRanking = await boardOf(batch);
  await carryAndArchiveEvents(batch);
  expect(await boardOf(batch)).toEqual(expectedRanking);
});

test('archiving preserves every field of more than one page of events', async () => {
  await addBareEvents(batch, riya, 1010);
  const expectedEvents = await eventsOf(batch);
  await carryAndArchiveEvents(batch);
  expect(await readUnarchivedEvents()).toEqual([]);
  expect(await eventsOf(batch)).toEqual(expectedEvents);
});

test('archiving writes one document for each student and week', async () => {
  await addBareEvents(batch, riya, 2, { week: '2020-01-06' });
  await addBareEvents(batch, riya, 2, { week: '2020-01-13' });
  await addBareEvents(batch, dev, 2, { week: '2020-01-06' });
  await carryAndArchiveEvents(batch);
  const archiveRefs = await docs.pointArchives(batch.id).listDocuments();
  expect(new Set(archiveRefs.map(({ id }) => id))).toEqual(
    new Set([`${riya.uid}_2020-01-06`, `${riya.uid}_2020-01-13`, `${dev.uid}_2020-01-06`]),
  );
});

test('an event that is not carried is not archived', async () => {
  await addBareEvents(batch, riya, 1, { at: Date.UTC(2020, 0, 6) });
  await carry(batch);
  await addBareEvents(batch, dev, 1, { at: Date.UTC(2020, 0, 7) });
  await archiveCarriedEvents(batch);
  expect(await readUnarchivedEvents()).toMatchObject([{ studentId: dev.uid }]);
});

test.each([
  ['2020-01-14T23:59Z', 1],
  ['2020-01-15T00:00Z', 0],
])("at %s, %i of the previous Sunday's events remain unarchived", async (time, expectedCount) => {
  await addBareEvents(batch, riya, 1, { at: Date.parse('2020-01-12T23:59Z') });
  await carry(batch);
  await archiveEvents({ db, now: Date.parse(time) }, batch.id);
  expect(await readUnarchivedEvents()).toHaveLength(expectedCount);
});

test('concurrent runs archive each event once', async () => {
  await addBareEvents(batch, riya, 5);
  const expectedEvents = await eventsOf(batch);
  await carry(batch);
  await Promise.all([archiveCarriedEvents(batch), archiveCarriedEvents(batch)]);
  expect(await readUnarchivedEvents()).toEqual([]);
  expect(await eventsOf(batch)).toEqual(expectedEvents);
});

test("the schedule archives a batch's old events after its next event", async () => {
  await addBareEvents(batch, riya, 3, { at: Date.UTC(2020, 0, 6) });
  await addBareEvents(batch, dev, 1);
  await carryBoards({ db, now: Date.now() + HOUR });
  expect(await readUnarchivedEvents()).toMatchObject([{ studentId: dev.uid }]);
});
