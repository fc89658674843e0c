import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { type Config, readConfig } from '../config';
import { sqlitePath } from '../db/open-database';

export interface Places {
  /** Where the command was typed. */
  current: string;
  home: string;
  /** The clone or the installed package that it runs from. */
  program: string;
}

/** Version 0.1 left an empty database in every folder that it was started from. */
export function holdsShops(folder: string): boolean {
  if (!existsSync(sqlitePath(folder))) return false;
  const file = new Sqlite(sqlitePath(folder));
  try {
    const isSetUp = file.pragma('table_info(shops)') as unknown[];
    const query = 'select 1 from shops where practice = 0';
    return isSetUp.length > 0 && file.prepare(query).get() !== undefined;
  } finally {
    file.close();
  }
}

/**
 * The data folder when DATA_DIR is not set: `data` in a clone, and otherwise one
 * in the user's home. Version 0.1 used `data` wherever it was started, so such
 * a folder is still used from there, and from then on is found from anywhere.
 */
export function findDataFolder(
  { current, home, program }: Places,
  onPostgres: boolean,
): string {
  const isInUse = (folder: string) =>
    onPostgres
      ? existsSync(path.join(folder, 'secret.key'))
      : holdsShops(folder);
  const startedIn = path.join(current, 'data');
  if (existsSync(path.join(program, 'server/src')))
    return isInUse(startedIn) ? startedIn : path.join(program, 'data');

  const own = path.join(home, '.consign-till');
  const pointer = path.join(own, 'data-folder.txt');
  const usual = existsSync(pointer)
    ? readFileSync(pointer, 'utf8').trim()
    : path.join(own, 'data');
  if (isInUse(usual)) return isInUse(startedIn) ? startedIn : usual;
  const earlier = [startedIn, path.join(home, 'data')].find(isInUse);
  if (!earlier) return usual;
  mkdirSync(own, { recursive: true, mode: 0o700 });
  writeFileSync(pointer, earlier);
  return earlier;
}

/** The settings of a command, which says where its data is. */
export function commandConfig(program: string): Config {
  const { env } = process;
  const DATA_DIR =
    env.DATA_DIR ||
    findDataFolder(
      { current: process.cwd(), home: homedir(), program },
      Boolean(env.DATABASE_URL),
    );
  const config = readConfig({ ...env, DATA_DIR });
  const database = config.DATABASE_URL && new URL(config.DATABASE_URL);
  console.log(
    database
      ? `Data: PostgreSQL at ${database.host}${database.pathname}, and ${config.DATA_DIR}`
      : `Data: ${config.DATA_DIR}`,
  );
  return config;
}
