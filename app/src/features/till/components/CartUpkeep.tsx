import { memo, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { saleToFinish } from '@consign/card-methods/checkout/state';
import { itemIdsOf } from '@consign/domain/till/cart';

import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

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

  const ids = useAppSelector(state => itemIdsOf(state.till.cart), shallowEqual);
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

  // The next customer starts with an empty search.
  const lastSaleId = useAppSelector(state => state.till.lastSale?.id);
  useEffect(() => search.setText(''), [lastSaleId, search]);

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
