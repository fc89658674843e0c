import type { JSX } from 'react';

import { dueOf } from '@consign/domain/till/cart';

import { toastError } from '@app/components/Toast/toast';
import { CreditNotePopup } from '@app/features/payment/components/CreditNotePopup';
import { SplitPopup } from '@app/features/payment/components/SplitPopup';
import { PhotoSearch } from '@app/features/photos/components/PhotoSearch';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { usePayCart } from '../hooks/usePayCart';
import type { OpenPopup, TillPopup } from '../popups';
import { addPiece, takeCreditNote } from '../scanning';
import { tillActions } from '../slice';

import { ApprovalPopup } from './ApprovalPopup';
import { CustomerPopup } from './CustomerPopup';
import { DiscountPopup } from './DiscountPopup';
import { HoldPopup } from './HoldPopup';
import { NewPiecePopup } from './NewPiecePopup';
import { ParkedPopup } from './ParkedPopup';
import { DepositPopup, GiftCardPopup } from './VoucherPopups';

interface Props {
  popup: TillPopup;
  open: OpenPopup;
  onClose: () => void;
  /** A piece went into the cart, so the search is over. */
  onAdded: () => void;
}

export function TillPopups({
  popup,
  open,
  onClose,
  onAdded,
}: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const { cart, choice } = useAppSelector(state => state.till);
  const pay = usePayCart(open);

  switch (popup.name) {
    case 'discount':
      return <DiscountPopup itemId={popup.itemId} onClose={onClose} />;
    case 'approval':
      return (
        <ApprovalPopup
          asked={popup.discount}
          onApproved={() => popup.order && pay(popup.order)}
          onClose={onClose}
        />
      );
    case 'new-piece':
      return (
        <NewPiecePopup
          title={popup.title}
          onAdded={onAdded}
          onClose={onClose}
        />
      );
    case 'customer':
      return <CustomerPopup onClose={onClose} />;
    case 'parked':
      return <ParkedPopup open={open} onClose={onClose} />;
    case 'gift-card':
      return <GiftCardPopup onClose={onClose} />;
    case 'hold':
      return <HoldPopup name={popup.customer} onClose={onClose} />;
    case 'deposit':
      return <DepositPopup hold={popup.hold} onClose={onClose} />;
    case 'split':
      return (
        <SplitPopup
          due={dueOf(cart)}
          part={choice.part}
          onDone={part =>
            dispatch(tillActions.choiceChanged({ part, tendered: null }))
          }
          onClose={onClose}
        />
      );
    case 'credit-note':
      return (
        <CreditNotePopup
          onDone={note => void dispatch(takeCreditNote(note)).catch(toastError)}
          onClose={onClose}
        />
      );
    case 'photo':
      return (
        <PhotoSearch
          onClose={onClose}
          onPick={item => {
            dispatch(addPiece(item));
            onAdded();
            onClose();
          }}
        />
      );
  }
}
