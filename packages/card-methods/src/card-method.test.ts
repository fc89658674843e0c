import { beforeAll, describe, expect, it } from 'vitest';

import { cardOption, linksFor } from '@consign/domain/card-devices/links';

import { testServer } from '../../../server/test/test-server';
import { pay } from '../../../server/test/till';
import { eventually, openCounter } from '../test/counter';

const server = testServer();
let url: string;
beforeAll(async () => {
  url = await server.listen();
});

const pairs = cardOption.options.flatMap(option =>
  [...linksFor(option, false), 'stand_in'].map(link => [option, link]),
);

async function started(option, link, timeoutMs?) {
  const counter = await openCounter(server, url, option, link);
  const method = counter.launch(timeoutMs);
  const result = method.start(2500, counter.sale.id, counter.payment);
  await counter.showing();
  const becomes = expected =>
    eventually(async () =>
      expect(await counter.saleNow()).toMatchObject(expected),
    );
  return { ...counter, method, result, becomes };
}

describe.each(pairs)('%s through %s', (option, link) => {
  it('takes a payment, asks once, and refunds it', async () => {
    const till = await started(option, link);
    const again = till.method.start(2500, till.sale.id, till.payment);
    await till.bankSays(till.payment, 'approve');
    expect(await till.result).toMatchObject({ status: 'paid' });
    expect(await again).toEqual(await till.result);
    await till.becomes({ status: 'paid', toReturn: 0 });
    expect(till.timesAsked()).toBe(till.reachesOut ? 1 : 0);

    const order = pay(option, { deviceId: till.device?.id });
    const [refund] = (await till.shop.refund(till.sale, [till.item], order))
      .refunds;
    const refunded = till.method.start(2500, till.sale.id, refund);
    if (refund.link !== 'keyed') await till.showing(2);
    await till.bankSays(refund, 'approve');
    expect(await refunded).toMatchObject({ status: 'paid' });
    await till.becomes({ status: 'refunded' });
    if (link === 'direct' || link === 'bridge') {
      expect(till.terminal.asked.map(asked => asked.refund)).toEqual([
        false,
        true,
      ]);
    }
  });

  it('fails the sale on a decline, and leaves the piece in stock', async () => {
    const till = await started(option, link);
    await till.bankSays(till.payment, 'decline');
    expect(await till.result).toMatchObject({ status: 'declined' });
    await till.becomes({ status: 'failed' });
    expect(await till.shop.item(till.item)).toMatchObject({
      status: 'in_stock',
    });
  });

  it('times out with the sale pending, and still takes a late approval', async () => {
    const till = await started(option, link, 1);
    expect(await till.result).toEqual({ status: 'timeout' });
    const status = link === 'bridge' ? 'open' : 'unknown';
    await till.becomes({ status: 'pending', payments: [{ status }] });
    await till.bankSays(till.payment, 'approve');
    await till.becomes({ status: 'paid', toReturn: 0 });
  });

  it('owes back an approval that comes after a cancel and cash', async () => {
    const till = await started(option, link);
    await till.byHand(till.payment, 'cancelled');
    await till.shop.pay(till.sale, pay('cash'));
    await till.bankSays(till.payment, 'approve');
    await till.becomes({ status: 'paid', toReturn: 2500 });
  });

  it.each(['down', 'deaf'])(
    'keeps an answer through a crash while the network is %s',
    async state => {
      const till = await started(option, link);
      till.network.state = state;
      await till.bankSays(till.payment, 'approve');
      // The bridge saves and reports its own answers.
      if (link !== 'bridge') {
        await eventually(() => expect(till.storage.answers).toHaveLength(1));
      }

      till.launch().resume(2500, till.sale.id, till.payment);
      till.network.state = 'up';
      await till.becomes({
        status: 'paid',
        toReturn: 0,
        payments: [{ status: 'paid' }],
      });
      await eventually(() => expect(till.storage.answers).toEqual([]));
      expect(till.timesAsked()).toBe(till.reachesOut ? 1 : 0);
    },
  );
});

describe('any method', () => {
  it.each([
    ['unknown', 'timeout'],
    ['paid', 'paid'],
    ['cancelled', 'cancelled'],
  ])('asks no device about a payment that is %s', async (status, result) => {
    const till = await openCounter(server, url, 'terminal', 'direct');
    const payment = { ...till.payment, status };
    expect(await till.launch().start(2500, till.sale.id, payment)).toEqual({
      status: result,
    });
    expect(till.timesAsked()).toBe(0);
  });

  it('leaves a balance when the terminal approves less', async () => {
    const till = await started('terminal', 'direct');
    await till.terminal.asked[0].answer('less');
    expect(await till.result).toEqual({
      status: 'paid',
      providerRef: 'A41207',
    });
    await till.becomes({ status: 'pending', balance: 1250 });
  });

  it('cancels when the terminal cannot be reached', async () => {
    const till = await openCounter(server, url, 'terminal', 'direct');
    await till.terminal.close();
    const result = till.launch().start(2500, till.sale.id, till.payment);
    expect(await result).toMatchObject({ status: 'cancelled' });
  });

  it('calls it unknown when the payment app gives no callback', async () => {
    const till = await started('tap', 'hand_off');
    till.paymentApp.comeBack();
    expect(await till.result).toEqual({ status: 'timeout' });
    await till.becomes({
      status: 'pending',
      payments: [{ status: 'unknown' }],
    });
  });
});
