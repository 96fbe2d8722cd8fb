import { tenSums, workWith } from '../../../test/support/work';
import { markWork, weakestArea } from './marking';
import { settingsKey } from './settingsKey';

const paper = [
  { ...tenSums, questionCount: 5 },
  { ...tenSums, operations: ['multiply'], digits: 3, questionCount: 5 },
];

describe('marking', () => {
  test('a skipped question was reached, and the one on screen at zero was not', () => {
    expect(markWork(workWith('rrwsrt'))).toMatchObject({
      correct: 3,
      total: 10,
      accuracy: 0.3,
      reached: 5,
      reachedAccuracy: 0.6,
      msPerQuestion: 12_000,
      missed: [2, 3],
    });
  });

  test('an untouched drill has no pace and no accuracy on questions reached', () => {
    expect(markWork(workWith('t'))).toMatchObject({ reachedAccuracy: null, msPerQuestion: null });
  });

  test('a paper is scored by section and by operation', () => {
    expect(markWork(workWith('rrrrwrw', { sections: paper }))).toMatchObject({
      sections: [
        { correct: 4, total: 5, reached: 5, ms: 15_000 },
        { correct: 1, total: 5, reached: 2, ms: 6000 },
      ],
      byOperation: { add: { correct: 4, total: 5 }, multiply: { correct: 1, total: 5 } },
    });
  });

  test('time taken stays within the limit', () => {
    const work = workWith('r');
    expect(markWork({ ...work, startedAt: 0 }).durationMs).toBe(60_000);
    expect(markWork({ ...work, startedAt: work.finishedAt + 1 }).durationMs).toBe(0);
  });

  test('only answers too fast to type are flagged', () => {
    const work = workWith('rrrrrrrrrr');
    const flagged = (msOf) =>
      markWork({ ...work, answers: work.answers.map((one, at) => ({ ...one, ms: msOf(at) })) })
        .flagged;
    expect(flagged(() => 600)).toBe(false);
    expect(flagged((at) => (at < 2 ? 40 : 3000))).toBe(false);
    expect(flagged(() => 40)).toBe(true);
    expect(markWork({ ...work, startedAt: work.finishedAt - 500 }).flagged).toBe(true);
  });

  test('the weakest area is judged on the questions reached', () => {
    expect(weakestArea(workWith('rrrrwrw', { sections: paper }))).toMatchObject({
      operation: 'multiply',
      digits: 3,
      settings: { operations: ['multiply'], digits: 3, secondDigits: 1, questionCount: 10 },
    });
    expect(weakestArea(workWith('rrrrwt', { sections: paper })).operation).toBe('add');
    expect(weakestArea(workWith('rrrt'))).toBeNull();
  });
});

describe('the same settings', () => {
  const { plan, origin } = workWith('');
  const keyOf = (section, rest = {}) =>
    settingsKey({ origin, plan: { ...plan, sections: [{ ...tenSums, ...section }], ...rest } });

  test('ignore order, the time limit and what the operations do not use', () => {
    expect(keyOf({ operations: ['add', 'divide'] })).toBe(keyOf({ operations: ['divide', 'add'] }));
    expect(keyOf({ secondDigits: 2 }, { timeLimitSec: null })).toBe(keyOf({}));
    expect(keyOf({ operations: ['multiply'], rows: 9 })).toBe(keyOf({ operations: ['multiply'] }));
  });

  test('differ in anything that shapes the questions, and make valid ids', () => {
    const keys = [
      keyOf({}),
      keyOf({ digits: 3 }),
      keyOf({ rows: 4 }),
      keyOf({ questionCount: 20 }),
      keyOf({ operations: ['multiply'] }),
      keyOf({ operations: ['multiply'], secondDigits: 2 }),
      keyOf({ lesson: { taught: [], focus: [] } }),
      keyOf({ lesson: { taught: ['combo-9'], focus: [] } }),
      keyOf({ lesson: { taught: ['combo-9'], focus: ['combo-9'] } }),
      keyOf({}, { presentation: { style: 'flash', msPerNumber: 866.67 } }),
      settingsKey({ plan, origin: { mode: 'free', sprint: true } }),
    ];
    expect(new Set(keys).size).toBe(keys.length);
    for (const key of keys) expect(key).toMatch(/^[a-z0-9][\w-]*$/);
  });
});
