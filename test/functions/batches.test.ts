import { randomUUID } from 'node:crypto';

import { read } from '../../functions/src/core/refs';
import { defaultTaught } from '../../src/domain/abacus/syllabus';
import { limits } from '../../src/domain/limits';
import { db } from '../support/backend';
import { classOf, docs, make, outcomeOf } from './support/school';

const update = (teacher, { id }, changes, circumstances?) =>
  make.call(teacher, 'updateBatch', { batchId: id, ...changes }, circumstances);

describe('createBatch', () => {
  it('makes one empty batch of a request sent twice, and keeps its id from others', async () => {
    const teacher = await make.teacher();
    const request = { batchId: randomUUID(), name: 'Level 2', level: 2, timeZone: 'Asia/Kolkata' };
    const { batchId } = request;
    const code = await make.call(teacher, 'createBatch', request);

    expect(await make.call(teacher, 'createBatch', request)).toEqual(code);
    expect(await outcomeOf(make.call(await make.teacher(), 'createBatch', request))).toBe(
      'not-allowed',
    );
    expect((await read(docs.user(teacher.uid))).batchIds).toEqual([batchId]);
    expect(await read(docs.batch(batchId))).toMatchObject({
      teacherId: teacher.uid,
      studentCount: 0,
      taught: defaultTaught(2),
      freePracticeCap: null,
      zone: { offsets: [{ minutes: 330 }] },
    });
    expect((await read(docs.board(batchId))).names).toEqual({});
  });

  it('holds a teacher to 100 active batches, on restoring too', async () => {
    const { teacher, batch } = await classOf();
    const stored = await read(docs.batch(batch.id));
    const ids = Array.from({ length: limits.activeBatchesPerTeacher - 2 }, () => randomUUID());
    const writes = db.batch().update(docs.user(teacher.uid), { batchIds: [batch.id, ...ids] });
    for (const id of ids) writes.set(docs.batch(id), { ...stored, id });
    await writes.commit();

    const outcomes = await Promise.all([1, 2].map(() => outcomeOf(make.batch(teacher))));
    expect(outcomes.sort()).toEqual(['accepted', 'too-many-batches']);

    await update(teacher, batch, { archived: true });
    await make.batch(teacher);
    const restore = update(teacher, batch, { archived: false, name: 'Back again' });
    expect(await outcomeOf(restore)).toBe('too-many-batches');
    expect(await read(docs.batch(batch.id))).toEqual({ ...stored, archived: true });
  });
});

describe('updateBatch', () => {
  it('changes only what is named, and a new level brings its syllabus', async () => {
    const { teacher, batch } = await classOf();
    await update(teacher, batch, { taught: ['big+9', 'small+1', 'big+9'], freePracticeCap: 20 });
    await update(teacher, batch, { name: 'Saturday', level: 2 });
    expect(await read(docs.batch(batch.id))).toMatchObject({
      name: 'Saturday',
      taught: ['big+9', 'small+1'],
      freePracticeCap: 20,
    });

    await update(teacher, batch, { level: 5, freePracticeCap: null });
    expect(await read(docs.batch(batch.id))).toMatchObject({
      name: 'Saturday',
      taught: defaultTaught(5),
      freePracticeCap: null,
    });
  });

  it('hands a new zone to the students who joined this batch last', async () => {
    const {
      teacher,
      batch,
      students: [riya, omar],
    } = await classOf(['Riya', 'Omar']);
    await make.call(
      omar,
      'joinAnotherBatch',
      await make.batch(teacher, { timeZone: 'Asia/Dubai' }),
    );
    await update(teacher, batch, { timeZone: 'Europe/London' });

    expect((await read(docs.user(riya.uid))).zone.name).toBe('Europe/London');
    expect((await read(docs.user(omar.uid))).zone.name).toBe('Asia/Dubai');
  });

  it('writes the offsets out afresh when touched years later', async () => {
    const {
      teacher,
      batch,
      students: [riya],
    } = await classOf(['Riya'], { timeZone: 'Europe/London' });
    await update(teacher, batch, { name: 'Seniors' }, { at: Date.UTC(2060, 5) });
    const { zone } = await read(docs.batch(batch.id));

    expect(zone.offsets.at(-1).from).toBeGreaterThan(Date.UTC(2070, 5));
    expect((await read(docs.user(riya.uid))).zone).toEqual(zone);
  });

  it('voids the code on archiving, and restores with the students and a new code', async () => {
    const { teacher, batch } = await classOf(['Riya']);
    await update(teacher, batch, { archived: true });
    await update(teacher, batch, { archived: true });
    const renew = make.call(teacher, 'renewJoinCode', { batchId: batch.id, replace: false });

    expect(await outcomeOf(renew)).toBe('batch-archived');
    expect(await outcomeOf(make.student(batch))).toBe('code-not-found');
    expect(await outcomeOf(make.publish(teacher, [batch]))).toBe('batch-archived');

    await update(teacher, batch, { archived: false });
    const code = await read(docs.batchCode(batch.id));
    await update(teacher, batch, { archived: false });
    await make.student(code);
    expect(await outcomeOf(make.student(batch))).toBe('code-not-found');
    expect(await read(docs.batch(batch.id))).toMatchObject({ archived: false, studentCount: 2 });
  });
});
