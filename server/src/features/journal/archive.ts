import { createHash } from 'node:crypto';

import { notFound } from '@consign/domain/api/refusal';
import { journalText } from '@consign/domain/journal/content';
import { journalReasons } from '@consign/domain/journal/reasons';
import type { Seal } from '@consign/domain/journal/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { VERSION } from '@consign/domain/version';

import type { Context } from '../../context';
import { pages } from '../../db/pages';
import { writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { SentFile } from '../../http/api';
import { type ZippedFile, zipStream } from '../../http/zip';
import type { ShopRow } from '../accounts/tables';

import { readSeals, sealPastPeriods } from './seals';

interface Stretch {
  first: number;
  last: number;
}

/** The entries that hold a year, read a page at a time since days have no index. */
async function stretchOf(db: Db, shopId: string, year: string) {
  const all = db
    .selectFrom('journal')
    .select(['seq', 'day'])
    .where('shopId', '=', shopId);
  let stretch: Stretch | undefined;
  for await (const rows of pages(all, ['seq'])) {
    for (const { seq, day } of rows)
      if (day.startsWith(year))
        stretch = { first: stretch?.first ?? seq, last: seq };
  }
  if (!stretch) throw notFound(journalReasons.emptyYear({ year }));
  return stretch;
}

async function* journalLines(db: Db, shopId: string, { first, last }: Stretch) {
  const entries = db
    .selectFrom('journal')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('seq', '<=', last);
  let previousHash = '';
  for await (const rows of pages(entries, ['seq'])) {
    let lines = '';
    for (const row of rows) {
      const { shopId: _, details, ...entry } = row;
      if (row.seq >= first) {
        const line = {
          ...entry,
          details: JSON.parse(details) as unknown,
          previousHash,
          hashedText: journalText(row),
        };
        lines += `${JSON.stringify(line)}\n`;
      }
      previousHash = row.hash;
    }
    if (lines) yield lines;
  }
}

/** For a French tax inspector, whatever the shop's language. */
function notice(shop: ShopRow, year: string, seals: Seal[], now: string) {
  const i18n = translatorFor('fr');
  const totals = seals.map(({ period, amount, vat, grandTotal }) =>
    i18n.t('{period}: total {amount}, VAT {vat}, grand total {grandTotal}', {
      period,
      amount: i18n.money(amount),
      vat: i18n.money(vat),
      grandTotal: i18n.money(grandTotal),
    }),
  );
  const paragraphs = [
    i18n.t('Archive of the sales journal for {year}', { year }),
    [shop.name, shop.address, shop.registrationNumber]
      .filter(Boolean)
      .join('\n'),
    i18n.t('Made on {date} by Consign Till {version}.', {
      date: i18n.instant(now, shop.timeZone),
      version: VERSION,
    }),
    seals.some(({ period }) => period === year)
      ? i18n.t('The year is sealed. Its totals, as the journal holds them:')
      : i18n.t('The year has not ended. Its sealed months so far:'),
    totals.join('\n'),
    i18n.t(
      'journal.jsonl has one entry a line, in JSON and UTF-8, from the year’s first entry to its seal. Amounts are in cents, VAT included.',
    ),
    i18n.t(
      'The fields are seq (the entry’s number), kind (its type), at (the UTC time), day (the shop’s day), number (the receipt), saleId (the sale), userId (the cashier), amount, vat, grandTotal (the sum of all amounts since the first) and details (lines, payments or totals).',
    ),
    i18n.t(
      'The types are sale, refund, void, voucher, voucher_refund, correction, float, close, restore, month_seal and year_seal.',
    ),
    i18n.t(
      'To check an entry, join previousHash, seq and hashedText with line feeds. The SHA-256 of that text is its hash, which is the previousHash of the next entry.',
    ),
    i18n.t(
      'SHA256SUMS has the hash of each file. The command “sha256sum -c SHA256SUMS” checks them.',
    ),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** The same files, and a last one that lists their hashes. */
function withHashes(files: ZippedFile[]): ZippedFile[] {
  const sums: string[] = [];
  async function* hashed({ name, text }: ZippedFile) {
    const hash = createHash('sha256');
    for await (const part of text) {
      hash.update(part);
      yield part;
    }
    sums.push(`${hash.digest('hex')}  ${name}\n`);
  }
  return [
    ...files.map(file => ({ name: file.name, text: hashed(file) })),
    // A zip's files are read in turn, so this is whole by then.
    { name: 'SHA256SUMS', text: sums },
  ];
}

export async function yearArchive(
  ctx: Context,
  shopId: string,
  year: string,
): Promise<SentFile> {
  const { db } = ctx;
  const { shop, now } = await writeShop(ctx, { shopId }, async write => {
    await sealPastPeriods(write);
    return write;
  });
  const { first, last } = await stretchOf(db, shopId, year);
  const seals = (await readSeals(db, shopId)).filter(({ period }) =>
    period.startsWith(year),
  );
  const stretch = { first, last: Math.max(last, seals.at(-1)?.seq ?? 0) };
  const files = [
    { name: 'NOTICE.txt', text: [notice(shop, year, seals, now)] },
    { name: 'journal.jsonl', text: journalLines(db, shopId, stretch) },
  ];
  return {
    name: `archive-${year}.zip`,
    type: 'application/zip',
    bytes: zipStream(withHashes(files)),
  };
}
