import { findPiece } from './find-piece';
import { type Mask, pixelsOf } from './masks';
import { DIGITS, HUES, OUTLINE } from './measures';
import { type Pixels, type Planes, toPlanes } from './pixels';

// Each measure is scaled to lie between 0 and 1, in the order of `measures.ts`.

const mean = (plane: Float32Array, pixels: number[]) =>
  pixels.reduce((sum, at) => sum + plane[at]!, 0) / Math.max(1, pixels.length);

/** Adds a weight to the two bins on each side of a place on a circle. */
function addAround(bins: number[], turn: number, weight: number): void {
  const place = (((turn % 1) + 1) % 1) * bins.length;
  const first = Math.floor(place);
  bins[first % bins.length]! += weight * (1 - (place - first));
  bins[(first + 1) % bins.length]! += weight * (place - first);
}

/** The overall colour, then how the darkest and the lightest parts differ from it. */
function colors({ light, warm, green }: Planes, pixels: number[]): number[] {
  const sorted = [...pixels].sort((a, b) => light[a]! - light[b]!);
  const part = (from: number, to: number) =>
    sorted.slice(
      Math.floor(from * sorted.length),
      Math.ceil(to * sorted.length),
    );
  const all = {
    light: mean(light, pixels),
    warm: mean(warm, pixels),
    green: mean(green, pixels),
  };
  const apart = (some: number[]) => [
    0.5 + (mean(light, some) - all.light) / 2,
    0.5 + (mean(warm, some) - all.warm) / 2,
    0.5 + (mean(green, some) - all.green) / 1.5,
  ];
  return [
    (all.light - 3.2) / 2.5,
    0.5 + all.warm / 3,
    0.5 + all.green / 2,
    ...apart(part(0, 0.2)),
    ...apart(part(0.4, 0.6)),
    ...apart(part(0.8, 1)),
  ];
}

function hues({ warm, green }: Planes, pixels: number[]): number[] {
  const bins = Array<number>(HUES).fill(0);
  for (const at of pixels) {
    // Lamps tint greys a little, so a faint hue does not count.
    const strength = Math.min(
      1,
      Math.max(0, Math.hypot(warm[at]!, green[at]!) - 0.15) * 2,
    );
    addAround(
      bins,
      Math.atan2(green[at]!, warm[at]!) / (2 * Math.PI),
      strength,
    );
  }
  return bins.map(weight => Math.sqrt(weight / pixels.length));
}

/** The edges in four directions, then how fine or coarse they are. */
function pattern(
  { light, width }: Planes,
  inside: Mask,
  pixels: number[],
): number[] {
  const directions = [0, 0, 0, 0];
  const reach = [1, 2, width, width + 1, 2 * width];
  let [near, far, edged, count] = [0, 0, 0, 1];
  for (const at of pixels) {
    if (reach.some(by => !inside.on[at + by])) continue;
    const step = (by: number) => light[at + by]! - light[at]!;
    const corner = step(width + 1);
    const across = (step(1) + corner - step(width)) / 2;
    const down = (step(width) + corner - step(1)) / 2;
    const edge = Math.hypot(across, down);
    addAround(directions, Math.atan2(down, across) / Math.PI, edge);
    near += edge;
    far += Math.hypot(step(2), step(2 * width));
    edged += Math.min(1, edge / 0.1);
    count++;
  }
  // The constants keep a plain cloth's noise from looking like a pattern.
  const calm = 0.02 * count;
  return [
    ...directions.map(weight => weight / (near + calm)),
    Math.sqrt(near / count),
    Math.sqrt(far / count) / 1.2,
    near / (far + calm),
    edged / count,
  ];
}

/** How much of the piece lies in each direction from its centre. */
function outline(piece: Mask): number[] {
  const points = pixelsOf(piece).map(at => ({
    x: at % piece.width,
    y: Math.floor(at / piece.width),
  }));
  const centreX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const centreY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const bins = Array<number>(OUTLINE).fill(0);
  for (const { x, y } of points) {
    addAround(bins, Math.atan2(y - centreY, x - centreX) / (2 * Math.PI), 1);
  }
  return bins.map(area => Math.sqrt((area * OUTLINE) / points.length) / 2);
}

/** Sums a picture up, so that another picture of the same piece lands close to it. */
export function describePhoto(picture: Pixels): string {
  const planes = toPlanes(picture);
  const { silhouette, cloth } = findPiece(planes);
  const pixels = pixelsOf(cloth);
  return [
    ...colors(planes, pixels),
    ...hues(planes, pixels),
    ...pattern(planes, cloth, pixels),
    ...outline(silhouette),
  ]
    .map(
      measure =>
        DIGITS[
          Math.round(Math.min(1, Math.max(0, measure)) * (DIGITS.length - 1))
        ],
    )
    .join('');
}
