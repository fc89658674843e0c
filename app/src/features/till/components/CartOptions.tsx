import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { formatCode } from '@consign/domain/sales/codes';
import { aboveCeiling } from '@consign/domain/sales/pricing';
import { priceOf } from '@consign/domain/till/cart';

import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShowsShortcuts } from '@app/features/payment/hooks/useShowsShortcuts';
import { keys } from '@app/features/payment/shortcuts';
import { useSession } from '@app/features/session/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';

/** The rows under the pieces: discount, split, credit notes and customer. */
export function CartOptions({ open }: { open: OpenPopup }): JSX.Element {
  const dispatch = useAppDispatch();
  const { shop, isOwner } = useSession();
  const showsKeys = useShowsShortcuts();
  const cart = useAppSelector(state => state.till.cart);
  const part = useAppSelector(state => state.till.part);
  const { discount, customer, pieces } = cart;
  const priced = priceOf(cart);
  const needsOwner =
    !isOwner &&
    !cart.approvalId &&
    aboveCeiling(priced, shop.staffDiscountCeiling);
  const editDiscount = () => open({ name: 'discount', itemId: null });
  const editSplit = () => open({ name: 'split' });

  async function offerToRemove(code: string) {
    const sure = await confirm({
      title: 'Take this credit note out?',
      message: `It keeps its value. Its code is ${formatCode(code)}.`,
      confirmLabel: 'Take it out',
    });
    if (sure) dispatch(tillActions.creditNoteRemoved(code));
  }

  return (
    <Group>
      {cart.creditNotes.map(({ code, balance }) => (
        <Row
          key={code}
          label="Credit note"
          detail={`Ends in ${code.slice(-4)}${pieces.length > 0 && balance > priced.total ? '. What is not spent stays on it.' : ''}`}
          value={formatMoney(balance)}
          valueTone="text"
          onPress={() => offerToRemove(code)}
        />
      ))}
      {customer && (
        <Row
          label="Customer"
          value={customer.name || customer.email}
          onPress={() => open({ name: 'customer' })}
        />
      )}
      {needsOwner && (
        <Row
          label="Ask the owner to approve"
          detail={`Staff can take off up to ${shop.staffDiscountCeiling}%.`}
          tone="warning"
          icon="locked"
          onPress={() => open({ name: 'approval' })}
        />
      )}
      {pieces.length > 0 && (
        <>
          {discount ? (
            <Row
              label={
                'percent' in discount
                  ? `Discount ${discount.percent}%`
                  : 'Discount'
              }
              value={formatMoney(-priced.cartDiscount)}
              valueTone="text"
              onPress={editDiscount}
            />
          ) : (
            <Row
              label="Add discount"
              tone="tint"
              value={showsKeys ? keys.discount : undefined}
              onPress={editDiscount}
            />
          )}
          {part === null ? (
            <Row
              label="Split payment"
              tone="tint"
              disabled={priced.total < 2}
              onPress={editSplit}
            />
          ) : (
            <Row
              label="First part"
              value={formatMoney(part)}
              valueTone="text"
              onPress={editSplit}
            />
          )}
          {showsKeys && (
            <Row
              label="Park this cart"
              tone="tint"
              value={keys.park}
              onPress={() => open({ name: 'parked' })}
            />
          )}
        </>
      )}
    </Group>
  );
}
