import type {
  Message,
  Offer,
  OrderedPiece,
} from '@consign/domain/marketplace/schemas';
import type { Garment } from '@consign/domain/photos/garments/draw';

export interface RemoteOrder extends Omit<OrderedPiece, 'photos'> {
  externalId: string;
  /** Drawn for the order's photo. */
  picture: Garment;
  sellerName: string;
  sellerIsPro: boolean;
  orderedAt: string;
}

export interface RemoteThread {
  externalId: string;
  sellerName: string;
  subject: string;
  offer: Offer | null;
  messages: Message[];
}

/**
 * One shop's account on a marketplace. A call that cannot reach it rejects.
 * Any call may be repeated after a lost answer, and must then act only once.
 */
export interface Marketplace {
  name: string;
  orders(): Promise<RemoteOrder[]>;
  threads(): Promise<RemoteThread[]>;
  reply(threadId: string, message: Pick<Message, 'id' | 'text'>): Promise<void>;
  /** An accepted offer becomes an order. */
  answerOffer(threadId: string, accept: boolean): Promise<RemoteOrder | null>;
  confirmReceipt(orderId: string): Promise<void>;
  requestInvoice(orderId: string): Promise<void>;
  /** The PDF, or null until the seller has sent it. */
  invoice(orderId: string): Promise<Uint8Array | null>;
}
