import { expect, type Page } from '@playwright/test';

/** The board on screen from the top down, as in `['Riya Shah 14', 'Dev Rao 0']`. */
async function boardOn(page: Page): Promise<string[]> {
  const labels = await page
    .getByTestId('board-row')
    .filter({ visible: true })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  return labels.map((label) =>
    label.replace(/^(?:Rank \d+, )?(.*?)(?:, you)?, ([\d,]+) points?.*$/, '$1 $2'),
  );
}

export const expectBoard = (page: Page, rows: string[], options?: { timeout: number }) =>
  expect.poll(() => boardOn(page), { intervals: [50], ...options }).toEqual(rows);
