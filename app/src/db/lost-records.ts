import { createConsignor } from '@consign/domain/consignors/routes';
import type { Consignor } from '@consign/domain/consignors/schemas';
import { createHold } from '@consign/domain/holds/routes';
import type { Hold } from '@consign/domain/holds/schemas';
import { changedFields } from '@consign/domain/items/drafts';
import type { Item } from '@consign/domain/items/schemas';
import type { Lot } from '@consign/domain/lots/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { entryLine } from '@consign/domain/police-register/lines';
import {
  correction,
  type RegisterContent,
  type RegisterLine,
} from '@consign/domain/police-register/schemas';
import { isBorrowed } from '@consign/domain/pop-ups/rules';
import { createPromotion } from '@consign/domain/promotions/routes';
import type { Promotion } from '@consign/domain/promotions/schemas';
import { writeLabels } from '@consign/domain/sync/reasons';

import { prepare } from '../api/request';

import { storeClashes } from './clashes';
import { selectRecords, type Sql } from './database';
import * as writes from './item-writes';
import { getItems } from './items';
import { readMeta } from './meta';
import { enqueue, type NewWrite } from './outbox';
import type { Replica } from './replica';

// After a new download, what was set aside and did not come back was lost by the server.

/** A piece as the device held it, and as the server now has it, if at all. */
interface Pair {
  held: Item;
  server: Item | null;
}

const missing = <T>(tx: Sql, kind: string, table: string) =>
  selectRecords<T>(
    tx,
    `SELECT data FROM set_aside WHERE kind = ? AND id NOT IN (SELECT id FROM ${table})
     ORDER BY data ->> 'seq', rowid`,
    [kind],
  );

/** A piece that is on its way in the outbox is left out. */
const differingPieces = (tx: Sql, lostSince: string) =>
  selectRecords<Pair>(
    tx,
    `SELECT json_object('held', json(held), 'server', json(server)) AS data FROM (
       SELECT aside.data AS held, iif(copy.id IS NULL, items.data, copy.data) AS server
       FROM set_aside AS aside LEFT JOIN items USING (id)
       LEFT JOIN server_items AS copy ON copy.id = aside.id
       WHERE kind = 'item' AND NOT EXISTS
         (SELECT 1 FROM outbox_items WHERE item_id = aside.id AND added IS NOT NULL))
     WHERE server IS NULL OR server <> held AND (
       held ->> 'updatedAt' > min(server ->> 'updatedAt', ?)
       OR held ->> 'status' = 'sold' AND held ->> 'saleId' IS NOT server ->> 'saleId')
     ORDER BY held ->> 'createdAt'`,
    [lostSince],
  );

const unnumbered = ({
  seq,
  hash,
  shopId,
  ...line
}: RegisterLine): RegisterContent => line;

async function photoWrites(tx: Sql, pairs: Pair[]) {
  const ids = pairs.flatMap(({ held, server }) =>
    held.photos.filter(id => !server?.photos.includes(id)),
  );
  const offers: NewWrite[] = [];
  for (const id of new Set(ids)) {
    const files = await tx.all<{
      size: string;
      bytes: ArrayBuffer;
      descriptor: string;
    }>(
      'SELECT size, bytes, descriptor FROM photo_files JOIN photos USING (id) WHERE id = ?',
      [id],
    );
    const [small, large] = ['small', 'large'].map(size =>
      files.find(file => file.size === size),
    );
    if (!small) continue;
    offers.push(
      ...writes.photoWrites(id, small.descriptor, {
        small: new Uint8Array(small.bytes),
        large: large && new Uint8Array(large.bytes),
      }),
    );
  }
  return offers;
}

function entryWrites(entered: writes.Entered[], lots: Lot[]) {
  const inLostLot = (lot: Lot) =>
    entered.filter(({ item }) => item.lotId === lot.id);
  const lotWrites = lots.flatMap(lot => {
    const pieces = inLostLot(lot);
    const items = pieces.map(({ item, line }) => writes.entryDraft(item, line));
    const { description, purchasePrice, ...entry } = items[0]?.entry ?? {};
    const totalCost = sum(items.map(item => item.purchasePrice ?? 0));
    const draft = {
      ...lot,
      totalCost,
      splitMode: 'manual' as const,
      entry,
      items,
    };
    return pieces.length > 0 ? [writes.lotWrite(draft, lot, pieces)] : [];
  });
  const alone = entered.filter(
    ({ item }) => !lots.some(lot => lot.id === item.lotId),
  );
  return [
    ...lotWrites,
    ...alone.map(piece =>
      writes.addWrite(
        {
          ...writes.entryDraft(piece.item, piece.line),
          lotId: piece.item.lotId,
        },
        piece,
      ),
    ),
  ];
}

