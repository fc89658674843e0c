import { z } from 'zod';

import {
  id,
  ifNoValue,
  instant,
  MAX_CENTS,
  optionalEmail,
  percent,
  requiredText,
  text,
} from '../api/fields';
import { balance, ledgerKind } from '../ledger/schemas';
import { mailState } from '../mail/schemas';
import { seller } from '../police-register/schemas';

/** The address and identity document, which the police register asks for. */
const identity = {
  address: seller.shape.address.unwrap(),
  documentType: seller.shape.documentType.unwrap(),
  documentNumber: seller.shape.documentNumber.unwrap(),
  documentDate: seller.shape.documentDate.unwrap(),
  documentIssuer: seller.shape.documentIssuer.unwrap(),
  capacity: seller.shape.capacity,
  company: seller.shape.company,
  companyAddress: seller.shape.companyAddress,
};

/** What a user can edit, the IBAN aside. */
export const consignorFields = z.object({
  name: requiredText(120),
  email: optionalEmail,
  phone: text(30),
  /** The shop's share of the price. */
  commissionPct: percent,
  ...identity,
});
export type ConsignorFields = z.infer<typeof consignorFields>;

export const blankContact: Omit<ConsignorFields, 'name' | 'commissionPct'> = {
  email: '',
  phone: '',
  address: '',
  documentType: '',
  documentNumber: '',
  documentDate: '',
  documentIssuer: '',
  capacity: '',
  company: '',
  companyAddress: '',
};

/** Printed on labels. It is text, since a shop may bring numbers such as D-012 with it. */
export const consignorNumber = requiredText(20);

/** A consignor as devices hold it: no IBAN and no balance. */
export const consignor = consignorFields.extend({
  id,
  number: consignorNumber,
  contractSignedAt: instant.nullable(),
  createdAt: instant,
});
export type Consignor = z.infer<typeof consignor>;

export const consignorSummary = balance.extend({
  id,
  number: consignorNumber,
  name: z.string(),
});
export type ConsignorSummary = z.infer<typeof consignorSummary>;

export const consignorRecord = consignor.extend({
  ...balance.shape,
  /** Given to the owner only. */
  iban: z.string().nullable().optional(),
  /** An SVG picture, as a `data:` address. */
  contractSignature: z.string().nullable(),
  /** The commission in the signed contract, which may have changed since. */
  contractCommissionPct: z.number().nullable(),
  contractMail: mailState.nullable(),
});
export type ConsignorRecord = z.infer<typeof consignorRecord>;

/** A change to a balance that no sale made. It is due at once. */
export const adjustment = z
  .object({
    id,
    kind: ledgerKind.extract(['opening', 'adjustment']).default('adjustment'),
    /** Negative for what the consignor owes. */
    amount: z
      .int(ifNoValue(/* i18n */ 'Enter an amount'))
      .min(-MAX_CENTS)
      .max(MAX_CENTS)
      .refine(Boolean, /* i18n */ 'Enter an amount'),
    reason: text(200).default(''),
  })
  .refine(({ kind, reason }) => kind === 'opening' || reason !== '', {
    path: ['reason'],
    error: /* i18n */ 'Give a reason',
  });
export type Adjustment = z.infer<typeof adjustment>;
