import { type Kysely, Migrator, sql } from 'kysely';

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
  if (error) throw error;
}
