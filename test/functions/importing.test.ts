import { runCall } from '../../functions/src/calls';
import { MINUTE } from '../../src/domain/calendar';
import { chunksOf } from '../../src/domain/chunks';
import { planImport, STUDENTS_PER_CALL } from '../../src/domain/enrolling';
import { auth } from '../support/backend';
import { workbookOf } from '../support/workbook';
import { documentsMentioning, failing } from './support/database';
import { device } from './support/device';
import { classOf, docs, make, outcomeOf } from './support/school';

const namesOf = (rows) => rows.map(({ displayName }) => displayName).sort();
const signIn = ({ username, password }) => device().signIn(username, password);

/** A teacher with a batch, who imports as the app does. */
async function school(joined = []) {
  const { teacher, batch, students } = await classOf(joined);
  const call = (name, request, circumstances?) =>
    make.call(teacher, name, { batchId: batch.id, ...request }, circumstances);
  const roster = async () =>
    (await docs.enrollments(batch.id).where('active', '==', true).get()).docs.map((doc) =>
      doc.data(),
    );
  const wanted = async (names) => {
    const listed = names.map((name) => (name.add ? name : { displayName: name }));
    const { cardless, newcomers } = planImport(listed, await roster());
    return [...cardless, ...newcomers];
  };
  const add = async (names) => {
    const cards = [];
    for (const students of chunksOf(await wanted(names), STUDENTS_PER_CALL)) {
      cards.push(...(await call('importStudents', { students })).cards);
    }
    return cards;
  };
  const show = (cards) => call('confirmCards', { usernames: cards.map((card) => card.username) });
  return { teacher, batch, students, call, roster, wanted, add, show };
}

test('a preview reads a file or pasted text, and stores none of it', async () => {
  const { call } = await school();
  const file = workbookOf({
    Class: [
      ['Name', 'Father'],
      ['Unstored Zoë', 'Unstored Raj'],
    ],
  });
  const sources = [
    { fileName: 'class.xlsx', base64: Buffer.from(file).toString('base64') },
    { text: '1. Unstored Zoë' },
  ];
  for (const source of sources) {
    expect(namesOf((await call('previewRoster', { source })).students)).toEqual(['Unstored Zoë']);
  }
  expect(await documentsMentioning('Unstored')).toEqual({});
});

test('each card signs its own child in, and no password is stored', async () => {
  const { add, roster, batch } = await school();
  const cards = await add(['Riya Sharma', 'Riya Sharma', 'रिया', '=1+1']);

  expect(cards.map(({ displayName }) => displayName)).toEqual([
    'Riya Sharma',
    'Riya Sharma',
    'रिया',
    '=1+1',
  ]);
  const uids = await Promise.all(cards.map(signIn));
  expect(uids.sort()).toEqual((await roster()).map(({ studentId }) => studentId).sort());
  expect((await docs.user(uids[0]).get()).data()).toMatchObject({
    role: 'student',
    batchIds: [batch.id],
  });
  expect(await documentsMentioning(...cards.map(({ password }) => password))).toEqual({});
});

test('run again, it makes nobody twice and replaces only the cards never shown', async () => {
  const { add, show, roster, students } = await school(['Al Cole']);
  const shown = await add(['Om Rao']);
  await show(shown);
  const lost = await add(['Mia Chen', 'Mia Chen']);

  const fresh = await add(['al cole', 'Rao, Om', 'Mia Chen', 'Mia Chen', 'Dev Patel']);

  expect(namesOf(fresh)).toEqual(['Dev Patel', 'Mia Chen', 'Mia Chen']);
  expect(namesOf(await roster())).toEqual([
    'Al Cole',
    'Dev Patel',
    'Mia Chen',
    'Mia Chen',
    'Om Rao',
  ]);
  expect(new Set(await Promise.all([...students, ...shown, ...fresh].map(signIn))).size).toBe(5);
  await expect(signIn(lost[0])).rejects.toMatchObject({ code: 'auth/wrong-password' });
});

