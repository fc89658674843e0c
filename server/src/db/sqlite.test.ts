import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { sqliteDialect } from './sqlite';

test('erased text leaves the file, also what an earlier release erased', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'consign-till-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'shop.db');
  const traces = () =>
    readFileSync(file, 'latin1')
      .match(/secret \d/g)
      ?.sort();
  new Sqlite(file)
    .exec(
      `create table notes (id integer, text text);
       insert into notes values (1, 'secret 1'), (2, 'secret 2'), (3, 'secret 3');
       delete from notes where id = 1`,
    )
    .close();
  expect(traces()).toEqual(['secret 1', 'secret 2', 'secret 3']);

  const db = new Kysely({ dialect: sqliteDialect(file) });
  await sql`delete from notes where id = 2`.execute(db);
  await db.destroy();
  expect(traces()).toEqual(['secret 3']);
});
