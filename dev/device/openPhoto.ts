import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const HEIC_EXTENSION_PATTERN = /\.hei[cf]$/i;
const JPEG_START_MARKER_BYTES = 2;

/** sharp cannot assign a profile to raw pixels, so the profile goes into a JPEG's APP2 segment. */
function insertIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_BYTES),
    header,
    profile,
    jpeg.subarray(JPEG_START_MARKER_BYTES),
  ]);
}

/** Returns an upright JPEG in the color space of the HEIC file. */
async function convertHeic(file: string): Promise<Buffer> {
  // Loading the decoder compiles WebAssembly, which a roll without HEIC files need not wait for.
  const { default: decodeHeic } = await import('heic-decode');
  const buffer = await readFile(file);
  const { icc } = await sharp(buffer).metadata();
  const { data, width, height } = await decodeHeic({ buffer });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimizeCoding: false })
    .toBuffer();
  return icc ? insertIccProfile(jpeg, icc) : jpeg;
}

/** Returns a pipeline whose output is upright, opaque, sRGB and free of metadata. */
export async function openPhoto(file: string): Promise<Sharp> {
  const input = HEIC_EXTENSION_PATTERN.test(file) ? await convertHeic(file) : file;
  // As a constructor option, `autoOrient` runs after a resize and so keeps JPEG shrink-on-load.
  return sharp(input, { autoOrient: true, failOn: 'error' }).flatten({ background: '#ffffff' });
}
