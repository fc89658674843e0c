import assert from 'node:assert';
import type { Readable } from 'node:stream';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import { issuesReason } from '@consign/domain/api/field-errors';
import { id } from '@consign/domain/api/fields';
import { badInput, errorReply, forbidden } from '@consign/domain/api/refusal';
import {
  type FileReply,
  fileReply,
  MADE_BY_HEADER,
  type Route,
  type RouteParsed,
  type RouteReply,
} from '@consign/domain/api/route';
import { languageAmong } from '@consign/domain/language/language';
import type { Translator } from '@consign/domain/language/translator';
import { translatorFor } from '@consign/domain/language/translators';
import { WRITE_KEY_HEADER } from '@consign/domain/write-outcomes/routes';

import type { Context } from '../context';
import { findSession, type Session } from '../features/accounts/sessions';
import { chargeWrite } from '../features/accounts/visitors';
import { asAuthor } from '../features/cashiers/author';
import { keepOutcome } from '../features/write-outcomes/outcomes';

import { BODY_LIMIT } from './create-app';
import { checkPlainInput } from './plain-input';

export type Call<R extends Route> = RouteParsed<R> & {
  session: R['access'] extends 'public' ? undefined : Session;
  ip: string;
  /** The caller's language, by `Accept-Language`, for text that a reply holds. */
  i18n: Translator;
  request: FastifyRequest;
  /** For a header or a status; the handler's result is still what is sent. */
  reply: FastifyReply;
};

/** A long file can be sent while it is made. */
export type SentFile = Omit<FileReply, 'bytes'> & {
  bytes: Uint8Array | Readable;
};

type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<RouteReply<R> extends FileReply ? SentFile : RouteReply<R>>;

export interface Api {
  handle<R extends Route>(route: R, handler: Handler<R>): void;
  /** Every route that is served, for the OpenAPI document and for tests. */
  routes: Route[];
}

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const translatorOf = ({ headers }: FastifyRequest) =>
  translatorFor(
    languageAmong(headers['accept-language']?.split(',', 20) ?? []),
  );

function writeKeyOf({ method, headers }: FastifyRequest): string | undefined {
  const key = headers[WRITE_KEY_HEADER];
  return method === 'GET' || !key ? undefined : id.safeParse(key).data;
}

/** Many clients name JSON on every call. Fastify would refuse those that have no body. */
function ignoreTypeOfNoBody({ headers }: FastifyRequest): void {
  if (!Number(headers['content-length']) && !headers['transfer-encoding'])
    delete headers['content-type'];
}

/** Account routes stay open, so that a shop that is full can confirm its address. */
const mayStore = ({ method, path }: Route) =>
  method !== 'GET' && method !== 'DELETE' && !path.startsWith('/auth/');

/** A body of unknown length counts as the largest that the route takes. */
const bodySize = ({ bodyLimit }: Route, { headers }: FastifyRequest) =>
  headers['transfer-encoding']
    ? (bodyLimit ?? BODY_LIMIT)
    : Math.min(Number(headers['content-length'] ?? 0), bodyLimit ?? BODY_LIMIT);

function parsePart(
  route: Route,
  part: 'params' | 'query' | 'body',
  value: unknown,
): unknown {
  const schema = route[part];
  if (!schema) return undefined;
  checkPlainInput(value);
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  throw badInput(issuesReason(result.error));
}

function sendFile(
  reply: FastifyReply,
  { name, type, bytes }: SentFile,
): SentFile['bytes'] {
  const plainName = name.replace(/[^\w.-]+/g, '-');
  const shown = /^(image\/(jpeg|png)|text\/html)/.test(type);
  reply.type(type);
  reply.header(
    'content-disposition',
    `${shown ? 'inline' : 'attachment'}; filename="${plainName}"`,
  );
  return bytes;
}

/** `checkReplies` fails any reply that differs from its schema; tests turn it on. */
export function createApi(
  app: FastifyInstance,
  ctx: Context,
  checkReplies: boolean,
): Api {
  const routes: Route[] = [];
  const sessions = new WeakMap<FastifyRequest, Session>();

  function handle<R extends Route>(route: R, handler: Handler<R>): void {
    routes.push(route);
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      exposeHeadRoute: false,
      ...(route.reply !== fileReply && { compress: {} }),
      // These only describe the route; `parsePart` does the checking.
      schema: {
        summary: route.summary,
        tags: [route.path.split('/')[1] ?? ''],
        ...(route.access !== 'public' && { security: [{ token: [] }] }),
        ...(route.access === 'owner' && { description: 'For the owner only.' }),
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        ...(route.upload && { consumes: [route.upload] }),
        response: {
          ...(route.reply !== fileReply && { 200: route.reply }),
          '4xx': errorReply,
        },
      },
      // Before the body is read, so a stranger cannot make us take in a large one.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (route.method !== 'GET') ignoreTypeOfNoBody(request);
        if (route.access === 'public') return;
        const session = await findSession(ctx, bearerToken(request));
        if (route.access === 'owner' && session.role !== 'owner') {
          throw forbidden(accountsReasons.ownerOnly());
        }
        if (mayStore(route))
          await chargeWrite(ctx, session, bodySize(route, request));
        const author =
          route.queued && id.safeParse(request.headers[MADE_BY_HEADER]).data;
        sessions.set(
          request,
          author ? await asAuthor(ctx.db, session, author) : session,
        );
      },
      async handler(request, reply) {
        const call = {
          params: parsePart(route, 'params', request.params),
          query: parsePart(route, 'query', request.query),
          body: parsePart(
            route,
            'body',
            request.body ?? (route.upload ? new Uint8Array() : {}),
          ),
          session: sessions.get(request),
          ip: request.ip,
          // Not a getter, with which V8 keeps each request until a full collection.
          i18n: translatorOf(request),
          request,
          reply,
        };
        const run = () => handler(call as unknown as Call<R>);
        const key = route.reply !== fileReply && writeKeyOf(request);
        const result = await (key && call.session
          ? keepOutcome(ctx, { shopId: call.session.shopId, key }, run)
          : run());
        if (route.reply === fileReply)
          return sendFile(reply, result as SentFile);
        if (checkReplies) {
          const sent: unknown = JSON.parse(JSON.stringify(result));
          assert.deepStrictEqual(sent, route.reply.parse(sent));
        }
        return result;
      },
    });
  }

  return { handle, routes };
}
