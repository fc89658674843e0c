import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { startBridge } from '@consign/bridge/bridge';
import {
  type Behaviour,
  type Simulator,
  startSimulator,
} from '@consign/caisse-ap/simulator';

import type { Account } from './support/api';
import { expect, test as base } from './support/fixtures';
import { cartOfOne } from './till-steps';

interface CardFixtures {
  /** Adds a bridged terminal to the owner's shop. It answers only when told to. */
  addTerminal: (name?: string) => Promise<Simulator>;
  /** A €25 sale whose amount such a terminal has just received. */
  onTerminal: Awaited<ReturnType<typeof startPaying>> & {
    terminal: Simulator;
    /** Has the terminal answer its first request, or a later one. */
    answer(behaviour: Behaviour, request?: number): Promise<void>;
  };
}

export const test = base.extend<CardFixtures>({
  async addTerminal({ owner, server }, provide) {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'consign-bridge-'));
    const stops: (() => unknown)[] = [];
    await provide(async (name = 'Counter terminal') => {
      const terminal = await startSimulator({ behaviours: ['hold'] });
      const device = await owner.post('/card-devices', {
        id: randomUUID(),
        name,
        method: 'terminal',
        link: 'bridge',
      });
      const lines: string[] = [];
      const bridge = await startBridge({
        server: server.url,
        code: device.pairingCode,
        terminal: terminal.address,
        dataDir,
        log: line => lines.push(line),
      });
      stops.push(bridge.stop, terminal.close);
      await expect.poll(() => lines.join()).toContain('Connected');
      return terminal;
    });
    for (const stop of stops) await stop();
    rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
  },

  async onTerminal({ page, owner, addTerminal }, provide) {
    const terminal = await addTerminal();
    const { till, item } = await startPaying(page, owner);
    await terminal.request(0);
    const answer = async (behaviour, request = 0) =>
      (await terminal.request(request)).answer(behaviour);
    await provide({ terminal, till, item, answer });
  },
});

/** Rings up one piece at €25 and taps Pay. */
export async function startPaying(
  page: Page,
  owner: Account,
  { title = 'Tweed cape', method = 'Terminal' } = {},
) {
  const { till, item } = await cartOfOne(page, owner, {
    title,
    salePrice: 2500,
  });
  await till.payBy(method);
  return { till, item };
}
