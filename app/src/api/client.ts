import { isRefusal, type Refusal } from '@consign/domain/api/refusal';

import { isUnreachable } from './errors';
import { createEvent } from './event';
import { setOnline } from './online';
import {
  type Call,
  callWith,
  type Connection,
  type Send,
  sendRequest,
} from './request';

let connection: Connection = { server: '', token: null };

/** The current sign-in was turned down. */
export const signInRefused = createEvent<Refusal>();
export const planLimitReached = createEvent<Refusal>();

export const currentConnection = (): Connection => connection;

export function connect(change: Partial<Connection>): void {
  connection = { ...connection, ...change };
}

/** Sends with one sign-in, which stays the same if the user switches shop. */
export const sendAs =
  (used: Connection): Send =>
  async (request, options) => {
    try {
      const reply = await sendRequest(used, request, options);
      setOnline(true);
      return reply;
    } catch (error) {
      // One slow call proves little: the sync's own calls decide on timeouts.
      if (isUnreachable(error) && !error.timedOut) setOnline(false);
      if (isRefusal(error)) {
        setOnline(true);
        if (error.code === 'plan_limit' && !options?.quiet)
          planLimitReached.emit(error);
        if (
          error.status === 401 &&
          used.token &&
          used.token === connection.token
        ) {
          signInRefused.emit(error);
        }
      }
      throw error;
    }
  };

/** Calls a route. Throws a `Refusal`, or `Unreachable` if no answer came. */
export const call: Call = callWith((request, options) =>
  sendAs(connection)(request, options),
);
