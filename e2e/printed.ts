import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

/** The file that an action downloads. */
export async function downloaded(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  return readFileSync(await download.path());
}

/** The PDF that an action prints, which a headless browser downloads instead. */
export const printedPdf = downloaded;

/** A PDF's text as Poppler reads it, on one line. */
export const pdfText = (pdf: Uint8Array) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf })
    .toString()
    .replace(/\s+/g, ' ');

/** The barcodes that ZBar finds once Poppler has drawn the pages, as a thermal head would. */
export function pdfBarcodes(pdf: Uint8Array, dpi = 203) {
  const folder = mkdtempSync(path.join(tmpdir(), 'barcodes-'));
  try {
    execFileSync(
      'pdftoppm',
      ['-r', String(dpi), '-mono', '-', path.join(folder, 'page')],
      { input: pdf },
    );
    return execFileSync(
      'zbarimg',
      ['--quiet', '--raw', ...readdirSync(folder).sort()],
      { cwd: folder, stdio: 'pipe' },
    )
      .toString()
      .trim()
      .split('\n');
  } finally {
    rmSync(folder, { recursive: true });
  }
}
