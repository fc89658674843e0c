import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { withShortCheckpoints } from './short-checkpoints';
import { LOG_PAGES, sqliteDialect } from './sqlite';
import type { Db } from './tables';

test('the log is short during bulk work, and long again however that ends', async () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'checkpoints-'));
  const db: Db = new Kysely({
    dialect: sqliteDialect(path.join(folder, 'shop.db')),
  });
  onTestFinished(async () => {
    await db.destroy();
    rmSync(folder, { recursive: true });
  });
  const logPages = async () =>
    (
      await sql<{
        wal_autocheckpoint: number;
      }>`pragma wal_autocheckpoint`.execute(db)
    ).rows[0]?.wal_autocheckpoint;
  const ctx = { db, engine: 'sqlite' } as const;

  expect(await withShortCheckpoints(ctx, logPages)).toBeLessThan(LOG_PAGES);
  expect(await logPages()).toBe(LOG_PAGES);
  const failing = withShortCheckpoints(ctx, async () => {
    expect(await logPages()).toBeLessThan(LOG_PAGES);
    throw new Error('Cut short');
  });
  await expect(failing).rejects.toThrow('Cut short');
  expect(await logPages()).toBe(LOG_PAGES);
});
