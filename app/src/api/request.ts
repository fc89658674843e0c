import { apiReasons } from '@consign/domain/api/reasons';
import { errorReply, Refusal, refusalFrom } from '@consign/domain/api/refusal';
import {
  fileReply,
  MADE_BY_HEADER,
  type Route,
  type RouteInput,
  type RouteReply,
  routeUrl,
} from '@consign/domain/api/route';
import { WRITE_KEY_HEADER } from '@consign/domain/write-outcomes/routes';

import { i18n } from '@app/language/i18n';

import { Unreachable } from './errors';

export interface Connection {
  /** The server's origin; empty on the web, where it is the page's own. */
  server: string;
  token: string | null;
}

export interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  /** A plan limit is the caller's to deal with: no upgrade prompt. */
  quiet?: boolean;
  /** Makes the server keep the write's outcome under this key. */
  writeKey?: string;
  /** The user who queued the write, who may since have handed the till over. */
  madeBy?: string | null;
}

/** A route's input, which may be left out if the route takes none. */
export type CallArgs<R extends Route, Options> =
  object extends RouteInput<R>
    ? [input?: RouteInput<R>, options?: Options]
    : [input: RouteInput<R>, options?: Options];

export type Call = <R extends Route>(
  route: R,
  ...args: CallArgs<R, CallOptions>
) => Promise<RouteReply<R>>;

/** A call in a form that can be stored and sent later. */
export interface PreparedRequest {
  method: string;
  url: string;
  type?: string;
  body?: string | Uint8Array;
  wantsFile?: boolean;
}

export type Send = (
  request: PreparedRequest,
  options?: CallOptions,
) => Promise<unknown>;

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export function prepare(
  route: Route,
  input: { params?: object; query?: object; body?: unknown } = {},
): PreparedRequest {
  const request = {
    method: route.method,
    url: routeUrl(route, input),
    wantsFile: route.reply === fileReply,
  };
  if (input.body === undefined) return request;
  return route.upload
    ? { ...request, type: route.upload, body: input.body as Uint8Array }
    : {
        ...request,
        type: 'application/json',
        body: JSON.stringify(input.body),
      };
}

async function refusalIn(response: Response): Promise<Error> {
  const reply = errorReply.safeParse(await response.json().catch(() => null));
  if (reply.success) return refusalFrom(response.status, reply.data);
  // Not our server's words: a proxy or a Wi-Fi portal answered in its place.
  return response.status === 413
    ? new Refusal(413, 'too_large', apiReasons.tooLargeToSend())
    : new Unreachable();
}

async function fileIn(response: Response): Promise<unknown> {
  const disposition = response.headers.get('content-disposition') ?? '';
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return {
    name: encoded
      ? decodeURIComponent(encoded)
      : (/filename="([^"]+)"/.exec(disposition)?.[1] ?? 'download'),
    type: response.headers.get('content-type') ?? 'application/octet-stream',
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** Gives the reply, or throws a `Refusal` or `Unreachable`. */
export async function sendRequest(
  { server, token }: Connection,
  { method, url, type, body, wantsFile }: PreparedRequest,
  { timeoutMs, signal, writeKey, madeBy }: CallOptions = {},
): Promise<unknown> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const carriesFile = wantsFile || body instanceof Uint8Array;
  const timer = setTimeout(
    abort,
    timeoutMs ?? (carriesFile ? FILE_TIMEOUT_MS : TIMEOUT_MS),
  );
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  let failure: Error;
  try {
    const response = await fetch(server + url, {
      method,
      headers: {
        'accept-language': i18n.language,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(writeKey && { [WRITE_KEY_HEADER]: writeKey }),
        ...(madeBy && { [MADE_BY_HEADER]: madeBy }),
        ...(type && { 'content-type': type }),
      },
      body: body as RequestInit['body'],
      signal: controller.signal,
    });
    if (response.ok)
      return await (wantsFile ? fileIn(response) : response.json());
    failure = await refusalIn(response);
  } catch {
    failure = new Unreachable(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  throw failure;
}

/** The typed client over a way of sending. */
export const callWith =
  (send: Send): Call =>
  (route, ...[input, options]) =>
    send(
      prepare(route, input as object | undefined),
      options,
    ) as Promise<never>;
