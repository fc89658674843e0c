import { randomUUID as uuid } from 'node:crypto';

import { expect } from 'vitest';

import { ok } from './test-server';
import { pay } from './till';

const fromEnd = (list, back) => list.at(-1 - (back % list.length));

/** The server makes a voucher's code and a deposit payment's id, so they are read back. */
async function learnNames({ model, tills: [till] }) {
  for (const sale of model.sales) {
    const unnamed = sale.transfers.some(transfer => !transfer.id);
    const uncoded = model.notes.includes(sale.voucher) && !sale.voucher.code;
    if (!unnamed && !uncoded) continue;
    const saved = await till.read(`/sales/${sale.id}`);
    if (uncoded) sale.voucher.code = saved.vouchers[0].code;
    for (const list of ['payments', 'returns'])
      sale[list].forEach((each, n) => (each.id ??= saved[list][n]?.id));
  }
}

const APP_SAYS = { paid: 'ok', declined: 'no', timeout: 'pending' };

export const paymentApp = {
  name: 'Payment app',
  method: 'tap',
  link: 'hand_off',
  handOff: {
    ios: {
      link: 'payapp://pay?cents={cents}&back={callback}',
      successField: 'state',
      successValue: APP_SAYS.paid,
      failureValues: APP_SAYS.declined,
    },
  },
};

/** Opens the payment app, once, before the payment's first answer. */
async function tokenOf({ owner, tokens }, { id }) {
  if (!tokens.has(id)) {
    const start = owner.post(`/card-payments/${id}/hand-off`, {
      platform: 'ios',
    });
    tokens.set(id, (await ok(start)).token);
  }
  return tokens.get(id);
}

function actionsOf(world, step) {
  const { model, items, sent, owner } = world;
  const { attempt } = world.tills[step.till];
  const sale = fromEnd(model.sales, step.sale);
  const hold = fromEnd(model.holds, step.sale);
  const id = uuid();
  const pieces = [step.piece, (step.piece + 1) % items.length]
    .slice(0, step.twoPieces ? 2 : 1)
    .map(n => items[n]);

  const wantsNote = step.method === 'credit_note';
  // A collection spends its own deposits by itself.
  const notes = model.notes.filter(
    note => step.does !== 'collect' || note.hold !== hold,
  );
  const note = wantsNote ? fromEnd(notes, step.transfer) : undefined;
  const transfer = pay(wantsNote && !note ? 'cash' : step.method, {
    amount: step.amount,
    code: note?.code,
    consignorId: world.bea.id,
    deviceId: step.method === 'tap' ? world.paymentApp.id : undefined,
  });
  const payment = { ...transfer, note };

  async function send(request) {
    const replies = await Promise.all([request(), step.doubled && request()]);
    expect(replies[0].status).toBeLessThan(500);
    if (replies[0].status === 200) sent.push(request);
    return replies[0];
  }
  async function agree(request, onModel) {
    const { status, body } = await send(request);
    expect(status === 200, JSON.stringify(body.error)).toBe(onModel());
  }
  function sellWith(goods, voucher?) {
    const vouchers = voucher && [
      { id: voucher.id, amount: voucher.amount, holdId: voucher.hold?.id },
    ];
    return agree(
      () => attempt.sell(goods, transfer, { id, vouchers }),
      () => model.sell(id, { pieces: goods, voucher }, payment),
    );
  }
  async function answer(on, asked, status, amount?) {
    const byApp = on.payments.includes(asked) && asked.method === 'tap';
    const token = byApp && (await tokenOf(world, asked));
    // The cashier cancels, gives a lower amount, and now and then answers in the app's place.
    const said = token && !amount && !step.twoPieces && APP_SAYS[status];
    if (said) world.heard.push({ id: asked.id, said });
    const reply = await send(() =>
      said
        ? owner.post(`/hand-off/${token}/answer`, { query: `state=${said}` })
        : attempt.answer(on, asked, status, { amount }),
    );
    expect(reply.status).toBe(200);
    model.answer(on, asked, status, amount);
  }

  const always = {
    sell: () => sellWith(pieces),
    giftCard: () =>
      sellWith(step.twoPieces ? [pieces[0]] : [], { id: uuid(), amount: 1500 }),
    hold: () =>
      agree(
        () => attempt.hold(pieces, { id }),
        () => model.hold(id, pieces),
      ),
    async promote() {
      const percent = step.transfer === 0 ? 20 : 50;
      const piece = step.twoPieces ? undefined : pieces[0];
      const fields = { id, itemIds: piece && [piece.id] };
      await send(() => world.tills[0].attempt.promote(percent, fields));
      model.promotions.push({ id, percent, piece, running: true });
    },
    async stopPromotion() {
      const promotion = model.promotions.find(each => each.running);
      if (!promotion) return;
      await send(() => owner.post(`/promotions/${promotion.id}/stop`));
      promotion.running = false;
    },
  };

  const onHold = {
    deposit: () => sellWith([], { id: uuid(), amount: 400, hold }),
    collect: () =>
      agree(
        () => attempt.collect(hold, transfer, { id }),
        () => model.sell(id, { hold }, payment),
      ),
    release: () =>
      agree(
        () => attempt.release(hold),
        () => model.release(hold),
      ),
  };

  const onSale = {
    pay: () =>
      agree(
        () => attempt.pay(sale, transfer),
        () => model.pay(sale, payment),
      ),
    cancel: () =>
      agree(
        () => attempt.cancel(sale),
        () => model.cancel(sale),
      ),
    answer() {
      const asked = fromEnd(sale.transfers, step.transfer);
      const amount = step.amount && Math.min(step.amount, asked.amount);
      return answer(sale, asked, step.status, amount);
    },
    async approveLate() {
      // The oldest, so that its sale has had time to move on.
      const [late] = model.sales.flatMap(each =>
        each.transfers
          .filter(({ status }) => ['cancelled', 'declined'].includes(status))
          .map(asked => [each, asked]),
      );
      if (late) await answer(late[0], late[1], 'paid');
    },
    async refund() {
      const part = fromEnd(sale.kept, step.piece) ?? items[0];
      const own = sale.payments.at(-1).method;
      const request = pay(step.twoPieces ? 'credit_note' : own, {
        inParts: true,
      });
      const { body } = await send(() => attempt.refund(sale, [part], request));
      if (body.error?.code === 'method_too_low') return;
      expect(!body.error).toBe(model.mayRefund(sale, part));
      if (body.error) return;
      model.start(sale, 'refunds', { ...body.refunds.at(-1), parts: [part] });
    },
    async giveBack() {
      const back = pay(fromEnd(sale.payments, step.transfer).method);
      const { body } = await send(() => attempt.giveBack(sale, back));
      if (body.error) return;
      const given = body.returns.at(-1);
      expect(given.amount).toBeLessThanOrEqual(model.surplus(sale));
      model.start(sale, 'returns', given);
    },
    // A till that lost a reply sends its request again, however much later.
    async repeat() {
      expect((await fromEnd(sent, step.piece)()).status).toBe(200);
    },
  };

  if (step.does in onHold && !hold) return always.hold;
  if (step.does in onSale && !sale) return always.sell;
  return { ...always, ...onHold, ...onSale }[step.does];
}

/** Plays one action on the server and on the model, which must agree on it. */
export async function playStep(world, step) {
  await actionsOf(world, step)();
  await learnNames(world);
}
