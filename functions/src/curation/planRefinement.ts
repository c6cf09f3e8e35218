import { ApiError } from '@domain/apiError';
import type { Coordinates } from '@domain/coordinates';
import type { Post, Slide } from '@domain/post';
import type { CurationContext, NoteIntent, Shot } from './Curator';
import { formatCount } from './heuristic/vocabulary';
import type { MeasuredAsset } from './MeasuredAsset';
import { getCaptionPlace } from './places/getCaptionPlace';
import { assessWithTaste } from './planning/assessWithTaste';
import {
  type Assessments,
  changeSlideCount,
  replaceByNote,
  replaceWithNextBest,
} from './refinement/refineSlides';

const KEPT_SLIDE_SUMMARY = 'You kept this slide, so it stays.';

interface RefinementRequest extends CurationContext {
  post: Post;
  slideId: string;
  note: string;
  /** The assets of `post.slides` and `post.alternatives`. */
  assets: MeasuredAsset[];
  homeLocation: Coordinates | null;
  /** Captions of the user's recent posts, oldest first. */
  usedCaptions: string[];
}

interface Refinement {
  post: Post;
  /** Tells the user what changed, or why nothing did. */
  summary: string;
}

/** Re-curates one post as `note` asks. Kept slides and an edited caption never change. */
export async function planRefinement(request: RefinementRequest): Promise<Refinement> {
  const { post, slideId, note, curator } = request;
  const slide = post.slides.find(({ id }) => id === slideId);
  if (!slide) throw new ApiError('change-conflict', `Post ${post.id} has no slide ${slideId}.`);
  const touchedPost = { ...post, isTouched: true };
  const intent = await curator.interpretNote(note, post.slides.length);
  if (!intent) return refineWithoutIntent(touchedPost, slide, await assessAssets(request));

  const changesSlides = intent.replacementScope !== 'none' || intent.slideCountChange !== 0;
  const assessments: Assessments = changesSlides ? await assessAssets(request) : new Map();
  const replaced = replaceSlides(touchedPost, slide, intent, assessments);
  const resized = resizePost(replaced.post, intent.slideCountChange, assessments);
  const captioned = await reviseCaption(resized.post, intent, request);
  const summaries = [replaced, resized, captioned].map(({ summary }) => summary);
  return { post: captioned.post, summary: summaries.filter(Boolean).join(' ') };
}

async function assessAssets(request: RefinementRequest): Promise<Assessments> {
  const shots = request.assets.map((asset): Shot => ({ id: asset.id, takes: [asset] }));
  const assessments = await assessWithTaste(request, shots, request.note);
  return new Map(assessments.map((assessment) => [assessment.asset.id, assessment]));
}

function refineWithoutIntent(post: Post, slide: Slide, assessments: Assessments): Refinement {
  const apology = 'Dayroll couldn’t follow that note';
  if (slide.isKept) return { post, summary: `${apology}. ${KEPT_SLIDE_SUMMARY}` };
  const changedPost = replaceWithNextBest(post, slide, assessments);
  return changedPost === post
    ? { post, summary: `${apology}, and this moment has no other shot to try.` }
    : { post: changedPost, summary: `${apology}, so it swapped in the next best shot.` };
}

function replaceSlides(
  post: Post,
  slide: Slide,
  { replacementScope, criterion }: NoteIntent,
  assessments: Assessments
): Refinement {
  if (replacementScope === 'none') return { post, summary: '' };
  const targets = (replacementScope === 'post' ? post.slides : [slide]).filter(
    ({ isKept }) => !isKept
  );
  if (targets.length === 0) return { post, summary: KEPT_SLIDE_SUMMARY };
  const changedPost = replaceByNote(post, targets, assessments);
  const count = changedPost.slides.filter((item) => !post.slides.includes(item)).length;
  if (count === 0) return { post, summary: `No other shot from this moment ${criterion}.` };
  const summary =
    count === 1
      ? `Swapped in a shot that ${criterion}.`
      : `Swapped ${formatCount(count)} slides, each for a shot that ${criterion}.`;
  return { post: changedPost, summary };
}

function resizePost(post: Post, change: number, assessments: Assessments): Refinement {
  if (change === 0) return { post, summary: '' };
  if (post.type === 'story') return { post, summary: 'A story has just one slide.' };
  const changedPost = changeSlideCount(post, change, assessments);
  const count = Math.abs(changedPost.slides.length - post.slides.length);
  if (count === 0) {
    const summary =
      change > 0 ? 'There’s nothing more to add to this one.' : 'This one can’t get any shorter.';
    return { post, summary };
  }
  const slides = `${formatCount(count)} ${count === 1 ? 'slide' : 'slides'}`;
  return { post: changedPost, summary: `${change > 0 ? 'Added' : 'Removed'} ${slides}.` };
}

async function reviseCaption(
  post: Post,
  { changesCaption }: NoteIntent,
  { curator, profile, assets, note, homeLocation, usedCaptions }: RefinementRequest
): Promise<Refinement> {
  if (!changesCaption) return { post, summary: '' };
  if (post.isCaptionEdited) return { post, summary: 'You wrote this caption, so it stays.' };
  const caption = await curator.writeCaption({
    ...(await getCaptionPlace(post.location, homeLocation)),
    type: post.type,
    slides: post.slides.flatMap(({ assetId, whyLine }) =>
      assets.filter(({ id }) => id === assetId).map((asset) => ({ asset, whyLine }))
    ),
    voice: profile.voiceProfile,
    usedCaptions: new Set([...usedCaptions, post.caption]),
    revision: { caption: post.caption, note },
  });
  return caption === post.caption
    ? { post, summary: 'The caption is already as close to that as Dayroll can get.' }
    : { post: { ...post, caption }, summary: 'Changed the caption.' };
}
