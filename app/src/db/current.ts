import { forbidden } from '@consign/domain/api/refusal';
import { syncReasons } from '@consign/domain/sync/reasons';

import { createEvent } from '../api/event';

import type { LocalDb } from './database';
import type { Replica } from './replica';

let current: Promise<Replica> | null = null;

/** Asks for a sync, whose outcome goes to `done`. Nobody answers while signed out. */
export const syncWanted = createEvent<(finished: Promise<void>) => void>();

/** Set as the shop opens, so that screens can ask before the file is ready. */
export function setReplica(replica: Promise<Replica> | null): void {
  current = replica;
}

export const currentReplica = (): Promise<Replica> =>
  current ?? Promise.reject(forbidden(syncReasons.signInFirst()));

/** The open shop's database. */
export const localDb = async (): Promise<LocalDb> =>
  (await currentReplica()).db;
