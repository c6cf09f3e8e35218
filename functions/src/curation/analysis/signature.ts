import type { Thumbnail } from './decodeImage';
import { type Plane, resizePlane } from './plane';

const LUMINANCE_EDGE = 32;
const CHROMA_EDGE = 16;

export type Signature = Pick<Thumbnail, 'luminance' | 'redGreen' | 'yellowBlue'>;

/** Packs small copies of the three channels into base64, one byte a value. */
export function encodeSignature({ luminance, redGreen, yellowBlue }: Signature): string {
  const shrinkPlane = (plane: Plane, edge: number) =>
    resizePlane(plane, { width: edge, height: edge }).values;
  const bytes = Uint8ClampedArray.from([
    ...shrinkPlane(luminance, LUMINANCE_EDGE),
    ...shrinkPlane(redGreen, CHROMA_EDGE).map((value) => value / 2 + 128),
    ...shrinkPlane(yellowBlue, CHROMA_EDGE).map((value) => value / 2 + 128),
  ]);
  return Buffer.from(bytes.buffer).toString('base64');
}

export function decodeSignature(signature: string): Signature {
  const values = new Float32Array(Buffer.from(signature, 'base64'));
  const readChroma = (channelIndex: number): Plane => {
    const start = LUMINANCE_EDGE ** 2 + channelIndex * CHROMA_EDGE ** 2;
    const bytes = values.subarray(start, start + CHROMA_EDGE ** 2);
    return {
      width: CHROMA_EDGE,
      height: CHROMA_EDGE,
      values: bytes.map((byte) => (byte - 128) * 2),
    };
  };
  return {
    luminance: {
      width: LUMINANCE_EDGE,
      height: LUMINANCE_EDGE,
      values: values.subarray(0, LUMINANCE_EDGE ** 2),
    },
    redGreen: readChroma(0),
    yellowBlue: readChroma(1),
  };
}
