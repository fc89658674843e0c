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

/** A row, and the ids of the pieces that it is to make. */
export interface PlannedRow {
  source: StockRow;
  ids: string[];
}

export function draftsOf({ source, ids }: PlannedRow): ItemDraft[] {
  const entry = { seller: { ...unknownSeller, name: source.sellerName } };
  return ids.map(id => ({ id, entry, ...source.fields }));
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
function idMaker({ shopId, fileHash, addRepeats }: ImportSource) {
  const seen = new Map<string, number>();
  return (row: StockRow): string[] => {
    const key = identity(row);
    const before = seen.get(key) ?? 0;
    seen.set(key, before + row.quantity);
    return Array.from({ length: row.quantity }, (_, index) =>
      uuidFromName(
        Buffer.from(`${addRepeats ? fileHash : ''} ${before + index} ${key}`),
        shopId,
      ),
    );
  };
}

async function knownIds(db: Db, shopId: string, rows: PlannedRow[]) {
  const known = new Set<string>();
  for (const ids of batches(rows.flatMap(row => row.ids))) {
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
  size = 100,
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
  const found = await findLookAlikes(db, shopId, listedIds);
  if (found.size === 0) return plan;
  const { problems, notes } = plan;
  const repeated = new Set(plan.repeatedRows);
  const rows: PlannedRow[] = [];
  for (const page of batches(plan.rows)) {
    for (const { source, ids } of page) {
      const { row } = source;
      const alike = found.get(lookOf(source.fields));
      const here = alike?.here.splice(-ids.length) ?? [];
      if (here[0]) {
        problems.push({ row, message: stillHere(here[0]) });
        repeated.add(row);
      }
      if (here.length === ids.length) continue;
      const gone = alike?.gone.pop();
      if (gone) notes.push({ row, message: sinceGone(gone) });
      rows.push({ source, ids: ids.slice(here.length) });
    }
    await otherWork();
  }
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
  const idsOf = idMaker(source);
  const listedIds = new Set<string>();
  for (const page of pagesOf(rows, row => row.quantity)) {
    const planned = page.map(row => ({ source: row, ids: idsOf(row) }));
    const known = await knownIds(db, shopId, planned);
    for (const id of known) listedIds.add(id);
    const codes = page.flatMap(row => row.fields.code ?? []);
    const skus = await takenSkus({ db, shopId }, codes);
    const done = await importedRows(db, source, page);
    for (const each of planned) {
      const { row, fields } = each.source;
      if (done.has(row)) {
        plan.alreadyImported += each.ids.length;
        continue;
      }
      // As in a list that this shop exported: the piece would be there twice.
      const { code } = fields;
      if (code && skus.has(code)) {
        const message = `The shop already has a piece with the SKU ${code}.`;
        plan.problems.push({ row, message });
        continue;
      }
      const fresh = each.ids.filter(id => !known.has(id));
      if (fresh.length < each.ids.length) plan.repeatedRows.push(row);
      if (fresh.length > 0) plan.rows.push({ ...each, ids: fresh });
    }
    await otherWork();
  }
  if (addRepeats || plan.rows.length === 0) return plan;
  return withoutLookAlikes(db, shopId, plan, listedIds);
}
