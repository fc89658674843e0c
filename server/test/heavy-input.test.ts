import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createDeflate } from 'node:zlib';

import { writeXlsx } from 'hucre/xlsx';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createShop } from '../../e2e/support/api';

import { bundleCommand } from './bundled-command';
import { launch } from './server-process';
import { createTestDatabase } from './test-database';

const MOST_MB = 300;

let command, database, server, owner;
beforeAll(async () => {
  [command, database] = await Promise.all([
    bundleCommand(),
    createTestDatabase(),
  ]);
  // The heap is capped; the process as a whole is measured.
  server = await launch(database.env, [
    '--max-old-space-size=160',
    command.file,
  ]);
  owner = await createShop(server.url);
});
afterAll(async () => {
  await server.stop();
  await database.remove();
  command.remove();
});

/** Only Linux keeps a process's highest use of memory. */
function expectModestMemory() {
  const status = `/proc/${server.pid}/status`;
  if (!existsSync(status)) return;
  const [, kilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))!;
  expect(Number(kilobytes) / 1024).toBeLessThan(MOST_MB);
}

/** The replies, and how many sales a till made while they were awaited. */
async function besideATill(calls: Promise<{ status; body }>[]) {
  let working = true;
  const replies = Promise.all(calls).finally(() => (working = false));
  let sales = 0;
  while (working) {
    const piece = { id: randomUUID(), title: 'Scarf', salePrice: 1500 };
    await owner.post('/sales', {
      id: randomUUID(),
      newItems: [piece],
      lines: [{ itemId: piece.id }],
      payment: { id: randomUUID(), method: 'cash' },
    });
    sales += 1;
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  return { replies: await replies, sales };
}

const preview = (bytes: Uint8Array) =>
  owner.send('POST', '/items/import?preview=1&limit=3', bytes, 'text/csv');

/** One page whose content is 600 MB of spaces. */
async function inflatingPdf() {
  const spaces = Array(600).fill(Buffer.alloc(1_000_000, ' '));
  const content = await buffer(Readable.from(spaces).pipe(createDeflate()));
  return Buffer.concat([
    Buffer.from(
      `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Resources<<>>/Contents 4 0 R>>endobj
4 0 obj<</Filter/FlateDecode/Length ${content.length}>>stream\n`,
    ),
    content,
    Buffer.from('\nendstream endobj\ntrailer<</Root 1 0 R>>\n%%EOF'),
  ]);
}

/** On a slow machine, a file that has waited too long is told to come back. */
async function inTheEnd(send) {
  const reply = await send();
  return reply.body.error?.code === 'rate_limited' ? inTheEnd(send) : reply;
}

test('heavy files that arrive together are read or refused, in modest memory, while a till sells', async () => {
  const rows = Array.from({ length: 100_000 }, (_, at) => [
    `Robe d’été longue en lin, à fleurs et à bretelles ${at}`,
    `Marque ${at % 300}`,
    25.5,
    `R-${at}`,
  ]);
  const headings = ['Title', 'Brand', 'Price', 'SKU'];
  const csv = Buffer.from(
    [headings, ...rows].map(row => row.join(';')).join('\n'),
  );
  expect(csv.length).toBeGreaterThan(8_000_000);
  const wordy = Buffer.from(
    `Title;Price;Notes\n${`Robe d’été;5;${'lin '.repeat(250)}\n`.repeat(9000)}`,
  );
  const workbook = await writeXlsx({
    sheets: [{ name: 'Stock', rows: [headings, ...rows.slice(0, 20_000)] }],
  });
  const commas = Buffer.from(`Title,Price\n${','.repeat(9_000_000)}`);
  const pdf = await inflatingPdf();
  const order = await owner.post('/marketplace/orders', {
    id: randomUUID(),
    itemDraft: {
      title: 'Coat',
      brand: '',
      size: '',
      condition: null,
      photos: [],
      purchasePrice: 1000,
    },
    sellerName: 'Anne',
    sellerIsPro: true,
  });
  const invoice = `/marketplace/orders/${order.id}/invoice-file`;

  const { replies, sales } = await besideATill([
    inTheEnd(() => owner.send('PUT', invoice, pdf, 'application/pdf')),
    ...[commas, workbook, csv, csv, ...Array(6).fill(wordy)].map(file =>
      inTheEnd(() => preview(file)),
    ),
  ]);
  expect(replies.map(({ body }) => body.count ?? body.error?.message)).toEqual([
    expect.stringContaining('too heavy'),
    expect.stringContaining('Row 2 is longer'),
    20_000,
    100_000,
    100_000,
    ...Array(6).fill(9000),
  ]);
  expect(sales).toBeGreaterThan(10);
  expectModestMemory();
}, 900_000);

test('a sender who gives up frees their place', async () => {
  const body = Buffer.from(
    `Title,Price\n${`Tee,5,${' '.repeat(999)}\n`.repeat(2000)}`,
  );
  const givenUp = Array.from({ length: 6 }, () => {
    const stop = new AbortController();
    async function* half() {
      yield body.subarray(0, 1_000_000);
      await owner.get('/health');
      stop.abort();
    }
    return fetch(`${server.url}/items/import?preview=1`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'text/csv',
      },
      body: half(),
      duplex: 'half',
      signal: stop.signal,
    });
  });
  await Promise.allSettled(givenUp);
  expect((await preview(body)).body.count).toBe(2000);
});
