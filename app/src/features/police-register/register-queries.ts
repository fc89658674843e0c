import {
  type ChainHead,
  emptyChain,
  firstBrokenLink,
} from '@consign/domain/chain/hash-chain';
import type { ChainCheck } from '@consign/domain/chain/schemas';
import { hashedText } from '@consign/domain/police-register/lines';
import type {
  HeldLine,
  RegisterLine,
} from '@consign/domain/police-register/schemas';
import {
  addDays,
  type DayRange,
  dayStart,
} from '@consign/domain/time/shop-time';

import { selectRecords, type Sql } from '@app/db/database';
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

/** The lines entered on these days, in the register's own order. */
export const linesEntered = (
  { from, to }: Partial<DayRange>,
  timeZone: string,
): RecordSource => ({
  ...allLines,
  where: 'entered_at >= ? AND entered_at < ?',
  params: [
    from ? dayStart(from, timeZone) : '',
    to ? dayStart(addDays(to, 1), timeZone) : 'Z',
  ],
  orderBy: 'seq NULLS LAST, n',
});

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
