import { entryTime } from '../items/drafts';
import { conditionNames } from '../items/names';
import type { Item } from '../items/schemas';
import { english } from '../language/translator';

import {
  type Correction,
  type PaidBy,
  type RegisterContent,
  type Seller,
  seller as sellerSchema,
  type StockEntry,
} from './schemas';

export const unknownSeller: Seller = sellerSchema.parse({});

const joined = (parts: (string | null)[], separator: string) =>
  parts.filter(Boolean).join(separator);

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
  joined([seller.name, seller.address, identityDocument(seller)], ', ');

/** The line that a piece's entry writes, the same on a device and the server. */
export function entryLine(
  item: Item,
  entry: StockEntry = {},
  /** The piece's consignor, who is the seller unless the entry names one. */
  consignor?: Partial<Seller>,
): RegisterContent {
  const given = Object.entries(entry.seller ?? {}).filter(([, value]) => value);
  const seller = sellerSchema.parse({
    ...consignor,
    ...Object.fromEntries(given),
  });
  const deposit = item.ownership === 'consigned';
  return {
    id: item.id,
    itemId: item.id,
    sku: item.sku,
    description: joined(
      [
        item.title,
        item.brand,
        item.size,
        item.condition && conditionNames(english)[item.condition],
      ],
      ', ',
    ),
    seller,
    sellerIdentity: sellerIdentity(seller),
    purchasePrice: item.purchasePrice,
    paidBy: entry.paidBy ?? (deposit ? 'deposit' : null),
    estimatedValue: entry.estimatedValue ?? (deposit ? item.salePrice : null),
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
  const kept = <T>(given: T | undefined, before: T) =>
    given === undefined ? before : given;
  return {
    id: fix.id,
    itemId: corrected.itemId,
    sku: corrected.sku,
    description: fix.description ?? corrected.description,
    seller,
    sellerIdentity: sellerIdentity(seller),
    purchasePrice: kept(fix.purchasePrice, corrected.purchasePrice),
    paidBy: kept(fix.paidBy, corrected.paidBy),
    estimatedValue: kept(fix.estimatedValue, corrected.estimatedValue),
    correctsId: corrected.id,
    note: fix.note,
    enteredAt: entryTime(fix.enteredAt, now),
  };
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
  ]);

/** A gift or a deposit has an estimated value in place of a price. */
export const isUnpaid = (paidBy: PaidBy | null): boolean =>
  paidBy === 'gift' || paidBy === 'deposit';

export type Detail =
  'seller' | 'address' | 'document' | 'price' | 'paidBy' | 'value';

/** What a line should hold and does not. A gap never blocks an entry. */
export function missingDetails(line: RegisterContent): Detail[] {
  const { seller, paidBy } = line;
  const known: Record<Detail, unknown> = {
    seller: seller.name,
    address: seller.address,
    document:
      seller.documentType &&
      seller.documentNumber &&
      seller.documentDate &&
      seller.documentIssuer,
    price: isUnpaid(paidBy) || line.purchasePrice !== null,
    paidBy,
    value: !isUnpaid(paidBy) || line.estimatedValue !== null,
  };
  return (Object.keys(known) as Detail[]).filter(name => !known[name]);
}
