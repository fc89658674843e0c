import type { Language } from '@consign/domain/language/language';
import {
  createTranslator,
  english,
  type Translator,
} from '@consign/domain/language/translator';

/** The screens' language. `InLanguage` draws them afresh when it changes. */
export const i18n: Translator = { ...english };

export async function loadTranslator(
  language: Language,
  { signInOnly = false } = {},
): Promise<Translator> {
  if (language === 'en') return english;
  if (signInOnly) {
    const few = await import('@consign/domain/language/sign-in-catalogue');
    return createTranslator(language, few.signInCatalogue);
  }
  const { translatorFor } =
    await import('@consign/domain/language/translators');
  return translatorFor(language);
}
