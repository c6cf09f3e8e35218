import type { ImageAnalysis } from './ImageAnalysis';
import { getSimilarity } from './similarity';

/** Returns the groups of one shot, best take first. */
export function groupTakes<T extends { hash: string | null; analysis: ImageAnalysis }>(
  items: T[]
): { item: T; isCopy: boolean }[][] {
  const groups: { item: T; isCopy: boolean }[][] = [];
  for (const item of [...items].sort((a, b) => b.analysis.qualityScore - a.analysis.qualityScore)) {
    const compareTo = (take: { item: T }) => getSimilarity(take.item.analysis, item.analysis);
    const group = groups.find(([best]) => best && compareTo(best) > 0.85);
    if (group) group.push({ item, isCopy: group.some((take) => compareTo(take) > 0.99) });
    else groups.push([{ item, isCopy: false }]);
  }
  return groups;
}
