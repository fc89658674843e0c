import type { Sale } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { OutboxStatus } from '../flow/answer-outbox';
import type { Attempt } from '../flow/payment-flow';

import {
  type CartSale,
  type CheckoutState,
  deviceRefusal,
  initialCheckout,
  knownSale,
  type Phase,
  type UnansweredWrite,
  type Write,
} from './state';

/** What moves the checkout from one phase to another. */
export type Step =
  | { type: 'tapped' }
  | { type: 'sent'; write: Write; cartSale?: CartSale }
  | { type: 'replyLost' }
  | { type: 'saved' }
  /** `unsure`: the server broke down, perhaps after saving. */
  | { type: 'refused'; unsure: boolean }
  | { type: 'finished' }
  | { type: 'left' }
  | { type: 'launched' };

/** What can be learned in any phase. */
export type Fact =
  | { type: 'saleSeen'; sale: Sale }
  | { type: 'writeMissing'; id: string }
  | { type: 'writeRecovered'; id: string }
  | { type: 'writeDismissed'; id: string }
  | { type: 'saleSetAside'; saleId: string }
  | { type: 'saleLookedAt'; saleId: string }
  | { type: 'cartReleased'; kept: boolean }
  | { type: 'attemptChanged'; transferId: string; attempt: Attempt }
  | { type: 'outboxChanged'; outbox: OutboxStatus }
  | { type: 'slipTyped'; transferId: string; text: string }
  | { type: 'stoppingChanged'; transferId: string | null };

export type CheckoutEvent = Step | Fact;

const interruptions = { left: 'ready', launched: 'ready' } as const;

/** A step that a phase does not list changes nothing. That is what stops a second tap. */
export const transitions: Record<
  Phase,
  Partial<Record<Step['type'], Phase>>
> = {
  ready: { tapped: 'working', ...interruptions },
  working: { sent: 'sending', finished: 'ready', ...interruptions },
  sending: {
    saved: 'working',
    refused: 'working',
    replyLost: 'retrying',
    ...interruptions,
  },
  retrying: { saved: 'working', refused: 'working', ...interruptions },
};

const KEPT_SALES = 10;

/** Moves the write in flight to those that are asked about. */
const givenUp = ({
  write,
  unanswered,
}: CheckoutState): Partial<CheckoutState> => ({
  write: null,
  unanswered: write
    ? [...unanswered, { ...write, outcome: 'unknown' }]
    : unanswered,
});

function withoutRefusedSale({ write, cartSale }: CheckoutState) {
  if (!cartSale || !write?.lineIds.length) return cartSale;
  const { retryOf, request } = cartSale;
  return retryOf ? { id: retryOf, holdsCart: false, request } : null;
}

export const sellsTheSame = (one: Write, other: Write): boolean =>
  one.saleId === other.saleId ||
  one.lineIds.some(id => other.lineIds.includes(id));

function afterStep(state: CheckoutState, step: Step): Partial<CheckoutState> {
  switch (step.type) {
    case 'sent':
      return {
        write: step.write,
        cartSale: step.cartSale ?? state.cartSale,
        lastSentId: step.write.id,
      };
    case 'saved': {
      const { write } = state;
      const replaced = (earlier: UnansweredWrite) =>
        earlier.outcome === 'not_saved' &&
        write &&
        sellsTheSame(earlier, write);
      return {
        write: null,
        unanswered: state.unanswered.map(earlier =>
          replaced(earlier) ? { ...earlier, outcome: 'replaced' } : earlier,
        ),
      };
    }
    case 'refused':
      return {
        ...(step.unsure ? givenUp(state) : { write: null }),
        cartSale: withoutRefusedSale(state),
      };
    case 'left':
      return givenUp(state);
    case 'launched': {
      const { attempts, outbox } = initialCheckout;
      return { ...givenUp(state), attempts, outbox };
    }
    default:
      return {};
  }
}

const setAsideWithout = ({ setAside }: CheckoutState, saleId: string) =>
  setAside.filter(id => id !== saleId);

function withSale(state: CheckoutState, sale: Sale): Partial<CheckoutState> {
  // Replies can cross, so an older copy never replaces a newer one.
  const known = knownSale(state, sale.id);
  const newest = known && known.version >= sale.version ? known : sale;
  const others = state.sales.filter(({ id }) => id !== sale.id);
  const needsWord = newest.status === 'pending' || deviceRefusal(newest);
  return {
    sales: [...others, newest].slice(-KEPT_SALES),
    setAside: needsWord ? state.setAside : setAsideWithout(state, sale.id),
    unanswered: state.unanswered.map(write =>
      findTransfer(newest, write.id) ? { ...write, outcome: 'saved' } : write,
    ),
  };
}

function afterFact(state: CheckoutState, fact: Fact): Partial<CheckoutState> {
  const { unanswered, cartSale } = state;
  switch (fact.type) {
    case 'saleSeen':
      return withSale(state, fact.sale);
    case 'writeMissing':
      return {
        unanswered: unanswered.map(write =>
          write.id === fact.id && write.outcome === 'unknown'
            ? { ...write, outcome: 'not_saved' }
            : write,
        ),
      };
    case 'writeRecovered': {
      const write = unanswered.find(({ id }) => id === fact.id);
      const ofCart = cartSale && cartSale.id === write?.saleId;
      return {
        unanswered: unanswered.filter(other => other !== write),
        cartSale: ofCart ? { ...cartSale, holdsCart: true } : cartSale,
        lastSentId: fact.id,
        recoveredId: fact.id,
      };
    }
    case 'writeDismissed':
      return { unanswered: unanswered.filter(({ id }) => id !== fact.id) };
    case 'saleSetAside': {
      const others = setAsideWithout(state, fact.saleId);
      return { setAside: [...others, fact.saleId].slice(-KEPT_SALES) };
    }
    case 'saleLookedAt':
      return { setAside: setAsideWithout(state, fact.saleId) };
    case 'cartReleased':
      return {
        cartSale:
          cartSale && fact.kept ? { ...cartSale, holdsCart: false } : null,
      };
    case 'attemptChanged':
      return {
        attempts: { ...state.attempts, [fact.transferId]: fact.attempt },
      };
    case 'outboxChanged':
      return { outbox: fact.outbox };
    case 'slipTyped':
      return { slip: { transferId: fact.transferId, text: fact.text } };
    case 'stoppingChanged':
      return { stoppingId: fact.transferId };
  }
}

const isStep = (event: CheckoutEvent): event is Step =>
  Object.values(transitions).some(steps => event.type in steps);

export function nextCheckout(
  state: CheckoutState,
  event: CheckoutEvent,
): CheckoutState {
  if (!isStep(event)) return { ...state, ...afterFact(state, event) };
  const phase = transitions[state.phase][event.type];
  return phase ? { ...state, ...afterStep(state, event), phase } : state;
}
