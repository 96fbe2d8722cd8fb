import fc from 'fast-check';

import { tenSums, workWith } from '../../../test/support/work';
import { questionsFit } from '../questions/fits';
import { markWork } from '../scoring/marking';
import { confirmAnswer, eraseDigit, goTo, typedAnswer, typeDigit } from './moves';
import { advance, attemptOf, beginRun, LEAD_IN_MS, remainingMs, reopen } from './run';
import { practiceOf, rerunOf, sprintOf, untimedPlan, withQuestions } from './setups';

const START = Date.parse('2027-01-04T12:00Z');
const untimed = practiceOf(untimedPlan(tenSums));
const minuteTest = {
  title: 'Test',
  origin: { mode: 'assigned', taskId: 't', kind: 'test', dueAt: START },
  plan: { ...untimed.plan, timeLimitSec: 60 },
};

/** Both clocks, in seconds from the end of the lead-in. */
const at = (wall, steady = wall) => ({ wall: START + wall * 1000, steady: steady * 1000 });
const leadingIn = (drill = minuteTest) =>
  beginRun('id', withQuestions(drill, 1), at(-LEAD_IN_MS / 1000), START);
const begun = (drill?) => advance(leadingIn(drill), at(0));
const type = (run, digits) => [...String(digits)].map(Number).reduce(typeDigit, run);

/** Right answers, five seconds each. */
function answer(run, count) {
  for (let done = 1; done <= count; done++) {
    run = confirmAnswer(type(advance(run, at(5 * done)), run.questions[run.current].answer));
  }
  return run;
}

describe('the clock', () => {
  test('the lead-in costs no time and takes no keys', () => {
    const run = goTo(type(advance(leadingIn(), at(-1)), 7), 3);
    expect([remainingMs(run), typedAnswer(run), run.current]).toEqual([60_000, null, 0]);
    expect(advance(run, at(2)).answers[0].ms).toBe(2000);
  });

  test('at zero the drill ends, and digits not yet confirmed count', () => {
    const run = answer(begun(), 3);
    const ended = advance(type(run, run.questions[3].answer), at(60.4));
    expect(ended.finishedAt).toBe(at(60).wall);
    expect(markWork(attemptOf(ended, ended.finishedAt))).toMatchObject({
      correct: 4,
      total: 10,
      durationMs: 60_000,
    });
  });

  test('it runs on while the phone sleeps', () => {
    expect(remainingMs(advance(begun(), at(40, 1)))).toBe(20_000);
  });

  test('setting it back buys no time, however often', () => {
    const steps = fc.array(fc.tuple(fc.nat(3), fc.nat(5000)), { maxLength: 15 });
    fc.assert(
      fc.property(steps, (changes) => {
        let [run, wall, steady] = [begun(), 0, 0];
        for (const [passed, setBack] of changes) {
          run = advance(run, at((wall += passed - setBack), (steady += passed)));
        }
        expect(remainingMs(run)).toBe((60 - steady) * 1000);
      }),
    );
  });
});

describe('after the app is killed at 20 s with 4 answers', () => {
  const stored = (drill?) => JSON.parse(JSON.stringify(answer(begun(drill), 4)));

  test('at 35 s it resumes with 25 s left', () => {
    const run = reopen(stored(), at(35, 0));
    expect([remainingMs(run), run.current, run.finishedAt]).toEqual([25_000, 4, null]);
    expect(remainingMs(advance(run, at(36, 1)))).toBe(24_000);
  });

  test('at 90 s it has ended at 60 s, and reopening again changes nothing', () => {
    const run = reopen(stored(), at(90, 0));
    expect(run.finishedAt).toBe(at(60).wall);
    expect(markWork(attemptOf(run, run.finishedAt))).toMatchObject({ correct: 4, reached: 4 });
    expect(reopen(run, at(500, 0))).toEqual(run);
  });

  test('with the clock set back it has ended, but a nudge is forgiven', () => {
    expect(remainingMs(reopen(stored(), at(-600, 0)))).toBe(0);
    expect(remainingMs(reopen(stored(), at(18, 0)))).toBe(40_000);
  });

  test('an untimed drill does not count the time away', () => {
    expect(reopen(stored(untimed), at(86_400, 0))).toMatchObject({
      elapsedMs: 20_000,
      finishedAt: null,
    });
  });
});

describe('answering', () => {
  test('zero is an answer, leading zeros fall away, and twelve digits is the most', () => {
    const typed = (digits) => typedAnswer(type(begun(), digits));
    expect([typed('0'), typed('007'), typed('9'.repeat(20))]).toEqual([0, 7, 999_999_999_999]);
  });

  test('erasing the last digit leaves no answer', () => {
    const once = eraseDigit(type(begun(), 10));
    expect([typedAnswer(once), typedAnswer(eraseDigit(once))]).toEqual([1, null]);
  });

  test('Next needs an answer, and passes over questions that have one', () => {
    const run = answer(begun(), 4);
    expect(confirmAnswer(run).current).toBe(4);
    expect(confirmAnswer(goTo(run, 1)).current).toBe(4);
    expect([goTo(run, -1).current, goTo(run, 10).current]).toEqual([4, 4]);
  });

  test('a second visit adds to a question’s time', () => {
    const run = advance(goTo(answer(begun(), 2), 0), at(13));
    expect(run.answers.slice(0, 3).map(({ ms }) => ms)).toEqual([8000, 5000, 0]);
  });
});

describe('what is handed in', () => {
  test('an empty test counts, and empty practice does not', () => {
    expect(attemptOf(begun(), START).answers).toHaveLength(10);
    expect(attemptOf(begun(untimed), START)).toBeNull();
  });

  test('a sprint keeps the sums reached, which the server accepts', () => {
    const { plan, questions } = attemptOf(answer(begun(sprintOf(tenSums)), 7), START);
    expect(questions).toHaveLength(7);
    expect(questionsFit(plan.sections, questions)).toBe(true);
  });

  test('a rerun holds the wrong and skipped sums in their own sections, with no clock', () => {
    const sections = ['add', 'multiply', 'divide'].map((one) => ({
      ...tenSums,
      operations: [one],
      questionCount: 5,
    }));
    const work = workWith('rwrsr' + 'rrrrr' + 'wt', { sections });
    const { plan, questions } = rerunOf(work);
    expect(questions).toEqual(
      [1, 3, 10].map((from, index) => ({ ...work.questions[from], index })),
    );
    expect(plan).toMatchObject({
      timeLimitSec: null,
      sections: [
        { operations: ['add'], questionCount: 2 },
        { operations: ['divide'], questionCount: 1 },
      ],
    });
  });
});
