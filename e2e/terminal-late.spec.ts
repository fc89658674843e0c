import { test } from './card-steps';
import { expect } from './support/fixtures';
import { salesOf } from './till-steps';

// The server's 60 s, shortened.
test.use({ serverEnv: { PAYMENT_TIMEOUT_MS: '4000' } });

test('a late approval is pending at the time limit, then paid', async ({
  owner,
  onTerminal: { till, terminal, answer },
}) => {
  await till.says('No answer yet');
  expect(await salesOf(owner)).toMatchObject([{ status: 'pending' }]);
  await answer('approve');
  await till.says('Paid');
  expect(terminal.asked).toHaveLength(1);
});

test('if cash was taken meanwhile, the second charge goes back through the terminal', async ({
  page,
  owner,
  onTerminal: { till, terminal, answer },
  shot,
}) => {
  await till.says('No answer yet');
  await expect(page.getByText(/press its red key/)).toBeVisible();
  await till.press('Not paid: pay another way');
  await till.says('Payment cancelled');
  await till.payBy('Cash');
  await till.says('Paid');

  await answer('approve');
  await till.says('Charged twice: return €25.00');
  await shot('terminal-charged-twice');
  terminal.behave('approve');
  await till.press('Return €25.00 by terminal');
  await till.says('Refunded to the card');
  expect(terminal.asked[1]).toMatchObject({ amount: 2500, refund: true });
  expect(await salesOf(owner)).toMatchObject([{ status: 'paid', toReturn: 0 }]);
});

test('a cashier who has moved on is told of a late charge, and finds it on Home', async ({
  page,
  onTerminal: { till, answer },
  shot,
}) => {
  await till.press('Not paid: pay another way');
  await till.press('Back to the cart');
  await expect(till.cart).toContainText('Tweed cape');

  await answer('approve');
  await expect(
    page.getByText(/A card was charged €25.00/).first(),
  ).toBeVisible();
  await shot('terminal-late-charge');
  await page.goto('home');
  await till.press(/Money to return/);
  await till.says('Money to return');
});
