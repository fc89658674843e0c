import { sql } from 'kysely';

import { userLabel } from '@consign/domain/accounts/schemas';
import { isVocabulary } from '@consign/domain/assistant/language/clues';
import { mayBeNamed } from '@consign/domain/assistant/language/names';
import { normalize } from '@consign/domain/assistant/language/normalize';
import type { Named, ShopNames } from '@consign/domain/assistant/query';
import { fold } from '@consign/domain/text/words';

import { batches } from '../../db/batches';
import type { Db } from '../../db/tables';

/** How one of each brand's pieces spells it. */
export async function brandNames(
  db: Db,
  shopId: string,
  keys: string[],
): Promise<Named[]> {
  const names: Named[] = [];
  for (const batch of batches(keys)) {
    const { rows } = await sql<{ id: string; name: string | null }>`
      with brands (id) as (values ${sql.join(batch.map(key => sql`(${key})`))})
      select id, (select brand from items where shop_id = ${shopId} and brand_key = brands.id limit 1) as name
      from brands`.execute(db);
    names.push(...rows.map(({ id, name }) => ({ id, name: name ?? id })));
  }
  return names;
}

/** Hops along the index from one brand to the next, instead of reading every piece. */
async function brands(
  db: Db,
  shopId: string,
  question: string,
): Promise<Named[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive brands (id) as (
      select min(brand_key) from items where shop_id = ${shopId} and brand_key > ''
      union all
      select (select min(brand_key) from items where shop_id = ${shopId} and brand_key > brands.id)
      from brands where brands.id is not null
    )
    select id from brands where id is not null`.execute(db);
  const text = normalize(question);
  const keys = rows.map(({ id }) => id).filter(key => mayBeNamed(key, text));
  return brandNames(db, shopId, keys);
}

async function staff(db: Db, shopId: string): Promise<Named[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.name', 'users.email'])
    .where('members.shopId', '=', shopId)
    .execute();
  return rows.map(row => ({
    id: row.id,
    name: userLabel(row),
    tag: row.email,
  }));
}

/** A supplier's different spellings are one name. */
async function suppliers(db: Db, shopId: string): Promise<Named[]> {
  const rows = await db
    .selectFrom('lots')
    .select('supplier')
    .distinct()
    .where('shopId', '=', shopId)
    .execute();
  const names = new Map(rows.map(({ supplier }) => [fold(supplier), supplier]));
  return [...names].map(([id, name]) => ({ id, name }));
}

/** Customers can be very many, so only those that share a word with the question are read. */
async function customers(
  db: Db,
  shopId: string,
  question: string,
): Promise<Named[]> {
  const typed =
    fold(question.replace(/['’]s?\b/g, ' ')).match(
      /[\p{L}\d][\p{L}\d@._+-]+[\p{L}\d]/gu,
    ) ?? [];
  const words = typed.filter(word => !isVocabulary(word)).slice(0, 6);
  if (words.length === 0) return [];
  const rows = await db
    .selectFrom('customers')
    .select(['key as id', 'name', 'email'])
    .where('shopId', '=', shopId)
    .where(eb =>
      eb.or(
        words.map(word => eb(sql`' ' || search || ' '`, 'like', `% ${word} %`)),
      ),
    )
    .limit(1000)
    .execute();
  return rows.map(({ id, name, email }) => ({
    id,
    name: name || email,
    ...(name && email && { tag: email }),
  }));
}

/** The names that a question may use. */
export async function readShopNames(
  db: Db,
  shopId: string,
  question: string,
): Promise<ShopNames> {
  return {
    brand: await brands(db, shopId, question),
    consignor: await db
      .selectFrom('consignors')
      .select(['id', 'name', 'number as tag'])
      .where('shopId', '=', shopId)
      .execute(),
    staff: await staff(db, shopId),
    supplier: await suppliers(db, shopId),
    customer: await customers(db, shopId, question),
  };
}
