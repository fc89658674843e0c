import { randomUUID as uuid } from 'node:crypto';

import { startSession } from '../src/features/accounts/sessions';

import { ok } from './test-server';
import { pay, tillOf } from './till';

const HOUR = 3_600_000;
const brands = ['Zara', 'Sézane', ''];
const zones = [
  'Europe/Paris',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
];

/** A shop, and all that can happen to it. What the rules refuse changes nothing. */
export async function eventfulShop(server) {
  server.setTime('2026-01-29T22:30Z');
  const { ctx } = server;
  const { shop, user } = await server.newShop({ plan: 'pro' });
  const who = { shopId: shop.id, userId: user.id };
  const signIn = async () =>
    server.as((await startSession(ctx.db, who, ctx.now())).token);
  let owner = await signIn();
  const till = () => tillOf(owner);
  const ada = await till().consignor(40);
  const stall = await ok(
    owner.post('/me/shops', { id: uuid(), name: 'Stall' }),
  );
  const popUpIds = [];
  const pieces = [];
  const sales = [];
  const pick = (list, n) => list.at(-1 - (n % list.length));
  const onSale = work => async n =>
    sales.length > 0 &&
    work(await till().read(`/sales/${pick(sales, n).id}`), n);

  async function enter(n) {
    const price = 1000 + 100 * pieces.length;
    const made = await till().stock({
      title: n % 2 ? 'Wool coat' : 'Robe',
      brand: brands[n % 3],
      ...(n % 4
        ? { salePrice: price, purchasePrice: 300 + n }
        : ada.piece(price)),
    });
    pieces.push(...made);
    return made[0];
  }
  const sell = payment => async n => {
    const customer = n % 2 ? { name: `Nina ${n % 3}`, email: '' } : undefined;
    const cart = [await enter(n), n % 3 ? await enter(n + 1) : pick(pieces, n)];
    const { status, body } = await till().attempt.sell(
      [...new Set(cart)],
      payment(),
      { customer },
    );
    if (status < 300) sales.push(body);
    return status < 300 && body;
  };
  const answer = status =>
    onSale((sale, n) =>
      till().attempt.answer(
        sale,
        pick([...sale.payments, ...sale.refunds], n),
        status,
      ),
    );
  async function wait(hours) {
    server.setTime(ctx.now().getTime() + hours * HOUR);
    owner = await signIn();
  }

  const steps = {
    enter,
    sellCash: sell(() => pay('cash')),
    startCard: sell(() => pay('terminal')),
    async payPart(n) {
      const part = pay('tap', { amount: 500 });
      const sale = await sell(() => part)(n);
      if (sale) await till().answer(sale, part, 'paid');
    },
    payRest: onSale(sale => till().attempt.pay(sale, pay('cash'))),
    approve: answer('paid'),
    decline: answer('declined'),
    abandon: onSale(sale => till().attempt.cancel(sale)),
    refund: onSale((sale, n) =>
      till().attempt.refund(
        sale,
        [{ id: pick(sale.lines, n).itemId }],
        pay(n % 2 ? 'credit_note' : sale.method),
      ),
    ),
    giveBack: onSale(sale =>
      till().attempt.giveBack(
        sale,
        pay(sale.payments[0].method, { amount: 500 }),
      ),
    ),
    undo: onSale(sale => till().attempt.undo(sale)),
    correct: onSale((sale, n) =>
      till().attempt.correct(sale, sale.payments[0], n % 2 ? 'reader' : 'cash'),
    ),
    edit: n =>
      pieces.length > 0 &&
      owner.put('/items', {
        items: [
          {
            id: pick(pieces, n).id,
            brand: brands[n % 3],
            title: 'Manteau',
            salePrice: 777 + n,
          },
        ],
      }),
    merge: async n =>
      owner.post(`/items/${(await enter(1)).id}/merge`, {
        otherId: pick(pieces, n).id,
      }),
    async lend(n) {
      if (pieces.length === 0) return;
      popUpIds.push(uuid());
      await owner.post('/pop-ups', {
        id: popUpIds.at(-1),
        hostId: stall.id,
        from: ctx.now().toISOString().slice(0, 10),
        to: `${ctx.now().getUTCFullYear() + 1}-01-01`,
        itemIds: [pick(pieces, n).id],
      });
    },
    endPopUp: n =>
      popUpIds.length > 0 && owner.post(`/pop-ups/${pick(popUpIds, n)}/end`),
    moveZone: n => ok(owner.patch('/shop', { timeZone: pick(zones, n) })),
    waitHours: n => wait(1 + 2 * n),
    waitWeeks: n => wait(24 * (2 + 3 * n)),
  };
  return { steps, shopId: shop.id };
}
