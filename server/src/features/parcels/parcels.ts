import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import { applyNotice } from '@consign/domain/parcels/read-notice';
import { parcelsReasons } from '@consign/domain/parcels/reasons';
import type {
  Parcel,
  ParcelNotice,
  ParcelStatus,
} from '@consign/domain/parcels/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

const columns = [
  'id',
  'carrier',
  'tracking',
  'status',
  'pickupPoint',
  'updatedAt',
] as const;

export const readParcels = (db: Db, shopId: string): Promise<Parcel[]> =>
  db
    .selectFrom('parcels')
    .select(columns)
    .where('shopId', '=', shopId)
    .orderBy(
      sql`case status when 'ready' then 0 when 'in_transit' then 1 when 'returned' then 2 else 3 end`,
    )
    .orderBy('updatedAt', 'desc')
    .limit(200)
    .execute();

export async function saveNotices(
  { db, shopId }: ShopWrite,
  notices: ParcelNotice[],
): Promise<void> {
  if (notices.length === 0) return;
  const known = await db
    .selectFrom('parcels')
    .select(columns)
    .where('shopId', '=', shopId)
    .where(
      'tracking',
      'in',
      notices.map(notice => notice.tracking),
    )
    .execute();
  const parcels = new Map(known.map(parcel => [parcel.tracking, parcel]));
  for (const notice of notices) {
    const parcel = parcels.get(notice.tracking);
    parcels.set(
      notice.tracking,
      parcel ? applyNotice(parcel, notice) : { ...notice, id: randomUUID() },
    );
  }
  await db
    .insertInto('parcels')
    .values([...parcels.values()].map(parcel => ({ ...parcel, shopId })))
    .onConflict(clash =>
      clash.columns(['shopId', 'id']).doUpdateSet(eb => ({
        status: eb.ref('excluded.status'),
        pickupPoint: eb.ref('excluded.pickupPoint'),
        updatedAt: eb.ref('excluded.updatedAt'),
      })),
    )
    .execute();
}

export async function setParcelStatus(
  { db, shopId, now }: ShopWrite,
  id: string,
  status: ParcelStatus,
): Promise<Parcel> {
  const parcel = await db
    .updateTable('parcels')
    .set({ status, updatedAt: now })
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .returning(columns)
    .executeTakeFirst();
  if (!parcel) throw notFound(parcelsReasons.notFound());
  return parcel;
}
