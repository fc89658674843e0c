import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { formatCode } from '@consign/domain/sales/codes';
import { aboveCeiling } from '@consign/domain/sales/pricing';
import { facts } from '@consign/domain/text/facts';
import { dueOf, type HeldCreditNote, priceOf } from '@consign/domain/till/cart';

import { choose } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShowsShortcuts } from '@app/features/payment/hooks/useShowsShortcuts';
import { keys } from '@app/features/payment/shortcuts';
import { usePrintCreditNote } from '@app/features/receipts/hooks/usePrintCreditNote';
import { useSession } from '@app/features/session/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';

function CreditNoteRow(props: { note: HeldCreditNote; hasMore: boolean }) {
  const { note, hasMore } = props;
  const dispatch = useAppDispatch();
  const print = usePrintCreditNote();

  // A customer who finds nothing in exchange leaves with the note's paper.
  async function offerToRemove() {
    const choice = await choose({
      title: 'Take this credit note out?',
      message: `It keeps its value. Its code is ${formatCode(note.code)}.`,
      choices: [
        { value: 'print', label: 'Print it and take it out', kind: 'primary' },
        { value: 'remove', label: 'Take it out' },
      ],
    });
    if (choice === 'print') void print(note);
    if (choice) dispatch(tillActions.creditNoteRemoved(note.code));
  }

  return (
    <Row
      label="Credit note"
      detail={facts(
        `Ends in ${note.code.slice(-4)}`,
        hasMore && 'The rest stays on it',
      )}
      value={formatMoney(note.balance)}
      valueTone="text"
      onPress={offerToRemove}
    />
  );
}

/** The rows under the pieces: discount, split, credit notes and customer. */
export function CartOptions({ open }: { open: OpenPopup }): JSX.Element {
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

  return (
    <Group>
      {cart.creditNotes.map(note => (
        <CreditNoteRow
          key={note.code}
          note={note}
          hasMore={pieces.length > 0 && note.balance > priced.total}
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
              disabled={dueOf(cart) < 2}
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
