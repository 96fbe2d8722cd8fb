import { describePlan } from './describe';
import {
  defaultPlan,
  defaultSettings,
  withDifficulty,
  withDigits,
  withOperations,
} from './presets';
import { planProblem, settingsProblem } from './problems';

const only = (formula) => ({ taught: [formula], focus: [formula] });
const section = (changes) => ({ ...defaultSettings, ...changes });
const flash = (msPerNumber) => ({ style: 'flash', msPerNumber });

test.each([
  [{ digits: 7 }, 'digits', { digits: 6 }],
  [{ digits: NaN }, 'digits', { digits: 1 }],
  [{ rows: 2.4 }, 'rows', { rows: 2 }],
  [{ questionCount: 1e9 }, 'questionCount', { questionCount: 100 }],
  [{ operations: ['divide'], secondDigits: 2 }, 'secondDigits', { secondDigits: 1 }],
  [{ operations: ['add', 'subtract'], digits: 2, rows: 15 }, 'rows', { rows: 10 }],
  [{ rows: 8, lesson: { taught: [], focus: [] } }, 'rows', { rows: 5 }],
  [{ lesson: { taught: [], focus: ['big+9'] } }, 'lesson', { lesson: only('big+9') }],
  [{ lesson: only('small-4') }, 'operations', { operations: ['mixed'] }],
  [{ operations: ['subtract'], lesson: only('big-9') }, 'digits', { digits: 2 }],
])('%j is refused at %s, with the nearest settings that work', (changes, field, fixed) => {
  const problem = settingsProblem(section(changes));
  expect(problem).toMatchObject({ field, fix: section({ ...changes, ...fixed }) });
  expect(settingsProblem(problem.fix)).toBeNull();
});

test.each([
  [{ operations: [] }, 'Choose at least one operation.'],
  [{ operations: ['square'] }, 'There is no operation “square”.'],
  [{ lesson: only('small+5') }, 'There is no formula “small+5”.'],
  [
    { rows: 6, lesson: { taught: [], focus: [] } },
    'No sum of 1 digit and 6 rows fits these formulas. Use 5 rows.',
  ],
])('%j says "%s"', (changes, message) => {
  expect(settingsProblem(section(changes)).message).toBe(message);
});

test.each([
  ['rows', { sections: [defaultSettings, section({ rows: 16 })] }, 'Section 2: Rows'],
  ['timeLimitSec', { timeLimitSec: 29 }, '30 seconds to 60 minutes'],
  ['timeLimitSec', { presentation: flash(1000), timeLimitSec: 44 }, '45 s to play'],
  [
    'presentation',
    { presentation: flash(1000), sections: [section({ operations: ['divide'] })] },
    'adding and subtracting',
  ],
  [
    'presentation',
    { presentation: flash(1000), sections: [defaultSettings, defaultSettings] },
    'one section',
  ],
  ['msPerNumber', { presentation: flash(50) }, 'from 0.1'],
  [
    'msPerNumber',
    { presentation: { style: 'dictation', msPerNumber: 1000 }, sections: [section({ digits: 3 })] },
    'from 2.5',
  ],
])('a plan with a bad %s gets a fix (%#)', (field, changes, words) => {
  const problem = planProblem({ ...defaultPlan, ...changes });
  expect(problem).toMatchObject({ field, message: expect.stringContaining(words) });
  expect(planProblem(problem.fix)).toBeNull();
});

test('a paper holds 200 questions, and a flash drill an hour of numbers', () => {
  const long = section({ questionCount: 100, rows: 15 });
  expect(planProblem({ ...defaultPlan, sections: [long, long] })).toBeNull();
  expect(
    planProblem({ ...defaultPlan, sections: [long, long, defaultSettings] }).message,
  ).toContain('Take out 10');
  expect(
    planProblem({ sections: [long], presentation: flash(5000), timeLimitSec: 3600 }).message,
  ).toContain('fewer questions');
});

test('the second number starts at full length for multiply and at 1 for divide, and keeps an adjustment', () => {
  const product = withOperations(section({ digits: 3 }), ['multiply']);
  const adjusted = { ...product, secondDigits: 2 };
  expect(product.secondDigits).toBe(3);
  expect(withOperations(product, ['multiply', 'divide']).secondDigits).toBe(1);
  expect(withDifficulty(product, 'medium')).toMatchObject({ digits: 2, secondDigits: 2, rows: 5 });
  expect(withOperations(adjusted, ['multiply', 'add']).secondDigits).toBe(2);
  expect([4, 1].map((digits) => withDigits(adjusted, digits).secondDigits)).toEqual([2, 1]);
});

test.each([
  [{ sections: [section({ digits: 2 })] }, 'Add · 2 digits · 3 rows'],
  [
    { sections: [section({ operations: ['divide'], digits: 4, secondDigits: 2 })] },
    'Divide · 4 ÷ 2 digits',
  ],
  [
    { sections: [section({ lesson: only('small+4') })] },
    'Add · 1 digit · 3 rows · Small friend +4',
  ],
  [{ sections: [section({ digits: 2 })], presentation: flash(2000) }, 'Flash · Kyu 9'],
  [{ sections: [defaultSettings, defaultSettings] }, 'Paper · 2 sections'],
])('a plan is described in a line (%#)', (changes, line) => {
  expect(describePlan({ ...defaultPlan, ...changes })).toBe(line);
});
