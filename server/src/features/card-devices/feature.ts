import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { notFound } from '@consign/domain/api/refusal';
import type { Route } from '@consign/domain/api/route';
import { callbackKind } from '@consign/domain/card-devices/hand-off';
import {
  type Callback,
  callbackInQuery,
} from '@consign/domain/card-devices/hand-off-answer';
import {
  cardOption,
  linksFor,
  TYPED_LINK,
} from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import * as routes from '@consign/domain/card-devices/routes';
import { translatorFor } from '@consign/domain/language/translators';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Call } from '../../http/api';
import { repeat } from '../../repeat';
import { readDevices, viewShop } from '../card-requests/device-rows';

import { clearDevice, timeOutPayments } from './answers';
import { callbackPage } from './callback-page';
import { addDevice, changeDevice, removeDevice, renewCode } from './devices';
import { receiveCallback, startHandOff, startTrial } from './hand-off';
import { watchPayment } from './progress';
import { addUnmatched, listUnmatched, reviewUnmatched } from './unmatched';

const PRACTICE_FEES = { tap: 1.75, terminal: 1.5, reader: 0.9 };

const queryOf = (request: FastifyRequest) =>
  request.url.replace(/^[^?]*\??/, '');

export const cardDevicesFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.listCardDevices, async ({ session }) => ({
      devices: await readDevices(viewShop(ctx, session)),
    }));
    api.handle(routes.addCardDevice, ({ session, body }) =>
      writeShop(ctx, session, write => addDevice(write, body)),
    );
    api.handle(routes.updateCardDevice, ({ session, params, body }) =>
      writeShop(ctx, session, write => changeDevice(write, params.id, body)),
    );
    api.handle(routes.removeCardDevice, async ({ session, params }) => {
      await writeShop(ctx, session, write => removeDevice(write, params.id));
      return {};
    });
    api.handle(routes.renewPairingCode, ({ session, params }) =>
      writeShop(ctx, session, write => renewCode(write, params.id)),
    );
    api.handle(routes.clearCardDevice, ({ session, params, body }) =>
      writeShop(ctx, session, write =>
        clearDevice(write, params.id, body.paymentId),
      ),
    );

    api.handle(routes.watchCardPayment, ({ session, params, query, reply }) =>
      watchPayment(ctx, {
        shopId: session.shopId,
        id: params.id,
        seen: query.seen,
        reply,
      }),
    );
    api.handle(routes.startHandOff, async ({ session, params, body }) => ({
      token: await writeShop(ctx, session, write =>
        startHandOff(write, params.id, body),
      ),
    }));
    api.handle(routes.startHandOffTrial, async ({ session, params, body }) => ({
      token: await writeShop(ctx, session, write =>
        startTrial(write, params.id, body),
      ),
    }));
    api.handle(routes.forwardHandOff, async ({ params, body }) => {
      const heard = await receiveCallback(ctx, { ...params, ...body });
      if (!heard) throw notFound(cardDevicesReasons.paymentNotFound());
      const { saleId, status } = heard;
      return { received: params.token, saleId, status };
    });

    async function pageFor(
      callback: Callback | null,
      { i18n, reply }: Pick<Call<Route>, 'i18n' | 'reply'>,
    ) {
      const heard = callback && (await receiveCallback(ctx, callback));
      if (!heard) reply.status(404);
      return callbackPage(i18n, heard);
    }
    api.handle(routes.handOffCallback, ({ params, request, ...call }) => {
      const { data: kind } = callbackKind.safeParse(params.kind);
      const callback = kind && { ...params, kind, query: queryOf(request) };
      return pageFor(callback ?? null, call);
    });
    api.handle(routes.fixedHandOffCallback, ({ request, ...call }) =>
      pageFor(callbackInQuery(queryOf(request)), call),
    );

    api.handle(routes.reportUnmatched, ({ session, body }) =>
      writeShop(ctx, session, write => addUnmatched(write, body)),
    );
    api.handle(routes.listUnmatched, async ({ session }) => ({
      approvals: await listUnmatched(ctx.db, session.shopId),
    }));
    api.handle(routes.reviewUnmatched, async ({ session, params }) => {
      await writeShop(ctx, session, write => reviewUnmatched(write, params.id));
      return {};
    });
  },

  start: ctx => repeat(ctx, 250, () => timeOutPayments(ctx)),

  async fillPractice(write) {
    const i18n = translatorFor(write.shop.language);
    const names = {
      tap: i18n.t('Practice tap to pay'),
      terminal: i18n.t('Practice terminal'),
      reader: i18n.t('Practice reader'),
    };
    for (const method of cardOption.options) {
      const [link = TYPED_LINK] = linksFor(method, true);
      await addDevice(write, {
        id: randomUUID(),
        name: names[method],
        method,
        link,
        feePercent: PRACTICE_FEES[method],
      });
    }
  },
};
