import type { Home } from '@consign/domain/home/routes';
import { formatMoney } from '@consign/domain/money/format';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import {
  settlesAtTill,
  type Unsettled,
  unsettledLabels,
} from '@consign/domain/sales/unsettled';
import { formatNearDay, formatTime } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import type { RowProps } from '@app/components/Row/Row';
import { go } from '@app/navigation/navigate';

type Todo = RowProps & { id: string };

/** The rows of Home's to-do list: money first, then the day's chores. */
export function todosOf(home: Home, timeZone: string): Todo[] {
  const dayOf = (instant: string) =>
    formatNearDay(shopDay(instant, timeZone), home.today);
  const moneyRow = ({
    saleId,
    reason,
    amount,
    number,
    createdAt,
  }: Unsettled): Todo => ({
    id: `${saleId} ${reason}`,
    label: unsettledLabels[reason],
    detail:
      number === null
        ? `${dayOf(createdAt)}, ${formatTime(createdAt, timeZone)}`
        : `Receipt ${formatReceiptNumber(number)}`,
    value: formatMoney(amount),
    icon: reason === 'to_return' ? 'refund' : 'card',
    iconColor: 'red',
    onPress: () =>
      settlesAtTill(reason)
        ? go('Payment', { saleId })
        : go('Sale', { id: saleId }),
  });
  const { consignorsToPay, registerOpenSince, parcelsReady, itemsToReceive } =
    home;
  const chores: (Todo | false)[] = [
    consignorsToPay.count > 0 && {
      id: 'consignors',
      label: 'Consignors to pay',
      value: `${consignorsToPay.count} | ${formatMoney(consignorsToPay.amount)}`,
      icon: 'consignor',
      iconColor: 'green',
      onPress: () => go('Consignors', { due: 'now' }),
    },
    registerOpenSince !== null && {
      id: 'register',
      label: 'Register not closed',
      value: dayOf(registerOpenSince),
      icon: 'till',
      iconColor: 'orange',
      onPress: () => go('CloseRegister'),
    },
    parcelsReady > 0 && {
      id: 'parcels',
      label: 'Parcels ready',
      value: String(parcelsReady),
      icon: 'parcel',
      iconColor: 'purple',
      onPress: () => go('Parcels'),
    },
    itemsToReceive > 0 && {
      id: 'receive',
      label: 'Items to receive',
      value: String(itemsToReceive),
      icon: 'toReceive',
      iconColor: 'purple',
      onPress: () => go('ToReceive'),
    },
  ];
  return [
    ...home.unsettled.map(moneyRow),
    ...chores.filter(chore => chore !== false),
  ];
}
