import { describePhoto } from '../src/photos/describe';
import {
  drawGarment,
  type Garment,
  garmentPatterns,
  type Point,
  type Rgb,
} from '../src/photos/garments/draw';
import { garmentKinds } from '../src/photos/garments/outlines';
import { closest, readDescriptors } from '../src/photos/photo-index';

// Synthetic pictures: drawn garments, "photographed" twice under other conditions.

const SIDE = 128;

export type Random = (low?: number, high?: number) => number;

export function seeded(seed: number): Random {
  let state = seed;
  return (low = 0, high = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
}

const pick = <T>(random: Random, list: readonly T[]) =>
  list[Math.floor(random(0, list.length))]!;

/** Mostly muted, as clothes and rooms are. */
function someColor(random: Random, darkest: number, vivid: number): Rgb {
  const grey = random(darkest, 235);
  const spread = random() ** 1.5 * vivid;
  return [0, 1, 2].map(() =>
    Math.min(255, Math.max(0, grey + random(-spread, spread))),
  ) as Rgb;
}

const hex = (color: Rgb) =>
  `#${color.map(part => Math.round(part).toString(16).padStart(2, '0')).join('')}`;

export const someGarment = (random: Random): Garment => ({
  kind: pick(random, garmentKinds),
  color: hex(someColor(random, 25, 130)),
  accent: hex(someColor(random, 25, 130)),
  pattern: random() < 0.5 ? 'plain' : pick(random, garmentPatterns),
});

export interface Conditions {
  /** In degrees, either way. */
  tilt: number;
  zoom: [number, number];
  /** In hundredths of the picture. */
  shift: number;
  /** Narrowing, as seen from the side or hung differently. */
  squeeze: number;
  /** Exposure, colour cast and uneven light, as parts either way. */
  exposure: number;
  cast: number;
  unevenness: number;
  noise: number;
  backdrops: (keyof typeof backdrops)[];
}

const shaded = (color: Rgb, by: number) => color.map(part => part * by) as Rgb;

const backdrops = {
  wall: (color: Rgb) => () => color,
  planks: (color: Rgb) => (x: number, y: number) =>
    shaded(color, 1 + 0.08 * Math.sin(x * 40 + Math.sin(y * 5))),
  tiles: (color: Rgb) => (x: number, y: number) =>
    shaded(color, (x * 5) % 1 < 0.06 || (y * 5) % 1 < 0.06 ? 0.75 : 1),
  floor: (color: Rgb, other: Rgb) => (_: number, y: number) =>
    y > 0.7 ? other : color,
};

/** The first photo, taken with some care when the piece comes in. */
export const atEntry: Conditions = {
  tilt: 3,
  zoom: [0.9, 1],
  shift: 2,
  squeeze: 0,
  exposure: 0.05,
  cast: 0.02,
  unevenness: 0.05,
  noise: 3,
  backdrops: ['wall'],
};

/** The photo at the till. The weights were chosen on these, with seeds below 100. */
export const tunedOn: Conditions = {
  tilt: 15,
  zoom: [0.7, 1.1],
  shift: 6,
  squeeze: 0,
  exposure: 0.2,
  cast: 0.06,
  unevenness: 0.12,
  noise: 6,
  backdrops: ['wall', 'planks'],
};

/** Alterations that played no part in the tuning. */
export const unseen: Conditions = {
  ...tunedOn,
  squeeze: 0.1,
  noise: 10,
  backdrops: ['tiles', 'floor'],
};

export const harsh: Conditions = {
  ...unseen,
  tilt: 30,
  zoom: [0.5, 1.35],
  shift: 10,
  exposure: 0.35,
  cast: 0.15,
};

export function photograph(
  garment: Garment,
  conditions: Conditions,
  random: Random,
) {
  const within = (limit: number) => random(-limit, limit);
  const angle = (within(conditions.tilt) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const zoomY = random(...conditions.zoom);
  const zoomX = zoomY * (1 + within(conditions.squeeze));
  const [midX, midY] = [
    50 + within(conditions.shift),
    50 + within(conditions.shift),
  ];
  const picture = drawGarment(garment, {
    side: SIDE,
    backdrop: backdrops[pick(random, conditions.backdrops)](
      someColor(random, 90, 50),
      someColor(random, 60, 50),
    ),
    pose([x, y]): Point {
      const [u, v] = [(x - 50) * zoomX, (y - 50) * zoomY];
      return [midX + u * cos - v * sin, midY + u * sin + v * cos];
    },
    unpose([x, y]): Point {
      const [u, v] = [x - midX, y - midY];
      return [
        50 + (u * cos + v * sin) / zoomX,
        50 + (v * cos - u * sin) / zoomY,
      ];
    },
  });
  const exposure = 1 + within(conditions.exposure);
  const warmth = within(conditions.cast);
  const gains = [1 + warmth, 1 + within(conditions.cast / 3), 1 - warmth];
  const [slopeX, slopeY] = [
    within(conditions.unevenness),
    within(conditions.unevenness),
  ];
  for (let at = 0; at < SIDE * SIDE; at++) {
    const light =
      exposure *
      (1 +
        slopeX * ((at % SIDE) / SIDE - 0.5) +
        slopeY * (at / SIDE / SIDE - 0.5));
    gains.forEach((gain, channel) => {
      picture.data[at * 4 + channel] =
        picture.data[at * 4 + channel]! * gain * light +
        within(conditions.noise);
    });
  }
  return picture;
}

/** The share of second photos whose piece is among the first five results. */
export function recallAtFive(
  pieces: number,
  queries: number,
  conditions: Conditions,
  seed: number,
): number {
  const random = seeded(seed);
  const stock = Array.from({ length: pieces }, () => someGarment(random));
  const shoot = (garment: Garment, under: Conditions) =>
    describePhoto(photograph(garment, under, random));
  const index = readDescriptors(
    stock.map(garment => shoot(garment, atEntry)).join(''),
  );
  const found = stock
    .slice(0, queries)
    .filter((garment, place) =>
      closest(index, shoot(garment, conditions), 5).some(
        match => match.place === place,
      ),
    );
  return found.length / queries;
}
