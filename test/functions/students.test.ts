import { drillsFor } from '../../dev/drills';
import { read, readAll } from '../../functions/src/core/refs';
import { HOUR, MINUTE } from '../../src/domain/calendar';
import { limits } from '../../src/domain/limits';
import { classOf, docs, make, outcomeOf } from './support/school';

const drill = drillsFor(make);
const at = Date.now() - HOUR;

async function riyasClass() {
  const {
    teacher,
    batch,
    students: [riya],
  } = await classOf(['Riya'], { at });
  const other = await make.batch(teacher, { at, timeZone: 'Asia/Dubai' });
  const act = (name, given = {}) =>
    make.call(teacher, name, { batchId: batch.id, studentId: riya.uid, ...given });
  return { teacher, batch, other, riya, act };
}

async function standingIn({ id }, { uid }) {
  return {
    count: (await read(docs.batch(id))).studentCount,
    active: (await read(docs.enrollment(id, uid)))?.active,
    rankedAs: (await read(docs.board(id))).names[uid],
  };
}
const present = { count: 1, active: true, rankedAs: 'Riya' };
const gone = { count: 0, active: false, rankedAs: undefined };

it('renames a student on every roster and board, and keeps the username', async () => {
  const { batch, other, riya, act } = await riyasClass();
  await make.call(riya, 'joinAnotherBatch', other);
  await act('renameStudent', { displayName: 'Riya S.' });
  const names = { displayName: 'Riya S.', username: riya.username };

  expect(await read(docs.user(riya.uid))).toMatchObject(names);
  for (const one of [batch, other]) {
    expect(await read(docs.enrollment(one.id, riya.uid))).toMatchObject(names);
    expect((await standingIn(one, riya)).rankedAs).toBe('Riya S.');
  }
});

describe('removeStudent', () => {
  it('frees the seat once, and leaves the account its free practice and queued work', async () => {
    const { teacher, batch, riya, act } = await riyasClass();
    const { taskId } = await make.publish(teacher, [batch], { at, studentIds: [riya.uid] });
    await act('removeStudent');
    await act('removeStudent');

    expect(await standingIn(batch, riya)).toEqual(gone);
    expect((await read(docs.user(riya.uid))).batchIds).toEqual([]);
    expect((await read(docs.task(taskId))).audience).toEqual([]);
    const queued = { at: at + 10 * MINUTE, receivedAt: Date.now() };
    expect(await drill.task(riya, taskId, queued)).toMatchObject({ correct: 10 });
    expect(await drill.practice(riya)).toMatchObject({ correct: 10, teacherIds: [] });
  });

  it("ends the teacher's say over the student", async () => {
    const { other, act } = await riyasClass();
    await act('removeStudent');

    expect(await outcomeOf(act('renameStudent', { displayName: 'X' }))).toBe('not-found');
    expect(await outcomeOf(act('resetStudentPassword'))).toBe('not-found');
    expect(await outcomeOf(act('moveStudent', { toBatchId: other.id }))).toBe('not-found');
  });

  it('gives the streak back to the zone of the batch joined before', async () => {
    const { other, riya, act } = await riyasClass();
    await make.call(riya, 'joinAnotherBatch', other);
    await act('removeStudent', { batchId: other.id });

    expect((await read(docs.user(riya.uid))).zone.name).toBe('Asia/Kolkata');
  });

  it('is undone by joining again, with the work done and the tasks set by name', async () => {
    const { teacher, batch, riya, act } = await riyasClass();
    const { taskId } = await make.publish(teacher, [batch], { at, studentIds: [riya.uid] });
    await drill.practice(riya);
    await act('removeStudent');
    await make.call(riya, 'joinAnotherBatch', batch);

    expect(await standingIn(batch, riya)).toEqual(present);
    expect((await read(docs.enrollment(batch.id, riya.uid))).activity.attempts).toBe(1);
    expect((await read(docs.task(taskId))).audience).toEqual([riya.uid]);
  });
});

describe('moveStudent', () => {
  it('moves the seat, the zone and the history, once', async () => {
    const { batch, other, riya, act } = await riyasClass();
    await drill.practice(riya);
    await act('moveStudent', { toBatchId: other.id });
    await act('moveStudent', { toBatchId: other.id });

    expect([await standingIn(batch, riya), await standingIn(other, riya)]).toEqual([gone, present]);
    expect(await read(docs.user(riya.uid))).toMatchObject({
      batchIds: [other.id],
      memberships: [{ leftAt: expect.any(Number), movedTo: other.id }, { leftAt: null }],
      zone: { name: 'Asia/Dubai' },
    });
    expect((await read(docs.enrollment(other.id, riya.uid))).activity.attempts).toBe(1);
    expect(await readAll(docs.pointEvents(other.id))).toMatchObject([{ amount: 5 }]);
  });

  it('takes no second seat in a batch that the student is in already', async () => {
    const { other, riya, act } = await riyasClass();
    await make.call(riya, 'joinAnotherBatch', other);
    await act('moveStudent', { toBatchId: other.id });

    expect(await standingIn(other, riya)).toEqual(present);
    expect((await read(docs.user(riya.uid))).batchIds).toEqual([other.id]);
  });

  it.each([
    ['batch-full', { studentCount: limits.studentsInBatch }],
    ['batch-archived', { archived: true }],
  ])('leaves the student in place on %s', async (refusal, state) => {
    const { batch, other, riya, act } = await riyasClass();
    await docs.batch(other.id).update(state);

    expect(await outcomeOf(act('moveStudent', { toBatchId: other.id }))).toBe(refusal);
    expect(await standingIn(batch, riya)).toEqual(present);
  });
});
