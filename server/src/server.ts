import { setMaxListeners } from 'node:events';

import type { FastifyInstance } from 'fastify';

import type { Route } from '@consign/domain/api/route';

import { features } from './all-features';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/open-database';
import { createApi } from './http/api';
import { createApp } from './http/create-app';
import { serveWebApp } from './http/web-app';

/** How long requests have to finish at a shutdown. */
const GRACE_MS = 5000;

export interface ServerOptions {
  /** The built web app. */
  webDir?: string;
  now?: () => Date;
  checkReplies?: boolean;
}

export interface Server {
  app: FastifyInstance;
  ctx: Context;
  routes: Route[];
  /** Lets requests and background work finish, then closes the database. */
  close(): Promise<void>;
}

/** The whole server with its background work running, ready to listen. */
export async function createServer(
  config: Config,
  options: ServerOptions = {},
): Promise<Server> {
  const app = await createApp(config);
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const ctx: Context = {
    ...(await openDatabase(config)),
    config,
    log: app.log,
    now: options.now ?? (() => new Date()),
    closing: closing.signal,
  };
  const api = createApi(app, ctx, options.checkReplies ?? false);
  for (const feature of features) feature.routes(api, ctx);
  await serveWebApp(app, options.webDir);
  const stops = features.flatMap(feature => feature.start?.(ctx) ?? []);

  async function close(): Promise<void> {
    closing.abort();
    // Connections close as they fall idle. One that never sends a request is cut.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const cut = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await Promise.all([app.close(), ...stops.map(stop => stop())]);
    clearInterval(sweep);
    clearTimeout(cut);
    await ctx.db.destroy();
  }

  return { app, ctx, routes: api.routes, close };
}
