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
