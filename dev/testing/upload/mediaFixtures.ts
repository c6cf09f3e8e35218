import { createCipheriv, createHash } from 'node:crypto';
import sharp from 'sharp';

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function createRandomBytes(seed: number, length: number): Buffer {
  const key = createHash('sha256').update(String(seed)).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(length));
}

/** Returns a small JPEG of noise. Each seed gives different bytes. */
export function createJpeg(seed: number, width = 64, height = 48): Promise<Buffer> {
  const pixels = createRandomBytes(seed, width * height * 3);
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** Returns random bytes behind an MP4 signature. The server does not decode a video's body. */
export function createVideoBytes(seed: number, size: number): Buffer {
  const bytes = createRandomBytes(seed, size);
  bytes.write('ftyp', 4, 'latin1');
  return bytes;
}
