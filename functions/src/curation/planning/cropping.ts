import { type Aspect, type Crop, fitCrop } from '@domain/crop';
import { meanBy } from 'es-toolkit';
import { chooseCrop, getSubjectRetention } from '../analysis/chooseCrop';
import type { Assessment } from '../Curator';

/** 4:5 is larger in a feed, so 1:1 must keep this much more of the subjects to be chosen. */
const MIN_SQUARE_RETENTION_GAIN = 0.08;

export function getCrop({ asset, subjectCenter }: Assessment, aspect: Aspect): Crop {
  return subjectCenter
    ? fitCrop(asset.analysis, aspect, subjectCenter)
    : chooseCrop(asset.analysis, aspect);
}

export function getRetention(assessment: Assessment, aspect: Aspect): number {
  return getSubjectRetention(assessment.asset.analysis, getCrop(assessment, aspect));
}

export function chooseCarouselAspect(picks: Assessment[]): '4:5' | '1:1' {
  const gain = meanBy(picks, (pick) => getRetention(pick, '1:1') - getRetention(pick, '4:5'));
  return gain >= MIN_SQUARE_RETENTION_GAIN ? '1:1' : '4:5';
}
