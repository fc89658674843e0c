import { z } from 'zod';

import { id, idParams, pageSize } from '../api/fields';
import { defineRoute } from '../api/route';

import { actionResult, answer, answerDetails, question } from './schemas';

export const ask = defineRoute({
  method: 'POST',
  path: '/assistant/ask',
  summary:
    'Answer a question about the shop, once the user has consented. It changes nothing',
  access: 'staff',
  body: z.object({ question }),
  reply: answer,
});

export const getAnswerDetails = defineRoute({
  method: 'GET',
  path: '/assistant/answers/:id',
  summary:
    'One of the user’s own questions answered afresh, with the records behind the figure',
  access: 'staff',
  params: idParams,
  query: z.object({ limit: pageSize }),
  reply: answerDetails,
});

export const confirmAction = defineRoute({
  method: 'POST',
  path: '/assistant/confirm',
  summary: 'Carry out a proposed action, once, if its figures still hold',
  access: 'staff',
  body: z.object({ id }),
  reply: actionResult,
});
