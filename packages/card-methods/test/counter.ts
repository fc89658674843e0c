import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { startBridge } from '@consign/bridge/bridge';
import { connectFromNode } from '@consign/caisse-ap/node-line';
import { startSimulator } from '@consign/caisse-ap/simulator';
import { Refusal } from '@consign/domain/api/refusal';
import { routeUrl } from '@consign/domain/api/route';
import { readCallbackLink } from '@consign/domain/card-devices/hand-off-answer';

import { ok } from '../../../server/test/test-server';
import { pay, tillOf } from '../../../server/test/till';
import { createPaymentFlow } from '../src/flow/payment-flow';
import { bridgeLink } from '../src/links/bridge';
import { createDirectLink } from '../src/links/direct';
import { createHandOffLink } from '../src/links/hand-off';
import { keyedLink } from '../src/links/keyed';
import { createStandIn } from '../src/links/stand-in';
import { createCardMethod } from '../src/methods/by-name';

export const eventually = check => vi.waitFor(check, { timeout: 60_000 });

const template = {
  link: 'payapp://pay?cents={cents}&back={callback}',
  successField: 'result',
  successValue: 'ok',
  failureValues: 'no',
};

async function shopFor(server, link) {
  const owner = await server.newShop();
  // Empty, unlike a practice shop made by its route, and so much quicker.
  await server.ctx.db
    .updateTable('shops')
    .set({ practice: link === 'stand_in' ? 1 : 0 })
    .where('id', '=', owner.shop.id)
    .execute();
  return owner;
}

/** A till with one card method on one link, a real server, and the device's side. */
export async function openCounter(server, url, option, link) {
  const client = await shopFor(server, link);
  const shop = tillOf(client);
  const terminal = await startSimulator({ behaviours: ['hold'] });
  onTestFinished(() => terminal.close());

  const device =
    link === 'keyed'
      ? null
      : await ok(
          client.post('/card-devices', {
            id: randomUUID(),
            name: 'Counter',
            method: option,
            link,
            ...terminal.address,
            ...(link === 'hand_off' && { handOff: { ios: template } }),
          }),
        );
  if (link === 'bridge') {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'counter-'));
    const bridge = await startBridge({
      server: url,
      code: device.pairingCode,
      terminal: terminal.address,
      dataDir,
      log() {},
    });
    onTestFinished(async () => {
      bridge.stop();
      await bridge.running;
      rmSync(dataDir, { recursive: true });
    });
  }

  /** `down` loses requests; `deaf` delivers them and loses the replies. */
  const network = { state: 'up', lost: 0 };
  async function call(route, input) {
    const { state } = network;
    const reply =
      state !== 'down' &&
      (await client.send(route.method, routeUrl(route, input), input.body));
    if (state !== 'up') {
      network.lost += 1;
      throw new Error('Unreachable');
    }
    const { error } = reply.body;
    if (error) throw new Refusal(reply.status, error.code, error.message);
    return reply.body;
  }

  const storage = { answers: [] };
  const opened: string[] = [];
  const paymentApp = {
    platform: 'ios',
    till: 'phone_app',
    server: () => url,
    open: async to => void opened.push(to),
    comeBack() {},
    untilBack: () =>
      new Promise<void>(resolve => (paymentApp.comeBack = resolve)),
  };
  const standIn = createStandIn({ delayMs: 0 });
  let flow;

  /** Starts the app, as after a crash if it was running. */
  function launch(timeoutMs = 600_000) {
    flow?.stop();
    flow = createPaymentFlow({
      call,
      timeoutMs,
      retryMs: 10,
      store: {
        load: async () => storage.answers,
        save: async answers => void (storage.answers = answers),
      },
      links: {
        keyed: keyedLink,
        hand_off: createHandOffLink(call, paymentApp, 0),
        direct: createDirectLink(connectFromNode),
        bridge: bridgeLink,
        stand_in: standIn,
      },
      onSale() {},
      onAttempt() {},
      onOutbox() {},
      onRefused() {},
    });
    const abilities = { handOffPlatform: 'ios', canOpenSockets: true };
    return createCardMethod(option, { flow, device, abilities });
  }
  onTestFinished(() => flow.stop());

  const [item] = await shop.stock(2500);
  const sale = await shop.sell([item], pay(option, { deviceId: device?.id }));
  const timesAsked = () => terminal.asked.length + opened.length;
  const reachesOut = link !== 'keyed' && link !== 'stand_in';

  return {
    shop,
    item,
    sale,
    device,
    network,
    storage,
    terminal,
    paymentApp,
    launch,
    reachesOut,
    timesAsked,
    payment: sale.payments[0],
    saleNow: () => shop.read(`/sales/${sale.id}`),
    byHand: (transfer, status) =>
      flow.answerByHand(sale.id, transfer.id, { status }),
    /** Waits until the device shows the amount. */
    showing: (count = 1) =>
      eventually(() => {
        if (reachesOut && timesAsked() < count)
          throw new Error('Not asked yet');
      }),
    /** What the customer's bank says, by whatever way this link brings it back. */
    bankSays(transfer, outcome: 'approve' | 'decline') {
      const approved = outcome === 'approve';
      if (link === 'stand_in') return standIn.play(transfer.id, outcome);
      if (transfer.link === 'keyed') {
        const status = approved ? 'paid' : 'declined';
        return void flow.answerByHand(sale.id, transfer.id, { status });
      }
      if (link !== 'hand_off') return terminal.asked.at(-1).answer(outcome);
      const back = new URL(opened.at(-1)).searchParams.get('back');
      flow.passOnCallback(
        readCallbackLink(`${back}?result=${approved ? 'ok' : 'no'}`),
      );
    },
  };
}
