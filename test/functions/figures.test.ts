import fc from 'fast-check';

import { planWith } from '../../dev/builders';
import { practiceUpload, taskUpload } from '../../dev/drills';
import { DAY, HOUR, MINUTE } from '../../src/domain/calendar';
import {
  everyStudent,
  needingAttention,
  registerFigures,
  registerTrend,
} from '../../src/domain/figures/analytics';
import { lastDays, monthsOf } from '../../src/domain/figures/range';
import { recentAccuracy } from '../../src/domain/figures/roster';
import { db } from '../support/backend';
import { rawFigures } from './support/rawFigures';
import { openAnalytics } from './support/register';
import { classOf, docs, make, outcomeOf } from './support/school';
import { drill } from './support/scores';

// The fortnight from here crosses a month's end, and New York's change of clocks.
const START = Date.parse('2025-10-26T04:00:00Z');
const fortnight = { from: '2025-10-25', to: '2025-11-10' };

const rounded = (figures) =>
  JSON.parse(JSON.stringify(figures), (_, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );

const byStudent = (register) =>
  Object.fromEntries(
    everyStudent(register).map(({ student, missed, concerns, gain, ...figures }) => [
      student.studentId,
      {
        ...figures,
        missed: missed.length,
        reasons: concerns.map(({ reason }) => reason),
        gain: gain?.in ?? null,
        rosterAccuracy: recentAccuracy(student),
        lastActiveAt: student.activity.lastActiveAt,
        byOperation: student.activity.byOperation,
      },
    ]),
  );

const event = (weight, does, parts = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), who: fc.nat(11), which: fc.nat(11), ...parts }),
});
const effort = {
  right: fc.nat(12),
  reached: fc.nat(30),
  msEach: fc.integer({ min: 1000, max: 3500 }),
  hoursOffline: fc.constantFrom(0, 0, 0, 30),
};
const histories = fc.array(
  fc.oneof(
    event(14, 'practise', effort),
    event(20, 'handIn', effort),
    event(9, 'publish', { hours: fc.constantFrom(3, 20, 50, 900), wait: fc.constantFrom(0, 0, 9) }),
    event(2, 'close'),
    event(1, 'join'),
    event(1, 'move'),
    event(1, 'leaveOrReturn'),
  ),
  { minLength: 60, maxLength: 60 },
);

/** Plays a history, an event every five hours, in two batches of one teacher and one of another. */
async function play(history, timeZone) {
  const options = { at: START, timeZone };
  const { teacher, batch, students } = await classOf(['Asha', 'Bala', 'Chen'], options);
  const second = await make.batch(teacher, options);
  const rival = await classOf([], options);
  await make.call(students[0], 'joinAnotherBatch', { code: rival.batch.code }, options);
  const tasks = [];

  for (const [step, { does, who, which, ...given }] of history.entries()) {
    const at = START + (step + 1) * (5 * HOUR + MINUTE);
    const student = students[who % students.length];
    const task = tasks.at(-1 - (which % 3));
    const seat = { batchId: batch.id, studentId: student.uid };
    const plan = planWith({ operations: ['add', 'multiply'], questionCount: 5 + which });
    // Everyone speeds up, so that some are found to be improving.
    const msEach = Math.round(given.msEach * (1 - step / 80));
    const work = { ...given, msEach, at: at - given.hoursOffline * HOUR, receivedAt: at };
    const send = ({ answers, ...upload }) =>
      drill.send(student, {
        ...upload,
        answers: answers.map((one, n) => (n < given.reached ? one : { given: null, ms: 0 })),
      });
    const actions = {
      practise: () => send(practiceUpload({ plan, ...work })),
      handIn: async () =>
        task && send(taskUpload(task.taskId, await make.questions(task.taskId), work)),
      async publish() {
        const [by, ...batches] =
          who === 0 ? [rival.teacher, rival.batch] : [teacher, batch, ...(who > 6 ? [second] : [])];
        const opensAt = at + given.wait * HOUR;
        const form = {
          plan,
          opensAt,
          dueAt: opensAt + given.hours * HOUR,
          kind: which % 4 ? 'practice' : 'test',
          studentIds: who === 1 || who === 2 ? [student.uid] : null,
        };
        tasks.push({ by, ...(await make.publish(by, batches, { at, ...form })) });
      },
      close: async () =>
        task &&
        make.call(task.by, 'closeTask', { seriesId: task.seriesId, taskId: task.taskId }, { at }),
      join: async () => students.push(await make.student(batch, { at })),
      move: () => make.call(teacher, 'moveStudent', { ...seat, toBatchId: second.id }, { at }),
      async leaveOrReturn() {
        await make.call(teacher, 'removeStudent', seat, { at });
        if (which % 2) await make.call(student, 'joinAnotherBatch', { code: batch.code }, { at });
      },
    };
    // A refusal, such as a second go at a test, is part of a history too.
    await outcomeOf(actions[does]());
  }
  return { teacher, batches: [batch, second], now: START + 303 * HOUR };
}

