import { expect, type Page } from '@playwright/test';

import { ports } from '../emulators';
import { named } from './tasks';

const isServer = (url: URL) => Number(url.port) !== ports.app;

/** As on a phone, the app itself still opens. Only the server is out of reach. */
export async function airplaneMode(page: Page, on: boolean): Promise<void> {
  if (on) await page.context().route(isServer, (route) => route.abort('internetdisconnected'));
  else await page.context().unroute(isServer);
  await page.evaluate((event) => window.dispatchEvent(new Event(event)), on ? 'offline' : 'online');
}

/** Kills the app, lets `meanwhile` happen, and opens the app again on the same device. */
export async function restart(page: Page, meanwhile?: () => Promise<unknown>): Promise<Page> {
  await page.close();
  await meanwhile?.();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  return reopened;
}

export const press = (page: Page, name: string) => named(page, 'button', name).last().click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
export const taskCard = (page: Page, title: string) => page.getByRole('button', { name: title });

export async function fillIn(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function startTest(page: Page, title: string): Promise<void> {
  await taskCard(page, title).click();
  await press(page, 'Start');
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await named(page.getByRole('dialog'), 'button', 'Sign out').click();
  await expect(page.getByRole('heading', { name: /Welcome|practising/ })).toBeVisible();
}

export const pushesTo = (page: Page) => page.evaluate(() => globalThis.localPushLog?.sent);

/** Everything that the browser holds for the app, but for Firebase Auth's own database. */
export async function storageDump(page: Page): Promise<string> {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const stores = origins.map(({ localStorage, indexedDB }) => ({
    localStorage,
    // Decoded too, so that mere base64 would not pass for encryption.
    decoded: localStorage.map(({ value }) => Buffer.from(value.slice(3), 'base64').toString()),
    indexedDB: indexedDB.filter(({ name }) => name !== 'firebaseLocalStorageDb'),
  }));
  return JSON.stringify([cookies, stores, await page.evaluate(() => ({ ...sessionStorage }))]);
}
