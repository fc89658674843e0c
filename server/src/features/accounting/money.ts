import { sql } from 'kysely';

import { sum } from '@consign/domain/money/arithmetic';
import {
  type MethodAmount,
  type PaymentMethod,
  paymentMethod,
} from '@consign/domain/sales/methods';
import { addDays, type DayRange } from '@consign/domain/time/shop-time';

import { findRow } from '../../db/find-row';
import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';
import type { ShopRow } from '../accounts/tables';
import { inDays } from '../sales/reports';

/** Read at once, which is few enough never to hold up a till. */
const ENTRIES_AT_A_TIME = 5000;
const DAYS_AT_A_TIME = 14;

/**
 * A wrong tap that was put right in a later month than its payment, which a
 * register left open over the month's end allows. The payment stays in its
 * month as it was then, and the change counts in its own.
 */
export interface LateChange {
  paymentId: string;
  paidOn: string;
  day: string;
  at: string;
  number: number | null;
  amount: number;
  from: PaymentMethod;
  /** Null when it was voided. */
  to: PaymentMethod | null;
}

type Undone = MethodAmount & { id: string };
type Details =
  | {
      paymentId: string;
      amount: number;
      from: PaymentMethod;
      to: PaymentMethod;
    }
  | { payments?: Undone[]; undone?: Undone[] };

const changesIn = (details: Details) =>
  'paymentId' in details
    ? [details]
    : (details.payments ?? details.undone ?? []).map(
        ({ id, method, amount }) => ({
          paymentId: id,
          amount,
          from: method,
          to: null,
        }),
      );

/** Those made on or after a day, oldest first. */
export async function lateChanges(
  db: Db,
  shop: ShopRow,
  since: string,
): Promise<LateChange[]> {
  const changes: LateChange[] = [];
  for (let seq = 0; seq < shop.journalSeq; seq += ENTRIES_AT_A_TIME) {
    const entries = await db
      .selectFrom('journal')
      .select(['day', 'at', 'number', 'details'])
      .where('shopId', '=', shop.id)
      .where('seq', '>', seq)
      .where('seq', '<=', seq + ENTRIES_AT_A_TIME)
      .where('kind', 'in', ['void', 'correction'])
      .where('day', '>=', since)
      .orderBy('seq')
      .execute();
    for (const { details, ...entry } of entries) {
      for (const change of changesIn(JSON.parse(details) as Details)) {
        const payment = await findRow(
          db,
          'payments',
          shop.id,
          change.paymentId,
        );
        if (payment && payment.day.slice(0, 7) < entry.day.slice(0, 7))
          changes.push({ ...entry, ...change, paidOn: payment.day });
      }
    }
    await letOthersRun();
  }
  return changes;
}

/** What a change takes from one method, and gives to another. */
export const amountsMoved = ({
  from,
  to,
  amount,
}: LateChange): MethodAmount[] => [
  { method: from, amount: -amount },
  ...(to ? [{ method: to, amount }] : []),
];

/** What each method took, less what it gave back. Methods that were not used are left out. */
export async function moneyByMethod(
  db: Db,
  shop: ShopRow,
  { from, to }: DayRange,
): Promise<MethodAmount[]> {
  const parts: MethodAmount[] = [];
  for (let day = from; day <= to; day = addDays(day, DAYS_AT_A_TIME)) {
    const last = addDays(day, DAYS_AT_A_TIME - 1);
    const rows = await db
      .selectFrom('payments')
      .select([
        'method',
        sql<number>`sum(case when kind = 'payment' then amount else -amount end)`.as(
          'amount',
        ),
      ])
      .where('shopId', '=', shop.id)
      .where(inDays({ from: day, to: last < to ? last : to }))
      .where('status', '=', 'paid')
      .where('voided', '=', 0)
      .groupBy('method')
      .execute();
    parts.push(...rows);
    await letOthersRun();
  }
  // The rows above show each change on its payment's day. It belongs on its own.
  const within = (day: string) => Number(day >= from && day <= to);
  for (const change of await lateChanges(db, shop, from)) {
    const sign = within(change.day) - within(change.paidOn);
    if (sign !== 0)
      parts.push(
        ...amountsMoved(change).map(part => ({
          ...part,
          amount: sign * part.amount,
        })),
      );
  }
  return paymentMethod.options.flatMap(method => {
    const amounts = parts
      .filter(part => part.method === method)
      .map(part => part.amount);
    return amounts.length > 0 ? { method, amount: sum(amounts) } : [];
  });
}
