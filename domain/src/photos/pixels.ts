/** Four bytes a pixel: red, green, blue, and one that is ignored. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** A small picture in planes where more or less light moves only `light`. */
export interface Planes {
  width: number;
  height: number;
  light: Float32Array;
  /** Red against blue. */
  warm: Float32Array;
  /** Green against the other two. */
  green: Float32Array;
}

const AREA = 64 * 64;
/** Added to each channel, so that noise in the blacks does not read as colour. */
const FLOOR = 24;

export function toPlanes(source: Pixels): Planes {
  const step = Math.max(1, Math.sqrt((source.width * source.height) / AREA));
  const width = Math.max(1, Math.floor(source.width / step));
  const height = Math.max(1, Math.floor(source.height / step));
  const plane = () => new Float32Array(width * height);
  const planes = {
    width,
    height,
    light: plane(),
    warm: plane(),
    green: plane(),
  };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [red, green, blue] = logMean(source, x * step, y * step, step);
      const at = y * width + x;
      planes.light[at] = (red + green + blue) / 3;
      planes.warm[at] = red - blue;
      planes.green[at] = green - (red + blue) / 2;
    }
  }
  return planes;
}

function logMean(
  { width, height, data }: Pixels,
  left: number,
  top: number,
  side: number,
): [number, number, number] {
  const right = Math.min(width, Math.floor(left + side));
  const bottom = Math.min(height, Math.floor(top + side));
  let red = 0;
  let green = 0;
  let blue = 0;
  let count = 0;
  for (let y = Math.floor(top); y < bottom; y++) {
    for (let x = Math.floor(left); x < right; x++) {
      const at = (y * width + x) * 4;
      red += data[at]!;
      green += data[at + 1]!;
      blue += data[at + 2]!;
      count++;
    }
  }
  return [
    Math.log(red / count + FLOOR),
    Math.log(green / count + FLOOR),
    Math.log(blue / count + FLOOR),
  ];
}
