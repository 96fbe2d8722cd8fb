import fc from 'fast-check';

import { practiceUpload, taskUpload } from '../../dev/drills';
import { carryBoard, carryBoards } from '../../functions/src/board/carry';
import { read } from '../../functions/src/core/refs';
import { DAY, HOUR, MINUTE } from '../../src/domain/calendar';
import { decodeMonth } from '../../src/domain/model/monthEncoding';
import { db } from '../support/backend';
import { classOf, docs, make, outcomeOf } from './support/school';
import {
  activityOf,
  addBareEvents,
  boardOf,
  carry,
  drill,
  eventsOf,
  paidIn,
  pointsOn,
  progressOf,
} from './support/scores';

const monday = Date.parse('2026-03-02T00:00+05:30');
const sum = (values) => values.reduce((a, b) => a + b, 0);

async function riyasClass() {
  const school = await classOf(['Riya'], { at: monday - DAY, timeZone: 'Asia/Kolkata' });
  return { ...school, riya: school.students[0] };
}

test('in Kolkata, Monday 20:00 and Tuesday 05:00 make a streak of 2', async () => {
  const { batch, riya } = await riyasClass();
  for (const hours of [20, 29]) await drill.practice(riya, { at: monday + hours * HOUR });
  expect((await activityOf(batch, riya)).streak).toEqual({ length: 2, lastDay: '2026-03-03' });
});

test("points belong to the batch's week in which the drill ended", async () => {
  const { batch, riya } = await riyasClass();
  for (const at of [monday - 1, monday])
    await drill.practice(riya, { at, receivedAt: monday + DAY });
  expect((await eventsOf(batch)).map(({ week }) => week).sort()).toEqual([
    '2026-02-23',
    '2026-03-02',
  ]);
});

test('seven days with days 3 to 5 uploaded last pay one bonus', async () => {
  const { batch, riya } = await riyasClass();
  for (const day of [0, 1, 5, 6, 2, 3, 4, 4]) {
    await drill.practice(riya, { right: 0, at: monday + day * DAY, receivedAt: monday + 6 * DAY });
  }
  expect(await paidIn(batch)).toEqual({ correct: 0, streak: 20 });
  expect(Object.keys((await progressOf(riya)).badges)).toEqual(['streak_7']);
});

test('6, 9 and 7 on a practice task pay 9, 10 and 5, and only the best counts for ties', async () => {
  const { teacher, batch, riya } = await riyasClass();
  const { taskId } = await make.publish(teacher, [batch], { at: monday });
  for (const right of [6, 9, 7]) await drill.task(riya, taskId, { right, at: monday });
  expect(await paidIn(batch)).toEqual({ correct: 9, completion: 10, improvement: 5 });
  expect(await boardOf(batch)).toMatchObject([{ points: 24, accuracy: 0.9 }]);
  expect(await read(docs.result(taskId, riya.uid))).toMatchObject({
    attempts: 3,
    best: { correct: 9 },
  });
});

test('a batch joined between two tries sees the first as done, and counts the better one whole', async () => {
  const { teacher, batch, riya } = await riyasClass();
  const second = await make.batch(teacher, { at: monday });
  const { taskId } = await make.publish(teacher, [batch, second], { at: monday });
  await drill.task(riya, taskId, { right: 6, at: monday });
  await make.call(riya, 'joinAnotherBatch', { code: second.code }, { at: monday + HOUR });
  const { done } = decodeMonth(await read(docs.month(second.id, riya.uid, '2026-03')));
  expect(done).toEqual({ [taskId]: { correct: 6, total: 10, late: false } });

  await drill.task(riya, taskId, { right: 9, at: monday + 2 * HOUR });
  expect(await boardOf(second)).toMatchObject([{ accuracy: 0.9 }]);
});

test("free practice with 7 right pays 3, and a cap limits only a day's board points", async () => {
  const { teacher, batch, riya } = await riyasClass();
  await make.call(teacher, 'updateBatch', { batchId: batch.id, freePracticeCap: 4 });
  for (const day of [0, 1, 0, 0]) {
    const effort = { right: 7, at: monday + day * DAY, receivedAt: monday + DAY };
    expect((await drill.practice(riya, effort)).points).toBe(3);
  }
  expect(await pointsOn(batch)).toEqual(['Riya 7']);
  expect(sum((await eventsOf(batch)).map(({ total }) => total))).toBe(40);
  expect((await progressOf(riya)).points).toBe(12);
});

