import { compact, uniq } from 'es-toolkit';
import type { CaptionRequest } from '../Curator';
import { findEmoji, findHashtags, removeEmoji, removeHashtags, toHashtag } from './captionText';

const GENERAL_HASHTAGS = ['#photodump', '#cameraroll', '#latergram'];

/** Gives `caption` the user's case, final punctuation, emoji and hashtags. */
export function applyVoice(caption: string, request: CaptionRequest): string {
  const { voice, town } = request;
  if (!voice) return caption;
  let text = removeHashtags(voice.emoji ? caption : removeEmoji(caption));
  if (voice.isLowerCase) text = text.toLowerCase();
  if (!voice.endsWithPunctuation) text = text.replace(/\.$/, '');
  const hashtags = uniq([
    ...findHashtags(caption),
    ...voice.hashtags,
    ...(town?.isInside ? [toHashtag(town.name)] : []),
    ...GENERAL_HASHTAGS,
  ]).filter((hashtag) => !namesHomeTown(hashtag, request));
  const emoji = findEmoji(text).length === 0 ? voice.emoji : null;
  return compact([text, emoji, ...hashtags.slice(0, voice.hashtagCount)]).join(' ');
}

export function namesHomeTown(text: string, { homeTownNames }: CaptionRequest): boolean {
  const lowerCaseText = text.toLowerCase();
  return homeTownNames.some(
    (name) => lowerCaseText.includes(name.toLowerCase()) || lowerCaseText.includes(toHashtag(name))
  );
}
