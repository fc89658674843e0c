import fs from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../config';

import { backUp, UNFINISHED } from './backup';

const DAY_MS = 86_400_000;

/** The latest backup is kept from each of so many days, weeks and months. */
const KEPT = [
  { days: 1, count: 7 },
  { days: 7, count: 4 },
  { days: 30, count: 3 },
];

interface Backup {
  folder: string;
  madeAt: Date;
}

/** `backup-2027-01-06T133000Z`: Windows allows no colon. */
const NAME = /^backup-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z$/;
export const nameAt = (moment: Date): string =>
  `backup-${moment.toISOString().slice(0, 19).replaceAll(':', '')}Z`;

export const isInSeries = (folder: string): boolean =>
  NAME.test(path.basename(folder));

/** The backups that we named under BACKUP_DIR, the latest first. */
export async function listSeries({ BACKUP_DIR }: Config): Promise<Backup[]> {
  const names = (await fs.readdir(BACKUP_DIR)).filter(isInSeries);
  return names
    .sort()
    .reverse()
    .map(name => ({
      folder: path.join(BACKUP_DIR, name),
      madeAt: new Date(name.replace(NAME, '$1:$2:$3Z')),
    }));
}

/** By count and not by age, so that neither a holiday nor a wrong clock empties it. */
function spareAmong(series: Backup[]): Backup[] {
  const kept = KEPT.flatMap(({ days, count }) => {
    const periodOf = ({ madeAt }: Backup) =>
      Math.floor(madeAt.getTime() / (days * DAY_MS));
    const periods = series.map(periodOf);
    return series
      .filter((backup, at) => periods.indexOf(periodOf(backup)) === at)
      .slice(0, count);
  });
  return series.filter(backup => !kept.includes(backup));
}

/** What a crash left. A younger one may be another server's, still being written. */
async function abandonedDrafts(dir: string, now: Date): Promise<string[]> {
  const dayBefore = nameAt(new Date(now.getTime() - DAY_MS / 2));
  return (await fs.readdir(dir))
    .filter(name => {
      const [start = '', rest] = name.split(UNFINISHED);
      return rest && isInSeries(start) && start < dayBefore;
    })
    .map(name => path.join(dir, name));
}

const removeAll = async (folders: string[]) => {
  for (const folder of folders)
    await fs.rm(folder, { recursive: true, force: true });
};

/** Makes a backup under BACKUP_DIR, then thins out the older ones. Gives its folder. */
export async function addToSeries(
  config: Config,
  now: Date,
  signal?: AbortSignal,
): Promise<string> {
  const { BACKUP_DIR } = config;
  await fs.mkdir(BACKUP_DIR, { recursive: true, mode: 0o700 });
  await removeAll(await abandonedDrafts(BACKUP_DIR, now));
  const folder = path.join(BACKUP_DIR, nameAt(now));
  await backUp(config, folder, now, signal);
  const past = (await listSeries(config)).filter(({ madeAt }) => madeAt <= now);
  await removeAll(spareAmong(past).map(spare => spare.folder));
  return folder;
}
