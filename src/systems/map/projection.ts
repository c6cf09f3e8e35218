import type { Coordinates } from '@domain/coordinates';
import type { Point } from '@domain/crop';
import { clamp } from 'es-toolkit';

// A world point is Web Mercator scaled to the unit square, with its origin in the north-west.
// `x` may leave that range: `x + 1` is the same place in the next copy of the world.

export const TILE_SIZE_PX = 256;
const MAX_LATITUDE = 85.05;
const EQUATOR_KM = 40_075;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWorldSizePx(zoom: number): number {
  'worklet';
  return TILE_SIZE_PX * 2 ** zoom;
}

export function projectLocation({ lat, lng }: Coordinates): Point {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the ground length of one world unit at the latitude of `location`. */
export function getWorldSizeKm({ lat }: Coordinates): number {
  return EQUATOR_KM * Math.cos((clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180);
}

export function containsPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function getBoundsCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the narrowest bounds of `points`. Across the antimeridian, `right` exceeds 1. */
export function getEnclosingBounds(points: Point[]): Bounds | null {
  const xs = points.map(({ x }) => x - Math.floor(x)).sort((first, second) => first - second);
  const lastX = xs.at(-1);
  if (lastX === undefined) return null;

  let previousX = lastX - 1;
  let widestGap = { width: 0, endX: 0 };
  for (const x of xs) {
    if (x - previousX > widestGap.width) widestGap = { width: x - previousX, endX: x };
    previousX = x;
  }
  return {
    left: widestGap.endX,
    right: widestGap.endX + Math.max(0, 1 - widestGap.width),
    top: points.reduce((top, { y }) => Math.min(top, y), 1),
    bottom: points.reduce((bottom, { y }) => Math.max(bottom, y), 0),
  };
}
