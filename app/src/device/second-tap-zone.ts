/**
 * A tap this soon and this near after another is the second half of a double
 * tap. It was aimed at what was there before, so it must press nothing.
 */
export const SECOND_TAP = { ms: 350, radius: 32 };

/** Where a finger or a mouse pressed. */
export interface TapPlace {
  pageX: number;
  pageY: number;
}
