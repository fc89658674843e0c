import {
  type Language,
  languageAmong,
} from '@consign/domain/language/language';

export const deviceLanguage = (): Language =>
  languageAmong(navigator.languages);

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}
