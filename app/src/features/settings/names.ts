import type { Role } from '@consign/domain/accounts/schemas';
import type { Language } from '@consign/domain/language/language';

export const roleNames: Record<Role, string> = {
  staff: 'Staff',
  owner: 'Owner',
};

/** Each in its own language, for someone who cannot read the other. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};
