import { memo, useDeferredValue, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { cartIsHeld, saleToFinish } from '@consign/card-methods/checkout/state';
import { explain } from '@consign/domain/language/reason';
import { itemIdsOf } from '@consign/domain/till/cart';
import { withLatest } from '@consign/domain/till/cart-refresh';

import { tell } from '@app/components/Dialog/dialogs';
import { getHold } from '@app/db/counter';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector, useAppStore } from '@app/store/hooks';

import { useTillPrices } from '../prices';
import { takeScan } from '../scanning';
import type { TillSearch } from '../search';
import { tillActions } from '../slice';

/** Draws nothing, so that what it listens to never redraws the screen. */
export const CartUpkeep = memo(function Upkeep({
  search,
}: {
  search: TillSearch;
}): null {
  const dispatch = useAppDispatch();

  const { getState } = useAppStore();
  const { offerFor } = useTillPrices();
  // A piece that was just scanned is drawn before it is read again.
  const ids = useDeferredValue(
    useAppSelector(state => itemIdsOf(state.till.cart), shallowEqual),
  );
  const holdId = useAppSelector(state => state.till.cart.hold?.id);
  const { data: saved } = useLocalQuery(
    ['cart', ids, holdId],
    async db => ({
      items: await getItems(db, ids),
      hold: holdId ? await getHold(db, holdId) : null,
    }),
    { enabled: ids.length > 0 },
  );
  // While it is being paid, the cart's own sale is what changes its pieces and deposits.
  const held = useAppSelector(state => cartIsHeld(state.payment));
  useEffect(() => {
    if (!saved || held) return;
    const { cart } = getState().till;
    const next = withLatest(cart, saved, offerFor);
    if (next !== cart)
      dispatch(
        tillActions.cartRefreshed({ pieces: next.pieces, hold: next.hold }),
      );
  }, [dispatch, getState, saved, offerFor, held]);

  // The next customer starts with an empty search.
  const lastSaleId = useAppSelector(state => state.till.lastSale?.id);
  useEffect(() => search.setText(''), [lastSaleId, search]);

  const urgent = useAppSelector(
    ({ till: { notice } }) => notice?.urgent && notice.reason,
  );
  useEffect(() => {
    if (!urgent) return;
    dispatch(tillActions.noticeSet(null));
    void tell({ title: explain(i18n, urgent) });
  }, [dispatch, urgent]);

  const passedScans = useAppSelector(state => state.till.passedScans);
  useEffect(() => {
    if (passedScans.length === 0) return;
    dispatch(tillActions.passedScansTaken());
    for (const readings of passedScans) void dispatch(takeScan(readings));
  }, [dispatch, passedScans]);

  const onTop = useIsFocused();
  const unfinished = useAppSelector(state => saleToFinish(state.payment));
  useEffect(() => {
    if (!onTop || !unfinished) return;
    // A moment later, so that the browser has finished going back.
    const timer = setTimeout(() => go('Payment', { saleId: unfinished }), 50);
    return () => clearTimeout(timer);
  }, [onTop, unfinished]);

  return null;
});
