import { readFile } from 'node:fs/promises';

import { drill } from '../functions/support/scores';
import { classOf, docs, make } from '../functions/support/school';
import { expectAccessible } from '../support/browser/accessibility';
import { chooseStudentAction } from '../support/browser/batches';
import { expect, test } from '../support/browser/fixtures';
import { airplaneMode, fillIn, openTab, press, restart, shown } from '../support/browser/phone';
import { workbookOf } from '../support/workbook';

const odd = ['=1+1', '<b>Al</b>', `O'Neil, "Jo"`, 'रिया वर्मा', 'Om Rao'];
const names = ['Om', 'Mia', 'Dev', 'Zoë', 'Ali']
  .flatMap((first) => ['Rao', 'Chen', 'Patel', 'Müller', 'Khan'].map((last) => `${first} ${last}`))
  .concat(odd);

const open = (page, name) => page.getByRole('button', { name }).first().click();

async function openAddStudents(page) {
  await open(page, 'Level 2');
  await open(page, 'Add students');
}

async function chooseFile(page, name, bytes) {
  await page.getByRole('radio', { name: 'File' }).click();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Presses a print button, and opens what went to the print dialog in a tab of its own. */
async function printed(page, button) {
  await page.evaluate(() => {
    globalThis.sentToPrint = new Promise((resolve) => {
      const standIn = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', standIn, true);
    });
  });
  await press(page, button);
  const html = await page.evaluate(() => globalThis.sentToPrint);
  const paper = await page.context().newPage();
  await paper.setContent(html);

  // Nothing may spill over onto a page of its own.
  for (const format of ['A4', 'Letter']) {
    const pages = (await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g);
    await expect(paper.locator('.page')).toHaveCount(pages.length);
  }
  // Chromium throttles animation frames in a background tab, which delays each click by 2 s.
  await page.bringToFront();
  return paper;
}

async function loginOn(card) {
  const [username, password] = await card.locator('dd').allInnerTexts();
  return { username, password };
}

test('paperwork: 30 names from a workbook become cards, and a card signs in', async ({
  deviceOf,
}) => {
  const { teacher } = await classOf(['Sara Ali']);
  const page = await deviceOf(teacher);
  await openAddStudents(page);

  await chooseFile(page, 'class.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('That is a PDF');

  const listed = ['Om Roa', 'Gone Away', 'Sara Ali', ...names.slice(1)];
  const rows = listed.map((name, at) => [at + 1, 'Raj Kumar', name]);
  const sheet = [['Level 2 register'], [], ['No', "Father's name", 'Name'], ...rows, ['Total', 32]];
  await chooseFile(page, 'class.xlsx', workbookOf({ Class: sheet }));
  await press(page, 'Leave out Gone Away');
  await press(page, 'Edit Om Roa');
  await fillIn(page, { Name: 'Om Rao' });
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'On roster 1' }).click();
  await expect(shown(page, 'Seems to be Sara Ali')).toBeVisible();
  await page.getByRole('radio', { name: 'Skipped 4' }).click();
  await expect(shown(page, 'Row 36: a total')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Add 30 students');
  await expect(shown(page, '30 cards ready')).toBeVisible({ timeout: 45_000 });
  await press(page, 'Done');
  await expect(page.getByRole('dialog', { name: 'Leave without printing?' })).toBeVisible();
  await press(page, 'Stay');

  const cards = await printed(page, 'Print login cards');
  await expect(cards.locator('.card h2')).toHaveText(names);
  await press(page, 'Done');
  await expect(page.getByRole('radio', { name: 'Students (31)' })).toBeVisible();

  const child = await deviceOf(await loginOn(cards.locator('.card', { hasText: 'रिया वर्मा' })));
  await expect(shown(child, 'रिया')).toBeVisible();
});

test('paperwork: an import cut off by a lost reply and a restart makes nobody twice', async ({
  deviceOf,
}) => {
  const { teacher, batch } = await classOf();
  let page = await deviceOf(teacher);
  const text = names
    .slice(0, 23)
    .map((name, at) => `Raj ${name} Senior\t${name}\t${at}`)
    .join('\n');
  const check = async () => {
    await press(page, 'Check the list');
    await expect(shown(page, 'Which are the students’ names?')).toBeVisible();
    await open(page, 'Om Rao · Om Chen');
  };

  await openAddStudents(page);
  await fillIn(page, { Names: text });
  await airplaneMode(page, true);
  await press(page, 'Check the list');
  await expect(page.getByRole('alert')).toContainText('Offline');
  await airplaneMode(page, false);
  await check();

  await page.route('**/importStudents', async (route) => {
    await route.fetch();
    await route.abort('internetdisconnected');
  });
  await press(page, 'Add 23 students');
  await expect(shown(page, 'Trying again adds nobody twice')).toBeVisible({ timeout: 30_000 });

  page = await restart(page);
  await openAddStudents(page);
  await expect(shown(page, 'left 20 students without a login card')).toBeVisible();
  await fillIn(page, { Names: text });
  await check();
  await press(page, 'Add 3 students');
  await expect(shown(page, '23 cards ready')).toBeVisible({ timeout: 45_000 });

  const awaiting = async () =>
    (await docs.enrollments(batch.id).get()).docs.map((doc) => doc.data().awaitingCard);
  await expect.poll(awaiting).toEqual(Array(23).fill(false));
});

test('paperwork: a worksheet, its key, a report, a new card and a gradebook', async ({
  deviceOf,
}) => {
  const { teacher, batch, students } = await classOf(['Om Rao', '=1+1']);
  const { taskId } = await make.publish(teacher, [batch]);
  await drill.task(students[0], taskId, { right: 8 });
  const page = await deviceOf(teacher);

  await openTab(page, 'Assignments');
  await open(page, 'Speed sums');
  await press(page, 'Task actions');
  await open(page, 'Print a worksheet');
  const answers = (await make.questions(taskId)).map(({ answer }) => String(answer));
  await expect((await printed(page, 'Print answer key')).locator('td')).toHaveText(answers);
  await press(page, 'Back');
  await press(page, 'Back');

  await openTab(page, 'Analytics');
  await press(page, 'Gradebook');
  const download = page.waitForEvent('download');
  await press(page, 'Download CSV');
  const gradebook = await readFile(await (await download).path(), 'utf8');
  expect(gradebook).toMatch(/^\ufeffStudent,.*\r\n"'=1\+1",.*\r\nOm Rao,\w+,1,80%,/);
  await page.keyboard.press('Escape');

  await openTab(page, 'Batches');
  await open(page, 'Level 2');
  await open(page, 'Worksheet');
  await fillIn(page, { Digits: '6', Rows: '15', Questions: '20', Title: 'Long sums' });
  await expect((await printed(page, 'Print worksheet')).getByText(/^\d{6}$/)).toHaveCount(300);
  await press(page, 'Back');

  await open(page, 'Om Rao');

  await chooseStudentAction(page, 'Progress report');
  const report = (await printed(page, 'Print report')).locator('.page');
  await expect(report).toContainText(/Om Rao.*Accuracy\s*80%/s);
  await expect(report).not.toContainText('=1+1');
  await page.keyboard.press('Escape');

  await chooseStudentAction(page, 'Reset password');
  await press(page, 'Reset password');
  expect(await loginOn(await printed(page, 'Print login card'))).toEqual({
    username: students[0].username,
    password: await page.getByTestId('new-password').innerText(),
  });
  await page.keyboard.press('Escape');
  await press(page, 'Back');

  await open(page, 'Add students');
  await chooseFile(page, 'gradebook.csv', gradebook);
  await expect(page.getByRole('radio', { name: 'On roster 2' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'New 0' })).toBeVisible();
});
