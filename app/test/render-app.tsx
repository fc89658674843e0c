import { act, render } from '@testing-library/react-native';

import { queryClient } from '@app/api/query-client';
import { App } from '@app/App';
import { adoptSignIn, setServer, signOut } from '@app/features/session/session';

import { type Account, createShop } from '../../e2e/support/api';
import { launchServer } from '../../e2e/support/server';

/**
 * The whole app, as a phone runs it, against the real server. Call it at the
 * top of a test file; each test ends signed out.
 */
export function appOnRealServer() {
  let server: Awaited<ReturnType<typeof launchServer>>;
  beforeAll(async () => {
    // A real server answers when it likes, so its updates cannot sit in act().
    const report = console.error;
    jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
      if (!String(message).includes('act(...)')) report(message, ...rest);
    });
    server = await launchServer();
  });
  afterEach(async () => {
    await act(signOut);
    queryClient.clear();
  });
  afterAll(() => server.stop());

  return {
    url: () => server.url,
    /** A fresh shop's owner, with the same calls as in the browser tests. */
    newShop: () => createShop(server.url),
    /** Signed in as `account`, or else on the sign-in page. */
    async start(account?: Account) {
      await render(<App />);
      if (!account) return;
      await act(async () => {
        await setServer(server.url);
        await adoptSignIn(account);
      });
    },
  };
}
