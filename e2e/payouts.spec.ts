import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { publicFile } from './public-files';
import { type Account, createShop } from './support/api';
import { expect, test } from './support/fixtures';

const shopIban = 'FR1420041010050500013M02606';

/** Throws unless libxml2 finds the file valid against the ISO 20022 schema. */
const validate = (xml: string) =>
  execFileSync(
    'xmllint',
    ['--nonet', '--noout', '--schema', publicFile('pain.001.001.09.xsd'), '-'],
    { input: xml, stdio: 'pipe' },
  );

const read = (xml: string, name: string) =>
  [...xml.matchAll(new RegExp(`<${name}\\b[^>]*>([^<]*)<`, 'g'))].map(
    match => match[1],
  );

async function payByFile(
  owner: Account,
  consignorId: string,
  salePrice: number,
) {
  await owner.sellForCash(
    ...(await owner.addItems({
      salePrice,
      ownership: 'consigned',
      consignorId,
    })),
  );
  const id = randomUUID();
  const { status } = await owner.send('POST', '/payouts', {
    id,
    consignorId,
    method: 'sepa_file',
  });
  return status === 200 ? owner.get(`/payouts/${id}/file`) : status;
}

test('every IBAN of the public vectors is paid, kept or refused as it should be', async ({
  server,
}) => {
  const owner = await createShop(server.url);
  await owner.patch('/shop', { payoutDelayDays: 0, iban: shopIban });
  const { data: vectors } = Papa.parse<{ iban: string; expected: string }>(
    readFileSync(publicFile('iban-vectors.csv'), 'utf8'),
    { header: true, skipEmptyLines: true },
  );
  expect(vectors.length).toBeGreaterThan(20);

  for (const { iban, expected } of vectors) {
    const id = randomUUID();
    const saved = await owner.send('POST', '/consignors', {
      id,
      name: 'Ana',
      commissionPct: 40,
      iban,
    });
    expect(saved.status, iban).toBe(expected === 'invalid' ? 400 : 200);
    if (expected === 'invalid') {
      expect((await owner.send('PATCH', '/shop', { iban })).status, iban).toBe(
        400,
      );
      continue;
    }
    const file = await payByFile(owner, id, 5000);
    // These are in SEPA but not the EEA, so a bank would want an address and a BIC.
    if (
      expected === 'valid_not_sepa' ||
      /^(AD|CH|GB|GI|MC|SM|VA)/i.test(iban)
    ) {
      expect(file, iban).toBe(400);
      continue;
    }
    validate(file);
    expect(read(file, 'IBAN')).toEqual([
      shopIban,
      iban.replaceAll(' ', '').toUpperCase(),
    ]);
  }
});

test('SEPA files stay valid and exact with awkward names and amounts', async ({
  server,
}) => {
  const owner = await createShop(server.url);
  await owner.patch('/shop', {
    payoutDelayDays: 0,
    iban: shopIban,
    name: `L’Été & <b>Œuvres</b> ${'é'.repeat(70)}`,
  });
  const cases = [
    ['=1+1 <b>x</b>', 1, '0.01'],
    [`Łucja Groß-Sørensen ${'ß'.repeat(90)}`, 1005, '10.05'],
    ['"Zoë" // O\'Neil', 57, '0.57'],
    ['Ștefan\nÇelik', 99_999, '999.99'],
  ] as const;
  const messageIds = new Set();
  for (const [name, cents, written] of cases) {
    const { id } = await owner.addConsignor({
      name,
      commissionPct: 0,
      iban: 'DE89370400440532013000',
    });
    const file = await payByFile(owner, id, cents);
    validate(file);
    // The schema checks none of this.
    expect([...read(file, 'CtrlSum'), ...read(file, 'InstdAmt')]).toEqual([
      written,
      written,
      written,
    ]);
    for (const sent of read(file, 'Nm')) {
      expect(sent.replaceAll('&apos;', "'")).toMatch(
        /^[a-zA-Z0-9?:().,'+ -]{1,70}$/,
      );
    }
    messageIds.add(read(file, 'MsgId')[0]);
  }
  expect(messageIds.size).toBe(cases.length);
  expect(() => validate('<Document/>')).toThrow();
});
