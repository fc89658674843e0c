import {
  areasOf,
  depthOf,
  fillHoles,
  grow,
  type Mask,
  pixelsOf,
  shrink,
} from './masks';
import type { Planes } from './pixels';

// The piece is what has colours that the picture's rim lacks.

const SHADES = 14;
const RIM = 2;
/** Shadows change light but not hue, so light counts for less. */
const LIGHT_WEIGHT = 0.55;
/** A shade is background when it is at least this common on the rim, against overall. */
const RIM_SHARE = 0.3;
/** Closer than this to a background shade, it is the background in other light. */
const SAME_SHADE = 0.055;
const SMALLEST_PIECE = 0.02;

type Shade = [light: number, warm: number, green: number];

const shadeAt = (planes: Planes, at: number): Shade => [
  planes.light[at]! * LIGHT_WEIGHT,
  planes.warm[at]!,
  planes.green[at]!,
];

const gap = (a: Shade, b: Shade) =>
  (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;

function nearest(shades: Shade[], color: Shade): number {
  let best = 0;
  let bestGap = Infinity;
  for (let place = 0; place < shades.length; place++) {
    const distance = gap(shades[place]!, color);
    if (distance >= bestGap) continue;
    best = place;
    bestGap = distance;
  }
  return best;
}

/** k-means on a sample, started from colours far apart. */
function mainShades(colors: Shade[]): Shade[] {
  const sample = colors.filter((_, at) => at % 7 === 0);
  let shades = [sample[0]!];
  const gaps = sample.map(() => Infinity);
  while (shades.length < SHADES) {
    sample.forEach(
      (color, at) =>
        (gaps[at] = Math.min(gaps[at]!, gap(color, shades.at(-1)!))),
    );
    shades.push(sample[gaps.indexOf(Math.max(...gaps))]!);
  }
  for (let round = 0; round < 4; round++) {
    const members = shades.map((): Shade[] => []);
    for (const color of sample) members[nearest(shades, color)]!.push(color);
    shades = members
      .filter(group => group.length > 0)
      .map(
        group =>
          [0, 1, 2].map(
            axis =>
              group.reduce((sum, color) => sum + color[axis]!, 0) /
              group.length,
          ) as Shade,
      );
  }
  return shades;
}

function unlikeTheRim(planes: Planes): Mask {
  const { width, height } = planes;
  const colors = Array.from(planes.light, (_, at) => shadeAt(planes, at));
  const shades = mainShades(colors);
  const labels = colors.map(color => nearest(shades, color));
  const everywhere = shades.map(() => 0);
  const onRim = shades.map(() => 0);
  labels.forEach((label, at) => {
    everywhere[label]!++;
    if (depthOf(planes, at) < RIM) onRim[label]!++;
  });
  const rimPart = onRim.reduce((sum, count) => sum + count) / labels.length;
  const background = shades.filter(
    (_, label) => onRim[label]! >= RIM_SHARE * rimPart * everywhere[label]!,
  );
  const isPiece = shades.map(shade =>
    background.every(other => gap(shade, other) > SAME_SHADE ** 2),
  );
  return {
    width,
    height,
    on: Uint8Array.from(labels, label => Number(isPiece[label])),
  };
}

/** Keeps the largest area and any that rivals it, such as the other shoe. */
function withoutSpecks(mask: Mask): Mask {
  const areas = areasOf(mask, 1);
  const largest = Math.max(0, ...areas.map(area => area.length));
  const on = new Uint8Array(mask.on.length);
  for (const area of areas) {
    if (area.length >= largest / 3) area.forEach(at => (on[at] = 1));
  }
  return { ...mask, on };
}

export interface Piece {
  silhouette: Mask;
  /** What is surely cloth: not its edge, nor the wall between its sleeves. */
  cloth: Mask;
}

/** Where the piece is. One that fills the frame, or blends in, is taken to be the middle. */
export function findPiece(planes: Planes): Piece {
  const unlike = unlikeTheRim(planes);
  const silhouette = withoutSpecks(
    grow(shrink(fillHoles(shrink(grow(unlike))))),
  );
  const { width, height, on } = shrink(silhouette);
  const cloth = {
    width,
    height,
    on: on.map((inside, at) => inside & unlike.on[at]!),
  };
  if (pixelsOf(cloth).length > SMALLEST_PIECE * on.length)
    return { silhouette, cloth };
  const margin = Math.floor(Math.min(width, height) / 4);
  const middle = {
    width,
    height,
    on: on.map((_, at) => Number(depthOf(planes, at) >= margin)),
  };
  return { silhouette: middle, cloth: middle };
}
