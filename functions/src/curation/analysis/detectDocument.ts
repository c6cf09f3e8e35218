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
const MIN_TEXT_FRACTION = 0.04;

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
    const textTiles = paperTiles.filter((tile) => hasText(luminance, tile, isSideways));
    const paragraphTileCount = countStackedTiles(textTiles, isSideways);
    return paragraphTileCount >= tiles.length * MIN_TEXT_FRACTION;
  });
}

/** Print has lines above one another; the top of a fence or of a wood is a single band. */
function countStackedTiles(tiles: Tile[], isSideways: boolean): number {
  const [along, across] = isSideways ? (['top', 'left'] as const) : (['left', 'top'] as const);
  const areStacked = (a: Tile, b: Tile) =>
    a[along] === b[along] && Math.abs(a[across] - b[across]) === TILE_EDGE_PX;
  return tiles.filter((tile) => tiles.some((other) => areStacked(tile, other))).length;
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

function hasText({ width, values }: Plane, { left, top }: Tile, isSideways: boolean): boolean {
  const [alongStride, acrossStride] = isSideways ? [width, 1] : [1, width];
  const lines = range(TILE_EDGE_PX).map((lineIndex) => {
    const start = top * width + left + lineIndex * acrossStride;
    const line: number[] = [];
    for (let step = 0; step < TILE_EDGE_PX; step++)
      line.push(values[start + step * alongStride] ?? 0);
    return line;
  });
  const meanLuminance = sumBy(lines, sum) / TILE_EDGE_PX ** 2;
  const scans = lines.map((line) => scanLine(line, meanLuminance));
  const inkPixelCount = sumBy(scans, (scan) => scan.inkPixelCount);
  return (
    inkPixelCount <= MAX_INK_FRACTION * TILE_EDGE_PX ** 2 &&
    inkPixelCount <= MAX_STROKE_WIDTH_PX * sumBy(scans, (scan) => scan.strokeCount) &&
    scans.filter((scan) => scan.strokeCount >= MIN_STROKES_PER_LINE).length >=
      MIN_TEXT_LINE_COUNT &&
    scans.filter((scan) => scan.isBlank).length >= MIN_BLANK_LINE_COUNT
  );
}

function scanLine(line: number[], meanLuminance: number) {
  let inkPixelCount = 0;
  let strokeCount = 0;
  let isInStroke = false;
  let darkest = 255;
  let lightest = 0;
  for (const value of line) {
    const isInk = value < INK_LEVEL * meanLuminance;
    if (isInk) inkPixelCount++;
    if (isInk && !isInStroke) strokeCount++;
    isInStroke = isInk;
    if (value < darkest) darkest = value;
    if (value > lightest) lightest = value;
  }
  const isEven = lightest - darkest <= MAX_BLANK_LINE_RANGE * meanLuminance;
  return { inkPixelCount, strokeCount, isBlank: isEven && darkest >= meanLuminance };
}
