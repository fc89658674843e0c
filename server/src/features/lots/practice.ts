import { randomUUID } from 'node:crypto';

import type { Translator } from '@consign/domain/language/translator';
import { translatorFor } from '@consign/domain/language/translators';

import type { ShopWrite } from '../../db/shop-write';
import type { ShopRow } from '../accounts/tables';
import { addDrawnPhotos, drawAhead } from '../photos/drawn-photos';

import { saveLot } from './save-lot';

const samplesIn = (i18n: Translator) =>
  [
    {
      title: i18n.t('Red wool scarf'),
      salePrice: 1800,
      kind: 'scarf',
      color: '#A8323E',
    },
    {
      title: i18n.t('Green felt hat'),
      salePrice: 2400,
      kind: 'hat',
      color: '#3F6B4F',
    },
    {
      title: i18n.t('Tan market bag'),
      salePrice: 3200,
      kind: 'bag',
      color: '#B0794A',
    },
  ] as const;

export const drawSampleLot = (shop: ShopRow): Promise<void> =>
  drawAhead(samplesIn(translatorFor(shop.language)));

export async function addSampleLot(write: ShopWrite): Promise<void> {
  const i18n = translatorFor(write.shop.language);
  const samples = samplesIn(i18n);
  const photos = await addDrawnPhotos(write, samples);
  await saveLot(write, {
    id: randomUUID(),
    supplier: i18n.t('Sunday flea market'),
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
