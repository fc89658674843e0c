import { isUtf8 } from 'node:buffer';

import { badInput, tooLarge } from '@consign/domain/api/refusal';
import { csvReasons } from '@consign/domain/csv/reasons';
import { type CsvEncoding, csvEncoding } from '@consign/domain/csv/schemas';
import type { TableFile } from '@consign/domain/csv/table';

import type { Context } from '../../context';
import { type Writer, writeShop } from '../../db/shop-write';
import { letOthersRun } from '../../let-others-run';

import { readChoices, saveChoices } from './choices';
import { oneFileAtATime } from './one-at-a-time';
import { readApart } from './read-apart';

const WORKBOOK_LIMITS = { maxUnpacked: 12_000_000, maxSheets: 30 };
const ZIP_START = '504b0304';
/** Of an .xls file, and of any workbook with a password. */
const OFFICE_CONTAINER_START = 'd0cf11e0';

async function workbookSheets(bytes: Uint8Array) {
  const { value, problem } = await readApart(
    'workbook',
    bytes,
    WORKBOOK_LIMITS,
  );
  if (value) return value;
  throw problem === 'tooLong' || problem === 'tooHeavy'
    ? tooLarge(
        csvReasons.workbookTooLarge({ most: WORKBOOK_LIMITS.maxUnpacked }),
      )
    : badInput(csvReasons.notAWorkbook());
}

/**
 * Opens an uploaded CSV file or workbook for `use`, when its turn comes. An
 * encoding that worked is kept for the shop's later files that are not UTF-8.
 */
export function withTableFile<T>(
  ctx: Context,
  writer: Writer,
  { body, query }: { body: Uint8Array; query: { encoding?: CsvEncoding } },
  use: (file: TableFile) => Promise<T>,
): Promise<T> {
  return oneFileAtATime(async () => {
    const start = Buffer.from(body.subarray(0, 4)).toString('hex');
    if (start === OFFICE_CONTAINER_START)
      throw badInput(csvReasons.oldOrLockedWorkbook());
    if (start === ZIP_START) {
      const sheets = await workbookSheets(body);
      return use({ sheets, encoding: null, pause: letOthersRun });
    }

    const choices = await readChoices(ctx.db, writer.shopId, 'text');
    const usual = csvEncoding.catch('utf-8').parse(choices.encoding);
    const encoding = query.encoding ?? (isUtf8(body) ? 'utf-8' : usual);
    const sheets = [{ name: '', bytes: body }];
    const result = await use({ sheets, encoding, pause: letOthersRun });
    if (encoding !== 'utf-8' && encoding !== usual) {
      await writeShop(ctx, writer, write =>
        saveChoices(write, 'text', { encoding }),
      );
    }
    return result;
  });
}
