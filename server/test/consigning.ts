import { randomUUID } from 'node:crypto';

import { ok } from './test-server';

export const CONSIGNOR_IBAN = 'DE89370400440532013000';
export const SHOP_IBAN = 'FR1420041010050500013M02606';

export const addConsignor = (client, fields = {}) =>
  ok(
    client.post('/consignors', {
      id: randomUUID(),
      name: 'Éloïse Groß',
      email: `${randomUUID()}@example.com`,
      commissionPct: 40,
      ...fields,
    }),
  );

/** Enters one piece of a consignor's, and sells it for cash. */
export async function sellFor(
  client,
  consignor,
  salePrice,
  title = 'Wool coat',
) {
  const itemId = randomUUID();
  const item = {
    id: itemId,
    title,
    salePrice,
    ownership: 'consigned',
    consignorId: consignor.id,
  };
  await ok(client.put('/items', { items: [item] }));
  return ok(
    client.post('/sales', {
      id: randomUUID(),
      lines: [{ itemId }],
      payment: { id: randomUUID(), method: 'cash' },
    }),
  );
}

export const refundWhole = (client, sale, method = 'cash') =>
  ok(
    client.post(`/sales/${sale.id}/refunds`, {
      id: randomUUID(),
      itemIds: sale.lines.map(line => line.itemId),
      method,
    }),
  );

export async function balanceOf(client, consignor) {
  const { dueLater, toPay } = await ok(
    client.get(`/consignors/${consignor.id}`),
  );
  return { dueLater, toPay };
}
