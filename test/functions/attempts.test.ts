import { planWith } from '../../dev/builders';
import { practiceUpload, taskUpload } from '../../dev/drills';
import { read, readAll } from '../../functions/src/core/refs';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/calendar';
import { decodeMonth } from '../../src/domain/model/monthEncoding';
import { classOf, docs, make, outcomeOf } from './support/school';
import { activityOf, drill, paidIn, pointsOn, progressOf } from './support/scores';

const at = Date.parse('2026-03-30T09:00+05:30');

async function classWithTask(form = {}, names = ['Riya']) {
  const school = await classOf(names, { at });
  const task = await make.publish(school.teacher, [school.batch], { at, ...form });
  return {
    ...school,
    ...task,
    riya: school.students[0],
    questions: await make.questions(task.taskId),
  };
}

describe('marking', () => {
  test('4 of 10 on a test is 40% and 14 points, in every roll-up', async () => {
    const { teacher, batch, riya, taskId } = await classWithTask({
      kind: 'test',
      dueAt: at + 3 * DAY,
    });
    const given = ({ index, answer }) => (index < 4 ? answer : null);
    const attempt = await drill.task(riya, taskId, { given, at: at + HOUR });

    expect(attempt).toMatchObject({
      accuracy: 0.4,
      points: 14,
      late: false,
      flagged: false,
      teacherIds: [teacher.uid],
    });
    expect(await read(docs.attempt(attempt.id))).toEqual(attempt);
    expect(await pointsOn(batch)).toEqual(['Riya 14']);
    expect(await progressOf(riya)).toMatchObject({ points: 14, drills: 1 });
    expect(await readAll(docs.badges(riya.uid))).toMatchObject([{ code: 'first_test' }]);
    expect(await read(docs.result(taskId, riya.uid))).toMatchObject({
      best: { missed: [4, 5, 6, 7, 8, 9] },
    });
    expect(await activityOf(batch, riya)).toMatchObject({
      lastActiveAt: at + HOUR,
      byOperation: { add: { correct: 4, total: 10 } },
    });
    const months = await readAll(docs.months(batch.id));
    expect(months.map((stored) => ({ ...stored, ...decodeMonth(stored) }))).toMatchObject([
      { month: '2026-03', lines: [{ attemptId: attempt.id, day: '2026-03-30' }] },
      { month: '2026-04', done: { [taskId]: { correct: 4, total: 10, late: false } } },
    ]);
    const own = await read(docs.ownMastery(riya.uid));
    expect(own.mastery.work).toHaveLength(1);
    expect(await read(docs.batchMastery(batch.id, riya.uid))).toEqual(own);
  });

  test('free practice is checked against its settings, and only a sprint may stop short', async () => {
    const [riya] = (await classOf(['Riya'])).students;
    const upload = practiceUpload();
    const { source, answers } = upload;
    const short = { questions: source.questions.slice(0, 4) };
    const send = (changed, rest = {}) =>
      drill.send(riya, { ...upload, source: { ...source, ...changed }, ...rest });

    expect(await outcomeOf(send({ plan: planWith({ digits: 6 }) }))).toBe('malformed');
    expect(await outcomeOf(send({}, { answers: answers.slice(1) }))).toBe('malformed');
    expect(await outcomeOf(send(short, { answers: answers.slice(0, 4) }))).toBe('malformed');
    expect((await progressOf(riya)).drills).toBe(0);

    const rushed = answers.slice(0, 4).map(({ given }) => ({ given, ms: 20.5, cutOff: null }));
    expect(await send({ ...short, sprint: true }, { answers: rushed, points: 999 })).toMatchObject({
      total: 4,
      points: 2,
      flagged: true,
    });
  });

  test("a task is seen by its own teacher, and free practice by all the student's teachers", async () => {
    const { teacher, batch, riya, taskId } = await classWithTask();
    const other = await classOf([], { at });
    await make.call(riya, 'joinAnotherBatch', { code: other.batch.code }, { at });

    expect((await drill.task(riya, taskId, { at })).teacherIds).toEqual([teacher.uid]);
    expect(await activityOf(other.batch, riya)).toMatchObject({
      attempts: 0,
      streak: { length: 1 },
    });
    expect(await read(docs.batchMastery(other.batch.id, riya.uid))).toBeUndefined();

    expect((await drill.practice(riya, { at })).teacherIds).toEqual([
      teacher.uid,
      other.teacher.uid,
    ]);
    expect([await pointsOn(batch), await pointsOn(other.batch)]).toEqual([['Riya 25'], ['Riya 5']]);
    expect((await progressOf(riya)).points).toBe(25);
  });
});

describe('exactly once', () => {
  test('one clientId sent ten times at once pays once, and is answered even after closing', async () => {
    const { teacher, batch, riya, seriesId, taskId, questions } = await classWithTask({
      kind: 'test',
    });
    const upload = taskUpload(taskId, questions, { at });
    const replies = await Promise.all(Array.from({ length: 10 }, () => drill.send(riya, upload)));
    await make.call(teacher, 'closeTask', { seriesId }, { at: at + HOUR });

    expect(replies).toEqual(Array(10).fill(await drill.send(riya, upload, at + DAY)));
    expect(await paidIn(batch)).toEqual({ correct: 10, completion: 10 });
  });

  test('two devices on one test make one attempt', async () => {
    const { riya, taskId } = await classWithTask({ kind: 'test' });
    const outcomes = await Promise.all(
      [4, 9].map((right) => outcomeOf(drill.task(riya, taskId, { right, at }))),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'test-taken']);
    expect((await progressOf(riya)).drills).toBe(1);
  });

  test("another student's clientId reveals and overwrites nothing", async () => {
    const [riya, dev] = (await classOf(['Riya', 'Dev'])).students;
    const attempt = await drill.practice(riya);
    expect(await outcomeOf(drill.practice(dev, { clientId: attempt.id, right: 1 }))).toBe(
      'malformed',
    );
    expect(await read(docs.attempt(attempt.id))).toEqual(attempt);
    expect((await progressOf(dev)).drills).toBe(0);
  });
});

