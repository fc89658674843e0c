import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { deviceAnswer } from '@consign/domain/card-devices/answer';

import {
  ACKNOWLEDGEMENT,
  APPROVED,
  DEBIT,
  RED_KEY,
  REFUSED,
} from '../test/frames';

import { readAnswer } from './answer';
import { fromLatin1, readFields, writeFields } from './fields';

const read = (text: string) => readAnswer(text, 'debit');

test('an approval gives the amount taken and the card’s details', () => {
  expect(read(APPROVED)).toEqual({
    status: 'paid',
    amount: 2500,
    card: { authorisation: 'A41207', entry: 'chip' },
  });
});

test('a refusal is declined although it has an authorisation number', () => {
  expect(read(REFUSED)).toMatchObject({ status: 'declined' });
});

test.each([
  ['05', 'declined', undefined],
  ['0412', 'declined', undefined],
  ...['06', '07', '08', '11'].map(code => [code, 'cancelled', 'stopped']),
  ...['09', '10', '12', '13'].map(code => [code, 'cancelled', 'set_up']),
  ...['00', '01', '02', '03', '14', ''].map(code => [
    code,
    'unknown',
    'unclear',
  ]),
])('not done, for reason "%s", is %s', (code = '', status, reason) => {
  const answer = read(RED_KEY.replace('AF00206', writeFields([['AF', code]])));
  expect([answer.status, answer.reason]).toEqual([status, reason]);
});

test.each([
  ['leading zeros', APPROVED.replace('CB0042500', 'CB00800002500'), 2500],
  ['a lower amount', APPROVED.replace('CB0042500', 'CB0041000'), 1000],
  ['reason 01', `${APPROVED}AF00201`, 2500],
  ['an acknowledgement first', ACKNOWLEDGEMENT + APPROVED, 2500],
  ['a line break after it', `${APPROVED}\r\n`, 2500],
  [
    'a slip that looks like fields',
    `${APPROVED}AK019Reçu\r\nAE00201CZ004\n`,
    2500,
  ],
])('an approval with %s is paid', (_, text, amount) => {
  expect(read(text)).toMatchObject({ status: 'paid', amount });
});

test.each([
  ['our own request, echoed', DEBIT],
  ['only an acknowledgement', ACKNOWLEDGEMENT],
  ['done, with a refusal’s reason', `${APPROVED}AF00204`],
  ['done, and also not done', `${APPROVED}AE00201`],
  ['two results', REFUSED + APPROVED],
  ['a refund, when we asked for a debit', APPROVED.replace('CD0010', 'CD0011')],
  ['another currency', APPROVED.replace('CE003978', 'CE003840')],
  ['an amount of 0', APPROVED.replace('CB0042500', 'CB00200')],
  ['no amount', APPROVED.replace('CB0042500', '')],
  ['an amount that is not digits', APPROVED.replace('CB0042500', 'CB00425e2')],
  ['no CZ first', APPROVED.slice(9)],
  ['a field cut short', `${APPROVED}AF002`],
  ['rubbish after it', `${APPROVED}?!`],
])('%s is unknown', (_, text) => {
  expect(read(text).status).toBe('unknown');
});

test('of a card’s number only four digits are kept, wherever it is put', () => {
  const number = '4970101234567890';
  const answer = read(
    APPROVED +
      writeFields([
        ['AA', number],
        ['AB', '3012'],
        ['AC', number],
        ['CG', number],
      ]),
  );
  expect(answer.card).toEqual({ entry: 'chip', lastFour: '7890' });
});

describe('fuzzing', () => {
  const runs = { numRuns: 3000 };
  const bytes = fc.uint8Array({ maxLength: 200 }).map(fromLatin1);
  const damaged = fc
    .tuple(
      fc.constantFrom(APPROVED, REFUSED, RED_KEY, ACKNOWLEDGEMENT + APPROVED),
      fc.nat(110),
      fc.nat(12),
      fc.oneof(bytes, fc.stringMatching(/^(A[EF]|C[BDEZ])00[0-4]\d{0,4}$/)),
    )
    .map(
      ([text, at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
    );

  test('any text gives a well-formed answer, and paid needs its proof', () => {
    fc.assert(
      fc.property(fc.oneof(bytes, damaged), text => {
        const answer = deviceAnswer.parse(read(text));
        if (answer.status !== 'paid') return;
        for (const proof of ['AE00210', 'CD0010', 'CE003978']) {
          expect(text).toContain(proof);
        }
      }),
      runs,
    );
  });

  test('fields come back as written, and unknown tags change nothing', () => {
    const fields = fc.array(fc.tuple(fc.stringMatching(/^[K-Z][A-Z]$/), bytes));
    fc.assert(
      fc.property(fields, extra => {
        const text = writeFields(extra);
        expect(readFields(text)).toEqual({ fields: extra, rest: 'none' });
        expect(read(REFUSED + text)).toEqual(read(REFUSED));
      }),
    );
  });
});
