import { deleteDoc, doc, runTransaction, setDoc, updateDoc } from 'firebase/firestore';

import { planWith } from '../../dev/builders';
import { read } from '../../functions/src/core/refs';
import { limits } from '../../src/domain/limits';
import { docs } from '../functions/support/school';
import { draftBy, isAllowed, openSchool } from './support/school';

let school;
beforeAll(async () => {
  school = await openSchool();
});

const save = (draft) => (db) => setDoc(doc(db, 'assignments', draft.id), draft);
const teacherMay = (action) => isAllowed(action(school.as.teacher));

it('is saved, edited and deleted by its teacher in transactions, unfinished or not', async () => {
  const { teacher, batch, student, as } = school;
  const blank = draftBy(teacher, { title: '', dueAt: 0 });
  const plan = {
    sections: Array(limits.sectionsInPaper).fill(planWith().sections[0]),
    presentation: { style: 'flash', msPerNumber: 866.67 },
    timeLimitSec: 600,
    passPercent: 70,
  };
  const { form } = draftBy(teacher, {
    batchIds: [batch.id],
    studentIds: [student.uid],
    plan,
    batchPlans: { [batch.id]: plan },
    repeat: 'weekly',
    repeatUntil: '2030-01-31',
    reteach: 'combo+7',
  });
  const ref = doc(as.teacher, 'assignments', blank.id);
  const write = (change) =>
    runTransaction(as.teacher, async (tx) => {
      await tx.get(ref);
      change(tx);
    });

  await write((tx) => tx.set(ref, blank));
  await write((tx) => tx.set(ref, { ...blank, form }));
  expect(await read(docs.drafts().doc(blank.id))).toEqual({ ...blank, form });

  await write((tx) => tx.delete(ref));
  await write((tx) => tx.delete(ref));
  expect(await read(docs.drafts().doc(blank.id))).toBeUndefined();
});

it('is written by nobody else', async () => {
  const { as, draft, teacher, otherTeacher, student, unregistered, whoMay } = school;

  expect(await whoMay(save(draftBy(teacher)))).toEqual(['teacher']);
  expect(await whoMay(save(draft))).toEqual(['teacher']);
  expect(await whoMay(save({ ...draftBy(otherTeacher), id: draft.id }))).toEqual([]);
  expect(await whoMay(save(draftBy(student)))).toEqual([]);
  expect(await whoMay(save(draftBy(unregistered)))).toEqual([]);
  for (const db of [as.otherTeacher, as.student, as.stranger]) {
    expect(await isAllowed(deleteDoc(doc(db, 'assignments', draft.id)))).toBe(false);
  }
});

it.each([
  ['become published', () => ({ status: 'published' })],
  ['gain an audience', ({ batch }) => ({ audience: [batch.id] })],
  ['be handed over', ({ otherTeacher }) => ({ teacherId: otherTeacher.uid })],
  ['pass for part of a series', ({ tasks }) => ({ seriesId: tasks.open.seriesId })],
  ["name another teacher's batch", ({ otherBatch }) => ({ 'form.batchIds': [otherBatch.id] })],
  ['hold an unknown field', () => ({ 'form.notes': 'x' })],
  ['hold a huge title', () => ({ 'form.title': 'x'.repeat(1001) })],
  ['hold too many sections', () => ({ 'form.plan.sections': Array(11).fill({}) })],
  ['hold a date as text', () => ({ 'form.dueAt': 'tomorrow' })],
])('cannot %s', async (_, fieldsFor) => {
  const change = (db) => updateDoc(doc(db, 'assignments', school.draft.id), fieldsFor(school));
  expect(await teacherMay(change)).toBe(false);
});

it('cannot take the id of a task, a coming repeat or a published series', async () => {
  const { seriesId, taskId } = school.tasks.open;
  for (const id of [taskId, `${seriesId}_1_0`, seriesId]) {
    expect(await teacherMay(save({ ...school.draft, id }))).toBe(false);
  }
});
