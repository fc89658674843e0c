import { z } from 'zod';

import { id, idParams, text } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';
import { deviceAnswer } from '../card-devices/answer';
import { acknowledgement, unmatchedReport } from '../card-devices/unmatched';

import { bridgeWork } from './schemas';

// The bridge's own calls. All but the first take its token, which opens no other route.

export const pairBridge = defineRoute({
  method: 'POST',
  path: '/bridge/pair',
  summary: 'Trade a single-use pairing code for a bridge’s token',
  access: 'public',
  body: z.object({
    code: z.string().max(100),
    /** Whether the bridge was started with `--terminal`. */
    terminal: z.boolean(),
  }),
  reply: z.object({ bridgeId: id, token: z.string(), shopName: z.string() }),
});

export const takeBridgeWork = defineRoute({
  method: 'POST',
  path: '/bridge/work',
  summary: 'Take waiting work, each piece at most once',
  access: 'public',
  body: z.object({
    printer: z.boolean(),
    /** Its `--terminal`, so that the server can tell when that is out of date. */
    terminal: text(270).optional(),
    /** Whether to hold the call, for up to 20 s, while there is none. */
    wait: z.boolean(),
  }),
  reply: z.object({ work: z.array(bridgeWork) }),
});

export const reportSent = defineRoute({
  method: 'POST',
  path: '/bridge/payments/:id/sent',
  summary: 'Say that the amount has reached the terminal',
  access: 'public',
  params: idParams,
  reply: emptyReply,
});

export const reportAnswer = defineRoute({
  method: 'POST',
  path: '/bridge/payments/:id/answer',
  summary: 'Give the terminal’s answer. Safe to repeat',
  access: 'public',
  params: idParams,
  body: deviceAnswer,
  reply: acknowledgement,
});

export const reportUnmatchedAnswer = defineRoute({
  method: 'POST',
  path: '/bridge/unmatched-approvals',
  summary: 'List on Home an approval that was refused. Safe to repeat',
  access: 'public',
  body: unmatchedReport,
  reply: acknowledgement,
});

export const reportJob = defineRoute({
  method: 'POST',
  path: '/bridge/jobs/:id/result',
  summary: 'Say how a connection test or a print went',
  access: 'public',
  params: idParams,
  body: z.object({ done: z.boolean() }),
  reply: emptyReply,
});
