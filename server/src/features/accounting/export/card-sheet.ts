import { periodMonths } from '@consign/domain/accounting/period';
import { amountCell } from '@consign/domain/csv/write';

import { reconcile } from '../../reconciliation/reconcile';

import { type Scope, sheet } from './sheet';

export const cardSheet = sheet(
  { en: 'card-reconciliation', fr: 'rapprochement-cartes' },
  async function* ({ db, shop, period }: Scope) {
    for (const month of periodMonths(period))
      yield (await reconcile(db, shop.id, month)).days;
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
