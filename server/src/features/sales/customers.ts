import { type Expression, sql, type SqlBool } from 'kysely';

import type { Customer } from '@consign/domain/sales/schemas';
import { fold } from '@consign/domain/text/words';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

/** One customer is one e-mail address or, without any, one name. */
export const customerKey = (customer: Customer | null): string | null =>
  customer && (customer.email || fold(customer.name) || null);

export async function rememberCustomer(
  write: ShopWrite,
  customer: Customer | null,
): Promise<void> {
  const key = customerKey(customer);
  if (!customer || !key) return;
  const search = fold(`${customer.name} ${customer.email}`);
  await write.db
    .insertInto('customers')
    .values({ shopId: write.shopId, key, search, ...customer })
    .onConflict(clash => {
      const known = clash.columns(['shopId', 'key']);
      return customer.name
        ? known.doUpdateSet({ name: customer.name, search })
        : known.doNothing();
    })
    .execute();
}

function matching(db: Db, shopId: string, typed: string) {
  const pattern = `%${fold(typed).replace(/[!%_]/g, '!$&')}%`;
  return db
    .selectFrom('customers')
    .where('customers.shopId', '=', shopId)
    .where(sql<SqlBool>`search like ${pattern} escape '!'`);
}

/** For a query on sales or their lines: the customer's name or e-mail has this in it. */
export const customerMatches = (
  db: Db,
  shopId: string,
  typed: string,
): Expression<SqlBool> =>
  sql`customer_key in ${matching(db, shopId, typed).select('key')}`;

export const findCustomers = (
  db: Db,
  shopId: string,
  { q, limit }: { q: string; limit: number },
): Promise<Customer[]> =>
  matching(db, shopId, q)
    .select(['name', 'email'])
    .orderBy('search')
    .limit(limit)
    .execute();
