import { badInput } from '@consign/domain/api/refusal';
import { photosReasons } from '@consign/domain/photos/reasons';

// A JPEG is a run of segments: 0xff, a marker, then a length that counts itself.

const START = 0xd8;
const END = 0xd9;
const SCAN = 0xda;
const EXIF = 0xe1;
const COMMENT = 0xfe;

/** The application segments that say how to read the colours, by marker. */
const COLOUR_SEGMENTS: Record<number, string> = {
  0xe0: 'JFIF\0',
  0xe2: 'ICC_PROFILE\0',
  0xee: 'Adobe',
};

const ORIENTATION_TAG = 0x0112;
/** An EXIF segment that holds an orientation and nothing else. */
const turnedBy = (orientation: number) =>
  Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );

const isNamed = (segment: Buffer, name: string) =>
  segment.toString('latin1', 4, 4 + name.length) === name;

/** 1 is upright, and 2 to 8 are turned or mirrored. */
function orientationIn(segment: Buffer): number {
  const tiff = new DataView(new Uint8Array(segment.subarray(10)).buffer);
  try {
    const little = tiff.getUint8(0) === 0x49;
    const first = tiff.getUint32(4, little) + 2;
    const end = first + 12 * tiff.getUint16(first - 2, little);
    for (let at = first; at < end; at += 12) {
      if (tiff.getUint16(at, little) === ORIENTATION_TAG)
        return tiff.getUint16(at + 8, little);
    }
  } catch {
    // Viewers ignore a damaged one too.
  }
  return 1;
}

function keptOf(segment: Buffer): Buffer | null {
  const marker = segment[1] ?? 0;
  if (marker === EXIF && isNamed(segment, 'Exif\0\0')) {
    const orientation = orientationIn(segment);
    return orientation >= 2 && orientation <= 8 ? turnedBy(orientation) : null;
  }
  if (marker >> 4 !== 0xe && marker !== COMMENT) return segment;
  const name = COLOUR_SEGMENTS[marker];
  return name && isNamed(segment, name) ? segment : null;
}

/** A scan's data has no length. In it, 0xff comes only before 0 or a restart marker. */
function endOfScan(file: Buffer, from: number): number {
  for (let at = from; at < file.length; at++) {
    const next = file[at + 1] ?? 0;
    if (file[at] === 0xff && next !== 0 && (next & 0xf8) !== 0xd0) return at;
  }
  return file.length;
}

const MAX_SEGMENTS = 10_000;

/**
 * The same picture, not encoded again, without what else a camera writes: its
 * position, time and maker, comments, and whatever follows the picture's end.
 */
export function withoutMetadata(bytes: Uint8Array): Buffer {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const kept = [file.subarray(0, 2)];
  let scanned = false;
  let at = file[0] === 0xff && file[1] === START ? 2 : file.length;
  for (let n = 0; n < MAX_SEGMENTS && file[at] === 0xff; n++) {
    while (file[at + 1] === 0xff) at++;
    const marker = file[at + 1];
    if (marker === END && scanned)
      return Buffer.concat([...kept, file.subarray(at, at + 2)]);
    if (at + 4 > file.length) break;
    let end = at + 2 + file.readUInt16BE(at + 2);
    if (marker === SCAN) [end, scanned] = [endOfScan(file, end), true];
    const segment = keptOf(file.subarray(at, end));
    if (segment) kept.push(segment);
    at = end;
  }
  throw badInput(photosReasons.notJpeg());
}
