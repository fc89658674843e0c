import { z } from 'zod';

import { itemFields } from '@consign/domain/items/schemas';
import { type Lot, lotDraft } from '@consign/domain/lots/schemas';

import {
  blankEntry,
  entryForm,
} from '@app/features/police-register/entry-form';
import { neededAmount } from '@app/features/stock/item-form';
import { i18n } from '@app/language/i18n';

export const splitModeNames = (): Record<Lot['splitMode'], string> => ({
  equal: i18n.t({ id: 'Equal (split)', message: 'Equal' }),
  manual: i18n.t({ id: 'Manual (split)', message: 'Manual' }),
});

const piece = itemFields
  .pick({
    title: true,
    brand: true,
    size: true,
    condition: true,
    purchasePrice: true,
  })
  .extend({ salePrice: neededAmount });

export const lotForm = lotDraft
  .pick({ supplier: true, splitMode: true })
  .extend({ totalCost: neededAmount, entry: entryForm, items: z.array(piece) });
export type LotValues = z.input<typeof lotForm>;
type LotPiece = LotValues['items'][number];

export const blankPiece: LotPiece = {
  title: '',
  brand: '',
  size: '',
  condition: null,
  purchasePrice: null,
  salePrice: null,
};

export const blankLot: LotValues = {
  supplier: '',
  totalCost: null,
  splitMode: 'equal',
  entry: blankEntry,
  items: [blankPiece],
};
