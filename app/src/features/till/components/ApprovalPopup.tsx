import type { JSX } from 'react';

import type { Proof } from '@consign/domain/cashiers/schemas';
import { approveDiscount } from '@consign/domain/sales/routes';
import { itemIdsOf, priceOf } from '@consign/domain/till/cart';

import { call } from '@app/api/client';
import { OwnerPinPopup } from '@app/features/cashiers/components/ApprovalPopup';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { tillActions } from '../slice';

interface Props {
  /** The discount as the server counts it, where it has said. */
  asked?: number;
  onApproved: () => void;
  onClose: () => void;
}

/** The owner allows a discount above the staff ceiling, on the cashier's till. */
export function ApprovalPopup({
  asked,
  onApproved,
  onClose,
}: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(state => state.till.cart);
  const { staffDiscount, total } = priceOf(cart);
  const discount = asked ?? staffDiscount;

  async function approve(owner: Proof) {
    const body = { owner, itemIds: itemIdsOf(cart), discount };
    const { approvalId } = await call(approveDiscount, { body });
    dispatch(tillActions.discountApproved(approvalId));
    onClose();
    onApproved();
  }

  return (
    <OwnerPinPopup
      caption={i18n.t('{discount} off {total}', {
        discount: i18n.money(discount),
        total: i18n.money(total + discount),
      })}
      footer={i18n.t(
        'This is more than staff can give. The owner approves this cart only, and is not signed in.',
      )}
      onProof={approve}
      onClose={onClose}
    />
  );
}
