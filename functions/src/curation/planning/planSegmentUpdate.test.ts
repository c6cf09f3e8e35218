import {
  buildMeasuredAsset,
  buildMeasuredAssets,
  buildRetake,
  curateAssets,
  curatePost,
  getSlideAssetIds,
  markCurated,
} from '@dev/testing/curationFactories';
import { applyPostChange } from '@domain/applyPostChange';
import { HOUR_MS } from '@domain/localDate';
import type { Post } from '@domain/post';
import { intersection } from 'es-toolkit';
import fc from 'fast-check';
import { listOfferedAssetIds } from '../../posts/slideAssets';
import type { MeasuredAsset } from '../MeasuredAsset';
import { recropAsset } from '../recropAsset';

let assets: MeasuredAsset[];
let post: Post;

beforeAll(async () => {
  assets = markCurated(await buildMeasuredAssets(10, 15));
  post = await curatePost(assets);
});

function addAssets(newAssets: MeasuredAsset[], ...existingPosts: Post[]) {
  return curateAssets([...assets, ...newAssets], { existingPosts });
}

test('a day that did not change is not curated again', async () => {
  expect(await addAssets([], post)).toMatchObject({ posts: [], removedPostIds: [] });
});

test('an untouched post is updated in place when its moment gains photos', async () => {
  const earlierAsset = await buildMeasuredAsset(1, { analysis: { qualityScore: 1 } });
  const { posts, removedPostIds } = await addAssets([earlierAsset], post);
  expect(posts).toMatchObject([{ id: post.id, momentId: post.momentId }]);
  expect(getSlideAssetIds(...posts)).toContain(earlierAsset.id);
  expect(removedPostIds).toEqual([]);
});

test('a slide keeps its id through an update', async () => {
  const { posts } = await addAssets(await buildMeasuredAssets(1, 2), post);
  const getKeys = ({ slides }: Post) => slides.map(({ id, assetId }) => `${id} ${assetId}`);
  const sharedAssetIds = intersection(getSlideAssetIds(post), getSlideAssetIds(...posts));
  expect(sharedAssetIds.length).toBeGreaterThan(2);
  expect(intersection(getKeys(post), posts.flatMap(getKeys))).toHaveLength(sharedAssetIds.length);
});

test('photos of a new moment leave the other posts alone', async () => {
  const takenAt = assets[0].takenAt + 5 * HOUR_MS;
  const plan = await addAssets(await buildMeasuredAssets(20, 22, () => ({ takenAt })), post);
  expect(getSlideAssetIds(...plan.posts).sort()).toEqual(['asset-20', 'asset-21']);
  expect(plan.removedPostIds).toEqual([]);
});

test('an untouched story is replaced by a carousel when its moment grows', async () => {
  const story = await curatePost(assets.slice(0, 1));
  const plan = await curateAssets([assets[0], ...(await buildMeasuredAssets(20, 22))], {
    existingPosts: [story],
  });
  expect(plan).toMatchObject({ posts: [{ type: 'carousel' }], removedPostIds: [story.id] });
});

test.each<Partial<Post>>([
  { isTouched: true },
  { state: 'stashed' },
  { state: 'posted' },
  { state: 'discarded' },
])('a post with %j is not overwritten, and two new photos make no further post', async (change) => {
  const plan = await addAssets(await buildMeasuredAssets(20, 22), { ...post, ...change });
  expect(plan).toMatchObject({ posts: [], removedPostIds: [] });
});

test('three new photos make a further post beside a touched one, even if they arrive singly', async () => {
  const [lastAsset, ...earlierAssets] = await buildMeasuredAssets(20, 23);
  const { posts } = await addAssets([...markCurated(earlierAssets), lastAsset], {
    ...post,
    isTouched: true,
  });
  expect(getSlideAssetIds(...posts).sort()).toEqual(['asset-20', 'asset-21', 'asset-22']);
  expect(posts[0].id).not.toBe(post.id);
  expect(posts[0].caption).not.toBe(post.caption);
});

test('a rejected photo is not picked again, nor is a new take of it', async () => {
  const { id: slideId, assetId } = post.slides[1];
  const changedPost = applyPostChange(post, { type: 'remove', slideId });
  const retake = await buildRetake(Number(assetId.replace('asset-', '')), 'retake');
  const { posts } = await addAssets([retake, ...(await buildMeasuredAssets(20, 23))], changedPost);
  expect(posts.flatMap(listOfferedAssetIds).sort()).toEqual(['asset-20', 'asset-21', 'asset-22']);
});

