import { readConsignorFile } from '@consign/domain/consignor-import/consignor-file';
import type { KnownConsignor } from '@consign/domain/consignor-import/match-rows';
import { planConsignors } from '@consign/domain/consignor-import/plan';
import {
  type ConsignorImport,
  importConsignors,
} from '@consign/domain/consignor-import/routes';
import { reportOn } from '@consign/domain/csv/records';
import type { TableFile } from '@consign/domain/csv/table';
import { sum } from '@consign/domain/money/arithmetic';

import type { Context } from '../../context';
import { pages } from '../../db/pages';
import type { Db } from '../../db/tables';
import type { Feature } from '../../feature';
import type { Call } from '../../http/api';
import { changeConsignor } from '../consignors/consignors';
import { adjustBalance } from '../consignors/entries';
import { withTableFile } from '../files/table-file';

import { addConsignors, writeInPages } from './add-consignors';
import {
  importedConsignorId,
  isNumberedByFile,
  openingEntryId,
  stockFileConsignorId,
} from './ids';

async function readKnown(db: Db, shopId: string): Promise<KnownConsignor[]> {
  const query = db
    .selectFrom('consignors')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('ledgerEntries as entry')
        .select('entry.amount')
        .where('entry.shopId', '=', shopId)
        .whereRef('entry.consignorId', '=', 'consignors.id')
        .where('entry.kind', '=', 'opening')
        .limit(1)
        .as('openingBalance'),
    )
    .where('shopId', '=', shopId);
  const known: KnownConsignor[] = [];
  for await (const rows of pages(query, ['id'])) {
    for (const row of rows) {
      const isFromStockFile = ['', row.number].some(
        number => row.id === stockFileConsignorId(shopId, row.name, number),
      );
      known.push({
        ...row,
        isFromStockFile,
        isNumberedByFile: isNumberedByFile(shopId, row),
      });
    }
  }
  return known;
}

async function importFile(
  ctx: Context,
  { session, query }: Call<typeof importConsignors>,
  upload: TableFile,
): Promise<ConsignorImport> {
  const { shopId } = session;
  const file = await readConsignorFile(upload, query);
  const { added, completed, unchanged } = await planConsignors(
    file,
    await readKnown(ctx.db, shopId),
    (name, mark) => importedConsignorId(shopId, name, mark),
    upload.pause,
  );
  const balances = [...added, ...completed].filter(one => one.openingBalance);
  const result = {
    ...reportOn(file),
    consignors: added,
    completed: completed.length,
    unchanged,
    total: sum(balances.map(one => one.openingBalance)),
  };
  if (query.preview) return result;

  // An import that is cut short is finished by sending the file again.
  await writeInPages(ctx, session, completed, async (write, page) => {
    for (const { id, changes } of page)
      await changeConsignor(write, id, changes);
  });
  const records = added.map(({ openingBalance, ...person }) => person);
  await addConsignors(ctx, session, records);
  await writeInPages(ctx, session, balances, async (write, page) => {
    for (const { id, openingBalance: amount } of page) {
      const entry = { id: openingEntryId(shopId, id), amount, reason: '' };
      await adjustBalance(write, id, { ...entry, kind: 'opening' });
    }
  });
  const saved = await ctx.db
    .selectFrom('consignors')
    .select(['id', 'number'])
    .where('shopId', '=', shopId)
    .execute();
  const numbers = new Map(saved.map(({ id, number }) => [id, number]));
  for (const person of added) person.number = numbers.get(person.id) ?? '';
  return result;
}

export const consignorImportFeature: Feature = {
  routes(api, ctx) {
    api.handle(importConsignors, call =>
      withTableFile(ctx, call.session, call, file =>
        importFile(ctx, call, file),
      ),
    );
  },
};
