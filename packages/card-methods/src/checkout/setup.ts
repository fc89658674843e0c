import type { Refusal } from '@consign/domain/api/refusal';
import type { TillAbilities } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { ItemDraft } from '@consign/domain/items/schemas';
import type { Translator } from '@consign/domain/language/translator';
import type { Sale } from '@consign/domain/sales/schemas';

import type { FlowSetup } from '../flow/payment-flow';

import type { CheckoutEvent } from './machine';
import type { CheckoutState } from './state';

/** What became of a sale made from the cart. */
export interface CartOutcome {
  sale: Sale;
  /** Its pieces stay in the cart, for another try. */
  kept: boolean;
}

/** All that the checkout needs from the app, so that it runs in a test as it does there. */
export interface CheckoutSetup extends Omit<
  FlowSetup,
  'onSale' | 'onAttempt' | 'onOutbox'
> {
  abilities: TillAbilities;
  i18n: Translator;
  newId(): string;
  state(): CheckoutState;
  /** Applies `nextCheckout` at once, and saves what must outlive the app. */
  emit(event: CheckoutEvent): void;
  /** Sends what is queued for these pieces; gives those that the sale must enter itself. */
  flushPieces(itemIds: string[]): Promise<ItemDraft[]>;
  /** The number by which a receipt names this till, once it has one. */
  tillNumber(): Promise<number | null>;

  showPayment(saleId: string): void;
  showTill(): void;
  onCart(outcome: CartOutcome): void;
  onSaleChanged(sale: Sale, before: Sale | undefined): void;
  /** Cash moved on this till: once for each transfer. */
  onCash(): void;

  askIfNotResident(): Promise<boolean>;
  askIfDeviceIsFree(device: CardDevice, busy: Refusal): Promise<boolean>;
  askToAbandon(alreadyPaid: number): Promise<boolean>;
}
