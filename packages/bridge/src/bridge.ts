import { setMaxListeners } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

import { canReach } from '@consign/caisse-ap/client';
import type { Address } from '@consign/caisse-ap/line';
import { connectFromNode } from '@consign/caisse-ap/node-line';
import { isRefusal } from '@consign/domain/api/refusal';
import { reportJob, takeBridgeWork } from '@consign/domain/bridge/protocol';
import type { BridgeWork } from '@consign/domain/bridge/schemas';
import { addressText } from '@consign/domain/card-devices/address';

import { readServerUrl } from './addresses';
import { i18n, inOwnLanguage } from './language';
import { findPairing } from './pairing';
import {
  deliver,
  type PaymentTools,
  RETRY_MS,
  savedAnswer,
  takePayment,
} from './payments';
import { print } from './print';
import { SavedFiles } from './saved-files';
import { callServer } from './server-link';

export interface BridgeOptions {
  server: string;
  code?: string;
  /** The only two addresses that the bridge ever dials, besides its server. */
  terminal?: Address;
  printer?: Address;
  dataDir: string;
  log(line: string): void;
}

export interface Bridge {
  /** Ends after `stop`, and rejects if the bridge is revoked. */
  running: Promise<void>;
  /** Takes no more work. An answer that is still to come is saved for the next start. */
  stop(): void;
}

/** Pairs if need be, then serves the shop's terminal and printer until stopped. */
export async function startBridge(options: BridgeOptions): Promise<Bridge> {
  const { terminal, printer, dataDir, log } = options;
  if (!terminal && !printer) {
    throw new Error(
      i18n.t('Add --terminal HOST:PORT, --printer HOST:PORT or both.'),
    );
  }
  const server = readServerUrl(options.server);
  const { bridgeId, token, shopName } = await findPairing({
    ...options,
    server,
    terminal: Boolean(terminal),
  });
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  const link = { server, token, signal };
  const answers = new SavedFiles(
    path.join(dataDir, 'bridge', bridgeId),
    savedAnswer,
  );
  const tools: PaymentTools = {
    link,
    answers,
    connect: connectFromNode,
    terminal,
    log,
  };

  // A receipt printer takes one connection at a time.
  const inTurn = pLimit(1);
  async function perform(work: BridgeWork): Promise<void> {
    if (work.kind === 'payment') return takePayment(tools, work);
    let done = false;
    if (work.kind === 'test' && terminal) {
      done = await canReach(connectFromNode, terminal);
    } else if (work.kind === 'print' && printer) {
      done = await inTurn(print, printer, Buffer.from(work.data, 'base64'));
    }
    await callServer(link, reportJob, {
      params: { id: work.id },
      body: { done },
    });
  }

  async function serve(): Promise<void> {
    let connected: boolean | undefined;
    while (!signal.aborted) {
      try {
        const { work } = await callServer(link, takeBridgeWork, {
          body: {
            printer: Boolean(printer),
            terminal: terminal && addressText(terminal),
            wait: connected === true,
          },
        });
        if (!connected)
          log(
            i18n.t('Connected to {shopName}. Leave this window open.', {
              shopName,
            }),
          );
        connected = true;
        for (const piece of work) {
          perform(piece).catch(() =>
            log(i18n.t('A result could not be reported.')),
          );
        }
      } catch (error) {
        if (signal.aborted) return;
        if (isRefusal(error, 'unauthorized')) {
          stopping.abort();
          throw inOwnLanguage(error);
        }
        if (connected !== false)
          log(i18n.t('The server does not answer. Still trying.'));
        connected = false;
        await sleep(RETRY_MS, undefined, { signal }).catch(() => {});
      }
    }
  }

  for (const [id, answer] of await answers.all())
    void deliver(tools, id, answer);
  return { running: serve(), stop: () => stopping.abort() };
}
