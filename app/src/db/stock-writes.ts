import { notFound } from '@consign/domain/api/refusal';
import type { Consignor } from '@consign/domain/consignors/schemas';
import { editFromBase } from '@consign/domain/items/concurrent-edits';
import {
  changedFields,
  editItem,
  fieldsOf,
  newItem,
} from '@consign/domain/items/drafts';
import { giveBack } from '@consign/domain/items/give-back';
import { mergePair, type MergeRequest } from '@consign/domain/items/merge';
import { itemsReasons } from '@consign/domain/items/reasons';
import {
  type Item,
  type ItemDraft,
  itemDraft,
  type WriteOffReason,
} from '@consign/domain/items/schemas';
import { writeOff } from '@consign/domain/items/write-off';
import {
  type Lot,
  type LotDraft,
  lotDraft,
} from '@consign/domain/lots/schemas';
import { lotItemDrafts, newLot } from '@consign/domain/lots/split';
import {
  checkLimit,
  plans,
  uncountedStatuses,
} from '@consign/domain/plans/plans';
import {
  correctionLine,
  entryLine,
} from '@consign/domain/police-register/lines';
import { policeRegisterReasons } from '@consign/domain/police-register/reasons';
import type {
  Correction,
  RegisterContent,
} from '@consign/domain/police-register/schemas';

import { settleClashes } from './clashes';
import { commit } from './commit';
import { LIST, selectRecords, type Sql } from './database';
import {
  addWrite,
  correctionWrite,
  editWrite,
  giveBackWrite,
  lotWrite,
  mergeWrite,
  writeOffWrite,
} from './item-writes';
import { getItems } from './items';
import { readMeta } from './meta';
import type { NewWrite } from './outbox';
import type { Replica } from './replica';
import { claimDeviceNumber, takeSkus } from './skus';

// Each of these applies the domain's rule on the device, then queues the request
// by which the server applies the same rule.

async function checkRoomFor(tx: Sql, added: number) {
  const plan = await readMeta(tx, 'plan');
  if (added === 0 || !plan || plans[plan].item === Infinity) return;
  const held = await tx.first<{ count: number }>(
    `SELECT count(*) AS count FROM items WHERE status NOT IN ${LIST}`,
    [JSON.stringify(uncountedStatuses)],
  );
  checkLimit(plan, 'item', (held?.count ?? 0) + added);
}

async function requireItem(tx: Sql, id: string) {
  const [item] = await getItems(tx, [id]);
  if (!item) throw notFound(itemsReasons.notFound());
  return item;
}

/** A form gives the `base` that it was opened on. Otherwise, that is the piece as it is now. */
function editOf(before: Item, draft: ItemDraft, now: string) {
  const base = { ...fieldsOf(before), ...draft.base };
  const { labelPrintedPrice, labelPrintedSize } = draft;
  const edit = {
    ...changedFields(base, draft),
    ...fieldsOf({ labelPrintedPrice, labelPrintedSize }),
  };
  const after = draft.base
    ? editFromBase(before, edit, base, now).item
    : editItem(before, draft, now);
  return { base, edit, after };
}

/** Adds pieces, or changes the fields given of known ones. */
export async function saveItems(
  replica: Replica,
  input: readonly ItemDraft[],
  { ignoreLimit = false } = {},
): Promise<Item[]> {
  const drafts = input.map(draft => itemDraft.parse(draft));
  await claimDeviceNumber(replica);
  return commit(replica, async (tx, now) => {
    const held = await getItems(
      tx,
      drafts.map(draft => draft.id),
    );
    const items = new Map(held.map(item => [item.id, item]));
    const added = drafts.filter(draft => !items.has(draft.id)).length;
    if (!ignoreLimit) await checkRoomFor(tx, added);
    const nextSku = await takeSkus(tx, added);
    const consignors = await selectRecords<Consignor>(
      tx,
      `SELECT data FROM consignors WHERE id IN ${LIST}`,
      [JSON.stringify(drafts.map(draft => draft.consignorId))],
    );

    const anyClash = await tx.first('SELECT 1 FROM clashes LIMIT 1');

    const writes: NewWrite[] = [];
    const saved: Item[] = [];
    for (const draft of drafts) {
      const before = items.get(draft.id);
      let item: Item;
      if (before) {
        const { base, edit, after } = editOf(before, draft, now);
        item = after;
        const fields = Object.keys(edit);
        if (fields.length > 0)
          writes.push(
            editWrite(after, edit, base, replica.newId(), draft.entry),
          );
        if (anyClash) await settleClashes(tx, item.id, fields);
      } else {
        const sku = draft.sku ?? nextSku();
        item = newItem(draft, { shopId: replica.shopId, sku, now });
        const entry = { ...draft.entry, enteredAt: item.createdAt };
        const consignor = consignors.find(({ id }) => id === item.consignorId);
        const line = entryLine(item, entry, consignor);
        writes.push(
          addWrite({ ...draft, base: undefined, sku, entry }, { item, line }),
        );
      }
      items.set(item.id, item);
      saved.push(item);
    }
    return [writes, saved];
  });
}

