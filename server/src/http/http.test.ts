import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { ok, testServer } from '../../test/test-server';
import { tillOf } from '../../test/till';

const server = testServer();
const json = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '{"name":', 400, 'bad_input'],
  ['a wrong field', '{"vatRate":"high"}', 400, 'bad_input'],
  ['a NUL', '{"name":"a\\u0000"}', 400, 'bad_input'],
  [
    'deep nesting',
    `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    400,
    'bad_input',
  ],
  [
    'a large body',
    JSON.stringify({ name: 'x'.repeat(300_000) }),
    413,
    'too_large',
  ],
])('%s gets the one error shape', async (_, payload, status, code) => {
  const owner = await server.newShop();
  const reply = await owner.send('PATCH', '/shop', payload, json);
  expect(reply).toMatchObject({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
});

test('so do unknown and malformed addresses', async () => {
  expect((await server.as().get('/nowhere')).body.error.code).toBe('not_found');
  expect((await server.as().get('/%E0%A4')).body.error.code).toBe('bad_input');
});

test('replies carry security headers and are not cached', async () => {
  const { headers } = await server.as().get('/health');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await ok(server.as().get('/openapi.json'));
  for (const { path, method, summary } of server.routes) {
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
    ).toBe(summary);
  }
});

test('a long reply is compressed for a client that can read it', async () => {
  const owner = await server.newShop();
  await tillOf(owner).stock(
    ...Array(50).fill({ salePrice: 100, title: 'Coat '.repeat(20) }),
  );
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'accept-encoding': 'gzip, br',
  };
  const { rawPayload } = await server.app.inject({
    url: '/items',
    headers,
  });
  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(
    await ok(owner.get('/items')),
  );
});
