import { z } from 'zod';

import { shop, user } from '../accounts/schemas';
import { id, instant, queryInt } from '../api/fields';
import { defineRoute } from '../api/route';
import { consignor } from '../consignors/schemas';
import { hold } from '../holds/schemas';
import { item } from '../items/schemas';
import { lot } from '../lots/schemas';
import { photo } from '../photos/schemas';
import { registerLine } from '../police-register/schemas';
import { promotion } from '../promotions/schemas';

const changes = z.object({
  items: z.array(item),
  registerLines: z.array(registerLine),
  consignors: z.array(consignor),
  lots: z.array(lot),
  holds: z.array(hold),
  promotions: z.array(promotion),
  photos: z.array(photo),
  shop,
  user,
  cursor: z.int(),
  more: z.boolean(),
  /** The cursor that the last page will reach. */
  latest: z.int(),
  /** The server's time, by which a device corrects its own. */
  now: instant,
});
export type Changes = z.infer<typeof changes>;

export const getChanges = defineRoute({
  method: 'GET',
  path: '/sync',
  summary:
    'What changed after `since`, which is 0 or the last `cursor`; ask again while `more` is true',
  access: 'staff',
  query: z.object({
    since: queryInt.default(0),
    /** Leaves out the pieces that `/sync/stock` gave at this cursor, unless they changed since. */
    stockAt: queryInt.optional(),
  }),
  reply: changes,
});

export const getStock = defineRoute({
  method: 'GET',
  path: '/sync/stock',
  summary:
    'What a new device needs to sell, ahead of the shop’s history; while `after` is not null, ask again with it and `stockAt`',
  access: 'staff',
  query: z.object({ stockAt: queryInt.optional(), after: id.optional() }),
  reply: changes
    .pick({ items: true, consignors: true, promotions: true })
    .extend({ stockAt: z.int(), after: id.nullable() }),
});

export const registerDevice = defineRoute({
  method: 'POST',
  path: '/devices',
  summary: 'Get the number with which a device starts the SKUs that it makes',
  access: 'staff',
  body: z.object({ id }),
  reply: z.object({ id, number: z.int(), now: instant }),
});
