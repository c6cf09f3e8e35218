import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { drawScene } from '@dev/sample-roll/drawScene';
import { writePhoto } from '@dev/sample-roll/writePhoto';
import type { Coordinates } from '@domain/coordinates';
import { MINUTE_MS } from '@domain/localDate';
import { setHours, startOfDay, subDays } from 'date-fns';
import { range } from 'es-toolkit';

const PHOTO_SIZE = { width: 720, height: 900 };
const PHOTO_INTERVAL_MS = 2 * MINUTE_MS;

export const LISBON = { lat: 38.7139, lng: -9.1394 };

export interface MomentPlan {
  photoCount: number;
  daysAgo?: number;
  /** The local hour of the first photo. */
  startHour?: number;
  location?: Coordinates | null;
  /** Makes every photo show the same picture. */
  isIdentical?: boolean;
}

/** Adds good, clearly different photos to a roll directory. Returns each moment's local ids. */
export async function writeMoments(directory: string, plans: MomentPlan[]): Promise<string[][]> {
  await mkdir(directory, { recursive: true });
  let nextNumber = (await readdir(directory)).length + 1;

  function writeMoment(plan: MomentPlan): Promise<string[]> {
    const { photoCount, daysAgo = 1, startHour = 10, location = LISBON, isIdentical } = plan;
    const start = setHours(startOfDay(subDays(Date.now(), daysAgo)), startHour);
    const firstNumber = nextNumber;
    nextNumber += photoCount;

    return Promise.all(
      range(photoCount).map(async (index) => {
        const localId = `IMG_${firstNumber + index}.jpg`;
        const seed = isIdentical ? firstNumber : firstNumber + index;
        await writePhoto(path.join(directory, localId), await drawScene({ seed, ...PHOTO_SIZE }), {
          takenAt: start.getTime() + index * PHOTO_INTERVAL_MS,
          utcOffsetMinutes: -start.getTimezoneOffset(),
          location,
        });
        return localId;
      })
    );
  }

  return Promise.all(plans.map(writeMoment));
}
