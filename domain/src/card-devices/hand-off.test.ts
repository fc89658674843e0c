import { expect, test } from 'vitest';

import { handOffLink, handOffTemplate } from './hand-off';
import { readCallback, readCallbackLink } from './hand-off-answer';
import { pastedSetup, setupOf } from './setup-line';

const payment = {
  amount: 1905,
  paymentId: 'p-1',
  token: 't.k',
  server: 'https://till.example',
  till: 'tab',
};
const oneCallback = handOffTemplate.parse({
  link: 'payapp://pay?sum={amount}&cur={currency}&order={reference}&back={callback}',
  successField: 'state',
  successValue: 'ok',
  failureValues: 'failed, Refused',
  referenceField: 'tx',
});
const read = (template, query, kind = 'answer') =>
  readCallback(template, { kind, query });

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
    till: 'phone_app',
  });
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({
    c: '1905',
    y: 'consigntill://hand-off/t.k/success',
    n: 'consigntill://hand-off/t.k/failure',
  });
  expect(read(template, '', 'success').status).toBe('paid');
  expect(read(template, '', 'failure').status).toBe('declined');
  expect(read(template, 'status=OK&tx=T9', 'success').status).toBe('paid');
  expect(read(template, 'status=failed', 'failure').status).toBe('declined');
  expect(read(template, 'errorCode=0', 'success').status).toBe('paid');
  expect(read(template, 'error=card_declined', 'failure').status).toBe(
    'declined',
  );
  expect(read(template, 'status=pending', 'success').status).toBe('unknown');
  expect(read(template, 'error_code=bad_key', 'failure')).toMatchObject({
    status: 'unknown',
    words: 'bad_key',
  });
});

test.each([
  ['state=OK&tx=T9', 'paid', 'T9'],
  ['state=failed', 'declined', ''],
  ['state=refused', 'declined', ''],
  ['state=pending', 'unknown', ''],
  ['state=ok&state=failed', 'unknown', ''],
  ['tx=T9', 'unknown', 'T9'],
  ['state=', 'unknown', ''],
])('the callback %s is %s', (query, status, reference) => {
  expect(read(oneCallback, query)).toMatchObject({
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
  'intent://x#Intent;scheme=file;S.a={amount};S.b={callback};end',
  'payapp://pay?a={amount}&back={fixedCallback}',
  'payapp://pay?a={amount}&back={callback}&key={key}',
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

test.each([
  ['left empty', '', 'state=failed', 'declined'],
  ['left empty', '', 'state=error', 'unknown'],
  ['left empty', '', 'state=ok', 'unknown'],
  ['mistyped', 'okk', 'state=ok', 'unknown'],
  ['a star with no failure field', '*', 'state=pending', 'unknown'],
  ['also named a failure', 'failed', 'state=failed', 'unknown'],
])(
  'with the paid value %s (%j), %s is %s',
  (_, successValue, query, status) => {
    expect(read({ ...oneCallback, successValue }, query).status).toBe(status);
  },
);

test('with two addresses and a result field, both must agree', () => {
  const both = {
    ...oneCallback,
    link: 'a://?c={cents}&y={success}&n={failure}',
  };
  expect(read(both, 'state=ok', 'success').status).toBe('paid');
  expect(read(both, 'state=pending', 'success').status).toBe('unknown');
  expect(read(both, 'state=ok', 'failure').status).toBe('unknown');
  expect(read(both, 'state=failed', 'failure').status).toBe('declined');
  expect(read(both, 'state=not_ready', 'failure').status).toBe('unknown');
});

test.each([
  ['state=error&error_message=Bad+key&tx=T9', 'error · Bad key'],
  ['code=17&why=Clé%0Arefusée', 'code=17, why=Clé refusée'],
  ['state=no&message=Card+4111111111111111', 'no · Card ••••1111'],
  ['data={"cut', 'data={"cut'],
])('the words of %s are %j', (query, words) => {
  expect(read(oneCallback, query).words).toBe(words);
});

test('a link that names no payment is no callback', () => {
  expect(readCallbackLink('consigntill://result?state=ok')).toBeNull();
  expect(readCallbackLink('other://hand-off/t.k/answer?state=ok')).toBeNull();
});

test('a saved set-up is edited as the line and key that made it', () => {
  const ios = {
    ...oneCallback,
    link: `${oneCallback.link}&k={key}`,
    key: 'K1',
  };
  const { line, key } = setupOf({ ios });
  expect(line).not.toContain('K1');
  const mangled = `\`\`\`text\n${line.replaceAll('"', '”').replace(',', ',\n')}\n\`\`\``;
  expect(pastedSetup.parse({ line: mangled, key })).toEqual({ ios });
});

test.each([
  ['half a line', '{"ios":{"link":"a://', 'line'],
  ['a bare link', oneCallback.link, 'line'],
  [
    'no paid value',
    setupOf({ ios: { ...oneCallback, successValue: '' } }).line,
    'line',
  ],
  [
    'no key',
    setupOf({ ios: { ...oneCallback, link: 'a://{cents}{callback}{key}' } })
      .line,
    'key',
  ],
])('%s is refused at its field', (_, line, field) => {
  const { error } = pastedSetup.safeParse({ line, key: '' });
  expect(error.issues.map(issue => issue.path)).toEqual([[field]]);
});
