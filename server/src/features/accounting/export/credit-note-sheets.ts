import { amountCell } from '@consign/domain/csv/write';
import { voucherName } from '@consign/domain/sales/title';

import { pages } from '../../../db/pages';
import type { CreditNoteMoveRow } from '../../sales/tables';

import {
  type Column,
  dateColumn,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';

type Note = { code: string; voucherId: string | null; holdId: string | null };

/** Every change to a note up to the period's last day, from a given one on. */
const moves = ({ db, shop, to }: Scope, from: string) =>
  pages(
    db
      .selectFrom('creditNoteMoves as move')
      .select(['day', 'at', 'sourceId', 'kind', 'code', 'amount'])
      .select(outer => {
        const note = outer
          .selectFrom('creditNotes as note')
          .where('note.shopId', '=', shop.id)
          .whereRef('note.code', '=', 'move.code');
        return [
          note.select('note.voucherId').as('voucherId'),
          note
            .innerJoin('vouchers', join =>
              join
                .onRef('vouchers.shopId', '=', 'note.shopId')
                .onRef('vouchers.id', '=', 'note.voucherId'),
            )
            .select('vouchers.holdId')
            .as('holdId'),
          outer
            .selectFrom('sales')
            .select('sales.number')
            .where('sales.shopId', '=', shop.id)
            .whereRef('sales.id', '=', 'move.saleId')
            .where('sales.day', '<=', to)
            .as('number'),
        ];
      })
      .where('shopId', '=', shop.id)
      .where('day', '<=', to),
    ['day', 'at', 'sourceId', 'kind'],
    from,
  );

const noteColumns = ({ i18n }: Scope): Column<Note>[] => [
  // Whoever has the whole code can spend the note.
  [
    i18n.t({ id: 'Code ending (in the accounts)', message: 'Code ending' }),
    row => `…${row.code.slice(-6)}`,
  ],
  [
    i18n.t({ id: 'Kind (in the accounts)', message: 'Kind' }),
    row => (row.voucherId ? voucherName(i18n, row) : i18n.t('Credit note')),
  ],
];

export function creditNotesSheet(scope: Scope): Sheet {
  const { from, i18n } = scope;
  const kinds: Record<CreditNoteMoveRow['kind'], string> = {
    sold: i18n.t('Sold'),
    issued: i18n.t({ id: 'Issued (in the accounts)', message: 'Issued' }),
    spent: i18n.t({ id: 'Spent (in the accounts)', message: 'Spent' }),
    restored: i18n.t({ id: 'Put back (in the accounts)', message: 'Put back' }),
    cancelled: i18n.t('Cancelled'),
  };
  return sheet(
    scope,
    i18n.t({ id: 'credit-notes (file name)', message: 'credit-notes' }),
    () => moves(scope, from),
    [
      dateColumn(scope, row => row.at),
      ...noteColumns(scope),
      [i18n.t('Type'), row => kinds[row.kind]],
      [i18n.t('Receipt'), row => row.number],
      [i18n.t('Amount'), row => amountCell(row.amount)],
    ],
  );
}

/** What customers held at the period's end. */
export function outstandingNotesSheet(scope: Scope): Sheet {
  const { i18n } = scope;
  async function read() {
    const notes = new Map<string, Note & { at: string; amount: number }>();
    for await (const rows of moves(scope, '')) {
      for (const row of rows) {
        const known = notes.get(row.code);
        if (known) known.amount += row.amount;
        else notes.set(row.code, row);
      }
    }
    return [...notes.values()].filter(note => note.amount !== 0);
  }
  return sheet(
    scope,
    i18n.t({
      id: 'credit-notes-outstanding (file name)',
      message: 'credit-notes-outstanding',
    }),
    read,
    [
      dateColumn(scope, row => row.at),
      ...noteColumns(scope),
      [
        i18n.t({ id: 'Balance (in the accounts)', message: 'Balance' }),
        row => amountCell(row.amount),
      ],
    ],
  );
}
