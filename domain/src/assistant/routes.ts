import { z } from 'zod';

import { id } from '../api/fields';
import { defineRoute } from '../api/route';

import { actionResult, answer, question } from './schemas';

export const ask = defineRoute({
  method: 'POST',
  path: '/assistant/ask',
  summary:
    'Answer a question about the shop, once the user has consented. It changes nothing',
  access: 'staff',
  body: z.object({ question }),
  reply: answer,
});

export const confirmAction = defineRoute({
  method: 'POST',
  path: '/assistant/confirm',
  summary: 'Carry out a proposed action, once, if its figures still hold',
  access: 'staff',
  body: z.object({ id }),
  reply: actionResult,
});
