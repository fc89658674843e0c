import { getOpenDrawerId } from '@consign/domain/drawer/routes';
import { correctablePayments } from '@consign/domain/sales/corrections';
import type { Payment, Sale } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';

/** The payments that can still be put right; undefined until that is known. */
export function useCorrectable(sale: Sale): Payment[] | undefined {
  const { data } = useApi(getOpenDrawerId);
  return data && correctablePayments(sale, data.drawerId);
}
