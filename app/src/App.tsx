import { type JSX, lazy } from 'react';
import { Provider } from 'react-redux';

import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from './api/query-client';
import { KitProvider } from './components/KitProvider/KitProvider';
import { SessionGate } from './features/session/components/SessionGate';
import { openShopsWith, store } from './features/session/session';
import { openShop } from './features/sync/open-shop';

// Apart, so that the sign-in page loads no navigator and no screen. It has no
// Suspense around it, whose fallback React would hold for 300 ms.
const ShopApp = lazy(() =>
  import('./ShopApp').then(file => ({ default: file.ShopApp })),
);

openShopsWith(openShop);

export function App(): JSX.Element {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <KitProvider>
          <SessionGate>
            <ShopApp />
          </SessionGate>
        </KitProvider>
      </QueryClientProvider>
    </Provider>
  );
}
