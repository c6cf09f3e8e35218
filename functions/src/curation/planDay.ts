import type { Coordinates } from '@domain/coordinates';
import type { LocalDate } from '@domain/localDate';
import type { Moment, Post } from '@domain/post';
import { getSlideAssetIds, listOfferedAssetIds } from '../posts/slideAssets';
import type { CurationContext, Shot } from './Curator';
import type { MeasuredAsset } from './MeasuredAsset';
import type { PostDraft } from './PostDraft';
import { assessWithTaste } from './planning/assessWithTaste';
import { composePosts } from './planning/composePosts';
import { createDraftWriter } from './planning/createDraftWriter';
import { createWhyLineWriter } from './planning/createWhyLineWriter';
import { describeMoments } from './planning/describeMoments';
import { groupMoments } from './planning/groupMoments';
import { isTouched, planSegmentUpdate } from './planning/planSegmentUpdate';
import { splitShots } from './planning/splitShots';
import { type AssetResult, findTakeGroups, listAssetResults } from './planning/takeGroups';

export interface DayRequest extends CurationContext {
  date: LocalDate;
  /** Every analyzed asset of the day. */
  assets: MeasuredAsset[];
  /** Every post of the day, discarded ones included. */
  existingPosts: Post[];
  /** Curated assets to judge again, because their image or the user's rules changed. */
  editedAssetIds: string[];
  homeLocation: Coordinates | null;
  /** Captions of the user's recent posts on other days, oldest first. */
  usedCaptions: string[];
}

export interface DayPlan {
  moments: Moment[];
  /** Posts to create, or to update by id. A touched post is never among them. */
  posts: PostDraft[];
  /** Untouched posts that the plan supersedes. */
  removedPostIds: string[];
  assetResults: AssetResult[];
}

/** Turns one day's assets into moments and posts. Moments that did not change are not curated. */
export async function planDay(request: DayRequest): Promise<DayPlan> {
  const { date, assets, existingPosts } = request;
  const assetGroups = groupMoments(assets);
  const moments = await describeMoments(date, assetGroups, existingPosts);
  const takeGroups = findTakeGroups(assetGroups);
  const groupsByShotId = new Map(takeGroups.map((group) => [group.shot?.id, group]));
  const getMemberIds = ({ id }: Shot) =>
    groupsByShotId.get(id)?.members.map((member) => member.id) ?? [];
  const editedAssetIds = new Set(request.editedAssetIds);
  const writeDraft = createDraftWriter(request);

  const drafts: PostDraft[] = [];
  const unchangedPosts = new Set(existingPosts.filter(isTouched));
  for (const moment of moments) {
    const momentShots = moment.assetIds.flatMap((id) => groupsByShotId.get(id)?.shot ?? []);
    const writeWhyLines = createWhyLineWriter(momentShots, request.profile.tasteWeights);
    for (const shots of splitShots(momentShots)) {
      const posts = findPostsOfAssets(existingPosts, new Set(shots.flatMap(getMemberIds)));
      const update = planSegmentUpdate({ shots, posts, getMemberIds, editedAssetIds });
      for (const post of update.retainedPosts) unchangedPosts.add(post);

      const replaceablePosts = posts.filter((post) => !unchangedPosts.has(post));
      for (const selection of update.selections) {
        const assessments = await assessWithTaste(request, selection.shots, null);
        for (const composition of composePosts(assessments, selection.allowsStory)) {
          drafts.push(await writeDraft({ composition, moment, writeWhyLines, replaceablePosts }));
        }
      }
    }
  }

  const finalPosts = [...unchangedPosts, ...drafts];
  const finalPostIds = new Set(finalPosts.map(({ id }) => id));
  const slideAssetIds = finalPosts.flatMap(getSlideAssetIds);
  return {
    moments,
    posts: drafts,
    removedPostIds: existingPosts.map(({ id }) => id).filter((id) => !finalPostIds.has(id)),
    assetResults: listAssetResults(takeGroups, new Set(slideAssetIds)),
  };
}

function findPostsOfAssets(posts: Post[], assetIds: Set<string>): Post[] {
  return posts.filter((post) =>
    [...listOfferedAssetIds(post), ...post.rejectedAssetIds].some((id) => assetIds.has(id))
  );
}
