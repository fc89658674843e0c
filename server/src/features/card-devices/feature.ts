import { randomUUID } from 'node:crypto';

import {
  cardOption,
  cardOptionNames,
} from '@consign/domain/card-devices/links';
import * as routes from '@consign/domain/card-devices/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { repeat } from '../../repeat';

import { clearDevice, timeOutPayments } from './answers';
import { callbackPage } from './callback-page';
import { readDevices, viewShop } from './device-rows';
import { addDevice, changeDevice, removeDevice, renewCode } from './devices';
import { receiveCallback, startHandOff } from './hand-off';
import { watchPayment } from './progress';

const PRACTICE_FEES = { tap: 1.75, terminal: 1.5, reader: 0.9 };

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
        startHandOff(write, params.id, body.platform),
      ),
    }));
    api.handle(routes.forwardHandOff, async ({ params, body }) => {
      const { saleId, payment } = await receiveCallback(ctx, {
        ...params,
        ...body,
      });
      return { saleId, status: payment.status };
    });
    api.handle(routes.handOffCallback, async ({ params, request }) => {
      const query = request.url.replace(/^[^?]*/, '');
      const { saleId, payment } = await receiveCallback(ctx, {
        ...params,
        query,
      });
      return callbackPage(saleId, payment);
    });
  },

  start: ctx => repeat(ctx, 250, () => timeOutPayments(ctx)),

  async fillPractice(write) {
    for (const method of cardOption.options) {
      await addDevice(write, {
        id: randomUUID(),
        name: `Practice ${cardOptionNames[method].toLowerCase()}`,
        method,
        link: 'stand_in',
        feePercent: PRACTICE_FEES[method],
      });
    }
  },
};
