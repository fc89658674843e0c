import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';

const server = testServer();

const ask = (client, question) =>
  ok(client.post('/assistant/ask', { question }));
const confirm = (client, answer) =>
  client.post('/assistant/confirm', { id: answer.proposedAction.id });
const rows = (owner, table) =>
  server.ctx.db
    .selectFrom(table)
    .selectAll()
    .where('shopId', '=', owner.shop.id)
    .execute();

/** Ada is owed €30 now, and has a second coat in stock. */
async function shopOwingAda() {
  const owner = await server.newShop({ payoutDelayDays: 0 });
  await ok(owner.patch('/me', { aiConsent: true }));
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [sold, coat] = await till.stock(ada.piece(5000), ada.piece(1999));
  await till.sell([sold]);
  return { owner, till, coat };
}

it('needs consent, keeps nothing without it, and erases the user’s questions when it is withdrawn', async () => {
  const { owner } = await shopOwingAda();
  const proposal = await ask(owner, 'pay Ada');
  const staff = await server.newStaff(owner);
  await ok(staff.patch('/me', { aiConsent: true }));
  await ask(staff, 'stock value');
  await ok(owner.patch('/me', { aiConsent: false }));
  expect(
    await refusal(owner.post('/assistant/ask', { question: 'sales today' })),
  ).toBe('403 forbidden');
  expect(await refusal(confirm(owner, proposal))).toBe('403 forbidden');
  expect(await rows(owner, 'assistantTurns')).toMatchObject([
    { question: 'stock value' },
  ]);
});

it('makes a payout only on Confirm, and once', async () => {
  const { owner } = await shopOwingAda();
  const proposal = await ask(owner, 'create a payout for Ada in cash');
  expect(proposal.proposedAction.summary).toBe('Pay Ada Marsh €30.00 (Cash)');
  expect(await rows(owner, 'payouts')).toEqual([]);

  const [first, second] = await Promise.all([
    ok(confirm(owner, proposal)),
    ok(confirm(owner, proposal)),
  ]);
  expect(second).toEqual(first);
  expect(await rows(owner, 'payouts')).toMatchObject([
    { id: first.id, amount: 3000, method: 'cash' },
  ]);
  expect((await ask(owner, 'pay Ada')).proposedAction).toBeNull();
});

it('says when the register holds less than a cash payout', async () => {
  const { owner, till } = await shopOwingAda();
  const note = async () => (await ask(owner, 'pay Ada in cash')).payload.note;
  expect(await note()).not.toContain('register');
  await till.close(5000, { floatLeft: 1000 });
  expect(await note()).toContain('should hold only €10.00');
});

it('refuses a proposal whose figures have changed', async () => {
  const { owner, till, coat } = await shopOwingAda();
  const proposals = [
    await ask(owner, 'pay Ada'),
    await ask(owner, 'lower the coats by 10%'),
  ];
  await till.sell([coat]);
  for (const proposal of proposals)
    expect(await refusal(confirm(owner, proposal))).toBe('409 figures_changed');
  expect(await rows(owner, 'payouts')).toEqual([]);
});

it('applies the role that the user has when confirming', async () => {
  const { owner } = await shopOwingAda();
  const staff = await server.newStaff(owner);
  await ok(staff.patch('/me', { aiConsent: true }));
  expect((await ask(staff, 'pay Ada')).proposedAction).toBeNull();
  expect(
    (await ask(staff, 'how much did we pay out')).payload.value,
  ).toBeUndefined();

  const proposal = await ask(owner, 'pay Ada');
  expect(await refusal(confirm(staff, proposal))).toBe('403 forbidden');
  const stranger = await server.newShop();
  await ok(stranger.patch('/me', { aiConsent: true }));
  expect(await refusal(confirm(stranger, proposal))).toBe('404 not_found');
  await server.ctx.db
    .updateTable('members')
    .set({ role: 'staff' })
    .where('userId', '=', owner.user.id)
    .execute();
  expect(await refusal(confirm(owner, proposal))).toBe('403 forbidden');
});

it('changes prices once, and never to nothing', async () => {
  const { owner, till, coat } = await shopOwingAda();
  expect(
    (await ask(owner, 'lower the coats by €25')).proposedAction,
  ).toBeNull();
  const proposal = await ask(owner, `baisse le prix de ${coat.sku} de 25 %`);
  await ok(confirm(owner, proposal));
  await ok(confirm(owner, proposal));
  expect((await till.item(coat)).salePrice).toBe(1499);
});

it('lowers only the prices that are above the one named', async () => {
  const { owner, till } = await shopOwingAda();
  await till.stock(
    ...[2800, 8000].map(salePrice => ({ brand: 'Zara', salePrice })),
  );
  const { payload, proposedAction } = await ask(owner, 'Lower all Zara to 50');
  expect(proposedAction.summary).toBe('Lower the price of 1 piece to €50.00');
  expect(payload.rows).toMatchObject([{ detail: 'Instead of €80.00' }]);
});

it('proposes no payout that would be refused', async () => {
  const { owner, till } = await shopOwingAda();
  expect(await ask(owner, 'pay Ada by SEPA file')).toMatchObject({
    proposedAction: null,
    payload: { note: expect.stringContaining('needs the consignor’s IBAN') },
  });
  const [{ id: consignorId }] = await rows(owner, 'consignors');
  await ok(
    owner.post(`/consignors/${consignorId}/entries`, {
      id: randomUUID(),
      kind: 'opening',
      amount: 97_001,
    }),
  );
  expect((await ask(owner, 'pay Ada in cash')).proposedAction).toBeNull();
  expect((await till.read('/payouts')).payouts).toEqual([]);
});

it('tells two consignors of one name apart by the words that it offers', async () => {
  const { owner, till } = await shopOwingAda();
  await till.consignor(40);
  const { note } = (await ask(owner, 'how much do I owe Ada Marsh')).payload;
  const owed = [];
  for (const choice of /mean (.*)\?/.exec(note)[1].split(' or ').sort())
    owed.push([
      choice,
      (await ask(owner, `how much do I owe ${choice}`)).payload.value,
    ]);
  expect(owed).toEqual([
    ['the consignor Ada Marsh (1)', 3000],
    ['the consignor Ada Marsh (2)', 0],
  ]);
  expect(
    (await ask(owner, 'pay Ada Marsh no. 1')).proposedAction,
  ).not.toBeNull();
});

it('counts a period’s pieces without the refund of an earlier sale', async () => {
  server.setTime('2027-01-30T10:00Z');
  const owner = await server.newShop();
  await ok(owner.patch('/me', { aiConsent: true }));
  const till = tillOf(owner);
  const coats = await till.stock(
    ...[1000, 2000].map(salePrice => ({ title: 'Coat', salePrice })),
  );
  const sale = await till.sell([coats[0]]);
  server.setTime('2027-02-02T10:00Z');
  await till.refund(sale, [coats[0]]);
  const sold = async when =>
    (await ask(owner, `how many coats did I sell ${when}`)).payload.value;
  expect(await sold('this month')).toBe(0);
  await till.sell([coats[1]]);
  expect([
    await sold('this month'),
    await sold('last month'),
    await sold('this year'),
  ]).toEqual([1, 1, 1]);
});
