import { getLiveWindowStart, getLocalDate, type LocalDate } from '@domain/localDate';

const WESTERNMOST_UTC_OFFSET_MINUTES = -12 * 60;

/** Returns the start of the live window for the westernmost phone, so that it covers them all. */
export function getEarliestLiveDate(now: number): LocalDate {
  const today = getLocalDate({ takenAt: now, utcOffsetMinutes: WESTERNMOST_UTC_OFFSET_MINUTES });
  return getLiveWindowStart(today);
}
