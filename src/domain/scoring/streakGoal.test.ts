import { addDays } from '../calendar';
import { describeStreakGoal } from './streakGoal';

const TODAY = '2027-01-20';
const YESTERDAY = '2027-01-19';

const createStreak = (length, lastDay) =>
  Array.from({ length }, (_, index) => addDays(lastDay, index - length + 1));

test.each([
  [0, TODAY, 'Finish a drill today to start a streak'],
  [6, '2027-01-18', 'Finish a drill today to start a streak'],
  [3, YESTERDAY, 'Finish a drill today to keep your streak'],
  [6, YESTERDAY, 'Finish a drill today for 20 bonus points'],
  [6, TODAY, '1 more day for 20 bonus points'],
  [7, TODAY, '7 more days for 20 bonus points'],
])('describeStreakGoal for %i days ending on %s', (length, lastDay, expectedText) => {
  expect(describeStreakGoal(createStreak(length, lastDay), TODAY)).toBe(expectedText);
});
