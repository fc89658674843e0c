import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type Answer, takeAnswer } from '@consign/domain/sales/answers';
import { getSale } from '@consign/domain/sales/routes';
import type { Step } from '@consign/domain/sales/step';
import {
  isLive,
  isPaid,
  transfersOf,
  unrefundedLines,
} from '@consign/domain/sales/transfers';
import {
  emptyCart,
  hasGoods,
  totalOf,
  withPiece,
} from '@consign/domain/till/cart';
import { cartRequestOf } from '@consign/domain/till/cart-request';
import { planPayment } from '@consign/domain/till/payment-plan';

import { testServer } from '../../../../server/test/test-server';
import { tillOf } from '../../../../server/test/till';
import { type Fate, modelTill } from '../../test/model-till';
import { pause } from '../flow/server-call';
import { stageOf } from '../stage';

import { type CheckoutEvent, nextCheckout } from './machine';
import {
  cartIsHeld,
  initialCheckout,
  knownSale,
  saleToFinish,
  type Write,
} from './state';

const server = testServer();

/** Lets every retry that is due reach the network. */
const rest = () => pause(2).then(() => pause(2));

async function shopWithTills() {
  const owner = await server.newShop();
  const shop = tillOf(owner);
  const items = await shop.stock(5000, 1200, 3300, 900);
  const tills = [modelTill(owner), modelTill(owner)];
  return {
    shop,
    items,
    tills,
    sales: async () => (await shop.read('/sales?limit=200')).sales,
  };
}

const orderOf = (due, { method = 'cash', split = false } = {}) => ({
  plan: planPayment(due, [], {
    method,
    part: split ? Math.ceil(due / 2) : null,
    tendered: 20_000,
    other: method === 'cheque' ? { method } : null,
  }),
  device: null,
});

function setCart(till, cart) {
  if (cartIsHeld(till.state)) return;
  till.state = { ...till.state, cartSale: null };
  till.cart = cart;
}

const scan = (till, item) =>
  setCart(till, withPiece(till.cart, { item, listPrice: item.salePrice }));

const pay = (till, choice?) =>
  till.act(
    till.checkout.payCart(
      () => cartRequestOf(till.cart),
      orderOf(totalOf(till.cart), choice),
    ),
  );

async function network(till, ...fates: Fate[]) {
  for (const fate of fates) {
    await rest();
    await till.move(fate);
  }
  await rest();
}

const isCalm = ({ state }) =>
  state.phase === 'ready' &&
  state.outbox.waiting.length === 0 &&
  state.unanswered.every(write => write.outcome !== 'unknown');

async function reconnect(till) {
  for (let requests = 0; requests < 100; requests++) {
    await network(till, 'delivered');
    if (isCalm(till)) return;
  }
  expect.fail(`Still busy: ${JSON.stringify({ ...till.state, sales: [] })}`);
}

/** As the payment screen does while it is open. */
function poll(till) {
  const { screen: id, checkout } = till;
  if (id)
    till.call(getSale, { params: { id } }).then(checkout.takeSale, () => {});
}

/** Presses one of the buttons that the screen has at this moment. */
function press(till, { button, ...choice }) {
  const { checkout, state, screen } = till;
  if (!screen) return hasGoods(till.cart) && pay(till, choice);
  const sale =
    state.phase === 'retrying' ? undefined : knownSale(state, screen);
  if (!sale) return button === 0 && checkout.leave(screen);
  const { name, transfer } = stageOf(sale, state);
  const leave = () => checkout.leave(sale.id);
  const next = () => till.show(null);
  const act = action => () => till.act(action());
  const [line] = unrefundedLines(sale);
  let buttons = [next];
  if (name === 'confirming') buttons = [leave];
  else if (isLive(transfer)) {
    const answers = ['paid', 'declined', 'cancelled'].map(status =>
      act(() => checkout.answer(sale, transfer, status)),
    );
    buttons = [
      ...answers,
      act(() => checkout.retry(sale, transfer, null)),
      leave,
    ];
  } else if (name === 'balance') {
    const payRest = act(() =>
      checkout.payBalance(sale, orderOf(sale.balance, choice)),
    );
    buttons = [payRest, act(() => checkout.abandon(sale)), payRest, leave];
  } else if (name === 'declined') {
    buttons = [act(() => checkout.again(sale, transfer, null)), next];
  } else if (name === 'to_return') {
    buttons = [
      act(() =>
        checkout.giveBack(sale.id, { ...sale.toReturnBy[0], device: null }),
      ),
      next,
    ];
  } else if (name === 'paid' && line) {
    const order = {
      itemIds: [line.itemId],
      method: sale.method,
      amount: line.price,
      inParts: true,
      device: null,
    };
    buttons = [next, act(() => checkout.refund(sale.id, order))];
  }
  buttons[button % buttons.length]();
}

