import fc from 'fast-check';
import {
  clampCamera,
  fitCamera,
  getViewPosition,
  getVisibleBounds,
  interpolateCamera,
  MAX_ZOOM,
  panCamera,
  SNAP_DISTANCE_PX,
  snapCamera,
  zoomCamera,
} from './camera';
import { getEnclosingBounds, projectLocation, unprojectPoint } from './projection';

const SEED = { seed: 7 };
const SIZE = { width: 390, height: 780 };
const PADDING_PX = { left: 20, top: 100, right: 60, bottom: 40 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({ x: between(-2, 2), y: between(0, 1), zoom: between(0, MAX_ZOOM) });
const viewPositions = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const locations = fc.record({ lat: between(-60, 70), lng: between(-180, 180) });

function getPointAt(camera, { x, y }) {
  return panCamera(camera, { x: SIZE.width / 2 - x, y: SIZE.height / 2 - y });
}

test('unprojecting reverses the projection', () => {
  fc.assert(
    fc.property(locations, (location) => {
      const { lat, lng } = unprojectPoint(projectLocation(location));
      expect(Math.hypot(lat - location.lat, lng - location.lng)).toBeCloseTo(0, 6);
    }),
    SEED
  );
});

test('the point under the fingers stays there at every step of a zoom', () => {
  fc.assert(
    fc.property(
      cameras,
      viewPositions,
      between(-4, 4),
      between(0, 1),
      (from, focus, delta, step) => {
        const to = zoomCamera(from, delta, focus, SIZE);
        const camera = interpolateCamera({ from, to }, step);
        const { x, y } = getViewPosition(getPointAt(from, focus), camera, SIZE);
        expect(Math.hypot(x - focus.x, y - focus.y)).toBeCloseTo(0, 2);
      }
    ),
    SEED
  );
});

test('the view stops at the poles and not at the antimeridian', () => {
  const camera = clampCamera({ x: 1.4, y: -3, zoom: 4 }, SIZE);
  expect(getVisibleBounds(camera, SIZE).top).toBeCloseTo(0);
  expect(camera.x).toBe(1.4);
});

test('the content listed for the snapped camera covers the view', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const visible = getVisibleBounds(camera, SIZE);
      const listed = getVisibleBounds(snapCamera(camera), SIZE, SNAP_DISTANCE_PX);
      expect(listed.left <= visible.left && listed.right >= visible.right).toBe(true);
      expect(listed.top <= visible.top && listed.bottom >= visible.bottom).toBe(true);
    }),
    SEED
  );
});

test('a fit shows every location inside the padding', () => {
  fc.assert(
    fc.property(fc.array(locations, { minLength: 1 }), (list) => {
      const points = list.map(projectLocation);
      const options = { size: SIZE, paddingPx: PADDING_PX, maxZoom: 8 };
      const camera = fitCamera(getEnclosingBounds(points), options);
      for (const point of points) {
        const positions = [-1, 0, 1].map((worldIndex) =>
          getViewPosition({ x: point.x + worldIndex, y: point.y }, camera, SIZE)
        );
        expect(positions.some(({ x, y }) => x > 19 && x < 331 && y > 99 && y < 741)).toBe(true);
      }
    }),
    SEED
  );
});

test('Fiji and Samoa are enclosed across the antimeridian', () => {
  const fiji = { lat: -18.1, lng: 178 };
  const samoa = { lat: -13.8, lng: -172 };
  const { left, right } = getEnclosingBounds([fiji, samoa].map(projectLocation));
  expect((right - left) * 360).toBeCloseTo(10);
});
