import type { Consignor } from '@consign/domain/consignors/schemas';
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
      words.every(word =>
        searchWords(title()).some(own => own.startsWith(word)),
      ),
    )
    .slice(0, MOST);
}
