import { z } from 'zod';
import { LIVE_WINDOW_DAYS } from './limits';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day, `YYYY-MM-DD`. Values sort chronologically as strings. */
export const localDateSchema = z.iso.date();
export type LocalDate = string;

export interface CaptureTime {
  /** Epoch milliseconds. */
  takenAt: number;
  /** Offset from UTC where the asset was captured. */
  utcOffsetMinutes: number;
}

/** Returns a Date whose UTC fields show the wall clock at the capture location. */
export function getWallClock({ takenAt, utcOffsetMinutes }: CaptureTime): Date {
  return new Date(takenAt + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDate(captureTime: CaptureTime): LocalDate {
  return getWallClock(captureTime).toISOString().slice(0, 10);
}

type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(captureTime: CaptureTime): DayPeriod {
  const hour = getWallClock(captureTime).getUTCHours();
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the first day of the live window. The window holds whole days. */
export function getLiveWindowStart(today: LocalDate): LocalDate {
  return shiftDate(today, -LIVE_WINDOW_DAYS);
}
