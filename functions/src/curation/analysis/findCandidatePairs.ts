import { sortBy, uniqBy } from 'es-toolkit';
import { getDescriptor } from './descriptor';
import type { ImageAnalysis } from './ImageAnalysis';
import { intersectHistograms, MIN_COLOR_OVERLAP } from './similarity';

/** Copies and retakes lie close together in capture order or in the order of one of these. */
const SORT_KEYS = ['brightness', 'warmth', 'colorfulness', 'contrast'] as const;
const WINDOW_LENGTH = 16;
const MAX_CANDIDATE_COUNT = 4;
/** Photos taken far apart are seldom takes of one shot, and a large day has many chance matches. */
const MIN_DISTANT_COLOR_OVERLAP = 0.8;

interface Entry {
  /** Position in capture order. */
  index: number;
  analysis: ImageAnalysis;
}

/**
 * Returns the pairs worth a full comparison, by the sorted-neighborhood method: for each entry, the
 * few neighbors nearest in color. Its successor is always among them, so a long burst stays connected.
 */
export function findCandidatePairs<T extends Entry>(entries: T[]): [T, T][] {
  const nodes = entries.map((entry) => ({
    entry,
    histogram: getDescriptor(entry.analysis).colorHistogram,
    overlapsByNeighbor: new Map<T, number>(),
  }));
  const sortedOrders = SORT_KEYS.map((key) => sortBy(nodes, [({ entry }) => entry.analysis[key]]));
  for (const order of [nodes, ...sortedOrders]) {
    const minOverlap = order === nodes ? MIN_COLOR_OVERLAP : MIN_DISTANT_COLOR_OVERLAP;
    order.forEach((node, position) => {
      for (const neighbor of order.slice(position + 1, position + 1 + WINDOW_LENGTH)) {
        const overlap = intersectHistograms(node.histogram, neighbor.histogram);
        if (overlap < minOverlap) continue;
        node.overlapsByNeighbor.set(neighbor.entry, overlap);
        neighbor.overlapsByNeighbor.set(node.entry, overlap);
      }
    });
  }

  const pairs = nodes.flatMap(({ entry, overlapsByNeighbor }) =>
    [...overlapsByNeighbor]
      .sort(([, first], [, second]) => second - first)
      .filter(([{ index }], rank) => rank < MAX_CANDIDATE_COUNT || index === entry.index + 1)
      .map(([other]): [T, T] => (entry.index < other.index ? [entry, other] : [other, entry]))
  );
  return uniqBy(pairs, ([first, second]) => `${first.index},${second.index}`);
}
