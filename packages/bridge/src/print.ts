import { createConnection } from 'node:net';

import { type Address, CONNECT_MS } from '@consign/caisse-ap/line';

/** Sends bytes to a network printer. True once they have all left. */
export function print(printer: Address, bytes: Uint8Array): Promise<boolean> {
  return new Promise(resolve => {
    const socket = createConnection(printer);
    socket.setTimeout(CONNECT_MS, () => socket.destroy());
    socket.on('error', () => resolve(false));
    socket.on('close', () => resolve(false));
    socket.on('finish', () => resolve(true));
    // Some printers send status bytes, which must be read for the line to close.
    socket.resume().end(bytes);
  });
}
