import { expect, test } from 'vitest';

import { conflict, refusalFrom } from '../api/refusal';

import { languageAmong } from './language';
import { defineReasons, explain } from './reason';
import { createTranslator, english } from './translator';
import { translatorFor } from './translators';

const french = translatorFor('fr');

test('takes the first language of a device that we speak', () => {
  expect(languageAmong(['de-CH', 'fr-CH', 'en'])).toBe('fr');
  expect(languageAmong(['en-GB', 'fr'])).toBe('en');
  expect(languageAmong(['ja'])).toBe('en');
});

test('writes amounts, numbers and dates as each language does', () => {
  const figures = i18n =>
    [
      i18n.money(123450),
      i18n.money(-5),
      i18n.number(3000),
      i18n.percent(5.5),
      i18n.month('2027-02'),
      i18n.instant('2027-01-31T23:30:00.000Z', 'Europe/Paris'),
      i18n.nearDay('2027-01-05', '2027-01-06'),
    ].join('|');
  expect(figures(english)).toBe(
    '€1,234.50|−€0.05|3,000|5.5%|February 2027|1 Feb 2027, 00:30|Yesterday',
  );
  expect(figures(french).replaceAll('\u00a0', '_')).toBe(
    '1_234,50_€|−0,05_€|3_000|5,5_%|février 2027|1er févr. 2027, 00:30|Hier',
  );
});

test('counts nothing as plural in English and singular in French', () => {
  const message = '{count, plural, one {# hat} other {# hats}}';
  const translator = createTranslator('fr', {
    [message]: '{count, plural, one {# chapeau} other {# chapeaux}}',
  });
  expect(english.t(message, { count: 0 })).toBe('0 hats');
  expect(translator.t(message, { count: 0 })).toBe('0 chapeau');
});

test('leaves a user’s text as it was typed', () => {
  const title = "C:\\x41 \\u001b {a} '#' $&";
  expect(english.t('Sold: {title}', { title })).toBe(`Sold: ${title}`);
});

test('a refusal travels with its reason, and an unknown one keeps its English', () => {
  const reasons = defineReasons('test', {
    short: (words, { cents }) => words.money(cents),
  });
  const { code, message, reason } = conflict('x', reasons.short({ cents: 50 }));
  expect(message).toBe('€0.50');
  const known = refusalFrom(409, { error: { code, message, reason } });
  expect(explain(french, known.reason)).toBe('0,50\u00a0€');
  const newer = refusalFrom(409, {
    error: { code, message, reason: { code: 'later.one' } },
  });
  expect(explain(french, newer.reason)).toBe('€0.50');
});
