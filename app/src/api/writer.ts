import { v4 } from 'uuid';

import type { Route } from '@consign/domain/api/route';

import { currentConnection, sendAs } from './client';
import {
  FirstValuesStand,
  isUnreachable,
  NotKnownYet,
  Unreachable,
} from './errors';
import { type CallOptions, prepare, type PreparedRequest } from './request';
import {
  addWrite,
  askOutcome,
  forgetWrite,
  setWriteState,
  type UnansweredWrite,
} from './unanswered-writes';

type Input = { params?: object; query?: object; body?: unknown };

interface Attempt extends Pick<UnansweredWrite, 'key' | 'name' | 'sentAt'> {
  body: PreparedRequest['body'];
}

export interface Writer {
  send(input: Input, name: string, options?: CallOptions): Promise<unknown>;
  /** Drops a lost attempt that the form has dealt with. False if it is another form's. */
  release(key: string): boolean;
}

function isSameBody(one: Attempt['body'], other: Attempt['body']) {
  if (!(one instanceof Uint8Array && other instanceof Uint8Array))
    return one === other;
  return (
    one.length === other.length && one.every((byte, at) => byte === other[at])
  );
}

const idIn = ({ body }: Input) =>
  typeof body === 'object' && body !== null && 'id' in body
    ? String(body.id)
    : '';

/**
 * Sends one form's writes. When a reply is lost it asks the server what became
 * of the write, and it sends no retry before it knows.
 */
export function createWriter(route: Route): Writer {
  /** By record: the attempt whose reply was lost. */
  const lost = new Map<string, Attempt>();

  /** The saved reply, if the retry needs no sending. */
  async function settleBeforeRetry(
    record: string,
    earlier: Attempt,
    input: Input,
  ) {
    const { state, reply } = await askOutcome(earlier);
    if (state === 'running') throw new NotKnownYet(earlier.key);
    forgetWrite(earlier.key);
    // PUT and PATCH replace what stands. A POST that was saved is not changed by another.
    const stands = route.method === 'POST' && state !== 'not_saved';
    const changed = !isSameBody(earlier.body, prepare(route, input).body);
    // An id that is used stays so, however often the form is sent.
    if (!(stands && changed && idIn(input))) lost.delete(record);
    if (stands && changed)
      throw new FirstValuesStand(earlier.name, state === 'saved');
    return stands || route.method === 'DELETE' ? reply : undefined;
  }

  return {
    async send(input, name, options) {
      const request = prepare(route, input);
      const record = `${request.url} ${idIn(input)}`;
      const earlier = lost.get(record);
      const known =
        earlier && (await settleBeforeRetry(record, earlier, input));
      if (known) return known;

      const write = { key: v4(), name, sentAt: Date.now() };
      const { key } = write;
      addWrite({ ...write, state: 'sending' });
      try {
        const reply = await sendAs(currentConnection())(request, {
          ...options,
          writeKey: key,
        });
        forgetWrite(key);
        return reply;
      } catch (error) {
        if (!isUnreachable(error)) {
          forgetWrite(key);
          throw error;
        }
      }

      const { state, reply } = await askOutcome(write);
      if (reply || state === 'not_saved') {
        forgetWrite(key);
        if (reply) return reply;
        throw new Unreachable();
      }
      lost.set(record, { ...write, body: request.body });
      setWriteState(key, state === 'running' ? 'unknown' : state);
      throw new NotKnownYet(key);
    },

    release(key) {
      const [record] =
        [...lost].find(([, attempt]) => attempt.key === key) ?? [];
      if (record === undefined) return false;
      forgetWrite(key);
      return lost.delete(record);
    },
  };
}
