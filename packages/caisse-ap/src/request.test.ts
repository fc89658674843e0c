import { expect, test } from 'vitest';

import { DEBIT, debit } from '../test/frames';

import { fromLatin1 } from './fields';
import { encodeRequest } from './request';

test('a debit holds the six required fields and nothing else', () => {
  expect(fromLatin1(encodeRequest(debit))).toBe(DEBIT);
});

test('a refund of one cent keeps two digits, and CR LF is a switch', () => {
  const bytes = encodeRequest({
    action: 'refund',
    amount: 1,
    tillNumber: 12,
    lineEnding: true,
  });
  expect(fromLatin1(bytes)).toBe(
    'CZ0040300CJ012012345678901CA00212CB00201CD0011CE003978\r\n',
  );
});
