import { randomUUID, subtle } from 'node:crypto';

import { usualCommission } from '@consign/domain/consignors/rules';
import { reportOn } from '@consign/domain/csv/records';
import type { TableFile } from '@consign/domain/csv/table';
import { newItem } from '@consign/domain/items/drafts';
import type { Item } from '@consign/domain/items/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import type { Person } from '@consign/domain/stock-import/consignor-finder';
import {
  importItems,
  type ImportResult,
  MAX_ITEMS_IN_REPLY,
} from '@consign/domain/stock-import/routes';
import { readStockFile } from '@consign/domain/stock-import/stock-file';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { batches } from '../../db/batches';
import { findRow } from '../../db/find-row';
import { writeShop } from '../../db/shop-write';
import { withShortCheckpoints } from '../../db/short-checkpoints';
import type { Db } from '../../db/tables';
import type { Feature } from '../../feature';
import type { Call } from '../../http/api';
import { letOthersRun } from '../../let-others-run';
import { readShop } from '../accounts/shops';
import { addConsignors } from '../consignor-import/add-consignors';
import {
  isNumberedByFile,
  stockFileConsignorId,
} from '../consignor-import/ids';
import { withTableFile } from '../files/table-file';
import { checkItemLimit } from '../items/item-limit';
import { passCodes } from '../items/skus';

import { pagesOf, planImport, type PlannedRow } from './plan-import';
import { draftsOf, saveRows, tallyOf } from './save-rows';

async function readPeople(db: Db, shopId: string) {
  const known = await db
    .selectFrom('consignors')
    .select(['id', 'name', 'number', 'email', 'commissionPct'])
    .where('shopId', '=', shopId)
    .execute();
  const commissionPct = usualCommission(known);
  const newcomer = (name: string, number: string) => ({
    id: stockFileConsignorId(shopId, name, number),
    name,
    number,
    email: '',
    commissionPct,
  });
  return {
    known,
    newcomer,
    commissionPct,
    isNumberedByFile: (person: Person) => isNumberedByFile(shopId, person),
  };
}

/** Each sheet of a workbook is a file of its own. */
async function hashOf(bytes: Uint8Array, sheet: number) {
  const hash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString(
    'hex',
  );
  return sheet === 0 ? hash : `${hash} ${sheet}`;
}

const size = (row: PlannedRow) => row.ids.length;

async function importStock(
  ctx: Context,
  { session, body, query }: Call<typeof importItems>,
  upload: TableFile,
): Promise<ImportResult> {
  const { shopId } = session;
  const shop = await readShop(ctx.db, shopId);
  const people = await readPeople(ctx.db, shopId);
  const file = await readStockFile(upload, people, {
    ...query,
    today: shopDay(ctx.now(), shop.timeZone),
    isOwner: session.role === 'owner',
  });
  const fileHash = await hashOf(body, file.columns.sheet);
  const source = { ...query, shopId, fileHash };
  const { rows, ...plan } = await planImport(ctx.db, source, file);
  // With the option on, nobody is added for rows that bring no piece.
  const owners = new Set(rows.map(row => row.consignorId));
  const newcomers = [...file.newConsignors.values()].filter(
    ({ id }) => !query.createConsignors || owners.has(id),
  );
  if (!query.preview) {
    await checkItemLimit(ctx.db, shop, ctx.now(), sum(rows.map(size)));
    for (const page of batches(rows))
      await writeShop(ctx, session, async write => passCodes(write, page));
    if (query.createConsignors) await addConsignors(ctx, session, newcomers);
  }

  const importId = query.id ?? randomUUID();
  const facts = { shopId, sku: '', now: ctx.now().toISOString() };
  const most = Math.min(query.limit ?? Infinity, MAX_ITEMS_IN_REPLY);
  const items: Item[] = [];
  // One transaction a page, so tills carry on. Sent again, a cut import resumes.
  for (const page of pagesOf(rows, size, 25)) {
    if (query.preview && items.length === most) break;
    const made = query.preview
      ? page
          .flatMap(row => draftsOf(row, importId))
          .map(draft => newItem(draft, facts))
      : await writeShop(ctx, session, write =>
          saveRows(write, { fileHash, importId }, page),
        );
    items.push(...made.slice(0, most - items.length));
    await letOthersRun();
  }
  const { count, total, consigned } = query.preview
    ? tallyOf(rows)
    : ((await findRow(ctx.db, 'stockImports', shopId, importId)) ??
      tallyOf([]));
  return {
    items,
    count,
    total,
    consigned,
    ...reportOn(file),
    ...plan,
    newConsignors: newcomers.map(({ id, name }) => ({ id, name })),
    usualCommission: people.commissionPct,
  };
}

export const stockImportFeature: Feature = {
  routes(api, ctx) {
    api.handle(importItems, call =>
      withTableFile(ctx, call.session, call, file =>
        withShortCheckpoints(ctx, () => importStock(ctx, call, file)),
      ),
    );
  },
};
