import { periodDays } from '@consign/domain/accounting/period';
import type { Language } from '@consign/domain/language/language';
import { translatorFor } from '@consign/domain/language/translators';
import { addDays, dayStart, shopClock } from '@consign/domain/time/shop-time';

import type { Db } from '../../../db/tables';
import type { SentFile } from '../../../http/api';
import { zipStream } from '../../../http/zip';
import type { ShopRow } from '../../accounts/tables';
import { readNotes } from '../notes';

import { cardSheet } from './card-sheet';
import { ledgerSheet, payoutsSheet } from './consignor-sheets';
import { creditNotesSheet, outstandingNotesSheet } from './credit-note-sheets';
import {
  cashMovesSheet,
  closesSheet,
  methodsSheet,
  paymentsSheet,
} from './money-sheets';
import {
  invoicesSheet,
  journalSheet,
  refundsSheet,
  salesSheet,
  vatSheet,
} from './sales-sheets';
import { type Scope, sheet } from './sheet';
import { purchasesSheet, stockValueSheet } from './stock-sheets';

function notesSheet(scope: Scope) {
  const { db, shop, period, i18n } = scope;
  return sheet(
    scope,
    i18n.t({ id: 'notes (file name)', message: 'notes' }),
    () => readNotes(db, shop.id, period),
    [
      [i18n.t('Month'), row => row.period],
      [i18n.t('Note'), row => row.text],
    ],
  );
}

const sheets = [
  notesSheet,
  vatSheet,
  salesSheet,
  refundsSheet,
  invoicesSheet,
  paymentsSheet,
  methodsSheet,
  creditNotesSheet,
  outstandingNotesSheet,
  purchasesSheet,
  stockValueSheet,
  ledgerSheet,
  payoutsSheet,
  cardSheet,
  cashMovesSheet,
  closesSheet,
  journalSheet,
];

async function scopeOf(
  db: Db,
  shop: ShopRow,
  period: string,
  language: Language,
): Promise<Scope> {
  const i18n = translatorFor(language);
  const { from, to } = periodDays(period);
  const consignors = await db
    .selectFrom('consignors')
    .select(['id', 'name'])
    .where('shopId', '=', shop.id)
    .execute();
  const names = new Map<string | null, string>(
    consignors.map(({ id, name }) => [id, name]),
  );
  return {
    db,
    shop,
    period,
    from,
    to,
    start: dayStart(from, shop.timeZone),
    end: dayStart(addDays(to, 1), shop.timeZone),
    clock: instant => shopClock(instant, shop.timeZone),
    i18n,
    // A borrowed piece's consignor is the lending shop's.
    consignorName: id =>
      names.get(id) ??
      (id ? i18n.t({ id: 'Pop-up (in the accounts)', message: 'Pop-up' }) : ''),
  };
}

export async function exportAccounts(
  db: Db,
  shop: ShopRow,
  period: string,
  language: Language,
): Promise<SentFile> {
  const scope = await scopeOf(db, shop, period, language);
  const { i18n } = scope;
  const name = `${shop.practice ? 'PRACTICE-' : ''}${i18n.t({ id: 'accounts (file name)', message: 'accounts' })}-${period}`;
  const files = sheets
    .map(make => make(scope))
    .map(each => ({ ...each, name: `${name}/${each.name}.csv` }));
  return {
    name: `${name}.zip`,
    type: 'application/zip',
    bytes: zipStream(files),
  };
}
