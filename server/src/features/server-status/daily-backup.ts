import fs from 'node:fs/promises';

import type { Reason } from '@consign/domain/language/reason';
import { serverStatusReasons } from '@consign/domain/server-status/reasons';
import type { BackupStatus } from '@consign/domain/server-status/routes';

import type { Context } from '../../context';
import { addToSeries, listSeries } from '../../operations/backup-series';
import { hasRealShop } from '../accounts/shops';

const DAY_MS = 86_400_000;
const RETRY_MS = 10 * 60_000;

/** In memory, since a full disk is a likely cause. A new start tries again. */
const failures = new WeakMap<Context, { at: number; problem: Reason }>();

export const backupProblem = (ctx: Context): Reason | null =>
  failures.get(ctx)?.problem ?? null;

function problemOf(error: unknown): Reason {
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  if (syscall === 'spawn pg_dump')
    return serverStatusReasons.backupToolMissing();
  if (code === 'ENOSPC' || /SQLITE_FULL|No space left/.test(message))
    return serverStatusReasons.backupDiskFull();
  if (/^E(ACCES|PERM|ROFS|NOTDIR|EXIST|NOENT)$/.test(code))
    return serverStatusReasons.backupFolderClosed();
  return serverStatusReasons.backupFailed();
}

/** One that a clock set ahead has dated in the future must not stop all others. */
async function lastBackupAt({ config, now }: Context): Promise<Date | null> {
  const series = await listSeries(config).catch(() => []);
  return series.find(({ madeAt }) => madeAt <= now())?.madeAt ?? null;
}

export async function backUpIfDue(ctx: Context): Promise<void> {
  const now = ctx.now().getTime();
  const last = await lastBackupAt(ctx);
  if (last && now - last.getTime() < DAY_MS) return void failures.delete(ctx);
  const failure = failures.get(ctx);
  if (failure && Math.abs(now - failure.at) < RETRY_MS) return;
  if (!(await hasRealShop(ctx.db))) return;
  try {
    await addToSeries(ctx.config, ctx.now(), ctx.closing);
    failures.delete(ctx);
  } catch (error) {
    if (ctx.closing.aborted) return;
    failures.set(ctx, { at: now, problem: problemOf(error) });
    ctx.log.error({ err: error }, 'The daily backup failed');
  }
}

async function isOnSameDisk({ config }: Context): Promise<boolean> {
  const { DATABASE_URL, DATA_DIR, BACKUP_DIR } = config;
  const host = DATABASE_URL ? new URL(DATABASE_URL).hostname : '';
  if (!['', 'localhost', '127.0.0.1', '[::1]'].includes(host)) return false;
  const diskOf = (folder: string) => fs.stat(folder).then(({ dev }) => dev);
  const data = await diskOf(DATA_DIR);
  return data === (await diskOf(BACKUP_DIR).catch(() => data));
}

export const backupStatus = async (ctx: Context): Promise<BackupStatus> => ({
  lastAt: (await lastBackupAt(ctx))?.toISOString() ?? null,
  onSameDisk: await isOnSameDisk(ctx),
  problem: backupProblem(ctx),
});
