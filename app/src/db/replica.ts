import pLimit from 'p-limit';

import { type AppEvent, createEvent } from '../api/event';
import type { Send } from '../api/request';

import type { LocalDb } from './database';

interface Parts {
  shopId: string;
  db: LocalDb;
  /** The database goes with the page, so a write counts only once the server has it. */
  inMemory?: boolean;
  send: Send;
  /** The device's own clock, in milliseconds. Records are dated by `serverTime`. */
  clock(): number;
  /** Who is using the device. */
  userId(): string | null;
  newId(): string;
}

/** One device's copy of one shop, with its way to the server. */
export interface Replica extends Parts {
  /** Its records or its outbox changed. */
  changed: AppEvent<void>;
  /** Writes go one at a time, whoever asks, so that they keep their order. */
  sending: pLimit.Limit;
  pulling: pLimit.Limit;
}

export const createReplica = (parts: Parts): Replica => ({
  ...parts,
  changed: createEvent(),
  sending: pLimit(1),
  pulling: pLimit(1),
});
