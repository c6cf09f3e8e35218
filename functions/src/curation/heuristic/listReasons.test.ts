import { buildMeasuredAssets, curatePost } from '@dev/testing/curationFactories';
import type { Post } from '@domain/post';

function findAssetIds({ slides, alternatives }: Post, pattern: RegExp): string[] {
  return [...slides, ...alternatives]
    .filter(({ whyLine }) => pattern.test(whyLine))
    .map(({ assetId }) => assetId);
}

test('a superlative goes to the photo that measures highest, and to no other', async () => {
  const assets = await buildMeasuredAssets(0, 6, (seed) => ({
    analysis: { colorfulness: seed === 3 ? 0.9 : 0.8 },
  }));
  expect(findAssetIds(await curatePost(assets), /most colourful/)).toEqual(['asset-3']);
});

test('the least dark of several dark photos is not called bright', async () => {
  const assets = await buildMeasuredAssets(0, 4, (seed) => ({
    analysis: { brightness: 0.1 + seed / 100 },
  }));
  expect(findAssetIds(await curatePost(assets), /bright/i)).toEqual([]);
});

test('a video is described by its length', async () => {
  const assets = await buildMeasuredAssets(0, 3, (seed) =>
    seed === 1 ? { kind: 'video', durationSec: 6.2 } : {}
  );
  expect(findAssetIds(await curatePost(assets), /^Six seconds/)).toEqual(['asset-1']);
});

test('photos with equal measurements and times get different why-lines', async () => {
  const [{ takenAt, analysis }] = await buildMeasuredAssets(0, 1);
  const { colorFractions } = analysis;
  const assets = await buildMeasuredAssets(0, 30, () => ({
    takenAt,
    analysis: { colorFractions },
  }));
  const { slides, alternatives } = await curatePost(assets);
  const whyLines = [...slides, ...alternatives].map(({ whyLine }) => whyLine);
  expect(whyLines.length).toBeGreaterThan(25);
  expect(new Set(whyLines).size).toBe(whyLines.length);
});
