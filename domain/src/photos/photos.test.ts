import fc from 'fast-check';
import { expect, test } from 'vitest';

import { recallAtFive, tunedOn } from '../../test/photo-recall';

import { describePhoto } from './describe';
import { closest, readDescriptors } from './photo-index';
import { descriptor, fitPhoto } from './schemas';

test('another crop, tilt, light and background still finds the piece', () => {
  expect(recallAtFive(60, 30, tunedOn, 7)).toBeGreaterThanOrEqual(0.9);
}, 60_000);

test('any picture gets a valid descriptor, even one blank pixel', () => {
  const side = fc.integer({ min: 1, max: 150 });
  const bytes = fc.uint8Array({ minLength: 1, maxLength: 50 });
  fc.assert(
    fc.property(side, side, bytes, (width, height, repeated) => {
      const data = new Uint8Array(width * height * 4).map(
        (_, at) => repeated[at % repeated.length],
      );
      descriptor.parse(describePhoto({ width, height, data }));
    }),
    { numRuns: 40, examples: [[1, 1, Uint8Array.of(0)]] },
  );
});

test('skipping hopeless photos early never changes the results', () => {
  const some = fc.stringMatching(/^[\w-]{64}$/);
  fc.assert(
    fc.property(
      fc.array(some, { minLength: 20, maxLength: 60 }),
      some,
      (stored, query) => {
        const values = readDescriptors(stored.join(''));
        const distances = count =>
          closest(values, query, count).map(match => match.distance);
        expect(distances(3)).toEqual(distances(stored.length).slice(0, 3));
      },
    ),
    { numRuns: 30 },
  );
});

test('photos are scaled down to their two sizes, never up', () => {
  expect(fitPhoto(4032, 3024, 'large')).toEqual({ width: 1440, height: 1080 });
  expect(fitPhoto(3024, 4032, 'small')).toEqual({ width: 128, height: 171 });
  expect(fitPhoto(10_000, 1000, 'small')).toEqual({ width: 256, height: 26 });
  expect(fitPhoto(100, 80, 'large')).toEqual({ width: 100, height: 80 });
});
