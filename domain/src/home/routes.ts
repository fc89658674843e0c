import { z } from 'zod';

import { day, instant } from '../api/fields';
import { defineRoute } from '../api/route';
import { unsettled } from '../sales/unsettled';
import { serverTodo } from '../server-status/routes';

const home = z.object({
  today: day,
  /** Today's sales, net of today's refunds. */
  total: z.int(),
  count: z.int(),
  /** Payments and refunds that somebody must still see to. */
  unsettled: z.array(unsettled),
  /** Card approvals that belong to no known payment. */
  unmatchedApprovals: z.int(),
  consignorsToPay: z.object({ count: z.int(), amount: z.int() }),
  /** When cash first moved since the register was last closed. */
  registerOpenSince: instant.nullable(),
  overdueHolds: z.int(),
  parcelsReady: z.int(),
  itemsToReceive: z.int(),
  /** For the owner. A reply that a device saved before 0.2 has none. */
  serverTodos: z.array(serverTodo).optional(),
});
export type Home = z.infer<typeof home>;

export const getHome = defineRoute({
  method: 'GET',
  path: '/home',
  summary: 'Today’s sales, and what is left to do',
  access: 'staff',
  reply: home,
});
