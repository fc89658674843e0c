import { useCallback } from 'react';

import type { Item } from '@consign/domain/items/schemas';
import { facts } from '@consign/domain/text/facts';

import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';

/** Whose a piece is and its label's number, which tell ten black dresses apart. */
export function usePieceNote(): (item: Item) => string {
  const { data: names } = useLocalQuery(['consignor-names'], async db => {
    const rows = await db.all<{ id: string; name: string }>(
      'SELECT id, name FROM consignors',
    );
    return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
  });
  return useCallback(
    ({ code, sku, consignorId }) =>
      facts(
        code || sku,
        consignorId
          ? (names?.[consignorId] ?? i18n.t('Consigned'))
          : i18n.t('Shop’s own'),
      ),
    [names],
  );
}
