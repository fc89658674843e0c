import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { newItem } from '../items/drafts';
import { explain } from '../language/reason';
import { english } from '../language/translator';
import { sum } from '../money/arithmetic';
import { priceCart, splitLine } from '../sales/pricing';
import { paymentRequest, saleRequest } from '../sales/requests';

import { afterSale, whyNotForSale } from './availability';
import {
  cartPiece,
  creditOf,
  dueOf,
  emptyCart,
  itemIdsOf,
  priceOf,
  withCreditNote,
  withDiscount,
  withoutOutdatedAgreements,
  withoutPieces,
  withPiece,
} from './cart';
import { refreshed, repriced } from './cart-refresh';
import { cartRequestOf } from './cart-request';
import { planPayment } from './payment-plan';

const now = '2027-01-05T10:00:00.000Z';
const offerAt = (listPrice: number) => ({
  listPrice,
  promotion: null,
  staffMarkdown: 0,
});
function piece(salePrice: number) {
  const item = newItem(
    { id: randomUUID(), title: 'Wool coat', salePrice },
    { shopId: randomUUID(), sku: '1001', now },
  );
  return cartPiece(item, offerAt(salePrice));
}
const cartOf = (...pieces) =>
  pieces.reduce((cart, next) => withPiece(cart, next), emptyCart);

describe('a cart', () => {
  it('adds nothing on a second scan', () => {
    const coat = piece(12_000);
    expect(priceOf(cartOf(coat, coat)).total).toBe(12_000);
  });

  it('leaves to pay what its credit notes do not cover', () => {
    const cart = withCreditNote(cartOf(piece(300), piece(400)), {
      code: '02',
      balance: 500,
    });
    expect(dueOf(cart)).toBe(200);
    expect(dueOf(withoutPieces(cart, [itemIdsOf(cart)[1]]))).toBe(0);
  });

  it('holds a credit note once, at its latest balance', () => {
    const once = withCreditNote(emptyCart, { code: '02', balance: 500 });
    expect(
      withCreditNote(once, { code: '02', balance: 300 }).creditNotes,
    ).toEqual([{ code: '02', balance: 300 }]);
  });

  it('asks the server for exactly the total that it shows', () => {
    const coat = piece(5000);
    let cart = cartOf(coat, piece(1000));
    cart = withDiscount(cart, coat.item.id, { percent: 10 });
    cart = withDiscount(cart, null, { amount: 500, borneBy: 'shop' });
    const request = {
      ...cartRequestOf(cart),
      id: randomUUID(),
      payment: { id: randomUUID(), method: 'cash' },
    };
    expect(saleRequest.parse(request)).toMatchObject({
      expectedTotal: 5000,
      lines: [{ discount: { percent: 10 } }, {}],
    });
  });

  it('drops a sum off the cart with any of its pieces, and keeps a percent', () => {
    const [coat, belt] = [piece(5000), piece(1000)];
    const left = discount =>
      priceOf(
        withoutPieces(withDiscount(cartOf(coat, belt), null, discount), [
          coat.item.id,
        ]),
      ).total;
    expect([left({ amount: 1200 }), left({ percent: 10 })]).toEqual([
      1000, 900,
    ]);
  });

  it('keeps an agreed price with its pieces, until a price goes below it', () => {
    const [coat, belt] = [piece(4500), piece(3000)];
    const agreed = withDiscount(cartOf(coat, belt), null, { price: 6000 });
    expect(
      priceOf(withPiece(agreed, piece(1000))).lines.map(line => line.price),
    ).toEqual([3600, 2400, 1000]);
    const lowered = {
      ...agreed,
      pieces: [repriced(coat, offerAt(2000)), belt],
    };
    expect(priceOf(withoutOutdatedAgreements(lowered))).toMatchObject({
      total: 5000,
      agreedTooHigh: false,
    });
  });

  it('spends deposits first, and no note on a gift card', () => {
    const cart = {
      ...withCreditNote(cartOf(piece(3000)), { code: 'note', balance: 9000 }),
      hold: {
        deposited: 1000,
        deposits: [
          { code: 'a', balance: 400 },
          { code: 'b', balance: 600 },
        ],
      },
      vouchers: [{ id: 'gift', amount: 5000 }],
    };
    expect(creditOf(cart)).toEqual([
      { code: 'a', amount: 1000 },
      { code: 'note', amount: 2000 },
    ]);
    expect(dueOf(cart)).toBe(5000);
  });

  it('remembers the first price seen when it changes', () => {
    const coat = piece(2000);
    const lowered = refreshed(coat, coat.item, offerAt(1500));
    expect(lowered).toMatchObject({ listPrice: 1500, earlierPrice: 2000 });
    expect(repriced(lowered, offerAt(1000)).earlierPrice).toBe(2000);
    expect(repriced(lowered, offerAt(2000)).earlierPrice).toBeUndefined();
  });

  it('keeps the server’s price while this device’s copy is behind', () => {
    const coat = piece(2000);
    expect(
      refreshed(repriced(coat, offerAt(1500)), coat.item, offerAt(2000))
        .listPrice,
    ).toBe(1500);
  });
});

