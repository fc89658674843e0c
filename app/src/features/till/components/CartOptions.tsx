import { type JSX, useCallback, useEffect } from 'react';

import { formatCode } from '@consign/domain/sales/codes';
import { aboveCeiling } from '@consign/domain/sales/pricing';
import { getCreditNote } from '@consign/domain/sales/routes';
import { facts } from '@consign/domain/text/facts';
import {
  type Cart,
  dueOf,
  hasGoods,
  type HeldCreditNote,
  priceOf,
} from '@consign/domain/till/cart';

import { useApi } from '@app/api/hooks';
import { useShowsShortcuts } from '@app/components/Button/KeyHint';
import { choose } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { keys } from '@app/device/function-keys';
import { usePrintCreditNote } from '@app/features/receipts/hooks/usePrintCreditNote';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';

const NOTE_POLL_MS = 10_000;

function CreditNoteRow(props: { note: HeldCreditNote; hasMore: boolean }) {
  const { note, hasMore } = props;
  const dispatch = useAppDispatch();
  const print = usePrintCreditNote();

  // It may have been spent at another till since it was scanned, or while the cart was parked.
  const { code, balance } = note;
  const { data, isFetchedAfterMount } = useApi(
    getCreditNote,
    { params: { code } },
    { refetchInterval: NOTE_POLL_MS },
  );
  const latest = isFetchedAfterMount ? data?.balance : undefined;
  // This row outlasts its cart by a moment, and must not put the note in the next one.
  const isOpen = useAppSelector(
    ({ payment, till }) =>
      payment.phase === 'ready' && till.cart.creditNotes.includes(note),
  );
  useEffect(() => {
    if (latest === undefined || latest >= balance || !isOpen) return;
    dispatch(tillActions.creditNoteAdded({ code, balance: latest }));
  }, [dispatch, code, balance, latest, isOpen]);

  // A customer who finds nothing in exchange leaves with the note's paper.
  async function offerToRemove() {
    const choice = await choose({
      title: i18n.t('Take this credit note out?'),
      message: i18n.t('It keeps its value. Its code is {code}.', {
        code: formatCode(code),
      }),
      choices: [
        {
          value: 'print',
          label: i18n.t('Print it and take it out'),
          kind: 'primary',
        },
        { value: 'remove', label: i18n.t('Take it out') },
      ],
    });
    if (choice === 'print') void print(note);
    if (choice) dispatch(tillActions.creditNoteRemoved(note.code));
  }

  return (
    <Row
      label={i18n.t('Credit note')}
      detail={facts(
        i18n.t('Ends in {digits}', { digits: code.slice(-4) }),
        hasMore && i18n.t('The rest stays on it'),
      )}
      value={i18n.money(note.balance)}
      valueTone="text"
      onPress={offerToRemove}
    />
  );
}

/** The rows under the pieces: discount, split, credit notes and customer. */
export function CartOptions({
  cart,
  open,
}: {
  cart: Cart;
  open: OpenPopup;
}): JSX.Element {
  const { shop, isOwner } = useSession();
  const showsKeys = useShowsShortcuts();
  const part = useAppSelector(state => state.till.choice.part);
  const { discount, customer, pieces, hold } = cart;
  const priced = priceOf(cart);
  const needsOwner =
    !isOwner &&
    !cart.approvalId &&
    aboveCeiling(priced, shop.staffDiscountCeiling);
  const editDiscount = useCallback(
    () => open({ name: 'discount', itemId: null }),
    [open],
  );
  const editSplit = useCallback(() => open({ name: 'split' }), [open]);
  const park = useCallback(() => open({ name: 'parked' }), [open]);

  return (
    <Group>
      {hold && (
        <Row
          label={i18n.t('Hold for {name}', { name: hold.name })}
          detail={
            hold.deposited > priced.total
              ? i18n.t('What is left of the deposits stays as a credit note')
              : hold.deposited > 0
                ? i18n.t('Deposits paid')
                : undefined
          }
          value={
            hold.deposited > 0
              ? i18n.money(-Math.min(hold.deposited, priced.total))
              : undefined
          }
          valueTone="text"
          onPress={() => go('Hold', { id: hold.id })}
        />
      )}
      {cart.creditNotes.map(note => (
        <CreditNoteRow
          key={note.code}
          note={note}
          hasMore={pieces.length > 0 && note.balance > priced.total}
        />
      ))}
      {customer && !hold && (
        <Row
          label={i18n.t('Customer')}
          value={customer.name || customer.email}
          onPress={() => open({ name: 'customer' })}
        />
      )}
      {needsOwner && (
        <Row
          label={i18n.t('Ask the owner to approve')}
          detail={i18n.t('Staff can take off up to {percent}.', {
            percent: i18n.percent(shop.staffDiscountCeiling),
          })}
          tone="warning"
          icon="locked"
          onPress={() => open({ name: 'approval' })}
        />
      )}
      {hasGoods(cart) && (
        <>
          {pieces.length === 0 ? null : discount ? (
            <Row
              label={
                'percent' in discount
                  ? i18n.t('Discount {percent}', {
                      percent: i18n.percent(discount.percent),
                    })
                  : 'price' in discount
                    ? i18n.t('Agreed at {amount}', {
                        amount: i18n.money(discount.price),
                      })
                    : i18n.t('Discount')
              }
              value={i18n.money(-priced.cartDiscount)}
              valueTone="text"
              onPress={editDiscount}
            />
          ) : (
            <Row
              label={i18n.t('Add discount')}
              tone="tint"
              value={showsKeys ? keys.discount : undefined}
              onPress={editDiscount}
            />
          )}
          {part === null ? (
            <Row
              label={i18n.t('Split payment')}
              tone="tint"
              disabled={dueOf(cart) < 2}
              onPress={editSplit}
            />
          ) : (
            <Row
              label={i18n.t('First part')}
              value={i18n.money(part)}
              valueTone="text"
              onPress={editSplit}
            />
          )}
          {showsKeys && (
            <Row
              label={i18n.t('Park this cart')}
              tone="tint"
              value={keys.park}
              onPress={park}
            />
          )}
        </>
      )}
    </Group>
  );
}
