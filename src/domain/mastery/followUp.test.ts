import { followUps, withoutPractice } from './followUp';
import { learnersOf } from './learners';
import { noMastery } from './mastery';

const NOW = 100;
const FORMULA = 'combo+7';

const roster = ['Cy', 'Al', 'Bo'].map((name) => ({ studentId: name, displayName: name }));
const masteryDocuments = ['Bo', 'Cy', 'Removed'].map((studentId) => ({
  studentId,
  mastery: { ...noMastery, weak: [FORMULA] },
}));
const learners = learnersOf(roster, masteryDocuments);

const getNames = (students) => students.map(({ displayName }) => displayName);

/** Calls `followUps` with one task per override. The default task is open, for Al and Bo. */
function getFollowUps(taskOverrides) {
  const entries = taskOverrides.map((overrides, index) => ({
    taskId: `task${index}`,
    seriesId: `series${index}`,
    reteach: FORMULA,
    studentIds: ['Al', 'Bo'],
    opensAt: index,
    dueAt: NOW,
    closedAt: null,
    ...overrides,
  }));
  const tasks = Object.fromEntries(entries.map((entry) => [entry.taskId, entry]));
  return followUps([{ tasks }], learners, NOW);
}

test('learnersOf lists the roster with weak students first', () => {
  expect(getNames(learners)).toEqual(['Bo', 'Cy', 'Al']);
});

describe('followUps', () => {
  test('omits a student who is no longer on the roster', () => {
    const [followUp] = getFollowUps([{ studentIds: ['Al', 'Removed'] }]);
    expect(getNames(followUp.children)).toEqual(['Al']);
  });

  test('lists in `mended` the students for whom the formula is not weak', () => {
    const [followUp] = getFollowUps([{ studentIds: ['Al', 'Bo'] }]);
    expect(getNames(followUp.mended)).toEqual(['Al']);
  });

  test('omits a task with no reteach formula', () => {
    expect(getFollowUps([{ reteach: null }])).toEqual([]);
  });

  test('omits a task with no student on the roster', () => {
    expect(getFollowUps([{ studentIds: ['Removed'] }])).toEqual([]);
  });

  test('lists a series once, as its most recently opened task', () => {
    const series = [10, 50, NOW + 1].map((opensAt) => ({ seriesId: 'daily', opensAt }));
    expect(getFollowUps(series).map(({ task }) => task.opensAt)).toEqual([50]);
  });
});

describe('withoutPractice', () => {
  const group = { formula: FORMULA, children: learners.slice(0, 2) };

  test.each([
    ['open', {}, ['Cy']],
    ['closed', { closedAt: 5 }, ['Bo', 'Cy']],
    ['overdue', { dueAt: NOW - 1 }, ['Bo', 'Cy']],
    ['on another formula', { reteach: 'big+9' }, ['Bo', 'Cy']],
  ])('when the task for Bo is %s', (_state, overrides, expectedNames) => {
    expect(getNames(withoutPractice(group, getFollowUps([overrides])))).toEqual(expectedNames);
  });
});