async function laterWrites(
  tx: Sql,
  pairs: Pair[],
  lostSince: string,
  newId: () => string,
) {
  const edits: NewWrite[] = [];
  const moves: NewWrite[] = [];
  for (const { held, server } of pairs) {
    const changedSince = server && server.updatedAt >= held.updatedAt;
    if (changedSince && held.updatedAt <= lostSince) continue;
    const edit = changedFields(server ?? held, held);
    if (changedSince) {
      // Either value may be the newer one, so a person chooses.
      const {
        ownership,
        labelPrintedPrice,
        labelPrintedSize,
        photos,
        ...fields
      } = edit;
      const lostPhotos = photos?.filter(id => !server.photos.includes(id));
      await storeClashes(tx, [
        {
          itemId: held.id,
          fields: lostPhotos?.length
            ? { ...fields, photos: lostPhotos }
            : fields,
        },
      ]);
    } else if (server && Object.keys(edit).length > 0) {
      edits.push(writes.editWrite(held, edit, server, newId()));
    }
    if (held.status === server?.status) continue;
    if (held.status === 'returned') moves.push(writes.giveBackWrite(held));
    const putBack =
      held.status === 'in_stock' && server?.status === 'written_off';
    if (held.status === 'written_off' || putBack)
      moves.push(writes.writeOffWrite(held, newId()));
    if (!held.mergedIntoId) continue;
    const kept =
      pairs.find(pair => pair.held.id === held.mergedIntoId)?.held ??
      (await getItems(tx, [held.mergedIntoId]))[0];
    // Ahead of the others, which may take the kept piece out of stock.
    if (kept) moves.unshift(writes.mergeWrite([kept, held], {}, newId()));
  }
  return [...edits, ...moves];
}

/** A hold comes back without its deposits, which are sales: its label names them. */
async function counterWrites(tx: Sql): Promise<NewWrite[]> {
  const promotions = await missing<Promotion>(tx, 'promotion', 'promotions');
  const holds = await missing<Hold>(tx, 'hold', 'holds');
  return [
    ...promotions
      .filter(promotion => !promotion.stoppedOn)
      .map(body => ({
        label: writeLabels.addPromotion({ name: body.name }),
        request: prepare(createPromotion, { body }),
      })),
    ...holds
      .filter(hold => hold.status === 'open')
      .map(body => ({
        label: writeLabels.addHold({
          name: body.name,
          deposited: body.deposited,
        }),
        request: prepare(createHold, { body }),
      })),
  ];
}

/** Puts what only this device holds into the outbox, for a person to send or discard. */
export async function offerLostRecords(
  tx: Sql,
  { newId, userId }: Replica,
  now: string,
): Promise<void> {
  if (!(await tx.first('SELECT 1 FROM set_aside LIMIT 1'))) return;
  const lostSince = (await readMeta(tx, 'lostSince')) ?? now;
  const all = await differingPieces(tx, lostSince);
  for (const { held, server } of all) {
    if (
      held.status === 'sold' &&
      held.saleId &&
      held.saleId !== server?.saleId
    ) {
      await tx.run('INSERT OR REPLACE INTO lost_sales VALUES (?, ?)', [
        held.id,
        JSON.stringify(held),
      ]);
    }
  }
  // A borrowed piece is its lender's to enter.
  const pairs = all.filter(({ held }) => !isBorrowed(held));
  const lines = (await missing<RegisterLine>(tx, 'line', 'register_lines')).map(
    unnumbered,
  );
  const linesById = new Map(lines.map(line => [line.id, line]));
  const entered = pairs.flatMap(({ held: item, server }) =>
    server
      ? []
      : [
          {
            item,
            line:
              linesById.get(item.id) ??
              entryLine(item, { enteredAt: item.createdAt }),
          },
        ],
  );
  const consignors = await missing<Consignor>(tx, 'consignor', 'consignors');

  const offers = [
    ...consignors.map(consignor => ({
      label: writeLabels.addConsignor({ name: consignor.name }),
      request: prepare(createConsignor, { body: consignor }),
    })),
    ...(await photoWrites(tx, pairs)),
    ...entryWrites(entered, await missing<Lot>(tx, 'lot', 'lots')),
    ...lines
      .filter(line => line.correctsId)
      .map(line => writes.correctionWrite(correction.parse(line), line)),
    ...(await laterWrites(tx, pairs, lostSince, newId)),
    ...(await counterWrites(tx)),
  ];
  await enqueue(tx, offers, { now, userId: userId(), offered: true });
  await tx.run('DELETE FROM set_aside');
  await tx.run("DELETE FROM meta WHERE name = 'lostSince'");
}

/** A piece that is sold again stays listed: the till may have taken it for one with the same barcode. */
export const listLostSales = (
  db: Sql,
): Promise<(Item & { soldAgainAt: string | null })[]> =>
  selectRecords(
    db,
    `SELECT json_set(lost.data, '$.soldAgainAt', items.data ->> 'soldAt') AS data
     FROM lost_sales AS lost LEFT JOIN items ON id = item_id AND status = 'sold'
       AND items.data ->> 'soldAt' > lost.data ->> 'soldAt'
     ORDER BY lost.data ->> 'soldAt'`,
  );
