import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import Sqlite from 'better-sqlite3';

import { ERAS } from '@consign/domain/sync/cursor';

import type { Config } from '../config';
import type { Context } from '../context';
import { sqlitePath } from '../db/open-database';

import { checkDatabaseExists, withContext } from './with-context';

const dumpPath = (folder: string) => path.join(folder, 'consign-till.dump');

const exists = (file: string) =>
  fs.access(file).then(
    () => true,
    () => false,
  );

async function runPostgresTool(
  tool: string,
  databaseUrl: string,
  args: string[],
): Promise<void> {
  // Other users of the machine can read a command line, but not its environment.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, ['--dbname', url.href, ...args], { env });
}

/** The keys and saved e-mails: everything in a folder but its database. */
function copyFiles(from: string, to: string): Promise<void> {
  const filter = (file: string) =>
    !file.startsWith(sqlitePath(from)) && file !== dumpPath(from);
  return fs.cp(from, to, { recursive: true, filter });
}

/** Copies one consistent moment into a new folder, while the shop trades. */
export async function backUp(config: Config, target: string): Promise<void> {
  const folder = path.resolve(target);
  if (await exists(folder))
    throw new Error(`${folder} exists already. Name a new folder.`);
  checkDatabaseExists(config);
  // Under another name until it is whole, so that no half backup is trusted.
  await fs.mkdir(path.dirname(folder), { recursive: true });
  const draft = await fs.mkdtemp(`${folder}.unfinished-`);
  try {
    if (config.DATABASE_URL) {
      await runPostgresTool('pg_dump', config.DATABASE_URL, [
        '--format=custom',
        `--file=${dumpPath(draft)}`,
      ]);
    } else {
      const live = new Sqlite(sqlitePath(config.DATA_DIR), { readonly: true });
      live.prepare('vacuum into ?').run(sqlitePath(draft));
      live.close();
    }
    if (await exists(config.DATA_DIR)) await copyFiles(config.DATA_DIR, draft);
    await fs.rename(draft, folder);
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
}

/**
 * Devices have seen changes, and pieces wear labels, from after the backup.
 * The devices must sync afresh, and those SKUs must never go to other pieces.
 */
async function leaveLostTimeBehind({ db }: Context): Promise<void> {
  await db
    .updateTable('shops')
    .set(shop => ({
      syncEra: randomInt(1, ERAS),
      lastDeviceNumber: shop('lastDeviceNumber', '+', 100),
      lastSkuCounter: shop('lastSkuCounter', '+', 200_000),
    }))
    .execute();
}

/** Puts a backup into an empty DATA_DIR and database. It never overwrites. */
export async function restore(config: Config, source: string): Promise<void> {
  const folder = path.resolve(source);
  const saved = config.DATABASE_URL ? dumpPath(folder) : sqlitePath(folder);
  if (!(await exists(saved))) {
    throw new Error(
      `${saved} is missing. A backup restores to the kind of database that it came from.`,
    );
  }
  await fs.mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  if ((await fs.readdir(config.DATA_DIR)).length > 0) {
    throw new Error(
      `${config.DATA_DIR} is not empty. Stop the server and move that folder aside first.`,
    );
  }
  if (config.DATABASE_URL) {
    await runPostgresTool('pg_restore', config.DATABASE_URL, [
      '--single-transaction',
      '--no-owner',
      saved,
    ]);
  } else {
    await fs.copyFile(saved, sqlitePath(config.DATA_DIR));
  }
  await copyFiles(folder, config.DATA_DIR);
  await withContext(config, leaveLostTimeBehind);
}
