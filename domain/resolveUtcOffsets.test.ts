import { parseCoordinates } from './coordinates';
import { DAY_MS, getLocalDate, HOUR_MS } from './localDate';
import { getUtcOffsetAt, resolveUtcOffsets } from './resolveUtcOffsets';

const LOS_ANGELES = { lat: 34.05, lng: -118.24 };
const TOKYO = { lat: 35.68, lng: 139.69 };
const TAKEN_AT = Date.parse('2026-09-30T23:45:00-07:00');

function buildAsset(overrides) {
  return { takenAt: TAKEN_AT, utcOffsetMinutes: null, location: null, ...overrides };
}

test('C1: a photo at 23:45 on 30 September belongs to 30 September', () => {
  const [asset] = resolveUtcOffsets([buildAsset({ location: LOS_ANGELES })]);
  expect(getLocalDate(asset)).toBe('2026-09-30');
});

test('the recorded offset takes precedence over the coordinates', () => {
  const [asset] = resolveUtcOffsets([buildAsset({ location: TOKYO, utcOffsetMinutes: -420 })]);
  expect(asset.utcOffsetMinutes).toBe(-420);
});

test('C2: an asset without a zone takes the offset of the nearest asset in time', () => {
  const assets = resolveUtcOffsets([
    buildAsset({ takenAt: TAKEN_AT - 12 * HOUR_MS, location: TOKYO }),
    buildAsset({}),
    buildAsset({ takenAt: TAKEN_AT + HOUR_MS, location: LOS_ANGELES }),
  ]);
  expect(assets.map((asset) => asset.utcOffsetMinutes)).toEqual([540, -420, -420]);
});

test("an asset with no neighbor within a day takes the phone's offset", () => {
  const [, asset] = resolveUtcOffsets([
    buildAsset({ takenAt: TAKEN_AT - 9 * DAY_MS, utcOffsetMinutes: 345 }),
    buildAsset({}),
  ]);
  expect(asset.utcOffsetMinutes + new Date(TAKEN_AT).getTimezoneOffset()).toBe(0);
});

test.each([
  ['summer time', LOS_ANGELES, '2026-07-01T07:00:30Z', -420],
  ['winter time', LOS_ANGELES, '2026-01-01T08:00:00Z', -480],
  ['a fractional hour', { lat: 27.7, lng: 85.32 }, '2026-01-01T00:00:00Z', 345],
])('getUtcOffsetAt handles %s', (_name, location, time, expectedOffset) => {
  expect(getUtcOffsetAt(location, Date.parse(time))).toBe(expectedOffset);
});

test.each([
  [0, 0],
  [Number.NaN, 12],
  [undefined, undefined],
  [91, 0],
])('C4: coordinates %s, %s mean no location', (lat, lng) => {
  expect(parseCoordinates(lat, lng)).toBeNull();
});
