import fc from 'fast-check';

import { noActivity } from '../model/rollup';
import { generatePaper } from '../questions/generate';
import { fileNameFor } from './fileName';
import { loginCardsPrintout } from './loginCards';
import { progressReportPrintout } from './progressReport';
import { reportRange } from './reportContents';
import { answerKeyPrintout, worksheetPrintout } from './worksheet';

/** The pieces of text that a page shows, in order. */
const textsOf = (markup) =>
  markup
    .replace(/<head>.*<\/head>/s, '')
    .split(/<[^>]*>/)
    .map((text) => text.trim().replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)))
    .filter(Boolean);

/** Each table as its columns. */
const columnsOf = ({ html }) =>
  html.match(/<table.*?<\/table>/gs).flatMap((table) => {
    const rows = table
      .match(/<tr.*?<\/tr>/gs)
      .map((row) => row.match(/<t[hd].*?<\/t[hd]>/gs).map((cell) => textsOf(cell).join()));
    return rows[0].map((_, column) => rows.map((row) => row[column]));
  });

const section = (given) => ({
  operations: ['mixed'],
  digits: 2,
  secondDigits: 1,
  rows: 3,
  questionCount: 10,
  ...given,
});
const sheetOf = (sections, title = 'Sums') => ({
  title,
  batchName: title,
  plan: { sections, presentation: { style: 'written' }, timeLimitSec: 60 },
  questions: generatePaper(sections, 7),
});

const reportOf = ({ name = 'Om', lines = [], activity = {}, weakFormulas = [] }) =>
  progressReportPrintout({
    record: { student: { displayName: name, activity: { ...noActivity, ...activity } }, lines },
    range: reportRange('2027-01-07'),
    weakFormulas,
    batchName: name,
    teacherName: name,
  });

test.each(['=1+1', '<b>Al</b>', `O'Neil, "Jo"`, '</title><img src=x>&amp;'])(
  '%s stays plain text',
  (name) => {
    const sheet = sheetOf([section()], name);
    for (const { html } of [
      loginCardsPrintout(name, [{ displayName: name, username: 'al42', password: name }]),
      worksheetPrintout(sheet),
      answerKeyPrintout(sheet),
      reportOf({ name }),
    ]) {
      expect(textsOf(html)).toContain(name);
      expect(html).not.toMatch(/<b>Al|<img|"Jo"|&amp;/);
    }
  },
);

test('30 cards take four pages, each login once', () => {
  const cards = Array.from({ length: 30 }, (_, at) => ({
    displayName: 'Om',
    username: `om${at}`,
    password: `pass${at}`,
  }));
  const texts = textsOf(loginCardsPrintout('Level 2', cards).html);
  expect(texts).toContain('Page 4 of 4');
  expect(texts.filter((text) => /^(om|pass)\d/.test(text))).toEqual(
    cards.flatMap(({ username, password }) => [username, password]),
  );
});

test('every printed column adds up to the answer that the key prints under its number', () => {
  const size = fc.record({
    digits: fc.integer({ min: 1, max: 6 }),
    rows: fc.integer({ min: 3, max: 15 }),
    questionCount: fc.integer({ min: 5, max: 40 }),
  });
  fc.assert(
    fc.property(fc.array(size, { minLength: 1, maxLength: 3 }), (sizes) => {
      const sheet = sheetOf(sizes.map(section));
      const worked = columnsOf(worksheetPrintout(sheet))
        .filter(([number]) => Number(number))
        .map(([number, ...rows]) => [
          number,
          String(rows.reduce((sum, row) => sum + Number(row.replace('−', '-')), 0)),
        ]);
      expect(worked).toHaveLength(sheet.questions.length);
      expect(columnsOf(answerKeyPrintout(sheet)).filter(([number]) => number)).toEqual(worked);
    }),
    { numRuns: 20 },
  );
});

test('a sheet of products shows no answer, and shares its set number with its key', () => {
  const sheet = sheetOf([section({ operations: ['multiply'], digits: 3, secondDigits: 2 })]);
  const [texts, key] = [worksheetPrintout, answerKeyPrintout].map((print) =>
    textsOf(print(sheet).html),
  );
  for (const { operands, answer } of sheet.questions) {
    expect(texts).toContain(`${operands[0]} × ${operands[1]} =`);
    expect(texts).not.toContain(String(answer));
  }
  expect(key).toContain(texts.find((text) => /^Set \d{4}$/.test(text)));
});

test('a report has the figures of its eight weeks, and what to practise', () => {
  const line = (day, correct, durationMs) => ({ day, correct, total: 10, reached: 10, durationMs });
  const { html } = reportOf({
    lines: [
      line('2026-11-15', 0, 90_000),
      line('2026-11-16', 6, 50_000),
      line('2027-01-06', 9, 30_000),
    ],
    activity: {
      streak: { length: 3, lastDay: '2027-01-06' },
      badges: { first_test: 1 },
      byOperation: { add: { correct: 9, total: 10 }, divide: { correct: 6, total: 20 } },
    },
    weakFormulas: ['small+4'],
  });
  const text = textsOf(html).join(' ');
  expect(text).toMatch(/Accuracy 75% .* Pace 4\.0 s .* Drills 2 .* Streak 3 days/);
  expect(text).toContain('60% 90% 16 Nov');
  expect(text).toMatch(/What to practise Small friend \+4 .* Divide 6 of 20 right/);
  expect(text).toContain('First Test Earned');
});

test('a report with no drills shows no 0%', () => {
  const text = textsOf(reportOf({}).html).join(' ');
  expect(text).toContain('Accuracy – ');
  expect(text).not.toMatch(/\b0%|NaN|undefined/);
});

test('a file name holds nothing that a file system minds', () => {
  expect(fileNameFor('../<b>Al</b> रिया', 'pdf')).toBe('b Al b रिया.pdf');
  expect(fileNameFor('???', 'csv')).toBe('Sumbeam.csv');
});
