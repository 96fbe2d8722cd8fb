import { dictationScript, flashGrades, flashTimeline, gradeOf, gradePlan } from './playback';
import { planProblem } from './problems';

test('the 30 grades run from kyu 10 to dan 20', () => {
  const lines = flashGrades.map(
    ({ name, digits, rows, seconds }) => `${name}: ${digits}×${rows}/${seconds}`,
  );
  expect(lines).toHaveLength(30);
  expect([0, 9, 10, 11, 15, 16, 29].map((position) => lines[position])).toEqual([
    'Kyu 10: 2×2/4',
    'Kyu 1: 2×15/13',
    'Dan 1: 2×15/10',
    'Dan 2: 3×4/4',
    'Dan 6: 3×12/8',
    'Dan 7: 3×15/8',
    'Dan 20: 3×15/1.5',
  ]);
});

test('each grade makes a plan that can run, lasts its time and is known again', () => {
  for (const grade of flashGrades) {
    const plan = gradePlan(grade);
    const { durationMs } = flashTimeline(Array(grade.rows).fill(11), plan.presentation.msPerNumber);
    expect(planProblem(plan)).toBeNull();
    expect(durationMs).toBeCloseTo(grade.seconds * 1000);
    expect(gradeOf(plan)).toBe(grade);
    expect(gradeOf({ ...plan, presentation: { style: 'flash', msPerNumber: 3000 } })).toBeNull();
  }
});

test('at the top speed a blank of two frames still parts 7 from 7', () => {
  expect(flashTimeline([7, 7], 100).numbers).toEqual([
    { value: 7, showAt: 0, hideAt: 66 },
    { value: 7, showAt: 100, hideAt: 166 },
  ]);
});

test('dictation says each number whole, and the sign only when it changes', () => {
  const script = dictationScript([1984, 7, -3, -2, 5], 2000);
  expect(script.map(({ text }) => text)).toEqual(['1,984', '7', 'minus 3', '2', 'plus 5']);
  expect(script.map(({ speakAt }) => speakAt)).toEqual([0, 2000, 4000, 6000, 8000]);
});
