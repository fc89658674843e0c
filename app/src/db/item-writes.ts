import { fieldsOf } from '@consign/domain/items/drafts';
import {
  mergeableFields,
  type MergeRequest,
} from '@consign/domain/items/merge';
import {
  giveBackItem,
  mergeItems,
  putItems,
  writeOffItem,
} from '@consign/domain/items/routes';
import type {
  Item,
  ItemDraft,
  ItemFields,
} from '@consign/domain/items/schemas';
import { createLot } from '@consign/domain/lots/routes';
import type { Lot, LotDraft } from '@consign/domain/lots/schemas';
import { putLargePhoto, putPhoto } from '@consign/domain/photos/routes';
import { correctRegisterLine } from '@consign/domain/police-register/routes';
import {
  type Correction,
  type RegisterContent,
  type StockEntry,
  stockEntry,
} from '@consign/domain/police-register/schemas';
import { writeLabels } from '@consign/domain/sync/reasons';

import { prepare } from '../api/request';

import type { NewWrite } from './outbox';

// The outbox's form of each change to stock.

type Fields = Partial<ItemFields>;

export interface Entered {
  item: Item;
  line: RegisterContent;
}

const toPut = (draft: ItemDraft) =>
  prepare(putItems, { body: { items: [draft] } });

/** The draft that enters this piece with this very line. */
export const entryDraft = (item: Item, line: RegisterContent): ItemDraft => ({
  ...fieldsOf(item),
  id: item.id,
  sku: item.sku,
  source: item.source,
  entry: stockEntry.parse(line),
});

export const addWrite = (
  draft: ItemDraft,
  { item, line }: Entered,
): NewWrite => ({
  label: writeLabels.add({ title: item.title }),
  request: toPut(draft),
  added: [item],
  registerLines: [line],
});

export const lotWrite = (
  draft: LotDraft,
  lot: Lot,
  entered: Entered[],
): NewWrite => ({
  label: writeLabels.addLot({ supplier: lot.supplier }),
  request: prepare(createLot, { body: draft }),
  added: entered.map(({ item }) => item),
  registerLines: entered.map(({ line }) => line),
  lots: [lot],
});

/** `from` holds at least the values that the edit's fields started from. */
export function editWrite(
  after: Item,
  edit: Fields,
  from: Fields,
  editId: string,
  entry?: StockEntry,
): NewWrite {
  const base = Object.fromEntries(
    Object.entries(fieldsOf(from)).filter(
      ([name]) =>
        name in edit || (name === 'consignorId' && 'ownership' in edit),
    ),
  );
  return {
    label: writeLabels.edit({ title: after.title }),
    request: toPut({ id: after.id, ...edit, base, editId, entry }),
    changed: { [after.id]: { ...edit, base, updatedAt: after.updatedAt } },
  };
}

export function mergeWrite(
  [kept, other]: [Item, Item],
  fields: MergeRequest['fields'],
  editId: string,
): NewWrite {
  const base = {
    kept: mergeableFields.parse(kept),
    other: mergeableFields.parse(other),
  };
  return {
    label: writeLabels.merge({
      kept: fields.title ?? kept.title,
      other: other.title,
    }),
    request: prepare(mergeItems, {
      params: { id: kept.id },
      body: { otherId: other.id, fields, base, editId },
    }),
    changed: {
      [kept.id]: { ...fields, base: base.kept },
      [other.id]: { status: 'merged', mergedIntoId: kept.id },
    },
  };
}

export const giveBackWrite = ({ id, title }: Item): NewWrite => ({
  label: writeLabels.giveBack({ title }),
  request: prepare(giveBackItem, { params: { id } }),
  changed: { [id]: { status: 'returned' } },
});

/** Takes the piece as it is once written off, or once put back. */
export function writeOffWrite(after: Item, editId: string): NewWrite {
  const { id, title, status, writeOffReason: reason, writtenOffAt } = after;
  return {
    label: writeLabels[reason ? 'writeOff' : 'putBack']({ title }),
    request: prepare(writeOffItem, {
      params: { id },
      body: { reason, editId },
    }),
    changed: { [id]: { status, writeOffReason: reason, writtenOffAt } },
  };
}

export const correctionWrite = (
  fix: Correction,
  line: RegisterContent,
): NewWrite => ({
  label: writeLabels.correctLine({ description: line.description }),
  request: prepare(correctRegisterLine, {
    body: { ...fix, enteredAt: line.enteredAt },
  }),
  changed: { [line.itemId]: {} },
  registerLines: [line],
});

export function photoWrites(
  id: string,
  descriptor: string,
  { small, large }: { small: Uint8Array; large?: Uint8Array },
): NewWrite[] {
  const params = { id };
  const thumbnail = {
    label: writeLabels.thumbnail(),
    request: prepare(putPhoto, { params, query: { descriptor }, body: small }),
  };
  if (!large) return [thumbnail];
  const request = prepare(putLargePhoto, { params, body: large });
  return [thumbnail, { label: writeLabels.photo(), request }];
}
