import { z } from 'zod';

import { day, idParams, pageSize, text } from '../api/fields';
import { defineRoute } from '../api/route';

import { hold, holdRequest, holdStatus } from './schemas';

export const createHold = defineRoute({
  method: 'POST',
  path: '/holds',
  summary:
    'Put pieces aside for a customer, all or none. `POST /sales` takes its deposits as `vouchers`, and collects it with `holdId`',
  access: 'staff',
  body: holdRequest,
  bodyLimit: 1_000_000,
  reply: hold,
});

export const listHolds = defineRoute({
  method: 'GET',
  path: '/holds',
  summary:
    'Open holds by their last day, or closed ones, the latest first. `code` finds a slip of any status',
  access: 'staff',
  query: z.object({
    status: holdStatus.default('open'),
    code: text(40).optional(),
    limit: pageSize.default(1000),
  }),
  reply: z.object({ holds: z.array(hold), today: day }),
});

export const getHold = defineRoute({
  method: 'GET',
  path: '/holds/:id',
  summary: 'One hold, with its deposits',
  access: 'staff',
  params: idParams,
  reply: hold,
});

export const extendHold = defineRoute({
  method: 'PATCH',
  path: '/holds/:id',
  summary: 'Change an open hold’s last day',
  access: 'staff',
  params: idParams,
  body: z.object({ until: day }),
  reply: hold,
});

export const releaseHold = defineRoute({
  method: 'POST',
  path: '/holds/:id/release',
  summary:
    'Put a hold’s pieces back on sale. Its deposits stay as credit notes, until they are spent or refunded',
  access: 'staff',
  params: idParams,
  reply: hold,
});
