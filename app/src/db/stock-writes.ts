import { notFound } from '@consign/domain/api/refusal';
import type { Consignor } from '@consign/domain/consignors/schemas';
import { changedFields, editItem, newItem } from '@consign/domain/items/drafts';
import { giveBack } from '@consign/domain/items/give-back';
import { mergePair, type MergeRequest } from '@consign/domain/items/merge';
import {
  giveBackItem,
  mergeItems,
  putItems,
} from '@consign/domain/items/routes';
import {
  type Item,
  type ItemDraft,
  itemDraft,
} from '@consign/domain/items/schemas';
import { createLot } from '@consign/domain/lots/routes';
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
import { correctRegisterLine } from '@consign/domain/police-register/routes';
import type {
  Correction,
  RegisterContent,
} from '@consign/domain/police-register/schemas';

import { prepare } from '../api/request';

import { LIST, selectRecords, type Sql } from './database';
import { getItems } from './items';
import { readMeta } from './meta';
import { enqueue, type NewWrite } from './outbox';
import type { Replica } from './replica';
import { claimDeviceNumber, takeSkus } from './skus';

// Each of these applies the domain's rule on the device, then queues the request
// by which the server applies the same rule.

/** Queues writes, together with whatever they read, in one transaction. */
export async function commit<T>(
  replica: Replica,
  work: (tx: Sql, now: string) => Promise<[writes: NewWrite[], result: T]>,
): Promise<T> {
  const result = await replica.db.transaction(async tx => {
    const now = replica.now();
    const [writes, value] = await work(tx, now);
    await enqueue(tx, writes, now);
    return value;
  });
  replica.changed.emit();
  return result;
}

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
  if (!item) throw notFound('piece');
  return item;
}

const toPut = (draft: ItemDraft) =>
  prepare(putItems, { body: { items: [draft] } });

function editWrite(before: Item, after: Item): NewWrite {
  const change = changedFields(before, after);
  return {
    label: `Edit ${after.title}`,
    request: toPut({ id: after.id, ...change }),
    changed: { [after.id]: { ...change, updatedAt: after.updatedAt } },
  };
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

    const writes: NewWrite[] = [];
    const saved = drafts.map(draft => {
      const before = items.get(draft.id);
      const item = before
        ? editItem(before, draft, now)
        : newItem(draft, {
            shopId: replica.shopId,
            sku: draft.sku ?? nextSku(),
            now,
          });
      if (!before) {
        const entry = { ...draft.entry, enteredAt: item.createdAt };
        const consignor = consignors.find(({ id }) => id === item.consignorId);
        writes.push({
          label: `Add ${item.title}`,
          request: toPut({ ...draft, sku: item.sku, entry }),
          added: [item],
          registerLines: [entryLine(item, entry, consignor)],
        });
      } else if (item !== before) writes.push(editWrite(before, item));
      items.set(item.id, item);
      return item;
    });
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
    const write = {
      label: `Add the lot from ${lot.supplier}`,
      request: prepare(createLot, { body: draft }),
      added: entered.map(({ item }) => item),
      registerLines: entered.map(({ line }) => line),
      lots: [lot],
    };
    return [[write], lot];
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
    const fields = changedFields(before, kept);
    const write: NewWrite = {
      label: `Merge ${other.title} into ${kept.title}`,
      request: prepare(mergeItems, {
        params: { id: keptId },
        body: { otherId: other.id, fields },
      }),
      changed: {
        [kept.id]: fields,
        [other.id]: { status: 'merged', mergedIntoId: kept.id },
      },
    };
    return [[write], kept];
  });

export const saveGiveBack = (replica: Replica, id: string): Promise<Item> =>
  commit(replica, async (tx, now) => {
    const item = giveBack(await requireItem(tx, id), now);
    const write = {
      label: `Give back ${item.title}`,
      request: prepare(giveBackItem, { params: { id } }),
      changed: { [id]: { status: item.status } },
    };
    return [[write], item];
  });

export const saveCorrection = (
  replica: Replica,
  fix: Correction,
): Promise<RegisterContent> =>
  commit(replica, async (tx, now) => {
    const [corrected] = await selectRecords<RegisterContent>(
      tx,
      'SELECT data FROM register_lines WHERE id = ?',
      [fix.correctsId],
    );
    if (!corrected) throw notFound('register line');
    const line = correctionLine(corrected, fix, now);
    const write = {
      label: `Correct the register line of ${line.description}`,
      request: prepare(correctRegisterLine, {
        body: { ...fix, enteredAt: line.enteredAt },
      }),
      changed: { [line.itemId]: {} },
      registerLines: [line],
    };
    return [[write], line];
  });
