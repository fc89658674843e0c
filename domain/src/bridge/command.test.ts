import { expect, test } from 'vitest';

import { bridgeCommandLine } from './command';

test.each([
  ['https://till.example', 'https://till.example'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://192.168.1.10:8080', 'http://localhost:8080'],
  ['http://[fd00::10]:8080', 'http://localhost:8080'],
  ['http://localhost.example', 'http://localhost'],
])('a till on %s shows a command that the bridge accepts', (server, url) => {
  const terminal = { host: '192.168.1.50', port: 8888 };
  expect(bridgeCommandLine({ server, code: 'AB-CD', terminal })).toBe(
    `npm run bridge -- --server ${url} --code AB-CD --terminal 192.168.1.50:8888`,
  );
});
