import type { Size } from '@domain/crop';
import sharp from 'sharp';
import { createPlane, getValue, type Plane, resizePlane } from './plane';

/** Blur that is invisible at this size is also slight on a phone's screen. */
const WORKING_EDGE_PX = 512;
const THUMBNAIL_SIZE: Size = { width: 64, height: 64 };
const MAX_PIXEL_COUNT = 64_000_000;

/** Values are on the 0 to 255 scale. The two opponent color channels are 0 for gray. */
export interface Thumbnail {
  luminance: Plane;
  redGreen: Plane;
  yellowBlue: Plane;
  red: Plane;
  green: Plane;
  blue: Plane;
}

export interface DecodedImage {
  /** Upright size of the encoded image. */
  size: Size;
  /** Luminance at the working size, from 0 to 255. */
  luminance: Plane;
  /** The whole image scaled to a square, whatever its aspect ratio. */
  thumbnail: Thumbnail;
}

/** Decodes once; every measurement reads the result. Rejects on a corrupt or truncated image. */
export async function decodeImage(encodedImage: Buffer): Promise<DecodedImage> {
  const image = sharp(encodedImage, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT });
  const [metadata, { data, info }] = await Promise.all([
    image.metadata(),
    image
      .resize(WORKING_EDGE_PX, WORKING_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ]);
  const channels = splitChannels(data, info);
  return {
    size: metadata.autoOrient,
    luminance: channels.luminance,
    thumbnail: createThumbnail(channels),
  };
}

type Channels = Pick<Thumbnail, 'luminance' | 'red' | 'green' | 'blue'>;

function splitChannels(pixels: Buffer, { width, height }: Size): Channels {
  const allocatePlane = () => ({ width, height, values: new Float32Array(width * height) });
  const red = allocatePlane();
  const green = allocatePlane();
  const blue = allocatePlane();
  const luminance = allocatePlane();
  for (let index = 0; index < width * height; index++) {
    const r = pixels[3 * index] ?? 0;
    const g = pixels[3 * index + 1] ?? 0;
    const b = pixels[3 * index + 2] ?? 0;
    red.values[index] = r;
    green.values[index] = g;
    blue.values[index] = b;
    luminance.values[index] = 0.299 * r + 0.587 * g + 0.114 * b;
  }
  return { luminance, red, green, blue };
}

function createThumbnail(channels: Channels): Thumbnail {
  const red = resizePlane(channels.red, THUMBNAIL_SIZE);
  const green = resizePlane(channels.green, THUMBNAIL_SIZE);
  const blue = resizePlane(channels.blue, THUMBNAIL_SIZE);
  return {
    red,
    green,
    blue,
    luminance: resizePlane(channels.luminance, THUMBNAIL_SIZE),
    redGreen: createPlane(red, (x, y) => getValue(red, x, y) - getValue(green, x, y)),
    yellowBlue: createPlane(
      red,
      (x, y) => (getValue(red, x, y) + getValue(green, x, y)) / 2 - getValue(blue, x, y)
    ),
  };
}
