import fc from 'fast-check';

import { workbookOf } from '../../../test/support/workbook';
import { readRoster } from './readRoster';

const read = (content, choice?) => readRoster(Buffer.from(content), 'class.csv', choice);
const namesOf = (list) => list.students.map(({ displayName }) => displayName);
const names = async (content, choice?) => namesOf(await read(content, choice));

const children = ['Riya Sharma', 'José García', 'Zoë Müller', "Sean O'Neil", 'Riya Sharma'];
const parents = ['Raj Sharma', 'Luis García', 'Eva Müller', "Pat O'Neil", 'Amit Sharma'];
const lines = (row, end = '\n') =>
  children.map((name, at) => row(name, at + 1, parents[at], name.split(' '))).join(end);
const register = (by, end = '\n') =>
  ['No', "Father's name", 'Name', 'Phone'].join(by) +
  end +
  lines((name, n, parent) => [n, parent, name, `9876543${n}10`].join(by), end);

describe('the same children come from', () => {
  test.each(
    Object.entries({
      'one name to a line': lines((name) => name),
      'a heading and stray spaces': ` NAME \n\n${lines((name) => ` ${name.replace(' ', '  ')}\u00a0`)}\n\n`,
      commas: register(','),
      'semicolons and Windows line ends': register(';', '\r\n'),
      'tabs and old Mac line ends': register('\t', '\r'),
      'a Markdown table': `| Name | Age |\n|---|---|\n${lines((name) => `| ${name} | 7 |`)}`,
      'columns lined up with spaces': register('    '),
      "Excel's separator hint": `sep=;\r\n${register(';', '\r\n')}`,
      'UTF-8 with a mark': `\ufeff${register(',')}`,
      'UTF-16': Buffer.from(`\ufeff${register('\t', '\r\n')}`, 'utf16le'),
      'big-endian UTF-16': Buffer.from(`\ufeff${register(',')}`, 'utf16le').swap16(),
      'a Windows code page': Buffer.from(register(';', '\r\n'), 'latin1'),
      'quoted fields after spaces': `"No", "Name"\n${lines((name, n) => `"${n}", "${name}"`)}`,
      'a cell over two lines': `Name,Address\n${lines((name) => `${name},"1 Hill Rd,\nPune"`)}`,
      'titles and a footer': `Sunrise Academy,,,\nStudent list,,,\nTeacher name:,Mrs Rao,,\n,,,\n${register(',')}\n,,,\nTotal,,5,\n,,Class teacher: Mrs Rao,`,
      'a title and a total in one column': `Level 2 (Saturday)\n\n${lines((name) => name)}\nTotal: 5`,
      'a heading repeated on each page': register(',').replace(
        '\n3,',
        "\nNo,Father's name,Name,Phone\n3,",
      ),
      'empty columns and formatted rows': `,Name,,\n${lines((name) => `,${name},,`)}${'\n,,,'.repeat(50_000)}`,
      'no heading, with other columns': lines(
        (name, n) => `${n},Sunflower,${name},F,2020-01-0${n}`,
      ),
      'a missing roll number': lines((name, n) => `${n > 1 ? n : 'n/a'},${name},7`),
      'a heading in words we do not know': `Sıra;Çocuk;Yaş\n${lines((name, n) => `${n};${name};7`)}`,
      'an unknown heading beside a parent': `Mum,Little one\n${lines((name, n, parent) => `${parent},${name}`)}`,
      'several other names': `School name,Parent_Name,StudentName,User name\n${lines((name, n, parent) => `Sunrise,${parent},${name},user${n}`)}`,
      'first and last names apart': `Last name,First name,Parent first name\n${lines((name, n, parent, [first, last]) => `${last},${first},${parent}`)}`,
      'fathers headed F/Name': `F/Name,Name\n${lines((name, n, parent) => `${parent},${name}`)}`,
      'answers to a form': `Your name,What is your child's name?\n${lines((name, n, parent) => `${parent},${name}`)}`,
      'a heading part-way down': lines((name, n) => (n === 3 ? `Students\n${name}` : name)),
      'name and surname': `Name,Surname\n${lines((name) => name.replace(' ', ','))}`,
      'Nom and Prénom': `Nom;Prénom\n${lines((name, n, parent, [first, last]) => `${last};${first}`)}`,
      'a full name beside its parts': `First,Last,Full name\n${lines((name) => `${name.replace(' ', ',')},${name}`)}`,
      'headings on two rows': `Parent,,Student,\nFirst name,Last name,First name,Last name\n${lines((name, n, parent) => `${parent} ${name}`.replaceAll(' ', ','))}`,
      'family name first': `Name,Age\n${lines((name, n, parent, [first, last]) => `"${last}, ${first}",7`)}`,
      'family name first, typed under a heading': `Name\n${lines((name, n, parent, [first, last]) => `${last}, ${first}`)}`,
      'every kind of numbering': lines(
        (name, n) => ['1.', '2) ', '(3) ', '4 - ', '5️⃣ '][n - 1] + name,
      ),
      'bullets, bold and ticks': lines(
        (name, n) => [`• ${name}`, `- ${name} ✅`, `* *${name}*`, `-${name},`, `👉 ${name}`][n - 1],
      ),
      'notes after the names': lines(
        (name, n) =>
          name +
          [' - 98765 43210', ' (7 yrs)', ' d/o Eva Müller', ' +91 9876543210', ', age 6'][n - 1],
      ),
      'a chat message': `Good morning ma'am, here is the list 🙏\n*Little Stars*\n${lines((name, n) => `${n}. ${name}`)}\n\nThanks\nAsha Rao`,
      'copied chat messages': lines((name, n) => `[07/01/27, 10:1${n}] Asha Rao: ${name}`),
      'an exported chat': lines((name, n) => `07/01/2027, 10:1${n} am - +91 98765 43210: ${name}`),
      'filled-in forms': lines((name, n, parent) => `Name: ${name}\nFather: ${parent}\nAge: 7\n`),
      'one line': children.join(', '),
      'one numbered line': lines((name, n) => `${n}. ${name}`, ' '),
      'a sentence': `Hi!\nThe new children are: ${children.slice(0, 4).join(', ')} and ${children[4]}.`,
      'a workbook': workbookOf({
        Cover: [['Sunrise Academy'], ['Pune']],
        Class: [
          ['Level 2'],
          [],
          [null, 'Roll no', 'Student name', 'Mother'],
          ...children.map((name, at) => [null, at + 1, name, parents[at]]),
        ],
      }),
    }),
  )('%s', async (_, content) => {
    const list = await read(content);
    expect(list.students).toEqual(children.map((displayName) => ({ displayName })));
    expect(list.unclear).toBe(false);
  });
});

