import {
  type CaptureTime,
  getLocalDate,
  getWallClock,
  type LocalDate,
  shiftDate,
} from '@domain/localDate';
import { format, parseISO } from 'date-fns';

/** Returns the calendar day of `timestamp` in the phone's time zone. */
export function getPhoneDate(timestamp: number = Date.now()): LocalDate {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Returns `27 June`, with the year if it is not the current one. */
export function formatDate(date: LocalDate, today: LocalDate = getPhoneDate()): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatWeekday(date: LocalDate): string {
  return format(parseISO(date), 'EEEE');
}

/** Returns `Today`, `Yesterday` or `Saturday 27 June`. */
export function formatDay(date: LocalDate, today: LocalDate = getPhoneDate()): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return `${formatWeekday(date)} ${formatDate(date, today)}`;
}

/** Returns `24 June, 10:36`, as the clock showed at the capture location. */
export function formatCaptureTime(captureTime: CaptureTime): string {
  const time = getWallClock(captureTime).toISOString().slice(11, 16);
  return `${formatDate(getLocalDate(captureTime))}, ${time}`;
}

/** Returns `0:42`. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
