import { randomUUID } from 'node:crypto';

import { ok } from './test-server';

/** What card tests do in a shop, through any client with `get`, `post` and `put`. */
export function cardShop(client) {
  const readSale = ({ saleId }) => ok(client.get(`/sales/${saleId}`));
  const readDevice = async ({ id }) =>
    (await ok(client.get('/card-devices'))).devices.find(
      device => device.id === id,
    );

  async function trySale(device, salePrice = 2500) {
    const [itemId, saleId, paymentId] = [
      randomUUID(),
      randomUUID(),
      randomUUID(),
    ];
    await ok(
      client.put('/items', {
        items: [{ id: itemId, title: 'Wool coat', salePrice }],
      }),
    );
    const body = {
      id: saleId,
      lines: [{ itemId }],
      payment: { id: paymentId, method: device.method, deviceId: device.id },
    };
    return {
      itemId,
      saleId,
      paymentId,
      body,
      reply: await client.post('/sales', body),
    };
  }

  return {
    readSale,
    readDevice,
    trySale,
    addDevice: (fields = {}) =>
      ok(
        client.post('/card-devices', {
          id: randomUUID(),
          name: 'Counter terminal',
          method: 'terminal',
          link: 'bridge',
          ...fields,
        }),
      ),
    async sell(device, salePrice?) {
      const sale = await trySale(device, salePrice);
      await ok(sale.reply);
      return sale;
    },
    confirm: ({ saleId, paymentId }, status, more = {}) =>
      ok(
        client.post(`/sales/${saleId}/confirm`, { paymentId, status, ...more }),
      ),
    clear: device => ok(client.post(`/card-devices/${device.id}/clear`, {})),
    /** The sale, once this payment has the status. Follows it as a till does. */
    async reaches({ paymentId }, status) {
      for (let seen = ''; ;) {
        const progress = await ok(
          client.get(`/card-payments/${paymentId}?seen=${seen}`),
        );
        if (progress.status === status) return progress.sale;
        seen = progress.version;
      }
    },
    statusOfItem: async ({ itemId }) =>
      (await ok(client.get(`/items?id=${itemId}`))).items[0].status,
  };
}

/** Moves a test server's clock on. */
export const skip = (server, seconds) =>
  server.setTime(server.ctx.now().getTime() + seconds * 1000);
