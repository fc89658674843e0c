import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

interface Fee {
  feePercent: number;
  feeFixed: number;
}

/** Keeps a fee that is being replaced, for the payments that were typed in while it held. */
export async function keepPastFee(
  { db, shopId, now }: ShopWrite,
  { id, feePercent, feeFixed }: Fee & { id: string },
): Promise<void> {
  await db
    .insertInto('pastCardFees')
    .values({ shopId, deviceId: id, endedAt: now, feePercent, feeFixed })
    .onConflict(clash => clash.doNothing())
    .execute();
}

export type FeeFinder = (payment: {
  method: string;
  at: string;
  deviceId: string | null;
}) => Fee;

/**
 * The fee of a payment that was not put to a device: one typed in, made before
 * its device was added, or whose method was corrected. It went through the
 * shop's device of that kind all the same. Of several, the first added is taken.
 */
export async function usualFees(db: Db, shopId: string): Promise<FeeFinder> {
  const devices = await db
    .selectFrom('cardDevices')
    .select(['id', 'method', 'feePercent', 'feeFixed', 'removedAt'])
    .where('shopId', '=', shopId)
    .orderBy('createdAt')
    .execute();
  const past = await db
    .selectFrom('pastCardFees')
    .selectAll()
    .where('shopId', '=', shopId)
    .orderBy('endedAt')
    .execute();
  return ({ method, at, deviceId }) => {
    const device =
      devices.find(each => each.id === deviceId) ??
      devices.find(
        each => each.method === method && (each.removedAt ?? at) >= at,
      );
    return (
      past.find(fee => fee.deviceId === device?.id && fee.endedAt > at) ??
      device ?? { feePercent: 0, feeFixed: 0 }
    );
  };
}
