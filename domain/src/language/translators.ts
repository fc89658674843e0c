import catalogue from './catalogue/fr.json' with { type: 'json' };
import type { Language } from './language';
import { createTranslator, english, type Translator } from './translator';

const translators = { en: english, fr: createTranslator('fr', catalogue) };

/** It brings the whole catalogue, so the app imports this file on demand. */
export const translatorFor = (language: Language): Translator =>
  translators[language];
