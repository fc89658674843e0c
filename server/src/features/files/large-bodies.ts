import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

import { serverBusy } from './one-at-a-time';

const SMALL = 256 * 1024;
const MEDIUM = 1024 * 1024;
const MAX_WAITING = 200;
/** Within the time that a request has to arrive whole. */
const LONGEST_WAIT_MS = 90_000;

/**
 * Takes in only a few large bodies at a time. The others wait unread in the
 * network, where they cost no memory. A till's requests are small, and never wait.
 */
export function limitLargeBodies(app: FastifyInstance): void {
  const lanes = { medium: pLimit(8), large: pLimit(2) };
  const leaveBy = new WeakMap<FastifyRequest, () => void>();

  async function waitForPlace(request: FastifyRequest, reply: FastifyReply) {
    const { headers, raw, routeOptions } = request;
    const size =
      headers['transfer-encoding'] || headers['content-encoding']
        ? routeOptions.bodyLimit
        : Number(headers['content-length'] ?? 0);
    // One past its route's limit is about to be refused.
    if (size <= SMALL || size > routeOptions.bodyLimit) return;
    const lane = size <= MEDIUM ? lanes.medium : lanes.large;
    if (lane.pendingCount >= MAX_WAITING) throw serverBusy();

    // A body that arrived whole is held until its reply, even if its sender has gone.
    const left = new Promise<void>(leave => {
      leaveBy.set(request, leave);
      reply.raw.once('close', () => request.body === undefined && leave());
    });
    await new Promise<void>((enter, giveUp) => {
      const timer = setTimeout(() => giveUp(serverBusy()), LONGEST_WAIT_MS);
      void lane(() => {
        clearTimeout(timer);
        if (raw.destroyed) giveUp(serverBusy());
        enter();
        return left;
      });
    });
  }

  app.addHook('onRoute', route => {
    if ((route.bodyLimit ?? 0) <= MEDIUM) return;
    route.preParsing = [waitForPlace, route.preParsing ?? []].flat();
    route.onSend = [
      async (request: FastifyRequest) => void leaveBy.get(request)?.(),
      route.onSend ?? [],
    ].flat();
  });
}
