import { clamp, mapValues } from 'es-toolkit';
import type { Thumbnail } from './decodeImage';
import type { ColorName } from './ImageAnalysis';
import { getDeviation, getMean } from './plane';

/** Hasler and Süsstrunk's value for "extremely colorful". */
const MAX_COLORFULNESS = 109;
/** Mean red minus mean blue of a strongly orange image. */
const MAX_WARMTH = 100;

/** Each name applies to hues below its bound, in degrees. */
const HUE_BOUNDS: [number, ColorName][] = [
  [14, 'red'],
  [42, 'orange'],
  [64, 'yellow'],
  [160, 'green'],
  [192, 'turquoise'],
  [255, 'blue'],
  [305, 'purple'],
  [348, 'pink'],
];

export function measureColor(thumbnail: Thumbnail) {
  const { luminance, red, blue, redGreen, yellowBlue } = thumbnail;
  const chromaSpread = Math.hypot(getDeviation(redGreen.values), getDeviation(yellowBlue.values));
  const chromaMean = Math.hypot(getMean(redGreen.values), getMean(yellowBlue.values));
  return {
    brightness: getMean(luminance.values) / 255,
    contrast: Math.min(1, getDeviation(luminance.values) / 127.5),
    colorfulness: Math.min(1, (chromaSpread + 0.3 * chromaMean) / MAX_COLORFULNESS),
    warmth: clamp((getMean(red.values) - getMean(blue.values)) / MAX_WARMTH, -1, 1),
    colorFractions: measureColorFractions(thumbnail),
  };
}

function measureColorFractions({ red, green, blue }: Thumbnail): Record<ColorName, number> {
  const pixelCounts: Record<ColorName, number> = {
    red: 0,
    orange: 0,
    yellow: 0,
    green: 0,
    turquoise: 0,
    blue: 0,
    purple: 0,
    pink: 0,
    brown: 0,
    white: 0,
    grey: 0,
    black: 0,
  };
  red.values.forEach((redValue, index) => {
    pixelCounts[getColorName(redValue, green.values[index] ?? 0, blue.values[index] ?? 0)]++;
  });
  return mapValues(pixelCounts, (pixelCount) => pixelCount / red.values.length);
}

/** Why-lines quote these names, so a faint tint counts as neutral and a dull warm hue as brown. */
function getColorName(red: number, green: number, blue: number): ColorName {
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  const saturation = chroma / value;
  if (value < 45) return 'black';
  if (saturation < 0.2 || chroma < 18) return value > 205 ? 'white' : value < 65 ? 'black' : 'grey';

  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((radians * 180) / Math.PI + 360) % 360;
  const name = HUE_BOUNDS.find(([bound]) => hue < bound)?.[1] ?? 'red';
  const isDull = value < 160 || saturation < 0.45;
  if (name === 'orange' && isDull) return 'brown';
  if (name === 'yellow' && isDull) return hue > 54 ? 'green' : 'brown';
  if (name === 'red' && saturation < 0.5) return value < 170 ? 'brown' : 'pink';
  if (name === 'pink' && value < 140) return hue > 335 ? 'red' : 'purple';
  return name;
}
