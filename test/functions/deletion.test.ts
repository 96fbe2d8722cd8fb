import { randomUUID } from 'node:crypto';

import { formWith } from '../../dev/builders';
import { drillsFor } from '../../dev/drills';
import { resumeDeletions } from '../../functions/src/accounts/deletion';
import { runCall } from '../../functions/src/calls';
import { randomText } from '../../functions/src/core/random';
import { read } from '../../functions/src/core/refs';
import { HOUR, MINUTE, SECOND } from '../../src/domain/calendar';
import { auth, db } from '../support/backend';
import { documentsMentioning, failing } from './support/database';
import { classOf, docs, make, outcomeOf } from './support/school';
import { tasksOf } from './support/tasks';

const drill = drillsFor(make);
const remove = (person, circumstances?) => make.call(person, 'deleteAccount', {}, circumstances);
const hasAccount = async ({ uid }) => (await auth.getUsers([{ uid }])).users.length > 0;
const register = (person) =>
  outcomeOf(make.call(person, 'registerTeacher', { displayName: 'Eve' }));

async function interruptDeletion(person, broken) {
  const context = { ...make.context(person), ...broken };
  await expect(runCall('deleteAccount', context, {})).rejects.toThrow('Interrupted');
}

/** A student with a test, a task set by name, free practice, a token and a batch they have left. */
async function busyStudent() {
  const {
    teacher,
    batch,
    students: [omar],
  } = await classOf(['Omar']);
  const left = await make.batch(teacher);
  const student = await make.student(batch, { displayName: randomText('ghjkmnpqrstvwxyz', 12) });
  const { uid, displayName, username } = student;
  await make.call(student, 'joinAnotherBatch', left);
  const test = await make.publish(teacher, [batch], { kind: 'test' });
  const named = await make.publish(teacher, [batch], { studentIds: [uid, omar.uid] });
  await drill.task(student, test.taskId);
  await drill.task(student, named.taskId, { right: 4 });
  await drill.practice(student);
  await make.call(teacher, 'removeStudent', { batchId: left.id, studentId: uid });
  const fcmToken = randomUUID();
  await docs.user(uid).update({ fcmToken });
  return { student, batch, traces: [uid, displayName, username, fcmToken] };
}

async function expectErased({ student, batch, traces }) {
  expect(await documentsMentioning(...traces)).toEqual({});
  expect(await hasAccount(student)).toBe(false);
  expect((await read(docs.batch(batch.id))).studentCount).toBe(1);
  const { names } = await read(docs.board(batch.id));
  expect(Object.values(names).sort()).toEqual(['Former student', 'Omar']);
}

it('asks for the password', async () => {
  const teacher = await make.teacher();
  const authTime = Math.floor((Date.now() - 6 * MINUTE) / SECOND);

  expect(await outcomeOf(remove(teacher, { authTime }))).toBe('password-needed');
  expect(await outcomeOf(make.batch(teacher))).toBe('accepted');
});

it('leaves nothing of a student in any collection', async () => {
  const made = await busyStudent();
  expect(Object.keys(await documentsMentioning(...made.traces)).length).toBeGreaterThan(20);

  await remove(made.student);
  await remove(made.student);
  await expectErased(made);
});

it('finishes an interrupted deletion when run again, and takes no work meanwhile', async () => {
  const made = await busyStudent();
  for (const nth of [2, 4, 5]) {
    await interruptDeletion(made.student, { db: failing(db, 'runTransaction', nth) });
    expect(await outcomeOf(drill.practice(made.student))).toBe('being-deleted');
  }

  await remove(made.student);
  await expectErased(made);
});

it("archives a teacher's batches and stops the repeats, and leaves no name or address", async () => {
  const teacher = await make.teacher({ displayName: randomUUID() });
  const batch = await make.batch(teacher);
  const riya = await make.student(batch);
  const series = await make.publish(teacher, [batch], { repeat: 'daily' });
  const attempt = await drill.task(riya, series.taskId);
  const draft = { id: randomUUID(), teacherId: teacher.uid, status: 'draft', form: formWith({}) };
  await docs.drafts().doc(draft.id).set(draft);
  await remove(teacher);

  expect(
    await documentsMentioning(teacher.displayName, teacher.email, draft.id, batch.code),
  ).toEqual({});
  expect(await hasAccount(teacher)).toBe(false);
  expect((await read(docs.batch(batch.id))).archived).toBe(true);
  expect(await read(docs.series(series.seriesId))).toBeUndefined();
  expect(await tasksOf(series)).toHaveLength(1);
  expect(await read(docs.attempt(attempt.id))).toEqual(attempt);
  expect(await register(teacher)).toBe('signed-out');
});

it('lets no half-deleted account register, and has the schedule finish it', async () => {
  const teacher = await make.teacher();
  await interruptDeletion(teacher, { auth: failing(auth, 'deleteUser') });
  expect(await read(docs.user(teacher.uid))).toBeUndefined();
  expect(await register(teacher)).toBe('being-deleted');

  await resumeDeletions(make.context(null, { at: Date.now() + HOUR }));
  expect(await hasAccount(teacher)).toBe(false);
  expect(await read(docs.deletions().doc(teacher.uid))).toBeUndefined();
});
