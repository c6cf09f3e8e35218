import { buildAssetMetadata } from '@dev/testing/factories';
import { getDistanceKm } from '@domain/coordinates';
import { MINUTE_MS } from '@domain/localDate';
import { windowed } from 'es-toolkit';
import fc from 'fast-check';
import { getCentroid, groupMoments } from './groupMoments';

const KM_PER_DEGREE = 111.2;
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

/** Each entry is a time in minutes and a position in kilometers along one meridian. */
function buildAssets(entries: [number, number | null][]) {
  return entries.map(([minutes, km], index) =>
    buildAssetMetadata({
      id: `a${index}`,
      takenAt: minutes * MINUTE_MS,
      location: km === null ? null : { lat: 40 + km / KM_PER_DEGREE, lng: 10 },
    })
  );
}

function groupIds(...entries: [number, number | null][]): string[] {
  return groupMoments(buildAssets(entries)).map((group) => group.map(({ id }) => id).join(' '));
}

function createDayArbitrary(kmArbitrary: fc.Arbitrary<number | null>) {
  return fc.array(fc.tuple(fc.nat(24 * 60), kmArbitrary), { maxLength: 30 }).map(buildAssets);
}

test('a step of more than 2 km starts a new moment', () => {
  expect(groupIds([0, 0], [5, 1.9], [10, 4])).toEqual(['a0 a1', 'a2']);
});

test('a gap of more than 3 hours starts a new moment', () => {
  expect(groupIds([0, 0], [180, 0], [361, 0])).toEqual(['a0 a1', 'a2']);
});

test('a long walk in short steps stays one moment', () => {
  expect(groupIds([0, 0], [100, 1.5], [200, 3], [300, 4.5])).toEqual(['a0 a1 a2 a3']);
});

test('C4: an asset without a location joins the nearest group in time', () => {
  expect(groupIds([0, 0], [50, null], [60, 10])).toEqual(['a0', 'a1 a2']);
});

test('C4: a single asset without a location joins a group that is hours away', () => {
  expect(groupIds([0, 0], [600, null])).toEqual(['a0 a1']);
});

test('several unlocated assets, hours from any other, are their own moment', () => {
  expect(groupIds([0, 0], [600, null], [610, null])).toEqual(['a0', 'a1 a2']);
});

test('a day without coordinates is split by time alone', () => {
  expect(groupIds([0, null], [10, null], [400, null])).toEqual(['a0 a1', 'a2']);
});

test('the centroid of points on both sides of 180° lies between them', () => {
  const assets = [179.99, -179.99].map((lng) =>
    buildAssetMetadata({ location: { lat: -17, lng } })
  );
  expect(Math.abs(getCentroid(assets)?.lng ?? 0)).toBeCloseTo(180);
});

test('property: every asset is in exactly one moment, whatever the input order', () => {
  fc.assert(
    fc.property(createDayArbitrary(fc.option(fc.nat(6))), (assets) => {
      const moments = groupMoments(assets);
      const ids = moments.flat().map(({ id }) => id);
      expect(ids.sort()).toEqual(assets.map(({ id }) => id).sort());
      expect(groupMoments([...assets].reverse())).toEqual(moments);
    }),
    PROPERTY_OPTIONS
  );
});

test('property: consecutive located assets share a moment exactly when within 2 km and 3 h', () => {
  fc.assert(
    fc.property(createDayArbitrary(fc.nat(6)), (assets) => {
      const entries = groupMoments(assets).flatMap((group, momentIndex) =>
        group.map((asset) => ({ ...asset, momentIndex }))
      );
      for (const [first, second] of windowed(entries, 2)) {
        const isClose =
          getDistanceKm(first.location, second.location) <= 2 &&
          second.takenAt - first.takenAt <= 180 * MINUTE_MS;
        expect(second.takenAt).toBeGreaterThanOrEqual(first.takenAt);
        expect(first.momentIndex === second.momentIndex).toBe(isClose);
      }
    }),
    PROPERTY_OPTIONS
  );
});
