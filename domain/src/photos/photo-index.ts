import { DIGITS, OUTLINE, OUTLINE_WEIGHT, WEIGHTS } from './measures';
import { DESCRIPTOR_LENGTH } from './schemas';

const weights = Uint8Array.from(WEIGHTS);
const OUTLINE_AT = weights.length;

const digitValues = new Uint8Array(128);
[...DIGITS].forEach(
  (digit, value) => (digitValues[digit.charCodeAt(0)] = value),
);

/** Turns of the outline to try, in directions: up to about 22° either way. */
const TILTS = [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2];
/** What a turn of one direction costs, so that the upright match wins a tie. */
const TILT_COST = 6;

/** Descriptors that were joined end to end, as numbers. */
export function readDescriptors(joined: string): Uint8Array {
  const values = new Uint8Array(joined.length);
  for (let at = 0; at < joined.length; at++)
    values[at] = digitValues[joined.charCodeAt(at)]!;
  return values;
}

function tilted(query: Uint8Array, tilt: number): Float32Array {
  const at = (place: number) =>
    query[OUTLINE_AT + ((place + OUTLINE) % OUTLINE)]!;
  return Float32Array.from(
    { length: OUTLINE },
    (_, place) =>
      (at(Math.floor(place + tilt)) + at(Math.ceil(place + tilt))) / 2,
  );
}

function outlineGap(
  values: Uint8Array,
  start: number,
  outline: Float32Array,
): number {
  let sum = 0;
  for (let at = 0; at < OUTLINE; at++)
    sum += Math.abs(values[start + at]! - outline[at]!);
  return sum * OUTLINE_WEIGHT;
}

export interface Match {
  /** The descriptor's place in `values`. */
  place: number;
  distance: number;
}

/** The `count` descriptors most like the query, the closest first. */
export function closest(
  values: Uint8Array,
  descriptor: string,
  count: number,
): Match[] {
  const query = readDescriptors(descriptor);
  const outlines = TILTS.map(tilt => tilted(query, tilt));
  const best = (matches: Match[]) =>
    matches.sort((a, b) => a.distance - b.distance).slice(0, count);
  let found: Match[] = [];
  let worst = Infinity;
  for (let start = 0; start < values.length; start += DESCRIPTOR_LENGTH) {
    // Most photos are out of the running after a few colour measures.
    let distance = 0;
    for (let at = 0; at < OUTLINE_AT && distance < worst; at++) {
      distance += weights[at]! * Math.abs(values[start + at]! - query[at]!);
    }
    if (distance >= worst) continue;
    let shape = Infinity;
    for (let turn = 0; turn < TILTS.length; turn++) {
      const cost = TILT_COST * Math.abs(TILTS[turn]!);
      shape = Math.min(
        shape,
        cost + outlineGap(values, start + OUTLINE_AT, outlines[turn]!),
      );
    }
    if (distance + shape >= worst) continue;
    found.push({
      place: start / DESCRIPTOR_LENGTH,
      distance: distance + shape,
    });
    if (found.length < 2 * count) continue;
    found = best(found);
    worst = found.at(-1)!.distance;
  }
  return best(found);
}
