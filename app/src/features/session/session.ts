import AsyncStorage from '@react-native-async-storage/async-storage';

import pLimit from 'p-limit';

import { signOut as signOutRoute } from '@consign/domain/accounts/routes';
import type { SignedIn } from '@consign/domain/accounts/schemas';

import { connect, currentConnection, signInRefused } from '@app/api/client';
import { prepare, sendRequest } from '@app/api/request';
import { forgetUnansweredWrites } from '@app/api/unanswered-writes';
import { eraseShopFile, shopsOnDevice } from '@app/db/shop-files';
import { clearAddress } from '@app/device/address-bar';
import { readSecret, writeSecret } from '@app/device/secrets';
import { filesRemoved } from '@app/device/sqlite';
import { forgetShopState } from '@app/store/persistence';
import { type AppStore, createStore } from '@app/store/store';

import {
  type Account,
  type EndReason,
  filesLost,
  sessionClosing,
  sessionEnded,
  updateStarted,
} from './slice';

export const store = createStore();

/** Opening and closing never overlap. */
const inTurn = pLimit(1);
let closeShop: (() => Promise<void>) | null = null;

type OpenShop = (
  store: AppStore,
  account: Account,
) => Promise<() => Promise<void>>;
let openShop: OpenShop;

/** Given at start-up, since opening a shop is the work of features that need the session. */
export function openShopsWith(opener: OpenShop): void {
  openShop = opener;
}

async function close() {
  store.dispatch(sessionClosing());
  await closeShop?.();
  closeShop = null;
}

async function open(token: string, account: Account) {
  connect({ token });
  if (!account.shop.practice)
    AsyncStorage.setItem('lastShopId', account.shop.id).catch(console.warn);
  closeShop = await openShop(store, account);
}

async function eraseShops(shopIds: readonly string[]) {
  for (const shopId of shopIds) {
    await forgetShopState(shopId);
    await forgetUnansweredWrites(shopId);
    await eraseShopFile(shopId);
  }
}

async function end(reason: EndReason | null, erasedShops: string[]) {
  connect({ token: null });
  try {
    await writeSecret('token', null);
    await AsyncStorage.removeItem('account');
    await close();
    await eraseShops(erasedShops);
  } finally {
    store.dispatch(sessionEnded(reason));
  }
}

/** Revokes the token if the server is there. It is forgotten either way. */
const revokeToken = () =>
  sendRequest(currentConnection(), prepare(signOutRoute), {
    timeoutMs: 3000,
  }).catch(() => {});

/** The shop that was last open here, to which a sign-in returns. */
export const lastShopId = async (): Promise<string | undefined> =>
  (await AsyncStorage.getItem('lastShopId')) ?? undefined;

/** Picks up the last sign-in, with no call to the server. */
export const resumeSession = (): Promise<void> =>
  inTurn(async () => {
    try {
      await close();
      const saved = await AsyncStorage.getMany(['server', 'account']);
      connect({ server: saved.server ?? '' });
      const token = await readSecret('token');
      if (token && saved.account)
        return await open(token, JSON.parse(saved.account));
    } catch (error) {
      // Signing in again mends what could not be read, and keeps the outbox.
      console.warn(error);
    }
    store.dispatch(sessionEnded(null));
  });

/** Signs in with what the server gave, or moves to another of the user's shops. */
export const adoptSignIn = ({ token, shop, user }: SignedIn): Promise<void> =>
  inTurn(async () => {
    const before = currentConnection().token;
    try {
      await close();
      if (before && before !== token) void revokeToken();
      // A crash between these steps must not pair one shop's token with another's data.
      await AsyncStorage.removeItem('account');
      await writeSecret('token', token);
      await open(token, { shop, user });
    } catch (error) {
      store.dispatch(sessionEnded('unsaved'));
      throw error;
    }
  });

/**
 * Clears every shop's data from the device, unsent work included. A practice
 * user clears only their own: a real shop's work may be waiting for a sign-in.
 */
export const signOut = (): Promise<void> =>
  inTurn(async () => {
    const { account } = store.getState().session;
    store.dispatch(sessionClosing());
    await revokeToken();
    clearAddress();
    await end(
      null,
      account?.shop.practice ? account.user.shopIds : await shopsOnDevice(),
    );
  });

/** A browser lets a new version in only once the page is quiet. No sale can start meanwhile. */
export const closeForUpdate = (): Promise<void> =>
  inTurn(async () => {
    await close();
    store.dispatch(updateStarted());
  });

export async function setServer(server: string): Promise<void> {
  connect({ server });
  await AsyncStorage.setItem('server', server);
}

signInRefused.listen(({ code }) => {
  const { status, account } = store.getState().session;
  if (status !== 'signedIn' || !account) return;
  store.dispatch(sessionClosing());
  const { id, practice } = account.shop;
  void inTurn(() => {
    // Nobody can sign in to a practice shop again.
    if (practice) return end(null, [id]);
    return code === 'user_removed' ? end('removed', [id]) : end('expired', []);
  });
});

// The sign-in may have gone with the files, so it is saved again from memory.
filesRemoved.listen(() => {
  const { session, sync } = store.getState();
  const { token } = currentConnection();
  if (session.status !== 'signedIn' || !session.account || !token) return;
  adoptSignIn({ token, ...session.account })
    .then(() => store.dispatch(filesLost(sync.waiting + sync.refused)))
    .catch(console.warn);
});

let lastAccount: Account | null = null;
store.subscribe(() => {
  const { status, account } = store.getState().session;
  if (status !== 'signedIn' || !account || account === lastAccount) return;
  // The user may have been removed from a shop other than the open one.
  const { id, shopIds } = account.user;
  const left =
    lastAccount?.user.id === id
      ? lastAccount.user.shopIds.filter(shopId => !shopIds.includes(shopId))
      : [];
  if (left.length > 0) inTurn(() => eraseShops(left)).catch(console.warn);
  lastAccount = account;
  AsyncStorage.setItem('account', JSON.stringify(account)).catch(console.warn);
});
