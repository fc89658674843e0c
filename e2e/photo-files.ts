import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import type { Pixels } from '@consign/domain/photos/pixels';

/** A JPEG file made by ImageMagick, after any `changes` of its own. */
export const jpegOf = (
  { width, height, data }: Pixels,
  changes: string[] = [],
) =>
  execFileSync(
    'convert',
    [
      '-size',
      `${width}x${height}`,
      '-depth',
      '8',
      'rgba:-',
      ...changes,
      'jpeg:-',
    ],
    { input: Buffer.from(data), maxBuffer: 2 ** 25 },
  );

/** Presses a button, and answers the file picker that it opens. */
export async function choosePhoto(page: Page, name: string, buffer: Buffer) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name, exact: true }).click(),
  ]);
  await picker.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
