import { expect, type Page } from '@playwright/test';

import { named } from './tasks';

export const batchRow = (page: Page, name: string) =>
  page.getByTestId('batch-row').filter({ has: page.getByText(name, { exact: true }) });

export const rosterRow = (page: Page, name: string) =>
  page.getByTestId('roster-row').filter({ has: page.getByText(name, { exact: true }) });

/** Starts on any of the teacher's tabs, ends on Batches, and gives the code that the list shows. */
export async function createBatch(page: Page, name: string, level = 2): Promise<string> {
  await page.getByRole('tab', { name: 'Batches' }).click();
  await named(page, 'button', 'New batch').click();
  await named(page, 'textbox', 'Name').fill(name);
  await named(page, 'combobox', 'Level').selectOption({ index: level - 1 });
  await named(page, 'button', 'Create batch').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return batchRow(page, name)
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();
}

/** From any of the teacher's tabs. */
export async function openBatch(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Batches' }).click();
  await batchRow(page, name).click();
  await expect(named(page, 'button', 'Batch settings')).toBeVisible();
}

/** From Student detail. */
export async function chooseStudentAction(
  page: Page,
  action:
    'Progress report' | 'Rename' | 'Move to another batch' | 'Reset password' | 'Remove from batch',
): Promise<void> {
  await named(page, 'button', 'Student actions').click();
  await named(page, 'button', action).click();
}

/** A figure's tile, on Analytics or Student detail. */
export const figure = (page: Page, label: string) => page.getByRole('group', { name: `${label}:` });

export const listedUnder = (page: Page, list: 'Needs attention' | 'Improving' | 'Not done') =>
  named(page, 'region', list).getByRole('button');
