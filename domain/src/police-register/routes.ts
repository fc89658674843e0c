import { z } from 'zod';

import { idParams, pageSize, queryInt } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';
import { chainCheck } from '../chain/schemas';

import { correction, registerLine } from './schemas';

export const listRegisterLines = defineRoute({
  method: 'GET',
  path: '/register-lines',
  summary: 'Police register lines by rising `seq`, after the number `after`',
  access: 'staff',
  query: z.object({
    after: queryInt.max(2_000_000_000).default(0),
    limit: pageSize,
  }),
  reply: z.object({ registerLines: z.array(registerLine) }),
});

export const correctRegisterLine = defineRoute({
  method: 'POST',
  path: '/register-lines',
  summary: 'Add a line that corrects an earlier one',
  access: 'staff',
  queued: true,
  body: correction,
  reply: registerLine,
});

export const checkRegister = defineRoute({
  method: 'GET',
  path: '/register-lines/check',
  summary: 'Check that no line was altered or removed',
  access: 'staff',
  reply: chainCheck,
});

export const refusedLineChanges = (['PUT', 'PATCH', 'DELETE'] as const).map(
  method =>
    defineRoute({
      method,
      path: '/register-lines/:id',
      summary: 'Always refused with 409: a saved line never changes',
      access: 'staff',
      params: idParams,
      reply: emptyReply,
    }),
);
