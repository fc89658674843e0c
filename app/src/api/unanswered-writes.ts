import AsyncStorage from '@react-native-async-storage/async-storage';

import { isRefusal } from '@consign/domain/api/refusal';
import {
  askWriteOutcome,
  OUTCOME_KEPT_MS,
  type WriteOutcome,
} from '@consign/domain/write-outcomes/routes';

import { createShared } from '@app/components/KitProvider/shared-value';

import { call } from './client';
import { createEvent } from './event';
import { onlineChanged } from './online';
import { refreshServerData } from './query-client';

/** A write with no reply yet. It holds none of the values, which may be secret. */
export interface UnansweredWrite {
  key: string;
  /** What the user would call it. */
  name: string;
  sentAt: number;
  state: 'sending' | 'unknown' | 'saved' | 'not_saved' | 'uncertain';
}

const ASK_EVERY_MS = 3000;
const ASK_TIMEOUT_MS = 4000;

/** Each stays until its form has dealt with it, or the user has read how it ended. */
export const unansweredWrites = createShared<UnansweredWrite[]>([]);

export const writeSettled = createEvent<{ key: string } & WriteOutcome>();

export const addWrite = (write: UnansweredWrite): void =>
  unansweredWrites.set([...unansweredWrites.get(), write]);

export const forgetWrite = (key: string): void =>
  unansweredWrites.set(
    unansweredWrites.get().filter(write => write.key !== key),
  );

export const setWriteState = (
  key: string,
  state: UnansweredWrite['state'],
): void =>
  unansweredWrites.set(
    unansweredWrites
      .get()
      .map(write => (write.key === key ? { ...write, state } : write)),
  );

/** What the server says became of a write. `running` while it cannot say. */
export async function askOutcome({
  key,
  sentAt,
}: Pick<UnansweredWrite, 'key' | 'sentAt'>): Promise<WriteOutcome> {
  if (Date.now() - sentAt > OUTCOME_KEPT_MS) return { state: 'uncertain' };
  try {
    return await call(
      askWriteOutcome,
      { body: { key } },
      { timeoutMs: ASK_TIMEOUT_MS },
    );
  } catch (error) {
    // An older server keeps no outcomes.
    return { state: isRefusal(error, 'not_found') ? 'uncertain' : 'running' };
  }
}

const storageKey = (shopId: string) => `shop:${shopId}:unansweredWrites`;

export const forgetUnansweredWrites = (shopId: string): Promise<void> =>
  AsyncStorage.removeItem(storageKey(shopId));

/** Restores a shop's unanswered writes, and asks about each until it is settled or this is stopped. */
export function keepAskingAboutWrites(shopId: string): () => void {
  const unknown = () =>
    unansweredWrites.get().filter(({ state }) => state === 'unknown');

  let asking = false;
  async function askAll() {
    if (asking) return;
    asking = true;
    for (const write of unknown()) {
      const { key } = write;
      const outcome = await askOutcome(write);
      if (
        outcome.state === 'running' ||
        !unknown().some(other => other.key === key)
      )
        continue;
      setWriteState(key, outcome.state);
      writeSettled.emit({ key, ...outcome });
      void refreshServerData();
    }
    asking = false;
  }

  let stopped = false;
  AsyncStorage.getItem(storageKey(shopId))
    .then(json => {
      if (stopped || !json) return;
      for (const write of JSON.parse(json) as UnansweredWrite[])
        addWrite(
          write.state === 'sending' ? { ...write, state: 'unknown' } : write,
        );
      return askAll();
    })
    .catch(console.warn);
  const timer = setInterval(() => void askAll(), ASK_EVERY_MS);
  const listening = [
    onlineChanged.listen(online => void (online && askAll())),
    unansweredWrites.listen(() => {
      const json = JSON.stringify(unansweredWrites.get());
      AsyncStorage.setItem(storageKey(shopId), json).catch(console.warn);
    }),
  ];
  return () => {
    stopped = true;
    clearInterval(timer);
    listening.forEach(stop => stop());
    unansweredWrites.set([]);
  };
}
