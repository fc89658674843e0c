import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';

import type { Pixels } from '@consign/domain/photos/pixels';

const formats = [
  BarcodeFormat.CODE_128,
  BarcodeFormat.CODE_39,
  BarcodeFormat.EAN_13,
  BarcodeFormat.EAN_8,
];

// Not MultiFormatReader, which logs a warning for every frame without a code.
const readers = [
  new MultiFormatOneDReader(
    new Map([[DecodeHintType.POSSIBLE_FORMATS, formats]]),
  ),
  new QRCodeReader(),
];

function decode(
  grey: Uint8ClampedArray,
  width: number,
  height: number,
): string | null {
  const bitmap = new BinaryBitmap(
    new HybridBinarizer(new RGBLuminanceSource(grey, width, height)),
  );
  for (const reader of readers) {
    try {
      return reader.decode(bitmap).getText();
    } catch {
      // A reader throws when it finds nothing.
    }
  }
  return null;
}

/** The code in a picture, upright or turned by a quarter. */
export function readSnapshot({ width, height, data }: Pixels): string | null {
  const upright = new Uint8ClampedArray(width * height);
  const turned = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const green = data[(y * width + x) * 4 + 1]!;
      upright[y * width + x] = green;
      turned[x * height + (height - 1 - y)] = green;
    }
  }
  return decode(upright, width, height) ?? decode(turned, height, width);
}
