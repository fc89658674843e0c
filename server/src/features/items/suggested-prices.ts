import type { ItemDraft } from '@consign/domain/items/schemas';
import { brandKey, suggestPrice } from '@consign/domain/items/suggested-price';

import { batches } from '../../db/batches';
import type { Db } from '../../db/tables';

type Kind = Pick<ItemDraft, 'brand' | 'condition'>;

/** The suggested price of each piece, in order. */
export async function suggestedPrices(
  db: Db,
  shopId: string,
  pieces: readonly Kind[],
): Promise<(number | null)[]> {
  const keyOf = (piece: Kind) =>
    piece.condition ? brandKey(piece.brand ?? '') : '';
  const brands = [...new Set(pieces.map(keyOf))].filter(Boolean);
  const prices = new Map<string, number | null>();
  for (const batch of batches(brands)) {
    const groups = await db
      .selectFrom('items')
      .select(({ fn, cast, val }) => [
        'brandKey',
        'condition',
        fn<string>('string_agg', [cast('soldPrice', 'text'), val(',')]).as(
          'sold',
        ),
      ])
      .where('shopId', '=', shopId)
      .where('brandKey', 'in', batch)
      .where('soldPrice', 'is not', null)
      .groupBy(['brandKey', 'condition'])
      .execute();
    for (const group of groups) {
      prices.set(
        `${group.condition} ${group.brandKey}`,
        suggestPrice(group.sold.split(',').map(Number)),
      );
    }
  }
  return pieces.map(
    piece => prices.get(`${piece.condition} ${keyOf(piece)}`) ?? null,
  );
}
