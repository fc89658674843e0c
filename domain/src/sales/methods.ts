import { z } from 'zod';

import {
  type CardOption,
  cardOption,
  cardOptionNames,
} from '../card-devices/links';

/** The four buttons of the till. */
export const tillMethod = z.enum(['cash', ...cardOption.options]);
export type TillMethod = z.infer<typeof tillMethod>;

export const paymentMethod = z.enum([...tillMethod.options, 'credit_note']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export const isCard = (method: PaymentMethod): method is CardOption =>
  method !== 'cash' && method !== 'credit_note';

export const methodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  ...cardOptionNames,
  credit_note: 'Credit note',
};

export const methodAmount = z.object({
  method: paymentMethod,
  amount: z.int(),
});
export type MethodAmount = z.infer<typeof methodAmount>;

/** French law bars residents from paying any cash on a sale above this. */
export const CASH_LIMIT = 100_000;

export const needsResidencyCheck = (
  method: PaymentMethod,
  saleTotal: number,
): boolean => method === 'cash' && saleTotal > CASH_LIMIT;
