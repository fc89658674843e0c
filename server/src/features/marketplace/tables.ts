import type { Offer, Order } from '@consign/domain/marketplace/schemas';

export interface OrderRow {
  shopId: string;
  id: string;
  externalId: string | null;
  /** JSON. */
  itemDraft: string;
  sellerName: string;
  sellerIsPro: 0 | 1;
  invoiceStatus: Order['invoiceStatus'];
  /** JSON. */
  invoice: string | null;
  invoiceConfirmed: 0 | 1;
  receivedConfirmed: 0 | 1;
  orderedAt: string;
}

export interface ThreadRow {
  shopId: string;
  id: string;
  externalId: string;
  sellerName: string;
  subject: string;
  offerPrice: number | null;
  offerStatus: Offer['status'] | null;
  /** JSON, oldest first. */
  messages: string;
  updatedAt: string;
}

export interface MarketplaceTables {
  marketplaceLinks: { shopId: string; syncedAt: string | null };
  marketplaceOrders: OrderRow;
  marketplaceInvoices: { shopId: string; orderId: string; pdf: Uint8Array };
  marketplaceThreads: ThreadRow;
}