describe('a payment whose reply is lost', () => {
  async function leftInDoubt(fate: Fate) {
    const {
      tills: [till],
      items,
      sales,
    } = await shopWithTills();
    scan(till, items[0]);
    pay(till);
    await network(till, fate);
    expect(till.state.phase).toBe('retrying');
    till.checkout.leave(till.screen);
    till.waiting.length = 0;
    return { till, items, sales };
  }

  it('shows its change when Pay is tapped again, and is taken once', async () => {
    const { till, sales } = await leftInDoubt('replyLost');
    pay(till);
    await reconnect(till);
    const [sale, second] = await sales();
    expect([sale.change, second]).toEqual([15_000, undefined]);
    expect(till).toMatchObject({
      screen: sale.id,
      cart: emptyCart,
      drawerOpened: 1,
      refusals: [],
    });
    expect(till.state.lastSentId).toBe(sale.payments[0].id);
  });

  it('leaves in the cart a piece that was added since', async () => {
    const { till, items, sales } = await leftInDoubt('replyLost');
    scan(till, items[1]);
    pay(till);
    await reconnect(till);
    expect(await sales()).toMatchObject([{ id: till.screen, total: 5000 }]);
    expect(till.cart.pieces).toMatchObject([{ listPrice: 1200 }]);
  });

  it('is found when it arrives between the question and the second try', async () => {
    const { till, sales } = await leftInDoubt('late');
    pay(till);
    await network(till, 'delivered');
    await till.deliverLate();
    await reconnect(till);
    expect(await sales()).toMatchObject([{ id: till.screen, status: 'paid' }]);
    expect(till.refusals).toEqual([]);
  });

  it('is never sent again after a reload', async () => {
    const { till, sales } = await leftInDoubt('dropped');
    till.launch();
    await reconnect(till);
    expect(till.state.unanswered).toMatchObject([{ outcome: 'not_saved' }]);
    expect([await sales(), till.cart.pieces.length]).toEqual([[], 1]);
  });
});

it('gives the reason of a refusal that the server sent, and frees the cart', async () => {
  const {
    tills: [till],
    items,
  } = await shopWithTills();
  scan(till, items[0]);
  pay(till);
  await network(till, 'diskFull');
  expect(till.refusals).toMatchObject([{ error: { code: 'storage_full' } }]);
  expect(till).toMatchObject({
    screen: null,
    state: { phase: 'ready', cartSale: null },
  });
});

it('asks before it calls a payment unsaved, when the server breaks down', () => {
  const write = { id: 'p', saleId: 's', lineIds: [] } as unknown as Write;
  const events: CheckoutEvent[] = [
    { type: 'tapped' },
    { type: 'sent', write },
    { type: 'refused', unsure: true },
  ];
  expect(events.reduce(nextCheckout, initialCheckout).unanswered).toEqual([
    { ...write, outcome: 'unknown' },
  ]);
});

it.each([
  { status: 'declined', source: 'device', kept: true },
  { status: 'declined', source: 'hand', kept: false },
  { status: 'paid', source: 'device', kept: false },
])(
  'a set-aside sale that is $status by $source is kept for Home: $kept',
  async ({ kept, ...answer }) => {
    const {
      tills: [till],
      items,
      sales,
    } = await shopWithTills();
    scan(till, items[0]);
    pay(till, { method: 'terminal' });
    await reconnect(till);
    till.checkout.leave(till.screen);
    till.launch();
    const [pending] = await sales();
    const now = { at: pending.createdAt, nextNumber: 1 } as Step;
    const paymentId = pending.payments[0].id;
    const ended = takeAnswer(pending, { paymentId, ...answer } as Answer, now);
    till.checkout.takeSale({ ...pending, ...ended, version: 99 });
    expect(till.state.setAside).toEqual(kept ? [pending.id] : []);
    till.show(pending.id);
    expect(till.state.setAside).toEqual([]);
    till.checkout.stop();
  },
);

