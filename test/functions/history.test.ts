import { read, readAll } from '../../functions/src/core/refs';
import { resumeMoves } from '../../functions/src/history/move';
import { addDays, HOUR } from '../../src/domain/calendar';
import { db } from '../support/backend';
import { documentsMentioning } from './support/database';
import { classOf, docs, make, outcomeOf } from './support/school';
import {
  activityOf,
  addBareEvents,
  boardOf,
  carry,
  carryAndArchiveEvents,
  drill,
  eventsOf,
  pointsOn,
} from './support/scores';

const at = Date.parse('2026-03-02T09:00+05:30');

/** Riya has 20 carried points from a task, and 5 since from practice. Dev has 14. */
async function twoBatches() {
  const { teacher, batch, students } = await classOf(['Riya', 'Dev'], { at });
  const [riya, dev] = students;
  const next = await make.batch(teacher, { at });
  const { taskId } = await make.publish(teacher, [batch], { at });
  await drill.task(riya, taskId, { at });
  await drill.task(dev, taskId, { at, right: 4 });
  await carry(batch);
  await drill.practice(riya, { at: at + 1 });
  const move = (student, from, to) =>
    make.call(
      teacher,
      'moveStudent',
      { batchId: from.id, studentId: student.uid, toBatchId: to.id },
      { at: at + 2 * HOUR },
    );
  return { teacher, batch, next, riya, dev, taskId, move };
}

/** Runs `work` as if the server died after that many transactions. */
async function cutShort(transactions, work) {
  const run = db.runTransaction.bind(db);
  const dying = jest
    .spyOn(db, 'runTransaction')
    .mockImplementation((...args) =>
      transactions-- > 0 ? run(...args) : Promise.reject(new Error('Died')),
    );
  await expect(work().finally(() => dying.mockRestore())).rejects.toThrow('Died');
}

describe('a move', () => {
  test('takes points, figures and mastery along, and leaves nothing behind', async () => {
    const { batch, next, riya, move } = await twoBatches();
    const figures = (where) =>
      Promise.all([
        activityOf(where, riya),
        read(docs.month(where.id, riya.uid, '2026-03')),
        read(docs.batchMastery(where.id, riya.uid)),
      ]);
    const before = await figures(batch);
    await move(riya, batch, next);

    expect(await figures(next)).toEqual(before);
    expect(await figures(batch)).toMatchObject([{ attempts: 0 }, undefined, undefined]);
    expect([await pointsOn(batch), await pointsOn(next)]).toEqual([['Dev 14'], ['Riya 25']]);

    await move(riya, next, batch);
    expect(await figures(batch)).toEqual(before);
    expect(await pointsOn(batch)).toEqual(['Riya 25', 'Dev 14']);
  });

  test("is followed by offline work on the old batch's tasks", async () => {
    const { batch, next, dev, taskId, move } = await twoBatches();
    await move(dev, batch, next);
    await drill.task(dev, taskId, { right: 5, at: at + HOUR, receivedAt: at + 3 * HOUR });
    await drill.task(dev, taskId, { right: 6, at: at + 3 * HOUR });
    expect(await boardOf(next)).toMatchObject([{ name: 'Dev', points: 21, accuracy: 0.6 }]);
  });

  test('counts once the work that both batches had seen', async () => {
    const { teacher, batch, next, riya, move } = await twoBatches();
    await make.call(riya, 'joinAnotherBatch', { code: next.code }, { at: at + HOUR });
    await drill.practice(riya, { at: at + HOUR });
    await drill.task(riya, (await make.publish(teacher, [next], { at })).taskId, {
      at: at + HOUR + 1,
    });
    await carry(next);
    await move(riya, batch, next);

    expect(await pointsOn(next)).toEqual(['Riya 50']);
    expect(await activityOf(next, riya)).toMatchObject({
      attempts: 4,
      byOperation: { add: { total: 40 } },
    });
    expect((await read(docs.month(next.id, riya.uid, '2026-03'))).lines).toHaveLength(4);
    expect((await read(docs.batchMastery(next.id, riya.uid))).mastery.work).toHaveLength(4);
  });

  test('of a long history, cut short, is finished by the schedule while an upload arrives', async () => {
    const { batch, next, riya, move } = await twoBatches();
    await addBareEvents(batch, riya, 250);
    await carry(batch);
    await cutShort(3, () => move(riya, batch, next));
    await Promise.all([
      resumeMoves({ db, now: Date.now() }),
      drill.practice(riya, { at: at + HOUR }),
    ]);

    expect([await pointsOn(batch), await pointsOn(next)]).toEqual([['Dev 14'], ['Riya 280']]);
    expect((await activityOf(next, riya)).attempts).toBe(3);
    expect(await readAll(docs.moves().where('studentId', '==', riya.uid))).toEqual([]);
  });
});

