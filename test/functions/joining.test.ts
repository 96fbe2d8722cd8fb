import { randomUUID } from 'node:crypto';

import { runCall } from '../../functions/src/calls';
import { randomText } from '../../functions/src/core/random';
import { read, readAll } from '../../functions/src/core/refs';
import { createStudents, studentIdFor } from '../../functions/src/students/create';
import { discardAbandonedLogins, openLogin } from '../../functions/src/students/logins';
import { takeSeats } from '../../functions/src/students/seats';
import { usernameToTry } from '../../functions/src/students/username';
import { HOUR } from '../../src/domain/calendar';
import { limits } from '../../src/domain/limits';
import { addressFor } from '../../src/domain/text';
import { auth, db } from '../support/backend';
import { failing } from './support/database';
import { device } from './support/device';
import { classOf, docs, make, outcomeOf } from './support/school';

const requestFor = ({ code }, given = {}) => ({
  code,
  displayName: 'Riya Shah',
  password: 'mango42',
  requestId: randomUUID(),
  ...given,
});
const join = (request, circumstances?) => make.call(null, 'joinBatch', request, circumstances);
const countOf = async ({ id }) => (await read(docs.batch(id))).studentCount;
const rareName = () => randomText('abcdefghijkmnpqrstuvwxyz', 8);

async function loginsNamed(stem) {
  const usernames = await docs
    .usernames()
    .orderBy('__name__')
    .startAt(stem)
    .endAt(`${stem}~`)
    .get();
  return { usernames: usernames.size, accounts: await accountsNamed(stem) };
}

async function accountsNamed(stem, after?) {
  const { users, pageToken } = await auth.listUsers(1000, after);
  const { length } = users.filter(({ email }) => email?.startsWith(stem));
  return length + (pageToken ? await accountsNamed(stem, pageToken) : 0);
}

