import { randomUUID } from 'node:crypto';

import { PNG } from 'pngjs';

import { describePhoto } from '@consign/domain/photos/describe';
import {
  drawGarment,
  type Garment,
} from '@consign/domain/photos/garments/draw';

import type { ShopWrite } from '../../db/shop-write';
import { letOthersRun } from '../../let-others-run';

import { insertPhoto, type NewPhoto } from './store';

const SIDE = 192;
const MOST_KEPT = 1000;

type Picture = Omit<NewPhoto, 'id'>;

// Every practice shop has the same pictures, so each is drawn once.
const drawn = new Map<string, Picture>();

async function pictureOf(
  garment: Garment,
  pause?: () => Promise<void>,
): Promise<Picture> {
  const key = [
    garment.kind,
    garment.color,
    garment.pattern,
    garment.accent,
  ].join();
  const known = drawn.get(key);
  if (known) return known;
  const pixels = drawGarment(garment, { side: SIDE });
  await pause?.();
  const descriptor = describePhoto(pixels);
  await pause?.();
  const png = Object.assign(new PNG(), pixels, {
    data: Buffer.from(pixels.data.buffer),
  });
  const picture: Picture = {
    descriptor,
    type: 'image/png',
    bytes: PNG.sync.write(png, {
      filterType: 2,
      deflateLevel: 3,
      deflateStrategy: 0,
    }),
  };
  if (drawn.size < MOST_KEPT) drawn.set(key, picture);
  return picture;
}

/** Draws pictures before a write needs them, a step at a time, so that no till waits. */
export async function drawAhead(garments: readonly Garment[]): Promise<void> {
  for (const garment of garments) {
    await pictureOf(garment, letOthersRun);
    await letOthersRun();
  }
}

/** Draws and stores a picture of each garment. Gives the photos' ids, in order. */
export async function addDrawnPhotos(
  write: ShopWrite,
  garments: readonly Garment[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const garment of garments) {
    const id = randomUUID();
    await insertPhoto(write, { id, ...(await pictureOf(garment)) });
    ids.push(id);
  }
  return ids;
}
