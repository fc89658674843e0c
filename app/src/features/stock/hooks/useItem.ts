import type { UseQueryResult } from '@tanstack/react-query';

import type { Item } from '@consign/domain/items/schemas';

import type { NoticeProps } from '@app/components/Notice/Notice';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';

export const noSuchPiece = (): NoticeProps => ({
  icon: 'stock',
  message: i18n.t(
    'This piece is not on this device. If it was just added elsewhere, it comes with the next sync.',
  ),
});

/** Null if the device does not hold it, or without an id. */
export const useItem = (id: string | undefined): UseQueryResult<Item | null> =>
  useLocalQuery(
    ['stock-item', id],
    async db => (await getItems(db, id ? [id] : []))[0] ?? null,
  );
