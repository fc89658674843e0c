import { turnToUpright } from './orientation';

/** The head of a JPEG file whose only EXIF tag is its orientation. */
const tagged = (orientation: number) =>
  Uint8Array.from(
    Buffer.from(
      `ffd8ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000ffd9`,
      'hex',
    ),
  ).buffer;

test.each([
  [1, 0],
  [3, 180],
  [6, 90],
  [8, 270],
])('orientation %i is turned by %i degrees', (orientation, degrees) => {
  expect(turnToUpright(tagged(orientation))).toBe(degrees);
});

test('a file with no tags is left as it is', () => {
  expect(turnToUpright(new ArrayBuffer(16))).toBe(0);
});
