import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import type { Config } from '../config';
import { limitLargeBodies } from '../features/files/large-bodies';

import { sendError } from './errors';

/** Unless a route names its own. */
export const BODY_LIMIT = 256 * 1024;

// URLs, headers and a database error's details can hold secrets, so logs get
// the route's pattern and the error's message alone.
const serializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.routeOptions.url,
  }),
  err: (error: Error & { code?: string }) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};

const directives = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  // A PDF is printed from a frame.
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

// Helmet's Fastify plugin would build these again for each request.
const securityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives },
  crossOriginEmbedderPolicy: true,
  strictTransportSecurity: { includeSubDomains: false },
});

/** No link or form can send this, so no browser will show its reply as a page. */
const isFromProgram = ({ method, headers }: FastifyRequest) =>
  method !== 'GET' && headers['content-type'] === 'application/json';

/** Fastify with our limits, headers, error shape and OpenAPI document, and no routes yet. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers },
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    trustProxy: config.TRUST_PROXY,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, bytes, done) => done(null, bytes),
  );
  app.addHook('onRequest', (request, reply, done) =>
    isFromProgram(request)
      ? done()
      : securityHeaders(request.raw, reply.raw, () => done()),
  );
  // For long replies, such as a page of a first sync. The quickest level does most of the good.
  await app.register(compress, {
    global: false,
    encodings: ['gzip'],
    threshold: 32_768,
    syncThreshold: 0,
    zlibOptions: { level: 1, chunkSize: 256 * 1024 },
  });
  limitLargeBodies(app);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Consign Till',
        version: '1',
        description: 'Amounts are in cents.',
      },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );
  return app;
}
