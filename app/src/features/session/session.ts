import AsyncStorage from '@react-native-async-storage/async-storage';

import { signOut as signOutRoute } from '@consign/domain/accounts/routes';
import type { SignedIn } from '@consign/domain/accounts/schemas';

import { call, connect, signInRefused } from '@app/api/client';
import { createQueue } from '@app/db/database';
import { eraseShopFile, shopsOnDevice } from '@app/db/shop-files';
import { clearAddress } from '@app/device/address-bar';
import { readSecret, writeSecret } from '@app/device/secrets';
import { forgetShopState } from '@app/store/persistence';
import { createStore } from '@app/store/store';

import { openShop } from './open-shop';
import {
  type Account,
  type EndReason,
  sessionClosing,
  sessionEnded,
} from './slice';

export const store = createStore();

/** Opening and closing never overlap. */
const inTurn = createQueue();
let closeShop: (() => Promise<void>) | null = null;

async function close() {
  store.dispatch(sessionClosing());
  await closeShop?.();
  closeShop = null;
}

async function open(token: string, account: Account) {
  connect({ token });
  closeShop = await openShop(store, account);
}

async function end(reason: EndReason | null, erasedShops: string[]) {
  connect({ token: null });
  try {
    await writeSecret('token', null);
    await AsyncStorage.removeItem('account');
    await close();
    for (const shopId of erasedShops) {
      await forgetShopState(shopId);
      await eraseShopFile(shopId);
    }
  } finally {
    store.dispatch(sessionEnded(reason));
  }
}

/** Revokes the token if the server is there. It is forgotten either way. */
const revokeToken = () =>
  call(signOutRoute, {}, { timeoutMs: 3000 }).catch(() => {});

/** Picks up the last sign-in, with no call to the server. */
export const resumeSession = (): Promise<void> =>
  inTurn(async () => {
    await close();
    const [token, saved] = await Promise.all([
      readSecret('token').catch(() => null),
      AsyncStorage.getMany(['server', 'account']),
    ]);
    connect({ server: saved.server ?? '' });
    if (token && saved.account) await open(token, JSON.parse(saved.account));
    else store.dispatch(sessionEnded(null));
  });

/** Signs in with what the server gave, or moves to another of the user's shops. */
export const adoptSignIn = ({ token, shop, user }: SignedIn): Promise<void> =>
  inTurn(async () => {
    await close();
    // A crash between these steps must not pair one shop's token with another's data.
    await AsyncStorage.removeItem('account');
    await writeSecret('token', token);
    await open(token, { shop, user });
  });

/** Clears every shop's data from the device, unsent work included. */
export const signOut = (): Promise<void> =>
  inTurn(async () => {
    store.dispatch(sessionClosing());
    await revokeToken();
    clearAddress();
    await end(null, await shopsOnDevice());
  });

export async function setServer(server: string): Promise<void> {
  connect({ server });
  await AsyncStorage.setItem('server', server);
}

signInRefused.listen(({ code }) => {
  const { status, account } = store.getState().session;
  if (status !== 'signedIn' || !account) return;
  store.dispatch(sessionClosing());
  void inTurn(() =>
    code === 'user_removed'
      ? end('removed', [account.shop.id])
      : end('expired', []),
  );
});

let savedAccount: Account | null = null;
store.subscribe(() => {
  const { status, account } = store.getState().session;
  if (status !== 'signedIn' || account === savedAccount) return;
  savedAccount = account;
  AsyncStorage.setItem('account', JSON.stringify(account)).catch(console.warn);
});