describe('a move of archived points', () => {
  test('transfers them to the target board', async () => {
    const { batch, next, riya, move } = await twoBatches();
    await carryAndArchiveEvents(batch);
    await move(riya, batch, next);
    expect([await pointsOn(batch), await pointsOn(next)]).toEqual([['Dev 14'], ['Riya 25']]);
  });

  test('transfers them to the weekly board', async () => {
    const { batch, next, riya, move } = await twoBatches();
    await carryAndArchiveEvents(batch);
    await move(riya, batch, next);
    expect(await pointsOn(next, '2026-03-02')).toEqual(['Riya 25']);
  });

  test('preserves every event over a round trip', async () => {
    const { batch, next, riya, move } = await twoBatches();
    const expectedEvents = await eventsOf(batch);
    await carryAndArchiveEvents(batch);
    await move(riya, batch, next);
    await move(riya, next, batch);
    expect([await eventsOf(batch), await eventsOf(next)]).toEqual([expectedEvents, []]);
  });

  test.each([[['source']], [['target']], [['source', 'target']]])(
    'counts an event of both batches once, when it is archived in %j',
    async (archivedSides) => {
      const { batch: source, next: target, riya, move } = await twoBatches();
      await make.call(riya, 'joinAnotherBatch', { code: target.code }, { at: at + HOUR });
      await drill.practice(riya, { at: at + HOUR });
      for (const side of archivedSides) await carryAndArchiveEvents({ source, target }[side]);
      await move(riya, source, target);
      expect(await pointsOn(target)).toEqual(['Riya 30']);
    },
  );

  test('counts an event once when the time zones put it in different weeks', async () => {
    const { teacher, batch, riya, move } = await twoBatches();
    // `at` is a Monday in Kolkata and a Sunday in Los Angeles.
    const target = await make.batch(teacher, { at, timeZone: 'America/Los_Angeles' });
    await make.call(riya, 'joinAnotherBatch', { code: target.code }, { at: at + HOUR });
    await drill.practice(riya, { at: at + HOUR });
    await carryAndArchiveEvents(target);
    await move(riya, batch, target);
    expect(await pointsOn(target)).toEqual(['Riya 30']);
  });

  test('includes events that are archived between two of its pages', async () => {
    const { batch, next, riya, move } = await twoBatches();
    await addBareEvents(batch, riya, 250);
    await cutShort(3, () => move(riya, batch, next));
    await carryAndArchiveEvents(batch);
    await resumeMoves({ db, now: Date.now() });
    expect(await pointsOn(next)).toEqual(['Riya 275']);
  });

  test('resumes after an interruption between pages of archives', async () => {
    const { batch, next, riya, move } = await twoBatches();
    for (let weekIndex = 0; weekIndex < 70; weekIndex++) {
      await addBareEvents(batch, riya, 1, { week: addDays('2020-01-06', 7 * weekIndex) });
    }
    await carryAndArchiveEvents(batch);
    await cutShort(3, () => move(riya, batch, next));
    expect(await readAll(docs.pointArchives(next.id))).toHaveLength(60);

    await resumeMoves({ db, now: Date.now() });
    expect(await pointsOn(next)).toEqual(['Riya 95']);
  });
});

describe('a deletion with archived and unarchived points', () => {
  let batch;
  let riya;

  beforeAll(async () => {
    ({ batch, riya } = await twoBatches());
    await carryAndArchiveEvents(batch);
    await addBareEvents(batch, riya, 3);
    await make.call(riya, 'deleteAccount', {});
  });

  test('keeps their sum on the board', async () => {
    expect(await pointsOn(batch)).toEqual(['Former student 28', 'Dev 14']);
  });

  test("leaves the student's id in no path or field", async () => {
    expect(await documentsMentioning(riya.uid)).toEqual({});
  });
});

describe('a deletion', () => {
  test('cut short and run again, leaves only "Former student" on both boards', async () => {
    const { batch, riya, taskId } = await twoBatches();
    await addBareEvents(batch, riya, 250);
    await cutShort(2, () => make.call(riya, 'deleteAccount', {}));
    await carry(batch);
    expect(await outcomeOf(drill.practice(riya))).not.toBe('accepted');
    await make.call(riya, 'deleteAccount', {});

    expect(await pointsOn(batch)).toEqual(['Former student 275', 'Dev 14']);
    expect((await boardOf(batch, '2026-03-02')).map(({ name }) => name).sort()).toEqual([
      'Dev',
      'Former student',
    ]);
    const collections = [...(await docs.batch(batch.id).listCollections()), docs.results(taskId)];
    const left = JSON.stringify(await Promise.all(collections.map((one) => readAll(one))));
    expect(left).not.toMatch(new RegExp(`${riya.uid}|riya`, 'i'));
    expect(await docs.user(riya.uid).listCollections()).toEqual([]);
    expect(await readAll(docs.attempts().where('studentId', '==', riya.uid))).toEqual([]);
  });

  test('does not bring a removed student back to the board', async () => {
    const { teacher, batch, riya } = await twoBatches();
    await make.call(teacher, 'removeStudent', { batchId: batch.id, studentId: riya.uid });
    await make.call(riya, 'deleteAccount', {});
    expect(await pointsOn(batch)).toEqual(['Dev 14']);
    expect(JSON.stringify([await eventsOf(batch), await read(docs.board(batch.id))])).not.toContain(
      riya.uid,
    );
  });
});
