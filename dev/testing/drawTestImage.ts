import type { Size } from '@domain/crop';
import { range } from 'es-toolkit';
import sharp from 'sharp';

const TEST_IMAGE_SIZE: Size = { width: 512, height: 384 };

export function renderSvg(content: string, { width, height } = TEST_IMAGE_SIZE): Promise<Buffer> {
  const svg = `<svg width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Returns SVG circles of many sizes and colors that cover `size`. They depend only on `seed`. */
export function drawCircles(seed: number, { width, height } = TEST_IMAGE_SIZE): string {
  let state = (seed + 1) * 7919;
  const nextInteger = (bound: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
  const circles = range((width * height) / 500).map(() => {
    const color = `rgb(${nextInteger(256)},${nextInteger(256)},${nextInteger(256)})`;
    const position = `cx="${nextInteger(width)}" cy="${nextInteger(height)}"`;
    return `<circle ${position} r="${2 + nextInteger(30)}" fill="${color}"/>`;
  });
  return fillBackground('gray') + circles.join('');
}

export function fillBackground(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}
