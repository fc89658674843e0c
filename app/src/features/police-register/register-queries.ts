import {
  type ChainHead,
  emptyChain,
  firstBrokenLink,
} from '@consign/domain/chain/hash-chain';
import type { ChainCheck } from '@consign/domain/chain/schemas';
import { hashedText } from '@consign/domain/police-register/lines';
import type {
  HeldLine,
  RegisterContent,
  RegisterLine,
} from '@consign/domain/police-register/schemas';
import {
  addDays,
  type DayRange,
  dayStart,
} from '@consign/domain/time/shop-time';

import { type LocalDb, selectRecords, type Sql } from '@app/db/database';
import { wordsQuery } from '@app/db/items';
import { readMeta, writeMeta } from '@app/db/meta';
import { readRecords, type RecordSource } from '@app/db/record-source';

/** Every line, those that wait for a number first, then the newest. */
export const allLines: RecordSource = {
  table: 'register_lines',
  where: 'true',
  params: [],
  orderBy: 'seq DESC NULLS FIRST, n DESC',
  record: `json_set(data,
    '$.correctsSeq', (SELECT seq FROM register_lines AS earlier
      WHERE earlier.id = register_lines.corrects_id),
    '$.correction', json((SELECT json_object('id', id, 'seq', seq)
      FROM register_lines AS later WHERE later.corrects_id = register_lines.id
      ORDER BY later.n DESC LIMIT 1)))`,
};

export async function readLine(db: Sql, id: string): Promise<HeldLine | null> {
  const source = { ...allLines, where: 'id = ?', params: [id] };
  return (await readRecords<HeldLine>(db, source, 1))[0] ?? null;
}

/** The lines entered on these days and their later corrections, in the register's own order. */
export const linesEntered = (
  { from, to }: Partial<DayRange>,
  timeZone: string,
): RecordSource => {
  const period = [
    from ? dayStart(from, timeZone) : '',
    to ? dayStart(addDays(to, 1), timeZone) : 'Z',
  ];
  return {
    ...allLines,
    // Only corrections go through the recursion, which holds its rows in memory.
    where: `(entered_at >= ? AND entered_at < ? OR id IN (WITH RECURSIVE wanted (id) AS (
    SELECT later.id FROM register_lines AS later
    CROSS JOIN register_lines AS earlier ON earlier.id = later.corrects_id
    WHERE later.corrects_id IS NOT NULL AND earlier.entered_at >= ? AND earlier.entered_at < ?
    UNION
    SELECT later.id FROM wanted JOIN register_lines AS later ON later.corrects_id = wanted.id)
    SELECT id FROM wanted))`,
    params: [...period, ...period],
    orderBy: 'seq NULLS LAST, n',
  };
};

const INDEXED_AT_ONCE = 2000;

/** Indexes the lines that came since the last search, so that no download pays for it. Gives the last `n`. */
export async function indexLines(db: LocalDb): Promise<number> {
  const { last, firstPending } =
    (await db.first<{ last: number | null; firstPending: number | null }>(
      `SELECT (SELECT max(n) FROM register_lines) AS last,
       (SELECT min(n) FROM register_lines WHERE seq IS NULL) AS firstPending`,
    )) ?? {};
  const start = (await readMeta(db, 'linesIndexed')) ?? 0;
  for (let after = start; after < (last ?? 0); after += INDEXED_AT_ONCE) {
    const upTo = Math.min(after + INDEXED_AT_ONCE, last ?? 0);
    await db.transaction(async tx => {
      await tx.run(
        `INSERT OR REPLACE INTO line_words (rowid, words)
         SELECT n, concat_ws(' ', data ->> 'sku', data ->> 'description', data ->> 'sellerIdentity', data ->> 'note')
         FROM register_lines WHERE n > ? AND n <= ?`,
        [after, upTo],
      );
      // A line with no number can still be replaced, so it is indexed again next time.
      await writeMeta(
        tx,
        'linesIndexed',
        Math.min(upTo, (firstPending ?? Infinity) - 1),
      );
    });
  }
  return last ?? 0;
}

/** By a line's number, or the starts of its words. `indexed` is what `indexLines` gave. */
export const linesMatching = (text: string, indexed: number): RecordSource => ({
  ...allLines,
  where: `n <= ? AND n IN (SELECT rowid FROM line_words WHERE line_words MATCH ?
    UNION SELECT n FROM register_lines WHERE seq = ?)`,
  params: [indexed, wordsQuery(text), Number(text) || 0],
});

/** A consignor's lines that no correction has replaced. */
export const consignorsLines = (
  db: Sql,
  consignorId: string,
): Promise<RegisterContent[]> =>
  selectRecords(
    db,
    `WITH RECURSIVE found (id, data) AS (
       SELECT line.id, line.data FROM items CROSS JOIN register_lines AS line USING (id)
       WHERE consignor_id = ?
       UNION
       SELECT later.id, later.data FROM found JOIN register_lines AS later ON later.corrects_id = found.id)
     SELECT data FROM found
     WHERE NOT EXISTS (SELECT 1 FROM register_lines WHERE corrects_id = found.id)`,
    [consignorId],
  );

/** Checks the device's own copy of the chain, a page at a time. */
export async function checkHeldChain(db: Sql): Promise<ChainCheck> {
  let head: ChainHead = emptyChain;
  for (;;) {
    const lines: RegisterLine[] = await selectRecords(
      db,
      'SELECT data FROM register_lines WHERE seq > ? ORDER BY seq LIMIT 500',
      [head.seq],
    );
    const last = lines.at(-1);
    if (!last) return { entries: head.seq, brokenAt: null };
    const brokenAt = firstBrokenLink(
      head,
      lines.map(line => ({ ...line, content: hashedText(line) })),
    );
    if (brokenAt !== null) return { entries: last.seq, brokenAt };
    head = last;
  }
}
