import { minBy } from 'es-toolkit';
import type { CaptionRequest } from '../Curator';
import { applyVoice } from '../learning/applyVoice';
import {
  countWords,
  findEmoji,
  findHashtags,
  getCaptionKey,
  removeEmoji,
  removeHashtags,
  toHashtag,
} from '../learning/captionText';
import { listCaptionPhrases } from './captionPhrases';
import { type CaptionEdit, parseNote } from './parseNote';

/** A caption within this fraction of the user's usual length matches their voice. */
const WORD_COUNT_TOLERANCE = 0.35;

export function writeCaption(request: CaptionRequest): string {
  if (request.revision) {
    const { caption, note } = request.revision;
    const { captionEdits } = parseNote(note);
    return captionEdits.reduce((text, edit) => editCaption(text, edit, request), caption);
  }
  return applyVoice(chooseProse(request), request);
}

function chooseProse(request: CaptionRequest): string {
  const { uniqueOpening } = listCaptionPhrases(request);
  const options = listUnusedProse(request);
  const wordCount = request.voice?.wordCount;
  if (wordCount === undefined) return options[0] ?? uniqueOpening;
  const getExcess = (prose: string) =>
    Math.max(0, Math.abs(countWords(prose) - wordCount) - wordCount * WORD_COUNT_TOLERANCE);
  return minBy(options, getExcess) ?? uniqueOpening;
}

/** Returns the openings alone, then with one addition, then with two, and so on. */
function listUnusedProse(request: CaptionRequest): string[] {
  const { openings, additions } = listCaptionPhrases(request);
  const usedKeys = new Set([...request.usedCaptions].map(getCaptionKey));
  return Array.from({ length: additions.length + 1 }, (_, count) => additions.slice(0, count))
    .flatMap((sentences) => openings.map((opening) => [opening, ...sentences].join(' ')))
    .filter((prose) => !usedKeys.has(getCaptionKey(prose)));
}

function editCaption(caption: string, edit: CaptionEdit, request: CaptionRequest): string {
  const wordCount = countWords(caption);
  const replaceProse = (isSuitable: (prose: string) => boolean) => {
    const prose = listUnusedProse(request).find(isSuitable);
    return prose ? applyVoice(prose, request) : caption;
  };
  switch (edit) {
    case 'shorten':
      return replaceProse((prose) => countWords(prose) < wordCount);
    case 'lengthen':
      return replaceProse((prose) => countWords(prose) > wordCount + 3);
    case 'rewrite': {
      // Continuing after the current opening makes repeated requests cycle through all of them.
      const { openings } = listCaptionPhrases(request);
      const index = openings.map(getCaptionKey).indexOf(getCaptionKey(caption));
      const earlierOpenings = index < openings.length - 1 ? openings.slice(0, index + 1) : [];
      const usedCaptions = new Set([...request.usedCaptions, ...earlierOpenings]);
      return applyVoice(chooseProse({ ...request, usedCaptions }), request);
    }
    case 'lower-case':
      return caption.toLowerCase();
    case 'remove-emoji':
      return removeEmoji(caption);
    case 'remove-hashtags':
      return removeHashtags(caption);
    case 'add-emoji':
      return findEmoji(caption).length > 0 ? caption : `${caption} ${request.voice?.emoji ?? '✨'}`;
    case 'add-hashtags': {
      const hashtag = toHashtag(request.town?.isInside ? request.town.name : 'photodump');
      return findHashtags(caption).length > 0 ? caption : `${caption} ${hashtag}`;
    }
  }
}
