import type { Role } from '@consign/domain/accounts/schemas';
import type { Language } from '@consign/domain/language/language';

import { i18n } from '@app/language/i18n';

export const roleNames = (): Record<Role, string> => ({
  staff: i18n.t({ id: 'Staff (role)', message: 'Staff' }),
  owner: i18n.t({ id: 'Owner (role)', message: 'Owner' }),
});

/** Each in its own language, for someone who cannot read the other. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};
