import { z } from 'zod';

import { user } from '../accounts/schemas';
import { id } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';

import { approvalScope, cashier, pin, proof } from './schemas';

export const listCashiers = defineRoute({
  method: 'GET',
  path: '/cashiers',
  summary: 'The shop’s users, and whether each has a PIN',
  access: 'staff',
  reply: z.object({ cashiers: z.array(cashier) }),
});

export const setPin = defineRoute({
  method: 'PUT',
  path: '/me/pin',
  summary: 'Choose your PIN for this shop',
  access: 'staff',
  body: z.object({ pin, password: z.string().min(1).max(200) }),
  reply: emptyReply,
});

export const changeCashier = defineRoute({
  method: 'PUT',
  path: '/auth/cashier',
  summary:
    'Hand this sign-in to another user of the shop. The token stays the same',
  access: 'staff',
  body: proof,
  reply: user,
});

export const approve = defineRoute({
  method: 'POST',
  path: '/approvals',
  summary:
    'An owner allows the cashier a refund or a correction, for 15 minutes',
  access: 'staff',
  body: approvalScope.extend({ owner: proof }),
  reply: z.object({ approvalId: id }),
});
