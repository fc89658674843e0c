import type { Page } from '@playwright/test';

import { button as buttonOn } from './stock-steps';
import type { Account } from './support/api';
import { expect } from './support/fixtures';

/** What a cashier sees and does at the till. */
export function tillOn(page: Page) {
  const button = (name: string | RegExp) => buttonOn(page, name);
  const field = page.getByRole('textbox', { name: 'Scan or search' });
  const cart = page.getByRole('region', { name: 'Cart' });
  const payment = page.getByRole('dialog').first();
  const pay = button(/^Pay €/).last();

  /** As a keyboard scanner types it, wherever the focus is. */
  async function scan(code: string) {
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
  }

  return {
    button,
    field,
    cart,
    payment,
    pay,
    scan,
    press: (name: string | RegExp) => button(name).last().click(),
    choose: (name: string) =>
      page.getByRole('radio', { name, exact: true }).last().click(),
    /** The payment screen's headline. */
    says: (name: string | RegExp, timeout?: number) =>
      expect(page.getByRole('heading', { name, exact: true })).toBeVisible({
        timeout,
      }),
    /** Opens the till, once it has synced this piece. */
    async open(known: { title: string }) {
      await page.goto('till');
      await field.fill(known.title);
      await expect(page.getByText(/^\d+\+? in stock$/)).toBeVisible();
      await field.fill('');
    },
    async add(...items: { sku: string; title: string }[]) {
      for (const item of items) {
        await scan(item.sku);
        await expect(button(`Remove ${item.title}`)).toBeAttached();
      }
    },
    async payBy(method: string) {
      await this.choose(method);
      await pay.click();
    },
  };
}

/** Opens the till with one new piece in the cart. */
export async function cartOfOne(page: Page, owner: Account, draft = {}) {
  const [item] = await owner.addItems({ title: 'Tweed cape', ...draft });
  const till = tillOn(page);
  await till.open(item);
  await till.add(item);
  return { item, till };
}

export const statusOf = async (owner, item: { id: string }) =>
  (await owner.get(`/items?id=${item.id}`)).items[0].status;

export const salesOf = async owner => (await owner.get('/sales')).sales;

/** Each sale's payments, the latest sale first: `[['terminal cancelled', 'cash paid']]`. */
export const paymentsOf = async owner =>
  (await salesOf(owner)).map(sale =>
    sale.payments.map(({ method, status }) => `${method} ${status}`),
  );
