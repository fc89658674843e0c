import { randomUUID } from 'node:crypto';

import type { ShopWrite } from '../../db/shop-write';
import { addDrawnPhotos } from '../photos/drawn-photos';

import { saveLot } from './save-lot';

const samples = [
  { title: 'Red wool scarf', salePrice: 1800, kind: 'scarf', color: '#A8323E' },
  { title: 'Green felt hat', salePrice: 2400, kind: 'hat', color: '#3F6B4F' },
  { title: 'Tan market bag', salePrice: 3200, kind: 'bag', color: '#B0794A' },
] as const;

export async function addSampleLot(write: ShopWrite): Promise<void> {
  const photos = await addDrawnPhotos(
    write,
    samples.map(({ kind, color }) => ({ kind, color })),
  );
  await saveLot(write, {
    id: randomUUID(),
    supplier: 'Sunday flea market',
    totalCost: 2500,
    splitMode: 'equal',
    entry: { paidBy: 'cash' },
    items: samples.map(({ title, salePrice }, index) => ({
      id: randomUUID(),
      title,
      salePrice,
      condition: 'good',
      photos: photos.slice(index, index + 1),
    })),
  });
}
