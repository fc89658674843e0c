import type { JSX } from 'react';

import { conditionNames } from '@consign/domain/items/names';
import type { Order } from '@consign/domain/marketplace/schemas';

import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';

export function OrderRow({
  order,
  onPress,
}: {
  order: Order;
  onPress?: () => void;
}): JSX.Element {
  const piece = order.itemDraft;
  return (
    <ItemRow
      title={piece.title}
      facts={[
        piece.brand,
        piece.size,
        piece.condition && conditionNames(i18n)[piece.condition],
      ]}
      price={i18n.money(piece.purchasePrice)}
      thumbnail={<ItemThumbnail item={piece} />}
      mark={onPress && { icon: 'forward', color: 'secondary' }}
      onPress={onPress}
    />
  );
}
