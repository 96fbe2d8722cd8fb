import { encodeTaskScore } from '../model/monthEncoding';
import {
  handinsOf,
  inReportOrder,
  mostMissed,
  notDoneText,
  repeatCompletion,
  resultsOf,
  sectionFigures,
  summarise,
} from './report';

const task = { title: 'Speed sums', dueAt: new Date('2027-01-08T21:00').getTime() };
const batches = [
  { id: 'a', name: 'Level 1' },
  { id: 'b', name: 'Level 2' },
];
const handin = (displayName, batchId, best?, late = false) => ({
  task,
  student: { displayName, batchId },
  result: best && { late, best: { total: 10, missed: [], ...best } },
});
const handins = [
  handin('Slow', 'a', { correct: 8, durationSec: 50, missed: [1, 4] }),
  handin('Zoya', 'a'),
  handin('Low', 'b', { correct: 2, durationSec: 10, missed: [4, 7] }, true),
  handin('Abel', 'b'),
  handin('Quick', 'b', { correct: 8, durationSec: 30, missed: [4, 7] }),
  handin('dev', 'a'),
];
const ordered = inReportOrder(handins, ['a', 'b']);

test('those who have not done it come first, then the best and quickest', () => {
  expect(ordered.map(({ student }) => student.displayName).join()).toBe(
    'dev,Zoya,Abel,Quick,Slow,Low',
  );
});

test('means cover only those who did it, and are missing when nobody has', () => {
  const { accuracy, ...rest } = summarise(resultsOf(handins));
  expect(accuracy).toBeCloseTo(0.6);
  expect(rest).toEqual({ late: 1, durationSec: 30 });
  expect(summarise([])).toEqual({ late: 0, accuracy: null, durationSec: null });
});

test('the most missed questions name who missed them', () => {
  const questions = Array.from({ length: 10 }, (_, index) => ({ index }));
  expect(mostMissed(questions, handins, 2)).toEqual([
    { question: { index: 4 }, names: ['Slow', 'Low', 'Quick'] },
    { question: { index: 7 }, names: ['Low', 'Quick'] },
  ]);
});

test('a section is judged on the questions reached, and one never reached has no figures', () => {
  const untouched = { correct: 0, reached: 0, total: 30, ms: 0 };
  const paper = (correct, reached, ms) => ({
    best: { sections: [{ correct, reached, total: 20, ms }, untouched] },
  });
  const { sections, whole } = sectionFigures([paper(18, 20, 40_000), paper(6, 10, 50_000)]);
  expect(sections).toEqual([
    { reached: 15, total: 20, accuracy: 0.8, msPerQuestion: 3000 },
    { reached: 0, total: 30, accuracy: null, msPerQuestion: null },
  ]);
  expect(whole).toEqual({ ...sections[0], total: 50 });
});

test('the not-done list gives each batch its names, and no score', () => {
  expect(notDoneText(ordered, batches).split('\n\n')).toEqual([
    'Level 1: Speed sums\nDue Fri 8 Jan, 9:00 pm. Not done:\n• dev\n• Zoya',
    'Level 2: Speed sums\nDue Fri 8 Jan, 9:00 pm. Not done:\n• Abel',
  ]);
});

test('the list and the task’s screen count alike: each student once, and no latecomer', () => {
  const shared = { id: 't', batchIds: ['a', 'b'], dueAt: 10, closedAt: null, studentIds: null };
  const rosters = [
    { batchId: 'a', studentId: 'both', joinedAt: 0 },
    { batchId: 'b', studentId: 'both', joinedAt: 0 },
    { batchId: 'b', studentId: 'idle', joinedAt: 0 },
    { batchId: 'b', studentId: 'latecomer', joinedAt: 11 },
    { batchId: 'c', studentId: 'elsewhere', joinedAt: 0 },
  ];
  const months = [
    { studentId: 'both', done: { t: encodeTaskScore({ correct: 5, total: 10, late: false }) } },
  ];
  expect(repeatCompletion([shared], rosters, months)).toEqual({ done: 1, of: 2 });
  const rows = handinsOf([shared], rosters, [{ taskId: 't', studentId: 'both' }]);
  expect(rows.map(({ student, result }) => [student.studentId, !!result])).toEqual([
    ['both', true],
    ['idle', false],
  ]);
});
