import { z } from 'zod';

import {
  id,
  instant,
  optionalEmail,
  percent,
  requiredText,
  text,
} from '../api/fields';
import { balance } from '../ledger/schemas';
import { mailState } from '../mail/schemas';
import { seller } from '../police-register/schemas';

/** The address and identity document, which the police register asks for. */
const identity = {
  address: seller.shape.address.unwrap(),
  documentType: seller.shape.documentType.unwrap(),
  documentNumber: seller.shape.documentNumber.unwrap(),
  documentDate: seller.shape.documentDate.unwrap(),
  documentIssuer: seller.shape.documentIssuer.unwrap(),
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
};

/** A consignor as devices hold it: no IBAN and no balance. */
export const consignor = consignorFields.extend({
  id,
  contractSignedAt: instant.nullable(),
  createdAt: instant,
});
export type Consignor = z.infer<typeof consignor>;

export const consignorSummary = balance.extend({ id, name: z.string() });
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
