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

export interface PlannedRow {
  row: number;
  drafts: ItemDraft[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  alreadyImported: number;
  repeatedRows: number[];
  problems: RowProblem[];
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

/** Works out which pieces of a file are new to the shop. */
export async function planImport(
  db: Db,
  source: ImportSource,
  rows: readonly StockRow[],
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    rows: [],
    alreadyImported: 0,
    repeatedRows: [],
    problems: [],
  };
  const draftsOf = draftMaker(source);
  for (const page of pagesOf(rows, row => row.quantity)) {
    const planned = page.map(row => ({ row: row.row, drafts: draftsOf(row) }));
    const known = await knownIds(db, source.shopId, planned);
    const skus = await takenSkus(
      { db, shopId: source.shopId },
      page.flatMap(row => row.fields.code ?? []),
    );
    // The very same file is known by its bytes, whatever mapping it is given.
    const imported = await db
      .selectFrom('importedRows')
      .select('fileRow')
      .where('shopId', '=', source.shopId)
      .where('fileHash', '=', source.fileHash)
      .where('fileRow', '>=', page[0]?.row ?? 0)
      .where('fileRow', '<=', page.at(-1)?.row ?? 0)
      .execute();
    const done = new Set(imported.map(({ fileRow }) => fileRow));
    for (const { row, drafts } of planned) {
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
      if (fresh.length > 0) plan.rows.push({ row, drafts: fresh });
    }
    await otherWork();
  }
  return plan;
}
