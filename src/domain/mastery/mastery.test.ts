import fc from 'fast-check';

import { answersOf, carelessness, fumbling } from '../../../test/support/pupils/pupils';
import { falseAlarms, namedFirst, trialSums } from '../../../test/support/pupils/trials';
import { answerWithSlip } from '../abacus/slips';
import { defaultTaught } from '../abacus/syllabus';
import { formulaIds } from '../model/question';
import { generateQuestions } from '../questions/generate';
import { wholeNumbers } from '../questions/numbers';
import { defaultSettings } from '../questions/presets';
import { planProblem } from '../questions/problems';
import { seededRandom } from '../questions/random';
import {
  addEvidence,
  masteredFormulasOf,
  noMastery,
  statusOf,
  weakFormulas,
  weakFormulasOf,
} from './mastery';
import { reteachGroups, reteachPlan, weakSpotSettings } from './reteach';

const batch = { level: 5, taught: defaultTaught(5) };
const tenSumsOn = (formula, seed) =>
  generateQuestions(reteachPlan(formula, batch).sections[0], seed).slice(0, 10);
const rightly = (questions) => questions.map((question) => ({ question, given: question.answer }));
const fumbled = (formula, seed = 1) =>
  tenSumsOn(formula, seed).map((question) => ({
    question,
    given:
      answerWithSlip(question, 'fiveBead', formula) ?? answerWithSlip(question, 'carry', formula),
  }));
const after = (...attempts) =>
  attempts.reduce((mastery, answers, day) => addEvidence(mastery, answers, day), noMastery);

test.each(formulaIds)(
  'one fumbled task shows %s alone, and ten right answers clear it',
  (formula) => {
    const weak = after(fumbled(formula));
    expect(weakFormulasOf(weak)).toEqual([formula]);
    expect(weakFormulasOf(addEvidence(weak, rightly(tenSumsOn(formula, 2)), 1))).toEqual([]);
  },
);

test('a long weakness clears as quickly, and a relapse shows again', () => {
  const mended = after(
    ...wholeNumbers(1, 12).map((seed) => fumbled('combo+7', seed)),
    rightly(tenSumsOn('combo+7', 0)),
  );
  expect(weakFormulasOf(mended)).toEqual([]);
  expect(masteredFormulasOf(mended)).toContain('combo+7');
  expect(weakFormulasOf(addEvidence(mended, fumbled('combo+7').slice(0, 4), 99))).toEqual([
    'combo+7',
  ]);
});

test('two weaknesses are both named, the worse first', () => {
  expect(
    weakFormulas([
      ...fumbled('small-3').slice(0, 6),
      ...fumbled('combo+8', 2),
      ...fumbled('combo+8', 3),
    ]),
  ).toEqual(['combo+8', 'small-3']);
});

test('an old attempt uploaded late does not undo the mending that followed it', () => {
  const [old, recent] = [fumbled('big+9'), rightly(tenSumsOn('big+9', 2))];
  expect(addEvidence(addEvidence(noMastery, recent, 1), old, 0)).toEqual(after(old, recent));
});

test('a weakness outlasts any amount of work that avoids it, in a state that stays small and plain', () => {
  const direct = { ...trialSums.plain, questionCount: 100, lesson: { taught: [], focus: [] } };
  const mastery = after(
    fumbled('big-4'),
    ...wholeNumbers(1, 10).map((seed) => rightly(generateQuestions(direct, seed))),
  );
  const stored = JSON.stringify(mastery);
  expect(weakFormulasOf(mastery)).toEqual(['big-4']);
  expect(stored.length).toBeLessThan(6000);
  expect(stored).not.toContain('[[');
  expect(JSON.parse(stored)).toStrictEqual(mastery);
});

test('unanswered questions and products are no evidence', () => {
  const blank = tenSumsOn('big+9', 1).map((question) => ({ question, given: null }));
  const products = generateQuestions({ ...defaultSettings, operations: ['multiply'] }, 1);
  expect(after(blank, rightly(products))).toBe(noMastery);
});

test('a formula is unknown, then learning, then mastered; one mistake is not a weakness', () => {
  const answers = rightly(tenSumsOn('big+9', 1));
  expect([0, 4, 5, 8].map((count) => statusOf(after(answers.slice(0, count)), 'big+9'))).toEqual([
    'unknown',
    'unknown',
    'learning',
    'mastered',
  ]);
  expect(statusOf(after(fumbled('big+9').slice(0, 1)), 'big+9')).toBe('unknown');
});

test('finding long sums harder than short ones is not blamed on a formula', () => {
  const random = seededRandom(1);
  const work = (rate, size) =>
    answersOf(
      { careless: { how: carelessness['a wrong digit'], rate } },
      generateQuestions({ ...trialSums.plain, ...size }, random.int(0, 1e9)),
      random,
    );
  const blamed = wholeNumbers(1, 20).filter(
    () =>
      weakFormulas([...work(0.02, { digits: 1, rows: 3 }), ...work(0.45, { digits: 3, rows: 10 })])
        .length > 0,
  );
  expect(blamed.length).toBeLessThanOrEqual(2);
});

describe('reteaching', () => {
  test('groups children by formula, largest group first, with their own mistakes', () => {
    const children = ['small+4', 'combo+7', 'combo+7'].map((formula, id) => ({
      id,
      mastery: after(fumbled(formula, id)),
    }));
    const groups = reteachGroups([...children, { id: 3, mastery: noMastery }]);
    expect(groups.map((group) => [group.formula, group.children.map(({ id }) => id)])).toEqual([
      ['combo+7', [1, 2]],
      ['small+4', [0]],
    ]);
    expect(groups[0].examples).toHaveLength(2);
    for (const { child, question, given, slip } of groups[0].examples) {
      expect(slip).toBe('fiveBead');
      expect(
        fumbled('combo+7', child.id).map((one) => [one.question.operands, one.given]),
      ).toContainEqual([question.operands, given]);
    }
  });

  test('has a task for any formula in any batch', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...formulaIds),
        fc.integer({ min: 1, max: 10 }),
        fc.subarray([...formulaIds]),
        (formula, level, taught) => {
          const plan = reteachPlan(formula, { level, taught });
          expect(planProblem(plan)).toBeNull();
          expect(plan.sections[0].lesson.focus).toEqual([formula]);
        },
      ),
    );
  });

  test('keeps weak-spot practice within what has been taught', () => {
    const mastery = after(fumbled('combo+7'));
    expect(weakSpotSettings(mastery, batch).lesson).toEqual({
      taught: batch.taught,
      focus: ['combo+7'],
    });
    expect(weakSpotSettings(mastery, { level: 2, taught: defaultTaught(2) })).toBeNull();
  });
});

describe.each(Object.entries(trialSums))('simulated pupils on %s sums', (_, sums) => {
  const meanOver = (ways, share, pupils) => {
    const shares = Object.values(ways).map((how, way) =>
      share(how, { sums, pupils, seed: 700 + way }),
    );
    return shares.reduce((sum, one) => sum + one) / shares.length;
  };

  test('have the formula that they fumble named first at least 90% of the time', () => {
    expect(meanOver(fumbling, namedFirst, 34)).toBeGreaterThanOrEqual(0.9);
  });

  test('who are only careless are given a weak formula at most 5% of the time', () => {
    expect(meanOver(carelessness, falseAlarms, 25)).toBeLessThanOrEqual(0.05);
  });
});