test('a child who has signed in or been reset keeps the password', async () => {
  const { add, call, roster } = await school();
  const [used] = await add(['Om Rao', 'Mia Chen']);
  const { studentId } = (await roster()).find(({ displayName }) => displayName === 'Mia Chen');
  const reset = await call('resetStudentPassword', { studentId });
  // Auth's times are in whole seconds, and the reset has taken one.
  await signIn(used);

  expect(await add(['Om Rao', 'Mia Chen'])).toEqual([]);
  expect(await signIn(reset)).toBe(studentId);
  expect((await roster()).map(({ awaitingCard }) => awaitingCard)).toEqual([false, false]);
});

test('a namesake is added once, though the call is repeated or doubled', async () => {
  const { call, wanted, roster } = await school(['Om Rao']);
  const students = await wanted([{ displayName: 'Om Rao', add: true }]);
  await Promise.all([1, 2].map(() => outcomeOf(call('importStudents', { students }))));
  const { cards } = await call('importStudents', { students });

  expect(namesOf(await roster())).toEqual(['Om Rao', 'Om Rao']);
  expect(await Promise.all(cards.map(signIn))).toHaveLength(1);
});

test('a call cut short adds nobody, and a dead one holds the batch for a minute', async () => {
  const { teacher, batch, call, wanted, roster } = await school();
  const students = await wanted(['Om Rao', 'Mia Chen', 'Al Cole']);
  const context = { ...make.context(teacher), auth: failing(auth, 'createUser', 3) };
  await expect(runCall('importStudents', context, { batchId: batch.id, students })).rejects.toThrow(
    'Interrupted',
  );
  expect(await roster()).toEqual([]);

  const until = Date.now() + MINUTE;
  await docs.importLock(batch.id).set({ until });
  expect(await outcomeOf(call('importStudents', { students }))).toBe('too-many-tries');
  expect((await call('importStudents', { students }, { at: until })).cards).toHaveLength(3);
});

test("only the batch's own teacher may use these calls", async () => {
  const { batch, students, call, roster } = await school(['Om Rao']);
  const wanted = [{ displayName: 'Mia Chen', namesake: 0 }];
  const requests = {
    previewRoster: { source: { text: 'Mia Chen' } },
    importStudents: { students: wanted },
    confirmCards: { usernames: [students[0].username] },
  };
  const outsiders = [await make.teacher(), students[0], null];
  for (const [name, request] of Object.entries(requests)) {
    const outcomes = outsiders.map((who) =>
      outcomeOf(make.call(who, name, { batchId: batch.id, ...request })),
    );
    expect(await Promise.all(outcomes)).toEqual(['not-allowed', 'not-allowed', 'signed-out']);
  }

  const importing = (student) => outcomeOf(call('importStudents', { students: [student] }));
  expect(await importing({ displayName: ' ', namesake: 0 })).toBe('malformed');
  expect(await importing({ displayName: 'Mia Chen', namesake: 1 })).toBe('not-found');
  await call('updateBatch', { archived: true });
  expect(await importing(wanted[0])).toBe('batch-archived');
  expect(namesOf(await roster())).toEqual(['Om Rao']);
});

test('imports 500 students, and refuses one more', async () => {
  const { batch, call, add, show, roster } = await school();
  const text = Array.from({ length: 500 }, (_, at) => `${at + 1}. Child ${at % 450}`).join('\n');
  const { students } = await call('previewRoster', { source: { text } });
  const cards = await add(students.map(({ displayName }) => displayName));
  await show(cards);

  expect(new Set(cards.map(({ username }) => username)).size).toBe(500);
  expect(await outcomeOf(add(['Om Rao']))).toBe('batch-full');
  const enrolled = await roster();
  expect(namesOf(enrolled)).toEqual(namesOf(students));
  expect(enrolled.filter(({ awaitingCard }) => awaitingCard)).toEqual([]);
  expect(enrolled.map(({ studentId }) => studentId)).toContain(await signIn(cards[499]));
  expect((await docs.batch(batch.id).get()).data().studentCount).toBe(500);
}, 180_000);
