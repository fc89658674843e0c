import type { RawPixelData } from 'react-native-nitro-image';

import type { Pixels } from '@consign/domain/photos/pixels';

import { i18n } from '@app/language/i18n';

/** Reorders the channels: iOS gives BGRA, Android RGBA. */
export function toRgba({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): Pixels {
  if (pixelFormat === 'unknown')
    throw new Error(i18n.t('This picture cannot be read.'));
  const source = new Uint8Array(buffer);
  const data = new Uint8Array(width * height * 4);
  // Rows may be padded.
  const rowBytes = Math.floor(source.length / height);
  const [red = 0, green = 1, blue = 2] = [...'RGB'].map(name =>
    pixelFormat.indexOf(name),
  );
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = y * rowBytes + x * pixelFormat.length;
      const to = (y * width + x) * 4;
      data[to] = source[from + red]!;
      data[to + 1] = source[from + green]!;
      data[to + 2] = source[from + blue]!;
    }
  }
  return { width, height, data };
}
