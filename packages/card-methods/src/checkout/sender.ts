import { isFinalRefusal, isRefusal } from '@consign/domain/api/refusal';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { CASH_LIMIT } from '@consign/domain/sales/methods';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import { pause } from '../flow/server-call';

import { sellsTheSame } from './machine';
import { movedCash, type SaleTracker } from './sale-tracker';
import type { CheckoutSetup } from './setup';
import type { UnsentWrite } from './writes';

/** False once the cashier has left, or the app has stopped. */
export type StillWanted = () => boolean;

export type SendWrites = (
  writes: UnsentWrite[],
  wanted: StillWanted,
) => Promise<void>;

/** Saves writes on the server in turn, then shows their sale. Throws what it refuses. */
export function createSender(
  setup: CheckoutSetup,
  tracker: SaleTracker,
  askDevice: (sale: Sale, saved: Transfer, device: CardDevice | null) => void,
): SendWrites {
  const { state, emit } = setup;

  /** An earlier try that was saved is shown in place of a second one. */
  async function showsEarlierTry({ write }: UnsentWrite, wanted: StillWanted) {
    for (const earlier of state().unanswered) {
      if (earlier.id === write.id || !sellsTheSame(earlier, write)) continue;
      if (!(await tracker.wasSaved(earlier))) continue;
      if (wanted()) setup.showPayment(earlier.saleId);
      return true;
    }
    return false;
  }

  async function sendUntilAnswered(
    { write, cartSale, send }: UnsentWrite,
    wanted: StillWanted,
  ): Promise<Sale | null> {
    emit({ type: 'sent', write, cartSale });
    while (wanted()) {
      try {
        const sale = await send();
        if (wanted()) return sale;
        tracker.take(sale);
      } catch (error) {
        if (!wanted()) break;
        const firstTry = state().phase === 'sending';
        // After a lost try, "not now" from the server says nothing of that try.
        if (isFinalRefusal(error) || (firstTry && isRefusal(error))) {
          emit({ type: 'refused', unsure: error.status === 500 });
          tracker.askAboutUnanswered();
          throw error;
        }
        if (isRefusal(error)) setup.onRefused(error);
        if (firstTry) {
          emit({ type: 'replyLost' });
          setup.showPayment(write.saleId);
        }
        await pause(setup.retryMs);
      }
    }
    return null;
  }

  /** Null if it was not sent after all, and the cashier knows why. */
  async function save(
    unsent: UnsentWrite,
    wanted: StillWanted,
  ): Promise<Sale | null> {
    const { device } = unsent;
    const anyUnanswered = state().unanswered.length > 0;
    if (anyUnanswered && (await showsEarlierTry(unsent, wanted))) return null;
    if (!wanted()) return null;
    try {
      return await sendUntilAnswered(unsent, wanted);
    } catch (error) {
      // The earlier try may have arrived just now, and be what stands in the way.
      if (await showsEarlierTry(unsent, wanted)) return null;
      // On a deposit, the limit looks at the hold's total, which only the server knows.
      if (
        isRefusal(error, 'cash_limit') &&
        error.details?.limit === CASH_LIMIT
      ) {
        const send = () => unsent.send({ notResident: true });
        return (await setup.askIfNotResident())
          ? save({ ...unsent, send }, wanted)
          : null;
      }
      if (!device || !isRefusal(error, 'device_busy')) throw error;
      if (!(await setup.askIfDeviceIsFree(device, error))) return null;
      const body = { paymentId: String(error.details?.paymentId) };
      await setup.call(clearCardDevice, { params: { id: device.id }, body });
      return save(unsent, wanted);
    }
  }

  return async (writes, wanted) => {
    let sale: Sale | undefined;
    try {
      for (const unsent of writes) {
        const reply = await save(unsent, wanted);
        if (!reply) break;
        sale = reply;
        tracker.take(sale);
        emit({ type: 'saved' });
        const saved = findTransfer(sale, unsent.write.id);
        if (saved) askDevice(sale, saved, unsent.device);
        if (saved && movedCash(saved)) setup.onCash();
      }
    } finally {
      if (sale && wanted()) setup.showPayment(sale.id);
    }
  };
}
