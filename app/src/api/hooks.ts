import { useContext, useEffect, useEffectEvent, useMemo } from 'react';

import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Route, RouteInput, RouteReply } from '@consign/domain/api/route';

import { FrameContext } from '@app/components/Screen/frame';
import { localDb } from '@app/db/current';
import { readSavedReply, saveReply } from '@app/db/saved-replies';

import { currentConnection, sendAs } from './client';
import { NotKnownYet } from './errors';
import { queryClient, refreshServerData, SERVER_DATA } from './query-client';
import { type CallArgs, prepare } from './request';
import { writeSettled } from './unanswered-writes';
import { createWriter } from './writer';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  timeoutMs?: number;
  /** A reply this recent is not asked for again just because a screen opens. */
  staleTime?: number;
  /** Shows the last reply while a new input loads. */
  keepPrevious?: boolean;
  /** Keeps the reply on the device: offline, `data` comes beside `error`. */
  keepSaved?: boolean;
}

const keyOf = (route: Route, input: object = {}) => [
  SERVER_DATA,
  route.path,
  input,
];

/** Shows the saved reply while there is no other, and saves the new one when it comes. */
async function keepOnDevice(
  queryKey: unknown[],
  url: string,
  reply: Promise<unknown>,
) {
  const isEmpty = () =>
    queryClient.getQueryState(queryKey)?.dataUpdatedAt === 0;
  try {
    const db = await localDb();
    reply.then(fresh => saveReply(db, url, fresh, Date.now())).catch(() => {});
    const saved = isEmpty() && (await readSavedReply(db, url));
    if (saved && isEmpty())
      queryClient.setQueryData(queryKey, saved.reply, { updatedAt: saved.at });
  } catch {
    // The saved reply is a convenience: a fault here must not hide the server's.
  }
}

/** Reads a route, and reads it again whenever the shop's data changes. */
export function useApi<R extends Route>(
  route: R,
  ...[input, options = {}]: CallArgs<R, QueryOptions>
): UseQueryResult<RouteReply<R>> {
  const { keepPrevious, keepSaved, timeoutMs, ...rest } = options;
  const queryKey = keyOf(route, input);

  async function read() {
    const request = prepare(route, input as object | undefined);
    const reply = sendAs(currentConnection())(request, { timeoutMs });
    if (!keepSaved) return reply;
    const shown = keepOnDevice(queryKey, request.url, reply);
    // A failure waits for the saved reply, or an error would flash before it.
    return reply.catch(async error => {
      await shown;
      throw error;
    });
  }

  return useQuery({
    ...rest,
    queryKey,
    queryFn: read as () => Promise<RouteReply<R>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Shows a record that a write gave back, without waiting to read it again. */
export function setApiData<R extends Route>(
  route: R,
  input: RouteInput<R>,
  reply: RouteReply<R>,
): void {
  queryClient.setQueryData<unknown>(keyOf(route, input), reply);
}

interface WriteOptions<R extends Route> {
  timeoutMs?: number;
  /** Names the write if its reply is lost: "Cash out of €50.00". By default, the screen's title. */
  name?: (input: RouteInput<R>) => string;
  /** It only fetches news, so nobody needs to know what became of it. */
  refreshOnly?: boolean;
  /** A write that was not known has turned out saved. The form takes it from here, and says so. */
  onSavedLate?: (reply: RouteReply<R>) => void;
}

/**
 * Writes through a route, then refreshes. A lost reply is never a failure: it
 * is fetched again, or else this throws `NotKnownYet` and a banner follows the write.
 */
export function useApiMutation<R extends Route>(
  route: R,
  { timeoutMs, name, refreshOnly, onSavedLate }: WriteOptions<R> = {},
): UseMutationResult<RouteReply<R>, Error, RouteInput<R>> {
  const { title } = useContext(FrameContext);
  const writer = useMemo(() => createWriter(route), [route]);
  const mutation = useMutation({
    mutationFn: (input: RouteInput<R>) =>
      (refreshOnly
        ? sendAs(currentConnection())(prepare(route, input as object), {
            timeoutMs,
          })
        : writer.send((input ?? {}) as object, name?.(input) ?? title, {
            timeoutMs,
          })) as Promise<RouteReply<R>>,
    onSettled: () => void refreshServerData(),
  });
  const onSettledLate = useEffectEvent((key: string, reply: unknown) => {
    const { error, reset } = mutation;
    if (error instanceof NotKnownYet && error.writeKey === key) reset();
    if (reply && onSavedLate && writer.release(key))
      onSavedLate(reply as RouteReply<R>);
  });
  useEffect(
    () => writeSettled.listen(({ key, reply }) => onSettledLate(key, reply)),
    [],
  );
  return mutation;
}
