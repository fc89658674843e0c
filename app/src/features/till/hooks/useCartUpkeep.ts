import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { saleToFinish } from '@consign/card-methods/checkout/state';
import { itemIdsOf } from '@consign/domain/till/cart';

import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { takeScan } from '../scanning';
import { tillActions } from '../slice';

/** Keeps the cart's pieces up to date, and brings back a payment under way. */
export function useCartUpkeep(): void {
  const dispatch = useAppDispatch();
  const onTop = useIsFocused();
  const cart = useAppSelector(state => state.till.cart);
  const unfinished = useAppSelector(state => saleToFinish(state.payment));

  const ids = itemIdsOf(cart);
  const { data: items } = useLocalQuery(
    ['cart', ids],
    db => getItems(db, ids),
    {
      enabled: ids.length > 0,
    },
  );
  useEffect(() => {
    if (items) dispatch(tillActions.itemsRefreshed(items));
  }, [dispatch, items]);

  const passedScans = useAppSelector(state => state.till.passedScans);
  useEffect(() => {
    if (passedScans.length === 0) return;
    dispatch(tillActions.passedScansTaken());
    for (const readings of passedScans) void dispatch(takeScan(readings));
  }, [dispatch, passedScans]);

  useEffect(() => {
    if (!onTop || !unfinished) return;
    // A moment later, so that the browser has finished going back.
    const timer = setTimeout(() => go('Payment', { saleId: unfinished }), 50);
    return () => clearTimeout(timer);
  }, [onTop, unfinished]);
}
