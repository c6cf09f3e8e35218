import { test as base, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** Messages that only the browser or a library's web fallback emits. A phone shows none of them. */
const BROWSER_ONLY_PATTERNS = [
  // The browser logs each HTTP refusal, including those that the app expects and handles.
  /^Failed to load resource: the server responded with a status of 4/,
  /^Animated: `useNativeDriver` is not supported/,
  /^props\.pointerEvents is deprecated/,
  // From findNodeHandle.web.ts of @gorhom/bottom-sheet.
  /^could not find scrollable ref/,
  /^"(text)?shadow\*" style props are deprecated/i,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

interface Fixtures {
  app: PreviewApp;
  /** Matches the console errors and warnings that a test provokes. Any other fails the test. */
  expectedConsoleError: RegExp | null;
}

export const test = base.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],

  app: async ({ page, expectedConsoleError }, use) => {
    const messages: string[] = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    page.on('pageerror', (error) => messages.push(error.stack ?? error.message));

    await use(new PreviewApp(page));

    const unexpectedMessages = messages.filter(
      (text) => ![...BROWSER_ONLY_PATTERNS, expectedConsoleError].some((known) => known?.test(text))
    );
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },
});
