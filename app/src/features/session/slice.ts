import { shallowEqual } from 'react-redux';

import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Shop, User } from '@consign/domain/accounts/schemas';

export interface Account {
  shop: Shop;
  user: User;
}

/** Why the sign-in screen shows, when the user did not ask for it. */
export type EndReason = 'expired' | 'removed' | 'unsaved';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'updating';
  /** It outlasts the sign-in, for screens that are still closing. */
  account: Account | null;
  endReason: EndReason | null;
  /** Why the device's database would not open. */
  storageProblem: string | null;
}

const initialState: SessionState = {
  status: 'starting',
  account: null,
  endReason: null,
  storageProblem: null,
};

/** As a device keeps it: never with the IBAN. */
const withoutIban = ({ iban, ...shop }: Shop): Shop => shop;

const sameUser = (a: User, b: User) => JSON.stringify(a) === JSON.stringify(b);

/** The browser removed the shop's files, with this many unsent changes in them. */
export const filesLost = createAction<number>('filesLost');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<Account>) => ({
      ...initialState,
      status: 'signedIn' as const,
      account: { shop: withoutIban(payload.shop), user: payload.user },
    }),
    sessionClosing(state) {
      state.status = 'starting';
    },
    updateStarted(state) {
      state.status = 'updating';
    },
    sessionEnded(state, { payload }: PayloadAction<EndReason | null>) {
      state.status = 'signedOut';
      state.endReason = payload;
    },
    /** Changes nothing if nothing differs, since every sync sends it. */
    accountRefreshed(
      { account },
      { payload }: PayloadAction<Partial<Account>>,
    ) {
      if (!account) return;
      const { user } = payload;
      const shop = payload.shop && withoutIban(payload.shop);
      if (shop?.id === account.shop.id && !shallowEqual(shop, account.shop)) {
        account.shop = shop;
      }
      // It is another user once the till was handed over.
      if (
        user?.shopIds.includes(account.shop.id) &&
        !sameUser(user, account.user)
      ) {
        account.user = user;
      }
    },
    storageFailed(state, { payload }: PayloadAction<string>) {
      state.storageProblem = payload;
    },
  },
});

export const {
  sessionOpened,
  sessionClosing,
  updateStarted,
  sessionEnded,
  accountRefreshed,
  storageFailed,
} = sessionSlice.actions;
