import type { Order } from '@consign/domain/marketplace/schemas';

import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';

/** The orders, with those whose piece this device has saved but not yet sent counted in stock. */
export function useEntered(orders: Order[] | undefined): Order[] | undefined {
  const ids =
    orders?.filter(order => !order.inStock).map(order => order.id) ?? [];
  const saved = useLocalQuery(
    ['ordered pieces', ...ids],
    db => getItems(db, ids),
    { keepPrevious: true },
  ).data;
  return orders?.map(order =>
    saved?.some(item => item.id === order.id)
      ? { ...order, inStock: true }
      : order,
  );
}
