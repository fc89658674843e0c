import { conflict, notFound } from '@consign/domain/api/refusal';
import type {
  ConsignorChanges,
  NewConsignor,
} from '@consign/domain/consignors/routes';
import {
  blankContact,
  type Consignor,
} from '@consign/domain/consignors/schemas';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { ConsignorRow } from './tables';

/** The consignor as staff and devices may see it: without its IBAN. */
export const toConsignor = (row: ConsignorRow): Consignor => ({
  id: row.id,
  name: row.name,
  email: row.email,
  phone: row.phone,
  address: row.address,
  documentType: row.documentType,
  documentNumber: row.documentNumber,
  documentDate: row.documentDate,
  documentIssuer: row.documentIssuer,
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
  if (!row) throw notFound('consignor');
  return row;
}

/** With a known id, it changes nothing and gives the consignor as it is. */
export async function createConsignor(
  write: ShopWrite,
  fields: NewConsignor,
): Promise<ConsignorRow> {
  const known = await findRow(write.db, 'consignors', write.shopId, fields.id);
  if (known) return known;
  const row: ConsignorRow = {
    ...blankContact,
    iban: null,
    ...fields,
    shopId: write.shopId,
    contractId: null,
    contractMailId: null,
    contractSignedAt: null,
    createdAt: write.now,
    version: write.nextVersion(),
  };
  await write.db.insertInto('consignors').values(row).execute();
  return row;
}

export async function changeConsignor(
  write: ShopWrite,
  id: string,
  changes: ConsignorChanges &
    Partial<
      Pick<ConsignorRow, 'contractId' | 'contractMailId' | 'contractSignedAt'>
    >,
): Promise<ConsignorRow> {
  const row = await write.db
    .updateTable('consignors')
    .set({ ...changes, version: write.nextVersion() })
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound('consignor');
  return row;
}

/** Where to e-mail a consignor. */
export function addressOf(consignor: ConsignorRow): string {
  if (consignor.email) return consignor.email;
  throw conflict(
    'no_email',
    'Add an e-mail address to this consignor’s record first.',
  );
}
