import { test as base, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** The browser logs each HTTP refusal, including those that the app expects and handles. */
const HTTP_REFUSAL_PATTERN = /^Failed to load resource: the server responded with a status of 4/;

interface Fixtures {
  app: PreviewApp;
  /** Matches the console errors that a test provokes. Any other error fails the test. */
  expectedConsoleError: RegExp | null;
}

export const test = base.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],

  app: async ({ page, expectedConsoleError }, use) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

    await use(new PreviewApp(page));

    const unexpectedErrors = errors.filter(
      (text) => !HTTP_REFUSAL_PATTERN.test(text) && !expectedConsoleError?.test(text)
    );
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});
