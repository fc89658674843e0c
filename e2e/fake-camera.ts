import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { defaultLabelFormat } from '@consign/documents/labels/formats';
import { labelsPdf } from '@consign/documents/labels/pdf';

import { findChromium } from './support/chromium';

const [WIDTH, HEIGHT] = [1280, 720];
const FRAMES_A_SECOND = 2;

// One for each worker, whose browser reads it anew each time a camera opens.
const film = path.join(tmpdir(), `fake-camera-${process.pid}.y4m`);
process.on('exit', () => rmSync(film, { force: true }));

/** For `test.use`, at the top of a file. */
export const fakeCamera = {
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  },
};

/** A printed label, drawn by Poppler, in the middle of a grey picture. */
function frameOf(pdf: Uint8Array, page: number) {
  const pages = ['-f', String(page), '-l', String(page)];
  const image = execFileSync(
    'pdftoppm',
    ['-gray', '-r', '300', ...pages, '-'],
    {
      input: pdf,
    },
  );
  const [, width, height] = image
    .toString('latin1', 0, 20)
    .split(/\s/)
    .map(Number);
  const pixels = image.subarray(-width * height);
  // Brightness comes first; the rest is colour, which stays neutral.
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  const [left, top] = [(WIDTH - width) >> 1, (HEIGHT - height) >> 1];
  for (let row = 0; row < height; row++) {
    pixels.copy(
      frame,
      (top + row) * WIDTH + left,
      row * width,
      (row + 1) * width,
    );
  }
  return Buffer.concat([Buffer.from('FRAME\n'), frame]);
}

/** The next camera to open sees these pieces' labels, a second each, in a loop. */
export async function holdUpLabels(shop, items) {
  const pdf = await labelsPdf(items, { format: defaultLabelFormat, shop });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = items.flatMap((_, n) =>
    Array(FRAMES_A_SECOND).fill(frameOf(pdf, n + 1)),
  );
  writeFileSync(film, Buffer.concat([Buffer.from(header), ...frames]));
}
