import fc from 'fast-check';
import { expect, it } from 'vitest';

import { isRefusal } from '../api/refusal';
import { sum } from '../money/arithmetic';

import { takeAnswer } from './answers';
import { withBalances } from './balances';
import { changeMethod, undoSale } from './corrections';
import { startRefund, startReturn } from './giving-back';
import { paymentMethod } from './methods';
import { abandonSale, startPayment } from './paying';
import { isLive, isPaid, transfersOf, unrefundedLines } from './transfers';

const lines = [5000, 1999, 0].map((price, n) => ({
  itemId: `piece ${n}`,
  price,
}));
const unpaid = {
  lines,
  total: 6999,
  status: 'pending',
  number: null,
  voidedAt: null,
  payments: [],
  refunds: [],
  returns: [],
  vouchers: [],
};

const event = fc.record({
  does: fc.constantFrom(
    ...['pay', 'pay', 'pay', 'answer', 'answer', 'answer', 'answer', 'answer'],
    ...['refund', 'refund', 'giveBack', 'giveBack', 'correct', 'end'],
  ),
  method: fc.constantFrom(...paymentMethod.options),
  amount: fc.option(fc.integer({ min: 1, max: 7500 }), {
    nil: undefined,
    freq: 2,
  }),
  status: fc.constantFrom('paid', 'paid', 'declined', 'timeout', 'cancelled'),
  source: fc.constantFrom('hand', 'device'),
  back: fc.constantFrom(0, 0, 0, 1, 2),
  pieces: fc.subarray(
    lines.map(line => line.itemId),
    { minLength: 1 },
  ),
});

function apply(sale, { does, method, amount, back, pieces, ...answer }, n) {
  const step = { at: 'now', userId: 'u', nextNumber: n + 1, drawerId: 'd' };
  const start = { id: `transfer ${n}`, method };
  const paymentId = transfersOf(sale).at(-1 - back)?.id;
  const rules = {
    pay: () => startPayment(sale, { ...start, amount }, step),
    answer: () => takeAnswer(sale, { ...answer, paymentId, amount }, step),
    refund: () =>
      startRefund(sale, { ...start, itemIds: pieces, inParts: true }, step),
    giveBack: () => startReturn(sale, start, step),
    correct: () => changeMethod(sale, { paymentId, method: 'cash' }, step),
    end: () => (back ? undoSale(sale, step) : abandonSale(sale)),
  };
  try {
    return rules[does]();
  } catch (error) {
    if (isRefusal(error)) return sale;
    throw error;
  }
}

const moved = (transfers, method?) =>
  sum(
    transfers
      .filter(each => isPaid(each) && each.method === (method ?? each.method))
      .map(each => each.amount),
  );

const nextStatuses = {
  pending: ['pending', 'paid', 'failed'],
  paid: ['paid', 'refunded', 'failed'],
  failed: ['failed'],
  refunded: ['refunded'],
};

it('accounts for every cent of a sale, whatever happens to it', () => {
  const story = fc.array(event, { minLength: 10, maxLength: 30 });
  const check = events =>
    void events.reduce((before, each, n) => {
      const after = apply(before, each, n);
      if (after === before) return after;
      const sale = withBalances(after);
      const { payments, refunds, returns, status } = sale;
      const held = method =>
        moved(payments, method) - moved([...refunds, ...returns], method);

      const kept = sum(unrefundedLines(sale).map(line => line.price));
      const earned = { pending: sale.total - sale.balance, failed: 0 };
      expect(held(undefined)).toBe(
        (earned[status] ?? kept) + sale.toReturn - sale.refundedTwice,
      );
      expect(sum(sale.toReturnBy.map(by => by.amount))).toBe(sale.toReturn);
      for (const { method, amount } of [
        ...sale.toReturnBy,
        ...sale.refundable,
      ]) {
        expect(amount).toBeLessThanOrEqual(held(method));
      }

      const refunded = refunds.filter(isPaid).flatMap(refund => refund.itemIds);
      expect(new Set(refunded).size).toBe(refunded.length);
      for (const list of [payments, refunds, returns]) {
        expect(list.filter(isLive).length).toBeLessThanOrEqual(1);
      }
      expect(nextStatuses[before.status]).toContain(status);
      if (before.status === 'paid' && status === 'failed') {
        expect(sale.voidedAt).not.toBeNull();
      }
      return after;
    }, unpaid);
  fc.assert(fc.property(story, check), { numRuns: 1500 });
}, 120_000);