test.each([
  [
    'क्रमांक,पिता का नाम,छात्र का नाम\n१,राज शर्मा,रिया शर्मा\n२,अमित वर्मा,ओम वर्मा',
    ['रिया शर्मा', 'ओम वर्मा'],
  ],
  ['اسم الأب،اسم الطالب\nعلي حسن،محمد علي\nخالد عمر،فاطمة خالد', ['محمد علي', 'فاطمة خالد']],
  ['王小明、李华、张伟', ['王小明', '李华', '张伟']],
  ['姓,名\n山田,太郎\n佐藤,花子', ['山田 太郎', '佐藤 花子']],
  ['Фамилия;Имя\nПетров;Иван\nИванова;Мария', ['Иван Петров', 'Мария Иванова']],
])('reads other scripts: %s', async (content, expected) => {
  expect(await names(content)).toEqual(expected);
});

test('odd names stay as they were written, with a heading or without', async () => {
  // prettier-ignore
  const odd = ['Lee Child', '=1+1', '<b>Al</b>', `O'Neil, "Jo"`, '-2+3', 'Student 7', 'A. R. Iyer',
    'Emma Page', 'Tom List', 'Karim Dad', 'Nguyễn Thế Anh', 'Ayşe Küçük', 'MS Dhoni', 'Do Hi Yun',
    'Maria de la Cruz y Gomez', 'riya', 'Dev (B)', 'Sam Cole, Jr.'];
  const quoted = odd.map((name) => `"${name.replaceAll('"', '""')}"`);
  expect(await names(odd.join('\n'))).toEqual(odd);
  expect(await names(['Name', ...quoted].join('\n'))).toEqual(odd);
  expect(await names(['Name,Age', ...quoted.map((name) => `${name},7`)].join('\n'))).toEqual(odd);
});

