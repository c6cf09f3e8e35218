import { buildMeasuredAssets, curatePost, getSlideAssetIds } from '@dev/testing/curationFactories';
import { buildPost, buildSlide } from '@dev/testing/factories';
import { applyPostChange } from '@domain/applyPostChange';
import type { Post } from '@domain/post';
import type { PostChange } from '@domain/postChange';
import { range } from 'es-toolkit';
import { createEmptyProfile, type LearningProfile } from './LearningProfile';
import { updateTaste } from './updateTaste';

const VIVID = { colorfulness: 0.65 };
const MUTED = { colorfulness: 0.2 };

/** In `buildPost()`, asset 1 and alternative 4 are muted; assets 2 and 3 are vivid. */
async function learn(profile: LearningProfile, before: Post, after: Post, note = null) {
  const assets = await buildMeasuredAssets(1, 5, (seed) => ({
    analysis: seed === 1 || seed === 4 ? MUTED : VIVID,
  }));
  const analyses = new Map(assets.map(({ id, analysis }) => [id, analysis]));
  return updateTaste(profile, { before, after, analyses, note });
}

async function learnRepeatedly(count: number, change: PostChange, post = buildPost()) {
  let profile = createEmptyProfile();
  for (const _ of range(count)) profile = await learn(profile, post, applyPostChange(post, change));
  return profile;
}

/** Curates an unseen moment in which the even seeds are muted. */
async function getUnseenPicks(profile: LearningProfile) {
  const assets = await buildMeasuredAssets(10, 20, (seed) => ({
    analysis: seed % 2 === 0 ? MUTED : VIVID,
  }));
  const areMuted = getSlideAssetIds(await curatePost(assets, { profile })).map((id) =>
    /[02468]$/.test(id)
  );
  return { isCoverMuted: areMuted[0], mutedCount: areMuted.filter(Boolean).length };
}

test('without decisions, vivid photos are preferred', async () => {
  expect(await getUnseenPicks(createEmptyProfile())).toEqual({
    isCoverMuted: false,
    mutedCount: 2,
  });
});

test.each<PostChange>([
  { type: 'keep', slideId: 'slide-1', isKept: true },
  { type: 'swap', slideId: 'slide-2', replacementAssetId: 'asset-4' },
  { type: 'remove', slideId: 'slide-2' },
])('five $type decisions for muted photos change the picks of an unseen moment', async (change) => {
  const profile = await learnRepeatedly(5, change);
  expect(await getUnseenPicks(profile)).toEqual({ isCoverMuted: true, mutedCount: 5 });
});

test('discarding vivid posts lowers the weight of color', async () => {
  const post = buildPost({ slides: [buildSlide({ assetId: 'asset-2' })] });
  const profile = await learnRepeatedly(
    1,
    { type: 'state', state: 'discarded', changedAt: 1 },
    post
  );
  expect(profile.tasteWeights.colorfulness).toBeLessThan(0);
});

test('a Refine note counts even if no slide changed', async () => {
  const profile = await learn(createEmptyProfile(), buildPost(), buildPost(), 'warmer');
  expect(profile.tasteWeights.warmth).toBeGreaterThan(0);
  expect(profile.recentDecisions).toEqual([{ type: 'note', text: 'warmer' }]);
});

test.each<PostChange>([
  { type: 'keep', slideId: 'slide-1', isKept: true },
  { type: 'swap', slideId: 'slide-2', replacementAssetId: 'asset-4' },
  { type: 'remove', slideId: 'slide-2' },
  { type: 'state', state: 'discarded', changedAt: 1 },
])('undoing a $type change restores the weights', async (change) => {
  const changedPost = applyPostChange(buildPost(), change);
  const profile = await learn(await learnRepeatedly(1, change), changedPost, buildPost());
  expect(profile.tasteWeights.colorfulness).toBeCloseTo(0);
});

test('the profile stays bounded after many decisions', async () => {
  const profile = await learnRepeatedly(100, { type: 'remove', slideId: 'slide-2' });
  expect(profile.tasteWeights.colorfulness).toBe(-1);
  expect(profile.recentDecisions).toHaveLength(20);
});
