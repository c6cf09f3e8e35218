import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 8;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Starts on a screen that lists posts, and opens the first of `type`. */
export async function openPost(page: Page, type: 'Carousel' | 'Story' = 'Carousel') {
  await page
    .getByRole('button', { name: new RegExp(`^${type}`) })
    .first()
    .click();
  await page.getByText('Why this one').waitFor();
}

export function selectSlide(page: Page, slideNumber: number): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^Slide ${slideNumber}\\b`) }).click();
}

export function getShareSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Share sheet' });
}

export function waitForSheetToClose(page: Page): Promise<void> {
  return page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Drags with the mouse from the center of `element`, once it has stopped moving. */
export async function dragBy(element: Locator, offset: { x: number; y: number }) {
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element to drag has no bounding box');
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: DRAG_STEP_COUNT,
  });
  await mouse.up();
}
