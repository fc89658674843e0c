import { z } from 'zod';

import { id } from '../api/fields';

export const DESCRIPTOR_LENGTH = 64;

/** A photo's colours, outline and pattern: one base64url digit for each measure. */
export const descriptor = z
  .string()
  .regex(/^[\w-]*$/, /* i18n */ 'Is not a photo descriptor')
  .length(DESCRIPTOR_LENGTH, /* i18n */ 'Is not a photo descriptor');

/** What every device holds of a photo, so that it can search offline. */
export const photo = z.object({ id, descriptor });
export type Photo = z.infer<typeof photo>;

export const photoSize = z.enum(['small', 'large']);
export type PhotoSize = z.infer<typeof photoSize>;

/** In pixels: the shorter side of a thumbnail, the longer side of a large photo. */
export const PHOTO_SIDES = { small: 128, large: 1440 };

/** The size at which a picture is kept. It is never enlarged. */
export function fitPhoto(
  width: number,
  height: number,
  size: PhotoSize,
): { width: number; height: number } {
  const longer = Math.max(width, height);
  // A panorama's thumbnail must stay small too.
  const side =
    size === 'large' ? longer : Math.max(Math.min(width, height), longer / 2);
  const scale = Math.min(1, PHOTO_SIDES[size] / side);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
