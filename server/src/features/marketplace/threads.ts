import { randomUUID } from 'node:crypto';

import { notFound } from '@consign/domain/api/refusal';
import { marketplaceReasons } from '@consign/domain/marketplace/reasons';
import type {
  Message,
  Offer,
  Thread,
} from '@consign/domain/marketplace/schemas';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { RemoteThread } from '../../outside/marketplace/marketplace';

import type { ThreadRow } from './tables';

/** Older messages stay on the marketplace. */
const MESSAGES_KEPT = 200;

export const toThread = ({
  id,
  sellerName,
  subject,
  offerPrice,
  offerStatus,
  messages,
  updatedAt,
}: ThreadRow): Thread => ({
  id,
  sellerName,
  subject,
  offer:
    offerPrice !== null && offerStatus
      ? { price: offerPrice, status: offerStatus }
      : null,
  messages: JSON.parse(messages) as Message[],
  updatedAt,
});

const selectThreads = (db: Db, shopId: string) =>
  db.selectFrom('marketplaceThreads').selectAll().where('shopId', '=', shopId);

export async function readThreads(db: Db, shopId: string): Promise<Thread[]> {
  const rows = await selectThreads(db, shopId)
    .orderBy('updatedAt', 'desc')
    .limit(200)
    .execute();
  return rows.map(toThread);
}

export async function readThreadRow(
  db: Db,
  shopId: string,
  id: string,
): Promise<ThreadRow> {
  const row = await findRow(db, 'marketplaceThreads', shopId, id);
  if (!row) throw notFound(marketplaceReasons.threadNotFound());
  return row;
}

/** Saves a thread with these messages added, each once, and its offer if given. */
export async function saveThread(
  { db }: ShopWrite,
  row: ThreadRow,
  added: Message[],
  offer?: Offer | null,
): Promise<Thread> {
  const before = toThread(row).messages;
  const fresh = added.filter(
    message => !before.some(({ id }) => id === message.id),
  );
  const messages = [...before, ...fresh]
    .sort((a, b) => a.sentAt.localeCompare(b.sentAt))
    .slice(-MESSAGES_KEPT);
  const changes = {
    messages: JSON.stringify(messages),
    updatedAt: messages.at(-1)?.sentAt ?? row.updatedAt,
    ...(offer && { offerPrice: offer.price, offerStatus: offer.status }),
  };
  await db
    .insertInto('marketplaceThreads')
    .values({ ...row, ...changes })
    .onConflict(clash => clash.columns(['shopId', 'id']).doUpdateSet(changes))
    .execute();
  return toThread({ ...row, ...changes });
}

export async function importThreads(
  write: ShopWrite,
  threads: RemoteThread[],
): Promise<void> {
  const { db, shopId, now } = write;
  const saved = new Map(
    (await selectThreads(db, shopId).execute()).map(row => [
      row.externalId,
      row,
    ]),
  );
  for (const { offer, messages, ...thread } of threads) {
    const row = saved.get(thread.externalId) ?? {
      ...thread,
      shopId,
      id: randomUUID(),
      offerPrice: null,
      offerStatus: null,
      messages: '[]',
      updatedAt: now,
    };
    // The marketplace may lag behind our answer, which must not reopen the offer.
    const answered = offer?.status === 'open' && offer.price === row.offerPrice;
    await saveThread(write, row, messages, answered ? null : offer);
  }
}
