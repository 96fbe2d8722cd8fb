import { expect, type Page } from '@playwright/test';

/** Works out "12 + 7 − 3", "24 × 6" or "84 ÷ 7", apart from the app's own arithmetic. */
export function solve(sum: string): number {
  const [first = 0, second = 1] = sum.split(/[×÷]/).map(Number);
  if (sum.includes('×')) return first * second;
  if (sum.includes('÷')) return first / second;
  const terms = sum.replaceAll('−', '-').replaceAll(' ', '').match(/-?\d+/g) ?? [];
  return terms.map(Number).reduce((total, term) => total + term, 0);
}

/** The written sum on screen, once the lead-in is over. */
export async function readSum(page: Page): Promise<string> {
  return (await page.getByTestId('sum').getAttribute('aria-label')) ?? '';
}

export const padKey = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name: 'Keypad' }).getByRole('button', { name, exact: true });

/** Taps digits on the keypad without confirming them. */
export async function typeAnswer(page: Page, answer: number): Promise<void> {
  for (const digit of String(answer)) await padKey(page, digit).click();
}

/** Types an answer and confirms it, which on the last question submits the drill. */
export async function giveAnswer(page: Page, answer: number): Promise<void> {
  await typeAnswer(page, answer);
  await padKey(page, /Next|Finish/).click();
}

/** Answers the next written sums, the last `wrong` of them wrongly. Returns the sums seen. */
export async function answerSums(page: Page, count: number, { wrong = 0 } = {}): Promise<string[]> {
  const sums: string[] = [];
  while (sums.length < count) {
    const sum = await readSum(page);
    await giveAnswer(page, solve(sum) + Number(sums.length >= count - wrong));
    sums.push(sum);
  }
  return sums;
}

/** Submits a drill that still has unanswered questions. */
export async function submitEarly(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
}

interface Expected {
  /** Such as "4 of 10". */
  score: string;
  points: number;
  pending?: boolean;
}

export async function expectResult(page: Page, { score, points, pending }: Expected) {
  await expect(page.getByRole('img', { name: `Score: ${score}`, exact: true })).toBeVisible();
  const card = page.getByTestId('points');
  await expect(card).toContainText(pending ? 'Pending' : 'Confirmed');
  await expect(card.getByRole('heading')).toHaveText(new RegExp(`^${points} points? earned`));
}
