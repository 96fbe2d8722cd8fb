import { isDeepStrictEqual } from 'node:util';

import { defaultTaught } from '../../../src/domain/abacus/syllabus';
import type { Context, Handler } from '../core/context';
import { requireOwnBatch, requireTeacher } from '../core/guards';
import { visitAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { createBoard } from '../board/entries';
import { archiveBatch, requireRoomForActiveBatch, restoreBatch } from './archive';
import { issueCode } from './codes';
import { zoneAt } from './zones';

export const createBatch: Handler<'createBatch'> = async (context, request) => {
  const { db, now } = context;
  const { batchId, name, level } = request;
  return db.runTransaction(async (tx) => {
    const teacher = await requireTeacher(context, tx);
    if (teacher.batchIds.includes(batchId)) {
      const issued = await read(refs(db).batchCode(batchId), tx);
      if (!issued) throw new Refused('batch-archived');
      return issued;
    }
    if (await read(refs(db).batch(batchId), tx)) throw new Refused('not-allowed');
    await requireRoomForActiveBatch(context, tx, teacher);

    const code = await issueCode(context, tx, batchId);
    tx.create(refs(db).batch(batchId), {
      id: batchId,
      teacherId: teacher.id,
      name,
      level,
      taught: defaultTaught(level),
      zone: zoneAt(request.timeZone, now),
      freePracticeCap: null,
      studentCount: 0,
      archived: false,
      createdAt: now,
    });
    createBoard(db, tx, batchId);
    tx.update(refs(db).user(teacher.id), { batchIds: [...teacher.batchIds, batchId] });
    return code;
  });
};

export const updateBatch: Handler<'updateBatch'> = async (context, request) => {
  const { batchId, timeZone, archived } = request;
  const zoneChanged = await context.db.runTransaction(async (tx) => {
    const batch = await requireOwnBatch(context, batchId, tx);
    const { name = batch.name, level = batch.level } = request;
    const { freePracticeCap = batch.freePracticeCap } = request;
    const taught = request.taught ?? (level === batch.level ? batch.taught : defaultTaught(level));
    const zone = zoneAt(timeZone ?? batch.zone.name, context.now);
    if (archived === false && batch.archived) await restoreBatch(context, tx, batchId);
    tx.update(refs(context.db).batch(batchId), {
      name,
      level,
      taught: [...new Set(taught)],
      freePracticeCap,
      zone,
    });
    return !isDeepStrictEqual(zone, batch.zone);
  });

  if (archived) await archiveBatch(context, batchId);
  // Naming the zone again finishes a call that was interrupted here.
  if (zoneChanged || timeZone !== undefined) await handZoneToStudents(context, batchId);
  return null;
};

function handZoneToStudents({ db }: Context, batchId: string): Promise<void> {
  const members = refs(db).users().where('batchIds', 'array-contains', batchId).select();
  return visitAll(members, ({ id }) =>
    db.runTransaction(async (tx) => {
      const user = await read(refs(db).user(id), tx);
      if (user?.role !== 'student' || user.batchIds.at(-1) !== batchId) return;
      const batch = await read(refs(db).batch(batchId), tx);
      if (batch) tx.set(refs(db).user(id), { ...user, zone: batch.zone });
    }),
  );
}
