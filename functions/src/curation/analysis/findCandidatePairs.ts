import { sortBy, uniq, uniqBy } from 'es-toolkit';
import type { ImageAnalysis } from './ImageAnalysis';
import { getColorOverlap, MIN_COLOR_OVERLAP } from './similarity';

/** Copies and retakes lie close together in at least one of these orders. */
const SORT_KEYS = ['brightness', 'warmth', 'colorfulness', 'contrast'] as const;
const NEIGHBOR_RADIUS = 16;
const MAX_CANDIDATE_COUNT = 6;

interface Entry {
  /** Position in capture order. */
  index: number;
  analysis: ImageAnalysis;
}

/**
 * Returns the pairs worth a full comparison, a bounded number for each entry, by the
 * sorted-neighborhood method. The pairs include each entry with its successor, so a long burst stays
 * connected.
 */
export function findCandidatePairs<T extends Entry>(entries: T[]): [T, T][] {
  const neighborsByEntry = new Map<T, T[]>(entries.map((entry) => [entry, []]));
  const sortedOrders = SORT_KEYS.map((key) => sortBy(entries, [({ analysis }) => analysis[key]]));
  for (const order of [entries, ...sortedOrders]) {
    order.forEach((entry, position) => {
      const start = Math.max(0, position - NEIGHBOR_RADIUS);
      neighborsByEntry.get(entry)?.push(...order.slice(start, position + NEIGHBOR_RADIUS + 1));
    });
  }

  const pairs = [...neighborsByEntry].flatMap(([entry, neighbors]) =>
    uniq(neighbors)
      .filter((neighbor) => neighbor !== entry)
      .map((neighbor) => ({
        neighbor,
        overlap: getColorOverlap(entry.analysis, neighbor.analysis),
      }))
      .filter(({ overlap }) => overlap >= MIN_COLOR_OVERLAP)
      .sort((a, b) => b.overlap - a.overlap)
      .filter(
        ({ neighbor }, rank) => rank < MAX_CANDIDATE_COUNT || neighbor.index === entry.index + 1
      )
      .map(({ neighbor }): [T, T] =>
        entry.index < neighbor.index ? [entry, neighbor] : [neighbor, entry]
      )
  );
  return uniqBy(pairs, ([first, second]) => `${first.index},${second.index}`);
}
