import { hash } from 'node:crypto';

import { v5 as uuidFromName } from 'uuid';

import { findLookAlikes } from '@consign/domain/stock-import/look-alikes';
import { stockImportReasons } from '@consign/domain/stock-import/reasons';
import {
  type ImportResult,
  MAX_LOOK_ALIKES,
} from '@consign/domain/stock-import/routes';
import type { StockFile } from '@consign/domain/stock-import/stock-file';
import type { StockRow } from '@consign/domain/stock-import/stock-row';
import { fold } from '@consign/domain/text/words';

import { batches } from '../../db/batches';
import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';
import { takenSkus } from '../items/skus';

import { namePieces, readKnownPieces } from './known-pieces';

/** A row, and the ids of the pieces that it is to make. */
export interface PlannedRow extends StockRow {
  ids: string[];
}

export interface ImportPlan extends Pick<
  ImportResult,
  | 'alreadyImported'
  | 'repeatedRows'
  | 'unchangedRows'
  | 'lookAlikes'
  | 'lookAlikeCount'
> {
  rows: PlannedRow[];
}

export interface ImportSource {
  shopId: string;
  fileHash: string;
  addRepeats: boolean;
  addRows: string;
}

/** With a code, a piece stays the same piece when its price changes. Stored ids depend on this form. */
function identity(row: StockRow): string {
  const {
    title,
    brand,
    size,
    condition,
    purchasePrice,
    salePrice,
    consignorId,
    code,
  } = row;
  const said = code
    ? { code, title, size, consignorId: consignorId ?? undefined }
    : {
        title,
        brand,
        size,
        condition,
        purchasePrice,
        salePrice,
        consignorId,
        code,
      };
  return fold(JSON.stringify(said));
}

/** Joined from many parts, an id holds ten times its size until it is copied. */
const compact = (id: string) => Buffer.from(id, 'latin1').toString('latin1');

/**
 * A piece's id comes from what its row says and how many like it came before.
 * So a file that was saved again, sorted or mended adds only what is new.
 */
function idMaker(
  { shopId, fileHash, addRepeats }: ImportSource,
  seen: Map<string, number>,
) {
  return (row: StockRow): string[] => {
    const key = identity(row);
    const digest = hash('sha1', key, 'base64');
    const before = seen.get(digest) ?? 0;
    seen.set(digest, before + row.quantity);
    return Array.from({ length: row.quantity }, (_, index) => {
      const name = `${addRepeats ? fileHash : ''} ${before + index} ${key}`;
      return compact(uuidFromName(Buffer.from(name), shopId));
    });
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

/** Every piece is unique, so a row that may be a known one waits for its owner's word. */
async function holdLookAlikes(
  db: Db,
  { shopId, addRows }: ImportSource,
  { rows, problems }: StockFile,
  plan: ImportPlan,
  listedIds: ReadonlySet<string>,
): Promise<void> {
  const found = await findLookAlikes(
    plan.rows,
    await readKnownPieces(db, shopId, listedIds),
    {
      wanted: row => row.ids.length,
      certain: rows.length - plan.rows.length,
      pause: letOthersRun,
    },
  );
  const chosen = new Set(addRows.split(',').map(Number));
  const repeated = new Set(plan.repeatedRows);
  for (const page of batches(plan.rows.filter(row => found.has(row)))) {
    const skus = page.map(planned => found.get(planned)?.[0]?.sku ?? '');
    const named = await namePieces(db, shopId, skus);
    for (const [index, planned] of page.entries()) {
      const reason = named.get(skus[index] ?? '');
      if (!reason) continue;
      const { row, title, salePrice } = planned;
      if (plan.lookAlikes.length < MAX_LOOK_ALIKES)
        plan.lookAlikes.push({ row, title, salePrice, reason });
      if (addRows === 'all' || chosen.has(row)) continue;
      problems.add(row, reason);
      repeated.add(row);
      planned.ids = planned.ids.slice(found.get(planned)?.length);
    }
    await letOthersRun();
  }
  plan.lookAlikeCount = found.size;
  plan.repeatedRows = [...repeated].sort((a, b) => a - b);
  plan.rows = plan.rows.filter(row => row.ids.length > 0);
}

/** Works out which pieces of a file are new to the shop, and adds to its problems. */
export async function planImport(
  db: Db,
  source: ImportSource,
  file: StockFile,
): Promise<ImportPlan> {
  const { shopId, addRepeats } = source;
  const plan: ImportPlan = {
    rows: [],
    alreadyImported: 0,
    repeatedRows: [],
    unchangedRows: 0,
    lookAlikes: [],
    lookAlikeCount: 0,
  };
  const seen = new Map<string, number>();
  const idsOf = idMaker(source, seen);
  const listedIds = new Set<string>();
  for (const page of pagesOf(file.rows, row => row.quantity)) {
    const planned = page.map(row => Object.assign(row, { ids: idsOf(row) }));
    const known = await knownIds(db, shopId, planned);
    for (const id of known) listedIds.add(id);
    const codes = page.flatMap(row => row.code ?? []);
    const skus = await takenSkus({ db, shopId }, codes);
    const done = await importedRows(db, source, page);
    for (const each of planned) {
      const { row, code, quantity } = each;
      if (each.ids.some(id => known.has(id)))
        each.ids = each.ids.filter(id => !known.has(id));
      if (done.has(row)) plan.alreadyImported += quantity;
      // As in a list that this shop exported: the piece would be there twice.
      else if (code && skus.has(code))
        file.problems.add(row, stockImportReasons.skuTaken({ sku: code }));
      else {
        if (each.ids.length < quantity) plan.repeatedRows.push(row);
        if (each.ids.length > 0) plan.rows.push(each);
      }
    }
    await letOthersRun();
  }
  seen.clear();
  plan.unchangedRows = plan.repeatedRows.length;
  if (!addRepeats && plan.rows.length > 0)
    await holdLookAlikes(db, source, file, plan, listedIds);
  return plan;
}
