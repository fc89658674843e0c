import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sum } from '../money/arithmetic';

import { aboveCeiling, priceCart, splitLine } from './pricing';

const own = {
  vatRate: 20,
  vatScheme: 'margin',
  cost: null,
  commissionPct: null,
};

function sell(cart, discount?) {
  const { lines, total } = priceCart(cart, discount);
  const split = lines.map((line, n) => ({
    ...line,
    ...splitLine(line, { ...own, ...cart[n] }),
  }));
  return { lines: split, total };
}

describe('a consigned piece, at 20% VAT', () => {
  const byShop = amount => ({ amount, borneBy: 'shop' });

  it.each([
    [5000, 40, null, 2000, 3000, 333],
    [1999, 35, null, 700, 1299, 117],
    [1005, 50, null, 503, 502, 84],
    [350, 35, null, 123, 227, 21],
    [5000, 40, { amount: 1000 }, 1600, 2400, 267],
    [5000, 40, byShop(1000), 1000, 3000, 167],
    [5000, 40, byShop(2500), -500, 3000, 0],
  ])(
    '%i at %i%% with the discount %j',
    (listPrice, commissionPct, discount, commission, consignorShare, vat) => {
      const expected = [{ commission, consignorShare, vat }];
      const piece = { listPrice, commissionPct };
      expect(sell([{ ...piece, discount }]).lines).toMatchObject(expected);
      expect(sell([piece], discount).lines).toMatchObject(expected);
    },
  );
});

describe('the shop’s own pieces', () => {
  it('rounds standard VAT once per line', () => {
    const cart = Array(3).fill({ listPrice: 1000, vatScheme: 'standard' });
    expect(sum(sell(cart).lines.map(line => line.vat))).toBe(501);
  });

  it('taxes the margin, never below 0, and an unknown cost as 0', () => {
    const { lines } = sell([
      { listPrice: 2000, cost: 3000 },
      { listPrice: 4000, cost: 1000 },
      { listPrice: 1200 },
    ]);
    expect(lines.map(line => line.vat)).toEqual([0, 500, 200]);
  });
});

it('spreads a cart’s discount over mixed lines', () => {
  const cart = [
    { listPrice: 5000, commissionPct: 40 },
    { listPrice: 3500, cost: 1200 },
    { listPrice: 1499, vatScheme: 'standard' },
  ];
  expect(sell(cart, { amount: 1000 })).toMatchObject({
    total: 8999,
    lines: [
      { discount: 500, vat: 300, consignorShare: 2700 },
      { discount: 350, vat: 325 },
      { discount: 150, vat: 225 },
    ],
  });
});

describe('any cart', () => {
  const cents = fc.integer({ min: 0, max: 100_000_000 });
  const amount = fc.oneof(fc.nat(3000), cents);
  const percent = fc.nat(10_000).map(points => points / 100);
  const borneBy = fc.constantFrom('shared', 'shop');
  const discount = fc.option(
    fc.oneof(fc.record({ amount, borneBy }), fc.record({ percent, borneBy })),
  );
  const cart = fc.array(
    fc.record({
      listPrice: amount,
      discount,
      vatRate: percent,
      vatScheme: fc.constantFrom('margin', 'standard'),
      cost: fc.option(amount),
      commissionPct: fc.option(percent),
    }),
    { minLength: 1, maxLength: 12 },
  );

  it('has lines that add up to its total, each split to the cent', () => {
    fc.assert(
      fc.property(cart, discount, (pieces, onCart) => {
        const { lines, total } = sell(pieces, onCart);
        expect(sum(lines.map(line => line.price))).toBe(total);
        for (const line of lines) {
          expect(line.price + line.discount).toBe(line.listPrice);
          expect(Math.min(line.price, line.vat)).toBeGreaterThanOrEqual(0);
          expect(line.vat).toBeLessThanOrEqual(line.price);
          if (line.commission === null) continue;
          expect(line.commission + line.consignorShare).toBe(line.price);
          expect(line.consignorShare).toBeGreaterThanOrEqual(0);
        }
      }),
    );
  });

  it('leaves consignors untouched by discounts that the shop bears', () => {
    const shops = given => given && { ...given, borneBy: 'shop' };
    const shares = ({ lines }) => lines.map(line => line.consignorShare);
    fc.assert(
      fc.property(cart, discount, (pieces, onCart) => {
        const borne = pieces.map(p => ({ ...p, discount: shops(p.discount) }));
        const plain = pieces.map(p => ({ ...p, discount: null }));
        expect(shares(sell(borne, shops(onCart)))).toEqual(shares(sell(plain)));
      }),
    );
  });

  it('is within the staff ceiling at exactly that percent', () => {
    fc.assert(
      fc.property(cart, percent, (pieces, ceiling) => {
        const off = { percent: ceiling };
        const plain = pieces.map(({ listPrice }) => ({ listPrice }));
        const each = plain.map(piece => ({ ...piece, discount: off }));
        expect(aboveCeiling(priceCart(each), ceiling)).toBe(false);
        expect(aboveCeiling(priceCart(plain, off), ceiling)).toBe(false);
      }),
    );
  });
});

it('spreads the shop’s part of a cart’s discount over its lines', () => {
  const { lines } = priceCart([{ listPrice: 7500 }, { listPrice: 2500 }], {
    amount: 3000,
    borneBy: 'shared',
    borneByShop: 1000,
  });
  expect(lines.map(line => line.borneByShop)).toEqual([750, 250]);
});
