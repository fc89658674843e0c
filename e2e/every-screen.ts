import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Account } from './support/api';
import { expect } from './support/fixtures';

const FEATURES = 'app/src/features';

/** Read as text, since the registry's imports load only in the app. */
const screenPaths = () =>
  readdirSync(FEATURES)
    .map(feature => `${FEATURES}/${feature}/screens.ts`)
    .filter(existsSync)
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(/path: '(.+)'/g)])
    .map(([, path]) => path);

/** A record for each kind of address, made where a practice shop has none. */
async function recordsOf(owner: Account): Promise<Record<string, string>> {
  const { items } = await owner.get('/items?status=in_stock');
  const consigned = items.find(item => item.consignorId);
  const { sales } = await owner.get('/sales');
  const sale = sales.find(({ status }) => status === 'paid');
  const [due] = (await owner.get('/due-payouts')).payouts;
  const first = async (path: string, list: string) =>
    (await owner.get(path))[list][0].id;
  const made = async (path: string, body: object) =>
    (await owner.post(path, { id: randomUUID(), ...body })).id;
  await owner.patch('/me', { aiConsent: true });
  const answer = await owner.post('/assistant/ask', {
    question: 'ventes par marque',
  });
  return {
    'accounting/cards': (await owner.get('/holds')).today,
    answers: answer.screenLink.replace('answers/', ''),
    closes: await first('/register-closes', 'closes'),
    'consignor-slips': await made(
      `/consignors/${consigned.consignorId}/slips`,
      { kind: 'deposit', itemIds: [consigned.id] },
    ),
    consignors: consigned.consignorId,
    holds: await first('/holds', 'holds'),
    lots: await first('/lots', 'lots'),
    messages: await first('/marketplace/threads', 'threads'),
    payment: sale.id,
    'payout-runs': await made('/payout-runs', {
      payouts: [
        {
          consignorId: due.consignorId,
          method: 'transfer',
          expectedAmount: due.amount,
        },
      ],
    }),
    payouts: await first('/payouts', 'payouts'),
    'police-register': consigned.id,
    // A practice shop has no second shop to lend to, so this one is not found.
    'pop-ups': randomUUID(),
    sales: sale.id,
    'settings/card-devices': await first('/card-devices', 'devices'),
    stock: consigned.id,
    'to-receive': await first('/marketplace/orders', 'orders'),
  };
}

/** A link to each screen of a practice shop. */
export async function linksToEveryScreen(owner: Account): Promise<string[]> {
  const records = await recordsOf(owner);
  return screenPaths().map(path => {
    if (['labels/print', 'batch'].includes(path))
      return `${path}?ids=${records.stock}`;
    return path.replace(/^(.+)\/:\w+/, (_, kind) => {
      expect(records, `a record for ${path}`).toHaveProperty([kind]);
      return `${kind}/${records[kind]}`;
    });
  });
}

/** Gives a way to open a link with no reload, which ends once the screen is filled. */
export function linkOpener(page: Page) {
  const loading = new Set<unknown>();
  page.on('request', request => loading.add(request));
  page.on('requestfinished', request => loading.delete(request));
  page.on('requestfailed', request => loading.delete(request));
  const spinners = page.getByRole('progressbar').filter({ visible: true });
  return async (link: string) => {
    await page.evaluate(url => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${link}`);
    let before = '';
    await expect(async () => {
      const was = before;
      before = await page.locator('body').innerText();
      expect(loading.size + (await spinners.count())).toBe(0);
      expect(before).toBe(was);
    }).toPass({ intervals: [120], timeout: 20_000 });
  };
}
