import {
  blankFields,
  editFromBase,
} from '@consign/domain/items/concurrent-edits';
import { editItem, fieldsOf } from '@consign/domain/items/drafts';
import {
  mergeableFields,
  mergePair,
  mergeProblem,
  type MergeRequest,
} from '@consign/domain/items/merge';
import type {
  Clash,
  Item,
  ItemDraft,
  ItemFields,
} from '@consign/domain/items/schemas';

import { findRow } from '../../db/find-row';
import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { completeEntry } from '../police-register/lines';

import { readItem } from './rows';
import { updateItem } from './store';

type Fields = Partial<ItemFields>;

/** Sent again, an edit gets its first answer, and undoes nothing done since. */
export async function applyOnce(
  write: ShopWrite,
  id: string | undefined,
  apply: () => Promise<Clash[]>,
): Promise<Clash[]> {
  if (!id) return apply();
  const { db, shopId } = write;
  const known = await findRow(db, 'itemEdits', shopId, id);
  if (known) return JSON.parse(known.clashes) as Clash[];
  const clashes = await apply();
  await insertRows(db, 'itemEdits', [
    { shopId, id, clashes: JSON.stringify(clashes) },
  ]);
  return clashes;
}

/** An edit to a record that was merged away meanwhile goes to the one that was kept. */
async function saveEdit(
  write: ShopWrite,
  id: string,
  edit: Fields,
  base: Fields,
): Promise<Clash[]> {
  let before = await readItem(write.db, write.shopId, id);
  while (before.mergedIntoId) {
    before = await readItem(write.db, write.shopId, before.mergedIntoId);
  }
  const { item, clashed } = editFromBase(before, edit, base, write.now);
  await updateItem(write, before, item);
  return Object.keys(clashed).length > 0
    ? [{ itemId: item.id, fields: clashed }]
    : [];
}

/** Two devices checked in one order: the second fills the first's gaps, and its label scans too. */
async function saveSecondEntry(write: ShopWrite, draft: ItemDraft) {
  const clashes = await saveEdit(write, draft.id, fieldsOf(draft), blankFields);
  const item = await readItem(write.db, write.shopId, draft.id);
  if (!item.code)
    await updateItem(
      write,
      item,
      editItem(item, { code: draft.sku }, write.now),
    );
  await completeEntry(write, draft.id, draft.entry ?? {});
  return clashes;
}

/** Applies a draft to a piece that exists. */
export async function saveDraft(
  write: ShopWrite,
  draft: ItemDraft,
  item: Item,
): Promise<Clash[]> {
  const { id, sku, base, editId, entry } = draft;
  // A draft dated by a device is a creation, which must not undo the edits made since.
  if (entry?.enteredAt) {
    if (!sku || sku === item.sku) return [];
    return applyOnce(write, `${id} ${sku}`, () =>
      saveSecondEntry(write, draft),
    );
  }
  if (base) {
    return applyOnce(write, editId, async () => {
      if (entry) await completeEntry(write, id, entry);
      return saveEdit(write, id, fieldsOf(draft), base);
    });
  }
  await updateItem(write, item, editItem(item, draft, write.now));
  return [];
}

export async function saveMerge(
  write: ShopWrite,
  keptId: string,
  { otherId, fields, base }: MergeRequest,
): Promise<Clash[]> {
  const read = (id: string) => readItem(write.db, write.shopId, id);
  const other = await read(otherId);
  const merged = other.mergedIntoId === keptId;
  const problem = !merged && mergeProblem(await read(keptId), other);
  if (problem) throw problem;

  const clashes: Clash[] = [];
  if (base) clashes.push(...(await saveEdit(write, keptId, fields, base.kept)));
  if (base && !merged) {
    // What was changed on the other record meanwhile must not go away with it.
    clashes.push(
      ...(await saveEdit(
        write,
        keptId,
        mergeableFields.parse(other),
        base.other,
      )),
    );
  }
  const kept = await read(keptId);
  const after = mergePair(kept, other, base ? {} : fields, write.now);
  await updateItem(write, kept, after[0], other);
  await updateItem(write, other, after[1]);
  return clashes;
}
