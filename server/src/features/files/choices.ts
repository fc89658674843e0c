import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { FileChoiceRow } from './tables';

type Topic = FileChoiceRow['topic'];

/** What a shop has said once about its files, by name. */
export async function readChoices(
  db: Db,
  shopId: string,
  topic: Topic,
): Promise<Record<string, string>> {
  const rows = await db
    .selectFrom('fileChoices')
    .select(['name', 'value'])
    .where('shopId', '=', shopId)
    .where('topic', '=', topic)
    .execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function saveChoices(
  { db, shopId }: ShopWrite,
  topic: Topic,
  choices: Record<string, string>,
): Promise<void> {
  const rows = Object.entries(choices).map(([name, value]) => ({
    shopId,
    topic,
    name,
    value,
  }));
  if (rows.length === 0) return;
  await db
    .insertInto('fileChoices')
    .values(rows)
    .onConflict(clash =>
      clash
        .columns(['shopId', 'topic', 'name'])
        .doUpdateSet(eb => ({ value: eb.ref('excluded.value') })),
    )
    .execute();
}
