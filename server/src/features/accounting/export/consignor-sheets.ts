import { entryTitle } from '@consign/domain/consignors/rules';
import { amountCell } from '@consign/domain/csv/write';
import { payoutReference } from '@consign/domain/payouts/rules';
import type { PayoutLine } from '@consign/domain/payouts/schemas';

import { pages } from '../../../db/pages';

import {
  dateColumn,
  pieceColumns,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';
import { methodWords } from './words';

/** The number of the payout that had settled each entry at the period's end, whatever has happened since. */
async function settledInPeriod(
  { db, shop, start, end }: Scope,
  consignorId: string,
) {
  const payouts = await db
    .selectFrom('payouts')
    .select(['number', 'lines', 'reopenedAt'])
    .where(eb => eb.and({ shopId: shop.id, consignorId }))
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .execute();
  return new Map(
    payouts
      .filter(({ reopenedAt }) => reopenedAt === null || reopenedAt >= end)
      .flatMap(({ number, lines }) =>
        (JSON.parse(lines) as PayoutLine[]).map(
          ({ id }) => [id, number] as const,
        ),
      ),
  );
}

export function ledgerSheet(scope: Scope): Sheet {
  const { db, shop, start, end, i18n } = scope;
  async function* read() {
    const consignors = await db
      .selectFrom('consignors')
      .select(['id', 'name', 'number'])
      .where('shopId', '=', shop.id)
      .orderBy('name')
      .orderBy('number')
      .execute();
    for (const consignor of consignors) {
      const settled = await settledInPeriod(scope, consignor.id);
      const entries = db
        .selectFrom('ledgerEntries')
        .select([
          'id',
          'kind',
          'createdAt',
          'sku',
          'title',
          'price',
          'amount',
          'dueDate',
        ])
        .where('shopId', '=', shop.id)
        .where('consignorId', '=', consignor.id)
        .where('createdAt', '<', end);
      for await (const rows of pages(entries, ['createdAt', 'id'], start))
        yield rows.map(row => ({
          ...row,
          title: entryTitle(i18n, row),
          consignor,
          payout: settled.get(row.id),
        }));
    }
  }
  return sheet(
    scope,
    i18n.t({ id: 'consignor-ledger (file name)', message: 'consignor-ledger' }),
    read,
    [
      [i18n.t('Consignor'), row => row.consignor.name],
      dateColumn(scope, row => row.createdAt),
      ...pieceColumns(scope),
      [
        i18n.t({ id: 'Price (in the accounts)', message: 'Price' }),
        row => amountCell(row.kind === 'sale' ? row.price : null),
      ],
      [
        i18n.t({ id: 'Owed (in the accounts)', message: 'Owed' }),
        row => amountCell(row.amount),
      ],
      [
        i18n.t({ id: 'Due on (in the accounts)', message: 'Due on' }),
        row => row.dueDate,
      ],
      [
        i18n.t({
          id: 'Paid by payout (in the accounts)',
          message: 'Paid by payout',
        }),
        row => (row.payout ? payoutReference(row.payout) : ''),
      ],
      [i18n.t('Consignor number'), row => row.consignor.number],
    ],
  );
}

/** A transfer that the bank rejected stays in its own month, and is reversed in the month when it was reopened. */
export function payoutsSheet(scope: Scope): Sheet {
  const { db, shop, from, to, start, end, i18n } = scope;
  const methods = methodWords(i18n);
  const payouts = db
    .selectFrom('payouts')
    .select([
      'day',
      'number',
      'createdAt',
      'consignorName',
      'method',
      'amount',
      'reopenedAt',
    ])
    .where('shopId', '=', shop.id);
  async function* read() {
    for await (const rows of pages(
      payouts.where('day', '<=', to),
      ['day', 'number'],
      from,
    ))
      yield rows.map(row => ({ ...row, at: row.createdAt, isReversal: false }));
    const reopened = await payouts
      .where('reopenedAt', '>=', start)
      .where('reopenedAt', '<', end)
      .orderBy('reopenedAt')
      .orderBy('number')
      .execute();
    yield reopened.map(row => ({
      ...row,
      at: row.reopenedAt ?? '',
      isReversal: true,
    }));
  }
  return sheet(
    scope,
    i18n.t({ id: 'payouts (file name)', message: 'payouts' }),
    read,
    [
      [
        i18n.t({ id: 'Payout (in the accounts)', message: 'Payout' }),
        row => payoutReference(row.number),
      ],
      dateColumn(scope, row => row.at),
      [i18n.t('Consignor'), row => row.consignorName],
      [i18n.t('Method'), row => methods[row.method]],
      [
        i18n.t('Amount'),
        row => amountCell(row.isReversal ? -row.amount : row.amount),
      ],
      [
        i18n.t({
          id: 'Rejected by the bank (in the accounts)',
          message: 'Rejected by the bank',
        }),
        row => amountCell(row.isReversal ? row.amount : null),
      ],
    ],
  );
}
