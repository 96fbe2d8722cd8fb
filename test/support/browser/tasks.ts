import { expect, type Locator, type Page } from '@playwright/test';

/** Choices by the words on screen. Whatever is left out keeps the editor's default. */
interface PlanChoices {
  format?: 'Written' | 'Flash' | 'Dictation' | 'Paper';
  /** Such as "Mental exam, kyu 4". */
  paper?: string;
  /** Seconds for each number, of those that the Speed menu offers. */
  speed?: number;
  todaysLesson?: boolean;
  operations?: ('Add' | 'Subtract' | 'Add & subtract' | 'Multiply' | 'Divide')[];
  digits?: number;
  rows?: number;
  questions?: number;
  timeLimitSec?: number;
}

interface TaskChoices extends PlanChoices {
  title?: string;
  kind?: 'Practice' | 'Test';
  /** A teacher's only batch is ticked already. */
  batches?: string[];
  repeat?: 'Daily' | 'Weekly';
  /** Such as "2027-01-09T18:00". */
  opens?: string;
  due?: string;
}

type Role = Parameters<Page['getByRole']>[0];

export const named = (within: Page | Locator, role: Role, name: string) =>
  within.getByRole(role, { name, exact: true });

/** From any of the teacher's tabs. */
export async function openTaskEditor(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Assignments' }).click();
  await named(page, 'button', 'New task').click();
}

export async function fillPlan(within: Page | Locator, choices: PlanChoices): Promise<void> {
  const { format, paper, speed, operations, timeLimitSec: limit } = choices;
  if (format) await named(within, 'radio', format).click();
  if (paper) await named(within, 'combobox', 'Paper preset').selectOption({ label: paper });
  if (choices.todaysLesson) await named(within, 'switch', 'Today’s lesson').check();
  for (const operation of operations ?? []) await named(within, 'checkbox', operation).check();
  if (operations && !operations.includes('Add')) await named(within, 'checkbox', 'Add').uncheck();
  const numbers = {
    Digits: choices.digits,
    Rows: choices.rows,
    Questions: choices.questions,
    Minutes: limit && Math.floor(limit / 60),
    Seconds: limit && limit % 60,
  };
  for (const [label, value] of Object.entries(numbers)) {
    if (value !== undefined) await named(within, 'textbox', label).fill(String(value));
  }
  if (speed)
    await named(within, 'combobox', 'Speed').selectOption({ label: `${speed} s for each number` });
}

export async function fillTask(page: Page, choices: TaskChoices): Promise<void> {
  const { title, kind, batches = [], repeat, opens, due } = choices;
  if (title) await named(page, 'textbox', 'Title').fill(title);
  if (kind) await named(page, 'radio', kind).click();
  for (const batch of batches) await named(page, 'checkbox', batch).check();
  if (repeat) await named(page, 'combobox', 'Repeat').selectOption({ label: repeat });
  if (opens) await page.getByLabel('Opens', { exact: true }).fill(opens);
  if (due) await page.getByLabel('Due', { exact: true }).fill(due);
  await fillPlan(page, choices);
}

/** The editor's preview, as in `{ sum: '84 ÷ 7', answer: '12' }`. */
export async function previewedSums(page: Page) {
  const samples = named(page, 'list', 'Sample questions').getByRole('listitem');
  await expect(samples).toHaveCount(3);
  return Promise.all(
    (await samples.all()).map(async (sample) => ({
      sum: await sample.getByRole('img').getAttribute('aria-label'),
      answer: await sample.getByTestId('sample-answer').innerText(),
    })),
  );
}

/** Ends on the new task's own screen. */
export async function pressPublish(page: Page): Promise<void> {
  await named(page, 'button', 'Publish').click();
  await expect(named(page, 'button', 'Task actions')).toBeVisible();
}

/** Starts on any of the teacher's tabs and ends on Assignments. */
export async function publishTask(page: Page, choices: TaskChoices): Promise<void> {
  await openTaskEditor(page);
  await fillTask(page, choices);
  await pressPublish(page);
  await named(page, 'button', 'Back').click();
}

export const taskRow = (page: Page, title: string) =>
  page.getByTestId('task-row').filter({ hasText: title });
