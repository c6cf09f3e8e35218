const HASHTAG_PATTERN = /#[\p{L}\p{N}_]+/gu;
/** A flag, or a pictograph with its modifiers and joined pictographs. */
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/gu;

export function findHashtags(caption: string): string[] {
  return caption.match(HASHTAG_PATTERN) ?? [];
}

export function findEmoji(caption: string): string[] {
  return caption.match(EMOJI_PATTERN) ?? [];
}

export function removeHashtags(caption: string): string {
  return collapseSpaces(caption.replace(HASHTAG_PATTERN, ''));
}

export function removeEmoji(caption: string): string {
  return collapseSpaces(caption.replace(EMOJI_PATTERN, ''));
}

/** Returns the caption without emoji and hashtags. */
export function getProse(caption: string): string {
  return removeEmoji(removeHashtags(caption));
}

export function countWords(caption: string): number {
  return getProse(caption).match(/\S+/g)?.length ?? 0;
}

export function toHashtag(name: string): string {
  return `#${name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')}`;
}

/** Equal for captions that differ only in case, punctuation, emoji and hashtags. */
export function getCaptionKey(caption: string): string {
  return getProse(caption)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ').trim();
}