describe('a consignor’s share', () => {
  const terms = {
    vatRate: 20,
    vatScheme: 'margin',
    cost: null,
    commissionPct: 40,
  } as const;
  /** Each line, as the server works it out from the cart's request. */
  function sold(cart) {
    const { lines, discount } = saleRequest.parse({
      ...cartRequestOf(cart),
      id: randomUUID(),
    });
    const asked = cart.pieces.map((each, i) => ({ ...each, ...lines[i] }));
    return priceCart(asked, discount).lines.map(line => ({
      price: line.price,
      share: splitLine(line, terms).consignorShare,
    }));
  }

  it.each([
    ['shop', 'shared', 5520],
    ['shared', 'shop', 4800],
  ] as const)(
    'stays at the next scan, with a discount borne %s under a price agreed %s',
    (own, borneBy, share) => {
      const discount = { amount: 2000, borneBy: own };
      const cart = cartOf({ ...piece(10_000), discount }, piece(2000));
      const agreed = withDiscount(cart, null, { price: 9000, borneBy });
      const coat = { price: 7200, share };
      expect(sold(agreed)[0]).toEqual(coat);
      expect(sold(withPiece(agreed, piece(500)))[0]).toEqual(coat);
    },
  );

  it('changes only with its piece’s price, whatever comes or goes', () => {
    const amount = fc.nat(20_000);
    const percent = fc.nat(100);
    const borneBy = fc.constantFrom('shared', 'shop');
    const discount = fc.oneof(
      fc.constant(null),
      fc.record({ amount, borneBy }),
      fc.record({ percent, borneBy }),
      fc.record({ price: amount, borneBy }),
    );
    const promotion = fc.option(fc.record({ percent, borneBy }));
    const line = fc.record({ listPrice: fc.nat(60_000), promotion, discount });
    const lines = fc.array(line, { minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(lines, discount, (given, onCart) => {
        const pieces = given.map(each => ({ ...piece(0), ...each }));
        const cart = withDiscount(cartOf(...pieces), null, onCart);
        const before = sold(cart);
        for (const changed of [
          withPiece(cart, piece(500)),
          withoutPieces(cart, itemIdsOf(cart).slice(-1)),
        ]) {
          sold(changed).forEach((after, i) => {
            if (after.price === before[i]?.price)
              expect(after.share).toBe(before[i].share);
          });
        }
      }),
      { numRuns: 300 },
    );
  });
});

describe('planPayment', () => {
  const cash = {
    method: 'cash',
    part: null,
    tendered: null,
    other: null,
  } as const;

  it('gives change on cash, and none on a card', () => {
    expect(planPayment(6000, [], { ...cash, tendered: 10_000 })).toMatchObject({
      payment: { amount: 6000, tendered: 10_000 },
    });
    expect(
      planPayment(6000, [], { ...cash, method: 'tap', tendered: 10_000 }),
    ).toMatchObject({ payment: { tendered: undefined } });
  });

  it('takes a free sale as cash', () => {
    expect(planPayment(0, [], { ...cash, method: 'reader' }).payment).toEqual({
      method: 'cash',
      amount: 0,
    });
  });

  it('never asks for more than the balance, nor for nothing', () => {
    const amount = fc.integer({ min: 1, max: 50_000 });
    fc.assert(
      fc.property(
        amount,
        fc.array(amount, { maxLength: 3 }),
        fc.option(amount),
        (balance, notes, part) => {
          const held = notes.map((left, i) => ({
            code: `${i}`,
            balance: left,
          }));
          const plan = planPayment(
            balance,
            creditOf(held.reduce(withCreditNote, cartOf(piece(balance)))),
            { ...cash, part },
          );
          const amounts = [...plan.credit, plan.payment ?? []]
            .flat()
            .map(step => step.amount);
          expect(Math.min(...amounts)).toBeGreaterThan(0);
          if (part === null) expect(sum(amounts)).toBe(balance);
          else expect(sum(amounts)).toBeLessThanOrEqual(balance);
          if (plan.payment) {
            paymentRequest.parse({ id: randomUUID(), ...plan.payment });
          }
        },
      ),
    );
  });
});

describe('availability', () => {
  it('says when a piece was sold, on the shop’s clock', () => {
    const sold = { ...piece(1).item, status: 'sold', soldAt: now };
    expect(explain(english, whyNotForSale(sold, 'Europe/Paris'))).toBe(
      '“Wool coat” was sold on 5 Jan 2027, 11:00',
    );
    expect(whyNotForSale(piece(1).item, 'Europe/Paris')).toBeNull();
  });

  it('counts a piece as sold before the sync, but not after its refund', () => {
    const { item } = piece(1);
    const sale = { id: 's', itemIds: [item.id], paidAt: '2027-01-05T11:00Z' };
    expect(afterSale(item, sale).status).toBe('sold');
    const refunded = { ...item, updatedAt: '2027-01-05T12:00Z' };
    expect(afterSale(refunded, sale).status).toBe('in_stock');
  });
});
