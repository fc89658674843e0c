import type { Pixels } from '../pixels';

import { type GarmentKind, type Outline, outlines } from './outlines';

/** A band that is 1 for `part` of every `period`, with soft edges. */
const band = (place: number, period: number, part: number) =>
  Math.min(
    1,
    Math.max(
      0,
      0.5 + 2 * period * (part / 2 - Math.abs(((place / period) % 1) - 0.5)),
    ),
  );

/** How much of the accent colour shows at a point of the cloth. */
const patterns = {
  plain: () => 0,
  stripes: (_, y) => band(y, 8, 0.4),
  pinstripes: x => band(x, 6, 0.2),
  checks: (x, y) => (band(x, 11, 0.4) + band(y, 11, 0.4)) * 0.4,
  dots(x, y) {
    const shift = (Math.floor(y / 8) % 2) * 4;
    const distance = Math.hypot(((x + shift) % 8) - 4, (y % 8) - 4);
    return Math.min(1, Math.max(0, (2 - distance) * 2));
  },
} satisfies Record<string, (x: number, y: number) => number>;

export type Pattern = keyof typeof patterns;
export const garmentPatterns = Object.keys(patterns) as Pattern[];

export interface Garment {
  kind: GarmentKind;
  /** `#rrggbb`, like `accent`. */
  color: string;
  pattern?: Pattern;
  accent?: string;
}

export type Rgb = [number, number, number];

/** How the garment is photographed. */
export interface Shot {
  side: number;
  /** The background at a point of the picture, from 0 to 1 each way. */
  backdrop?: (x: number, y: number) => Rgb;
  /** Moves each corner of the outline, within its square of 100. */
  pose?: (point: Point) => Point;
  /** The reverse, which places the pattern. */
  unpose?: (point: Point) => Point;
}

export type Point = [x: number, y: number];

const rgb = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)) as Rgb;

function polygonsOf(path: string, whole?: boolean): Point[][] {
  const half = path
    .split(' ')
    .map(pair => pair.split(',').map(Number) as Point);
  const right = half.map(([x, y]): Point => [50 + x, y]);
  const left = half.map(([x, y]): Point => [50 - x, y]);
  return whole ? [right] : [right, left];
}

const SUBROWS = 3;

/** How much of each pixel the polygons cover, from 0 to 1. */
function coverage(polygons: Point[][], side: number): Float32Array {
  const covered = new Float32Array(side * side);
  for (const corners of polygons) {
    const lines = corners.map(([, y]) => (y * side * SUBROWS) / 100);
    const last = Math.min(side * SUBROWS, Math.max(...lines));
    for (
      let line = Math.max(0, Math.floor(Math.min(...lines)));
      line < last;
      line++
    ) {
      const y = (((line + 0.5) / SUBROWS) * 100) / side;
      const crossings: number[] = [];
      corners.forEach(([x1, y1], at) => {
        const [x2, y2] = corners[(at + 1) % corners.length]!;
        if (y1 <= y !== y2 <= y)
          crossings.push(
            ((x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) * side) / 100,
          );
      });
      crossings.sort((a, b) => a - b);
      const row = Math.floor(line / SUBROWS) * side;
      for (let at = 0; at + 1 < crossings.length; at += 2) {
        const from = Math.max(0, crossings[at]!);
        const to = Math.min(side, crossings[at + 1]!);
        for (let x = Math.floor(from); x < to; x++) {
          covered[row + x]! +=
            (Math.min(to, x + 1) - Math.max(from, x)) / SUBROWS;
        }
      }
    }
  }
  return covered;
}

const PALE_GROUND: Rgb = [240, 237, 231];
const DEEP_GROUND: Rgb = [150, 160, 168];

/** A flat picture of a garment, for practice shops and tests. */
export function drawGarment(
  garment: Garment,
  { side, backdrop, pose, unpose }: Shot,
): Pixels {
  const { cloth, trim, whole }: Outline = outlines[garment.kind];
  const cover = (paths: string[]) =>
    coverage(
      paths
        .flatMap(path => polygonsOf(path, whole))
        .map(corners => (pose ? corners.map(pose) : corners)),
      side,
    );
  const [onCloth, onTrim] = [cover(cloth), cover(trim)];
  const color = rgb(garment.color);
  const pale = color[0] + color[1] + color[2] > 590;
  const accent = rgb(garment.accent ?? (pale ? '#2b3a55' : '#e3d9c4'));
  const weave = patterns[garment.pattern ?? 'plain'];
  const data = new Uint8ClampedArray(side * side * 4).fill(255);
  for (let at = 0; at < side * side; at++) {
    const x = (at % side) / side;
    const y = Math.floor(at / side) / side;
    const ground = backdrop?.(x, y) ?? (pale ? DEEP_GROUND : PALE_GROUND);
    const trimmed = Math.min(1, onTrim[at]!);
    const solid = Math.max(trimmed, Math.min(1, onCloth[at]!));
    const posed = solid ? unpose?.([x * 100, y * 100]) : undefined;
    const clothX = posed?.[0] ?? x * 100;
    const clothY = posed?.[1] ?? y * 100;
    const woven = solid && weave(clothX + 100, clothY + 100) * (1 - trimmed);
    const shade = (1.06 - clothX / 800) * (1 - 0.28 * trimmed);
    for (let channel = 0; channel < 3; channel++) {
      const dyed =
        color[channel]! + (accent[channel]! - color[channel]!) * woven;
      data[at * 4 + channel] =
        ground[channel]! + (dyed * shade - ground[channel]!) * solid;
    }
  }
  return { width: side, height: side, data };
}
