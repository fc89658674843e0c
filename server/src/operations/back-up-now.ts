import pg from 'pg';

import type { Config } from '../config';

import { backUp } from './backup';
import { addToSeries } from './backup-series';
import { holdsShops } from './data-folder';

/** Asked without `openDatabase`, since a backup made before an upgrade must not migrate. */
async function postgresHoldsShops(url: string): Promise<boolean> {
  const client = new pg.Client(url);
  await client.connect();
  const finds = async (query: string) =>
    (await client.query(query)).rows.length > 0;
  try {
    return (
      (await finds("select 1 where to_regclass('shops') is not null")) &&
      (await finds('select 1 from shops where practice = 0 limit 1'))
    );
  } finally {
    await client.end();
  }
}

/** The `backup` command. Gives the new folder. */
export async function backUpNow(
  config: Config,
  folder?: string,
): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = config;
  const hasShops = DATABASE_URL
    ? await postgresHoldsShops(DATABASE_URL)
    : holdsShops(DATA_DIR);
  if (!hasShops) {
    throw new Error(
      'There is no shop here to back up. Set DATA_DIR and DATABASE_URL as for the server.',
    );
  }
  if (!folder) return addToSeries(config, new Date());
  await backUp(config, folder, new Date());
  return folder;
}
