import fc from 'fast-check';

import { usernameStem, usernameToTry } from './username';

it.each([
  ['Riya Shah', 'riya'],
  ['Aarav', 'aarav'],
  ['रिया शर्मा', 'riya'],
  ['Дмитрий', 'dmitriy'],
  ['李明', 'li'],
  ['さくら', 'sakura'],
  ['Søren', 'soren'],
  ['Nguyễn Văn', 'nguyen'],
  ['K.S. Lakshminarayanan', 'lakshmin'],
  [`O'Neil, "Jo"`, 'oneil'],
  ['=1+1', 'star'],
  ['😀', 'star'],
])('starts the username of %s with %s', async (name, stem) => {
  expect(await usernameStem(name)).toBe(stem);
});

it('makes a short ASCII username of any name', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.uuid(), async (name, studentId) => {
      expect(usernameToTry(await usernameStem(name), studentId, 0)).toMatch(/^[a-z]{2,8}[2-9]{2}$/);
    }),
  ));

it('adds digits as the short usernames run out', () => {
  const lengths = [0, 2, 3, 9].map((turn) => usernameToTry('riya', 's_1', turn).length);
  expect(lengths).toEqual([6, 6, 7, 9]);
});
