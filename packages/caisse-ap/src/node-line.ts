import { createConnection } from 'node:net';

import { type Connect, CONNECT_MS } from './line';

/** A line over Node's own sockets, for the bridge. */
export const connectFromNode: Connect = (address, events) =>
  new Promise((resolve, reject) => {
    const socket = createConnection({ ...address, noDelay: true });
    socket.setTimeout(CONNECT_MS, () => socket.destroy(new Error('Timed out')));
    socket.on('error', reject);
    socket.once('connect', () => {
      socket.setTimeout(0);
      socket.on('data', bytes => events.onData(bytes));
      socket.once('close', () => events.onClose());
      resolve({
        write: bytes => void socket.write(bytes),
        close: () => socket.destroySoon(),
      });
    });
  });
