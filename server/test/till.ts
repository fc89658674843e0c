import { randomUUID as uuid } from 'node:crypto';

import { ok } from './test-server';

export const pay = (method, extra = {}) => ({ id: uuid(), method, ...extra });

/** What a cashier does, as calls by one signed-in client. Most give the sale. */
export function tillOf(client) {
  const at = (sale, path, body = {}) =>
    client.post(`/sales/${sale.id}/${path}`, body);

  /** These give the whole reply, for tests that expect a refusal. */
  const attempt = {
    sell: (items, payment = pay('cash'), extra = {}) =>
      client.post('/sales', {
        id: uuid(),
        lines: items.map(({ id, discount }) => ({ itemId: id, discount })),
        payment,
        ...extra,
      }),
    pay: (sale, payment) => at(sale, 'payments', payment),
    answer: (sale, transfer, status, extra = {}) =>
      at(sale, 'confirm', { paymentId: transfer.id, status, ...extra }),
    cancel: sale => at(sale, 'cancel'),
    refund: (sale, items, refund = pay('cash')) =>
      at(sale, 'refunds', { ...refund, itemIds: items.map(item => item.id) }),
    giveBack: (sale, transfer) => at(sale, 'returns', transfer),
    correct: (sale, payment, method) =>
      at(sale, 'corrections', { paymentId: payment.id, method }),
    hold: (items, extra = {}) =>
      client.post('/holds', {
        id: uuid(),
        itemIds: items.map(item => item.id),
        name: 'Nina Roy',
        until: '2099-01-01',
        ...extra,
      }),
    release: hold => client.post(`/holds/${hold.id}/release`),
    /** A gift card or, with a hold, a deposit. */
    voucher: (amount, payment = pay('cash'), hold?) =>
      client.post('/sales', {
        id: uuid(),
        vouchers: [{ id: uuid(), amount, holdId: hold?.id }],
        payment,
      }),
    collect: (hold, payment?, extra = {}) =>
      client.post('/sales', { id: uuid(), holdId: hold.id, payment, ...extra }),
    promote: (percent, extra = {}) =>
      client.post('/promotions', {
        id: uuid(),
        name: 'Winter sale',
        percent,
        from: '2020-01-01',
        to: '2099-01-01',
        ...extra,
      }),
    undo: sale => at(sale, 'void'),
    review: sale => at(sale, 'review'),
    close: (countedCash, extra = {}) =>
      client.post('/register-closes', { id: uuid(), countedCash, ...extra }),
  };
  const succeeding = Object.entries(attempt).map(([name, call]) => [
    name,
    (...args) => ok((call as (...given) => unknown)(...args)),
  ]);
  const read = url => ok(client.get(url));

  return {
    ...Object.fromEntries(succeeding),
    attempt,
    read,
    /** Each piece is a price, or its fields. */
    async stock(...pieces) {
      const items = pieces.map(piece => ({
        id: uuid(),
        title: 'Wool coat',
        ...(typeof piece === 'number' ? { salePrice: piece } : piece),
      }));
      return (await ok(client.put('/items', { items }))).items;
    },
    /** A new consignor's `id`, and a way to describe a piece of theirs. */
    async consignor(commissionPct) {
      const id = uuid();
      const contact = { name: 'Ada Marsh', email: 'ada@example.com' };
      await ok(client.post('/consignors', { id, ...contact, commissionPct }));
      const owned = { ownership: 'consigned', consignorId: id };
      return { id, piece: salePrice => ({ salePrice, ...owned }) };
    },
    item: async ({ id }) => (await read(`/items?id=${id}`)).items[0],
    expectedCash: async () => (await read('/drawer')).expectedCash,
    unsettled: async () =>
      (await read('/unsettled-sales')).unsettled.map(({ reason, amount }) => [
        reason,
        amount,
      ]),
  };
}

/** `409 sale_closed` */
export async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.error?.code}`;
}
