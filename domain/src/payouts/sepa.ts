import { isSEPACountry } from 'ibantools';

import type { Reason } from '../language/reason';

import { payoutsReasons } from './reasons';

const spellings: Record<string, string> = {
  ß: 'ss',
  ẞ: 'SS',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ð: 'd',
  Ð: 'D',
  þ: 'th',
  // eslint-disable-next-line catalogue/bare-text -- a letter
  Þ: 'Th',
  ı: 'i',
  ħ: 'h',
  Ħ: 'H',
  '&': '+',
  '’': "'",
  '–': '-',
};

/** Text in the characters that every SEPA bank takes. It may come out empty. */
export const sepaText = (text: string, max: number): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z]/gi, letter => spellings[letter] ?? letter)
    .replace(/[^a-z0-9?:().,'+-]+/gi, ' ')
    .trim()
    .slice(0, max)
    .trim();

export const MAX_SEPA_NAME = 70;

export interface AccountHolder {
  name: string;
  /** Checked when it was saved. */
  iban?: string | null;
}

/** Beyond these, a transfer must carry an address and a BIC, which the file has not. */
const EEA = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  ),
);

function holderProblem(
  { name, iban }: AccountHolder,
  whose: 'shop' | 'consignor',
) {
  if (!iban) return payoutsReasons.noIban({ whose });
  const country = iban.slice(0, 2);
  if (!isSEPACountry(country)) return payoutsReasons.outsideSepa({ whose });
  if (!EEA.has(country)) return payoutsReasons.outsideEea({ whose });
  if (!/[a-z0-9]/i.test(sepaText(name, MAX_SEPA_NAME)))
    return payoutsReasons.notLatin({ whose });
  return null;
}

/** Why no SEPA file can be made between these two, or null if one can. */
export const sepaProblem = (
  shop: AccountHolder,
  consignor: AccountHolder,
): Reason | null =>
  holderProblem(consignor, 'consignor') ?? holderProblem(shop, 'shop');
