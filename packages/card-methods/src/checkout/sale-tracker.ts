import { isRefusal } from '@consign/domain/api/refusal';
import { getSale } from '@consign/domain/sales/routes';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import {
  findTransfer,
  isLive,
  transfersOf,
} from '@consign/domain/sales/transfers';

import { pause } from '../flow/server-call';

import type { CheckoutSetup } from './setup';
import { cartIsHeld, knownSale, type Write } from './state';

/** A request can still arrive after the server has said that it has none. */
const LATE_ARRIVAL_CHECKS = 30;

export interface SaleTracker {
  /** Takes in a reply that holds a sale. */
  take(sale: Sale): void;
  /** Names the sale that the payment screen shows. */
  watch(saleId: string | null): void;
  /** Asks the server whether it has this write. Throws if it cannot say. */
  wasSaved(write: Write): Promise<boolean>;
  /** Keeps asking about every write that got no reply. */
  askAboutUnanswered(): void;
  stop(): void;
}

export const movedCash = ({
  method,
  amount,
}: Pick<Write, 'method' | 'amount'>): boolean =>
  method === 'cash' && amount > 0;

/** Follows sales as the server reports them, whoever changed them. */
export function createSaleTracker(
  setup: CheckoutSetup,
  resume: (sale: Sale, live: Transfer) => void,
): SaleTracker {
  const { state, emit } = setup;
  const askedAbout = new Set<string>();
  let watchedId: string | undefined;
  let stopped = false;

  /** Only once the cashier sees it does a write that was found take effect here. */
  function recoverWritesOf(sale: Sale) {
    for (const write of state().unanswered) {
      if (!findTransfer(sale, write.id)) continue;
      const cartMovedOn =
        write.lineIds.length > 0 && state().cartSale?.id !== sale.id;
      emit({ type: 'writeRecovered', id: write.id });
      if (cartMovedOn) setup.onCart({ sale, kept: sale.status === 'failed' });
      if (movedCash(write)) setup.onCash();
    }
  }

  function releaseSettledCart() {
    const sale = knownSale(state(), state().cartSale?.id);
    if (!sale || !cartIsHeld(state()) || sale.status === 'pending') return;
    const kept = sale.status === 'failed';
    emit({ type: 'cartReleased', kept });
    setup.onCart({ sale, kept });
  }

  function catchUp() {
    if (stopped) return;
    const watched = knownSale(state(), watchedId);
    if (watched) recoverWritesOf(watched);
    releaseSettledCart();
    const live = watched && transfersOf(watched).find(isLive);
    // A transfer that is being sent is about to be started, not resumed.
    const { attempts, write } = state();
    if (live && !attempts[live.id] && write?.id !== live.id)
      resume(watched, live);
  }

  function take(sale: Sale) {
    if (stopped) return;
    const before = knownSale(state(), sale.id);
    const isNews = !before || before.version < sale.version;
    const awaited = state().unanswered.some(({ saleId }) => saleId === sale.id);
    if (isNews || awaited) emit({ type: 'saleSeen', sale });
    if (isNews) setup.onSaleChanged(sale, before);
    catchUp();
  }

  async function wasSaved({ id, saleId }: Write) {
    try {
      const sale = await setup.call(getSale, { params: { id: saleId } });
      take(sale);
      if (findTransfer(sale, id)) return true;
    } catch (error) {
      if (!isRefusal(error) || error.status !== 404) throw error;
    }
    if (!stopped) emit({ type: 'writeMissing', id });
    return false;
  }

  async function keepAsking(id: string) {
    const find = () => state().unanswered.find(write => write.id === id);
    for (let misses = 0; misses < LATE_ARRIVAL_CHECKS;) {
      const write = find();
      if (stopped || !write || write.outcome === 'saved') return;
      if ((await wasSaved(write).catch(() => null)) === false) misses += 1;
      await pause(setup.retryMs);
    }
    if (!stopped && find()?.outcome === 'replaced')
      emit({ type: 'writeDismissed', id });
  }

  return {
    take,
    wasSaved,
    watch(saleId) {
      watchedId = saleId ?? undefined;
      catchUp();
    },
    askAboutUnanswered() {
      for (const { id } of state().unanswered) {
        if (!askedAbout.has(id)) void keepAsking(id);
        askedAbout.add(id);
      }
    },
    stop() {
      stopped = true;
    },
  };
}
