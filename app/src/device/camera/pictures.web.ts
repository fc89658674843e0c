import { fitPhoto, type PhotoSize } from '@consign/domain/photos/schemas';

import { i18n } from '@app/language/i18n';

import {
  type ChosenPhoto,
  JPEG_QUALITY,
  type PhotoSource,
  type TakenPhoto,
} from './types';

/** Phones and tablets open their camera from a file input; a desktop cannot. */
export const offersCamera = (): boolean =>
  matchMedia('(pointer: coarse)').matches;

function chooseFiles(source: PhotoSource, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function drawn(
  file: File,
  size: PhotoSize,
): Promise<CanvasRenderingContext2D> {
  const source = await createImageBitmap(file).catch(() => {
    throw new Error(
      i18n.t(
        '“{name}” cannot be read as a picture here. Use a JPEG or PNG file.',
        { name: file.name },
      ),
    );
  });
  const canvas = Object.assign(
    document.createElement('canvas'),
    fitPhoto(source.width, source.height, size),
  );
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error(i18n.t('This browser cannot prepare photos.'));
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(source, 0, 0, canvas.width, canvas.height);
  source.close();
  return pen;
}

async function jpegOf({
  canvas,
}: CanvasRenderingContext2D): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!blob) throw new Error(i18n.t('This photo could not be prepared.'));
  return new Uint8Array(await blob.arrayBuffer());
}

async function prepare(file: File): Promise<TakenPhoto> {
  const small = await drawn(file, 'small');
  const { width, height, data } = small.getImageData(
    0,
    0,
    small.canvas.width,
    small.canvas.height,
  );
  return {
    small: await jpegOf(small),
    // A search needs only the small one.
    large: async () => jpegOf(await drawn(file, 'large')),
    pixels: { width, height, data },
  };
}

/** Empty if the user cancels. */
export async function takePhotos(
  source: PhotoSource,
  most: number,
): Promise<ChosenPhoto[]> {
  const files = await chooseFiles(source, most > 1);
  return files.slice(0, most).map(file => () => prepare(file));
}
