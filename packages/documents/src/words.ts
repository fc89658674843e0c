import type { Language } from '@consign/domain/money/format';

const en = {
  size: 'Size',
  practice: 'PRACTICE',
  practiceNotice: 'PRACTICE SHOP - NOT VALID',
  registrationNumber: 'SIRET',
  vatNumber: 'VAT no.',
  page: 'Page',
};

const fr: typeof en = {
  size: 'Taille',
  practice: 'ESSAI',
  practiceNotice: 'BOUTIQUE D’ESSAI - SANS VALEUR',
  registrationNumber: 'SIRET',
  vatNumber: 'N° TVA',
  page: 'Page',
};

/** The words that several documents share. */
export const wordsIn = (language: Language): typeof en =>
  language === 'fr' ? fr : en;
