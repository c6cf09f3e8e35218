import type { Coordinates } from '@domain/coordinates';
import type { Aspect } from '@domain/crop';
import type { Candidate, Moment, Post } from '@domain/post';
import { maxBy, pick } from 'es-toolkit';
import type { CurationContext } from '../Curator';
import type { PostDraft } from '../PostDraft';
import { getCaptionPlace } from '../places/getCaptionPlace';
import type { Composition } from './composePosts';
import { createId } from './createId';
import type { DescribedAssessment, WhyLineWriter } from './createWhyLineWriter';
import { getCrop } from './cropping';

/** Bounds the work per caption on a day with very many posts. */
const MAX_COMPARED_CAPTION_COUNT = 100;

interface DayContext extends CurationContext {
  existingPosts: Post[];
  homeLocation: Coordinates | null;
  usedCaptions: string[];
}

interface DraftRequest {
  composition: Composition;
  moment: Moment;
  writeWhyLines: WhyLineWriter;
  /** Untouched posts that the draft may update in place. */
  replaceablePosts: Post[];
}

/** Returns a function that writes the drafts of one day, with distinct ids and captions. */
export function createDraftWriter(context: DayContext) {
  const { curator, profile, existingPosts, homeLocation } = context;
  const usedPostIds = new Set(existingPosts.map(({ id }) => id));
  const replacedPostIds = new Set<string>();
  const usedCaptions = new Set([
    ...context.usedCaptions,
    ...existingPosts.map(({ caption }) => caption),
  ]);

  return async (request: DraftRequest): Promise<PostDraft> => {
    const { composition, moment, writeWhyLines, replaceablePosts } = request;
    const { type, aspect } = composition;
    const previous = findPreviousPost(
      composition,
      replaceablePosts.filter(({ id }) => !replacedPostIds.has(id))
    );
    if (previous) {
      replacedPostIds.add(previous.id);
      if (!context.usedCaptions.includes(previous.caption)) usedCaptions.delete(previous.caption);
    }

    const described = writeWhyLines([...composition.slides, ...composition.alternatives]);
    const picks = described.slice(0, composition.slides.length);
    const caption = await curator.writeCaption({
      ...(await getCaptionPlace(moment.centroid, homeLocation)),
      type,
      slides: picks,
      voice: profile.voiceProfile,
      usedCaptions: new Set([...usedCaptions].slice(-MAX_COMPARED_CAPTION_COUNT)),
      revision: null,
    });
    usedCaptions.add(caption);

    const usedSlideIds = new Set<string>();
    const coverAssetId = picks[0]?.asset.id ?? moment.id;
    return {
      id: previous?.id ?? createId(`${moment.date}-${type}`, coverAssetId, usedPostIds),
      momentId: moment.id,
      type,
      date: moment.date,
      placeLabel: moment.placeLabel,
      location: moment.centroid,
      aspect,
      slides: picks.map((item) => ({
        ...toCandidate(item, aspect),
        id: createId('slide', item.asset.id, usedSlideIds),
        isKept: false,
      })),
      alternatives: described.slice(picks.length).map((item) => toCandidate(item, aspect)),
      caption,
    };
  };
}

function findPreviousPost({ type, slides }: Composition, posts: Post[]): Post | undefined {
  const assetIds = new Set(slides.map(({ asset }) => asset.id));
  return maxBy(
    posts.filter((post) => post.type === type),
    (post) => post.slides.filter(({ assetId }) => assetIds.has(assetId)).length
  );
}

function toCandidate(assessment: DescribedAssessment, aspect: Aspect): Candidate {
  const { asset, shot, whyLine } = assessment;
  return {
    ...pick(asset, ['kind', 'takenAt', 'utcOffsetMinutes', 'location', 'durationSec']),
    ...pick(asset.analysis, ['width', 'height']),
    assetId: asset.id,
    crop: getCrop(assessment, aspect),
    whyLine,
    takeGroupId: shot.id,
  };
}
