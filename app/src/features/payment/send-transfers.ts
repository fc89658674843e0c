import { pause } from '@consign/card-methods/flow/server-call';
import {
  isFinalRefusal,
  isRefusal,
  type Refusal,
} from '@consign/domain/api/refusal';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import { call } from '@app/api/client';
import { confirm } from '@app/components/Dialog/dialogs';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { cardMethod, noteSale, RETRY_MS } from './card-flow';
import {
  type Sending,
  sendingEnded,
  sendingLost,
  sendingStarted,
} from './slice';

/** A payment, refund or return to save on the server. */
export interface UnsentTransfer extends Omit<Sending, 'lost'> {
  device: CardDevice | null;
  /** Safe to repeat, since it carries the transfer's id. */
  send(): Promise<Sale>;
}

async function freeDevice(device: CardDevice, busy: Refusal): Promise<boolean> {
  const amount = formatMoney(Number(busy.details?.amount));
  const free = await confirm({
    title: `${device.name} is busy`,
    message: `It may still show ${amount}, from another payment. If that one is given up, press its red key first.`,
    confirmLabel: 'It is free: continue',
  });
  const body = { paymentId: String(busy.details?.paymentId) };
  if (free) await call(clearCardDevice, { params: { id: device.id }, body });
  return free;
}

/** Null if the cashier gives up first. */
const sendUntilAnswered =
  ({
    send,
    device,
    ...sending
  }: UnsentTransfer): AppThunk<Promise<Sale | null>> =>
  async (dispatch, getState) => {
    const current = () => getState().payment.sending;
    dispatch(sendingStarted(sending));
    while (current()?.id === sending.id) {
      try {
        const sale = await send();
        if (current()?.id === sending.id) return sale;
        dispatch(noteSale(sale));
      } catch (error) {
        if (current()?.id !== sending.id) break;
        if (device && isRefusal(error, 'device_busy')) {
          if (await freeDevice(device, error)) continue;
          break;
        }
        if (isFinalRefusal(error)) throw error;
        if (!current()?.lost) {
          dispatch(sendingLost());
          go('Payment', { saleId: sending.saleId });
        }
        await pause(RETRY_MS);
      }
    }
    return null;
  };

/**
 * Saves transfers on the server in turn, then shows the sale. A lost reply is
 * asked for again; a device is asked only once a reply shows its payment open.
 * Cash opens the drawer here, and so exactly once. Throws what the server refuses.
 */
export const sendTransfers =
  (transfers: UnsentTransfer[]): AppThunk<Promise<Sale | null>> =>
  async (dispatch, getState) => {
    if (getState().payment.sending) return null;
    let sale: Sale | null = null;
    try {
      for (const transfer of transfers) {
        const reply = await dispatch(sendUntilAnswered(transfer));
        if (!reply) break;
        sale = reply;
        dispatch(noteSale(sale));
        const saved = findTransfer(sale, transfer.id);
        if (saved && usesDevice(saved.method)) {
          const method = dispatch(cardMethod(saved.method, transfer.device));
          method.start(saved.amount, sale.id, saved);
        } else if (saved?.method === 'cash' && saved.amount > 0) {
          dispatch(openCashDrawer());
        }
      }
    } finally {
      if (sale) go('Payment', { saleId: sale.id });
      const sendingId = getState().payment.sending?.id;
      if (transfers.some(({ id }) => id === sendingId))
        dispatch(sendingEnded());
    }
    return sale;
  };
