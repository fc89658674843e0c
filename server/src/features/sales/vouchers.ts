import { conflict } from '@consign/domain/api/refusal';
import { holdsReasons } from '@consign/domain/holds/reasons';
import { checkDeposit } from '@consign/domain/holds/rules';
import { sum } from '@consign/domain/money/arithmetic';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { SaleRecord, Voucher } from '@consign/domain/sales/schemas';

import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { issueCreditNote, moveCreditNote } from './credit-notes';
import { readHold } from './holds/read-holds';
import { updateHold } from './holds/store';
import type { VoucherRow } from './tables';

type WithVouchers = Pick<SaleRecord, 'id' | 'vouchers'>;

const holdIdsOf = (vouchers: readonly Voucher[]) => [
  ...new Set(vouchers.flatMap(voucher => voucher.holdId ?? [])),
];

/** Each sale's vouchers, with what is left on them now. */
export async function readVouchers(
  db: Db,
  shopId: string,
  saleIds: readonly string[],
): Promise<Map<string, Voucher[]>> {
  const bySale = new Map<string, Voucher[]>(saleIds.map(id => [id, []]));
  if (saleIds.length === 0) return bySale;
  const rows = await db
    .selectFrom('vouchers as v')
    .leftJoin('creditNotes as n', join =>
      join.onRef('n.shopId', '=', 'v.shopId').onRef('n.code', '=', 'v.code'),
    )
    .select(['v.saleId', 'v.id', 'v.amount', 'v.holdId', 'v.code', 'n.balance'])
    .where('v.shopId', '=', shopId)
    .where('v.saleId', 'in', saleIds)
    .orderBy('v.position')
    .execute();
  for (const { saleId, balance, ...voucher } of rows) {
    bySale.get(saleId)?.push({ ...voucher, balance: balance ?? 0 });
  }
  return bySale;
}

/** The largest total among the holds that a sale takes deposits on, for the cash limit. */
export async function largestHoldTotal(
  { db, shopId }: ShopWrite,
  { vouchers }: WithVouchers,
): Promise<number> {
  let largest = 0;
  for (const holdId of holdIdsOf(vouchers)) {
    largest = Math.max(largest, (await readHold(db, shopId, holdId)).total);
  }
  return largest;
}

/** Saves a new sale's vouchers, which are worth nothing until it is paid. */
export async function reserveVouchers(
  { db, shopId }: ShopWrite,
  { id: saleId, vouchers, holdId: collected }: SaleRecord,
): Promise<void> {
  for (const holdId of holdIdsOf(vouchers)) {
    if (holdId === collected) {
      throw conflict('payment_in_progress', holdsReasons.beingPaid());
    }
    const beingPaid = await db
      .selectFrom('vouchers')
      .select('amount')
      .where('shopId', '=', shopId)
      .where('holdId', '=', holdId)
      .where('state', '=', 'pending')
      .execute();
    const own = vouchers.filter(voucher => voucher.holdId === holdId);
    checkDeposit(
      await readHold(db, shopId, holdId),
      sum(own.map(voucher => voucher.amount)),
      sum(beingPaid.map(voucher => voucher.amount)),
    );
  }
  const rows = vouchers.map(({ id, amount, holdId }, position): VoucherRow => ({
    shopId,
    id,
    saleId,
    position,
    holdId,
    amount,
    state: 'pending',
    code: null,
  }));
  const added = await insertRows(db, 'vouchers', rows, { skipKnown: true });
  if (added < rows.length) throw conflict('id_taken', salesReasons.idTaken());
}

async function setState(
  write: ShopWrite,
  { id, holdId }: Voucher,
  changes: Partial<VoucherRow>,
) {
  await updateRows(write.db, 'vouchers', { shopId: write.shopId, id }, changes);
  if (holdId) await updateHold(write, holdId);
}

/** Turns a paid sale's vouchers into credit notes. */
export async function issueVouchers(
  write: ShopWrite,
  { id: saleId, vouchers }: WithVouchers,
): Promise<void> {
  for (const voucher of vouchers) {
    const { id: sourceId, amount } = voucher;
    const move = { kind: 'sold' as const, sourceId, saleId, amount };
    const code = await issueCreditNote(write, move);
    await setState(write, voucher, { state: 'issued', code });
  }
}

/** For vouchers that were refunded, voided or never paid. */
export async function cancelVouchers(
  write: ShopWrite,
  { id: saleId, vouchers }: WithVouchers,
): Promise<void> {
  for (const voucher of vouchers) {
    const { id: sourceId, code } = voucher;
    if (code) {
      const move = { sourceId, saleId, code, amount: -voucher.amount };
      await moveCreditNote(write, { kind: 'cancelled', ...move });
    }
    await setState(write, voucher, { state: 'cancelled' });
  }
}
