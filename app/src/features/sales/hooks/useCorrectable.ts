import { getOpenDrawerId } from '@consign/domain/drawer/routes';
import {
  correctablePayments,
  paymentsOnTrust,
} from '@consign/domain/sales/corrections';
import type { Payment, Sale } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';

export interface Correctable {
  /** Their method can be changed, or their sale voided. */
  taps: Payment[];
  /** It is too late for that, but their money may never have come. */
  onTrust: Payment[];
}

/** What can still be put right on a sale; undefined until that is known. */
export function useCorrectable(sale: Sale): Correctable | undefined {
  const { data } = useApi(getOpenDrawerId);
  if (!data) return undefined;
  const taps = correctablePayments(sale, data.drawerId);
  const onTrust = paymentsOnTrust(sale).filter(each => !taps.includes(each));
  return { taps, onTrust };
}
