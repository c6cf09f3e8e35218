import {
  buildCurationContext,
  buildMeasuredAssets,
  getSlideAssetIds,
} from '@dev/testing/curationFactories';
import { buildCandidate, buildPost, buildSlide } from '@dev/testing/factories';
import type { Post } from '@domain/post';
import { REFINE_SUGGESTIONS } from '@domain/refineSuggestions';
import { heuristicCurator } from './heuristic/heuristicCurator';
import { planRefinement } from './planRefinement';

const MEASUREMENTS_BY_SEED = {
  3: { qualityScore: 0.4 },
  5: { brightness: 0.7 },
  6: { qualityScore: 1 },
  7: { brightness: 0.6, isDocument: true },
};

/** Slides 1 to 4; alternative 5 is the brightest, 6 is the best, and 7 is a bright receipt. */
const POST = buildPost({
  slides: [1, 2, 3, 4].map((n) => buildSlide({ id: `slide-${n}`, assetId: `asset-${n}` })),
  alternatives: [5, 6, 7].map((n) => buildCandidate({ assetId: `asset-${n}` })),
  caption: 'A few favourites from Yosemite Valley. ✨',
});

async function refine(note: string, overrides: Partial<Post> = {}, slideId = 'slide-2') {
  return planRefinement({
    ...buildCurationContext({ rules: ['No receipts'] }),
    post: { ...POST, ...overrides },
    slideId,
    note,
    assets: await buildMeasuredAssets(1, 8, (seed) => ({ analysis: MEASUREMENTS_BY_SEED[seed] })),
    homeLocation: null,
    usedCaptions: [],
  });
}

function keepSlides(...slideIds: string[]): Partial<Post> {
  return {
    slides: POST.slides.map((slide) => ({ ...slide, isKept: slideIds.includes(slide.id) })),
  };
}

test.each(REFINE_SUGGESTIONS)('HeuristicCurator understands the suggestion "%s"', async (note) => {
  expect(await heuristicCurator.interpretNote(note, 5)).not.toBeNull();
});

test('"brighter" replaces that slide only, and says so', async () => {
  const { post, summary } = await refine('Brighter please');
  expect(getSlideAssetIds(post)).toEqual(['asset-1', 'asset-5', 'asset-3', 'asset-4']);
  expect(post).toMatchObject({ isTouched: true, rejectedAssetIds: ['asset-2'] });
  expect(post.slides[1]).toMatchObject({ id: 'slide-2', whyLine: 'Why-line of asset-5' });
  expect(summary).toBe('Swapped in a shot that is brighter.');
});

test('a note that no alternative satisfies changes no slide, and says so', async () => {
  const { post, summary } = await refine('warmer');
  expect(post.slides).toEqual(POST.slides);
  expect(summary).toBe('No other shot from this moment is warmer.');
});

test('a note that cannot be interpreted takes the next best shot, and says so', async () => {
  const { post, summary } = await refine('the one with grandma laughing');
  expect(post.slides[1].assetId).toBe('asset-6');
  expect(summary).toContain('next best');
});

test('a rejected photo and one that a rule excludes are not picked', async () => {
  const { post } = await refine('brighter', { rejectedAssetIds: ['asset-5'] });
  expect(post.slides).toEqual(POST.slides);
});

test('a retake of another slide is not picked', async () => {
  const alternatives = [buildCandidate({ assetId: 'asset-5', takeGroupId: 'asset-1' })];
  expect((await refine('brighter', { alternatives })).post.slides).toEqual(POST.slides);
});

test.each(['brighter', 'something else'])('a kept slide survives "%s"', async (note) => {
  const { post, summary } = await refine(note, keepSlides('slide-2'));
  expect(post.slides[1].assetId).toBe('asset-2');
  expect(summary).toContain('You kept this slide');
});

test('a note about all slides replaces one that is not kept', async () => {
  const { post } = await refine(
    'make them all brighter',
    keepSlides('slide-1', 'slide-2', 'slide-3')
  );
  expect(getSlideAssetIds(post)).toEqual(['asset-1', 'asset-2', 'asset-3', 'asset-5']);
});

test('"fewer slides" removes the weakest slide', async () => {
  const { post, summary } = await refine('Fewer slides');
  expect(getSlideAssetIds(post)).toEqual(['asset-1', 'asset-2', 'asset-4']);
  expect(summary).toBe('Removed one slide.');
});

test('a requested slide count stops at the cover and the kept slides', async () => {
  const { post } = await refine('just 1 slide', keepSlides('slide-3'));
  expect(getSlideAssetIds(post)).toEqual(['asset-1', 'asset-3']);
});

test('"more slides" adds the best alternative', async () => {
  const { post, summary } = await refine('More slides');
  expect(getSlideAssetIds(post)).toEqual([...getSlideAssetIds(POST), 'asset-6']);
  expect(summary).toBe('Added one slide.');
});

test('"shorter caption" shortens the caption and leaves the slides', async () => {
  const { post } = await refine('Shorter caption');
  expect(post.caption.split(' ').length).toBeLessThan(6);
  expect(post.slides).toEqual(POST.slides);
});

test('"no emoji" removes only the emoji', async () => {
  expect((await refine('no emoji')).post.caption).toBe('A few favourites from Yosemite Valley.');
});

test('asking for a new caption repeatedly gives a different one each time', async () => {
  const captions = [POST.caption];
  while (captions.length < 6) {
    captions.push((await refine('New caption', { caption: captions.at(-1) })).post.caption);
  }
  expect(new Set(captions.slice(1)).size).toBe(5);
});

test('an edited caption is preserved', async () => {
  const { post, summary } = await refine('new caption', { isCaptionEdited: true });
  expect(post.caption).toBe(POST.caption);
  expect(summary).toBe('You wrote this caption, so it stays.');
});

test('one note can ask for several changes', async () => {
  const { summary } = await refine('too dark, and no emoji');
  expect(summary).toBe('Swapped in a shot that is brighter. Changed the caption.');
});

test('an unknown slide is a conflict', async () => {
  await expect(refine('brighter', {}, 'slide-9')).rejects.toMatchObject({
    reason: 'change-conflict',
  });
});
