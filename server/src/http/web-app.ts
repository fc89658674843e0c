import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { httpReasons } from '@consign/domain/api/http-reasons';
import { notFound } from '@consign/domain/api/refusal';

/** Serves the built web app under /app/, where every screen's URL gives its page. */
export async function serveWebApp(
  app: FastifyInstance,
  webDir: string | undefined,
): Promise<void> {
  const built = webDir !== undefined && existsSync(webDir);
  for (const start of ['/', '/app']) {
    app.get(start, { schema: { hide: true } }, (_, reply) =>
      reply.redirect('/app/'),
    );
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && /^\/app\/[^.?]*(\?|$)/.test(request.url);
    if (!built || !isScreen) throw notFound(httpReasons.unknownAddress());
    return reply.sendFile('index.html');
  });
  if (!built) return;
  const assets = path.join(webDir, 'assets');
  await app.register(fastifyStatic, {
    root: webDir,
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    // An asset's name holds its content's hash.
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        file.startsWith(assets) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
