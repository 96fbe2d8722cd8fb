import { randomUUID } from 'node:crypto';

import { read } from '../../functions/src/core/refs';
import { addressFor } from '../../src/domain/text';
import { auth } from '../support/backend';
import { docs, make, outcomeOf } from './support/school';

const register = (account) =>
  outcomeOf(make.call(account, 'registerTeacher', { displayName: 'Eve' }));

it('registers a teacher once, and renames them', async () => {
  const teacher = await make.teacher({ displayName: ' Meera  Nair ' });
  const stored = () => read(docs.user(teacher.uid));

  expect(await register(teacher)).toBe('already-registered');
  expect(await stored()).toMatchObject({
    role: 'teacher',
    displayName: 'Meera Nair',
    email: teacher.email,
  });
  await make.call(teacher, 'renameTeacher', { displayName: 'Mrs Nair' });
  expect((await stored()).displayName).toBe('Mrs Nair');
});

it.each([
  ["a student's address", { email: addressFor(randomUUID()) }],
  ['no address', {}],
])('does not make a teacher of an account with %s', async (_, details) => {
  const account = await auth.createUser(details);

  expect(await register(account)).toBe('not-allowed');
  expect(await read(docs.user(account.uid))).toBeUndefined();
});

it("ends every sign-in older than the caller's, and forgets its push token", async () => {
  const teacher = await make.teacher();
  const end = (authTime) => outcomeOf(make.call(teacher, 'endOtherSignIns', {}, { authTime }));
  await docs.user(teacher.uid).update({ fcmToken: 'lost-phone' });

  expect([await end(2000), await end(1999), await end(2000)]).toEqual([
    'accepted',
    'signed-out',
    'accepted',
  ]);
  expect(await read(docs.user(teacher.uid))).toMatchObject({ validAfter: 2000, fcmToken: null });
});
