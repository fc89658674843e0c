import { isSEPACountry } from 'ibantools';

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

function holderProblem(
  { name, iban }: AccountHolder,
  whose: string,
  where: string,
) {
  if (!iban) return `A SEPA file needs ${whose} IBAN. Add it ${where}.`;
  if (!isSEPACountry(iban.slice(0, 2))) {
    return `A SEPA file cannot be made: ${whose} IBAN is outside the SEPA area.`;
  }
  if (!/[a-z0-9]/i.test(sepaText(name, MAX_SEPA_NAME))) {
    return `A SEPA file needs ${whose} name in Latin letters. Change it ${where}.`;
  }
  return null;
}

/** Why no SEPA file can be made between these two, or null if one can. */
export const sepaProblem = (
  shop: AccountHolder,
  consignor: AccountHolder,
): string | null =>
  holderProblem(consignor, 'the consignor’s', 'on their record') ??
  holderProblem(shop, 'the shop’s', 'in Settings');
