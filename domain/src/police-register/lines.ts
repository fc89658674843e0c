import { entryTime } from '../items/drafts';
import { itemFacts } from '../items/names';
import type { Item } from '../items/schemas';
import { english, type Translator } from '../language/translator';

import {
  type Correction,
  type PaidBy,
  type RegisterContent,
  type Seller,
  seller as sellerSchema,
  type StockEntry,
} from './schemas';

export const unknownSeller: Seller = sellerSchema.parse({});

const joined = (parts: (string | null | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

const givenOr = <T>(given: T | undefined, otherwise: T) =>
  given === undefined ? otherwise : given;

export const identityDocument = (seller: Seller): string =>
  joined(
    [
      joined([seller.documentType, seller.documentNumber], ' '),
      seller.documentDate,
      seller.documentIssuer,
    ],
    ', ',
  );

const sellerIdentity = (seller: Seller) =>
  joined(
    [
      seller.company,
      seller.companyAddress,
      seller.name,
      seller.capacity,
      seller.address,
      identityDocument(seller),
    ],
    ', ',
  );

/** A gift or a deposit has an estimated value in place of a price. */
export const isUnpaid = (paidBy: PaidBy | null): boolean =>
  paidBy === 'gift' || paidBy === 'deposit';

const valueIfUnpaid = (paidBy: PaidBy | null, value: number | null) =>
  paidBy === null || isUnpaid(paidBy) ? value : null;

/** The details that are known, of a seller or of a consignor's record. */
export const knownDetails = (from: Partial<Seller> = {}): Partial<Seller> =>
  Object.fromEntries(
    sellerSchema
      .keyof()
      .options.flatMap(name => (from[name] ? [[name, from[name]]] : [])),
  );

/** The line that a piece's entry writes, on a device and on the server. */
export function entryLine(
  item: Item,
  entry: StockEntry = {},
  /** The piece's consignor, who is the seller unless the entry names one. */
  consignor?: Partial<Seller>,
  i18n: Translator = english,
): RegisterContent {
  const seller = {
    ...unknownSeller,
    ...knownDetails(consignor),
    ...knownDetails(entry.seller),
  };
  const deposit = item.ownership === 'consigned';
  const paidBy = entry.paidBy ?? (deposit ? 'deposit' : null);
  return {
    id: item.id,
    itemId: item.id,
    sku: item.sku,
    description:
      entry.description ??
      joined([item.title, ...itemFacts(i18n, item), entry.marks], ', '),
    seller,
    sellerIdentity: sellerIdentity(seller),
    purchasePrice: givenOr(entry.purchasePrice, item.purchasePrice),
    paidBy,
    estimatedValue: valueIfUnpaid(
      paidBy,
      entry.estimatedValue ?? (deposit ? item.salePrice : null),
    ),
    correctsId: null,
    note: '',
    enteredAt: item.createdAt,
  };
}

export function correctionLine(
  corrected: RegisterContent,
  fix: Correction,
  now: string,
): RegisterContent {
  const seller = fix.seller ?? corrected.seller;
  const paidBy = givenOr(fix.paidBy, corrected.paidBy);
  return {
    id: fix.id,
    itemId: corrected.itemId,
    sku: corrected.sku,
    description: fix.description ?? corrected.description,
    seller,
    sellerIdentity: sellerIdentity(seller),
    purchasePrice: givenOr(fix.purchasePrice, corrected.purchasePrice),
    paidBy,
    estimatedValue: valueIfUnpaid(
      paidBy,
      givenOr(fix.estimatedValue, corrected.estimatedValue),
    ),
    correctsId: corrected.id,
    note: fix.note,
    enteredAt: entryTime(fix.enteredAt, now),
  };
}

/** Only a line that holds one of these has them in its hash. */
function laterDetails({ capacity, company, companyAddress }: Seller) {
  const details = [capacity ?? '', company ?? '', companyAddress ?? ''];
  return details.some(Boolean) ? details : [];
}

/** The text that a line's hash covers. Its form can never change. */
export const hashedText = (line: RegisterContent): string =>
  JSON.stringify([
    line.id,
    line.itemId,
    line.sku,
    line.description,
    line.seller.name,
    line.seller.address,
    line.seller.documentType,
    line.seller.documentNumber,
    line.seller.documentDate,
    line.seller.documentIssuer,
    line.sellerIdentity,
    line.purchasePrice,
    line.paidBy,
    line.estimatedValue,
    line.correctsId,
    line.note,
    line.enteredAt,
    ...laterDetails(line.seller),
  ]);

export type Detail =
  | 'seller'
  | 'capacity'
  | 'address'
  | 'companyAddress'
  | 'document'
  | 'price'
  | 'paidBy'
  | 'value';

export const hasIdentityDocument = (seller: Partial<Seller>): boolean =>
  Boolean(
    seller.documentType &&
    seller.documentNumber &&
    seller.documentDate &&
    seller.documentIssuer,
  );

/** What a line should hold and does not. A gap never blocks an entry. */
export function missingDetails(line: RegisterContent): Detail[] {
  const { seller, paidBy } = line;
  const known: Record<Detail, unknown> = {
    seller: seller.name,
    capacity: !seller.company || seller.capacity,
    address: seller.address,
    companyAddress: !seller.company || seller.companyAddress,
    document: hasIdentityDocument(seller),
    price: isUnpaid(paidBy) || line.purchasePrice !== null,
    paidBy,
    value: !isUnpaid(paidBy) || line.estimatedValue !== null,
  };
  return (Object.keys(known) as Detail[]).filter(name => !known[name]);
}
