import type { Language } from '@consign/domain/language/language';
import { english, type Translator } from '@consign/domain/language/translator';

/** The screens' language. `InLanguage` draws them afresh when it changes. */
export const i18n: Translator = { ...english };

export async function loadTranslator(language: Language): Promise<Translator> {
  if (language === 'en') return english;
  const { translatorFor } =
    await import('@consign/domain/language/translators');
  return translatorFor(language);
}
