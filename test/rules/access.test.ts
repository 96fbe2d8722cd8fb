import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { archiveEvents } from '../../functions/src/board/archive';
import { documentRead, queryRead } from '../../src/api/reads/read';
import { docs } from '../functions/support/school';
import { addBareEvents, carry } from '../functions/support/scores';
import { db as admin } from '../support/backend';
import { databaseOf, isAllowed, openSchool, runRead } from './support/school';

let school;
let ids;

beforeAll(async () => {
  school = await openSchool();
  const { teacher, student, batch, tasks, attempt, draft } = school;
  const idIn = async (collection) => (await collection.limit(1).get()).docs[0].id;
  await addBareEvents(batch, student, 1, { at: Date.UTC(2020, 0, 6) });
  await carry(batch);
  await archiveEvents({ db: admin, now: Date.now() }, batch.id);
  ids = {
    ...Object.fromEntries(Object.entries(tasks).map(([name, { taskId }]) => [name, taskId])),
    teacher: teacher.uid,
    student: student.uid,
    username: student.username,
    batch: batch.id,
    code: batch.code,
    series: tasks.open.seriesId,
    draft: draft.id,
    attempt: attempt.id,
    best: await idIn(docs.bests(student.uid)),
    month: await idIn(docs.months(batch.id)),
    event: await idIn(docs.pointEvents(batch.id)),
    archive: await idIn(docs.pointArchives(batch.id)),
    calendar: await idIn(docs.calendar(batch.id)),
  };
});

const fill = (text) => text.replace(/:(\w+)/g, (_, name) => ids[name]);

const nobody = [];
const teacher = ['teacher'];
const student = ['student'];
const both = ['teacher', 'student'];
const batch = ['teacher', 'student', 'classmate'];

const readers = [
  ['users/:teacher', teacher],
  ['users/:student', student],
  ['users/:student/badges/first_test', student],
  ['users/:student/bests/:best', student],
  ['users/:student/mastery/current', student],
  ['batches/:batch', batch],
  ['batches/:batch/private/code', teacher],
  ['batches/:batch/enrollments/:student', both],
  ['batches/:batch/mastery/:student', both],
  ['batches/:batch/months/:month', teacher],
  ['batches/:batch/calendar/:calendar', teacher],
  ['batches/:batch/pointEvents/:event', batch],
  ['batches/:batch/pointArchives/:archive', nobody],
  ['batches/:batch/board/carried', batch],
  ['series/:series', teacher],
  ['assignments/:open', batch],
  ['assignments/:open/questions/set', batch],
  ['assignments/:open/results/:student', both],
  ['assignments/:named', both],
  ['assignments/:named/questions/set', both],
  ['assignments/:comingTest', batch],
  ['assignments/:comingTest/questions/set', teacher],
  ['assignments/:comingPractice/questions/set', batch],
  ['attempts/:attempt', both],
  ['joinCodes/:code', nobody],
  ['usernames/:username', nobody],
];

const serverNotes = [
  'wrongGuesses/any',
  'deletions/:student',
  'moves/any',
  'schedule/boards',
  'batches/:batch/locks/import',
];

describe('a document', () => {
  it.each([...readers, ['assignments/:draft', teacher]])('%s is read by %j', async (path, who) => {
    expect((await admin.doc(fill(path)).get()).exists).toBe(true);
    expect(await school.whoMay((db) => getDoc(doc(db, fill(path))))).toEqual(who);
  });

  it.each(serverNotes)('%s is read by nobody', async (path) => {
    expect(await school.whoMay((db) => getDoc(doc(db, fill(path))))).toEqual(nobody);
  });

  it.each([...readers.map(([path]) => path), ...serverNotes])(
    '%s is written by nobody',
    async (template) => {
      const path = fill(template);
      const writers = await Promise.all([
        school.whoMay((db) => updateDoc(doc(db, path), { points: 999 })),
        school.whoMay((db) => deleteDoc(doc(db, path))),
        school.whoMay((db) =>
          setDoc(doc(db, `${path}-new`), { studentId: ids.student, teacherId: ids.teacher }),
        ),
      ]);
      expect(writers.flat()).toEqual(nobody);
    },
  );

  it('that is not there yet reads as missing to the student whose it would be', async () => {
    const result = fill('assignments/:named/results/:student');
    expect(await school.whoMay((db) => getDoc(doc(db, result)))).toEqual(student);
  });
});

