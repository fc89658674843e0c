import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty database: a SQLite file, or a new database on the
 * PostgreSQL at TEST_DATABASE_URL. Servers and processes can share `env`.
 */
export async function createTestDatabase() {
  const env: Record<string, string> = {
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'consign-till-')),
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await onPostgres(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: name,
    }).href;
  }
  async function remove() {
    if (env.DATABASE_URL)
      await onPostgres(`drop database ${name} with (force)`);
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}
