import { planWith } from '../../dev/builders';
import { classOf, make } from '../functions/support/school';
import { expectAccessible } from '../support/browser/accessibility';
import { answerSums, expectResult, padKey, readSum, solve } from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import { airplaneMode, openTab, press, taskCard } from '../support/browser/phone';
import { fillPlan, named } from '../support/browser/tasks';

async function childWithTask(deviceOf, settings, options = undefined) {
  const { teacher, batch, students } = await classOf(['Riya']);
  await make.publish(teacher, [batch], { plan: planWith(settings, 300) });
  const page = await deviceOf(students[0], options);
  return { page, card: taskCard(page, 'Speed sums') };
}

async function pressByKeyboard(page, button) {
  await expect(button).toBeEnabled();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await button.evaluate((node) => node === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
  await page.keyboard.press('Enter');
}

test('a drill can be done with a keyboard alone', async ({ deviceOf }) => {
  const { page, card } = await childWithTask(deviceOf, { questionCount: 5 });
  const answer = async () => page.keyboard.type(`${solve(await readSum(page))}\n`);
  await pressByKeyboard(page, card);

  await readSum(page);
  await page.keyboard.type('9x');
  await page.keyboard.press('Backspace');
  await answer();
  for (const key of ['ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
  await pressByKeyboard(page, named(page, 'button', 'Skip'));
  for (let left = 3; left > 0; left--) await answer();

  await expect(page.getByRole('dialog')).toContainText('1 sum has no answer');
  await pressByKeyboard(page, named(page, 'button', 'Keep going'));
  await expect(named(page, 'heading', 'Sum 2 of 5')).toBeVisible();
  await answer();
  await pressByKeyboard(page, named(page, 'button', 'Submit'));
  await expectResult(page, { score: '5 of 5', points: 15 });
  await pressByKeyboard(page, named(page, 'button', 'Done'));
  await expect(card).toContainText('5/5');
});

test('15 rows of 6 digits fit a small phone, and overlapping thumbs lose no digit', async ({
  deviceOf,
}) => {
  const longest = { operations: ['mixed'], digits: 6, rows: 15 };
  const { page, card } = await childWithTask(deviceOf, longest, { hasTouch: true });
  await card.click();
  const pad = named(page, 'group', 'Keypad');
  const padBox = await pad.boundingBox();
  const column = page.getByTestId('sum').locator('div');
  await expect(column).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('status', { name: 'Your answer' })).toBeInViewport({ ratio: 1 });
  expect((await column.innerText()).split('\n')).toHaveLength(15);
  expect(
    await column.evaluate((node) => parseFloat(getComputedStyle(node).fontSize)),
  ).toBeGreaterThanOrEqual(18);
  await expectAccessible(page);

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const thumbOn = async (digit, id) => {
    const { x, y, width, height } = await padKey(page, digit).boundingBox();
    expect(height).toBeGreaterThanOrEqual(52);
    return { id, x: x + width / 2, y: y + height / 2 };
  };
  const [one, nine, four] = [await thumbOn('1', 0), await thumbOn('9', 1), await thumbOn('4', 0)];
  await touch('touchStart', one);
  await expect(page.getByTestId('answer')).toHaveText('1');
  await touch('touchStart', one, nine);
  await touch('touchEnd', one);
  await touch('touchStart', nine, four);
  await touch('touchEnd');
  await padKey(page, '0').tap();
  // All that a screen reader may send.
  await padKey(page, '7').dispatchEvent('click');
  await expect(page.getByTestId('answer')).toHaveText('19407');

  await padKey(page, 'Next').tap();
  await expect(named(page, 'heading', 'Sum 2 of 10')).toBeVisible();
  expect(await pad.boundingBox()).toEqual(padBox);
});

test('practice remembers the last choice, and a sprint knows the best offline', async ({
  deviceOf,
}) => {
  const { students } = await classOf(['Riya']);
  const page = await deviceOf(students[0]);
  await openTab(page, 'Practice');
  await expectAccessible(page);
  await press(page, 'Change');
  await fillPlan(page, { operations: ['Multiply'], questions: 5 });
  await press(page, 'Close');
  await expect(page.getByText('Multiply · 1 × 1 digits')).toBeVisible();

  await page.reload();
  await openTab(page, 'Practice');
  await press(page, 'Start');
  expect((await answerSums(page, 5))[0]).toContain('×');
  await expectResult(page, { score: '5 of 5', points: 2 });
  await expect(named(page, 'group', 'New badge: Sharp Mind')).toBeVisible();

  await airplaneMode(page, true);
  async function sprint(hint, count) {
    await press(page, 'Done');
    await page.getByRole('button', { name: hint }).click();
    await answerSums(page, count);
    await press(page, 'Leave');
    await named(page.getByRole('dialog'), 'button', 'Leave').click();
  }
  await sprint('Set your first best', 2);
  await sprint('Beat your best: 2', 4);
  await expectResult(page, { score: '4 of 4', points: 7, pending: true });
  await expect(named(page, 'group', 'Personal best: 4 right answers')).toBeVisible();
  await airplaneMode(page, false);
  await expectResult(page, { score: '4 of 4', points: 7 });
});
