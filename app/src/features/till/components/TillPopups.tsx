import type { JSX } from 'react';

import { dueOf } from '@consign/domain/till/cart';

import { CreditNotePopup } from '@app/features/payment/components/CreditNotePopup';
import { SplitPopup } from '@app/features/payment/components/SplitPopup';
import { PhotoSearch } from '@app/features/photos/components/PhotoSearch';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { usePayCart } from '../hooks/usePayCart';
import type { OpenPopup, TillPopup } from '../popups';
import { addPiece } from '../scanning';
import { tillActions } from '../slice';

import { ApprovalPopup } from './ApprovalPopup';
import { CustomerPopup } from './CustomerPopup';
import { DiscountPopup } from './DiscountPopup';
import { NewPiecePopup } from './NewPiecePopup';
import { ParkedPopup } from './ParkedPopup';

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
  const { cart, part } = useAppSelector(state => state.till);
  const pay = usePayCart(open);

  switch (popup.name) {
    case 'discount':
      return <DiscountPopup itemId={popup.itemId} onClose={onClose} />;
    case 'approval':
      return (
        <ApprovalPopup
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
      return <ParkedPopup onClose={onClose} />;
    case 'split':
      return (
        <SplitPopup
          due={dueOf(cart)}
          part={part}
          onDone={next => dispatch(tillActions.partSet(next))}
          onClose={onClose}
        />
      );
    case 'credit-note':
      return (
        <CreditNotePopup
          onDone={note => dispatch(tillActions.creditNoteAdded(note))}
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
