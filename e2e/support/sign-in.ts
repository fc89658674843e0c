import type { Page } from '@playwright/test';

import type { Account } from './api';

/** Leaves the page signed in, as the sign-in screen would, but on no screen yet. */
export async function signInAs(
  page: Page,
  { token, shop, user }: Pick<Account, 'token' | 'shop' | 'user'>,
) {
  await page.goto('/health');
  await page.evaluate(saved => Object.assign(localStorage, saved) && null, {
    'secret:token': token,
    account: JSON.stringify({ shop, user }),
  });
}
