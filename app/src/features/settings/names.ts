import type { Role, VatScheme } from '@consign/domain/accounts/schemas';

export const roleNames: Record<Role, string> = {
  staff: 'Staff',
  owner: 'Owner',
};

export const vatModeNames: Record<VatScheme, string> = {
  margin: 'On the margin',
  standard: 'Standard',
};
