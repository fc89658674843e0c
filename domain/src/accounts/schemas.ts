import { z } from 'zod';

import {
  cents,
  id,
  ifNoValue,
  instant,
  optionalEmail,
  percent,
  requiredText,
  text,
} from '../api/fields';
import { language } from '../language/language';
import { plan } from '../plans/plans';
import { isTimeZone } from '../time/shop-time';

export const role = z.enum(['owner', 'staff']);
export type Role = z.infer<typeof role>;

export const vatScheme = z.enum(['margin', 'standard']);
export type VatScheme = z.infer<typeof vatScheme>;

export const newPassword = z.string().min(8).max(200);

/** What the owner sets. */
export const shopSettings = z.object({
  name: requiredText(100),
  address: text(300),
  phone: text(30),
  email: optionalEmail,
  /** The SIRET, in France. */
  registrationNumber: text(30),
  vatNumber: text(30),
  /** Printed at the foot of each receipt. */
  receiptFooter: text(300),
  plan,
  vatMode: vatScheme,
  vatRate: percent,
  language,
  timeZone: text(60).refine(
    isTimeZone,
    /* i18n */ 'Use a time zone such as Europe/Paris',
  ),
  payoutDelayDays: z
    .int(ifNoValue(/* i18n */ 'Enter a number of days'))
    .min(0)
    .max(365),
  /** The most that staff may take off a cart without the owner, in percent. */
  staffDiscountCeiling: percent,
  /** The most of a sale that staff may refund without the owner, other than to a credit note. */
  staffRefundLimit: cents,
});
export type ShopSettings = z.infer<typeof shopSettings>;

export const defaultSettings: Omit<ShopSettings, 'name'> = {
  address: '',
  phone: '',
  email: '',
  registrationNumber: '',
  vatNumber: '',
  receiptFooter: '',
  plan: 'free',
  vatMode: 'margin',
  vatRate: 20,
  language: 'en',
  timeZone: 'Europe/Paris',
  payoutDelayDays: 14,
  staffDiscountCeiling: 20,
  staffRefundLimit: 10_000,
};

export const shop = shopSettings.extend({
  id,
  practice: z.boolean(),
  cardPaymentsActive: z.boolean(),
  /** The plan whose limits apply. */
  effectivePlan: plan,
  createdAt: instant,
  /** Given to the owner only, and never synced to a device. */
  iban: z.string().nullable().optional(),
});
export type Shop = z.infer<typeof shop>;

export const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  /** In the shop that the token belongs to. */
  role,
  shopIds: z.array(id),
  aiConsent: z.boolean(),
  /** Of the screens. Null follows the device. */
  language: language.nullable(),
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), shop, user });
export type SignedIn = z.infer<typeof signedIn>;

/** How a user is named on screens and documents. */
export const userLabel = (person: Pick<User, 'name' | 'email'>): string =>
  person.name || (person.email.split('@')[0] ?? '');
