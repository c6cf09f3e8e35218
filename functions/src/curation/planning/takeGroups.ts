import { WEAK_QUALITY_SCORE } from '@domain/limits';
import { groupTakes } from '../analysis/groupTakes';
import type { Shot } from '../Curator';
import type { MeasuredAsset } from '../MeasuredAsset';

/** Every asset of the day that shows one picture, copies and weak shots included. */
interface TakeGroup {
  /** Best first. */
  members: MeasuredAsset[];
  /** Null if no member is usable. */
  shot: Shot | null;
}

export interface AssetResult {
  assetId: string;
  duplicateOf: string | null;
  excluded: boolean;
}

/**
 * Groups takes over the whole day, so that a picture saved twice is posted once. A shot belongs
 * to the moment of its best take and offers only the retakes of that moment.
 */
export function findTakeGroups(moments: MeasuredAsset[][]): TakeGroup[] {
  const momentIndexes = new Map(
    moments.flatMap((assets, index) => assets.map((asset) => [asset, index] as const))
  );
  return groupTakes(moments.flat()).map((group) => {
    const members = group.map(({ item }) => item);
    const [best, ...others] = group
      .filter(({ item, isCopy }) => !isCopy && !isWeak(item))
      .map(({ item }) => item);
    if (!best) return { members, shot: null };
    const retakes = others.filter((take) => momentIndexes.get(take) === momentIndexes.get(best));
    return { members, shot: { id: best.id, takes: [best, ...retakes] } };
  });
}

/** The take that a post shows represents its group; the other members are its duplicates. */
export function listAssetResults(groups: TakeGroup[], slideAssetIds: Set<string>): AssetResult[] {
  return groups.flatMap(({ members, shot }) => {
    const representative =
      members.find(({ id }) => slideAssetIds.has(id)) ?? shot?.takes[0] ?? members[0];
    return members.map((asset) => {
      if (slideAssetIds.has(asset.id)) {
        return { assetId: asset.id, duplicateOf: null, excluded: false };
      }
      const duplicateOf = representative && asset !== representative ? representative.id : null;
      return { assetId: asset.id, duplicateOf, excluded: duplicateOf !== null || isWeak(asset) };
    });
  });
}

function isWeak({ analysis }: MeasuredAsset): boolean {
  return analysis.qualityScore < WEAK_QUALITY_SCORE;
}
