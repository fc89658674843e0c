import { z } from 'zod';

import { shopSettings } from '../accounts/schemas';
import { id } from '../api/fields';

/** What a receipt says of its shop. A copy keeps it as it was at the sale. */
export const shopIdentity = shopSettings.pick({
  name: true,
  address: true,
  phone: true,
  email: true,
  registrationNumber: true,
  vatNumber: true,
  receiptFooter: true,
});
export type ShopIdentity = z.infer<typeof shopIdentity>;

/** Whether the customer has had this receipt. A print dialog never says if it was cancelled. */
export const handedOver = z.enum(['no', 'unsure', 'yes']);
export type HandedOver = z.infer<typeof handedOver>;

/** With neither, the sale's own receipt. */
export const receiptSubject = z.object({
  /** A refund's or a return's id. */
  refundId: id.optional(),
  /** A gift card that the sale sold. */
  voucherId: id.optional(),
});
export type ReceiptSubject = z.infer<typeof receiptSubject>;