describe('a query', () => {
  it.each([
    ['users', '', nobody],
    ['users', 'batchIds array-contains :batch', nobody],
    ['users/:student/bests', '', student],
    ['batches', '', nobody],
    ['batches', 'teacherId == :teacher', teacher],
    ['batches/:batch/enrollments', '', teacher],
    ['batches/:batch/mastery', '', teacher],
    ['batches/:batch/months', 'studentId == :student', teacher],
    ['batches/:batch/calendar', 'month >= 2020-01', teacher],
    ['batches/:batch/pointEvents', '', batch],
    ['batches/:batch/pointArchives', '', nobody],
    ['series', '', nobody],
    ['series', 'teacherId == :teacher', teacher],
    ['assignments', '', nobody],
    ['assignments', 'batchIds array-contains :batch', nobody],
    ['assignments', 'teacherId == :teacher, seriesId == :series', teacher],
    ['assignments', 'teacherId == :teacher, status == draft', teacher],
    ['assignments', 'audience array-contains :batch, dueAt >= 0', batch],
    ['assignments', 'audience array-contains :student, dueAt >= 0', student],
    ['assignments/:comingTest/questions', '', nobody],
    ['assignments/:open/results', '', nobody],
    ['assignments/:open/results', 'teacherId == :teacher', teacher],
    ['**/results', 'studentId == :student, dueAt >= 0', student],
    ['**/results', '', nobody],
    ['**/questions', '', nobody],
    ['**/enrollments', 'batchId == :batch', nobody],
    ['**/pointEvents', '', nobody],
    ['attempts', '', nobody],
    ['attempts', 'studentId == :student', student],
    ['attempts', 'teacherIds array-contains :teacher, studentId == :student', both],
    ['joinCodes', '', nobody],
    ['usernames', '', nobody],
  ])('of %s (%s) is run by %j', async (path, filters, who) => {
    const where = (filters ? fill(filters).split(', ') : [])
      .map((filter) => filter.split(' '))
      .map(([field, op, value]) => [field, op, value === '0' ? 0 : value]);
    const read = queryRead(path, {
      path: fill(path).replace('**/', ''),
      group: path.startsWith('**/'),
      where,
    });
    expect(await school.whoMay((db) => runRead(db, read))).toEqual(who);
  });
});

describe('a user document', () => {
  const change = (fields) => (db) => updateDoc(doc(db, fill('users/:student')), fields);

  it.each(['token-1', null])('takes the push token %j from its owner', async (fcmToken) => {
    expect(await school.whoMay(change({ fcmToken }))).toEqual(student);
  });

  it.each([
    ['a role', { role: 'teacher' }],
    ['a role beside a token', { role: 'teacher', fcmToken: 'token-2' }],
    ['points', { 'progress.points': 999 }],
    ['a badge', { 'progress.badges.streak_7': 1 }],
    ['a batch', { batchIds: ['another'] }],
    ['an earlier validAfter', { validAfter: -1 }],
    ['a token that is no text', { fcmToken: { nested: true } }],
    ['a huge token', { fcmToken: 'x'.repeat(5000) }],
  ])('does not take %s', async (_, fields) => {
    expect(await isAllowed(change(fields)(school.as.student))).toBe(false);
  });

  it('is seen to be missing by a new account, which cannot make it', async () => {
    const own = doc(school.as.unregistered, `users/${school.unregistered.uid}`);

    expect((await getDoc(own)).exists()).toBe(false);
    expect(await isAllowed(setDoc(own, { role: 'teacher', batchIds: [], validAfter: 0 }))).toBe(
      false,
    );
    expect(await isAllowed(setDoc(own, { fcmToken: null }))).toBe(false);
  });

  it.each(both)('shuts out a %s who signed in before validAfter, from everything', async (name) => {
    const user = docs.user(school[name].uid);
    const reads = readers
      .filter(([, who]) => who.includes(name))
      .map(([path]) => documentRead({ path: fill(path) }));
    const tryAll = (db) =>
      Promise.all(
        [
          ...reads.map((read) => runRead(db, read)),
          updateDoc(doc(db, user.path), { fcmToken: null }),
        ].map(isAllowed),
      );

    await user.update({ validAfter: 1000 });
    const before = await tryAll(databaseOf(school[name], 999));
    const after = await tryAll(databaseOf(school[name], 1000));
    await user.update({ validAfter: 0 });

    expect(before).not.toContain(true);
    expect(after).not.toContain(false);
  });
});
