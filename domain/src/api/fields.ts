import { z } from 'zod';

import { english } from '../language/translator';

import { wordFieldErrorsWith } from './field-errors';

wordFieldErrorsWith(english);

/** €1,000,000: above any real piece, and low enough for exact sums. */
export const MAX_CENTS = 100_000_000;

export const id = z.guid(/* i18n */ 'Must be a UUID').toLowerCase();
export const idParams = z.object({ id });

/** A bare message on a schema would also stand for its limits, and hide their cause. */
export const ifNoValue = (message: string) => ({
  error: ({ code }: { code?: string }) =>
    code === 'invalid_type' ? message : undefined,
});

export const cents = z
  .int(ifNoValue(/* i18n */ 'Enter an amount'))
  .min(0)
  .max(MAX_CENTS, /* i18n */ 'Cannot be above €1,000,000');

export const percent = z
  .number(ifNoValue(/* i18n */ 'Enter a percentage'))
  .min(0)
  .max(100)
  .refine(
    value => Math.round(value * 100) / 100 === value,
    /* i18n */ 'Use at most two decimals',
  );

/** Free text that may be empty. */
export const text = (max: number): z.ZodString => z.string().trim().max(max);

export const requiredText = (max: number): z.ZodString => text(max).min(1);

const NOT_AN_EMAIL =
  /* i18n */ 'Enter an e-mail address, such as name@example.com';

export const email = text(254).toLowerCase().check(z.email(NOT_AN_EMAIL));

export const optionalEmail = text(254)
  .toLowerCase()
  .refine(value => value === '' || z.regexes.email.test(value), NOT_AN_EMAIL);

/** A moment, as `Date.toISOString()` writes it. */
export const instant = z.iso.datetime();

const inOurEra = (value: string) => value >= '1900' && value < '3000';

/** A day in the shop's time zone, `YYYY-MM-DD`. */
export const day = z.iso
  .date(/* i18n */ 'Enter a date')
  .refine(inOurEra, /* i18n */ 'Enter a date');

/** A month in the shop's time zone, `YYYY-MM`. */
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, /* i18n */ 'Enter a month as YYYY-MM')
  .refine(inOurEra, /* i18n */ 'Enter a month as YYYY-MM');

/** A whole number in a query string. */
export const queryInt = z.coerce.number<number>().int().min(0);

export const pageSize = queryInt.min(1).max(1000).default(100);
