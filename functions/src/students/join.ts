import { FieldValue } from 'firebase-admin/firestore';

import { HOUR } from '../../../src/domain/calendar';
import { fileEarlierTasks } from '../attempts/months';
import { redeemCode } from '../batches/redeem';
import type { Handler } from '../core/context';
import { requireStudent } from '../core/guards';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { createStudents, studentIdFor } from './create';
import { requireSeats, takeSeats } from './seats';
import { beginStay, requireRoomForBatch } from './stays';

export const joinBatch: Handler<'joinBatch'> = async (context, request) => {
  const { displayName, password, requestId } = request;
  const { batch, salt } = await redeemCode(context, request.code);
  const studentId = studentIdFor(salt, displayName, requestId ?? password);

  const earlier = await read(refs(context.db).user(studentId));
  if (!earlier) requireSeats(batch, 1);
  // A retry sets the password typed last, so an old request must not be able to undo a change.
  else if (earlier.validAfter > 0 || earlier.createdAt < context.now - HOUR) {
    throw new Refused(
      'already-registered',
      'You have joined already. Ask your teacher for your username.',
    );
  }

  const [login] = await createStudents(context, batch.id, [{ studentId, displayName, password }]);
  if (!login) throw new Error('The student was not made.');
  return { studentId, username: login.username, batchName: batch.name };
};

export const joinAnotherBatch: Handler<'joinAnotherBatch'> = async (context, { code }) => {
  const { enrollment, tasks, user } = refs(context.db);
  const { id: studentId } = await requireStudent(context);
  const { id: batchId, name: batchName } = (await redeemCode(context, code)).batch;

  await takeSeats(context.db, batchId, async (tx, batch) => {
    const student = await requireStudent(context, tx);
    if (student.batchIds.includes(batchId)) return 0;
    await requireRoomForBatch(context, student);
    const earlier = await read(enrollment(batchId, studentId), tx);
    if (earlier) {
      const setByName = await tx.get(tasks().where('studentIds', 'array-contains', studentId));
      for (const task of setByName.docs.filter((doc) => doc.data().batchIds.includes(batchId))) {
        tx.update(task.ref, { audience: FieldValue.arrayUnion(studentId) });
      }
    }
    await fileEarlierTasks(context, tx, { batchId, studentId });
    tx.set(user(studentId), beginStay(context, tx, student, batch, earlier));
    return 1;
  });
  return { batchId, batchName };
};
