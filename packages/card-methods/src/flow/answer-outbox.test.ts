import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { refusalFrom } from '@consign/domain/api/refusal';
import { routeUrl } from '@consign/domain/api/route';

import { cardShop } from '../../../../server/test/card-shop';
import { ok, testServer } from '../../../../server/test/test-server';

import { createAnswerOutbox } from './answer-outbox';

const server = testServer();

/** `onTheWay` may answer in the server's place. */
async function openOutbox(
  onTheWay = (_route): object | undefined => undefined,
) {
  const owner = await server.newShop();
  const stored = { answers: [] };
  const outbox = createAnswerOutbox({
    async call(route, input) {
      const reply =
        onTheWay(route) ??
        (await owner.send(route.method, routeUrl(route, input), input.body));
      if (reply.status >= 400) throw refusalFrom(reply.status, reply.body);
      return reply.body;
    },
    store: {
      load: async () => stored.answers,
      save: async answers => void (stored.answers = answers),
    },
    retryMs: 1,
    onSale() {},
    onOutbox() {},
    onRefused() {},
  });
  const listed = async () =>
    (await ok(owner.get('/unmatched-approvals'))).approvals;
  return { owner, outbox, stored, listed };
}

const forLostSale = status => ({
  saleId: randomUUID(),
  body: { paymentId: randomUUID(), status, providerRef: 'A41207' },
  asked: { amount: 2500, action: 'debit' },
});

test('an approval that the server refuses goes to Home, and a decline nowhere', async () => {
  const { outbox, stored, listed } = await openOutbox();
  await outbox.deliver(forLostSale('declined'));
  await outbox.deliver(forLostSale('paid'));
  await outbox.deliver({
    token: 'lost',
    kind: 'answer',
    query: 'state=ok&tx=T9',
  });
  expect(await listed()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ amount: 2500, words: 'A41207' }),
      expect.objectContaining({ amount: null, words: 'state=ok, tx=T9' }),
    ]),
  );
  expect(await listed()).toHaveLength(2);
  await vi.waitFor(() => expect(stored.answers).toEqual([]));
});

test('an approval that Home refuses too stays on the till', async () => {
  const body = { error: { code: 'not_found', message: 'No such route' } };
  const { outbox, stored } = await openOutbox(() => ({ status: 404, body }));
  const approval = forLostSale('paid');
  await outbox.deliver(approval);
  expect(stored.answers).toEqual([approval]);
});

test('a 200 from something else on the way is no delivery', async () => {
  const strangers = [{}, { ok: true }].map(body => ({ status: 200, body }));
  const { owner, outbox } = await openOutbox(() => strangers.shift());
  const shop = cardShop(owner);
  const { saleId, paymentId } = await shop.sell({ method: 'terminal' });
  await outbox.deliver({ saleId, body: { paymentId, status: 'paid' } });
  expect((await shop.readSale({ saleId })).status).toBe('paid');
});
