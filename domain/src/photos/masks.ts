/** One byte a pixel: 1 where it belongs, 0 elsewhere. */
export interface Mask {
  width: number;
  height: number;
  on: Uint8Array;
}

function neighbours(
  { width, height }: Mask,
  at: number,
  visit: (at: number) => void,
): void {
  const x = at % width;
  if (x > 0) visit(at - 1);
  if (x < width - 1) visit(at + 1);
  if (at >= width) visit(at - width);
  if (at < width * (height - 1)) visit(at + width);
}

function spread(mask: Mask, value: number): Mask {
  const on = mask.on.slice();
  const paint = (at: number) => (on[at] = value);
  for (let at = 0; at < on.length; at++) {
    if (mask.on[at] === value) neighbours(mask, at, paint);
  }
  return { ...mask, on };
}

export const grow = (mask: Mask): Mask => spread(mask, 1);

export const shrink = (mask: Mask): Mask => spread(mask, 0);

/** The connected areas that hold `value`, as lists of pixels. */
export function areasOf(mask: Mask, value: number): number[][] {
  const seen = new Uint8Array(mask.on.length);
  const areas: number[][] = [];
  let area: number[] = [];
  const add = (at: number) => {
    if (seen[at] || mask.on[at] !== value) return;
    seen[at] = 1;
    area.push(at);
  };
  for (let start = 0; start < seen.length; start++) {
    add(start);
    if (area.length === 0) continue;
    for (const at of area) neighbours(mask, at, add);
    areas.push(area);
    area = [];
  }
  return areas;
}

/** How many pixels lie between this one and the picture's nearest edge. */
export function depthOf(
  { width, height }: Omit<Mask, 'on'>,
  at: number,
): number {
  const x = at % width;
  const y = (at - x) / width;
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

export function fillHoles(mask: Mask): Mask {
  const on = mask.on.slice();
  for (const area of areasOf(mask, 0)) {
    if (area.every(at => depthOf(mask, at) > 0))
      area.forEach(at => (on[at] = 1));
  }
  return { ...mask, on };
}

export function pixelsOf({ on }: Mask): number[] {
  const pixels: number[] = [];
  on.forEach((value, at) => value && pixels.push(at));
  return pixels;
}
