import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll } from 'vitest';

import { readConfig } from '../src/config';
import { startSession } from '../src/features/accounts/sessions';
import { insertUser } from '../src/features/accounts/users';
import { createServer } from '../src/server';

import { createTestDatabase } from './test-database';

export const password = 'correct horse battery';

/** Calls that give `{status, body, headers, bytes}`. A Buffer is sent as a file. */
function clientFor(app, token?) {
  async function send(method, url, payload?, headers = {}) {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
      bytes: reply.rawPayload,
    };
  }
  return {
    send,
    get: (url, headers?) => send('GET', url, undefined, headers),
    post: (url, body = {}, headers?) => send('POST', url, body, headers),
    put: (url, body, headers?) => send('PUT', url, body, headers),
    patch: (url, body) => send('PATCH', url, body),
    delete: url => send('DELETE', url),
  };
}

/** A reply's body, or a failure that shows the error. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** A whole server on an empty database, with rate limits off unless `env` says otherwise. */
export async function startServer(env = {}) {
  const database = await createTestDatabase();
  let offset = 0;
  const server = await createServer(
    readConfig({
      RATE_LIMITS: 'off',
      MAILBOXES: 'off',
      LOG_LEVEL: 'error',
      ...database.env,
      ...env,
    }),
    { checkReplies: true, now: () => new Date(Date.now() + offset) },
  );
  const as = (token?) => clientFor(server.app, token);
  const signedIn = session => ({ ...session, ...as(session.token) });

  return {
    ...server,
    /** A client with this token, or with none. */
    as,
    /** Moves the server's clock, which then runs on. A sign-in ends after 60 idle days. */
    setTime(moment) {
      offset = new Date(moment).getTime() - Date.now();
    },
    /** A real address, for what cannot be injected. */
    listen: () => server.app.listen({ port: 0, host: '127.0.0.1' }),
    /** A new shop's owner: a client with `token`, `shop` and `user`. */
    async newShop(settings?) {
      const account = {
        name: 'Second Spring',
        email: `${randomUUID()}@example.com`,
        password,
      };
      const owner = signedIn(await ok(as().post('/shops', account)));
      if (settings) owner.shop = await ok(owner.patch('/shop', settings));
      return owner;
    },
    /** A staff member of the owner's shop, whatever its plan. */
    async newStaff(owner) {
      const { db, now } = server.ctx;
      const createdAt = now().toISOString();
      const email = `${randomUUID()}@example.com`;
      const who = {
        shopId: owner.shop.id,
        userId: await insertUser(db, { email, passwordHash: null, createdAt }),
      };
      await db
        .insertInto('members')
        .values({ ...who, role: 'staff', createdAt })
        .execute();
      return signedIn(await startSession(db, who, now()));
    },
    async close() {
      await server.close();
      await database.remove();
    },
  };
}

/** One server for a test file: `const server = testServer()` at its top. */
export function testServer(env = {}) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => {
    Object.assign(server, await startServer(env));
  });
  afterAll(() => server.close());
  return server;
}
