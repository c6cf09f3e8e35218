import lookUpTimeZone from '@photostructure/tz-lookup';
import { memoize } from 'es-toolkit';
import type { Coordinates } from './coordinates';
import { DAY_MS, MINUTE_MS } from './localDate';

interface CapturedAsset {
  takenAt: number;
  /** The offset recorded in the file, if any. */
  utcOffsetMinutes: number | null;
  location: Coordinates | null;
}

/** An asset further away in time says nothing about where the phone was. */
const MAX_NEIGHBOR_GAP_MS = DAY_MS;

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    })
);

/** Compares wall clocks, because Hermes has no `timeZoneName: 'longOffset'`. */
export function getUtcOffsetAt(location: Coordinates, timestamp: number): number {
  const text = getWallClockFormat(lookUpTimeZone(location.lat, location.lng)).format(timestamp);
  const [day = 0, month = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock / MINUTE_MS - Math.floor(timestamp / MINUTE_MS);
}

/** Returns the recorded offset, else that of the coordinates' time zone, else null. */
export function getOwnUtcOffset({ takenAt, utcOffsetMinutes, location }: CapturedAsset) {
  return utcOffsetMinutes ?? (location && getUtcOffsetAt(location, takenAt));
}

/**
 * Gives each asset its own offset, else that of the nearest asset in time that has one, else the
 * offset of this machine's time zone. Returns the assets oldest first.
 */
export function resolveUtcOffsets<Input extends CapturedAsset>(
  assets: readonly Input[]
): (Input & { utcOffsetMinutes: number })[] {
  const sortedAssets = assets
    .map((asset) => ({ ...asset, utcOffsetMinutes: getOwnUtcOffset(asset) }))
    .sort((first, second) => first.takenAt - second.takenAt);
  const anchors = sortedAssets.filter((asset) => asset.utcOffsetMinutes !== null);

  let anchorIndex = 0;
  return sortedAssets.map((asset) => {
    const getGapMs = (index: number) =>
      Math.abs((anchors[index]?.takenAt ?? Number.POSITIVE_INFINITY) - asset.takenAt);
    while (anchorIndex + 1 < anchors.length && getGapMs(anchorIndex + 1) <= getGapMs(anchorIndex)) {
      anchorIndex++;
    }
    const neighbor =
      getGapMs(anchorIndex) <= MAX_NEIGHBOR_GAP_MS ? anchors[anchorIndex] : undefined;
    const utcOffsetMinutes =
      asset.utcOffsetMinutes ??
      neighbor?.utcOffsetMinutes ??
      0 - Math.round(new Date(asset.takenAt).getTimezoneOffset());
    return { ...asset, utcOffsetMinutes };
  });
}
