import type { Point, Size } from '@domain/crop';
import { type Bounds, getBoundsCenter, getWorldSizePx, TILE_SIZE_PX } from './projection';

// The worklets run on the UI thread, so they call only other worklets, declared above them.

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 11;
const ZOOM_EPSILON = 1e-6;

/** How far the camera moves or zooms before the content around it is listed again. */
export const SNAP_DISTANCE_PX = 80;
export const SNAP_ZOOM_STEP = 0.5;

/** The world point at the center of the view, and the base-2 logarithm of the scale. */
export interface Camera extends Point {
  zoom: number;
}

interface CameraTransition {
  from: Camera;
  to: Camera;
}

function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Keeps the view between the poles, or centered on a world that is shorter than the view. */
export function clampCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const zoom = clampZoom(camera.zoom);
  const halfHeight = Math.min(0.5, size.height / 2 / getWorldSizePx(zoom));
  return { x: camera.x, y: Math.min(1 - halfHeight, Math.max(halfHeight, camera.y)), zoom };
}

/** Returns the position of the world point `point` in the view, in pixels. */
export function getViewPosition(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  const worldSizePx = getWorldSizePx(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSizePx + size.width / 2,
    y: (point.y - camera.y) * worldSizePx + size.height / 2,
  };
}

/** Moves the content by `offsetPx`. */
export function panCamera({ x, y, zoom }: Camera, offsetPx: Point): Camera {
  'worklet';
  const worldSizePx = getWorldSizePx(zoom);
  return { x: x - offsetPx.x / worldSizePx, y: y - offsetPx.y / worldSizePx, zoom };
}

/** Changes the zoom; the world point at the view position `focusPx` stays there. */
export function zoomCamera(camera: Camera, zoomDelta: number, focusPx: Point, size: Size): Camera {
  'worklet';
  const offset = { x: focusPx.x - size.width / 2, y: focusPx.y - size.height / 2 };
  const focus = panCamera(camera, { x: -offset.x, y: -offset.y });
  return panCamera({ x: focus.x, y: focus.y, zoom: clampZoom(camera.zoom + zoomDelta) }, offset);
}

/** The center moves in proportion to the visible width, so that a zoom keeps its fixed point. */
export function interpolateCamera({ from, to }: CameraTransition, progress: number): Camera {
  'worklet';
  const zoomDelta = to.zoom - from.zoom;
  const fraction =
    Math.abs(zoomDelta) < ZOOM_EPSILON
      ? progress
      : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    zoom: from.zoom + zoomDelta * progress,
  };
}

/** Rounds the center to `SNAP_DISTANCE_PX`, and the zoom down to `SNAP_ZOOM_STEP`. */
export function snapCamera(camera: Camera): Camera {
  'worklet';
  const zoom = Math.floor(camera.zoom / SNAP_ZOOM_STEP + ZOOM_EPSILON) * SNAP_ZOOM_STEP;
  const step = SNAP_DISTANCE_PX / getWorldSizePx(zoom);
  return { x: Math.round(camera.x / step) * step, y: Math.round(camera.y / step) * step, zoom };
}

interface FitOptions {
  size: Size;
  /** The space to leave free at each edge of the view. */
  paddingPx: Bounds;
  minZoom?: number;
  maxZoom: number;
}

export function fitCamera(bounds: Bounds, options: FitOptions): Camera {
  const { size, paddingPx, minZoom = MIN_ZOOM, maxZoom } = options;
  const worldSizePx = Math.min(
    Math.max(1, size.width - paddingPx.left - paddingPx.right) / (bounds.right - bounds.left),
    Math.max(1, size.height - paddingPx.top - paddingPx.bottom) / (bounds.bottom - bounds.top)
  );
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.log2(worldSizePx / TILE_SIZE_PX)));
  return panCamera(
    { ...getBoundsCenter(bounds), zoom },
    { x: (paddingPx.left - paddingPx.right) / 2, y: (paddingPx.top - paddingPx.bottom) / 2 }
  );
}

/** Returns the part of the world that the view shows, widened by `marginPx` on each side. */
export function getVisibleBounds({ x, y, zoom }: Camera, size: Size, marginPx = 0): Bounds {
  const halfWidth = (size.width / 2 + marginPx) / getWorldSizePx(zoom);
  const halfHeight = (size.height / 2 + marginPx) / getWorldSizePx(zoom);
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}