test('a filled-in row is a child, whatever else the name means', async () => {
  const unusual = ['Anna Dear', 'Mary Batch', 'Count Okafor', 'Mr Om'];
  expect(await names(['Name,Age', ...unusual.map((name) => `${name},7`)].join('\n'))).toEqual(
    unusual,
  );
});

test('a quotation mark that never closes swallows nobody', async () => {
  expect(await names('Name,Age\n"Jo Cole,7\nOm Rao,8')).toEqual(['"Jo Cole', 'Om Rao']);
});

test('says what it skipped, where and why', async () => {
  const long = 'Na'.repeat(31);
  const list = await read(
    `Level 2\n\nNo,Name\n1,Om\n2,\n3,${long}\n4,Jos\ufffd\n5,Al\n6,Bo\nTotal,6`,
  );
  expect(namesOf(list)).toEqual(['Om', 'Al', 'Bo']);
  expect(list.skipped).toEqual([
    { row: 1, text: 'Level 2', reason: 'heading' },
    { row: 3, text: 'No, Name', reason: 'heading' },
    { row: 5, text: '2', reason: 'no-name' },
    { row: 6, text: long, reason: 'too-long' },
    { row: 7, text: 'Jos\ufffd', reason: 'garbled' },
    { row: 10, text: 'Total, 6', reason: 'total' },
  ]);
});

describe('asks', () => {
  test('which of two unlabelled columns holds the children, and takes the answer', async () => {
    const content = lines((name, n, parent) => `${n},${parent},${name}`);
    const list = await read(content);
    expect(list.unclear).toBe(true);
    expect(list.readings[1]).toEqual({
      label: 'Column C',
      samples: [children[0], children[1], children[4]],
    });

    const answered = await read(content, { reading: 1 });
    expect(namesOf(answered)).toEqual(children);
    expect(answered.unclear).toBe(false);
  });

  test.each([
    ['halves of a name', lines((name) => name.replace(' ', '\t')), children],
    [
      'typed "Family, Given"',
      lines((name, n, parent, [first, last]) => `${last}, ${first}`),
      children,
    ],
    ['a register in two halves', 'No,Name,No,Name\n1,Om,3,Al\n2,Bo,,', ['Om', 'Bo', 'Al']],
  ])('about %s, and suggests the likely reading', async (_, content, expected) => {
    const list = await read(content);
    expect(namesOf(list)).toEqual(expected);
    expect(list.unclear).toBe(true);
  });
});

test('offers each sheet that holds names', async () => {
  const content = workbookOf({
    Empty: [],
    Monday: [['Name'], ['Om'], ['Al']],
    Friday: [['Boys', 'Girls'], ['Bo', 'Mia'], ['Dev']],
  });
  const list = await read(content);
  expect(namesOf(list)).toEqual(['Om', 'Al']);
  expect(list.sheets).toEqual([
    { name: 'Monday', count: 2 },
    { name: 'Friday', count: 3 },
  ]);
  expect(await names(content, { sheet: 1 })).toEqual(['Bo', 'Dev', 'Mia']);
});

test('any text gives usable names or a named refusal', async () => {
  const piece = fc.constantFrom(
    ...',;\t\n\n"\' :(-*'.split(''),
    'Name',
    'Om',
    'Al Bo',
    '1.',
    'रिया',
    '😀',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 60, size: 'max' }), async (pieces) => {
      const result = await names(pieces.join('')).catch((error) => error.refusal ?? error);
      if (result === 'not-a-list') return;
      expect(result.length).toBeGreaterThan(0);
      for (const name of result) expect(name).toMatch(/^\S(.{0,58}\S)?$/u);
    }),
  );
});