describe('time', () => {
  const dueAt = at + DAY;
  const now = at + 3 * DAY;
  let school;
  beforeAll(async () => {
    school = await classWithTask({ dueAt });
  });

  test.each([
    ['offline before the due date', { finishedAt: dueAt - HOUR }, dueAt - HOUR],
    ['at the last moment, on a slow line', { finishedAt: dueAt, sentAt: now - 5 * SECOND }, dueAt],
    ['after the due date', { finishedAt: dueAt + 1 }, dueAt + 1],
    ['on a clock that is a day fast', { finishedAt: dueAt + HOUR, sentAt: now + DAY }, at + HOUR],
    ['on a clock that is a day slow', { finishedAt: at + HOUR, sentAt: now - DAY }, dueAt + HOUR],
    [
      'before a server time it had seen',
      { finishedAt: at, lastServerTime: now - HOUR },
      now - HOUR,
    ],
    ['in the future', { finishedAt: now + DAY, lastServerTime: now + DAY }, now],
  ])('work finished %s', async (_, claim, finishedAt) => {
    const { riya, taskId, questions } = school;
    const upload = { ...taskUpload(taskId, questions, { at: now }), ...claim };
    expect(await drill.send(riya, upload, now)).toMatchObject({
      finishedAt,
      receivedAt: now,
      late: finishedAt > dueAt,
    });
  });

  test('a finish time is believed for seven days', async () => {
    const attempt = await drill.task(school.riya, school.taskId, { at, receivedAt: at + 9 * DAY });
    expect(attempt).toMatchObject({ finishedAt: at + 2 * DAY, late: true });
  });

  test('practice done a little early counts, while an unopened test gives nothing away', async () => {
    const { teacher, batch, riya, taskId } = await classWithTask({ opensAt: at + HOUR });
    const test = await make.publish(teacher, [batch], { at, opensAt: at + HOUR, kind: 'test' });
    expect(await drill.task(riya, taskId, { at })).toMatchObject({ points: 20, finishedAt: at });
    expect(await outcomeOf(drill.task(riya, test.taskId, { at }))).toBe('task-not-open');
  });

  test('a closed or withdrawn task accepts nothing new', async () => {
    const { teacher, riya, seriesId, taskIds, questions } = await classWithTask({
      repeat: 'daily',
    });
    await make.call(teacher, 'closeTask', { seriesId }, { at: at + HOUR });
    for (const taskId of taskIds.slice(0, 2)) {
      const upload = taskUpload(taskId, questions, { at, receivedAt: now });
      expect(await outcomeOf(drill.send(riya, upload))).toBe('task-closed');
    }
  });
});

describe('whose task', () => {
  test('not a stranger, a classmate left out, a later arrival or the teacher', async () => {
    const { teacher, batch, students, taskId } = await classWithTask({}, ['Riya', 'Dev']);
    const [riya, dev] = students;
    const forRiya = await make.publish(teacher, [batch], { at, studentIds: [riya.uid] });
    const [stranger] = (await classOf(['Sam'], { at })).students;
    const newcomer = await make.student(batch, { at: at + 2 * DAY });
    const outcome = (who, id) => outcomeOf(drill.task(who, id, { at: at + 3 * DAY }));

    expect(await outcome(stranger, taskId)).toBe('not-your-task');
    expect(await outcome(newcomer, taskId)).toBe('not-your-task');
    expect(await outcome(dev, forRiya.taskId)).toBe('not-your-task');
    expect(await outcome(teacher, taskId)).toBe('not-allowed');
    expect(await outcome(null, taskId)).toBe('signed-out');
    expect(await outcome(riya, forRiya.taskId)).toBe('accepted');
  });

  test('work finished before a removal is kept, and is on the board after a return', async () => {
    const { teacher, batch, riya, taskId } = await classWithTask();
    await make.call(
      teacher,
      'removeStudent',
      { batchId: batch.id, studentId: riya.uid },
      { at: at + HOUR },
    );
    const later = at + 2 * HOUR;

    expect(await drill.task(riya, taskId, { at: at + MINUTE, receivedAt: later })).toMatchObject({
      points: 20,
      teacherIds: [teacher.uid],
    });
    expect(await outcomeOf(drill.task(riya, taskId, { at: later }))).toBe('not-your-task');
    expect((await drill.practice(riya, { at: later })).teacherIds).toEqual([]);
    expect(await pointsOn(batch)).toEqual([]);

    await make.call(riya, 'joinAnotherBatch', { code: batch.code }, { at: at + DAY });
    expect(await pointsOn(batch)).toEqual(['Riya 20']);
  });

  test('work queued before a password reset waits for the next sign-in', async () => {
    const { teacher, batch, students } = await classOf(['Riya'], { at });
    const [riya] = students;
    const upload = practiceUpload();
    await make.call(teacher, 'resetStudentPassword', { batchId: batch.id, studentId: riya.uid });
    const send = (authTime) => outcomeOf(make.call(riya, 'submitAttempt', upload, { authTime }));
    expect(await send(at / SECOND)).toBe('signed-out');
    expect(await send((Date.now() + MINUTE) / SECOND)).toBe('accepted');
  });
});
