import type { Role } from '@consign/domain/accounts/schemas';
import type { Language } from '@consign/domain/money/format';

export const roleNames: Record<Role, string> = {
  staff: 'Staff',
  owner: 'Owner',
};

export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'French',
};
