import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import {
  defaultSettings,
  type Shop,
  type User,
} from '@consign/domain/accounts/schemas';

import { KitProvider } from '@app/components/KitProvider/KitProvider';
import { sessionOpened } from '@app/features/session/slice';
import { createStore } from '@app/store/store';

const shopId = '00000000-0000-4000-8000-000000000001';

const sampleShop: Shop = {
  ...defaultSettings,
  id: shopId,
  name: 'Second Spring',
  practice: false,
  cardPaymentsActive: false,
  effectivePlan: 'free',
  createdAt: '2026-01-05T09:00:00.000Z',
};

const sampleUser: User = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'owner@example.com',
  name: '',
  role: 'owner',
  shopIds: [shopId],
  aiConsent: false,
};

/** Renders a part with the kit, a store and a sign-in, but no server or database. */
export async function renderPart(
  part: ReactElement,
  { shop, user }: { shop?: Partial<Shop>; user?: Partial<User> } = {},
) {
  const store = createStore();
  store.dispatch(
    sessionOpened({
      shop: { ...sampleShop, ...shop },
      user: { ...sampleUser, ...user },
    }),
  );
  const queries = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  await render(
    <Provider store={store}>
      <QueryClientProvider client={queries}>
        <KitProvider>{part}</KitProvider>
      </QueryClientProvider>
    </Provider>,
  );
  return { store };
}
