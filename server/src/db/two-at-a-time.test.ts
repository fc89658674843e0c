import { setImmediate as aMoment } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { twoAtATime } from './two-at-a-time';

test('a shop’s writes start in order, two at a time, and hold up no other shop', async () => {
  const started = [];
  const endings = {};
  const write = (shopId, name) =>
    twoAtATime(shopId, () => {
      started.push(name);
      return new Promise((resolve, reject) => {
        endings[name] = { resolve, reject };
      });
    }).catch(() => 'failed');
  const results = ['a', 'b', 'c', 'd'].map(name => write('busy', name));
  results.push(write('quiet', 'e'));
  await aMoment();
  expect(started).toEqual(['a', 'b', 'e']);

  endings.a.reject(new Error('refused'));
  await aMoment();
  expect(started).toEqual(['a', 'b', 'e', 'c']);
  endings.b.resolve('b');
  await aMoment();
  for (const name of ['c', 'd', 'e']) endings[name].resolve(name);
  expect(await Promise.all(results)).toEqual(['failed', 'b', 'c', 'd', 'e']);
});
