import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/**
 * Microsoft's device-code and token endpoints as RFC 8628 and its documentation
 * describe them, plus `/introspect`, where an IMAP server checks a token.
 */
export async function startOAuthMock(address: string) {
  const state = { answer: 'authorization_pending', issued: 0 };

  function reply(path: string, form: URLSearchParams): object {
    if (path === '/introspect') {
      return {
        active: form.get('token') === `access-${state.issued}`,
        email: address,
      };
    }
    if (form.get('client_id') !== 'test-client')
      return { error: 'invalid_client' };
    if (path === '/oauth2/v2.0/devicecode') {
      return {
        device_code: 'device',
        user_code: 'ABCD-1234',
        verification_uri: `${url}/device`,
        expires_in: 900,
        interval: 0,
      };
    }
    const isKnown =
      form.get('grant_type') === 'refresh_token'
        ? form.get('refresh_token') === `refresh-${state.issued}`
        : form.get('device_code') === 'device';
    if (!isKnown) return { error: 'invalid_grant' };
    if (state.answer !== 'granted') return { error: state.answer };
    state.issued += 1;
    return {
      access_token: `access-${state.issued}`,
      refresh_token: `refresh-${state.issued}`,
    };
  }

  const server = createServer(async (request, response) => {
    const body = reply(
      request.url ?? '',
      new URLSearchParams(await text(request)),
    );
    response.writeHead('error' in body ? 400 : 200, {
      'content-type': 'application/json',
    });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    /** Set `answer` to `granted`, or to one of the protocol's errors. */
    state,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
