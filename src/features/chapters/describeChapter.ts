import type { Chapter } from '@domain/job';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { formatAssetCount, formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

/** Returns `22–24 May`, `30 May – 2 June 2025` or `30 December 2024 – 2 January 2025`. */
function formatRange({ rangeStart, rangeEnd }: Chapter): string {
  const end = formatDate(rangeEnd);
  if (rangeStart === rangeEnd) return end;
  const isSameMonth = rangeStart.slice(0, 7) === rangeEnd.slice(0, 7);
  return isSameMonth
    ? `${Number(rangeStart.slice(8))}–${end}`
    : `${formatDate(rangeStart, rangeEnd)} – ${end}`;
}

export function describeAssets({ assets }: ChapterSummary): string {
  if (assets.length === 0) return 'Not on this phone';
  // "Photos and videos" is too long for a month's tile.
  const isMixed = assets.some(({ kind }) => kind !== assets[0]?.kind);
  return isMixed ? formatCount(assets.length, 'item') : formatAssetCount(assets);
}

/** Returns `22–24 May · 21 photos`. */
export function describeContents(summary: ChapterSummary): string {
  return `${formatRange(summary.chapter)} · ${describeAssets(summary)}`;
}

function formatPrice({ chargeableAssets }: ChapterSummary): string {
  return formatCount(chargeableAssets.length, 'credit');
}

export function getStateLabel(summary: ChapterSummary): string {
  switch (summary.state) {
    case 'available':
      return `Up to ${formatPrice(summary)}`;
    case 'queued':
      return 'Queued';
    case 'curating':
      return 'Curating';
    case 'failed':
      return 'Failed · refunded';
    case 'ready':
      if (summary.chargeableAssets.length > 0) return `Up to ${formatPrice(summary)}`;
      return summary.posts.length > 0
        ? `Ready · ${formatCount(summary.posts.length, 'post')}`
        : 'Curated';
  }
}

/** Returns what a screen reader says for a card. */
export function describeChapter(summary: ChapterSummary): string {
  return [summary.chapter.title, describeContents(summary), getStateLabel(summary)].join(', ');
}
