import { GUTTER } from '@/theme/layout';
import type { FeedRow } from './buildFeedRows';

const CARD_GAP = 10;
export const CAROUSEL_CARD_RATIO = 0.88;
export const STORY_CARD_RATIO = 2 / 3;

/** With more than two, part of the third shows that the row scrolls. */
export function getStoryCardWidth(windowWidth: number, storyCount: number): number {
  return (windowWidth - 2 * GUTTER - CARD_GAP) / (storyCount > 2 ? 2.2 : 2);
}

/** Returns undefined for a row of text, whose height follows the font scale. */
export function getRowHeight(row: FeedRow, windowWidth: number): number | undefined {
  switch (row.type) {
    case 'header':
    case 'day':
      return undefined;
    case 'carousel':
      return (windowWidth - 2 * GUTTER) / CAROUSEL_CARD_RATIO + CARD_GAP;
    case 'stories':
      return getStoryCardWidth(windowWidth, row.posts.length) / STORY_CARD_RATIO + CARD_GAP;
  }
}
