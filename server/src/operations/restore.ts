import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { isWellBefore } from '@consign/domain/server-status/clock';

import { type Config, defaultBackupDir } from '../config';
import { sqlitePath } from '../db/open-database';

import {
  copyOtherFiles,
  dumpPath,
  manifestPath,
  runPostgresTool,
} from './backup';
import { isInSeries } from './backup-series';
import { recordRestore } from './record-restore';
import { withContext } from './with-context';

/** While this file is there, the database lacks the marks of its restore. */
const unfinishedPath = ({ DATA_DIR }: Config) =>
  path.join(DATA_DIR, 'restore-unfinished');

/** Trading on a backup that lacks those marks would give its lost numbers again. */
export function checkNoUnfinishedRestore(config: Config): void {
  if (existsSync(manifestPath(config.DATA_DIR))) {
    throw new Error(
      `${config.DATA_DIR} is a backup, or a copy of one. Move it aside, and put it back with “consign-till restore FOLDER”, so that no receipt number is given twice.`,
    );
  }
  if (!existsSync(unfinishedPath(config))) return;
  throw new Error(
    `A restore into ${config.DATA_DIR} did not finish. Empty that folder, and any PostgreSQL database, and restore again.`,
  );
}

/** Version 0.1 wrote no manifest. */
async function madeAtOf(folder: string): Promise<string | undefined> {
  if (!existsSync(manifestPath(folder))) return undefined;
  const text = await fs.readFile(manifestPath(folder), 'utf8');
  return z.object({ madeAt: z.iso.datetime() }).parse(JSON.parse(text)).madeAt;
}

/** How often this backup, or its series, was restored before. A read-only disk keeps no count. */
async function countRestore(folder: string): Promise<number> {
  const file = path.join(
    isInSeries(folder) ? path.dirname(folder) : folder,
    'restores.txt',
  );
  const before = Number(await fs.readFile(file, 'utf8').catch(() => 0)) || 0;
  await fs.writeFile(file, String(before + 1)).catch(() => {});
  return before;
}

async function checkEmpty({ DATA_DIR, BACKUP_DIR }: Config): Promise<void> {
  const backups = [BACKUP_DIR, defaultBackupDir(DATA_DIR)];
  const isHarmless = (name: string) =>
    name === 'lost+found' || backups.includes(path.join(DATA_DIR, name));
  if ((await fs.readdir(DATA_DIR)).every(isHarmless)) return;
  throw new Error(
    `${DATA_DIR} is not empty. Stop the server and move that folder aside first.`,
  );
}

/** Puts a backup into an empty DATA_DIR and database. It never overwrites. */
export async function restore(config: Config, source: string): Promise<void> {
  const folder = path.resolve(source);
  const saved = config.DATABASE_URL ? dumpPath(folder) : sqlitePath(folder);
  if (!existsSync(saved)) {
    throw new Error(
      `${saved} is missing. A backup restores to the kind of database that it came from.`,
    );
  }
  const madeAt = await madeAtOf(folder);
  if (madeAt && isWellBefore(new Date().toISOString(), madeAt)) {
    throw new Error(
      `This computer’s clock is before the backup’s date, ${madeAt}. Set it right first: new receipt numbers are taken from it.`,
    );
  }
  await fs.mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  await checkEmpty(config);
  await fs.writeFile(unfinishedPath(config), '', { flush: true });
  if (config.DATABASE_URL) {
    const args = ['--single-transaction', '--no-owner', saved];
    await runPostgresTool('pg_restore', config.DATABASE_URL, args).catch(
      async (error: unknown) => {
        // Its one transaction has left the database as it was.
        await fs.rm(unfinishedPath(config));
        throw error;
      },
    );
  } else {
    await fs.copyFile(saved, sqlitePath(config.DATA_DIR));
    await fs.chmod(sqlitePath(config.DATA_DIR), 0o600);
  }
  await copyOtherFiles(folder, config.DATA_DIR);
  const earlierRestores = await countRestore(folder);
  await withContext(config, ctx =>
    recordRestore(ctx, { madeAt, earlierRestores }),
  );
  await fs.rm(unfinishedPath(config));
}
