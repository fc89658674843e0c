import { type AppEvent, createEvent } from '../api/event';
import type { Send } from '../api/request';

import { createQueue, type LocalDb, type Queue } from './database';

interface Parts {
  shopId: string;
  db: LocalDb;
  send: Send;
  now(): string;
  newId(): string;
}

/** One device's copy of one shop, with its way to the server. */
export interface Replica extends Parts {
  /** Its records or its outbox changed. */
  changed: AppEvent<void>;
  /** Writes go one at a time, whoever asks, so that they keep their order. */
  sending: Queue;
  pulling: Queue;
}

export const createReplica = (parts: Parts): Replica => ({
  ...parts,
  changed: createEvent(),
  sending: createQueue(),
  pulling: createQueue(),
});
