import { emptyChain, nextLink } from '@consign/domain/chain/hash-chain';
import { newItem } from '@consign/domain/items/drafts';
import { entryLine, hashedText } from '@consign/domain/police-register/lines';

import { createLocalDb } from '@app/db/database';
import { migrate } from '@app/db/migrations';
import { storeRegisterLines } from '@app/db/store-records';

import { nodeSqlite } from '../../../test/node-sqlite';

import { exportRegister } from './export-register';
import { checkHeldChain } from './register-queries';

const shop = { language: 'fr', timeZone: 'Europe/Paris' };

const lineOf = (day: number) =>
  entryLine(
    newItem(
      {
        id: `id${day}`,
        title: 'Manteau',
        salePrice: 5000,
        purchasePrice: 1250,
      },
      {
        shopId: 'shop',
        sku: `900${day}`,
        now: `2027-01-0${day}T23:30:00.000Z`,
      },
    ),
  );

/** Three numbered lines, and one that has not reached the server. */
async function device(alter = lines => lines) {
  const db = createLocalDb(nodeSqlite());
  await migrate(db);
  let head = emptyChain;
  const lines = [1, 2, 3]
    .map(lineOf)
    .map(line => ({ ...line, ...(head = nextLink(head, hashedText(line))) }));
  await storeRegisterLines(db, [lineOf(4), ...alter(lines)], null);
  return db;
}

test('the device finds an altered or missing line in its own copy', async () => {
  expect(await checkHeldChain(await device())).toEqual({
    entries: 3,
    brokenAt: null,
  });
  const altered = await device(([a, b, c]) => [
    a,
    { ...b, purchasePrice: 1 },
    c,
  ]);
  expect((await checkHeldChain(altered)).brokenAt).toBe(2);
  expect(
    (await checkHeldChain(await device(lines => lines.slice(1)))).brokenAt,
  ).toBe(1);
});

test('an export keeps to the shop’s days and language, with unsent lines last', async () => {
  const db = await device();
  const { bytes } = await exportRegister(
    db,
    shop,
    { from: '2027-01-04' },
    'csv',
  );
  expect(new TextDecoder().decode(bytes).split('\r\n')).toEqual([
    expect.stringContaining('N°;Entrée;Référence'),
    expect.stringContaining(
      '3;2027-01-04 00:30;9003;Manteau;;;;12,50;;;Manque',
    ),
    expect.stringContaining('Pas encore numérotée'),
    '',
  ]);
  await expect(
    exportRegister(db, shop, { to: '2027-01-01' }, 'csv'),
  ).rejects.toThrow('No line');
});
