import { z } from 'zod';

import { cents, id, idParams, instant, pageSize, text } from '../api/fields';
import { defineRoute } from '../api/route';

import { mergeRequest } from './merge';
import {
  clash,
  item,
  itemDrafts,
  ITEMS_BODY_LIMIT,
  itemStatus,
} from './schemas';
import { writeOffRequest } from './write-off';

const itemsReply = z.object({ items: z.array(item) });

/** `clashes` holds what an edit with a `base` could not change. */
const editReply = itemsReply.extend({ clashes: z.array(clash).optional() });

export const putItems = defineRoute({
  method: 'PUT',
  path: '/items',
  summary:
    'Add pieces, or change the fields sent of known ones; all of them or none',
  access: 'staff',
  queued: true,
  body: z.object({ items: itemDrafts }),
  bodyLimit: ITEMS_BODY_LIMIT,
  reply: editReply,
});

export const listItems = defineRoute({
  method: 'GET',
  path: '/items',
  summary:
    'Pieces, newest first; `q` finds a SKU, an old code or the starts of words, and `before` takes the last id of a page',
  access: 'staff',
  query: z.object({
    id: id.optional(),
    q: text(200).optional(),
    status: itemStatus.optional(),
    consignorId: id.optional(),
    before: id.optional(),
    limit: pageSize,
  }),
  reply: itemsReply,
});

export const mergeItems = defineRoute({
  method: 'POST',
  path: '/items/:id/merge',
  summary: 'Keep this piece and mark another record of it as merged',
  access: 'staff',
  queued: true,
  params: idParams,
  body: mergeRequest,
  reply: editReply,
});

export const giveBackItem = defineRoute({
  method: 'POST',
  path: '/items/:id/give-back',
  summary: 'Give a consigned piece back to its consignor',
  access: 'staff',
  queued: true,
  params: idParams,
  reply: itemsReply,
});

export const writeOffItem = defineRoute({
  method: 'POST',
  path: '/items/:id/write-off',
  summary: 'Take a piece out of stock with no sale, or put it back',
  access: 'staff',
  queued: true,
  params: idParams,
  body: writeOffRequest,
  reply: itemsReply,
});

export const listPriceChanges = defineRoute({
  method: 'GET',
  path: '/items/:id/price-changes',
  summary: 'A piece’s last 100 price changes and who made them, newest first',
  access: 'staff',
  params: idParams,
  reply: z.object({
    priceChanges: z.array(
      z.object({
        oldPrice: cents,
        newPrice: cents,
        userId: id.nullable(),
        userName: z.string(),
        changedAt: instant,
      }),
    ),
  }),
});
