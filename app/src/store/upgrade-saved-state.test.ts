import AsyncStorage from '@react-native-async-storage/async-storage';

import { saleToFinish } from '@consign/card-methods/checkout/state';
import { dueOf } from '@consign/domain/till/cart';

import { keepShopState } from './persistence';
import { createStore } from './store';

const cart = {
  pieces: [{ item: { id: 'coat', salePrice: 5000 }, listPrice: 5000 }],
  discount: { percent: 10 },
  approvalId: null,
  customer: null,
  creditNotes: [{ code: '02', balance: 500 }],
};

test('the carts and the payment under way that 0.1 saved open whole, and again after that', async () => {
  const parked = [{ id: 'p', name: 'Inès', cart }];
  const saved = {
    cart,
    parked,
    method: 'reader',
    part: 1000,
    saleId: 'sale',
    paying: true,
  };
  await AsyncStorage.setItem('shop:s:till', JSON.stringify(saved));

  for (const store of [createStore(), createStore()]) {
    (await keepShopState(store, 's'))();
    const { till, payment } = store.getState();
    expect(
      [till.cart, ...till.parked.map(each => each.cart)].map(dueOf),
    ).toEqual([4000, 4000]);
    expect([till.choice.part, payment.method, saleToFinish(payment)]).toEqual([
      1000,
      'reader',
      'sale',
    ]);
  }
});
