const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const APP0 = 0xe0;
const APP15 = 0xef;

/** The application segments that decoding needs: JFIF, the color profile and Adobe's transform. */
const DECODER_SEGMENT_SIGNATURES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

export function hasJpegSignature(bytes: Buffer): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/**
 * Removes EXIF, XMP, IPTC, comments and anything after the image, such as a motion photo's video,
 * without re-encoding. iOS's encoder always writes an EXIF segment. Throws on a malformed file.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer {
  const keptParts = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg.readUInt8(offset + 1);
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...keptParts, jpeg.subarray(offset, offset + 2)]);
    }
    if (marker === MARKER_PREFIX) {
      // A fill byte.
      offset += 1;
      continue;
    }
    const segmentEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const end = marker === START_OF_SCAN ? findScanEnd(jpeg, segmentEnd) : segmentEnd;
    const segment = jpeg.subarray(offset, end);
    if (!isMetadataSegment(marker, segment)) keptParts.push(segment);
    offset = end;
  }
  throw new Error(`No JPEG marker at offset ${offset}.`);
}

function isMetadataSegment(marker: number, segment: Buffer): boolean {
  if (marker < APP0 || marker > APP15) return marker === COMMENT;
  const header = segment.toString('latin1', 4, 16);
  return !DECODER_SEGMENT_SIGNATURES.some((signature) => header.startsWith(signature));
}

/** In scan data, 0xFF is followed by a stuffed zero or a restart marker (0xD0 to 0xD7). */
function findScanEnd(jpeg: Buffer, start: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const nextByte = jpeg.readUInt8(offset + 1);
    if (nextByte !== 0 && (nextByte < 0xd0 || nextByte > 0xd7)) return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
  }
  return jpeg.length;
}
