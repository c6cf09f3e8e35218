import { range, sum, sumBy } from 'es-toolkit';
import type { DecodedImage } from './decodeImage';
import { getValue, listTiles, type Plane, type Tile } from './plane';

const TILE_EDGE_PX = 24;
const MIN_PAPER_LUMINANCE = 120;
/** Relative to the paper's luminance. Allows for indoor light and cream paper. */
const MAX_PAPER_CHROMA = 0.3;
/** Relative to a tile's mean luminance, which lies just under its paper's. */
const INK_LEVEL = 0.88;
/** Relative to the same mean. Paper between lines of print is even; rock, water and fur are not. */
const MAX_BLANK_LINE_RANGE = 0.06;
const MAX_INK_FRACTION = 0.35;
const MAX_STROKE_WIDTH_PX = 3.5;
/** The scan lines of a tile that must cross several strokes, and that must be blank. */
const MIN_STROKES_PER_LINE = 3;
const MIN_TEXT_LINE_COUNT = 3;
const MIN_BLANK_LINE_COUNT = 2;
/** Fractions of all tiles. */
const MIN_PAPER_FRACTION = 0.2;
const MIN_TEXT_FRACTION = 0.07;

/**
 * Detects print: thin dark strokes on a light, neutral sheet, in lines with blank space between
 * them. Snow and food have no such lines, and a building's windows are wider than strokes.
 */
export function detectDocument(image: DecodedImage): boolean {
  const { luminance } = image;
  const tiles = listTiles(luminance, TILE_EDGE_PX, 0);
  const paperTiles = tiles.filter((tile) => hasPaperColor(image, tile));
  if (paperTiles.length <= tiles.length * MIN_PAPER_FRACTION) return false;

  // A page photographed from above is often stored sideways.
  return [false, true].some((isSideways) => {
    const textTiles = paperTiles.filter((tile) => hasText(readLines(luminance, tile, isSideways)));
    return textTiles.length >= tiles.length * MIN_TEXT_FRACTION;
  });
}

function hasPaperColor({ luminance, thumbnail }: DecodedImage, { left, top }: Tile): boolean {
  const x = Math.floor(((left + TILE_EDGE_PX / 2) / luminance.width) * thumbnail.luminance.width);
  const y = Math.floor(((top + TILE_EDGE_PX / 2) / luminance.height) * thumbnail.luminance.height);
  const level = getValue(thumbnail.luminance, x, y);
  const chroma = Math.hypot(
    getValue(thumbnail.redGreen, x, y),
    getValue(thumbnail.yellowBlue, x, y)
  );
  return level >= MIN_PAPER_LUMINANCE && chroma <= level * MAX_PAPER_CHROMA;
}

function readLines(luminance: Plane, { left, top }: Tile, isSideways: boolean): number[][] {
  const offsets = range(TILE_EDGE_PX);
  return offsets.map((across) =>
    offsets.map((along) =>
      isSideways
        ? getValue(luminance, left + across, top + along)
        : getValue(luminance, left + along, top + across)
    )
  );
}

function hasText(lines: number[][]): boolean {
  const meanLuminance = sumBy(lines, sum) / TILE_EDGE_PX ** 2;
  const scans = lines.map((line) => scanLine(line, INK_LEVEL * meanLuminance));
  const isBlank = (line: number[]) =>
    Math.min(...line) >=
    Math.max(meanLuminance, Math.max(...line) - MAX_BLANK_LINE_RANGE * meanLuminance);
  const inkPixelCount = sumBy(scans, (scan) => scan.inkPixelCount);
  const strokeCounts = scans.map((scan) => scan.strokeCount);
  return (
    inkPixelCount <= MAX_INK_FRACTION * TILE_EDGE_PX ** 2 &&
    inkPixelCount <= MAX_STROKE_WIDTH_PX * sum(strokeCounts) &&
    strokeCounts.filter((count) => count >= MIN_STROKES_PER_LINE).length >= MIN_TEXT_LINE_COUNT &&
    lines.filter(isBlank).length >= MIN_BLANK_LINE_COUNT
  );
}

function scanLine(line: number[], inkThreshold: number) {
  let inkPixelCount = 0;
  let strokeCount = 0;
  let isInStroke = false;
  for (const value of line) {
    const isInk = value < inkThreshold;
    if (isInk) inkPixelCount++;
    if (isInk && !isInStroke) strokeCount++;
    isInStroke = isInk;
  }
  return { inkPixelCount, strokeCount };
}
