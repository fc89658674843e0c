import { z } from 'zod';

import { id, idParams } from '../api/fields';
import { defineRoute, emptyReply, fileReply } from '../api/route';

import { callbackKind, handOffPlatform, tillKind } from './hand-off';
import { MAX_QUERY_LENGTH } from './hand-off-answer';
import {
  cardDevice,
  cardProgress,
  deviceChanges,
  newCardDevice,
} from './schemas';
import {
  acknowledgement,
  unmatchedApproval,
  unmatchedReport,
} from './unmatched';

/** The longest that `watchCardPayment` holds a call. */
export const WATCH_MS = 8000;

export const listCardDevices = defineRoute({
  method: 'GET',
  path: '/card-devices',
  summary: 'The shop’s card devices, oldest first',
  access: 'staff',
  reply: z.object({ devices: z.array(cardDevice) }),
});

export const addCardDevice = defineRoute({
  method: 'POST',
  path: '/card-devices',
  summary: 'Add a card device. A bridged one comes with its `pairingCode`',
  access: 'owner',
  body: newCardDevice,
  reply: cardDevice,
});

export const updateCardDevice = defineRoute({
  method: 'PATCH',
  path: '/card-devices/:id',
  summary:
    'Change a device, or its link. New fees apply to payments from now on',
  access: 'owner',
  params: idParams,
  body: deviceChanges,
  reply: cardDevice,
});

export const removeCardDevice = defineRoute({
  method: 'DELETE',
  path: '/card-devices/:id',
  summary: 'Remove a device and revoke its bridge. Its payments are kept',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});

export const renewPairingCode = defineRoute({
  method: 'POST',
  path: '/card-devices/:id/pairing-code',
  summary: 'Make a new code. The bridge that uses it replaces the last one',
  access: 'owner',
  params: idParams,
  reply: cardDevice,
});

export const clearCardDevice = defineRoute({
  method: 'POST',
  path: '/card-devices/:id/clear',
  summary:
    'Free a busy device for new payments. A late answer to the last one still counts',
  access: 'staff',
  params: idParams,
  body: z.object({
    /** Frees it only of this payment, never of one that another till began since. */
    paymentId: id.optional(),
  }),
  reply: cardDevice,
});

export const watchCardPayment = defineRoute({
  method: 'GET',
  path: '/card-payments/:id',
  summary:
    'The progress of a payment, refund or return on a device. With `seen`, waits up to 8 s for another `version`',
  access: 'staff',
  params: idParams,
  query: z.object({ seen: z.string().max(100).optional() }),
  reply: cardProgress,
});

const handOffStart = z.object({
  platform: handOffPlatform,
  till: tillKind.default('tab'),
});
export type HandOffStart = z.infer<typeof handOffStart>;

export const startHandOff = defineRoute({
  method: 'POST',
  path: '/card-payments/:id/hand-off',
  summary:
    'Take an open payment’s callback token, once. After that, 409 `already_sent`',
  access: 'staff',
  params: idParams,
  body: handOffStart,
  reply: z.object({ token: z.string() }),
});

export const startHandOffTrial = defineRoute({
  method: 'POST',
  path: '/card-devices/:id/trial',
  summary:
    'Take a callback token that belongs to no sale. The answer shows as the device’s `trial`',
  access: 'owner',
  params: idParams,
  body: handOffStart,
  reply: z.object({ token: z.string() }),
});

export const handOffCallback = defineRoute({
  method: 'GET',
  path: '/hand-off/:token/:kind',
  summary: 'Where a payment app sends the browser back. Always gives a page',
  access: 'public',
  params: z.object({ token: z.string(), kind: z.string() }),
  reply: fileReply,
});

export const fixedHandOffCallback = defineRoute({
  method: 'GET',
  path: '/hand-off',
  summary:
    'The same, for an app with one registered address, which echoes the token',
  access: 'public',
  reply: fileReply,
});

export const forwardHandOff = defineRoute({
  method: 'POST',
  path: '/hand-off/:token/:kind',
  summary: 'Pass on a callback that reached the phone app',
  access: 'public',
  params: z.object({ token: z.string().max(100), kind: callbackKind }),
  body: z.object({
    /** The callback's query string, without its `?`. */
    query: z.string().max(MAX_QUERY_LENGTH),
  }),
  reply: acknowledgement.extend({
    /** Null for a trial. */
    saleId: id.nullable(),
    status: cardProgress.shape.status,
  }),
});

export const reportUnmatched = defineRoute({
  method: 'POST',
  path: '/unmatched-approvals',
  summary:
    'List on Home an approval that its sale would not take. Safe to repeat',
  access: 'staff',
  body: unmatchedReport,
  reply: acknowledgement,
});

export const listUnmatched = defineRoute({
  method: 'GET',
  path: '/unmatched-approvals',
  summary:
    'Approvals that belong to no known payment, and are not yet dealt with',
  access: 'staff',
  reply: z.object({ approvals: z.array(unmatchedApproval) }),
});

export const reviewUnmatched = defineRoute({
  method: 'POST',
  path: '/unmatched-approvals/:id/review',
  summary: 'Mark one as dealt with',
  access: 'owner',
  params: z.object({ id: z.string().max(100) }),
  reply: emptyReply,
});
