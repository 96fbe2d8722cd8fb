import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on anything that axe rates serious or critical in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Legacy mode spares a blank page for each check. It only skips frames from other origins.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, fix: failureSummary })),
    );
  expect(serious, 'accessibility violations').toEqual([]);
}
