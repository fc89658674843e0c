import { periodDays } from '@consign/domain/accounting/period';
import type { Language } from '@consign/domain/money/format';
import { addDays, dayStart, shopClock } from '@consign/domain/time/shop-time';

import type { Db } from '../../../db/tables';
import type { SentFile } from '../../../http/api';
import { zipStream } from '../../../http/zip';
import type { ShopRow } from '../../accounts/tables';
import { readNotes } from '../notes';

import { cardSheet } from './card-sheet';
import { ledgerSheet, payoutsSheet } from './consignor-sheets';
import {
  closesSheet,
  journalSheet,
  paymentsSheet,
  refundsSheet,
  salesSheet,
  vatSheet,
} from './sales-sheets';
import { type Scope, sheet } from './sheet';
import { purchasesSheet, stockValueSheet } from './stock-sheets';
import { wordIn } from './words';

const notesSheet = sheet(
  { en: 'notes', fr: 'notes' },
  ({ db, shop, period }) => readNotes(db, shop.id, period),
  [
    ['Month', 'Mois', row => row.period],
    ['Note', 'Note', row => row.text],
  ],
);

const sheets = [
  notesSheet,
  vatSheet,
  salesSheet,
  refundsSheet,
  paymentsSheet,
  purchasesSheet,
  stockValueSheet,
  ledgerSheet,
  payoutsSheet,
  cardSheet,
  closesSheet,
  journalSheet,
];

async function scopeOf(
  db: Db,
  shop: ShopRow,
  period: string,
  language: Language,
): Promise<Scope> {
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
    say: word => wordIn(language, word),
    // A borrowed piece's consignor is the lending shop's.
    consignorName: id => names.get(id) ?? (id ? 'Pop-up' : ''),
  };
}

export async function exportAccounts(
  db: Db,
  shop: ShopRow,
  period: string,
  language: Language,
): Promise<SentFile> {
  const scope = await scopeOf(db, shop, period, language);
  const name = `${shop.practice ? 'PRACTICE-' : ''}${language === 'fr' ? 'comptabilite' : 'accounts'}-${period}`;
  const files = sheets.map(each => ({
    name: `${name}/${each.names[language]}.csv`,
    text: each.text(scope, language),
  }));
  return {
    name: `${name}.zip`,
    type: 'application/zip',
    bytes: zipStream(files),
  };
}
