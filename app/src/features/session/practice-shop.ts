import { createPracticeShop } from '@consign/domain/accounts/routes';

import { call } from '@app/api/client';
import { clearAddress } from '@app/device/address-bar';

import { adoptSignIn } from './session';

export async function openPracticeShop(): Promise<void> {
  const signedIn = await call(createPracticeShop, {}, { timeoutMs: 120_000 });
  clearAddress();
  await adoptSignIn(signedIn);
}
