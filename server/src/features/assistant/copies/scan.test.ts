import { expect, it, vi } from 'vitest';

import { ok, testServer } from '../../../../test/test-server';
import { tillOf } from '../../../../test/till';
import { readShop } from '../../accounts/shops';

import { refreshCopies } from './make-copies';
import { Scan } from './scan';
import { pieces } from './sources';

const afterPage = vi.hoisted(() => vi.fn());
vi.mock('../../../db/pages', async original => {
  const { pages } = await original<typeof import('../../../db/pages')>();
  return {
    async *pages(...given: Parameters<typeof pages>) {
      for await (const rows of pages(...given)) {
        yield rows;
        await afterPage();
      }
    },
  };
});

const server = testServer();
const coats = length =>
  Array.from({ length }, () => ({ title: 'Coat', salePrice: 5000 }));

it('visits a piece once, though it changes between two pages', async () => {
  const { ctx } = server;
  const owner = await server.newShop({ plan: 'shop' });
  await tillOf(owner).stock(...coats(1));
  await refreshCopies(ctx, owner.shop.id, 0);
  const [{ id }] = await tillOf(owner).stock(...coats(600));

  afterPage
    .mockReset()
    .mockImplementationOnce(() =>
      ok(owner.put('/items', { items: [{ id, salePrice: 4000 }] })),
    );
  let visits = 0;
  const shop = await readShop(ctx.db, owner.shop.id);
  await new Scan({ db: ctx.db, shop }, pieces).run(() => visits++);
  expect(afterPage).toHaveBeenCalledTimes(2);
  expect(visits).toBe(601);
}, 30_000);
