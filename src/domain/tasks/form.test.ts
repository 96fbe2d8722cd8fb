import { formWith, planWith } from '../../../dev/builders';
import { DAY } from '../calendar';
import { planFor, taskFormProblems } from './form';

const now = Date.parse('2027-01-07T15:00Z');
const formOf = (given) => formWith({ batchIds: ['a'], opensAt: now, ...given });
const impossible = planWith({ operations: ['subtract'], rows: 11 });

it.each([
  {},
  { repeat: 'daily', repeatUntil: '2027-01-07' },
  { repeatUntil: '2020-01-01' },
  { opensAt: now - 30 * DAY },
  { batchPlans: { unticked: impossible } },
])('finds nothing wrong with %j', (given) => {
  expect(taskFormProblems(formOf(given), now)).toStrictEqual({});
});

it.each([
  ['title', { title: '  ' }],
  ['batchIds', { batchIds: [] }],
  ['batchIds', { batchIds: ['a', 'a'] }],
  ['batchIds', { batchIds: Array.from({ length: 31 }, (_, index) => `b${index}`) }],
  ['studentIds', { studentIds: [] }],
  ['studentIds', { studentIds: ['s'], batchIds: ['a', 'b'] }],
  ['opensAt', { repeat: 'daily', opensAt: now - 8 * DAY }],
  ['dueAt', { dueAt: now }],
  ['repeatUntil', { repeat: 'weekly', repeatUntil: '2027-01-06' }],
  ['plan', { plan: { ...planWith(), timeLimitSec: null } }],
  ['plan', { plan: impossible }],
])('puts problem %# beside %s alone', (field, given) => {
  expect(Object.keys(taskFormProblems(formOf(given), now))).toEqual([field]);
});

it('names the batch whose own plan is impossible, with the nearest that works', () => {
  const form = formOf({ batchIds: ['a', 'b'], batchPlans: { b: impossible } });
  expect(taskFormProblems(form)).toMatchObject({
    batchPlans: { b: { field: 'rows', fix: { sections: [{ rows: 10 }] } } },
  });
});

it("does not take a batch's id for a property that every object has", () => {
  expect(planFor(formOf({}), 'constructor')).toEqual(planWith());
});
