import type { Consignor } from '@consign/domain/consignors/schemas';
import { readSaleCode } from '@consign/domain/sales/codes';
import { searchWords } from '@consign/domain/text/words';

import { selectRecords, type Sql } from '@app/db/database';
import type { ScreenEntry, ScreenList } from '@app/navigation/screen-list';

const MOST = 5;

export async function searchConsignors(
  db: Sql,
  text: string,
): Promise<Consignor[]> {
  const words = searchWords(text).slice(0, 6);
  if (words.length === 0) return [];
  return selectRecords(
    db,
    `SELECT data FROM consignors
     WHERE ${words.map(() => 'instr(name_key, ?)').join(' AND ')}
     ORDER BY name_key LIMIT ${MOST}`,
    words,
  );
}

/** Screens that open with no parameter, by the starts of their title's words. */
export function searchScreens(
  screens: ScreenList,
  text: string,
): ScreenEntry[] {
  const words = searchWords(text);
  if (words.length === 0) return [];
  return screens
    .filter(
      ({ modal, path, name }) =>
        !modal && !path.includes(':') && name !== 'More',
    )
    .filter(({ title }) =>
      words.every(word => searchWords(title).some(own => own.startsWith(word))),
    )
    .slice(0, MOST);
}

/** The number in a receipt's barcode, or typed as `412`, `#412` or `receipt 000412`. */
export function receiptNumberIn(text: string): number | null {
  const code = readSaleCode(text);
  if (code?.kind === 'receipt') return code.number;
  const digits = /^(?:receipt\s*)?#?(\d{1,7})$/i.exec(text.trim())?.[1];
  return Number(digits) || null;
}