test('every figure from the roll-ups equals the one worked out from the raw attempts', async () => {
  const seen = new Set();
  async function holds(history, timeZone) {
    const { teacher, batches, now } = await play(history, timeZone);
    const ranges = [fortnight, lastDays(7, '2025-11-07'), lastDays(3, '2025-10-31')];
    for (const batch of batches) {
      const raw = await rawFigures(teacher, batch, timeZone, now);
      for (const range of ranges) {
        const { register } = await openAnalytics(batch, range, now);
        expect(rounded(registerFigures(register))).toEqual(rounded(raw.batch(range)));
        expect(rounded(byStudent(register))).toEqual(rounded(raw.students(range)));
        for (const { from, to, ...figures } of registerTrend(register).periods) {
          expect(rounded(figures)).toEqual(rounded(raw.batch(range, { from, to })));
        }
        for (const { reasons, gain } of Object.values(raw.students(range))) {
          for (const finding of [...reasons, gain && 'improving']) seen.add(finding);
        }
      }
    }
  }
  const zones = fc.constantFrom('Asia/Kolkata', 'America/New_York');
  await fc.assert(fc.asyncProperty(histories, zones, holds), {
    numRuns: 4,
    unbiased: true,
    endOnFailure: true,
  });
  expect([...seen]).toEqual(expect.arrayContaining(['accuracy', 'missed', 'improving']));
}, 180_000);

test('one of five children does a task perfectly three times: 1/5 done, mean 100%', async () => {
  const { teacher, batch, students } = await classOf([...'ABCDE'], { at: START });
  const { taskId } = await make.publish(teacher, [batch], { at: START });
  for (const hour of [1, 2, 3]) await drill.task(students[0], taskId, { at: START + hour * HOUR });

  const { register } = await openAnalytics(batch, lastDays(1, '2025-10-26'), START + 4 * HOUR);
  expect(registerFigures(register)).toEqual({
    attempts: 3,
    accuracy: 1,
    msPerQuestion: 3000,
    consistency: 100,
    completion: { done: 1, of: 5 },
  });
});

test('a child who joins after 20 due dates has missed none', async () => {
  const { teacher, batch } = await classOf(['Early'], { at: START });
  for (let day = 0; day < 20; day++)
    await make.publish(teacher, [batch], { at: START + day * DAY });
  await make.student(batch, { displayName: 'Newcomer', at: START + 21 * DAY });

  const { register } = await openAnalytics(batch, lastDays(30, '2025-11-17'), START + 22 * DAY);
  const students = everyStudent(register);
  expect(students[1]).toMatchObject({ missed: [], completion: { done: 0, of: 0 } });
  expect(needingAttention(students)).toMatchObject([
    { student: { displayName: 'Early' }, concerns: [{ reason: 'missed', count: 20 }] },
  ]);
});

test('for 30 students a month reads at most 150 documents and a year 600, whatever came before', async () => {
  const [now, today] = [Date.parse('2026-03-15T12:00:00Z'), '2026-03-15'];
  const { teacher, batch, students } = await classOf(Array(30).fill('Asha'), { at: now - DAY });
  const { taskId } = await make.publish(teacher, [batch], { at: now - DAY });
  await Promise.all(students.map((student) => drill.task(student, taskId, { at: now })));

  // However much work a month holds, it is one document for each student and one calendar.
  async function fillMonths(days) {
    const writer = db.bulkWriter({ throttling: false });
    for (const month of monthsOf(lastDays(days, '2026-02-28'))) {
      writer.set(docs.calendar(batch.id).doc(month), { month, tasks: {} });
      for (const { uid } of students) {
        writer.set(docs.month(batch.id, uid, month), { studentId: uid, month });
      }
    }
    await writer.close();
  }
  const cost = async (days) => (await openAnalytics(batch, lastDays(days, today), now)).documents;

  await fillMonths(365);
  const [month, year] = [await cost(31), await cost(365)];
  expect(month).toBeLessThanOrEqual(150);
  expect(year).toBeLessThanOrEqual(600);
  await fillMonths(2 * 365);
  expect([await cost(31), await cost(365)]).toEqual([month, year]);
});