describe('an untouched story beside a touched carousel', () => {
  async function applyRule(isStoryExcluded: boolean) {
    const portraitSize = { width: 900, height: 1600 };
    const momentAssets = markCurated(
      await buildMeasuredAssets(10, 22, () => ({ analysis: portraitSize }))
    );
    const [carousel, story] = (await curateAssets(momentAssets)).posts;
    const ruledAssets = momentAssets.map((asset) => {
      const isDocument = isStoryExcluded && asset.id === story.slides[0].assetId;
      return { ...asset, analysis: { ...asset.analysis, isDocument } };
    });
    const plan = await curateAssets(ruledAssets, {
      existingPosts: [{ ...carousel, isTouched: true }, story],
      rules: ['No receipts'],
      editedAssetIds: momentAssets.map(({ id }) => id),
    });
    return { story, plan };
  }

  test('is removed by a new rule that excludes its photo', async () => {
    const { story, plan } = await applyRule(true);
    expect(plan).toMatchObject({ posts: [], removedPostIds: [story.id] });
  });

  test('keeps its id and photo under a new rule that allows it', async () => {
    const { story, plan } = await applyRule(false);
    expect(plan.posts).toMatchObject([
      { id: story.id, slides: [{ assetId: story.slides[0].assetId }] },
    ]);
  });
});

test('U10: an edited photo is cropped again in an untouched post', async () => {
  const [edited, ...others] = assets;
  const portrait = { ...edited, analysis: { ...edited.analysis, width: 600, height: 1200 } };
  const updatedPost = await curatePost([portrait, ...others], {
    existingPosts: [post],
    editedAssetIds: [edited.id],
  });
  expect([...updatedPost.slides, ...updatedPost.alternatives]).toContainEqual(
    expect.objectContaining({ assetId: edited.id, crop: expect.objectContaining({ w: 1 }) })
  );
});

test('U10: recropAsset changes only the size and crop of the edited slide', () => {
  const [slide, ...otherSlides] = post.slides;
  const asset = assets.find(({ id }) => id === slide.assetId);
  const analysis = { ...asset.analysis, width: 600, height: 1200 };
  expect(recropAsset(post, { ...asset, analysis }).slides).toEqual([
    { ...slide, width: 600, height: 1200, crop: expect.objectContaining({ x: 0, w: 1 }) },
    ...otherSlides,
  ]);
});

test('property: as a day fills, touched posts survive and no asset is offered twice', async () => {
  const stepArbitrary = fc.record({
    positions: fc.array(fc.tuple(fc.nat(10), fc.constantFrom(0, 0, 0, 0.1)), { minLength: 1 }),
    touchedIndex: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 6 }), async (steps) => {
      let dayAssets: MeasuredAsset[] = [];
      let dayPosts: Post[] = [];
      for (const { positions, touchedIndex } of steps) {
        const start = dayAssets.length;
        const newAssets = await buildMeasuredAssets(start, start + positions.length, (seed) => ({
          takenAt: assets[0].takenAt + positions[seed - start][0] * HOUR_MS,
          location: { lat: 40 + positions[seed - start][1], lng: -3 },
        }));
        dayAssets = [...markCurated(dayAssets), ...newAssets];
        const plan = await curateAssets(dayAssets, { existingPosts: dayPosts });
        const replacedIds = [...plan.removedPostIds, ...plan.posts.map(({ id }) => id)];
        expect(
          dayPosts.filter(({ id, isTouched }) => isTouched && replacedIds.includes(id))
        ).toEqual([]);

        dayPosts = [...dayPosts.filter(({ id }) => !replacedIds.includes(id)), ...plan.posts].map(
          (item, index) => (index === touchedIndex ? { ...item, isTouched: true } : item)
        );
        const offeredIds = dayPosts.flatMap(listOfferedAssetIds);
        expect(new Set(offeredIds).size).toBe(offeredIds.length);
        expect(new Set(dayPosts.map(({ id }) => id)).size).toBe(dayPosts.length);
        const momentIds = plan.moments.map(({ id }) => id);
        expect(new Set(momentIds).size).toBe(momentIds.length);
      }
    }),
    { seed: 5, numRuns: 25 }
  );
});
