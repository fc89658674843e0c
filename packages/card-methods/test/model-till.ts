import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { Refusal } from '@consign/domain/api/refusal';
import { routeUrl } from '@consign/domain/api/route';
import { english } from '@consign/domain/language/translator';
import { afterOwnSale, emptyCart } from '@consign/domain/till/cart';

import { startCheckout } from '../src/checkout/checkout';
import { nextCheckout, transitions } from '../src/checkout/machine';
import { initialCheckout, savedCheckoutKeys } from '../src/checkout/state';

/** What the network does with one request. A `late` one fails now, and arrives later. */
export type Fate = 'delivered' | 'replyLost' | 'dropped' | 'late' | 'diskFull';

const steps = new Set(Object.values(transitions).flatMap(Object.keys));

/** A till with no screens, on a real server, whose requests wait until the test moves them. */
export function modelTill(client) {
  const storage = { answers: [] };
  const waiting = [];
  const late = [];
  const till = {
    state: initialCheckout,
    cart: emptyCart,
    checkout: null,
    /** The sale on the payment screen. */
    screen: null as string | null,
    shown: new Set<string>(),
    /** Each write that it began, with the tap that began it. */
    writes: new Map(),
    taps: 0,
    asked: [] as string[],
    drawerOpened: 0,
    refusals: [] as { error; shown: Set<string> }[],
    waiting,
    show,
    launch,
    move,
    call,
    async deliverLate() {
      for (const send of late.splice(0)) await send();
    },
    /** Runs a cashier's action, and keeps what it is refused. */
    act(action: Promise<void>) {
      action.catch(error =>
        till.refusals.push({ error, shown: new Set(till.shown) }),
      );
    },
  };

  let unwatch = () => {};
  function show(saleId: string | null) {
    if (saleId === till.screen) return;
    unwatch();
    till.screen = saleId;
    if (saleId) till.shown.add(saleId);
    unwatch = saleId ? till.checkout.watch(saleId) : () => {};
  }

  function call(route, input) {
    const send = () =>
      client.send(route.method, routeUrl(route, input), input.body);
    return new Promise((resolve, reject) =>
      waiting.push({ send, resolve, reject }),
    );
  }

  async function move(fate: Fate) {
    const request = waiting.shift();
    if (!request) return;
    if (fate === 'diskFull')
      return request.reject(new Refusal(507, 'storage_full', { code: 'full' }));
    if (fate === 'late') late.push(request.send);
    const reply =
      (fate === 'delivered' || fate === 'replyLost') && (await request.send());
    if (fate !== 'delivered') return request.reject(new Error('Unreachable'));
    const { error } = reply.body;
    if (!error) return request.resolve(reply.body);
    request.reject(
      new Refusal(reply.status, error.code, error.reason, error.details),
    );
  }

  function emit(event) {
    if (steps.has(event.type)) {
      expect.soft(transitions[till.state.phase]).toHaveProperty(event.type);
    }
    if (event.type === 'tapped') till.taps += 1;
    if (event.type === 'sent')
      till.writes.set(event.write.id, { ...event.write, tap: till.taps });
    till.state = nextCheckout(till.state, event);
  }

  /** Starts the app, with only what a device saves. What was on its way may still arrive. */
  function launch() {
    till.checkout?.stop();
    late.push(...waiting.splice(0).map(request => request.send));
    const saved = savedCheckoutKeys.map(key => [key, till.state[key]]);
    till.state = {
      ...initialCheckout,
      ...JSON.parse(JSON.stringify(Object.fromEntries(saved))),
    };
    const keyed = {
      ask({ paymentId }, report) {
        till.asked.push(paymentId);
        report.sent();
      },
      resume: (_, report) => report.sent(),
    };
    till.checkout = startCheckout({
      call,
      emit,
      i18n: english,
      retryMs: 0,
      timeoutMs: 3_600_000,
      links: { keyed },
      abilities: { handOffPlatform: null, canOpenSockets: false },
      store: {
        load: async () => storage.answers,
        save: async answers => void (storage.answers = answers),
      },
      newId: randomUUID,
      state: () => till.state,
      flushPieces: async () => [],
      tillNumber: async () => null,
      showPayment: show,
      showTill: () => show(null),
      onCart: ({ sale, kept }) =>
        void (till.cart = afterOwnSale(till.cart, sale, kept)),
      onCash: () => void (till.drawerOpened += 1),
      onSaleChanged() {},
      onRefused() {},
      askIfNotResident: async () => true,
      askIfDeviceIsFree: async () => true,
      askToAbandon: async () => true,
    });
    const { screen } = till;
    unwatch = () => {};
    till.screen = null;
    show(screen);
  }

  launch();
  return till;
}
