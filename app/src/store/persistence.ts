import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  type AppStore,
  type RootState,
  savedKeys,
  type ShopSlice,
  shopSlices,
  shopStateRestored,
} from './store';
import { upgradedSlices } from './upgrade-saved-state';

const keyOf = (shopId: string, slice: string) => `shop:${shopId}:${slice}`;

const savedPart = (state: RootState, slice: ShopSlice) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(state[slice]).filter(([key]) =>
        savedKeys[slice].includes(key),
      ),
    ),
  );

/** Restores a shop's saved state, then saves each change until it is stopped. */
export async function keepShopState(
  store: AppStore,
  shopId: string,
): Promise<() => void> {
  const saved = await AsyncStorage.getMany(
    shopSlices.map(slice => keyOf(shopId, slice)),
  );
  const parts = shopSlices.map(slice => [
    slice,
    JSON.parse(saved[keyOf(shopId, slice)] ?? '{}'),
  ]);
  const slices = Object.fromEntries(parts);
  for (const [slice, part] of Object.entries(upgradedSlices(slices))) {
    slices[slice] = part;
    await AsyncStorage.setItem(keyOf(shopId, slice), JSON.stringify(part));
  }
  store.dispatch(shopStateRestored(slices));

  let before = store.getState();
  const written = new Map(
    shopSlices.map(slice => [slice, savedPart(before, slice)]),
  );
  return store.subscribe(() => {
    const state = store.getState();
    for (const slice of shopSlices) {
      if (state[slice] === before[slice]) continue;
      const part = savedPart(state, slice);
      // At once, with no delay: a payment under way must outlive a crash.
      if (part !== written.get(slice)) {
        written.set(slice, part);
        AsyncStorage.setItem(keyOf(shopId, slice), part).catch(console.warn);
      }
    }
    before = state;
  });
}

/** Which card device stands at this till is no user's data, and outlives a sign-out. */
export const forgetShopState = (shopId: string): Promise<void> =>
  AsyncStorage.removeMany(
    shopSlices
      .filter(slice => slice !== 'cardDevices')
      .map(slice => keyOf(shopId, slice)),
  );
