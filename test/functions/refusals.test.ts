import { randomUUID } from 'node:crypto';

import { formWith, planWith } from '../../dev/builders';
import { requestSchemas } from '../../src/domain/contracts/calls';
import { documentsMentioning } from './support/database';
import { classOf, docs, make, outcomeOf } from './support/school';

const newId = randomUUID();
let teacher, student, outsider, sound, before;

const everything = () =>
  documentsMentioning(newId, teacher.uid, student.uid, sound.batchId, outsider.batch.id);

beforeAll(async () => {
  const own = await classOf(['Riya']);
  ({
    teacher,
    students: [student],
  } = own);
  outsider = await classOf();
  await docs.user(teacher.uid).update({ validAfter: 1000 });
  // Every call ignores the fields that it does not know, so this one request suits them all.
  sound = {
    batchId: own.batch.id,
    toBatchId: (await make.batch(teacher)).id,
    studentId: student.uid,
    seriesId: (await make.publish(teacher, [own.batch])).seriesId,
    form: formWith({ batchIds: [own.batch.id] }),
    code: outsider.batch.code,
    name: 'Changed',
    displayName: 'Changed',
    password: 'changed',
    level: 3,
    timeZone: 'UTC',
    replace: true,
  };
  before = await everything();
});

function send(who, name, changes = {}, circumstances?) {
  const fresh = { createBatch: { batchId: newId }, publishTask: { seriesId: newId } }[name];
  const request = { ...sound, ...fresh, ...changes, form: { ...sound.form, ...changes.form } };
  return outcomeOf(make.call(who, name, request, circumstances));
}

it.each(Object.keys(requestSchemas))('%s refuses what is no request at all', async (name) => {
  for (const data of [null, undefined, 7, 'text', []]) {
    expect(await outcomeOf(make.call(teacher, name, data))).toBe('malformed');
  }
});

it.each([
  ['registerTeacher', { displayName: ' \u200b ' }],
  ['renameTeacher', { displayName: 'x'.repeat(61) }],
  ['joinBatch', { displayName: '' }],
  ['joinBatch', { password: '12345' }],
  ['joinAnotherBatch', { code: 123456 }],
  ['createBatch', { batchId: 'a/b/c' }],
  ['createBatch', { batchId: 's_0123456789abcdef01234567' }],
  ['createBatch', { level: 11 }],
  ['createBatch', { timeZone: 'Mars/Olympus' }],
  ['updateBatch', { timeZone: 'Nowhere+05' }],
  ['updateBatch', { taught: ['big+10'] }],
  ['updateBatch', { freePracticeCap: -1 }],
  ['renewJoinCode', { replace: 'yes' }],
  ['renameStudent', { displayName: null }],
  ['removeStudent', { studentId: '../x' }],
  ['moveStudent', { toBatchId: '' }],
  ['resetStudentPassword', { password: 'abc' }],
  ['publishTask', { seriesId: 'a_0_0' }],
  ['publishTask', { form: { title: 'x'.repeat(121) } }],
  ['publishTask', { form: { batchIds: [] } }],
  ['publishTask', { form: { dueAt: 1 } }],
  ['publishTask', { form: { opensAt: 1, repeat: 'daily' } }],
  ['publishTask', { form: { repeat: 'daily', repeatUntil: '2030-02-30' } }],
  ['publishTask', { form: { plan: planWith({ questionCount: 1e9 }) } }],
  ['closeTask', { taskId: 5 }],
])('%s refuses %j', async (name, changes) => {
  expect(await send(teacher, name, changes)).toBe('malformed');
});

const onOwnThings = [
  'updateBatch',
  'renewJoinCode',
  'renameStudent',
  'removeStudent',
  'moveStudent',
  'resetStudentPassword',
  'publishTask',
  'closeTask',
];

it.each(['renameTeacher', 'createBatch', ...onOwnThings])(
  '%s is for a signed-in teacher',
  async (name) => {
    expect(await send(null, name)).toBe('signed-out');
    expect(await send({ uid: 'unregistered' }, name)).toBe('signed-out');
    expect(await send(teacher, name, {}, { authTime: 999 })).toBe('signed-out');
    expect(await send(student, name)).toBe('not-allowed');
  },
);

it.each(onOwnThings)('%s is not for another teacher', async (name) => {
  expect(await send(outsider.teacher, name)).toBe('not-allowed');
});

it.each(['registerTeacher', 'joinAnotherBatch', 'endOtherSignIns', 'deleteAccount'])(
  '%s needs a sign-in',
  async (name) => {
    expect(await send(null, name)).toBe('signed-out');
  },
);

it("keeps teachers out of one another's classes", async () => {
  const ownBatch = { batchId: outsider.batch.id };

  expect(await send(teacher, 'joinAnotherBatch')).toBe('not-allowed');
  expect(await send(teacher, 'moveStudent', { toBatchId: outsider.batch.id })).toBe('not-allowed');
  expect(await send(outsider.teacher, 'resetStudentPassword', ownBatch)).toBe('not-found');
  expect(await send(outsider.teacher, 'renameStudent', ownBatch)).toBe('not-found');
});

it('has changed nothing by any of these refusals', async () => {
  expect(await everything()).toEqual(before);
});
