import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRefusal } from '../api/refusal';
import { explain } from '../language/reason';
import { english } from '../language/translator';
import { iban, optionalIban } from '../money/iban';

import { planPayout, totalOf } from './rules';
import { sepaProblem, sepaText } from './sepa';

test('a payout is above 0, and is the chosen entries with every negative one', () => {
  const ledgers = fc.array(
    fc.record({
      amount: fc.integer({ min: -5000, max: 9000 }),
      chosen: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(ledgers, drawn => {
      const due = drawn.map((entry, i) => ({ ...entry, id: String(i) }));
      const entryIds = due.filter(entry => entry.chosen).map(entry => entry.id);
      const most = totalOf(
        due.filter(entry => entry.chosen || entry.amount < 0),
      );
      try {
        const taken = planPayout(due, { entryIds });
        expect(totalOf(taken)).toBeGreaterThan(0);
        const left = due.filter(entry => !taken.includes(entry));
        expect(left.every(entry => entry.amount >= 0 && !entry.chosen)).toBe(
          true,
        );
        expect(totalOf(taken)).toBe(most);
      } catch (error) {
        if (!isRefusal(error, 'nothing_due')) throw error;
        expect(most).toBeLessThanOrEqual(0);
      }
    }),
  );
});

test.each([
  ['Éloïse Müller-Groß', 'Eloise Muller-Gross'],
  ['Łucja Sørensen & Fils', 'Lucja Sorensen + Fils'],
  ['L’Œil <b>x</b> //', "L'OEil b x b"],
])('%s reaches the bank as %s', (typed, sent) => {
  expect(sepaText(typed, 70)).toBe(sent);
});

test('any name fits the SEPA character set and length', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), name => {
      expect(sepaText(name, 70)).toMatch(/^[a-zA-Z0-9?:().,'+ -]{0,70}$/);
    }),
  );
});

test('a SEPA file needs two accounts in the SEPA area, under names that a bank can read', () => {
  const good = { name: 'Ana', iban: 'DE89370400440532013000' };
  expect(sepaProblem(good, good)).toBeNull();
  const why = (shop, consignor) =>
    explain(english, sepaProblem(shop, consignor));
  expect(why({ name: 'Shop' }, good)).toMatch(/the shop’s IBAN/);
  expect(why(good, { ...good, iban: 'BR1800360305000010009795493C1' })).toMatch(
    /outside the SEPA/,
  );
  expect(why(good, { ...good, name: '王芳' })).toMatch(/Latin letters/);
  for (const iban of [
    'CH9300762011623852957',
    'GB29NWBK60161331926819',
    'MC5811222000010123456789030',
  ]) {
    expect(why(good, { ...good, iban })).toMatch(
      /consignor’s account is outside the EEA/,
    );
    expect(why({ ...good, iban }, good)).toMatch(
      /shop’s account is outside the EEA/,
    );
  }
  expect(sepaProblem(good, { ...good, iban: 'NO9386011117947' })).toBeNull();
});

test('an IBAN is read as people paste it, and one wrong digit is caught', () => {
  expect(iban.parse(' IBAN: de89\u00a03704 0044-0532 0130 00\u202c')).toBe(
    'DE89370400440532013000',
  );
  expect(iban.safeParse('DE89370400440532013001').success).toBe(false);
  expect(iban.safeParse('').success).toBe(false);
  expect(optionalIban.parse(' ')).toBe('');
});
