import { z } from 'zod';

/** €1,000,000: above any real piece, and low enough for exact sums. */
export const MAX_CENTS = 100_000_000;

export const id = z.guid('Must be a UUID').toLowerCase();
export const idParams = z.object({ id });

export const cents = z
  .int('Enter an amount')
  .min(0, 'Cannot be below 0')
  .max(MAX_CENTS, 'Cannot be above €1,000,000');

export const percent = z
  .number('Enter a percentage')
  .min(0, 'Cannot be below 0')
  .max(100, 'Cannot be above 100')
  .refine(
    value => Math.round(value * 100) / 100 === value,
    'Use at most two decimals',
  );

/** Free text that may be empty. */
export const text = (max: number): z.ZodString =>
  z.string().trim().max(max, `Use at most ${max} characters`);

export const requiredText = (max: number): z.ZodString =>
  text(max).min(1, 'This is needed');

export const email = text(254)
  .toLowerCase()
  .check(z.email('Enter an e-mail address, such as name@example.com'));

export const optionalEmail = z.union([text(0), email], {
  error: 'Enter an e-mail address, such as name@example.com',
});

/** A moment, as `Date.toISOString()` writes it. */
export const instant = z.iso.datetime();

const inOurEra = (value: string) => value >= '1900' && value < '3000';

/** A day in the shop's time zone, `YYYY-MM-DD`. */
export const day = z.iso.date('Enter a date').refine(inOurEra, 'Enter a date');

/** A month in the shop's time zone, `YYYY-MM`. */
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM')
  .refine(inOurEra, 'Enter a month as YYYY-MM');

/** A whole number in a query string. */
export const queryInt = z.coerce.number<number>().int().min(0);

export const pageSize = queryInt.min(1).max(1000).default(100);
