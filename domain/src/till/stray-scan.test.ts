import fc from 'fast-check';
import { expect, it } from 'vitest';

import { watchForStrayScans } from './stray-scan';

/** Types into a field that holds `text`, over `selected` characters from `cursor`, then Enter. */
function typeInto(text, keys, { gap = 8, cursor = text.length, selected = 0 }) {
  const watch = watchForStrayScans();
  const [head, tail] = [text.slice(0, cursor), text.slice(cursor + selected)];
  let shown = text;
  for (let count = 1; count <= keys.length; count++) {
    const next = head + keys.slice(0, count) + tail;
    watch.changed(shown, next, count * gap);
    shown = next;
  }
  return { watch, restored: watch.ended((keys.length + 1) * gap) };
}

it('gives back what the field held, wherever the scan went in', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[0-9]{0,4}$/),
      fc.stringMatching(/^[0-9]{8,16}$/),
      fc.nat(4),
      fc.nat(4),
      (text, code, cursor, selected) =>
        typeInto(text, code, { cursor, selected }).restored === text,
    ),
  );
});

it.each([`&ààààààààà&_`, 'OLD-00412'])('takes %s for a scan', code => {
  expect(typeInto('76.50', code, { cursor: 0, selected: 5 }).restored).toBe(
    '76.50',
  );
});

it('takes the second Enter of a scanner for its own, but not the cashier’s', () => {
  const { watch } = typeInto('', '100000000018', {});
  expect([watch.ended(110), watch.ended(900)]).toEqual(['', null]);
});

it.each([
  ['a quick amount', '1200,50', 8],
  ['quick words', 'Levi’s 501 jeans', 8],
  ['a password manager’s address', 'ines1984@example.com', 8],
  ['a long number typed by hand', '100000000018', 200],
])('leaves %s alone', (_, keys, gap) => {
  expect(typeInto('', keys, { gap }).restored).toBeNull();
});

it('leaves a pasted number alone', () => {
  const watch = watchForStrayScans();
  watch.changed('', '100000000018', 0);
  expect(watch.ended(1)).toBeNull();
});
