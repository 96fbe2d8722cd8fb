import { formulasOf } from '../../src/domain/abacus/soroban';
import { classOf, docs, make } from '../functions/support/school';
import { pointsOn } from '../functions/support/scores';
import { db } from '../support/backend';
import { expectAccessible } from '../support/browser/accessibility';
import {
  answerSums,
  expectResult,
  giveAnswer,
  submitEarly,
  typeAnswer,
} from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import { airplaneMode, press, taskCard } from '../support/browser/phone';
import { standInVoice, watchFlash } from '../support/browser/series';
import { fillPlan, named, publishTask } from '../support/browser/tasks';

const sevens = { index: 0, operator: 'mixed', operands: [7, 7, -3, 5], answer: 16 };
const fourNumbers = { operations: ['Add & subtract'], digits: 1, rows: 4, questions: 5 };

/** The teacher publishes from the editor. The child's phone fetches the task and then goes offline. */
async function setForRiya(deviceOf, choices, firstQuestion = undefined) {
  const { teacher, batch, students } = await classOf(['Riya']);
  const desk = await deviceOf(teacher);
  await publishTask(desk, { title: 'Tuesday sums', ...choices });
  await desk.close();
  const [task] = (await db.collection('assignments').where('teacherId', '==', teacher.uid).get())
    .docs;
  const questions = await make.questions(task.id);
  if (firstQuestion)
    await docs.questionSet(task.id).update({ questions: questions.with(0, firstQuestion) });

  const page = await deviceOf(students[0]);
  const card = taskCard(page, 'Tuesday sums');
  await expect(card).toContainText('Ready offline');
  await airplaneMode(page, true);

  async function expectMarked(score, points) {
    await expectResult(page, { score, points, pending: true });
    await airplaneMode(page, false);
    await expectResult(page, { score, points });
    expect(await pointsOn(batch)).toEqual([`Riya ${points}`]);
  }
  return { page, card, questions, expectMarked };
}

test('a lesson keeps to the formulas taught, and its mistakes can be tried again', async ({
  deviceOf,
}) => {
  const { page, card, questions, expectMarked } = await setForRiya(deviceOf, {
    todaysLesson: true,
    questions: 5,
  });
  for (const { operands } of questions) {
    expect(formulasOf(operands)).toContain('small-1');
    expect(formulasOf(operands).filter((id) => !id.startsWith('small'))).toEqual([]);
  }
  await card.click();
  const sums = await answerSums(page, 5, { wrong: 2 });
  await expectMarked('3 of 5', 13);
  await expectAccessible(page);

  await press(page, 'Try my mistakes again');
  expect(await answerSums(page, 2)).toEqual(sums.slice(3));
  await expect(named(page, 'img', 'Score: 2 of 2')).toBeVisible();
  await expect(page.getByText('not for points')).toBeVisible();
});

test('a flash test shows 7, 7, −3, 5 as four numbers, once, even across a restart', async ({
  deviceOf,
}) => {
  const choices = { kind: 'Test', format: 'Flash', speed: 0.3, ...fourNumbers };
  const { page, card, expectMarked } = await setForRiya(deviceOf, choices, sevens);
  const changes = await watchFlash(page);
  await card.click();
  await press(page, 'Start');
  await expect
    .poll(async () => (await changes()).map(({ text }) => text))
    .toEqual(['7', '', '7', '', '−3', '', '5', '', null]);

  await page.reload();
  await expect(page.getByText('In a test, each sum plays once.')).toBeVisible();
  await expect(named(page, 'button', 'Play again')).toHaveCount(0);
  await expectAccessible(page);
  await giveAnswer(page, 16);
  await submitEarly(page);
  await expectMarked('1 of 5', 11);
});

test('a dictation needs a voice, and waits for a slow one', async ({ deviceOf }) => {
  const choices = { format: 'Dictation', speed: 1, ...fourNumbers };
  const { page, card, expectMarked } = await setForRiya(deviceOf, choices, sevens);
  await page.evaluate(() => Object.assign(speechSynthesis, { getVoices: () => [] }));
  await card.click();
  await expect(page.getByText('This device has no voice')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);

  const said = await standInVoice(page, 1200);
  await card.click();
  await expect(page.getByText('What is the total?')).toBeVisible();
  expect(await said()).toEqual(
    ['7', '7', 'minus 3', 'plus 5'].map((text) => ({ text, overlapped: false, inLeadIn: false })),
  );
  await typeAnswer(page, 16);
  await submitEarly(page);
  await expectMarked('1 of 5', 11);
});

test('a paper is worked in any order, and marked by section', async ({ deviceOf }) => {
  const { page, card, expectMarked } = await setForRiya(deviceOf, {
    format: 'Paper',
    paper: 'Mental exam, kyu 4',
  });
  await card.click();
  await answerSums(page, 2);
  await press(page, 'All sums');
  await expect(named(page, 'button', 'Sum 2, answered')).toBeVisible();
  await expectAccessible(page);
  await named(page, 'radio', 'Section 3').click();
  await press(page, 'Sum 77, no answer');
  expect((await answerSums(page, 4, { wrong: 1 }))[0]).toContain('÷');
  await expect(page.getByRole('dialog')).toContainText('74 sums have no answer');
  await named(page.getByRole('dialog'), 'button', 'Submit').click();

  await expectMarked('5 of 80', 15);
  await expect(page.getByText('Not passed yet · pass mark 80%')).toBeVisible();
  await expect(page.getByTestId('section')).toHaveText([
    /2\/20/,
    /0\/30.*Not reached/,
    /3\/30.*4 reached.*75% right/,
  ]);
});

test('a teacher flashes sums for the room, and a tap shows each answer', async ({ deviceOf }) => {
  const { teacher } = await classOf();
  const page = await deviceOf(teacher, { viewport: { width: 1280, height: 720 } });
  await press(page, 'Classroom');
  await fillPlan(page, { digits: 2, rows: 4, speed: 0.3 });
  const changes = await watchFlash(page);
  await press(page, 'Start');
  await page.getByText('What is the total?').click();

  const numbers = (await changes()).flatMap(({ text }) => (text ? [Number(text)] : []));
  expect(numbers).toHaveLength(4);
  const answer = page.getByTestId('revealed');
  await expect(answer).toHaveText(String(numbers.reduce((total, number) => total + number)));
  expect((await answer.boundingBox()).height).toBeGreaterThan(360);
  await expectAccessible(page);

  await page.keyboard.press('Enter');
  await expect(named(page, 'heading', 'Sum 2 of 10')).toBeVisible();
  await press(page, 'Stop');
  await expect(named(page, 'textbox', 'Rows')).toHaveValue('4');
});
