import fc from 'fast-check';

import { workWith } from '../../../test/support/work';
import { DAY } from '../calendar';
import { noProgress } from '../model/user';
import { badgeProgress, latestBadge } from './badges';
import { pendingAward, pointsOf, scoreAttempt } from './points';
import { explainAward } from './pointWords';
import { currentStreak, longestStreak } from './streak';

const monday = Date.parse('2027-01-04T12:00Z');
const fresh = {
  zone: { name: 'UTC', offsets: [] },
  progress: noProgress,
  result: null,
  best: null,
};
const homework = { mode: 'assigned', taskId: 't', kind: 'practice', dueAt: monday };

const scoring = (right, options) => workWith('r'.repeat(right).padEnd(10, 'w'), options);
const onDay = (day) => scoring(0, { finishedAt: monday + day * DAY });

function play(works, from = fresh) {
  let standing = from;
  const awards = works.map((work) => {
    const { award, after } = scoreAttempt(work, standing);
    standing = after;
    return award;
  });
  return { awards, points: awards.map(pointsOf), progress: standing.progress };
}

describe('points', () => {
  test('a task pays completion and improvement once, and only the gain in answers', () => {
    const works = [6, 8, 7, 10].map((right) => scoring(right, { origin: homework }));
    expect(play(works).points).toEqual([16, 7, 0, 2]);
  });

  test('late work earns no completion, until punctual work arrives after it', () => {
    const late = scoring(5, { origin: homework, finishedAt: monday + 1 });
    const punctual = scoring(5, { origin: homework });
    expect(play([late, punctual, late, punctual]).points).toEqual([5, 10, 0, 0]);
  });

  test('free practice pays half, and for every new best', () => {
    expect(play([7, 7, 8, 9].map((right) => scoring(right))).points).toEqual([3, 3, 9, 9]);
  });

  test('a rerun of mistakes changes nothing', () => {
    const { points, progress } = play([scoring(10, { origin: { mode: 'rerun' } })]);
    expect([points, progress]).toEqual([[0], noProgress]);
  });

  test('pending points allow for the uploads that wait ahead', () => {
    const otherTask = scoring(8, { origin: { ...homework, taskId: 'other' } });
    const waiting = [scoring(6, { origin: homework }), otherTask];
    expect(pendingAward(scoring(9, { origin: homework }), fresh, waiting).lines).toEqual([
      { reason: 'correct', amount: 3 },
      { reason: 'improvement', amount: 5 },
    ]);
  });

  test('every line is explained, and so are points not earned', () => {
    const works = [
      scoring(6, { origin: homework, finishedAt: monday + 1 }),
      scoring(9, { origin: homework }),
      scoring(1, { origin: homework }),
    ];
    const words = play(works).awards.map((award, at) =>
      explainAward(works[at], award).map(
        ({ amount, title, detail }) => `${amount} ${title}: ${detail}`,
      ),
    );
    expect(words).toEqual([
      [
        '6 6 right answers: 1 point each',
        '0 After the due date: Finishing on time earns 10 points',
      ],
      [
        '3 9 right answers: 3 more than your best on this task',
        '10 Done on time: You finished by the due date',
        '5 New best: You beat your best on sums like these',
      ],
      ['0 1 right answer: Beat your best on this task to earn more'],
    ]);
  });
});

describe('streaks', () => {
  test('any days in any order pay 20 for each seventh day in a row', () => {
    const days = [...Array(30).keys()];
    fc.assert(
      fc.property(fc.shuffledSubarray([...days, ...days], { minLength: 30 }), (drilled) => {
        const runs = days.map((day) => (drilled.includes(day) ? 'x' : ' ')).join('');
        const { progress } = play(drilled.map(onDay));
        expect(progress.points).toBe(20 * (runs.match(/x{7}/g)?.length ?? 0));
        expect('streak_7' in progress.badges).toBe(progress.points > 0);
      }),
    );
  });

  test('a streak lasts through the day after its last drill', () => {
    const { activeDays } = play([0, 1, 2, 4, 5].map(onDay)).progress;
    expect(longestStreak(activeDays)).toBe(3);
    const days = ['2027-01-09', '2027-01-10', '2027-01-11'];
    expect(days.map((today) => currentStreak(activeDays, today))).toEqual([2, 2, 0]);
  });
});

describe('badges', () => {
  test('each is earned once, by the attempt that deserves it', () => {
    const test = { origin: { ...homework, kind: 'test' } };
    const works = [scoring(8), scoring(9), scoring(10, test), onDay(1)];
    const { awards, progress } = play(works, { ...fresh, progress: { ...noProgress, drills: 96 } });
    expect(awards.map(({ badges }) => badges)).toEqual([
      [],
      ['accuracy_90'],
      ['first_test'],
      ['hundred_done'],
    ]);
    expect(latestBadge(progress.badges)).toBe('hundred_done');
    expect(latestBadge({})).toBeNull();
  });

  test('a locked badge shows how near it is', () => {
    const { progress } = play([scoring(6), onDay(1)]);
    const near = (code) => badgeProgress(code, progress, '2027-01-05');
    expect(near('streak_7')).toEqual({ fraction: 2 / 7, label: '2 of 7 days' });
    expect(near('accuracy_90')).toEqual({ fraction: 60 / 90, label: 'Best: 60%' });
  });
});
