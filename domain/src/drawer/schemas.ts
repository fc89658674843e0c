import { z } from 'zod';

import { cents, id, instant, requiredText, text } from '../api/fields';
import { sum } from '../money/arithmetic';
import { paymentMethod } from '../sales/methods';

const cashMove = z.object({
  id,
  kind: z.enum(['in', 'out', 'payout']),
  /** Negative when cash leaves the drawer. */
  amount: z.int(),
  reason: z.string(),
  userName: z.string(),
  createdAt: instant,
});
export type CashMove = z.infer<typeof cashMove>;

export const methodTotals = z.object({
  method: paymentMethod,
  /** Less any change. */
  taken: z.int(),
  /** Refunds and returns. */
  givenBack: z.int(),
});

/** What has happened since the last close. */
export const drawerReport = z.object({
  seq: z.int(),
  /** Null until the first sale or cash move opens the drawer. */
  openedAt: instant.nullable(),
  openingFloat: z.int(),
  salesCount: z.int(),
  /** Less voided sales. */
  sales: z.int(),
  refunds: z.int(),
  vat: z.int(),
  /** Taken for these, less refunds: in the methods, but in no sales figure. An old close has none. */
  vouchers: z.object({ giftCards: z.int(), deposits: z.int() }).optional(),
  methods: z.array(methodTotals),
  moves: z.array(cashMove),
  expectedCash: z.int(),
  grandTotal: z.int(),
});
export type DrawerReport = z.infer<typeof drawerReport>;

/** Euro notes and coins, in cents. */
export const denominations = [
  50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1,
];

export const pileSize = z.int().min(0).max(99_999);

const cashCount = z
  .array(
    z.object({
      value: z.literal(denominations),
      count: pileSize,
    }),
  )
  .max(denominations.length);
export type CashCount = z.infer<typeof cashCount>;

export const countTotal = (count: CashCount): number =>
  sum(count.map(pile => pile.value * pile.count));

export const registerClose = z.object({
  id,
  shopId: id,
  expectedCash: z.int(),
  countedCash: z.int(),
  /** Below 0 when cash is missing. */
  difference: z.int(),
  /** Stays in the drawer as the next float. */
  floatLeft: z.int(),
  count: cashCount,
  note: z.string(),
  userName: z.string(),
  closedAt: instant,
  /** How many sales were still unsettled. */
  unsettledCount: z.int(),
  report: drawerReport,
});
export type RegisterClose = z.infer<typeof registerClose>;

export const cashMoveRequest = z.object({
  id,
  kind: z.enum(['in', 'out']),
  amount: cents.positive(),
  reason: requiredText(200),
});
export type CashMoveRequest = z.infer<typeof cashMoveRequest>;

export const closeRequest = z
  .object({
    id,
    countedCash: cents,
    /** The notes and coins, if they were counted one by one. */
    count: cashCount.optional(),
    /** By default the opening float again, or all that was counted if less. */
    floatLeft: cents.nullish(),
    /** What the screen showed. The close is refused if cash has moved since. */
    expectedCash: z.int().optional(),
    /** Of the report that was counted. The close is refused if someone has closed it since. */
    seq: z.int().optional(),
    note: text(500).optional(),
  })
  .refine(
    ({ count, countedCash }) =>
      !count?.length || countTotal(count) === countedCash,
    {
      path: ['countedCash'],
      message: /* i18n */ 'The notes and coins do not add up to this',
    },
  )
  .refine(({ floatLeft, countedCash }) => (floatLeft ?? 0) <= countedCash, {
    path: ['floatLeft'],
    message: /* i18n */ 'Cannot be more than the counted cash',
  });
export type CloseRequest = z.infer<typeof closeRequest>;
