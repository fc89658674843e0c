import { isEmpty } from '@consign/domain/till/cart';

import { choose } from '@app/components/Dialog/dialogs';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import type { OpenPopup } from './popups';
import { tillActions } from './slice';

/** What a plain sale never needs. */
export const offerOtherOptions =
  (open: OpenPopup): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { cart } = getState().till;
    const clear = {
      value: 'clear',
      label: i18n.t('Clear the cart'),
      kind: 'danger',
    } as const;
    const name = await choose({
      title: i18n.t('This sale'),
      choices: [
        { value: 'new-piece', label: i18n.t('Sell a piece with no label') },
        { value: 'customer', label: i18n.t('Name the customer') },
        { value: 'credit-note', label: i18n.t('Use a credit note') },
        { value: 'gift-card', label: i18n.t('Sell a gift card') },
        { value: 'holds', label: i18n.t('See the holds') },
        ...(isEmpty(cart) && !cart.customer ? [] : [clear]),
      ],
    });
    if (name === 'clear') dispatch(tillActions.cartCleared());
    else if (name === 'holds') go('Holds');
    else if (name) open({ name });
  };
