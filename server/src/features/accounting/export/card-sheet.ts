import { amountCell } from '@consign/domain/csv/write';
import { totalsByDay } from '@consign/domain/reconciliation/totals';
import { addDays } from '@consign/domain/time/shop-time';

import { entriesOfDay } from '../../reconciliation/entries';

import { type Scope, type Sheet, sheet } from './sheet';
import { methodWords } from './words';

export function cardSheet(scope: Scope): Sheet {
  const { db, shop, from, to, i18n } = scope;
  const methods = methodWords(i18n);
  async function* read() {
    for (let day = from; day <= to; day = addDays(day, 1))
      yield totalsByDay(await entriesOfDay(db, shop, day));
  }
  return sheet(
    scope,
    i18n.t({
      id: 'card-reconciliation (file name)',
      message: 'card-reconciliation',
    }),
    read,
    [
      [i18n.t({ id: 'Day (in the accounts)', message: 'Day' }), row => row.day],
      [
        i18n.t({ id: 'Device (in the accounts)', message: 'Device' }),
        row => row.deviceName,
      ],
      [i18n.t('Method'), row => methods[row.method]],
      [
        i18n.t({ id: 'Payments (in the accounts)', message: 'Payments' }),
        row => row.payments,
      ],
      [i18n.t('Gross'), row => amountCell(row.gross)],
      [i18n.t('Refunds'), row => amountCell(-row.refunds)],
      [i18n.t('Fees'), row => amountCell(-row.fees)],
      [i18n.t('Net'), row => amountCell(row.net)],
      [
        i18n.t({
          id: 'Confirmed by hand (in the accounts)',
          message: 'Confirmed by hand',
        }),
        row => row.handConfirmed,
      ],
      [
        i18n.t({ id: 'Unverified (in the accounts)', message: 'Unverified' }),
        row => row.unverified,
      ],
      [
        i18n.t({ id: 'Unsettled (in the accounts)', message: 'Unsettled' }),
        row => row.unsettled,
      ],
    ],
  );
}
