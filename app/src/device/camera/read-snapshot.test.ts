import { barcodeMarks } from '@consign/documents/page/barcode';

import { toRgba } from './image-pixels';
import { readSnapshot } from './read-snapshot';

const SIDE = 400;

/** Dark bars on pale paper, as a BGRA frame. */
function frameOf(code: string, turned: boolean) {
  const bars = barcodeMarks(code, { x: 0, y: 0, width: 100, height: 1 });
  const isBar = (x: number) =>
    bars.some(bar => x >= bar.x && x < bar.x + bar.width);
  const bytes = new Uint8Array(SIDE * SIDE * 4).map((_, at) => {
    const [x, y] = [Math.floor(at / 4) % SIDE, Math.floor(at / 4 / SIDE)];
    const [along, across] = turned ? [y, x] : [x, y];
    return across > 150 && across < 250 && isBar((100 * along) / SIDE)
      ? 40
      : 210;
  });
  return toRgba({
    buffer: bytes.buffer,
    width: SIDE,
    height: SIDE,
    pixelFormat: 'BGRA',
  });
}

test.each([false, true])('a label is read (turned: %s)', turned => {
  expect(readSnapshot(frameOf('1000004217', turned))).toBe('1000004217');
});

test('a frame with no label gives nothing', () => {
  expect(
    readSnapshot({ width: 50, height: 50, data: new Uint8Array(10_000) }),
  ).toBeNull();
});

test('channels are put in order, and a row’s padding is skipped', () => {
  const { buffer } = Uint8Array.of(3, 2, 1, 255, 9, 9, 6, 5, 4, 255, 9, 9);
  const { data } = toRgba({ buffer, width: 1, height: 2, pixelFormat: 'BGRA' });
  expect([...data]).toEqual([1, 2, 3, 0, 4, 5, 6, 0]);
});