export async function saveLot(replica: Replica, input: LotDraft): Promise<Lot> {
  const given = lotDraft.parse(input);
  await claimDeviceNumber(replica);
  return commit(replica, async (tx, now) => {
    const [known] = await selectRecords<Lot>(
      tx,
      'SELECT data FROM lots WHERE id = ?',
      [given.id],
    );
    if (known) return [[], known];
    await checkRoomFor(tx, given.items.length);
    const nextSku = await takeSkus(tx, given.items.length);
    const draft = {
      ...given,
      entry: { ...given.entry, enteredAt: now },
      items: given.items.map(item => ({ ...item, sku: item.sku ?? nextSku() })),
    };
    const entered = lotItemDrafts(draft).map(piece => {
      const item = newItem(piece, {
        shopId: replica.shopId,
        sku: piece.sku ?? '',
        now,
      });
      return { item, line: entryLine(item, piece.entry) };
    });
    const lot = newLot(draft, now);
    return [[lotWrite(draft, lot, entered)], lot];
  });
}

/** Gives the piece that is kept. */
export const saveMerge = (
  replica: Replica,
  keptId: string,
  merge: MergeRequest,
): Promise<Item> =>
  commit(replica, async (tx, now) => {
    const before = await requireItem(tx, keptId);
    const other = await requireItem(tx, merge.otherId);
    const [kept] = mergePair(before, other, merge.fields, now);
    const fields = changedFields(before, merge.fields);
    const write = mergeWrite([before, other], fields, replica.newId());
    const { labelPrintedPrice, labelPrintedSize } = kept;
    Object.assign(write.changed?.[keptId] ?? {}, {
      labelPrintedPrice,
      labelPrintedSize,
    });
    return [[write], kept];
  });

export const saveGiveBack = (replica: Replica, id: string): Promise<Item> =>
  commit(replica, async (tx, now) => {
    const item = giveBack(await requireItem(tx, id), now);
    return [[giveBackWrite(item)], item];
  });

/** With no reason, it puts a piece that was written off back in stock. */
export const saveWriteOff = (
  replica: Replica,
  id: string,
  reason: WriteOffReason | null,
): Promise<Item> =>
  commit(replica, async (tx, now) => {
    const before = await requireItem(tx, id);
    const item = writeOff(before, reason, now);
    if (item === before) return [[], item];
    if (!reason) await checkRoomFor(tx, 1);
    return [[writeOffWrite(item, replica.newId())], item];
  });

/** Gives the new lines. */
export const saveCorrections = (
  replica: Replica,
  fixes: readonly Correction[],
): Promise<RegisterContent[]> =>
  commit(replica, async (tx, now) => {
    const held = await selectRecords<RegisterContent>(
      tx,
      `SELECT data FROM register_lines WHERE id IN ${LIST}`,
      [JSON.stringify(fixes.map(fix => fix.correctsId))],
    );
    const writes = fixes.map(fix => {
      const corrected = held.find(line => line.id === fix.correctsId);
      if (!corrected) throw notFound(policeRegisterReasons.notFound());
      return correctionWrite(fix, correctionLine(corrected, fix, now));
    });
    return [writes, writes.flatMap(write => write.registerLines ?? [])];
  });
