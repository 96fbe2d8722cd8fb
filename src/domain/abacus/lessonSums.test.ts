import fc from 'fast-check';

import { workOnBeads } from '../../../test/support/pupils/beads';
import { formulaIds } from '../model/question';
import { questionsFit } from '../questions/fits';
import { generateQuestions } from '../questions/generate';
import { defaultSettings } from '../questions/presets';
import { settingsProblem } from '../questions/problems';
import { lessonSupply } from './lessonSpace';
import { defaultTaught, todaysLesson } from './syllabus';

const taughtSets = fc.oneof(
  fc.shuffledSubarray([...formulaIds], { maxLength: 4 }),
  fc.shuffledSubarray([...formulaIds]),
);
const lessons = taughtSets.chain((taught) =>
  fc.record({
    taught: fc.constant(taught),
    focus: fc.shuffledSubarray(taught, { maxLength: Math.min(2, taught.length) }),
  }),
);
const columnOperations = ['add', 'subtract', 'mixed'];
const rowCounts = fc.integer({ min: 2, max: 15 });
const lessonOf = (operation, digits, rows, taught, focus = []) => ({
  ...defaultSettings,
  operations: [operation],
  digits,
  rows,
  questionCount: 100,
  lesson: { taught, focus },
});

test('every step is direct or taught and every sum has the focus, or a fix is offered that does', () => {
  const anySettings = fc.record({
    operations: fc.subarray(columnOperations, { minLength: 1, maxLength: 2 }),
    digits: fc.integer({ min: 1, max: 6 }),
    rows: rowCounts,
    lesson: lessons,
  });
  fc.assert(
    fc.property(anySettings, fc.integer(), (chosen, seed) => {
      const asked = { ...defaultSettings, ...chosen };
      const problem = settingsProblem(asked);
      const settings = problem ? problem.fix : asked;
      const { taught, focus } = asked.lesson;
      const questions = generateQuestions(settings, seed);
      expect(questionsFit([settings], questions)).toBe(true);
      const faulty = questions.filter(({ operands, answer }) => {
        const { total, formulas } = workOnBeads(operands);
        const focused = focus.length === 0 || formulas.some((one) => focus.includes(one));
        return total !== answer || !focused || formulas.some((one) => !taught.includes(one));
      });
      expect(faulty).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

const beadWork = new Map();
function formulasFrom(total, operand) {
  const key = total * 1000 + operand;
  if (!beadWork.has(key)) beadWork.set(key, workOnBeads([total, operand]).formulas);
  return beadWork.get(key);
}

/** Tries every operand on the beads, and counts the sums up to two. */
function countOnBeads({ operation, digits, rows, lesson: { taught, focus } }) {
  const signs = { add: [1], subtract: [-1], mixed: [1, -1] }[operation];
  const known = new Map();
  function count(total, row, focused) {
    if (row === rows) return focused ? 1 : 0;
    const key = `${total} ${row} ${focused}`;
    if (known.has(key)) return known.get(key);
    let found = 0;
    for (const sign of row === 0 ? [1] : signs) {
      for (let size = 10 ** (digits - 1); size < 10 ** digits && found < 2; size++) {
        if (total + sign * size < 0) break;
        const used = formulasFrom(total, sign * size);
        if (used.some((one) => !taught.includes(one))) continue;
        found += count(
          total + sign * size,
          row + 1,
          focused || used.some((one) => focus.includes(one)),
        );
      }
    }
    known.set(key, found);
    return found;
  }
  return Math.min(2, count(0, 0, focus.length === 0));
}

test('a lesson is refused exactly when trying every sum finds none', () => {
  const shapes = fc.record({
    operation: fc.constantFrom(...columnOperations),
    digits: fc.constantFrom(1, 2),
    rows: rowCounts,
    lesson: lessons,
  });
  fc.assert(
    fc.property(shapes, (shape) => {
      expect(lessonSupply(shape)).toBe(['none', 'one', 'several'][countOnBeads(shape)]);
    }),
    { numRuns: 300 },
  );
});

test.each([
  [6, 15, 5],
  [3, 2, 60],
])(
  'any formula, taught alone, can be the focus at %i digits and %i rows',
  (digits, rows, questionCount) => {
    for (const formula of formulaIds) {
      const settings = { ...lessonOf('mixed', digits, rows, [formula], [formula]), questionCount };
      for (const { operands } of generateQuestions(settings, 1)) {
        expect(new Set(workOnBeads(operands).formulas)).toEqual(new Set([formula]));
      }
    }
  },
);

test.each([
  [lessonOf('mixed', 1, 3, []), 50],
  [lessonOf('add', 1, 3, []), 28],
  [lessonOf('mixed', 1, 4, ['small+4'], ['small+4']), 65],
  [lessonOf('add', 3, 3, ['combo+9'], ['combo+9']), 95],
])('sums are varied (%#)', (settings, least) => {
  const different = new Set(generateQuestions(settings, 3).map(({ operands }) => operands.join()));
  expect(different.size).toBeGreaterThanOrEqual(least);
});

test('revision gives the rare formulas their turn', () => {
  const questions = generateQuestions(lessonOf('mixed', 3, 5, [...formulaIds]), 1);
  expect(new Set(questions.flatMap(({ operands }) => workOnBeads(operands).formulas)).size).toBe(
    34,
  );
});

describe('the syllabus', () => {
  test('starts with no formulas and has taught all by level 5', () => {
    expect([1, 2, 3, 4, 5, 10].map((level) => new Set(defaultTaught(level)).size)).toEqual([
      0, 8, 17, 26, 34, 34,
    ]);
  });

  test("today's lesson is the formula ticked last, or revision at the upper levels", () => {
    expect(
      todaysLesson({ level: 2, taught: ['small+1', 'small+4', 'small+2'] }).lesson.focus,
    ).toEqual(['small+2']);
    expect(todaysLesson({ level: 7, taught: defaultTaught(7) }).lesson.focus).toEqual([]);
  });

  test("today's lesson can be set whatever has been ticked", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), taughtSets, (level, taught) => {
        expect(settingsProblem(todaysLesson({ level, taught }))).toBeNull();
      }),
    );
  });
});
