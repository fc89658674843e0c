import {
  combineReducers,
  configureStore,
  createAction,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import * as cardDevices from '@app/features/card-devices/slice';
import * as drawer from '@app/features/drawer/slice';
import * as find from '@app/features/find/slice';
import * as labels from '@app/features/labels/slice';
import * as payment from '@app/features/payment/slice';
import * as receipts from '@app/features/receipts/slice';
import { sessionSlice } from '@app/features/session/slice';
import * as sync from '@app/features/sync/slice';
import { cartLock } from '@app/features/till/cart-lock';
import * as till from '@app/features/till/slice';

/** These belong to the open shop, and start afresh in another. */
const shopReducers = {
  cardDevices: cardDevices.cardDevicesSlice.reducer,
  drawer: drawer.drawerSlice.reducer,
  find: find.findSlice.reducer,
  labels: labels.labelsSlice.reducer,
  payment: payment.paymentSlice.reducer,
  receipts: receipts.receiptsSlice.reducer,
  sync: sync.syncSlice.reducer,
  till: till.tillSlice.reducer,
};

export type ShopSlice = keyof typeof shopReducers;

/** The fields of each slice that the device keeps between launches. */
export const savedKeys: Record<ShopSlice, readonly string[]> = {
  cardDevices: cardDevices.savedKeys,
  drawer: drawer.savedKeys,
  find: find.savedKeys,
  labels: labels.savedKeys,
  payment: payment.savedKeys,
  receipts: receipts.savedKeys,
  sync: sync.savedKeys,
  till: till.savedKeys,
};

export const shopSlices = Object.keys(shopReducers) as ShopSlice[];

export const shopStateRestored =
  createAction<Partial<Record<ShopSlice, object>>>('shopStateRestored');

const combined = combineReducers({
  ...shopReducers,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof combined>;

const reducer: Reducer<RootState> = (state, action) => {
  if (!shopStateRestored.match(action)) return combined(state, action);
  const fresh = combined({ session: state?.session }, action);
  const restored = shopSlices.map(name => [
    name,
    { ...fresh[name], ...action.payload[name] },
  ]);
  return { ...fresh, ...Object.fromEntries(restored) };
};

export const createStore = () =>
  configureStore({ reducer, middleware: usual => usual().concat(cartLock) });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  undefined,
  UnknownAction
>;
