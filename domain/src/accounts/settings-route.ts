import { defineRoute } from '../api/route';
import { iban } from '../money/iban';

import { shop, shopSettings } from './schemas';

// Apart from the other account routes so that signing in loads no IBAN tables.
export const updateShop = defineRoute({
  method: 'PATCH',
  path: '/shop',
  summary: 'Change any of the shop’s settings',
  access: 'owner',
  body: shopSettings.extend({ iban: iban.nullable() }).partial(),
  reply: shop,
});
