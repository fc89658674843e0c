import { setImmediate as otherWork } from 'node:timers/promises';

import { v5 as uuidFromName } from 'uuid';

import type { RowProblem } from '@consign/domain/csv/schemas';
import type { ItemDraft } from '@consign/domain/items/schemas';
import { unknownSeller } from '@consign/domain/police-register/lines';
import type { StockRow } from '@consign/domain/stock-import/stock-file';
import { fold } from '@consign/domain/text/words';

import { batches } from '../../db/batches';
import type { Db } from '../../db/tables';
import { takenSkus } from '../items/skus';

import { findLookAlikes, lookOf, sinceGone, stillHere } from './look-alikes';

export interface PlannedRow {
  row: number;
  look: string;
  drafts: ItemDraft[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  alreadyImported: number;
  repeatedRows: number[];
  problems: RowProblem[];
  notes: RowProblem[];
}

export interface ImportSource {
  shopId: string;
  fileHash: string;
  addRepeats: boolean;
}

/** With a code, a piece stays the same piece when its price changes. */
function identity({ fields }: StockRow): string {
  const { code, title, size } = fields;
  return fold(JSON.stringify(code ? { code, title, size } : fields));
}

/**
 * A piece's id comes from what its row says and how many like it came before.
 * So a file that was saved again, sorted or mended adds only what is new.
 */
function draftMaker({ shopId, fileHash, addRepeats }: ImportSource) {
  const seen = new Map<string, number>();
  return (row: StockRow): ItemDraft[] => {
    const key = identity(row);
    const before = seen.get(key) ?? 0;
    seen.set(key, before + row.quantity);
    const entry = { seller: { ...unknownSeller, name: row.sellerName } };
    return Array.from({ length: row.quantity }, (_, index) => ({
      ...row.fields,
      id: uuidFromName(
        Buffer.from(`${addRepeats ? fileHash : ''} ${before + index} ${key}`),
        shopId,
      ),
      entry,
    }));
  };
}

async function knownIds(db: Db, shopId: string, rows: PlannedRow[]) {
  const known = new Set<string>();
  for (const drafts of batches(rows.flatMap(row => row.drafts))) {
    const ids = drafts.map(draft => draft.id);
    const found = await db
      .selectFrom('items')
      .select('id')
      .where('shopId', '=', shopId)
      .where('id', 'in', ids)
      .execute();
    for (const { id } of found) known.add(id);
  }
  return known;
}

/** Cuts rows into pages of about `size` pieces, without splitting a row. */
export function* pagesOf<Row>(
  rows: readonly Row[],
  pieces: (row: Row) => number,
  size = 200,
): Generator<Row[]> {
  let page: Row[] = [];
  let count = 0;
  for (const row of rows) {
    page.push(row);
    count += pieces(row);
    if (count < size) continue;
    yield page;
    [page, count] = [[], 0];
  }
  if (page.length > 0) yield page;
}

/** The very same file is known by its bytes, whatever mapping it is given. */
async function importedRows(
  db: Db,
  { shopId, fileHash }: ImportSource,
  page: readonly StockRow[],
) {
  const imported = await db
    .selectFrom('importedRows')
    .select('fileRow')
    .where('shopId', '=', shopId)
    .where('fileHash', '=', fileHash)
    .where('fileRow', '>=', page[0]?.row ?? 0)
    .where('fileRow', '<=', page.at(-1)?.row ?? 0)
    .execute();
  return new Set(imported.map(({ fileRow }) => fileRow));
}

/** Every piece is unique, so a row that was only repriced must not make a second one. */
async function withoutLookAlikes(
  db: Db,
  shopId: string,
  plan: ImportPlan,
  listedIds: ReadonlySet<string>,
): Promise<ImportPlan> {
  const looks = new Set(plan.rows.map(row => row.look));
  const found = await findLookAlikes(db, shopId, looks, listedIds);
  const { problems, notes } = plan;
  const repeated = new Set(plan.repeatedRows);
  const rows = plan.rows.flatMap(({ row, look, drafts }) => {
    const alike = found.get(look);
    const here = alike?.here.splice(-drafts.length) ?? [];
    if (here[0]) {
      problems.push({ row, message: stillHere(here[0]) });
      repeated.add(row);
    }
    const fresh = drafts.slice(here.length);
    if (fresh.length === 0) return [];
    const gone = alike?.gone.pop();
    if (gone) notes.push({ row, message: sinceGone(gone) });
    return { row, look, drafts: fresh };
  });
  return { ...plan, rows, repeatedRows: [...repeated].sort((a, b) => a - b) };
}

/** Works out which pieces of a file are new to the shop. */
export async function planImport(
  db: Db,
  source: ImportSource,
  rows: readonly StockRow[],
): Promise<ImportPlan> {
  const { shopId, addRepeats } = source;
  const plan: ImportPlan = {
    rows: [],
    alreadyImported: 0,
    repeatedRows: [],
    problems: [],
    notes: [],
  };
  const draftsOf = draftMaker(source);
  const listedIds = new Set<string>();
  for (const page of pagesOf(rows, row => row.quantity)) {
    const planned = page.map(row => ({
      row: row.row,
      look: lookOf(row.fields),
      drafts: draftsOf(row),
    }));
    const known = await knownIds(db, shopId, planned);
    const codes = page.flatMap(row => row.fields.code ?? []);
    const skus = await takenSkus({ db, shopId }, codes);
    const done = await importedRows(db, source, page);
    for (const { row, look, drafts } of planned) {
      for (const { id } of drafts) listedIds.add(id);
      if (done.has(row)) {
        plan.alreadyImported += drafts.length;
        continue;
      }
      // As in a list that this shop exported: the piece would be there twice.
      const code = drafts[0]?.code;
      if (code && skus.has(code)) {
        const message = `The shop already has a piece with the SKU ${code}.`;
        plan.problems.push({ row, message });
        continue;
      }
      const fresh = drafts.filter(draft => !known.has(draft.id));
      if (fresh.length < drafts.length) plan.repeatedRows.push(row);
      if (fresh.length > 0) plan.rows.push({ row, look, drafts: fresh });
    }
    await otherWork();
  }
  return addRepeats ? plan : withoutLookAlikes(db, shopId, plan, listedIds);
}
