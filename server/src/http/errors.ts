import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { httpReasons } from '@consign/domain/api/http-reasons';
import {
  badInput,
  isRefusal,
  Refusal,
  tooLarge,
} from '@consign/domain/api/refusal';
import { storedText } from '@consign/domain/language/reason';

const diskFull = /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC|53100)/;
const databaseLost =
  /^(SQLITE_(BUSY|CANTOPEN|READONLY|CORRUPT|NOTADB)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|AI_AGAIN)|08|57P|53300|3D000|55000)/;
// node-postgres gives these no code.
const connectionLost =
  /Connection terminated|connection error|timeout exceeded when trying to connect/;

function refusalFor(error: FastifyError): Refusal {
  if (isRefusal(error)) return error;
  const { statusCode = 500, code, message } = error;
  if (statusCode === 413) return tooLarge(httpReasons.tooLarge());
  if (statusCode < 500) return badInput(storedText(message));
  if (diskFull.test(String(code))) {
    return new Refusal(503, 'storage_full', httpReasons.diskFull());
  }
  if (databaseLost.test(String(code)) || connectionLost.test(message)) {
    return new Refusal(503, 'database_unavailable', httpReasons.databaseLost());
  }
  return new Refusal(500, 'server_error', httpReasons.serverError());
}

/** Every failure leaves as `{error: {code, message}}`. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, reason, details } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error, req: request }, code);
  if (status === 429)
    reply.header('retry-after', String(details?.retryAfter ?? 60));
  void reply
    .status(status)
    .type('application/json')
    .send({ error: { code, message, reason, details } });
}
