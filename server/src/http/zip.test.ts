import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { zipStream } from './zip';

async function* manyPages(count, then = () => {}) {
  for (let n = 0; n < count; n++) yield `Été ${n}\n`.repeat(1000);
  then();
}

test('a read that fails halfway breaks the download, so no short file passes for whole', async () => {
  const text = manyPages(100, () => {
    throw new Error('The database went away');
  });
  await expect(buffer(zipStream([{ name: 'a.csv', text }]))).rejects.toThrow(
    'went away',
  );
});

test('reading stops when the download is given up', async () => {
  let stopped = false;
  async function* endless() {
    try {
      yield* manyPages(Infinity);
    } finally {
      stopped = true;
    }
  }
  const zip = zipStream([{ name: 'a.csv', text: endless() }]);
  zip.once('data', () => zip.destroy());
  await expect.poll(() => stopped, { timeout: 60_000 }).toBe(true);
});
