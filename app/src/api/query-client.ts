import { notifyManager, QueryClient } from '@tanstack/react-query';

import { createEvent } from './event';

// By default a result waits for a timer, and so often for one more frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once; queries run again when the server is back.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const SERVER_DATA = 'server';
export const LOCAL_DATA = 'local';

export const serverWritten = createEvent();

/** After a write: refreshes what is on screen, and the device's own copy. */
export function refreshServerData(): Promise<void> {
  serverWritten.emit();
  return queryClient.invalidateQueries({ queryKey: [SERVER_DATA] });
}
