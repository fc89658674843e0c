import { errorReply, Refusal } from '@consign/domain/api/refusal';
import {
  type Route,
  type RouteInput,
  type RouteReply,
  routeUrl,
} from '@consign/domain/api/route';
import { WORK_WAIT_MS } from '@consign/domain/bridge/schemas';

const TIMEOUT_MS = WORK_WAIT_MS + 10_000;

export interface ServerLink {
  server: string;
  token?: string;
  signal?: AbortSignal;
}

/** One call. Only our server's own errors become a `Refusal`, never a proxy's. */
export async function callServer<R extends Route>(
  { server, token, signal }: ServerLink,
  route: R,
  input: RouteInput<R>,
): Promise<RouteReply<R>> {
  const { params, body = {} } = input as { params?: object; body?: object };
  const call = new AbortController();
  const abort = () => call.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const reply = await fetch(server + routeUrl(route, { params }), {
      method: route.method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: call.signal,
    });
    const json: unknown = await reply.json();
    if (reply.ok) return route.reply.parse(json) as RouteReply<R>;
    const { code, message } = errorReply.parse(json).error;
    throw new Refusal(reply.status, code, message);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
