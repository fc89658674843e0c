import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  beforeStaffEdits,
  lowestPrice,
  withPastPrice,
} from '../items/past-prices';
import { aboveCeiling, priceCart, struckPrice } from '../sales/pricing';
import { addDays } from '../time/shop-time';

import { priceList } from './price-list';

const coat = {
  id: 'coat',
  brand: 'Sézane',
  consignorId: 'ada',
  salePrice: 5000,
  // 1 January in Paris.
  createdAt: '2025-12-31T23:30:00.000Z',
  depositedOn: null,
};

const promotion = (percent, from, to, fields = {}) => ({
  id: `${percent} ${from}`,
  name: 'Sale',
  percent,
  from: `2026-${from}`,
  startsOn: `2026-${from}`,
  to: `2026-${to}`,
  borneBy: 'shared',
  brand: null,
  consignorId: null,
  enteredBefore: null,
  itemIds: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  stoppedOn: null,
  ...fields,
});

const offer = (promotions, piece = {}) =>
  priceList(promotions, '2026-06-20', 'Europe/Paris')({ ...coat, ...piece });
const june = promotion(30, '06-15', '06-30');

it.each([
  [{}, true],
  [{ brand: 'SEZANE' }, true],
  [{ brand: 'Maje' }, false],
  [{ consignorId: 'ada' }, true],
  [{ consignorId: 'bea' }, false],
  [{ itemIds: ['coat'] }, true],
  [{ itemIds: ['bag'] }, false],
  [{ enteredBefore: '2026-01-02' }, true],
  [{ enteredBefore: '2026-01-01' }, false],
  [{ brand: 'Sézane', consignorId: 'bea' }, false],
  [{ to: '2026-06-20' }, true],
  [{ to: '2026-06-19' }, false],
  [{ from: '2026-06-21', startsOn: '2026-06-21' }, false],
  [{ stoppedOn: '2026-06-20' }, false],
])('a promotion with %o applies: %s', (fields, applies) => {
  expect(offer([{ ...june, ...fields }]).promotion !== null).toBe(applies);
});

describe('the reference price', () => {
  const reference = (...args: Parameters<typeof offer>) =>
    offer(...args).promotion.referencePrice;
  const had = (price, until) => ({
    pastPrices: [{ price, until: `2026-${until}`, byStaff: false }],
  });

  it('is the lowest price from 30 days before the reduction', () => {
    expect(reference([june], had(4000, '05-16'))).toBe(4000);
    expect(reference([june], had(4000, '05-15'))).toBe(5000);
    expect(reference([june], had(9000, '06-14'))).toBe(5000);
  });

  it('counts a promotion that ended in those days, at the price of its time', () => {
    const may = promotion(20, '05-10', '05-20');
    expect(reference([june, may])).toBe(4000);
    expect(reference([june, may], had(6000, '06-01'))).toBe(4800);
    expect(reference([june, { ...may, to: '2026-05-15' }])).toBe(5000);
    const createdAt = '2026-05-21T10:00:00.000Z';
    expect(reference([june, may], { createdAt })).toBe(5000);
  });

  it('stays through growing markdowns, but not after a deeper one', () => {
    expect(reference([june, promotion(20, '06-01', '06-14')])).toBe(5000);
    const afterDeeper = offer([june, promotion(50, '06-01', '06-14')]);
    expect(afterDeeper.promotion.referencePrice).toBe(2500);
    expect(struckPrice(afterDeeper)).toBeNull();
    expect(struckPrice(offer([june]))).toBe(5000);
  });
});

describe('a price that staff lowered, under a promotion', () => {
  const lowered = (price, salePrice, percent) =>
    priceCart([
      offer([{ ...june, percent }], {
        salePrice,
        pastPrices: [{ price, until: '2026-06-10', byStaff: true }],
      }),
    ]);

  it('counts for what it takes off the promoted price', () => {
    const cart = lowered(10_000, 8500, 30);
    expect(cart).toMatchObject({ total: 5950, staffDiscount: 1050 });
    expect(aboveCeiling(cart, 20)).toBe(false);
    expect(aboveCeiling(lowered(10_000, 7900, 30), 20)).toBe(true);
  });

  it('stays within the ceiling, and within a cent of its effect', () => {
    const percent = fc.integer({ min: 1, max: 99 });
    fc.assert(
      fc.property(fc.nat(200_000), percent, percent, (price, ceiling, off) => {
        const most = Math.floor((price * ceiling) / 100);
        const cart = lowered(price, price - most, off);
        const effect = lowered(price, price, off).total - cart.total;
        expect(aboveCeiling(cart, ceiling)).toBe(false);
        expect(Math.abs(cart.staffDiscount - effect)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

it('remembers the lowest price and staff’s markdown through any run of changes', () => {
  const change = fc.tuple(fc.nat(3), fc.nat(9), fc.boolean());
  fc.assert(
    fc.property(fc.array(change, { maxLength: 9 }), changes => {
      let piece = { salePrice: 5, pastPrices: [] };
      let [today, lowest, highest] = ['2026-01-01', 5, 5];
      for (const [days, salePrice, byStaff] of changes) {
        today = addDays(today, days);
        const ended = { price: piece.salePrice, until: today, byStaff };
        piece = {
          salePrice,
          pastPrices: withPastPrice(piece.pastPrices, ended),
        };
        lowest = Math.min(lowest, salePrice);
        highest = byStaff ? Math.max(highest, salePrice) : salePrice;
      }
      expect(lowestPrice(piece, '2026-01-01', today)).toBe(lowest);
      expect(beforeStaffEdits(piece, today).salePrice).toBe(highest);
    }),
  );
});
