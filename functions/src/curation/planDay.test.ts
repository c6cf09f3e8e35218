import {
  buildMeasuredAsset,
  buildMeasuredAssets,
  buildRetake,
  curateAssets,
  curatePost,
  getSlideAssetIds,
} from '@dev/testing/curationFactories';
import { buildAsset } from '@dev/testing/factories';
import { getAspectRatio } from '@domain/crop';
import { identifierSchema } from '@domain/identifier';
import { HOUR_MS, MINUTE_MS } from '@domain/localDate';
import type { Post } from '@domain/post';
import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { listOfferedAssetIds } from '../posts/slideAssets';

const START_TIME = buildAsset().takenAt;
const BERKELEY = { lat: 37.87, lng: -122.27 };
const RICHMOND = { lat: 37.936, lng: -122.348 };

const isCarousel = ({ type }: Post) => type === 'carousel';

test('acceptance check 4: of three identical photos, one is posted and none is an alternative', async () => {
  const assets = await buildMeasuredAssets(0, 3);
  const copies = ['copy-1', 'copy-2'].map((id) => ({ ...assets[0], id }));
  const { posts, assetResults } = await curateAssets([...assets, ...copies]);
  expect(posts.flatMap(listOfferedAssetIds)).toHaveLength(3);
  expect(assetResults.filter(({ duplicateOf, excluded }) => duplicateOf && excluded)).toHaveLength(
    2
  );
});

test('acceptance check 5: 30 photos from two places 10 km apart give two labelled carousels', async () => {
  const assets = await buildMeasuredAssets(0, 30, (seed) => ({
    location: seed < 15 ? BERKELEY : RICHMOND,
  }));
  const { posts } = await curateAssets(assets);
  expect(posts.filter(isCarousel).map(({ placeLabel }) => placeLabel)).toEqual([
    'Berkeley',
    'Richmond',
  ]);
});

test('a picture that is saved again in another moment is posted once', async () => {
  const assets = await buildMeasuredAssets(0, 3);
  const copy = { ...assets[0], id: 'copy', takenAt: START_TIME + 6 * HOUR_MS };
  expect(getSlideAssetIds(...(await curateAssets([...assets, copy])).posts)).toHaveLength(3);
});

test('a weak shot is excluded from slides and alternatives', async () => {
  const assets = await buildMeasuredAssets(0, 3, (seed) => ({
    analysis: { qualityScore: seed === 1 ? 0.34 : 0.35 },
  }));
  const { posts, assetResults } = await curateAssets(assets);
  expect(posts.flatMap(listOfferedAssetIds).sort()).toEqual(['asset-0', 'asset-2']);
  expect(assetResults).toContainEqual({ assetId: 'asset-1', duplicateOf: null, excluded: true });
});

test('C5: of two takes, the sharper is picked and the other is offered in Swap', async () => {
  const post = await curatePost([
    ...(await buildMeasuredAssets(0, 3)),
    await buildRetake(1, 'smile'),
  ]);
  const slide = post.slides.find(({ assetId }) => assetId === 'asset-1');
  expect(slide?.whyLine).toBe('The sharper of two takes.');
  expect(post.alternatives).toMatchObject([{ assetId: 'smile', takeGroupId: slide?.takeGroupId }]);
});

test('C2: a video without a location is a slide among the photos around it, never the cover', async () => {
  const video = await buildMeasuredAsset(20, { kind: 'video', durationSec: 6, location: null });
  const post = await curatePost([...(await buildMeasuredAssets(15, 20)), video]);
  expect(getSlideAssetIds(post).indexOf(video.id)).toBeGreaterThan(0);
});

test('the strongest photo is the cover and the rest follow in time order', async () => {
  const assets = await buildMeasuredAssets(0, 3, (seed) => ({
    analysis: { qualityScore: seed === 2 ? 1 : 0.5 },
  }));
  expect(getSlideAssetIds(await curatePost(assets))).toEqual(['asset-2', 'asset-0', 'asset-1']);
});

test('a moment with one usable asset is a 9:16 story', async () => {
  const { posts } = await curateAssets(await buildMeasuredAssets(0, 1));
  expect(posts).toMatchObject([
    { type: 'story', aspect: '9:16', slides: [{ assetId: 'asset-0' }] },
  ]);
});

