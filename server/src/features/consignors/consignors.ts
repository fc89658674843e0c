import { conflict, notFound } from '@consign/domain/api/refusal';
import { consignorsReasons } from '@consign/domain/consignors/reasons';
import type {
  ConsignorChanges,
  NewConsignor,
} from '@consign/domain/consignors/routes';
import { usualCommission } from '@consign/domain/consignors/rules';
import {
  blankContact,
  type Consignor,
} from '@consign/domain/consignors/schemas';

import { batches } from '../../db/batches';
import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { ConsignorRow } from './tables';

/** The consignor as staff and devices may see it: without its IBAN. */
export const toConsignor = (row: ConsignorRow): Consignor => ({
  id: row.id,
  number: row.number,
  name: row.name,
  email: row.email,
  phone: row.phone,
  address: row.address,
  documentType: row.documentType,
  documentNumber: row.documentNumber,
  documentDate: row.documentDate,
  documentIssuer: row.documentIssuer,
  capacity: row.capacity,
  company: row.company,
  companyAddress: row.companyAddress,
  commissionPct: row.commissionPct,
  contractSignedAt: row.contractSignedAt,
  createdAt: row.createdAt,
});

export async function readConsignor(
  db: Db,
  shopId: string,
  id: string,
): Promise<ConsignorRow> {
  const row = await findRow(db, 'consignors', shopId, id);
  if (!row) throw notFound(consignorsReasons.notFound());
  return row;
}

const numbersInUse = ({ db, shopId }: ShopWrite) =>
  db
    .selectFrom('consignors')
    .select(['id', 'number'])
    .where('shopId', '=', shopId);

const numberTaken = (number: string) =>
  conflict('number_taken', consignorsReasons.numberTaken({ number }));

/** Adds those whose ids are new. One that has no number gets the next after the shop's highest. */
export async function createConsignors(
  write: ShopWrite,
  people: readonly NewConsignor[],
): Promise<void> {
  const known = await numbersInUse(write).execute();
  const ids = new Set(known.map(({ id }) => id));
  const added = people.filter(({ id }) => !ids.has(id));
  const numbers = new Set<string>();
  let highest = write.shop.numberFloor;
  for (const { number } of [...known, ...added]) {
    if (number === undefined) continue;
    if (numbers.has(number)) throw numberTaken(number);
    numbers.add(number);
    if (/^\d{1,15}$/.test(number)) highest = Math.max(highest, Number(number));
  }
  function nextNumber() {
    while (numbers.has(String(++highest)));
    return String(highest);
  }
  const rows = added.map((fields): ConsignorRow => ({
    ...blankContact,
    iban: null,
    ...fields,
    number: fields.number ?? nextNumber(),
    shopId: write.shopId,
    contractId: null,
    contractMailId: null,
    contractSignedAt: null,
    createdAt: write.now,
    version: write.nextVersion(),
  }));
  for (const batch of batches(rows))
    await write.db.insertInto('consignors').values(batch).execute();
}

/** With a known id, it changes nothing and gives the consignor as it is. */
export async function createConsignor(
  write: ShopWrite,
  fields: NewConsignor,
): Promise<ConsignorRow> {
  await createConsignors(write, [fields]);
  return readConsignor(write.db, write.shopId, fields.id);
}

export const readUsualCommission = async (
  db: Db,
  shopId: string,
): Promise<number> =>
  usualCommission(
    await db
      .selectFrom('consignors')
      .select('commissionPct')
      .where('shopId', '=', shopId)
      .execute(),
  );

export async function changeConsignor(
  write: ShopWrite,
  id: string,
  changes: ConsignorChanges &
    Partial<
      Pick<ConsignorRow, 'contractId' | 'contractMailId' | 'contractSignedAt'>
    >,
): Promise<ConsignorRow> {
  const { number } = changes;
  const holder =
    number &&
    (await numbersInUse(write).where('number', '=', number).executeTakeFirst());
  if (holder && holder.id !== id) throw numberTaken(holder.number);
  const row = await write.db
    .updateTable('consignors')
    .set({ ...changes, version: write.nextVersion() })
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound(consignorsReasons.notFound());
  return row;
}

/** Where to e-mail a consignor. */
export function addressOf(consignor: ConsignorRow): string {
  if (consignor.email) return consignor.email;
  throw conflict('no_email', consignorsReasons.noEmail());
}
