import type { FastifyRequest } from 'fastify';

import { notFound } from '@consign/domain/api/refusal';
import * as protocol from '@consign/domain/bridge/protocol';
import { bridgeReasons } from '@consign/domain/bridge/reasons';
import * as routes from '@consign/domain/bridge/routes';
import { isRunning } from '@consign/domain/bridge/schemas';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import { WATCH_MS } from '@consign/domain/card-devices/routes';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { type Api, bearerToken } from '../../http/api';
import { limitRate } from '../../http/rate-limit';
import { recordAnswer } from '../card-devices/answers';
import { redeemPairingCode } from '../card-devices/pairing';
import { addUnmatched } from '../card-devices/unmatched';
import { bridgeOfToken } from '../card-requests/bridge-rows';
import { readDevice, viewShop } from '../card-requests/device-rows';
import { longPoll } from '../card-requests/long-poll';
import { assertAddressInUse, assertFree } from '../card-requests/payment-hook';
import { findRequest, updateRequest } from '../card-requests/request-rows';

import { endJob, findJob, queueJob } from './jobs';
import { newPrinterCode, readPrinters, removePrinter } from './printers';
import { takeWork } from './work';

/** A bridge can speak only of payments that it was handed. */
async function handedRequest(write: ShopWrite, bridgeId: string, id: string) {
  const request = await findRequest(write, id);
  const handed = request?.deviceId === bridgeId && request.handedAt !== null;
  if (!handed) throw notFound(cardDevicesReasons.paymentNotFound());
  return request;
}

function serveBridges(api: Api, ctx: Context): void {
  async function asBridge(
    request: FastifyRequest,
    work: (write: ShopWrite, bridgeId: string) => Promise<unknown>,
  ) {
    const { shopId, id } = await bridgeOfToken(ctx.db, bearerToken(request));
    await writeShop(ctx, { shopId }, write => work(write, id));
    return {};
  }

  api.handle(protocol.pairBridge, async ({ body, ip }) => {
    await limitRate(ctx, `pair ${ip}`, { max: 30, minutes: 10 });
    return redeemPairingCode(ctx, body);
  });
  api.handle(protocol.takeBridgeWork, async ({ body, request, reply }) => ({
    work: await takeWork(ctx, { ...body, token: bearerToken(request), reply }),
  }));
  api.handle(protocol.reportSent, ({ params: { id }, request }) =>
    asBridge(request, async (write, bridgeId) => {
      const { stage } = await handedRequest(write, bridgeId, id);
      if (stage === 'handed') await updateRequest(write, id, { stage: 'sent' });
    }),
  );
  api.handle(
    protocol.reportAnswer,
    async ({ params: { id }, body, request }) => {
      await asBridge(request, async (write, bridgeId) => {
        const handed = await handedRequest(write, bridgeId, id);
        await recordAnswer(write, handed, 'device', body);
      });
      return { received: id };
    },
  );
  api.handle(protocol.reportUnmatchedAnswer, async ({ body, request }) => {
    await asBridge(request, (write, deviceId) =>
      addUnmatched(write, { ...body, deviceId }),
    );
    return { received: body.key };
  });
  api.handle(protocol.reportJob, ({ params, body, request }) =>
    asBridge(request, (write, bridgeId) =>
      endJob(write, bridgeId, { ...params, ...body }),
    ),
  );
}

function serveTills(api: Api, ctx: Context): void {
  api.handle(routes.testBridgedDevice, ({ session, params, body }) =>
    writeShop(ctx, session, async write => {
      const device = await readDevice(write, params.id);
      // A second connection could upset a payment that the terminal is showing.
      assertFree(device);
      assertAddressInUse(device);
      return queueJob(write, params.id, body);
    }),
  );
  api.handle(routes.listBridgePrinters, async ({ session }) => ({
    printers: await readPrinters(viewShop(ctx, session)),
  }));
  api.handle(routes.pairPrinterBridge, ({ session, params }) =>
    writeShop(ctx, session, write => newPrinterCode(write, params.id)),
  );
  api.handle(routes.removePrinterBridge, async ({ session, params }) => {
    await writeShop(ctx, session, write => removePrinter(write, params.id));
    return {};
  });
  api.handle(routes.printOnBridge, ({ session, params, body }) =>
    writeShop(ctx, session, write => queueJob(write, params.id, body)),
  );
  api.handle(
    routes.watchBridgeJob,
    async ({ session, params: { id }, reply }) => {
      const job = await longPoll(ctx, {
        shopId: session.shopId,
        id,
        reply,
        waitMs: WATCH_MS,
        read: () => findJob(viewShop(ctx, session), id),
        ready: found => !found || !isRunning(found),
      });
      if (!job) throw notFound(bridgeReasons.jobNotFound());
      return job;
    },
  );
}

export const bridgeFeature: Feature = {
  routes(api, ctx) {
    serveBridges(api, ctx);
    serveTills(api, ctx);
  },
};
