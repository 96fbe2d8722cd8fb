import { randomUUID } from 'node:crypto';

import { formWith } from '../../dev/builders';
import { device } from './support/device';
import { classOf, make } from './support/school';

it('takes a class from a new batch to an open test', async () => {
  const [teacher, child] = [device(), device()];
  const { email, password } = await make.teacher();
  await teacher.signIn(email, password);
  const batchId = randomUUID();
  const { code } = await teacher.call('createBatch', {
    batchId,
    name: 'Level 2',
    level: 2,
    timeZone: 'Asia/Kolkata',
  });

  const { username } = await child.call('joinBatch', {
    code,
    displayName: 'रिया',
    password: 'mango42',
  });
  await child.signIn(username, 'mango42');
  const form = formWith({ kind: 'test', batchIds: [batchId] });
  const { taskIds } = await teacher.call('publishTask', { seriesId: randomUUID(), form });

  expect(username).toMatch(/^riya\d+$/);
  expect((await child.read(`assignments/${taskIds[0]}/questions/set`)).questions).toHaveLength(10);
});

it('sends a refusal with its name and its words', async () => {
  const join = (given) =>
    device().call('joinBatch', {
      code: 'ZZZZZZ',
      displayName: 'Riya',
      password: 'mango42',
      ...given,
    });

  await expect(join({})).rejects.toMatchObject({
    code: 'functions/not-found',
    details: { refusal: 'code-not-found', message: 'Code not found' },
  });
  await expect(join({ password: 'abc' })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { refusal: 'malformed', message: 'Use at least 6 characters.' },
  });
});

it('ends a sign-in made just before a password reset, and admits one made just after', async () => {
  const {
    teacher,
    batch,
    students: [riya],
  } = await classOf(['Riya']);
  const [lost, own] = [device(), device()];
  await lost.signIn(riya.username, riya.password);
  const reset = await make.call(teacher, 'resetStudentPassword', {
    batchId: batch.id,
    studentId: riya.uid,
  });
  await own.signIn(reset.username, reset.password);

  expect(reset.password).toMatch(/^[a-z]{6}[2-9]{2}$/);
  expect(await own.read(`batches/${batch.id}`)).toMatchObject({ name: batch.name });
  await expect(lost.read(`users/${riya.uid}`)).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(lost.call('endOtherSignIns', {})).rejects.toMatchObject({
    details: { refusal: 'signed-out' },
  });
  expect(await own.call('endOtherSignIns', {})).toBeNull();
  await expect(device().signIn(riya.username, riya.password)).rejects.toThrow(
    'auth/wrong-password',
  );
});
