import { type Connect, CONNECT_MS } from '@consign/caisse-ap/line';

import { i18n } from '@app/language/i18n';

import { allowLocalNetwork } from './local-network';

export const canOpenSockets: boolean = true;

/** A TCP line to a terminal or a printer on the shop's network. */
export const connect: Connect = async (address, events) => {
  await allowLocalNetwork();
  // A legacy native module: it is loaded only by a till that needs it.
  const { default: tcp } = await import('react-native-tcp-socket');
  return new Promise((resolve, reject) => {
    let open = false;
    let writing = 0;
    let closing = false;

    const lost = (error?: unknown) => {
      clearTimeout(giveUp);
      socket.destroy();
      if (open) events.onClose();
      else
        reject(
          new Error(i18n.t('The device did not answer'), { cause: error }),
        );
      open = false;
    };
    // The library drops unsent bytes when it closes, so writes are waited for.
    const closeWhenWritten = () => {
      if (closing && writing === 0) socket.destroy();
    };
    const write = (bytes: Uint8Array) => {
      // The library throws on a closed line, which `onClose` has already told of.
      if (!open) return;
      writing += 1;
      socket.write(bytes, undefined, error => {
        writing -= 1;
        if (error) lost(error);
        else closeWhenWritten();
      });
    };
    const close = () => {
      closing = true;
      closeWhenWritten();
    };

    const giveUp = setTimeout(lost, CONNECT_MS);
    const socket = tcp.createConnection({ ...address }, () => {
      clearTimeout(giveUp);
      open = true;
      resolve({ write, close });
    });
    socket.on('data', data => {
      // Text comes only from a socket that was given an encoding.
      if (typeof data !== 'string') events.onData(data);
    });
    socket.on('error', lost);
    socket.on('close', lost);
  });
};
