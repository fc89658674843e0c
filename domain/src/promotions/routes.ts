import { z } from 'zod';

import { day, idParams } from '../api/fields';
import { defineRoute } from '../api/route';

import { promotion, promotionRequest } from './schemas';

export const createPromotion = defineRoute({
  method: 'POST',
  path: '/promotions',
  summary:
    'Take a percent off some pieces between two days. Tills apply it by themselves',
  access: 'owner',
  body: promotionRequest,
  bodyLimit: 1_000_000,
  reply: promotion,
});

export const listPromotions = defineRoute({
  method: 'GET',
  path: '/promotions',
  summary: 'Promotions, by falling last day',
  access: 'staff',
  reply: z.object({ promotions: z.array(promotion), today: day }),
});

export const stopPromotion = defineRoute({
  method: 'POST',
  path: '/promotions/:id/stop',
  summary: 'End a promotion now, or call off one that has not begun',
  access: 'owner',
  params: idParams,
  reply: promotion,
});
