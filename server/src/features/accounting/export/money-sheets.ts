import { amountCell } from '@consign/domain/csv/write';
import { type CashLine, cashLines } from '@consign/domain/drawer/rules';
import type { RegisterClose } from '@consign/domain/drawer/schemas';

import { pages } from '../../../db/pages';
import { amountsMoved, lateChanges, moneyByMethod } from '../money';

import {
  type Column,
  dateColumn,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';
import { kindWords, methodWords } from './words';

export function paymentsSheet(scope: Scope): Sheet {
  const { db, shop, from, to, i18n } = scope;
  const [kinds, methods] = [kindWords(i18n), methodWords(i18n)];
  const payments = db
    .selectFrom('payments as p')
    .select([
      'id',
      'day',
      'createdAt',
      'paidAt',
      'kind',
      'method',
      'amount',
      'providerRef',
      'number',
      'voided',
      'neverCame',
    ])
    .select(outer =>
      outer
        .selectFrom('sales')
        .select('sales.number')
        .where('sales.shopId', '=', shop.id)
        .whereRef('sales.id', '=', 'p.saleId')
        .where('sales.day', '<=', to)
        .as('saleNumber'),
    )
    .where('shopId', '=', shop.id)
    .where('day', '<=', to)
    .where(row => row.or([row('status', '=', 'paid'), row('voided', '=', 1)]));
  async function* read() {
    const late = await lateChanges(db, shop, from);
    for await (const rows of pages(payments, ['day', 'createdAt', 'id'], from))
      yield rows.flatMap(row => {
        const changed = late.find(({ paymentId }) => paymentId === row.id);
        if (row.voided && !changed) return [];
        return {
          at: row.paidAt ?? row.createdAt,
          number: row.number ?? row.saleNumber,
          kind:
            row.neverCame && row.kind === 'return'
              ? i18n.t('Payment that never came')
              : kinds[row.kind],
          method: changed?.from ?? row.method,
          amount: row.kind === 'payment' ? row.amount : -row.amount,
          reference: row.providerRef,
        };
      });
    yield late
      .filter(({ day }) => day <= to)
      .flatMap(change =>
        amountsMoved(change).map(moved => ({
          ...moved,
          at: change.at,
          number: change.number,
          kind: change.to ? kinds.correction : kinds.void,
          reference: null,
        })),
      );
  }
  return sheet(
    scope,
    i18n.t({ id: 'payments (file name)', message: 'payments' }),
    read,
    [
      dateColumn(scope, row => row.at),
      [i18n.t('Receipt'), row => row.number],
      [i18n.t('Type'), row => row.kind],
      [i18n.t('Method'), row => methods[row.method]],
      [i18n.t('Amount'), row => amountCell(row.amount)],
      [i18n.t('Reference'), row => row.reference],
    ],
  );
}

export function methodsSheet(scope: Scope): Sheet {
  const { db, shop, i18n } = scope;
  const methods = methodWords(i18n);
  return sheet(
    scope,
    i18n.t({ id: 'payment-methods (file name)', message: 'payment-methods' }),
    () => moneyByMethod(db, shop, scope),
    [
      [i18n.t('Method'), row => methods[row.method]],
      [i18n.t('Amount'), row => amountCell(row.amount)],
    ],
  );
}

const cashWords = ({
  i18n,
}: Scope): Record<Exclude<CashLine['kind'], 'float'>, string> => ({
  taken: i18n.t('Cash taken'),
  givenBack: i18n.t('Cash given back'),
  payout: i18n.t({
    id: 'Cash payouts (in the accounts)',
    message: 'Cash payouts',
  }),
  in: i18n.t('Cash in'),
  out: i18n.t('Cash out'),
});

export function cashMovesSheet(scope: Scope): Sheet {
  const { db, shop, start, end, i18n } = scope;
  const kinds = cashWords(scope);
  const moves = db
    .selectFrom('cashMoves')
    .select(['id', 'createdAt', 'kind', 'amount', 'reason', 'userName'])
    .where('shopId', '=', shop.id)
    .where('createdAt', '<', end);
  return sheet(
    scope,
    i18n.t({ id: 'cash-moves (file name)', message: 'cash-moves' }),
    () => pages(moves, ['createdAt', 'id'], start),
    [
      dateColumn(scope, row => row.createdAt),
      [i18n.t('Type'), row => kinds[row.kind]],
      [i18n.t('Amount'), row => amountCell(row.amount)],
      [i18n.t('Reason'), row => row.reason],
      [
        i18n.t({ id: 'User (in the accounts)', message: 'User' }),
        row => row.userName,
      ],
    ],
  );
}

export function closesSheet(scope: Scope): Sheet {
  const { db, shop, from, to, i18n } = scope;
  const closes = db
    .selectFrom('drawers')
    .select(['seq', 'closeRecord'])
    .where('shopId', '=', shop.id)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .$narrowType<{ closeRecord: string }>();
  async function* read() {
    for await (const rows of pages(closes, ['seq']))
      yield rows.map(row => JSON.parse(row.closeRecord) as RegisterClose);
  }
  return sheet(
    scope,
    i18n.t({ id: 'closes (file name)', message: 'closes' }),
    read,
    [
      [
        i18n.t({ id: 'Close (in the accounts)', message: 'Close' }),
        row => row.report.seq,
      ],
      dateColumn(scope, row => row.closedAt),
      [i18n.t('Opening float'), row => amountCell(row.report.openingFloat)],
      [i18n.t('Expected cash'), row => amountCell(row.expectedCash)],
      [i18n.t('Counted cash'), row => amountCell(row.countedCash)],
      [
        i18n.t('Difference'),
        row => amountCell(row.countedCash - row.expectedCash),
      ],
      [
        i18n.t({ id: 'Float left (in the accounts)', message: 'Float left' }),
        row => amountCell(row.floatLeft),
      ],
      // With the opening float, these add up to the expected cash.
      ...Object.entries(cashWords(scope)).map(
        ([kind, heading]): Column<RegisterClose> => [
          heading,
          row =>
            amountCell(
              cashLines(row.report).find(line => line.kind === kind)?.amount ??
                0,
            ),
        ],
      ),
    ],
  );
}
