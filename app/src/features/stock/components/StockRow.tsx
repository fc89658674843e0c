import { type ComponentProps, type JSX, memo } from 'react';

import { itemFacts, statusName } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';

import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

type Props = { item: Item } & Partial<ComponentProps<typeof ItemRow>>;

/** A piece in a list. It opens the piece's page unless told otherwise. */
export const StockRow = memo(function Row({
  item,
  ...row
}: Props): JSX.Element {
  const ordinary = item.status === 'in_stock' && !item.popUpId;
  const tone = item.status === 'sold' ? 'success' : undefined;
  return (
    <ItemRow
      title={item.title}
      facts={[
        ...itemFacts(i18n, item),
        item.consignorId && i18n.t('Consigned'),
      ]}
      price={i18n.money(item.soldPrice ?? item.salePrice)}
      thumbnail={<ItemThumbnail item={item} />}
      badge={ordinary ? undefined : { label: statusName(i18n, item), tone }}
      onPress={() => go('Item', { id: item.id })}
      {...row}
    />
  );
});
