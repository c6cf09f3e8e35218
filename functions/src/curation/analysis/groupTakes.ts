import { groupBy, orderBy, uniq } from 'es-toolkit';
import { findCandidatePairs } from './findCandidatePairs';
import type { ImageAnalysis } from './ImageAnalysis';
import { getSimilarity, isSamePicture } from './similarity';

const MIN_RETAKE_SIMILARITY = 0.33;
/** Every take must resemble its group's anchor this much, so a slow pan is not one long group. */
const MIN_ANCHOR_SIMILARITY = 0.25;

interface MeasuredItem {
  hash: string | null;
  analysis: ImageAnalysis;
}

interface Take<T> {
  item: T;
  /** True for the same picture as a better member; false for the best member and for retakes. */
  isCopy: boolean;
}

/** Disjoint sets, as a map from each member to the array that holds its set. */
type Partition<T> = Map<T, T[]>;

/**
 * Returns the groups of one shot, each with its best take first. Pass `items` in capture order,
 * which the groups keep. Time grows almost linearly with the number of items.
 */
export function groupTakes<T extends MeasuredItem>(items: T[]): Take<T>[][] {
  const entries = items.map((item, index) => ({ item, index, analysis: item.analysis }));
  const pictures = createPartition(entries);
  const shots = createPartition(entries);
  const pairs = findCandidatePairs(entries);

  const identicalSets = groupBy(entries, ({ item, index }) =>
    item.hash === null ? index : `hash:${item.hash}`
  );
  for (const [first, ...others] of Object.values(identicalSets)) {
    for (const other of others) {
      mergeSets(pictures, first, other);
      mergeSets(shots, first, other);
    }
  }

  const matches = pairs
    .map(([first, second]) => ({
      first,
      second,
      similarity: getSimilarity(first.analysis, second.analysis),
    }))
    .sort((a, b) => b.similarity - a.similarity);
  for (const { first, second, similarity } of matches) {
    if (isSamePicture(first.analysis, second.analysis)) {
      mergeSets(pictures, first, second);
      mergeSets(shots, first, second);
    } else if (similarity >= MIN_RETAKE_SIMILARITY) {
      mergeSets(shots, first, second, isNearAnchor);
    }
  }

  return uniq([...shots.values()]).map((shot) => {
    const seenPictures = new Set();
    return orderBy(shot, [({ analysis }) => analysis.qualityScore, 'index'], ['desc', 'asc']).map(
      (entry) => {
        const isCopy = seenPictures.has(pictures.get(entry));
        seenPictures.add(pictures.get(entry));
        return { item: entry.item, isCopy };
      }
    );
  });
}

function isNearAnchor(anchor: { analysis: ImageAnalysis }, member: { analysis: ImageAnalysis }) {
  return getSimilarity(anchor.analysis, member.analysis) >= MIN_ANCHOR_SIMILARITY;
}

function createPartition<T>(members: T[]): Partition<T> {
  return new Map(members.map((member) => [member, [member]]));
}

/** Moves the smaller set into the larger, whose first member is the anchor, if all may join. */
function mergeSets<T>(
  partition: Partition<T>,
  first: T,
  second: T,
  canJoin: (anchor: T, member: T) => boolean = () => true
): void {
  const sets = [partition.get(first) ?? [], partition.get(second) ?? []];
  const [larger = [], smaller = []] = sets.sort((a, b) => b.length - a.length);
  const [anchor] = larger;
  if (!anchor || larger === smaller || !smaller.every((member) => canJoin(anchor, member))) return;
  for (const member of smaller) {
    larger.push(member);
    partition.set(member, larger);
  }
}
