import type { PaymentMethod } from '@consign/domain/sales/methods';

import type { IconName } from './icons';

export function methodIcon(method: PaymentMethod): IconName {
  if (method === 'consignor_balance') return 'consignor';
  return method === 'credit_note' ? 'creditNote' : method;
}
