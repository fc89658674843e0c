import type { JSX } from 'react';
import { Provider } from 'react-redux';

import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from './api/query-client';
import { KitProvider } from './components/KitProvider/KitProvider';
import { SessionGate } from './features/session/components/SessionGate';
import { store } from './features/session/session';

export function App(): JSX.Element {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <KitProvider>
          <SessionGate />
        </KitProvider>
      </QueryClientProvider>
    </Provider>
  );
}
