import { cardOption, cardOptionName } from '@consign/domain/card-devices/links';
import { translatorFor } from '@consign/domain/language/translators';
import type {
  CardEntry,
  CardMark,
} from '@consign/domain/reconciliation/schemas';
import { feeOn } from '@consign/domain/reconciliation/totals';
import type { Transfer } from '@consign/domain/sales/schemas';
import {
  addDays,
  type DayRange,
  shopTime,
} from '@consign/domain/time/shop-time';

import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';
import type { ShopRow } from '../accounts/tables';
import type { PaymentRow } from '../sales/tables';

import { type FeeFinder, usualFees } from './fees';

type Shop = Pick<ShopRow, 'id' | 'timeZone' | 'language'>;

function markOf({
  status,
  confirmedBy,
  deviceCheck,
}: Pick<
  PaymentRow,
  'status' | 'confirmedBy' | 'deviceCheck'
>): CardMark | null {
  const check = JSON.parse(deviceCheck ?? 'null') as Transfer['check'];
  if (status !== 'paid' || (check && !check.reviewed)) return 'unsettled';
  if (confirmedBy === 'callback') return 'unverified';
  return confirmedBy === 'device' ? null : 'handConfirmed';
}

/** A day's card payments, refunds and returns that moved money, or may have. */
export async function entriesOfDay(
  db: Db,
  shop: Shop,
  day: string,
  fees?: FeeFinder,
): Promise<CardEntry[]> {
  const usualFee = fees ?? (await usualFees(db, shop.id));
  const rows = await db
    .selectFrom('payments as p')
    .leftJoin('cardRequests as r', join =>
      join
        .onRef('r.shopId', '=', 'p.shopId')
        .onRef('r.paymentId', '=', 'p.id')
        // A payment whose method was corrected has left its device.
        .onRef('r.deviceId', '=', 'p.deviceId'),
    )
    .leftJoin('cardDevices as d', join =>
      join.onRef('d.shopId', '=', 'p.shopId').onRef('d.id', '=', 'p.deviceId'),
    )
    .select([
      'p.id',
      'p.saleId',
      'p.kind',
      'p.method',
      'p.amount',
      'p.status',
      'p.providerRef',
      'p.deviceId',
      'p.confirmedBy',
      'p.deviceCheck',
      'd.name',
      'r.feePercent',
      'r.feeFixed',
    ])
    // “Type the amount on it instead” follows an attempt that named the device.
    .select(eb =>
      eb
        .case()
        .when('p.deviceId', 'is', null)
        .then(
          eb
            .selectFrom('payments as tried')
            .select('tried.deviceId')
            .whereRef('tried.shopId', '=', 'p.shopId')
            .whereRef('tried.saleId', '=', 'p.saleId')
            .whereRef('tried.method', '=', 'p.method')
            .where('tried.deviceId', 'is not', null)
            .orderBy('tried.createdAt', 'desc')
            .limit(1),
        )
        .end()
        .as('triedDeviceId'),
    )
    .select(({ fn }) => fn.coalesce('p.paidAt', 'p.createdAt').as('at'))
    .where('p.shopId', '=', shop.id)
    .where('p.day', '=', day)
    .where('p.method', 'in', cardOption.options)
    .where('p.status', 'in', ['paid', 'open', 'unknown'])
    .where('p.voided', '=', 0)
    .where('p.neverCame', '=', 0)
    .orderBy('at')
    .execute();

  return rows.map(row => {
    const method = cardOption.parse(row.method);
    const amount = row.kind === 'payment' ? row.amount : -row.amount;
    const paid = row.status === 'paid';
    const { feePercent, feeFixed, at } = row;
    const fee =
      feePercent === null || feeFixed === null
        ? usualFee({ method, at, deviceId: row.deviceId ?? row.triedDeviceId })
        : { feePercent, feeFixed };
    return {
      id: row.id,
      saleId: row.saleId,
      day,
      time: shopTime(row.at, shop.timeZone),
      amount,
      reference: row.providerRef ?? '',
      method,
      deviceId: row.deviceId,
      deviceName:
        row.name ?? cardOptionName(translatorFor(shop.language), method),
      paid,
      fee: paid ? feeOn(amount, fee) : 0,
      mark: markOf(row),
    };
  });
}

/** A day at a time, so that a busy month never holds up a till. */
export async function entriesOfDays(
  db: Db,
  shop: Shop,
  { from, to }: DayRange,
): Promise<CardEntry[]> {
  const fees = await usualFees(db, shop.id);
  const days: CardEntry[][] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    days.push(await entriesOfDay(db, shop, day, fees));
    await letOthersRun();
  }
  return days.flat();
}