test('a rich moment also gives one story', async () => {
  const assets = await buildMeasuredAssets(0, 14, () => ({
    analysis: { width: 900, height: 1400 },
  }));
  const { posts } = await curateAssets(assets);
  expect(posts.map(({ type }) => type)).toEqual(['carousel', 'story']);
});

test('a panorama that a story would cut apart is not the extra story', async () => {
  const assets = await buildMeasuredAssets(0, 14, () => ({
    analysis: { width: 1500, height: 400 },
  }));
  const { posts } = await curateAssets(assets);
  expect(posts.map(({ type }) => type)).toEqual(['carousel']);
});

test('a receipt is left to Swap even in a small moment', async () => {
  const assets = await buildMeasuredAssets(0, 3, (seed) => ({
    analysis: { isDocument: seed === 1 },
  }));
  expect((await curatePost(assets)).alternatives).toMatchObject([{ assetId: 'asset-1' }]);
});

test.each([
  ['4:5', 900, 1200],
  ['1:1', 1600, 900],
])(
  'the aspect is %s for %d x %d photos whose subject fills the frame',
  async (aspect, width, height) => {
    const profile = range(16).map(() => 1 / 16);
    const assets = await buildMeasuredAssets(0, 3, () => ({
      analysis: { width, height, columnSaliency: profile, rowSaliency: profile },
    }));
    expect((await curatePost(assets)).aspect).toBe(aspect);
  }
);

test('a moment of more than 80 shots is split at its largest time gap', async () => {
  const splitTime = START_TIME + 30 * MINUTE_MS;
  const assets = await buildMeasuredAssets(0, 90, (seed) => ({
    takenAt: START_TIME + seed * MINUTE_MS + (seed < 30 ? 0 : HOUR_MS),
  }));
  const carousels = (await curateAssets(assets)).posts.filter(isCarousel);
  expect(
    carousels.map(({ slides }) => uniq(slides.map(({ takenAt }) => takenAt < splitTime)))
  ).toEqual([[true], [false]]);
});

test('a day without assets gives an empty plan', async () => {
  expect(await curateAssets([])).toEqual({
    moments: [],
    posts: [],
    removedPostIds: [],
    assetResults: [],
  });
});

test('property: every plan respects the limits on posts', async () => {
  const entryArbitrary = fc.record({
    minutes: fc.nat(700),
    location: fc.constantFrom(BERKELEY, BERKELEY, BERKELEY, BERKELEY, null),
    qualityScore: fc.constantFrom(0.1, 0.5, 0.7, 0.9),
  });
  const dayArbitrary = fc.array(entryArbitrary, { maxLength: 90, size: 'max' });
  await fc.assert(
    fc.asyncProperty(dayArbitrary, async (entries) => {
      const assets = await buildMeasuredAssets(0, entries.length, (seed) => ({
        takenAt: START_TIME + entries[seed].minutes * MINUTE_MS,
        location: entries[seed].location,
        analysis: { qualityScore: entries[seed].qualityScore },
      }));
      const { posts, moments, assetResults } = await curateAssets(assets);
      expect(assetResults).toHaveLength(assets.length);
      expectDistinct(posts.flatMap(listOfferedAssetIds));
      expectDistinct(posts.map(({ id }) => identifierSchema.parse(id)));
      expectDistinct(posts.map(({ caption }) => caption));
      for (const post of posts) {
        const moment = moments.find(({ id }) => id === post.momentId);
        expect(moment?.assetIds).toEqual(expect.arrayContaining(listOfferedAssetIds(post)));
        expectValidPost(post);
      }
    }),
    { seed: 5, numRuns: 15 }
  );
});

function expectDistinct(values: string[]) {
  expect(uniq(values)).toEqual(values);
}

function expectValidPost({ type, aspect, slides, alternatives }: Post) {
  const candidates = [...slides, ...alternatives];
  expect(type === 'story' ? [1] : range(2, 21)).toContain(slides.length);
  expect(alternatives.length).toBeGreaterThanOrEqual(candidates.length >= 4 ? 1 : 0);
  expect(alternatives.length).toBeLessThanOrEqual(20);
  expectDistinct(candidates.map(({ whyLine }) => whyLine));
  for (const { crop, width, height, whyLine } of candidates) {
    expect((crop.w * width) / (crop.h * height)).toBeCloseTo(getAspectRatio(aspect));
    expect(whyLine.length).toBeLessThanOrEqual(140);
  }
}
