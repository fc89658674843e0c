import {
  type Language,
  languageAmong,
} from '@consign/domain/language/language';

export const deviceLanguage = (): Language =>
  languageAmong([new Intl.DateTimeFormat().resolvedOptions().locale]);

/** Tells screen readers which language to speak. A phone's follow the system. */
export function announceLanguage(_language: Language): void {}
