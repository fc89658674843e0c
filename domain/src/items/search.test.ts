import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { searchReadings } from '../text/search-terms';

import { codeForms } from './code-forms';
import { itemWords } from './search';
import { makeSku } from './sku';

function finds(typed: string, title: string, brand = '') {
  const words = itemWords({ title, brand, size: '' });
  return searchReadings(typed).some(terms =>
    terms.every(({ start, others }) =>
      words.some(word => word.startsWith(start) || others.includes(word)),
    ),
  );
}

describe('searching', () => {
  test.each([
    [
      'Boucles d’oreilles',
      ['oreilles', "d'oreille", 'doreilles', 'boucle d oreille', "boucles d'"],
    ],
    ['Jean', ['jeans', 'JEAN']],
    [
      'T-shirt rayé',
      ['tshirt', 't shirt', 't-shirts', 'tee-shirt raye', 'shirt'],
    ],
    ['Tshirt blanc', ['t-shirt', 't shirt blanc']],
    ['Tee shirt', ['tshirt', 'tee']],
    ['Sweatshirt', ['sweat shirt', 'sweat-shirt']],
    ['Black dress', ['dresses', 'dress black']],
    ['Manteau', ['manteaux']],
    ['Silk scarf', ['scarves']],
    ['Sac à main', ['sacs a main']],
  ])('finds the title %s', (title, searches) => {
    expect(searches.filter(typed => !finds(typed, title))).toEqual([]);
  });

  test.each([
    ['H&M', ['hm', 'h&m', 'h & m', 'h et m']],
    ['H & M', ['hm', 'h&m']],
    ['A.P.C.', ['apc', 'a.p.c']],
    ['APC', ['a.p.c.']],
    ['Levi’s', ['levis', "levi's", 'levi']],
    [
      'Zadig & Voltaire',
      ['zadig et voltaire', 'zadig&voltaire', 'zadig and v'],
    ],
    ['Ba&sh', ['bash']],
    ['Ralph Lauren', ['ralphlauren']],
    ['L’Occitane', ['occitane', 'loccitane']],
  ])('finds the brand %s', (brand, searches) => {
    expect(searches.filter(typed => !finds(typed, 'Pull', brand))).toEqual([]);
  });

  test('a plural is no shorter start', () => {
    expect(finds('vans', 'Sac', 'Vanessa Bruno')).toBe(false);
    expect(finds('jeans', 'Robe Jeanne')).toBe(false);
  });

  test('any title is found by itself', () => {
    const title = fc.string({ unit: fc.constantFrom(..."adlstéÉ1 -'’&.") });
    fc.assert(
      fc.property(title, text => {
        fc.pre(/[\p{L}\d]/u.test(text));
        expect(finds(text, text)).toBe(true);
      }),
    );
  });
});

describe('the forms of a code', () => {
  test.each([
    [
      '036000291452',
      [
        '0036000291452',
        '00036000291452',
        ']E00036000291452',
        '0100036000291452',
        '010003600029145210LOT7',
        'https://example.com/01/00036000291452',
        '\x02036000291452\x03',
      ],
    ],
    ['0036000291452', ['036000291452']],
    ['36000291452', ['036000291452']],
    ['042100005264', ['04252614']],
    ['04252614', ['042100005264', '0042100005264']],
    ['96385074', ['0000096385074']],
    ['9782070360024', ['978207036002451200', '9782070360024 12']],
    ['AB-1042', ['ab-1042', '*AB-1042*', ']A0AB-1042']],
    ['Ab-1042', ['aB-1042']],
    ['40156', ['A40156B']],
  ])('%s is found', (stored, scans) => {
    expect(scans.filter(scan => !codeForms(scan).includes(stored))).toEqual([]);
  });

  test('zeros count in a code that is no product number', () => {
    expect(codeForms('00123')).toEqual(['00123']);
  });

  test('one of our labels never stands for another', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: 9999 }),
        fc.nat(9_999_999),
        (device, counter) => {
          const sku = makeSku(device, counter);
          const alike = codeForms(sku).filter(form =>
            /^[1-9]\d{11}$/.test(form),
          );
          expect(alike).toEqual([sku]);
        },
      ),
    );
  });
});
