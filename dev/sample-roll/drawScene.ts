import type { Size } from '@domain/crop';
import sharp from 'sharp';
import { Canvas } from './drawing/Canvas';
import { PALETTES, type PaletteName } from './drawing/palettes';
import { drawGrain } from './drawing/terrain';
import { drawCanyon, drawDesert, drawDunes } from './scenes/drylands';
import { drawFields, drawForest, drawRidges } from './scenes/highlands';
import { drawBeach, drawCoast, drawLake, drawSkyline } from './scenes/waterside';

/** Keeps two seeds that share a palette from looking like takes of one shot. */
const HUE_STEP_DEGREES = 40;

const SCENES = {
  ridges: drawRidges,
  coast: drawCoast,
  desert: drawDesert,
  forest: drawForest,
  skyline: drawSkyline,
  dunes: drawDunes,
  lake: drawLake,
  fields: drawFields,
  canyon: drawCanyon,
  beach: drawBeach,
};

export type SceneName = keyof typeof SCENES;

interface SceneOptions extends Size {
  seed: number;
  scene?: SceneName;
  palette?: PaletteName;
}

export function getCyclicItem<T>(items: T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/**
 * Returns a JPEG that depends only on the options. The numbers of scenes and palettes are coprime,
 * so 110 consecutive seeds never repeat a combination.
 */
export function drawScene({ seed, scene, palette, width, height }: SceneOptions): Promise<Buffer> {
  const colors = palette ? PALETTES[palette] : getCyclicItem(Object.values(PALETTES), seed);
  const draw = scene ? SCENES[scene] : getCyclicItem(Object.values(SCENES), seed);
  const canvas = new Canvas({ width, height }, colors, seed);
  draw(canvas);
  drawGrain(canvas);
  const paletteCycle = palette ? 0 : Math.floor(seed / Object.keys(PALETTES).length);
  const hue = (paletteCycle * HUE_STEP_DEGREES) % 360;
  return sharp(canvas.toSvg()).modulate({ hue }).jpeg({ quality: 90 }).toBuffer();
}
