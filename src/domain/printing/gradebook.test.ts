import fc from 'fast-check';
import Papa from 'papaparse';

import { readRoster } from '../../../functions/src/rosters/readRoster';
import { noActivity } from '../model/rollup';
import { nameProblem, tidyText } from '../text';
import { gradebookCsv } from './gradebook';

const task = (taskId, title, dueAt) => ({
  taskId,
  title,
  dueAt,
  dueDay: '2027-01-05',
  closedAt: null,
  studentIds: null,
});
const record = (displayName, { joinedAt = 0, lines = [], done = {} } = {}) => ({
  student: { displayName, username: 'om42', joinedAt, activity: noActivity },
  lines,
  done,
});
const registerOf = (records, tasks = []) => ({
  range: { from: '2027-01-01', to: '2027-01-07' },
  today: '2027-01-05',
  now: 100,
  tasks,
  records,
});

describe('a gradebook', () => {
  const score = { correct: 8, total: 10, late: false };
  const lines = [{ ...score, day: '2027-01-04', reached: 10, durationMs: 42_000 }];
  const register = registerOf(
    [
      record('Zoë', { joinedAt: 60 }),
      record(`O'Neil, "Jo"`),
      record('=1+1', { lines, done: { a: score } }),
    ],
    [task('a', '+7 drill', 50), task('b', 'Test', 200)],
  );

  test('has a mark, Windows line ends, no formula, and no 0% for nothing', () => {
    expect(gradebookCsv(register, false).split('\r\n')).toEqual([
      `\ufeffStudent,Username,Drills,Accuracy,Seconds per question,Consistency,Tasks set,Tasks done,Due dates missed,"'+7 drill (due 2027-01-05)",Test (due 2027-01-05)`,
      `"'=1+1",om42,1,80%,4.2,,2,1,0,80%,not done`,
      `"O'Neil, ""Jo""",om42,0,,,,2,0,1,missed,not done`,
      'Zoë,om42,0,,,,1,0,0,,not done',
      '',
    ]);
  });

  test('follows a region that writes decimals with a comma', () => {
    expect(gradebookCsv(register, true)).toContain(`"'=1+1";om42;1;80%;"4,2";`);
  });
});

test('any gradebook holds no formula, and imports as the same students', async () => {
  // prettier-ignore
  const odd = fc.constantFrom('=1+1', "'=1+1", '-2', '@Om', '<b>Al</b>', `O'Neil, "Jo"`, 'Rao, Om', 'Total',
    'Name', '1. Om', '007', 'a;=1', 'रिया', '王小明', 'Om 😀', 'Mrs Rao', 'A, "B, C" and D', 'x|y', 'Om - 7');
  const name = fc.oneof(odd, fc.string().map(tidyText)).filter((one) => !nameProblem(one));
  await fc.assert(
    fc.asyncProperty(
      fc.array(name, { minLength: 1 }),
      name,
      fc.boolean(),
      async (names, title, comma) => {
        const csv = gradebookCsv(
          registerOf(
            names.map((one) => record(one)),
            [task('a', title, 50)],
          ),
          comma,
        );
        const cells = Papa.parse(csv, { delimiter: comma ? ';' : ',' }).data.flat();
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);

        const { students } = await readRoster(Buffer.from(csv), 'gradebook.csv');
        expect(students.map(({ displayName }) => displayName).sort()).toEqual([...names].sort());
      },
    ),
  );
});
