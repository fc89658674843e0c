import { z } from 'zod';

import { idParams } from '../api/fields';
import { defineRoute } from '../api/route';

import { mailboxLink, mailboxStatus, parcel } from './schemas';

export const listParcels = defineRoute({
  method: 'GET',
  path: '/parcels',
  summary:
    'The 200 parcels that matter most, ready ones first, as last read from the mailbox',
  access: 'staff',
  reply: z.object({ parcels: z.array(parcel) }),
});

export const collectParcel = defineRoute({
  method: 'POST',
  path: '/parcels/:id/collect',
  summary: 'Mark a parcel as collected, when its carrier sends no notice of it',
  access: 'staff',
  params: idParams,
  reply: parcel,
});

export const reopenParcel = defineRoute({
  method: 'POST',
  path: '/parcels/:id/reopen',
  summary: 'Put a collected or returned parcel back among those that are ready',
  access: 'staff',
  params: idParams,
  reply: parcel,
});

export const getMailbox = defineRoute({
  method: 'GET',
  path: '/mailbox',
  summary: 'The linked mailbox and how its last reading went',
  access: 'staff',
  reply: mailboxStatus,
});

export const linkMailbox = defineRoute({
  method: 'PUT',
  path: '/mailbox',
  summary:
    'Link a mailbox. It is tried in the background: follow `GET /mailbox`',
  access: 'owner',
  body: mailboxLink,
  reply: mailboxStatus,
});

export const unlinkMailbox = defineRoute({
  method: 'DELETE',
  path: '/mailbox',
  summary: 'Unlink the mailbox and erase its secret',
  access: 'owner',
  reply: mailboxStatus,
});

export const refreshMailbox = defineRoute({
  method: 'POST',
  path: '/mailbox/refresh',
  summary: 'Read the mailbox now, in the background',
  access: 'staff',
  reply: mailboxStatus,
});
