import { FieldValue } from 'firebase-admin/firestore';

import { read } from '../../functions/src/core/refs';
import { DAY } from '../../src/domain/calendar';
import { classOf, docs, make } from './support/school';
import { drill } from './support/scores';

const startTime = Date.parse('2026-03-02T09:00Z');

let teacher;
let batch;
let student;

beforeEach(async () => {
  const school = await classOf(['Riya'], { at: startTime });
  ({ teacher, batch } = school);
  [student] = school.students;
});

/** Publishes a task that is due a day after `at`, and submits an attempt with 6 of 10 correct. */
async function completeTask(at = startTime) {
  const { taskId } = await make.publish(teacher, [batch], { at, dueAt: at + DAY });
  const attempt = await drill.task(student, taskId, { at, right: 6 });
  return { taskId, attemptId: attempt.id };
}

const readRecentResults = async () => (await read(docs.user(student.uid))).recentResults;

test('a new student has an empty list', async () => {
  expect(await readRecentResults()).toEqual([]);
});

test('an assigned attempt adds its summary', async () => {
  const { taskId, attemptId } = await completeTask();
  expect(await readRecentResults()).toEqual([
    {
      taskId,
      dueAt: startTime + DAY,
      late: false,
      improved: false,
      best: { attemptId, correct: 6, total: 10 },
    },
  ]);
});

test('retries keep one summary, with the best score', async () => {
  const { taskId } = await completeTask();
  await drill.task(student, taskId, { at: startTime + 1, right: 9 });
  await drill.task(student, taskId, { at: startTime + 2, right: 3 });
  expect(await readRecentResults()).toMatchObject([{ taskId, best: { correct: 9 } }]);
});

test.each([
  [31, 2],
  [32, 1],
])('a submission %i days after a due date leaves %i summaries', async (dayCount, expectedCount) => {
  await completeTask();
  await completeTask(startTime + DAY + dayCount * DAY);
  expect(await readRecentResults()).toHaveLength(expectedCount);
});

test('free practice backfills a user document that lacks the field', async () => {
  await completeTask();
  const expectedResults = await readRecentResults();
  await docs.user(student.uid).update({ recentResults: FieldValue.delete() });
  await drill.practice(student, { at: startTime + DAY });
  expect(await readRecentResults()).toEqual(expectedResults);
});

test('an assigned attempt is added to the backfilled summaries', async () => {
  const earlier = await completeTask();
  await docs.user(student.uid).update({ recentResults: FieldValue.delete() });
  const later = await completeTask(startTime + DAY);
  expect(await readRecentResults()).toMatchObject([
    { taskId: earlier.taskId },
    { taskId: later.taskId },
  ]);
});
