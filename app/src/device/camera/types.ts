import type { Pixels } from '@consign/domain/photos/pixels';

import { i18n } from '@app/language/i18n';

/** A picture made again from its pixels, so it holds no location or other metadata. */
export interface TakenPhoto {
  /** JPEG files. */
  small: Uint8Array;
  large: () => Promise<Uint8Array>;
  /** Of the small one. */
  pixels: Pixels;
}

/** Reads one chosen picture. They are read in turn, since each takes much memory. */
export type ChosenPhoto = () => Promise<TakenPhoto>;

export type PhotoSource = 'camera' | 'library';

export interface BarcodeViewProps {
  /** Called again and again while a code is in view. */
  onCode: (code: string) => void;
  onUnavailable: (error: CameraUnavailable) => void;
}

export class CameraUnavailable extends Error {
  constructor(refused: boolean) {
    super(
      refused
        ? i18n.t(
            'The camera is not allowed. Search by text, or allow it in the device’s settings.',
          )
        : i18n.t('No camera could be started. Search by text instead.'),
    );
    this.name = 'CameraUnavailable';
  }
}

export const JPEG_QUALITY = 0.82;
