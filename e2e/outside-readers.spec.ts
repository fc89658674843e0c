import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { unzipSync } from 'fflate';

import { slipEscPos } from '@consign/documents/slip/esc-pos';
import { line } from '@consign/documents/slip/slip';

import { expect, test } from './support/fixtures';

/** The numbers that Epson's `ESC t` gives its code pages. */
const codePages = {
  0: 'CP437',
  16: 'CP1252',
  17: 'CP866',
  18: 'CP852',
  19: 'CP858',
};

test('iconv reads each letter of a receipt from the code page that it selects', () => {
  const text = 'Été à Łódź, cœur 12 € Žižek ő Ÿ Жёлтый';
  const sent = Buffer.from(
    slipEscPos({ title: '', blocks: [line(text)] }, { columns: 48 }),
  ).toString('latin1');
  const read = sent
    .split('\x1bt')
    .slice(1)
    .map(part =>
      execFileSync(
        'iconv',
        ['-f', codePages[part.charCodeAt(0)], '-t', 'UTF-8'],
        {
          input: Buffer.from(part.slice(1), 'latin1'),
        },
      ),
    );
  expect(read.join('')).toContain(text);
});

// The filter's options are the separator, the quote, UTF-8, the first row and the locale.
const importFilters = {
  en: 'CSV:44,34,76,1,,2057',
  fr: 'CSV:59,34,76,1,,1036',
};

for (const [language, filter] of Object.entries(importFilters)) {
  test(`LibreOffice opens the accountant’s file (${language}) with amounts as numbers and text as text`, async ({
    owner,
    server,
  }, info) => {
    await owner.patch('/shop', { language });
    const title = '=1+1;"Été", à fleurs';
    const sale = await owner.sellForCash(
      ...(await owner.addItems({
        title,
        salePrice: 73_456,
        purchasePrice: 100,
      })),
    );
    const year = sale.paidAt.slice(0, 4);
    const reply = await fetch(
      `${server.url}/accounting/export?period=${year}`,
      { headers: { authorization: `Bearer ${owner.token}` } },
    );
    expect(reply.status).toBe(200);
    const folder = info.outputPath('files');
    mkdirSync(folder);
    const files = Object.entries(
      unzipSync(new Uint8Array(await reply.arrayBuffer())),
    )
      .filter(([name]) => name.endsWith('.csv'))
      .map(([name, bytes]) => {
        const file = path.join(folder, path.basename(name));
        writeFileSync(file, bytes);
        return file;
      });

    execFileSync('soffice', [
      `-env:UserInstallation=${pathToFileURL(info.outputPath('profile'))}`,
      '--headless',
      `--infilter=${filter}`,
      ...['--convert-to', 'fods', '--outdir', folder],
      ...files,
    ]);
    const sheets = files
      .map(file => readFileSync(file.replace(/csv$/, 'fods'), 'utf8'))
      .join('');
    expect(sheets).not.toContain('table:formula');
    expect(sheets).toContain('office:value-type="float" office:value="734.56"');
    expect(sheets).not.toMatch(/"string"[^>]*>\s*<text:p>-?\d+[.,]\d\d</);
    expect(sheets).toContain('=1+1;&quot;Été&quot;, à fleurs');
  });
}
