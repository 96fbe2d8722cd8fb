import { randomUUID } from 'node:crypto';

import { forgetOldGuesses } from '../../functions/src/batches/redeem';
import { randomText } from '../../functions/src/core/random';
import { readAll } from '../../functions/src/core/refs';
import { DAY, MINUTE } from '../../src/domain/calendar';
import { classOf, docs, make, outcomeOf } from './support/school';

const at = Date.UTC(2090, 2, 1);

function tryCode(code, circumstances = {}) {
  const request = { code, displayName: 'Riya', password: 'mango42', requestId: randomUUID() };
  return outcomeOf(make.call(null, 'joinBatch', request, { at, ...circumstances }));
}

it('makes a code without look-alikes, which lasts 30 days and can be renewed', async () => {
  const { teacher, batch } = await classOf([], { at });
  const expiry = { at: at + 30 * DAY };

  expect(batch.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(await tryCode(batch.code, { at: expiry.at - 1 })).toBe('accepted');
  expect(await tryCode(batch.code, expiry)).toBe('code-not-found');

  const renewed = await make.call(
    teacher,
    'renewJoinCode',
    { batchId: batch.id, replace: false },
    expiry,
  );
  expect(renewed).toEqual({ code: batch.code, expiresAt: at + 60 * DAY });
  expect(await tryCode(batch.code, expiry)).toBe('accepted');
});

it('voids a code that is replaced', async () => {
  const { teacher, batch } = await classOf([], { at });
  const { code } = await make.call(
    teacher,
    'renewJoinCode',
    { batchId: batch.id, replace: true },
    { at },
  );

  expect(await tryCode(batch.code)).toBe('code-not-found');
  expect(await tryCode(code)).toBe('accepted');
});

it.each(['', 'ABC', 'A/B/CD', '..', 'OOOOOO', '__AB__'])(
  'does not find the code "%s"',
  async (code) => {
    expect(await tryCode(code)).toBe('code-not-found');
  },
);

it('lets a fumbling class in, and stops a guesser for a while at that address only', async () => {
  const { batch } = await classOf([], { at });
  const classroom = { address: randomUUID() };
  const wrong = new Set();
  while (wrong.size < 200) wrong.add(randomText('ABCDEFGH', 6));
  const [last, ...slips] = wrong;

  for (const code of [...slips, ...slips.slice(0, 5), 'ABC', 'O0O0O0']) {
    expect(await tryCode(code, classroom)).toBe('code-not-found');
  }
  expect(await tryCode(batch.code, classroom)).toBe('accepted');
  expect(await tryCode(batch.code, classroom)).toBe('accepted');

  await tryCode(last, classroom);
  expect(await tryCode(batch.code, classroom)).toBe('too-many-tries');
  expect(await tryCode(batch.code)).toBe('accepted');

  const later = { ...classroom, at: at + 15 * MINUTE };
  expect(await tryCode(batch.code, later)).toBe('accepted');
  await forgetOldGuesses(make.context(null, later));
  expect(await readAll(docs.wrongGuesses().where('codes', 'array-contains', last))).toEqual([]);
});
