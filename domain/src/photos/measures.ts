// What a descriptor holds. Stored ones cannot be compared with another layout.

export const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

export const HUES = 12;

/** The outline comes last, as one measure for each direction. */
export const OUTLINE = 32;

/** How much a difference counts, for each measure before the outline. */
export const WEIGHTS = [
  // Overall light, warmth and green. A lamp changes the first two most.
  ...[9, 14, 30],
  // The same for the darkest, middle and lightest parts.
  ...[3, 4, 4, 2, 2, 2, 3, 4, 4],
  ...Array<number>(HUES).fill(1),
  // Edges by direction, then their strength and scale.
  ...[3, 3, 3, 3, 1, 1, 2, 1],
];

export const OUTLINE_WEIGHT = 2;
