import { z } from 'zod';

import { cents, idParams, pageSize } from '../api/fields';
import { defineRoute } from '../api/route';

import {
  cashMoveRequest,
  closeRequest,
  drawerReport,
  registerClose,
} from './schemas';

export const getDrawer = defineRoute({
  method: 'GET',
  path: '/drawer',
  summary: 'The running report since the last close',
  access: 'staff',
  reply: drawerReport,
});

export const getOpenDrawerId = defineRoute({
  method: 'GET',
  path: '/drawer/id',
  summary: 'The open drawer, whose payments can still be put right',
  access: 'staff',
  reply: z.object({ drawerId: z.string().nullable() }),
});

export const setFloat = defineRoute({
  method: 'PUT',
  path: '/drawer/float',
  summary:
    'Set the cash that the drawer opened with. Once cash has moved, only the owner can',
  access: 'staff',
  body: z.object({ amount: cents }),
  reply: drawerReport,
});

export const moveCash = defineRoute({
  method: 'POST',
  path: '/drawer/moves',
  summary: 'Put cash in or take it out, with a reason',
  access: 'staff',
  body: cashMoveRequest,
  reply: drawerReport,
});

export const closeRegister = defineRoute({
  method: 'POST',
  path: '/register-closes',
  summary: 'Close the register and save the difference',
  access: 'staff',
  body: closeRequest,
  reply: registerClose,
});

export const listCloses = defineRoute({
  method: 'GET',
  path: '/register-closes',
  summary: 'Past closes, the latest first',
  access: 'staff',
  query: z.object({ limit: pageSize }),
  reply: z.object({ closes: z.array(registerClose) }),
});

export const getClose = defineRoute({
  method: 'GET',
  path: '/register-closes/:id',
  summary: 'One close, with its day report',
  access: 'staff',
  params: idParams,
  reply: registerClose,
});
