// Keeps a device's database of this version, with unsent work of every kind, for
// later versions to open: npx tsx server/test/keep-device-release.ts NAME
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { sendRequest } from '../../app/src/api/request';
import * as writes from '../../app/src/db/stock-writes';
import { readConfig } from '../src/config';
import { createServer } from '../src/server';

import { cashSale, deviceOver, draft } from './sync-devices';

const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'consign-till-'));
const { app, close } = await createServer(readConfig({ DATA_DIR }));
const connection = {
  server: await app.listen({ port: 0, host: '127.0.0.1' }),
  token: null,
};
const send = request => sendRequest(connection, request);
const post = (url, body) =>
  send({
    method: 'POST',
    url,
    type: 'application/json',
    body: JSON.stringify(body),
  });

const account = await post('/shops', {
  name: 'Second Spring',
  email: 'owner@example.test',
  password: 'kept for later versions',
});
connection.token = account.token;
const device = await deviceOver(send, account.shop.id);
const consignorId = randomUUID();
await post('/consignors', {
  id: consignorId,
  name: 'Camille',
  email: '',
  commissionPct: 40,
});
await device.sync();
const [coat, dress, hat, twin, bag] = await writes.saveItems(device, [
  draft({ condition: 'very_good' }),
  draft({ title: 'Linen dress' }),
  draft({ title: 'Felt hat' }),
  draft({ title: 'Green hat' }),
  draft({ title: 'Leather bag', consignorId }),
]);
await device.sync();

// The server refuses this merge, since the dress is sold meanwhile.
await writes.saveMerge(device, hat.id, { otherId: dress.id, fields: {} });
await post('/sales', cashSale(dress.id));
await device.sync();

await writes.saveItems(device, [
  { id: coat.id, salePrice: 4500 },
  draft({ title: 'Silk scarf' }),
]);
await writes.saveMerge(device, hat.id, { otherId: twin.id, fields: {} });
await writes.saveGiveBack(device, bag.id);
await writes.saveLot(device, {
  id: randomUUID(),
  supplier: 'Flea market',
  totalCost: 1000,
  splitMode: 'equal',
  items: [draft({ title: 'Belt' }), draft({ title: 'Gloves' })],
});
await writes.saveCorrections(device, [
  {
    id: randomUUID(),
    correctsId: coat.id,
    note: 'Paid in cash',
    paidBy: 'cash',
  },
]);

const file = path.join(DATA_DIR, 'device.db');
await device.db.run('VACUUM INTO ?', [file]);
await close();
writeFileSync(
  new URL(
    `../../app/test/fixtures/device-${process.argv[2]}.db.gz`,
    import.meta.url,
  ),
  gzipSync(readFileSync(file)),
);
rmSync(DATA_DIR, { recursive: true });
