import { z } from 'zod';

import { pageSize } from '../api/fields';
import { defineRoute } from '../api/route';
import { item, ITEMS_BODY_LIMIT } from '../items/schemas';

import { lot, lotDraft } from './schemas';

export const createLot = defineRoute({
  method: 'POST',
  path: '/lots',
  summary: 'Enter a purchase lot and its pieces, sharing out its cost',
  access: 'staff',
  queued: true,
  body: lotDraft,
  bodyLimit: ITEMS_BODY_LIMIT,
  reply: lot.extend({ items: z.array(item) }),
});

export const listLots = defineRoute({
  method: 'GET',
  path: '/lots',
  summary: 'Purchase lots, newest first',
  access: 'staff',
  query: z.object({ limit: pageSize }),
  reply: z.object({ lots: z.array(lot) }),
});
