import { amountCell } from '@consign/domain/csv/write';
import { totalsByDay } from '@consign/domain/reconciliation/totals';
import { addDays } from '@consign/domain/time/shop-time';

import { entriesOfDay } from '../../reconciliation/entries';

import { type Scope, sheet } from './sheet';

export const cardSheet = sheet(
  { en: 'card-reconciliation', fr: 'rapprochement-cartes' },
  async function* ({ db, shop, from, to }: Scope) {
    for (let day = from; day <= to; day = addDays(day, 1))
      yield totalsByDay(await entriesOfDay(db, shop, day));
  },
  [
    ['Day', 'Jour', row => row.day],
    ['Device', 'Appareil', row => row.deviceName],
    ['Method', 'Moyen de paiement', (row, { say }) => say(row.method)],
    ['Payments', 'Paiements', row => row.payments],
    ['Gross', 'Brut', row => amountCell(row.gross)],
    ['Refunds', 'Remboursements', row => amountCell(-row.refunds)],
    ['Fees', 'Frais', row => amountCell(-row.fees)],
    ['Net', 'Net', row => amountCell(row.net)],
    ['Confirmed by hand', 'Confirmés à la main', row => row.handConfirmed],
    ['Unverified', 'Non vérifiés', row => row.unverified],
    ['Unsettled', 'En suspens', row => row.unsettled],
  ],
);
