import type { Home } from '@consign/domain/home/routes';
import type { UnsentReceipt } from '@consign/domain/receipts/unsent';
import type { Sale } from '@consign/domain/sales/schemas';
import { piecesTitle } from '@consign/domain/sales/title';
import { shopDay } from '@consign/domain/time/shop-time';

import type { RowProps } from '@app/components/Row/Row';
import { serverChore } from '@app/features/settings/server-chores';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

type Chore = RowProps & { id: string };

/** The rows of Home's to-do list that follow the unsettled money. */
export function choresOf(home: Home, timeZone: string): Chore[] {
  const { consignorsToPay, registerOpenSince, parcelsReady, itemsToReceive } =
    home;
  const chores: (Chore | false)[] = [
    ...(home.serverTodos ?? []).map(serverChore),
    home.unmatchedApprovals > 0 && {
      id: 'approvals',
      label: i18n.t('Approvals with no sale'),
      value: i18n.number(home.unmatchedApprovals),
      icon: 'card',
      iconColor: 'red',
      onPress: () => go('UnmatchedApprovals'),
    },
    consignorsToPay.count > 0 && {
      id: 'consignors',
      label: i18n.t(
        '{count, plural, one {# consignor to pay} other {# consignors to pay}}',
        { count: consignorsToPay.count },
      ),
      value: i18n.money(consignorsToPay.amount),
      icon: 'consignor',
      iconColor: 'green',
      onPress: () => go('Consignors', { due: 'now' }),
    },
    registerOpenSince !== null && {
      id: 'register',
      label: i18n.t('Register not closed'),
      value: i18n.nearDay(shopDay(registerOpenSince, timeZone), home.today),
      icon: 'till',
      iconColor: 'orange',
      onPress: () => go('CloseRegister'),
    },
    home.overdueHolds > 0 && {
      id: 'holds',
      label: i18n.t('Overdue holds'),
      value: String(home.overdueHolds),
      icon: 'hold',
      iconColor: 'orange',
      onPress: () => go('Holds'),
    },
    parcelsReady > 0 && {
      id: 'parcels',
      label: i18n.t('Parcels ready'),
      value: String(parcelsReady),
      icon: 'parcel',
      iconColor: 'purple',
      onPress: () => go('Parcels'),
    },
    itemsToReceive > 0 && {
      id: 'receive',
      label: i18n.t('Items to receive'),
      value: String(itemsToReceive),
      icon: 'toReceive',
      iconColor: 'purple',
      onPress: () => go('ToReceive'),
    },
  ];
  return chores.filter(chore => chore !== false);
}

export const lateDeclineChore = (sale: Sale): Chore => ({
  id: sale.id,
  label: i18n.t('A card did not go through'),
  detail: piecesTitle(i18n, sale),
  value: i18n.money(sale.total),
  icon: 'card',
  iconColor: 'red',
  onPress: () => go('Payment', { saleId: sale.id }),
});

export const unsentReceiptChore = ({ saleId, mail }: UnsentReceipt): Chore => ({
  id: mail.id,
  label: i18n.t('Receipt not e-mailed'),
  detail: mail.to,
  icon: 'email',
  iconColor: 'orange',
  onPress: () => go('Sale', { id: saleId }),
});
