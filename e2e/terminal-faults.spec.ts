import { startPaying, test } from './card-steps';
import { expect } from './support/fixtures';
import { paymentsOf, salesOf, statusOf, tillOn } from './till-steps';

// The browser, the server, a bridge and the TCP simulator, together.

test('an approval cut into pieces pays the sale, and a reload sends nothing again', async ({
  page,
  owner,
  onTerminal: { till, terminal, item, answer },
  shot,
}) => {
  await till.says('Follow the terminal');
  await shot('terminal-waiting');
  await page.reload();
  await till.says('Follow the terminal');

  await answer('split');
  await till.says('Paid');
  expect(await statusOf(owner, item)).toBe('sold');
  expect(await salesOf(owner)).toMatchObject([{ providerRef: 'A41207' }]);
  expect(terminal.asked).toMatchObject([{ amount: 2500 }]);
});

test('an approval that comes with the browser closed is not lost', async ({
  page,
  owner,
  onTerminal: { till, terminal, answer },
}) => {
  await till.says('Follow the terminal');
  const screen = page.url();
  await page.goto('/health');
  await answer('approve');
  await expect.poll(() => salesOf(owner)).toMatchObject([{ status: 'paid' }]);
  await page.goto(screen);
  await till.says('Paid');
  expect(terminal.asked).toHaveLength(1);
});

test('a decline, the red key, a broken link and a lower approval each have a way on', async ({
  page,
  owner,
  addTerminal,
  shot,
}) => {
  const terminal = await addTerminal();
  terminal.behave('decline', 'red-key', 'drop', 'less', 'approve');
  const { till, item } = await startPaying(page, owner);
  await till.says('Card declined');
  expect(await statusOf(owner, item)).toBe('in_stock');
  await till.press('Try another card');
  await till.says('Payment cancelled');
  await till.payBy('Terminal');
  await till.says('The link broke');
  await shot('terminal-link-broke');
  await till.press('Not paid: try again');
  await till.says('Left to pay');
  await till.payBy('Terminal');
  await till.says('Paid');
  expect(terminal.asked.map(asked => asked.amount)).toEqual([
    2500, 2500, 2500, 2500, 1250,
  ]);
});

test('an approval that races a cancel is paid', async ({
  owner,
  onTerminal: { till, answer },
}) => {
  await till.says('Follow the terminal');
  await till.press('Cancel');
  await till.press('Not paid: pay another way');
  await answer('approve');
  await till.says('Paid');
  expect(await paymentsOf(owner)).toEqual([['terminal paid']]);
});

test('with A cancelled and the next sale’s B approved, only B is paid', async ({
  page,
  owner,
  addTerminal,
}) => {
  const terminal = await addTerminal();
  const a = await startPaying(page, owner);
  await a.till.says('Follow the terminal');
  await a.till.press('Cancel');
  await expect(page.getByText(/press its red key/)).toBeVisible();
  await a.till.press('Serve next customer');

  const b = await startPaying(page, owner, { title: 'Silk scarf' });
  await expect(page.getByText(/It may still show €25\.00/)).toBeVisible();
  expect(await statusOf(owner, b.item)).toBe('in_stock');
  await b.till.press('It is free: continue');
  await (await terminal.request(1)).answer('approve');
  await b.till.says('Paid');
  await (await terminal.request(0)).answer('red-key');
  await expect
    .poll(() => paymentsOf(owner))
    .toEqual([['terminal paid'], ['terminal cancelled']]);
  expect(await statusOf(owner, a.item)).toBe('reserved');
});

test('two tills, the same amount, answers in swapped order', async ({
  page,
  owner,
  addTerminal,
  newDevice,
}) => {
  const front = await addTerminal();
  const back = await addTerminal('Back terminal');
  const otherPage = await newDevice(owner);
  await otherPage.goto('settings/card-devices');
  await tillOn(otherPage).press(/^On this till/);
  await otherPage.getByRole('radio', { name: /^Back terminal/ }).click();
  await expect(tillOn(otherPage).button(/^On this till Back/)).toBeVisible();

  const first = await startPaying(page, owner);
  await first.till.press('Counter terminal');
  const second = await startPaying(otherPage, owner, { title: 'Silk scarf' });
  await (await back.request(0)).answer('approve');
  await second.till.says('Paid');
  await first.till.says('Follow the terminal');
  await (await front.request(0)).answer('decline');
  await first.till.says('Card declined');
  expect([
    await statusOf(owner, first.item),
    await statusOf(owner, second.item),
  ]).toEqual(['in_stock', 'sold']);
});

test('a retry is stopped when the first try is approved after all', async ({
  owner,
  onTerminal: { till, terminal, answer },
  shot,
}) => {
  await till.says('Follow the terminal');
  await till.press('Cancel');
  await till.press('Not paid: try again');
  await terminal.request(1);
  await till.says('Follow the terminal');

  await answer('approve');
  await till.says('Stop this payment');
  await shot('terminal-stop');
  await answer('red-key', 1);
  await till.says('Paid');
  expect(await salesOf(owner)).toMatchObject([{ status: 'paid', toReturn: 0 }]);
});

test('with the terminal off the network, a payment and its return are typed on it', async ({
  page,
  owner,
  addTerminal,
  shot,
}) => {
  await (await addTerminal()).close();
  const { till } = await startPaying(page, owner);
  await till.says('The terminal cannot be reached');
  await shot('terminal-unreachable');
  await till.press('Type the amount on it instead');
  await till.press('Accepted');
  await till.says('Paid');

  const [{ id, payments }] = await salesOf(owner);
  const late = { paymentId: payments[0].id, status: 'paid' };
  await owner.post(`/sales/${id}/confirm`, late);
  await till.press('Return €25.00 by terminal');
  for (const line of [
    'The terminal cannot be reached.',
    'Nothing was given back.',
  ])
    await expect(page.getByText(line)).toBeVisible();
  await shot('terminal-return-failed');
  await till.press('Type the amount on it instead');
  await till.press('Accepted');
  await till.says('Refunded to the card');
  expect(await salesOf(owner)).toMatchObject([{ status: 'paid', toReturn: 0 }]);
});

test('a till that slept through the approval wakes up on Paid', async ({
  page,
  owner,
  onTerminal: { till, terminal, answer },
}) => {
  await till.says('Follow the terminal');
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setWebLifecycleState', { state: 'frozen' });
  await answer('approve');
  await expect.poll(() => paymentsOf(owner)).toEqual([['terminal paid']]);
  await session.send('Page.setWebLifecycleState', { state: 'active' });
  await till.says('Paid');
  expect(terminal.asked).toHaveLength(1);
});
