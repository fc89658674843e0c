import { z } from 'zod';

import { instant } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';
import { reasonSchema } from '../language/reason';

const backupStatus = z.object({
  lastAt: instant.nullable(),
  /** Whether one broken disk would take both the data and its backups. */
  onSameDisk: z.boolean(),
  /** Why the last try failed, if it did. */
  problem: reasonSchema.nullable(),
});
export type BackupStatus = z.infer<typeof backupStatus>;

const serverStatus = z.object({
  version: z.string(),
  now: instant,
  /** Given to the owner of a real shop only. */
  backup: backupStatus.nullable(),
  /** What a restore lost, until the owner has checked it. */
  lostPeriod: z.object({ from: instant, until: instant }).nullable(),
  /** The shop's latest date, while the server's clock is before it. */
  clockBehind: instant.nullable(),
  /** The date that entries took while it was, until the owner has seen this. */
  entriesHeldAt: instant.nullable(),
  /** Whether the shop keeps to a visitor's allowances. */
  unverified: z.boolean(),
});
export type ServerStatus = z.infer<typeof serverStatus>;

export const serverTodo = z.enum(['restore', 'clock', 'backup', 'verify']);
export type ServerTodo = z.infer<typeof serverTodo>;

export const getServerStatus = defineRoute({
  method: 'GET',
  path: '/server-status',
  summary: 'The server’s version, clock and backups, and what a restore lost',
  access: 'staff',
  reply: serverStatus,
});

export const dismissWarning = defineRoute({
  method: 'POST',
  path: '/server-status/dismiss',
  summary: 'Take a restore, or a clock that was behind, off the to-do list',
  access: 'owner',
  body: z.object({ warning: serverTodo.extract(['restore', 'clock']) }),
  reply: emptyReply,
});
