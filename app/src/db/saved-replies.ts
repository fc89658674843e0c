import type { Sql } from './database';

const KEPT = 200;

export async function readSavedReply(
  db: Sql,
  url: string,
): Promise<{ reply: unknown; at: number } | null> {
  const row = await db.first<{ reply: string; at: number }>(
    'SELECT reply, at FROM saved_replies WHERE url = ?',
    [url],
  );
  return row && { reply: JSON.parse(row.reply), at: row.at };
}

export async function saveReply(
  db: Sql,
  url: string,
  reply: unknown,
  at: number,
): Promise<void> {
  await db.run(
    `INSERT INTO saved_replies VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET reply = excluded.reply, at = excluded.at
     WHERE reply <> excluded.reply OR at < excluded.at - 60000`,
    [url, JSON.stringify(reply), at],
  );
  await db.run(
    `DELETE FROM saved_replies WHERE url IN
       (SELECT url FROM saved_replies ORDER BY at DESC LIMIT -1 OFFSET ${KEPT})`,
  );
}

export async function forgetSavedReplies(db: Sql): Promise<void> {
  await db.run('DELETE FROM saved_replies');
}
