import path from 'node:path';
import { TZDate } from '@date-fns/tz';
import { MINUTE_MS } from '@domain/localDate';
import { subDays } from 'date-fns';
import sharp from 'sharp';
import { drawReceipt, drawScreenshot } from './drawDocuments';
import type { PaletteName } from './drawing/palettes';
import { drawScene, getCyclicItem } from './drawScene';
import { ITINERARY, type PlannedMoment, type ShotKind } from './itinerary';
import { writePhoto } from './writePhoto';

const PORTRAIT_SIZE = { width: 900, height: 1200 };
const LANDSCAPE_SIZE = { width: 1200, height: 900 };
const PHOTO_INTERVAL_MS = 11 * MINUTE_MS;
const RETAKE_INTERVAL_MS = 4000;
const STEP_DEGREES = 0.0006;

function getPaletteNames(hour: number): PaletteName[] {
  if (hour < 10) return ['dawn', 'mint', 'golden', 'frost', 'noon'];
  if (hour < 15) return ['noon', 'terracotta', 'spring', 'mint', 'frost'];
  if (hour < 20) return ['golden', 'terracotta', 'dusk', 'ember', 'twilight'];
  return ['night', 'twilight'];
}

async function deriveShot(kind: ShotKind, photo: Buffer, shotIndex: number): Promise<Buffer> {
  const image = sharp(photo);
  switch (kind) {
    case 'photo':
    case 'copy':
      return photo;
    case 'retake': {
      const { width, height } = await image.metadata();
      const region = { left: 12 * shotIndex, top: 10, width: width - 36, height: height - 36 };
      return image.extract(region).resize(width, height).toBuffer();
    }
    case 'blurred':
      return image.blur(12).toBuffer();
    case 'dark':
      return image.linear(0.07).toBuffer();
    case 'receipt':
      return drawReceipt();
    case 'screenshot':
      return drawScreenshot();
  }
}

async function writeMoment(
  outputDirectory: string,
  { daysAgo, startHour, place, shots }: PlannedMoment,
  { firstNumber, now }: { firstNumber: number; now: number }
): Promise<void> {
  const day = subDays(now, daysAgo);
  const start = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    startHour,
    place.timeZone
  );
  let takenAt = start.getTime();
  let photo: Buffer = Buffer.alloc(0);
  let photoIndex = -1;

  for (const [shotIndex, kind] of shots.entries()) {
    const number = firstNumber + shotIndex;
    if (kind === 'photo') {
      photoIndex++;
      takenAt += PHOTO_INTERVAL_MS;
      photo = await drawScene({
        ...(number % 3 === 0 ? LANDSCAPE_SIZE : PORTRAIT_SIZE),
        seed: number,
        scene: getCyclicItem(place.scenes, photoIndex + daysAgo),
        palette: getCyclicItem(getPaletteNames(startHour), photoIndex + daysAgo - 1),
      });
    } else if (kind !== 'copy') {
      takenAt += RETAKE_INTERVAL_MS;
    }

    const isScreenshot = kind === 'screenshot';
    const file = path.join(outputDirectory, `IMG_${number}.${isScreenshot ? 'png' : 'jpg'}`);
    const location = { ...place.location, lat: place.location.lat + photoIndex * STEP_DEGREES };
    await writePhoto(file, await deriveShot(kind, photo, shotIndex), {
      takenAt,
      utcOffsetMinutes: -start.getTimezoneOffset(),
      location: isScreenshot ? null : location,
    });
  }
}

/** Writes a sample camera roll whose newest photo is from the day before `now`. */
export async function writeDrawnRoll(outputDirectory: string, now = Date.now()): Promise<void> {
  let nextNumber = 1001;
  await Promise.all(
    ITINERARY.map((moment) => {
      const firstNumber = nextNumber;
      nextNumber += moment.shots.length;
      return writeMoment(outputDirectory, moment, { firstNumber, now });
    })
  );
}
