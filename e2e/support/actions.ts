import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

/** Starts on a tab that has the credit chip. */
export function openStore(page: Page): Promise<void> {
  return pressButton(page, /Open the Store$/);
}

/** Starts on a tab that has the credit chip, and ends in the Store. */
export async function buySubscription(page: Page): Promise<void> {
  await openStore(page);
  await pressButton(page, /^Subscribe/);
  await page.getByRole('button', { name: 'Manage subscription' }).waitFor();
}

/** Starts on any tab. */
export async function openRules(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Rules/);
}

/** Starts on the Rules screen of a subscriber. */
export async function addRule(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Add a rule');
  await page.getByLabel('Your rule').fill(text);
  await pressButton(page, 'Save rule');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
