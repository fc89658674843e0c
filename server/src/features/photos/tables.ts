import type { PhotoSize } from '@consign/domain/photos/schemas';

export interface PhotosTables {
  photos: {
    shopId: string;
    id: string;
    descriptor: string;
    createdAt: string;
    version: number;
  };
  /** Apart from `photos`, so that syncing descriptors reads no pictures. */
  photoFiles: {
    shopId: string;
    id: string;
    size: PhotoSize;
    type: string;
    bytes: Uint8Array;
  };
  /** The size of all of a shop's `photoFiles`. */
  photoUsage: { shopId: string; bytes: number };
}
