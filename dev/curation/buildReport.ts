import { chooseCrop } from '@functions/curation/analysis/chooseCrop';
import type { MeasuredAsset } from '@functions/curation/MeasuredAsset';
import type { DayPlan } from '@functions/curation/planDay';

/** Returns the output of `npm run curate`, which names assets by file. */
export function buildReport(
  assets: MeasuredAsset[],
  { posts, assetResults }: Pick<DayPlan, 'posts' | 'assetResults'>
) {
  const filesById = new Map(assets.map(({ id, localId }) => [id, localId]));
  const originalFilesById = new Map(
    assetResults.map(({ assetId, duplicateOf }) => [
      assetId,
      duplicateOf && filesById.get(duplicateOf),
    ])
  );
  return {
    assets: assets.map(({ id, localId, analysis }) => ({
      file: localId,
      qualityScore: analysis.qualityScore,
      duplicateOf: originalFilesById.get(id) ?? null,
      crops: { '4:5': chooseCrop(analysis, '4:5') },
    })),
    posts: posts.map(({ type, date, placeLabel, caption, slides }) => ({
      type,
      date,
      placeLabel,
      caption,
      slides: slides.map(({ assetId, whyLine }) => ({ file: filesById.get(assetId), whyLine })),
    })),
  };
}
