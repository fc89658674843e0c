import { type JSX, memo } from 'react';

import { statusName } from '@consign/domain/items/names';
import {
  discountOn,
  offerPrice,
  struckPrice,
} from '@consign/domain/sales/pricing';
import { type CartPiece, holds } from '@consign/domain/till/cart';

import type { BadgeProps } from '@app/components/Badge/Badge';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { OpenPopup } from '../popups';
import { promotionBadge } from '../prices';
import { tillActions } from '../slice';

interface Props {
  piece: CartPiece;
  note: string;
  open: OpenPopup;
}

/** Tapping a line gives it a discount of its own. */
export const CartLine = memo(function Line({
  piece,
  note,
  open,
}: Props): JSX.Element {
  const { item, promotion, earlierPrice, discount } = piece;
  const dispatch = useAppDispatch();
  const problem = useAppSelector(({ till, payment }) => {
    // This cart's own try at paying holds its pieces for a moment.
    const ours =
      item.saleId === payment.cartSale?.id ||
      till.cart.hold?.itemIds.includes(item.id);
    if (item.status !== 'in_stock' && !ours) return statusName(i18n, item);
    if (earlierPrice !== undefined) return i18n.t('New price');
    return till.parked.some(({ cart }) => holds(cart, item.id))
      ? i18n.t('Also parked')
      : null;
  });
  const badge: BadgeProps | undefined = problem
    ? { label: problem, tone: 'warning' }
    : promotionBadge(piece);
  const offered = offerPrice(piece);
  const price = offered - discountOn(offered, discount);
  const former =
    struckPrice(piece) ?? (price < offered ? offered : earlierPrice);

  return (
    <ItemRow
      title={item.title}
      facts={[promotion?.name, item.brand, item.size]}
      note={note}
      price={i18n.money(price)}
      formerPrice={former === undefined ? undefined : i18n.money(former)}
      thumbnail={<ItemThumbnail item={item} />}
      badge={badge}
      onPress={() => open({ name: 'discount', itemId: item.id })}
      action={{
        icon: 'remove',
        label: i18n.t('Remove {title}', { title: item.title }),
        onPress: () => dispatch(tillActions.piecesRemoved([item.id])),
      }}
    />
  );
});
