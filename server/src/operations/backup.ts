import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { VERSION } from '@consign/domain/version';

import type { Config } from '../config';
import { sqlitePath } from '../db/open-database';

const run = promisify(execFile);

export const dumpPath = (folder: string): string =>
  path.join(folder, 'consign-till.dump');
export const manifestPath = (folder: string): string =>
  path.join(folder, 'backup.json');

/** A backup has this in its name until it is whole, so that no half one is trusted. */
export const UNFINISHED = '.unfinished-';

/** What a backup leaves free, so that it never takes the room that sales need. */
const RESERVE_BYTES = 200_000_000;

const PAGES_PER_FLUSH = 500;

export async function runPostgresTool(
  tool: string,
  databaseUrl: string,
  args: string[],
  signal?: AbortSignal,
): Promise<void> {
  // Other users of the machine can read a command line, but not its environment.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await run(tool, ['--dbname', url.href, ...args], { env, signal });
}

const COPY_PROGRAM = `
  const [, driver, from, to] = process.argv;
  const [fs, os, Sqlite] = ['fs', 'os', driver].map(name => require(name));
  os.setPriority(Math.max(10, os.getPriority()));
  const source = new Sqlite(from, { readonly: true });
  // Outside a transaction, the copy would start again after each sale.
  source.exec('begin; select count(*) from sqlite_schema');
  const file = fs.openSync(to, 'wx');
  // Left to the end, all of it would go to disk at once, ahead of every commit.
  function progress() {
    fs.fdatasyncSync(file);
    return ${PAGES_PER_FLUSH};
  }
  source.backup(to, { progress }).then(() => {
    source.close();
    const copy = new Sqlite(to);
    copy.pragma('journal_mode = delete');
    const verdict = copy.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') throw new Error('The database is damaged. ' + verdict);
  });`;

/** In a process of its own, since it waits on the disk, which would stop every till. */
async function copySqlite(from: string, to: string, signal?: AbortSignal) {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const args = ['-e', COPY_PROGRAM, driver, from, to];
  await run(process.execPath, args, { signal });
}

/** By name, since a data folder may also hold its user's own files, or a disk's `lost+found`. */
const OTHER_FILES = ['secret.key', 'mail', 'bridge'];

export async function copyOtherFiles(from: string, to: string): Promise<void> {
  for (const name of OTHER_FILES) {
    const file = path.join(from, name);
    if (existsSync(file))
      await fs.cp(file, path.join(to, name), { recursive: true });
  }
}

async function checkRoom({ DATABASE_URL, DATA_DIR }: Config, folder: string) {
  const needed = DATABASE_URL ? 0 : (await fs.stat(sqlitePath(DATA_DIR))).size;
  const { bavail, bsize } = await fs.statfs(folder);
  if (bavail * bsize > needed + RESERVE_BYTES) return;
  const error = new Error(`The disk of ${folder} has no room for a backup.`);
  throw Object.assign(error, { code: 'ENOSPC' });
}

/** Copies one consistent moment into a new folder, while the shop trades. */
export async function backUp(
  config: Config,
  target: string,
  madeAt: Date,
  signal?: AbortSignal,
): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = config;
  const folder = path.resolve(target);
  if (existsSync(folder))
    throw new Error(`${folder} exists already. Name a new folder.`);
  await fs.mkdir(path.dirname(folder), { recursive: true, mode: 0o700 });
  await checkRoom(config, path.dirname(folder));
  const draft = await fs.mkdtemp(folder + UNFINISHED);
  try {
    if (DATABASE_URL) {
      const args = ['--format=custom', `--file=${dumpPath(draft)}`];
      await runPostgresTool('pg_dump', DATABASE_URL, args, signal);
    } else {
      await copySqlite(sqlitePath(DATA_DIR), sqlitePath(draft), signal);
    }
    await copyOtherFiles(DATA_DIR, draft);
    await fs.writeFile(
      manifestPath(draft),
      JSON.stringify({ madeAt, version: VERSION }),
      { flush: true },
    );
    await fs.rename(draft, folder);
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
}
