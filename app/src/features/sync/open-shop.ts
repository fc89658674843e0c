import { isRefusal } from '@consign/domain/api/refusal';

import { currentConnection, sendAs } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { newId } from '@app/api/ids';
import { queryClient } from '@app/api/query-client';
import { setReplica } from '@app/db/current';
import { createReplica } from '@app/db/replica';
import { openShopFile } from '@app/db/shop-files';
import {
  type Account,
  filesLost,
  sessionOpened,
  storageFailed,
} from '@app/features/session/slice';
import { i18n } from '@app/language/i18n';
import { keepShopState } from '@app/store/persistence';
import type { AppStore } from '@app/store/store';

import { keepInSync } from './keep-in-sync';

const whyNotOpened = (error: unknown) =>
  isRefusal(error)
    ? errorMessage(error)
    : i18n.t(
        'This device’s storage may be full. Make some room, then try again. ({cause})',
        { cause: errorMessage(error) },
      );

/** Shows a shop without waiting for its database. Gives the way to close it. */
export async function openShop(
  store: AppStore,
  account: Account,
): Promise<() => Promise<void>> {
  const shopId = account.shop.id;
  const send = sendAs(currentConnection());
  const file = openShopFile(shopId);
  const opening = file.then(({ db, inMemory }) =>
    createReplica({
      shopId,
      db,
      inMemory,
      send,
      newId,
      clock: Date.now,
      userId: () => store.getState().session.account?.user.id ?? null,
    }),
  );
  opening.catch(() => {});
  setReplica(opening);

  const stopSaving = await keepShopState(store, shopId);
  store.dispatch(sessionOpened(account));
  const syncing = opening.then(
    async replica => {
      const { lostChanges } = await file;
      if (lostChanges !== null) store.dispatch(filesLost(lostChanges));
      return { replica, stop: keepInSync(replica, store.dispatch) };
    },
    error => void store.dispatch(storageFailed(whyNotOpened(error))),
  );

  return async () => {
    stopSaving();
    const opened = await syncing;
    opened?.stop();
    setReplica(null);
    await opened?.replica.db.close();
    queryClient.clear();
  };
}