const of = <T>(...values: T[]) => fc.constantFrom(...values);
const step = (weight: number, name: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: of(name), at: of(0, 0, 1), ...fields }),
});
const anyStep = fc.oneof(
  step(4, 'scan', { piece: fc.nat(3) }),
  step(10, 'press', {
    button: fc.nat(4),
    method: of('cash', 'cash', 'terminal', 'terminal', 'cheque'),
    split: of(false, false, true),
    twice: fc.boolean(),
    fate: of<Fate>(
      'delivered',
      'delivered',
      'replyLost',
      'replyLost',
      'dropped',
      'late',
      'diskFull',
    ),
  }),
  step(5, 'network', {
    fate: of<Fate>(
      'delivered',
      'delivered',
      'delivered',
      'replyLost',
      'dropped',
    ),
  }),
  step(2, 'poll'),
  step(1, 'late'),
  step(1, 'reload'),
  step(1, 'clear'),
  step(1, 'giftCard'),
  step(1, 'openLatest'),
);

it('takes only what was tapped, and says only what happened, on two tills', async () => {
  const seen = { sales: 0, recovered: 0 };
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 40, maxLength: 60 }),
    async steps => {
      const { shop, items, tills, sales } = await shopWithTills();
      for (const { name, at, piece, fate, twice, ...choice } of steps) {
        const till = tills[at];
        if (name === 'scan' && !till.screen) scan(till, items[piece]);
        if (name === 'giftCard' && !till.screen)
          setCart(till, {
            ...till.cart,
            vouchers: [{ id: randomUUID(), amount: 2000 }],
          });
        if (name === 'clear' && !till.screen) setCart(till, emptyCart);
        if (name === 'press') press(till, choice);
        if (twice) press(till, choice);
        if (name === 'poll') poll(till);
        if (name === 'late') await till.deliverLate();
        if (name === 'reload') till.launch();
        if (name === 'openLatest' && !till.screen)
          till.show((await sales())[0]?.id ?? null);
        await network(till, ...(fate ? [fate] : []));
        if (!till.screen) till.show(saleToFinish(till.state) ?? null);
        const { lastSentId, recoveredId } = till.state;
        // Only the till that took the cash shows its change.
        if (lastSentId) expect(till.writes.has(lastSentId)).toBe(true);
        if (recoveredId) seen.recovered += 1;
      }

      for (const till of tills) await reconnect(till);
      for (const till of tills) await till.deliverLate();
      for (const till of tills) {
        till.launch();
        await reconnect(till);
      }
      const all = await sales();
      const transfers = all.flatMap(transfersOf);
      seen.sales += all.length;

      for (const till of tills) {
        const own = transfers.filter(({ id }) => till.writes.has(id));
        const taps = own.map(({ id }) => till.writes.get(id).tap);
        expect(new Set(taps).size, 'one tap moves money once').toBe(
          taps.length,
        );
        expect(new Set(till.asked).size, 'a device is asked once').toBe(
          till.asked.length,
        );

        for (const sale of all) {
          till.checkout.takeSale(sale);
          till.show(sale.id);
        }
        const cash = own.filter(
          transfer => transfer.method === 'cash' && isPaid(transfer),
        );
        expect(till.drawerOpened, 'the cashier sees each cash move once').toBe(
          cash.length,
        );
        expect(
          till.state.unanswered.filter(write => write.outcome === 'saved'),
        ).toEqual([]);

        const made = new Set(
          [...till.writes.values()]
            .filter(w => w.lineIds.length > 0)
            .map(w => w.saleId),
        );
        for (const { error, shown } of till.refusals) {
          const inTheWay = (error.details?.items ?? []).map(
            item => item.saleId,
          );
          const unseen = inTheWay.filter(id => made.has(id) && !shown.has(id));
          expect(unseen, 'its own unseen sale is never “already sold”').toEqual(
            [],
          );
        }
        till.checkout.stop();
      }
      const gifts = all
        .filter(sale => sale.paidAt)
        .flatMap(sale => sale.vouchers.map(({ id }) => id));
      expect(new Set(gifts).size, 'a gift card is sold once').toBe(
        gifts.length,
      );
      const sold = all
        .filter(sale => sale.status === 'paid')
        .flatMap(unrefundedLines);
      expect(new Set(sold.map(line => line.itemId)).size).toBe(sold.length);
      const signed = transfers
        .filter(t => t.method === 'cash' && isPaid(t))
        .map(t => (t.kind === 'payment' ? t.amount : -t.amount));
      expect(await shop.expectedCash()).toBe(
        signed.reduce((sum, cents) => sum + cents, 0),
      );
    },
  );
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
  expect(seen.sales).toBeGreaterThan(20);
  expect(seen.recovered).toBeGreaterThan(0);
});
