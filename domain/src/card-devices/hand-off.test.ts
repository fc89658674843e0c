import { expect, test } from 'vitest';

import { handOffLink, handOffTemplate, readCallback } from './hand-off';

const payment = {
  amount: 1905,
  paymentId: 'p-1',
  token: 't.k',
  callbackBase: 'https://till.example',
};
const oneCallback = handOffTemplate.parse({
  link: 'payapp://pay?sum={amount}&cur={currency}&order={reference}&back={callback}',
  successField: 'state',
  successValue: 'ok',
  referenceField: 'tx',
});
const fields = (query: string) => new Map(new URLSearchParams(query));

test('a link gets a decimal amount, our reference and one callback', () => {
  expect(
    Object.fromEntries(new URL(handOffLink(oneCallback, payment)).searchParams),
  ).toEqual({
    sum: '19.05',
    cur: 'EUR',
    order: 'p-1',
    back: 'https://till.example/hand-off/t.k/answer',
  });
});

test('or cents and two callbacks, into the phone app', () => {
  const template = handOffTemplate.parse({
    link: 'https://pay.example/?c={cents}&y={success}&n={failure}',
  });
  const link = handOffLink(template, {
    ...payment,
    callbackBase: 'consigntill:/',
  });
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({
    c: '1905',
    y: 'consigntill://hand-off/t.k/success',
    n: 'consigntill://hand-off/t.k/failure',
  });
  expect(readCallback(template, 'success', fields('')).status).toBe('paid');
  expect(readCallback(template, 'failure', fields('')).status).toBe('declined');
});

test.each([
  ['state=OK&tx=T9', 'paid', 'T9'],
  ['state=failed', 'declined', ''],
  ['tx=T9', 'unknown', 'T9'],
  ['state=', 'unknown', ''],
])('the callback %s is %s', (query, status, reference) => {
  expect(readCallback(oneCallback, 'answer', fields(query))).toEqual({
    status,
    reference,
  });
});

test.each([
  'javascript:alert({amount}{callback})',
  ' JaVaScRiPt:{amount}{callback}',
  'java\tscript:{amount}{callback}',
  '\u0001javascript:{amount}{callback}',
  'data:text/html,{amount}{callback}',
  'file:///{amount}{callback}',
  'http://pay.example/{amount}{callback}',
  '{callback}?a={amount}',
  '//pay.example/{amount}{callback}',
  'payapp://pay?back={callback}',
  'payapp://pay?a={amount}&ok={success}',
  'payapp://pay?a={amount}&b={callback}&c={constructor}',
])('the link %j is refused', link => {
  expect(handOffTemplate.safeParse({ ...oneCallback, link }).success).toBe(
    false,
  );
});

test('one callback needs a success field', () => {
  expect(handOffTemplate.safeParse({ link: oneCallback.link }).success).toBe(
    false,
  );
});
