import { expect, type Page } from '@playwright/test';

export type Login = { password: string } & ({ email: string } | { username: string });

/** Goes from the welcome screen to this person's first tab. */
export async function signIn(page: Page, person: Login): Promise<void> {
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await button.click();
  await page
    .getByLabel('Username or e-mail')
    .fill('email' in person ? person.email : person.username);
  await page.getByLabel('Password', { exact: true }).fill(person.password);
  await button.click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}
