import { toByteArray } from 'base64-js';
import { load } from 'exifreader';

/** By EXIF orientation. A mirrored picture (2, 4, 5 and 7) stays mirrored. */
const TURNS: Record<number, number> = {
  3: 180,
  4: 180,
  5: 90,
  6: 90,
  7: 270,
  8: 270,
};

/** How many degrees clockwise a picture file says that it must be turned. */
export function turnToUpright(base64: string): number {
  const file = toByteArray(base64).buffer as ArrayBuffer;
  try {
    return TURNS[Number(load(file).Orientation?.value)] ?? 0;
  } catch {
    // The library throws on a file with no tags.
    return 0;
  }
}
