import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';

import {
  fitPhoto,
  PHOTO_SIDES,
  type PhotoSize,
} from '@consign/domain/photos/schemas';

import { i18n } from '@app/language/i18n';

import { toRgba } from './image-pixels';
import { turnToUpright } from './orientation';
import {
  CameraUnavailable,
  type ChosenPhoto,
  JPEG_QUALITY,
  type PhotoSource,
  type TakenPhoto,
} from './types';

export const offersCamera = (): boolean => true;

function resized(image: Image, size: PhotoSize): Promise<Image> {
  const { width, height } = fitPhoto(image.width, image.height, size);
  return image.resizeAsync(width, height);
}

async function jpegOf(image: Image): Promise<Uint8Array> {
  const { buffer } = await image.toEncodedImageDataAsync(
    'jpg',
    JPEG_QUALITY * 100,
  );
  return new Uint8Array(buffer).slice();
}

async function prepare(uri: string, base64?: string): Promise<TakenPhoto> {
  const saved = await Images.loadFromFileAsync(
    decodeURI(uri).replace('file://', ''),
  );
  const degrees = base64 ? turnToUpright(base64) : 0;
  const picture = degrees ? await saved.rotateAsync(degrees) : saved;
  const small = await resized(picture, 'small');
  return {
    small: await jpegOf(small),
    large: async () => jpegOf(await resized(picture, 'large')),
    pixels: toRgba(await small.toRawPixelDataAsync()),
  };
}

/** An app that declares the camera, as ours does to scan, must ask before using the system's. */
async function askForCamera(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const answer = await PermissionsAndroid.request('android.permission.CAMERA');
  if (answer !== 'granted') throw new CameraUnavailable(true);
}

/** Empty if the user cancels. */
export async function takePhotos(
  source: PhotoSource,
  most: number,
): Promise<ChosenPhoto[]> {
  if (source === 'camera') await askForCamera();
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launch({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: PHOTO_SIDES.large,
    maxHeight: PHOTO_SIDES.large,
    // A camera saves a portrait lying down, with a tag that only iOS reads by itself.
    includeBase64: Platform.OS === 'android',
  });
  if (errorCode && source === 'camera')
    throw new CameraUnavailable(errorCode === 'permission');
  if (errorCode)
    throw new Error(
      errorMessage ?? i18n.t('The photo library could not be opened.'),
    );
  return assets
    .slice(0, most)
    .flatMap(({ uri, base64 }) => (uri ? [() => prepare(uri, base64)] : []));
}