describe('joinBatch', () => {
  it('makes an account that can sign in, and puts it on the roster and the board', async () => {
    const { teacher, batch } = await classOf();
    const code = ` ${batch.code.slice(0, 3).toLowerCase()} ${batch.code.slice(3)}\n`;
    const reply = await join(requestFor({ code }, { displayName: '  Riya   Shah ' }));
    const { studentId, username } = reply;

    expect(reply).toMatchObject({
      username: expect.stringMatching(/^riya\d+$/),
      batchName: 'Level 2',
    });
    expect(await device().signIn(` ${username.toUpperCase()}`, 'mango42')).toBe(studentId);
    expect(await read(docs.user(studentId))).toMatchObject({
      role: 'student',
      displayName: 'Riya Shah',
      batchIds: [batch.id],
      memberships: [{ batchId: batch.id, teacherId: teacher.uid, leftAt: null }],
      zone: { name: 'Asia/Kolkata' },
    });
    expect(await readAll(docs.enrollments(batch.id))).toMatchObject([{ username, active: true }]);
    expect((await read(docs.board(batch.id))).names).toEqual({ [studentId]: 'Riya Shah' });
    expect(await countOf(batch)).toBe(1);
  });

  it.each([
    ['with', {}],
    ['without', { requestId: undefined }],
  ])('makes one account of a request sent five times %s its id', async (_, given) => {
    const { batch } = await classOf();
    const request = requestFor(batch, { displayName: rareName(), ...given });
    const replies = await Promise.all([1, 2, 3, 4].map(() => join(request)));

    expect(replies).toEqual(Array(4).fill(await join(request)));
    expect(await loginsNamed(request.displayName)).toEqual({ usernames: 1, accounts: 1 });
    expect(await countOf(batch)).toBe(1);
  });

  it('takes the password typed last on a retry, but not from a request replayed later', async () => {
    const request = requestFor((await classOf()).batch);
    const { studentId, username } = await join(request);
    await join({ ...request, password: 'papaya77' });
    const replayed = join({ ...request, password: 'stolen99' }, { at: Date.now() + 2 * HOUR });

    expect(await outcomeOf(replayed)).toBe('already-registered');
    expect(await device().signIn(username, 'papaya77')).toBe(studentId);
  });

  it('lets 30 children of one name join at once, and then a second batch', async () => {
    const { batch } = await classOf();
    const replies = await Promise.all(Array.from({ length: 30 }, () => join(requestFor(batch))));

    expect(new Set(replies.map(({ username }) => username)).size).toBe(30);
    expect(Object.keys((await read(docs.board(batch.id))).names)).toHaveLength(30);
    expect(await countOf(batch)).toBe(30);

    const { batch: second } = await classOf();
    await Promise.all(
      replies.map(({ studentId: uid }) => make.call({ uid }, 'joinAnotherBatch', second)),
    );
    expect(await countOf(second)).toBe(30);
  });

  it('gives the last two seats to two of six, and leaves nothing of the rest', async () => {
    const { batch } = await classOf();
    await docs.batch(batch.id).update({ studentCount: limits.studentsInBatch - 2 });
    const displayName = rareName();
    const outcomes = await Promise.all(
      Array.from({ length: 6 }, () => outcomeOf(join(requestFor(batch, { displayName })))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'accepted', ...Array(4).fill('batch-full')]);
    expect(await countOf(batch)).toBe(limits.studentsInBatch);
    expect(await loginsNamed(displayName)).toEqual({ usernames: 2, accounts: 2 });
  });

  it('notices the last seat going to another server meanwhile', async () => {
    const { batch } = await classOf();
    const overtaken = takeSeats(db, batch.id, async () => {
      await docs.batch(batch.id).update({ studentCount: limits.studentsInBatch });
      return 1;
    });

    expect(await outcomeOf(overtaken)).toBe('batch-full');
    expect(await countOf(batch)).toBe(limits.studentsInBatch);
  });

  it('leaves nothing when Auth fails', async () => {
    const { batch } = await classOf();
    const request = requestFor(batch, { displayName: rareName() });
    const context = { ...make.context(null), auth: failing(auth, 'createUser') };

    await expect(runCall('joinBatch', context, request)).rejects.toThrow('Interrupted');
    expect(await loginsNamed(request.displayName)).toEqual({ usernames: 0, accounts: 0 });
    expect(await countOf(batch)).toBe(0);
  });

  it('has the login of a join that died half way removed after an hour', async () => {
    const at = Date.UTC(2020, 0);
    const displayName = rareName();
    const newcomer = { studentId: studentIdFor(randomUUID()), displayName, password: 'mango42' };
    await openLogin(make.context(null, { at }), newcomer);
    await discardAbandonedLogins(make.context(null, { at: at + 2 * HOUR }));

    expect(await loginsNamed(displayName)).toEqual({ usernames: 0, accounts: 0 });
  });

  it('passes over a username whose address somebody signed up with', async () => {
    const { batch } = await classOf();
    const [studentId, displayName] = [studentIdFor(randomUUID()), rareName()];
    await auth.createUser({ email: addressFor(usernameToTry(displayName, studentId, 0)) });
    const newcomer = { studentId, displayName, password: 'mango42' };
    const [{ username }] = await createStudents(make.context(null), batch.id, [newcomer]);

    expect(await device().signIn(username, 'mango42')).toBe(studentId);
  });
});

describe('joinAnotherBatch', () => {
  it('adds the batch once, and the streak follows its zone', async () => {
    const {
      batch,
      students: [riya],
    } = await classOf(['Riya']);
    const { batch: other } = await classOf([], { timeZone: 'Europe/London' });
    const replies = await Promise.all([1, 2].map(() => make.call(riya, 'joinAnotherBatch', other)));

    expect(replies).toEqual(Array(2).fill({ batchId: other.id, batchName: other.name }));
    expect(await read(docs.user(riya.uid))).toMatchObject({
      batchIds: [batch.id, other.id],
      zone: { name: 'Europe/London' },
    });
    expect(await countOf(other)).toBe(1);
  });

  it('stops at 20 batches, not counting archived ones', async () => {
    const {
      teacher,
      batch,
      students: [riya],
    } = await classOf(['Riya']);
    const joinNew = async () => make.call(riya, 'joinAnotherBatch', await make.batch(teacher));
    for (let count = 1; count < limits.batchesPerStudent; count++) await joinNew();

    expect(await outcomeOf(joinNew())).toBe('too-many-batches');
    await make.call(teacher, 'updateBatch', { batchId: batch.id, archived: true });
    expect(await outcomeOf(joinNew())).toBe('accepted');
  });
});
