import fc from 'fast-check';
import { expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();

const amount = fc.nat(20_000);
const percent = fc.nat(10_000).map(points => points / 100);
const borneBy = fc.constantFrom('shared', 'shop');
const discount = fc.option(
  fc.oneof(fc.record({ amount, borneBy }), fc.record({ percent, borneBy })),
  { freq: 2 },
);
const line = fc.record({
  fields: fc.record({
    salePrice: amount,
    purchasePrice: fc.option(amount),
    vatScheme: fc.constantFrom('margin', 'standard', null),
  }),
  consigned: fc.boolean(),
  discount,
  refundedFirst: fc.boolean(),
});

it('leaves every balance at 0 when any cart is sold, then refunded', async () => {
  const till = tillOf(await server.newShop({ plan: 'pro' }));
  const cart = fc.array(line, { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(cart, discount, percent, async (lines, onCart, share) => {
      const ada = await till.consignor(share);
      const items = await till.stock(
        ...lines.map(({ fields, consigned }) =>
          consigned ? ada.piece(fields.salePrice) : fields,
        ),
      );
      const pieces = items.map((item, n) => ({ ...lines[n], id: item.id }));
      const sale = await till.sell(pieces, pay('cash'), { discount: onCart });
      expect(await till.expectedCash()).toBe(sale.total);

      for (const first of [true, false]) {
        const some = pieces.filter(piece => piece.refundedFirst === first);
        if (some.length > 0) await till.refund(sale, some);
      }
      expect((await till.read(`/sales/${sale.id}`)).status).toBe('refunded');
      expect(await till.read(`/consignors/${ada.id}`)).toMatchObject({
        dueLater: 0,
        toPay: 0,
      });
      expect(await till.read('/drawer')).toMatchObject({
        expectedCash: 0,
        vat: 0,
        grandTotal: 0,
      });
      expect(await till.read('/sales-summary')).toMatchObject({
        pieces: 0,
        net: 0,
        discounts: 0,
        vat: 0,
        cost: 0,
        commission: 0,
        consignorShare: 0,
      });
    }),
    { numRuns: 40 },
  );
}, 120_000);
