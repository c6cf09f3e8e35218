import { TZDate } from '@date-fns/tz';
import type { Coordinates } from '@domain/coordinates';
import { MINUTE_MS } from '@domain/localDate';
import findTimeZone from '@photostructure/tz-lookup';
import type { FileMetadata } from './FileMetadata';

type ParsedTime = Pick<FileMetadata, 'capturedAt' | 'utcOffsetMinutes'>;

const TIMESTAMP_PATTERN =
  /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d(?:\.\d+)?)(?:(Z)|([+-])(\d\d):?(\d\d))?/;

function findUtcOffsetMinutes(wallClockMs: number, location: Coordinates | null): number {
  if (!location) return 0;
  const timeZone = findTimeZone(location.lat, location.lng);
  const getOffset = (instant: number) => 0 - new TZDate(instant, timeZone).getTimezoneOffset();
  // The second lookup corrects the first within hours of a daylight-saving change.
  return getOffset(wallClockMs - getOffset(wallClockMs) * MINUTE_MS);
}

/**
 * Parses an EXIF or ISO 8601 timestamp. Without an offset it is read in the time zone of
 * `location`, else in UTC, so that the result does not depend on this machine's time zone.
 */
export function parseCaptureTime(timestamp: string, location: Coordinates | null): ParsedTime {
  const [, year, month, day, time, utcMarker, sign, hours, minutes] =
    TIMESTAMP_PATTERN.exec(timestamp) ?? [];
  const wallClockMs = Date.parse(`${year}-${month}-${day}T${time}Z`);
  if (!time || Number.isNaN(wallClockMs)) return { capturedAt: null, utcOffsetMinutes: null };

  // A "Z" timestamp gives the instant and says nothing about the local offset.
  if (utcMarker) return { capturedAt: wallClockMs, utcOffsetMinutes: null };

  const utcOffsetMinutes = sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
    : findUtcOffsetMinutes(wallClockMs, location);
  return { capturedAt: wallClockMs - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}