test('the schedule carries settled events, however many share a moment, and drops old weeks', async () => {
  const { batch, riya } = await riyasClass();
  await addBareEvents(batch, riya, 1010);
  await addBareEvents(batch, riya, 3, { week: '2199-01-07' });
  await carryBoards({ db, now: Date.now() + HOUR });
  expect((await read(docs.board(batch.id))).totals[riya.uid]).toEqual({
    allTime: { points: 1013, correct: 1013, total: 1013 },
    weeks: { '2199-01-07': { points: 3, correct: 3, total: 3 } },
  });
  expect(await pointsOn(batch)).toEqual(['Riya 1013']);
});

test('a carry skips no event that commits after a younger one', async () => {
  const { batch, riya } = await riyasClass();
  // Beyond the reach of the schedules that other tests run.
  const at = Date.UTC(2199, 0);
  await addBareEvents(batch, riya, 1, { at });
  await carryBoard({ db, now: at + MINUTE }, batch.id);
  await addBareEvents(batch, riya, 1, { at: at - 1 });
  expect(await pointsOn(batch)).toEqual(['Riya 2']);
});

test('in any order, with repeats and carries, the board is the sum of events and no bonus pays twice', async () => {
  const week = [0, 1, 2, 3, 4, 5, 6];
  const effort = (day, who) =>
    fc.record({ day, who, right: fc.nat(10), task: fc.constantFrom(0, 1, 2, null) });
  const efforts = fc.tuple(
    ...week.map((day) => effort(fc.constant(day), fc.constant(0))),
    ...week.map(() => effort(fc.nat(6), fc.nat(1))),
  );
  const everyEffort = [...Array(14).keys()];
  const steps = fc.shuffledSubarray([...everyEffort, ...everyEffort, 'carry', 'carry', 'carry'], {
    minLength: 24,
  });

  const holds = async (efforts, steps) => {
    const { teacher, batch, students } = await classOf(['Riya', 'Dev'], { at: monday });
    const tasks = [];
    for (const kind of ['practice', 'practice', 'test']) {
      const { taskId } = await make.publish(teacher, [batch], {
        at: monday,
        kind,
        dueAt: monday + 3 * DAY,
      });
      tasks.push({ taskId, questions: await make.questions(taskId) });
    }
    const uploads = efforts.map(({ day, right, task }) => {
      const done = { right, at: monday + day * DAY, receivedAt: monday + 6 * DAY };
      return task === null
        ? practiceUpload(done)
        : taskUpload(tasks[task].taskId, tasks[task].questions, done);
    });

    const accepted = new Set();
    for (const step of steps) {
      if (step === 'carry') await carry(batch);
      else if (
        (await outcomeOf(drill.send(students[efforts[step].who], uploads[step]))) !== 'test-taken'
      ) {
        accepted.add(efforts[step]);
      }
    }

    const [rows, events] = [await boardOf(batch), await eventsOf(batch)];
    for (const [who, student] of students.entries()) {
      const own = [...accepted].filter((one) => one.who === who);
      const free = own.filter(({ task }) => task === null).map(({ right }) => right);
      const tries = tasks
        .map((_, n) => own.filter(({ task }) => task === n))
        .filter(({ length }) => length);
      const bests = tries.map((some) => Math.max(...some.map(({ right }) => right)));
      const ownEvents = events.filter(({ studentId }) => studentId === student.uid);
      const paid = (why) =>
        sum(ownEvents.filter(({ reason }) => reason === why).map(({ amount }) => amount));
      const points = sum(ownEvents.map(({ amount }) => amount));
      const counted = [...free, ...bests];

      expect(rows.find(({ studentId }) => studentId === student.uid)).toMatchObject({
        points,
        accuracy: counted.length ? sum(counted) / (counted.length * 10) : null,
      });
      expect(await progressOf(student)).toMatchObject({ points, drills: own.length });
      expect(paid('correct')).toBe(sum(bests) + sum(free.map((right) => Math.floor(right / 2))));
      expect(paid('completion')).toBe(
        10 * tries.filter((some) => some.some(({ day }) => day <= 3)).length,
      );
      expect(paid('streak')).toBe(new Set(own.map(({ day }) => day)).size === 7 ? 20 : 0);
    }
  };
  await fc.assert(fc.asyncProperty(efforts, steps, holds), { numRuns: 5, endOnFailure: true });
});
