import { randomUUID } from 'node:crypto';

import {
  cardOption,
  cardOptionNames,
} from '@consign/domain/card-devices/links';
import * as routes from '@consign/domain/card-devices/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';

import { readDevices } from './device-rows';
import { addDevice, changeDevice, removeDevice, renewCode } from './devices';

const PRACTICE_FEES = { tap: 1.75, terminal: 1.5, reader: 0.9 };

export const cardDevicesFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.listCardDevices, async ({ session: { shopId } }) => ({
      devices: await readDevices({
        db: ctx.db,
        shopId,
        now: ctx.now().toISOString(),
      }),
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
  },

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
