import { expect, test } from 'vitest';

import { maskCardNumbers } from './card-numbers';

test.each([
  ['4111111111111111', '••••1111'],
  ['card 5555 5555 5555 4444, thanks', 'card ••••4444, thanks'],
  ['3782-822463-10005', '••••0005'],
  ['PAN4111111111111111_x', 'PAN••••1111_x'],
])('%s is masked', (text, masked) => {
  expect(maskCardNumbers(text)).toBe(masked);
});

test.each(['A41207', '000123', '4111111111111112', '8815329842815468'])(
  'the reference %s is kept',
  reference => {
    expect(maskCardNumbers(reference)).toBe(reference);
  },
);
