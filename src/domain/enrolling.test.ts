import fc from 'fast-check';

import { planImport } from './enrolling';

const rosterOf = (...names) =>
  names.map((displayName, at) => ({
    displayName,
    studentId: `s${at}`,
    username: `u${at}`,
    joinedAt: at,
  }));
const listOf = (...names) => names.map((displayName) => ({ displayName }));

test('a name matches the roster whatever its case, accents, punctuation or order', () => {
  const { rows } = planImport(
    listOf('ONEIL, jose', 'रिया', 'राय'),
    rosterOf('José O’Neil', 'रिया'),
  );
  expect(rows.map(({ match }) => match?.username)).toEqual(['u0', 'u1', undefined]);
});

test('each child on the roster accounts for one of the list, so a namesake is added', () => {
  const { newcomers } = planImport(listOf('Om', 'Om', 'Om'), rosterOf('Om'));
  expect(newcomers.map(({ namesake }) => namesake)).toEqual([1, 2]);
});

test("the teacher's choices leave no gap among namesakes", () => {
  const names = [true, false, undefined].map((add) => ({ displayName: 'Om', add }));
  const { rows, newcomers } = planImport(names, rosterOf('Om'));
  expect(rows.map(({ adding }) => adding)).toEqual([true, false, true]);
  expect(newcomers.map(({ namesake }) => namesake)).toEqual([1, 2]);
});

test('a child without a card is told from an older namesake', () => {
  const [older, newer] = rosterOf('Om', 'Om');
  const { cardless } = planImport([], [{ ...newer, awaitingCard: true }, older]);
  expect(cardless).toEqual([{ displayName: 'Om', namesake: 1 }]);
});

test('an import stopped anywhere and planned again adds exactly the rest', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('Om', 'om', 'Mia', 'Al Bo')),
      fc.nat(10),
      (names, stop) => {
        const { newcomers } = planImport(listOf(...names), rosterOf(...names.slice(0, stop)));
        expect(newcomers).toEqual(planImport(listOf(...names), []).newcomers.slice(stop));
      },
    ),
  );
});
