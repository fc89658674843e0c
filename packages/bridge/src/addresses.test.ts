import { expect, test } from 'vitest';

import { readAddress, readServerUrl } from './addresses';

test('an address takes the usual port unless it names one', () => {
  expect(readAddress('192.168.1.50', 8888)).toEqual({
    host: '192.168.1.50',
    port: 8888,
  });
  expect(readAddress('[::1]:20002', 8888)).toEqual({
    host: '::1',
    port: 20_002,
  });
  for (const wrong of [
    '',
    '127.0.0.999',
    '192.168.1',
    '192.168.01.5',
    '[::g]',
    'a b',
    'host:0',
    'host:70000',
    'tcp://host:1',
  ]) {
    expect(() => readAddress(wrong, 8888)).toThrow('is not an address');
  }
});

test.each([
  ['https://till.example/app/settings', 'https://till.example'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
  ['http://localhost:8080/app', 'http://localhost:8080'],
])('the server %s is accepted', (typed, url) => {
  expect(readServerUrl(typed)).toBe(url);
});

test.each([
  'http://192.168.1.10:8080',
  'http://127.0.0.1.example',
  'http://localhost@till.example',
  'till.example',
])('the server %s is refused', typed => {
  expect(() => readServerUrl(typed)).toThrow('https://');
});
