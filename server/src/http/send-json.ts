import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_COMPRESSING = 32_768;

/** A reply's body. A long one, such as a page of a first sync, travels compressed. */
export function sendJson(
  request: FastifyRequest,
  reply: FastifyReply,
  result: unknown,
): string | Promise<Buffer> {
  const json = JSON.stringify(result);
  reply.type('application/json; charset=utf-8');
  if (
    json.length < WORTH_COMPRESSING ||
    !request.headers['accept-encoding']?.includes('gzip')
  )
    return json;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(json, { level: 1, chunkSize: 256 * 1024 });
}
