import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { startBridge } from '@consign/bridge/bridge';
import { type Simulator, startSimulator } from '@consign/caisse-ap/simulator';

import type { Account } from './support/api';
import { expect, test as base } from './support/fixtures';
import { tillOn } from './till-steps';

interface CardFixtures {
  /** Adds a bridged terminal to the owner's shop. It answers only when told to. */
  addTerminal: (name?: string) => Promise<Simulator>;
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
});

/** Rings up one piece at €25 and taps Pay. */
export async function startPaying(
  page: Page,
  owner: Account,
  { title = 'Tweed cape', method = 'Terminal' } = {},
) {
  const [item] = await owner.addItems({ title, salePrice: 2500 });
  const till = tillOn(page);
  await till.open(item);
  await till.add(item);
  await till.payBy(method);
  return { till, item };
}
