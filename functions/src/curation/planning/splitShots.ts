import { range, sortBy } from 'es-toolkit';
import type { Shot } from '../Curator';

const MAX_SEGMENT_SHOT_COUNT = 80;
const MIN_SEGMENT_SHOT_COUNT = 10;

/** Splits time-ordered shots at their largest gaps until each segment suits one carousel. */
export function splitShots(shots: Shot[]): Shot[][] {
  if (shots.length <= MAX_SEGMENT_SHOT_COUNT) return [shots];
  const getTime = (index: number) => shots[index]?.takes[0].takenAt ?? 0;
  const boundaries = range(MIN_SEGMENT_SHOT_COUNT, shots.length - MIN_SEGMENT_SHOT_COUNT + 1).map(
    (index) => ({ index, gapMs: getTime(index) - getTime(index - 1) })
  );
  const [boundary] = sortBy(boundaries, [
    ({ gapMs }) => -gapMs,
    ({ index }) => Math.abs(index - shots.length / 2),
  ]);
  return [shots.slice(0, boundary?.index), shots.slice(boundary?.index)].flatMap(splitShots);
}
