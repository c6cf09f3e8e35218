import { MAX_HASHTAG_COUNT } from '@domain/limits';
import type { Post } from '@domain/post';
import { sumBy, uniq } from 'es-toolkit';
import { countWords, findEmoji, findHashtags, getProse, toHashtag } from './captionText';
import type { CaptionSample, LearningProfile, VoiceProfile } from './LearningProfile';

const REBUILD_INTERVAL = 5;
const MAX_SAMPLE_COUNT = 30;
const MAX_EXAMPLE_COUNT = 5;
const MAX_EXAMPLE_LENGTH = 300;
/** One edited caption outweighs the four accepted ones that arrive with it. */
const EDITED_CAPTION_WEIGHT = 5;
const NEUTRAL_EMOJI = '✨';

/** Records the caption of a kept, stashed or posted post. A post counts once. */
export function recordCaption(profile: LearningProfile, post: Post): LearningProfile {
  if (!isAccepted(post) || post.caption.trim() === '') return profile;
  const otherSamples = profile.captionSamples.filter(({ postId }) => postId !== post.id);
  const isNew = otherSamples.length === profile.captionSamples.length;
  const sample = {
    postId: post.id,
    text: post.caption,
    placeLabel: post.placeLabel,
    isEdited: post.isCaptionEdited,
  };
  const captionSamples = [...otherSamples, sample].slice(-MAX_SAMPLE_COUNT);
  const newCaptionCount = profile.newCaptionCount + Number(isNew);
  if (newCaptionCount < REBUILD_INTERVAL) return { ...profile, captionSamples, newCaptionCount };
  const voiceProfile = buildVoiceProfile(captionSamples);
  return { ...profile, captionSamples, newCaptionCount: 0, voiceProfile };
}

function isAccepted({ state, slides }: Post): boolean {
  if (state === 'ready') return slides.some(({ isKept }) => isKept);
  return state !== 'discarded';
}

function buildVoiceProfile(samples: CaptionSample[]): VoiceProfile {
  const getWeight = ({ isEdited }: CaptionSample) => (isEdited ? EDITED_CAPTION_WEIGHT : 1);
  const getMean = (measure: (text: string) => number) =>
    sumBy(samples, (sample) => getWeight(sample) * measure(sample.text)) /
    sumBy(samples, getWeight);
  const isUsual = (test: (text: string) => boolean) => getMean((text) => Number(test(text))) > 0.5;

  const [recurringEmoji] = findRecurring(samples.map(({ text }) => findEmoji(text)));
  const hashtagCount = isUsual((text) => findHashtags(text).length > 0)
    ? Math.round(getMean((text) => findHashtags(text).length))
    : 0;
  return {
    wordCount: Math.round(getMean(countWords)),
    isLowerCase: isUsual((text) => !/^\P{L}*\p{Lu}/u.test(getProse(text))),
    endsWithPunctuation: isUsual((text) => /[.!?]$/.test(getProse(text))),
    emoji: isUsual((text) => findEmoji(text).length > 0) ? (recurringEmoji ?? NEUTRAL_EMOJI) : null,
    hashtagCount: Math.min(hashtagCount, MAX_HASHTAG_COUNT),
    hashtags: findRecurring(samples.map(findGeneralHashtags)).slice(0, MAX_HASHTAG_COUNT),
    examples: samples
      .filter(({ isEdited, text }) => isEdited && text.length <= MAX_EXAMPLE_LENGTH)
      .slice(-MAX_EXAMPLE_COUNT)
      .map(({ text }) => text),
  };
}

/** Omits hashtags that name the post's place, which would be false under another post. */
function findGeneralHashtags({ text, placeLabel }: CaptionSample): string[] {
  const placeWords = placeLabel?.match(/\p{L}{3,}/gu) ?? [];
  return findHashtags(text.toLowerCase()).filter(
    (hashtag) => !placeWords.some((word) => hashtag.includes(toHashtag(word).slice(1)))
  );
}

/** Returns the values that occur in at least two lists, most frequent first. */
function findRecurring(lists: string[][]): string[] {
  const counts = new Map<string, number>();
  for (const value of lists.flatMap((list) => uniq(list))) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count > 1)
    .sort(([, first], [, second]) => second - first)
    .map(([value]) => value);
}
