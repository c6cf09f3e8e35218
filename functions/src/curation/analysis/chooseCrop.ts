import { type Aspect, type Crop, EXPORT_SIZES, fitCrop } from '@domain/crop';
import { clamp, maxBy, range, sum } from 'es-toolkit';
import type { ImageAnalysis } from './ImageAnalysis';

/** Instagram's controls cover this much of a story, at the top and at the bottom. */
const STORY_CONTROL_HEIGHT_PX = 250;
const STORY_CLEARANCE_PX = 50;
const STORY_INSET = (STORY_CONTROL_HEIGHT_PX + STORY_CLEARANCE_PX) / EXPORT_SIZES['9:16'].height;
/** Zooming in is the only way to move a subject away from the image's top or bottom edge. */
const STORY_SCALES = [1, 0.9, 0.8];
/** Costs in retained saliency: per unit of zoom, and per squared distance from the subject. */
const ZOOM_PENALTY = 0.25;
const OFF_CENTER_PENALTY = 0.5;
const POSITION_STEP_COUNT = 40;

/** Returns the crop of `aspect` that shows most of the subject, and centers it where that is free. */
export function chooseCrop(analysis: ImageAnalysis, aspect: Aspect): Crop {
  const { columnSaliency, rowSaliency, subjectCenter } = analysis;
  const largestCrop = fitCrop(analysis, aspect, subjectCenter);
  const isStory = aspect === '9:16';
  const candidates = (isStory ? STORY_SCALES : [1]).map((scale) => {
    const w = largestCrop.w * scale;
    const h = largestCrop.h * scale;
    const horizontal = placeWindow(columnSaliency, subjectCenter.x, w, 0);
    const vertical = placeWindow(rowSaliency, subjectCenter.y, h, isStory ? h * STORY_INSET : 0);
    return {
      crop: { x: horizontal.start, y: vertical.start, w, h },
      score: horizontal.retention * vertical.retention - ZOOM_PENALTY * (1 - scale),
    };
  });
  return maxBy(candidates, ({ score }) => score)?.crop ?? largestCrop;
}

/** Returns the fraction of the image's saliency inside `crop`, from 0 to 1. */
export function getSubjectRetention(analysis: ImageAnalysis, crop: Crop): number {
  return (
    sumProfile(analysis.columnSaliency, crop.x, crop.w) *
    sumProfile(analysis.rowSaliency, crop.y, crop.h)
  );
}

/** Slides a window along one axis. Saliency within `inset` of either end counts as lost. */
function placeWindow(profile: number[], subjectPosition: number, length: number, inset: number) {
  const stepCount = length < 1 ? POSITION_STEP_COUNT : 1;
  const placements = range(stepCount + 1).map((step) => {
    const start = ((1 - length) * step) / stepCount;
    return { start, retention: sumProfile(profile, start + inset, length - 2 * inset) };
  });
  const best = maxBy(
    placements,
    ({ start, retention }) =>
      retention - OFF_CENTER_PENALTY * (start + length / 2 - subjectPosition) ** 2
  );
  return best ?? { start: 0, retention: 0 };
}

function sumProfile(profile: number[], start: number, length: number): number {
  return clamp(sumBelow(profile, start + length) - sumBelow(profile, start), 0, 1);
}

function sumBelow(profile: number[], position: number): number {
  const binPosition = clamp(position, 0, 1) * profile.length;
  const wholeBinCount = Math.floor(binPosition);
  const partialWeight = (profile[wholeBinCount] ?? 0) * (binPosition - wholeBinCount);
  return sum(profile.slice(0, wholeBinCount)) + partialWeight;
}
