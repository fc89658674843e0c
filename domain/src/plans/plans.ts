import { z } from 'zod';

import { Refusal } from '../api/refusal';

import { plansReasons } from './reasons';

export const plan = z.enum(['free', 'starter', 'shop', 'pro']);
export type Plan = z.infer<typeof plan>;

export type Limited = 'item' | 'user' | 'shop';

export const plans: Record<Plan, Record<Limited, number>> = {
  free: { item: 50, user: 1, shop: 1 },
  starter: { item: 3000, user: 2, shop: 1 },
  shop: { item: Infinity, user: 5, shop: 1 },
  pro: { item: Infinity, user: Infinity, shop: Infinity },
};

/** Pieces in these states are left out of the item limit. */
export const uncountedStatuses = [
  'sold',
  'merged',
  'returned',
  'written_off',
] as const;

const CARD_BONUS_MS = 31 * 86_400_000;

export const takesCards = (
  lastCardPaymentAt: string | null,
  now: Date,
): boolean =>
  lastCardPaymentAt !== null &&
  now.getTime() - Date.parse(lastCardPaymentAt) < CARD_BONUS_MS;

/** Starter is included while the shop takes cards. */
export const effectivePlan = (
  chosen: Plan,
  cardPaymentsActive: boolean,
): Plan => (chosen === 'free' && cardPaymentsActive ? 'starter' : chosen);

/** Refuses a change that would leave the shop with `count` of something. */
export function checkLimit(current: Plan, what: Limited, count: number): void {
  const limit = plans[current][what];
  if (count <= limit) return;
  const reason = plansReasons[what]({ plan: current, limit });
  throw new Refusal(403, 'plan_limit', reason, { what, limit });
}
