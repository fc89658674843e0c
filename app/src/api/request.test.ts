import { once } from 'node:events';
import { createServer } from 'node:http';

import { sendRequest } from './request';

const answers = {
  '/refused': [409, '{"error":{"code":"item_unavailable","message":"Sold."}}'],
  '/proxy': [502, '<h1>Bad gateway</h1>'],
  '/portal': [200, '<h1>Sign in to the Wi-Fi</h1>'],
};
const server = createServer((request, response) => {
  const [status, body] = answers[request.url] ?? [];
  if (status) response.writeHead(status).end(body);
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());

const get = (url: string, options?) =>
  sendRequest(
    { server: `http://127.0.0.1:${server.address().port}`, token: null },
    { method: 'GET', url },
    options,
  );

test('our server’s refusal keeps its code and words', () =>
  expect(get('/refused')).rejects.toMatchObject({
    status: 409,
    code: 'item_unavailable',
    message: 'Sold.',
  }));

test.each(['/proxy', '/portal'])('an answer from %s counts as no answer', url =>
  expect(get(url)).rejects.toMatchObject({
    name: 'Unreachable',
    timedOut: false,
  }),
);

test('a silent server times out', () =>
  expect(get('/silent', { timeoutMs: 20 })).rejects.toMatchObject({
    name: 'Unreachable',
    timedOut: true,
  }));
