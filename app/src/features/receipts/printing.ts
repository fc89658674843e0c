import pLimit from 'p-limit';

import type { Slip } from '@consign/documents/slip/slip';

import { printPdf } from '@app/device/print';
import { connect } from '@app/device/socket';
import { printThroughBridge } from '@app/features/card-devices/bridge-jobs';
import { i18n } from '@app/language/i18n';

import type { PrinterSettings } from './printer';

/** `ESC p`: a pulse on pin 2, which opens the drawer and moves no paper. */
const DRAWER_KICK = Uint8Array.of(0x1b, 0x70, 0, 50, 250);

const SEND_MS = 10_000;

function sendDirect({ host, port }: PrinterSettings, bytes: Uint8Array) {
  return new Promise<void>((resolve, reject) => {
    const fail = () => {
      clearTimeout(giveUp);
      reject(
        new Error(
          i18n.t(
            'The printer did not answer. Check that it is on, and on the same network.',
          ),
        ),
      );
    };
    const onClose = () => {
      clearTimeout(giveUp);
      resolve();
    };
    const giveUp = setTimeout(fail, SEND_MS);
    connect({ host, port }, { onData() {}, onClose })
      .then(line => {
        line.write(bytes);
        line.close();
      })
      .catch(fail);
  });
}

/** A printer takes one connection at a time, so jobs wait their turn. */
const inTurn = pLimit(1);

const send = (printer: PrinterSettings, bytes: Uint8Array) =>
  inTurn(() => {
    if (printer.via === 'network' && printer.host)
      return sendDirect(printer, bytes);
    if (printer.via === 'bridge' && printer.bridgeId) {
      return printThroughBridge(printer.bridgeId, bytes);
    }
    throw new Error(
      i18n.t('No printer is chosen. Choose one in Settings, Printer.'),
    );
  });

export const openDrawer = (printer: PrinterSettings): Promise<void> =>
  send(printer, DRAWER_KICK);

export async function printSlip(
  printer: PrinterSettings,
  slip: Slip,
): Promise<void> {
  if (printer.via === 'system') {
    const { slipFileName } = await import('@consign/documents/slip/slip');
    const { slipPdf } = await import('@consign/documents/slip/pdf');

    return printPdf({ name: slipFileName(slip), bytes: await slipPdf(slip) });
  }
  const { slipEscPos } = await import('@consign/documents/slip/esc-pos');
  return send(printer, slipEscPos(slip, printer));
}
