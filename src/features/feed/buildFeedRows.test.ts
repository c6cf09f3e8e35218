import { buildPost } from '@dev/testing/factories';
import { buildFeedRows, isInFeed } from './buildFeedRows';

test("a day's stories share one row after its carousels", () => {
  const rows = buildFeedRows([
    buildPost({ id: 'story-1', type: 'story' }),
    buildPost({ id: 'carousel-1' }),
    buildPost({ id: 'story-2', type: 'story' }),
    buildPost({ id: 'carousel-2', date: '2026-06-26' }),
  ]);
  expect(rows.map((row) => row.key)).toEqual([
    'header',
    'day-2026-06-27',
    'carousel-1',
    'stories-2026-06-27',
    'day-2026-06-26',
    'carousel-2',
  ]);
});

test('a post leaves the feed when it is posted', () => {
  expect(isInFeed(buildPost({ state: 'posted' }), '2026-06-20')).toBe(false);
});

test('a post leaves the feed when its day leaves the live window', () => {
  expect(isInFeed(buildPost(), '2026-06-27')).toBe(true);
  expect(isInFeed(buildPost(), '2026-06-28')).toBe(false);
});
