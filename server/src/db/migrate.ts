import { type Kysely, Migrator, sql } from 'kysely';

import { VERSION } from '@consign/domain/version';

import type { Engine } from '../context';

import { migrations } from './migrations';
import type { Db } from './tables';

export async function migrate(db: Db, engine: Engine): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]) => {
    async function up(trx: Kysely<unknown>) {
      for (const statement of statements(engine))
        await sql.raw(statement).execute(trx);
    }
    return [name, { up }] as const;
  });
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  // Kysely's words for a migration that ran here and is not in our list.
  if (/previously executed migration \S+ is missing/.test(String(error))) {
    throw new Error(
      `This data was saved by a newer version of Consign Till than this one (${VERSION}). It is unharmed: install the newer version again.`,
    );
  }
  if (error) throw error;
}
