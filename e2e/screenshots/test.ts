import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { test as base } from '../support/test';

const OUTPUT_DIRECTORY = 'screenshots';
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Long enough for a spring or an image transition to end. */
const SETTLE_MS = 450;
const MIN_TARGET_SIZE = 44;

/**
 * A browser has no font scale, so this scales the text itself, by the `maxFontSizeMultiplier` of
 * each element's React component as a phone would. Icons keep their size.
 */
function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    interface Fiber {
      memoizedProps?: { maxFontSizeMultiplier?: number };
      return: Fiber | null;
    }
    const rules = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')].map(
      (element, index) => {
        const style = getComputedStyle(element);
        if (style.fontFamily.includes('ionicons')) return '';
        let fiber: Fiber | null = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber')
        )?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 2;
        const fontSize = Number.parseFloat(style.fontSize) * scale;
        const lineHeight = Number.parseFloat(style.lineHeight) * scale || fontSize * 1.2;
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"]{font-size:${fontSize}px!important;line-height:${lineHeight}px!important}`;
      }
    );
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules.join(''));
    document.adoptedStyleSheets = [sheet];
  });
}

/** Describes each visible control that has no name or is smaller than a touch target. */
function findInaccessibleControls(page: Page): Promise<string[]> {
  const selector = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
    .map((role) => `[role="${role}"]`)
    .join();
  return page.locator(selector).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap((control) => {
        // An icon is a private-use character, which is no name.
        const name = control.ariaLabel ?? control.textContent.replace(/\p{Co}/gu, '').trim();
        const { offsetWidth, offsetHeight } = control;
        const isAccessible = name !== '' && Math.min(offsetWidth, offsetHeight) >= minSize;
        return isAccessible || !control.checkVisibility()
          ? []
          : `"${name}" ${offsetWidth}x${offsetHeight}`;
      }),
    MIN_TARGET_SIZE
  );
}

/** Saves the current state in both themes; a main screen also at 320x568 and with 200% text. */
type Capture = (name: string, options?: { isMainScreen: boolean }) => Promise<void>;

export const test = base.extend<{ capture: Capture }>({
  // @gorhom/bottom-sheet warns when its top inset changes while it is open, as a resize does here.
  expectedConsoleError: [/^\[Reanimated\] Reading from `value`/, { option: true }],

  capture: async ({ page }, use) => {
    async function saveImage(name: string, variant: string) {
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility())
      );
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
    }

    await page.setViewportSize(REGULAR_VIEWPORT);
    await page.emulateMedia({ colorScheme: 'dark' });
    await use(async (name, options) => {
      await saveImage(name, 'dark');
      expect.soft(await findInaccessibleControls(page), `controls of ${name}`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
      await saveImage(name, 'light');
      await page.emulateMedia({ colorScheme: 'dark' });
      if (!options?.isMainScreen) return;

      await page.waitForTimeout(SETTLE_MS);
      await enlargeText(page);
      await saveImage(name, 'large-text');
      await page.evaluate(() => {
        document.adoptedStyleSheets = [];
      });
      // Last, because an open sheet keeps the small screen's top inset after the resize.
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveImage(name, 'small');
      await page.setViewportSize(REGULAR_VIEWPORT);
    });
  },
});
