import { expect, it } from 'vitest';

import { takeAnswer } from './answers';
import { withBalances } from './balances';
import { abandonSale, startPayment } from './paying';

const step = { at: 'now', userId: 'u', nextNumber: 1, drawerId: 'd' };
const unpaid = {
  lines: [{ itemId: 'coat', price: 5000 }],
  total: 5000,
  status: 'pending',
  number: null,
  payments: [],
  refunds: [],
  returns: [],
  vouchers: [],
};

/** Plays events on a sale of €50 whose first payment, by card, is open. */
function after(story: string) {
  const card = (sale, id) => startPayment(sale, { id, method: 'tap' }, step);
  const cash = (sale, amount?) =>
    startPayment(sale, { id: 'cash', method: 'cash', amount }, step);
  const answer = (sale, status, more = {}) =>
    takeAnswer(
      sale,
      { paymentId: 'first', status, source: 'device', ...more },
      step,
    );
  const events = {
    cash: sale => cash(sale),
    part: sale => cash(sale, 2000),
    retry: sale => card(sale, 'second'),
    less: sale => answer(sale, 'paid', { amount: 3000 }),
    retryDeclined: sale => answer(sale, 'declined', { paymentId: 'second' }),
    abandon: abandonSale,
  };
  const sale = withBalances(
    story
      .split(' ')
      .reduce(
        (before, name) => events[name]?.(before) ?? answer(before, name),
        card(unpaid, 'first'),
      ),
  );
  const payments = sale.payments.map(payment => payment.status).join(' ');
  return [payments, sale.status, sale.balance, sale.toReturn];
}

it.each([
  // What happens; then its payments, the sale, its balance and what is to return.
  ['paid', 'paid', 'paid', 0, 0],
  ['less', 'paid', 'pending', 2000, 0],
  ['timeout paid', 'paid', 'paid', 0, 0],
  ['cancelled paid', 'paid', 'paid', 0, 0],
  ['declined paid', 'paid', 'failed', 0, 5000],
  ['cancelled cash paid', 'paid paid', 'paid', 0, 5000],
  ['cancelled part paid', 'paid paid', 'paid', 0, 2000],
  ['cancelled retry paid', 'paid open', 'paid', 0, 0],
  ['declined', 'declined', 'failed', 0, 0],
  ['timeout declined', 'declined', 'failed', 0, 0],
  ['cancelled retry retryDeclined', 'cancelled declined', 'failed', 0, 0],
  ['less retry retryDeclined', 'paid declined', 'pending', 2000, 0],
  ['cancelled retry paid retryDeclined', 'paid declined', 'paid', 0, 0],
  ['cancelled', 'cancelled', 'pending', 5000, 0],
  ['timeout', 'unknown', 'pending', 5000, 0],
  ['timeout cancelled', 'cancelled', 'pending', 5000, 0],
  ['paid less declined timeout cancelled', 'paid', 'paid', 0, 0],
  ['declined timeout cancelled', 'declined', 'failed', 0, 0],
  ['cancelled declined timeout', 'cancelled', 'pending', 5000, 0],
  ['cancelled abandon', 'cancelled', 'failed', 0, 0],
  ['less abandon', 'paid', 'failed', 0, 3000],
  ['cancelled abandon paid', 'paid', 'failed', 0, 5000],
])('%s', (story, ...expected) => {
  expect(after(story)).toEqual(expected);
});

it.each(['abandon', 'cash', 'timeout abandon', 'timeout retry'])(
  '%s waits for the live payment',
  story => expect(() => after(story)).toThrow('has no result yet'),
);
