import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

import { health } from '@consign/domain/accounts/routes';
import { errorReply, refusalFrom } from '@consign/domain/api/refusal';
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

/** The shop's own root certificate, if it has one. `fetch` cannot be given any. */
let ca: string | undefined;

/** From now on, the server's certificate must come from the root in this file. */
export async function trustRoot(file: string): Promise<void> {
  ca = new X509Certificate(await readFile(file)).toString();
}

/** One call. Only our server's own errors become a `Refusal`, never a proxy's. */
export async function callServer<R extends Route>(
  { server, token, signal }: ServerLink,
  route: R,
  input: RouteInput<R>,
): Promise<RouteReply<R>> {
  const { params, body = {} } = input as { params?: object; body?: object };
  const url = new URL(server + routeUrl(route, { params }));
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    ca,
    signal,
  });
  const timer = setTimeout(() => request.destroy(), TIMEOUT_MS);
  try {
    // A line cut in mid-reply fails the reading too, and must not end the process.
    request.on('error', () => {});
    request.end(route.method === 'GET' ? undefined : JSON.stringify(body));
    const [reply] = (await once(request, 'response')) as [IncomingMessage];
    const { statusCode = 500 } = reply;
    const answer = await json(reply);
    if (statusCode < 300) return route.reply.parse(answer) as RouteReply<R>;
    throw refusalFrom(statusCode, errorReply.parse(answer));
  } finally {
    clearTimeout(timer);
  }
}

/** Whether the server answers with a certificate from a root that is not known here. */
export const hasUnknownRoot = (server: string): Promise<boolean> =>
  callServer({ server, signal: AbortSignal.timeout(5000) }, health, {}).then(
    () => false,
    ({ code = '' }: NodeJS.ErrnoException) =>
      /^UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)|SELF_SIGNED|^CERT_SIGNATURE/.test(
        code,
      ),
  );
