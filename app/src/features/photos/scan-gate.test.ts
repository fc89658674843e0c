import { createScanGate } from './scan-gate';

test('a label held in view counts once, and again after it has left', () => {
  const isNew = createScanGate();
  const seen = [0, 1000, 2000, 3000, 6000].map(at => isNew('1001', at));
  expect(seen).toEqual([true, false, false, false, true]);
  expect([isNew('1002', 6100), isNew('1001', 6200)]).toEqual([true, false]);
});
