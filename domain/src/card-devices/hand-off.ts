import { z } from 'zod';

import { text } from '../api/fields';
import { decimalAmount } from '../money/format';

/** The web app on a phone uses that phone's template. */
export const handOffPlatform = z.enum(['ios', 'android']);
export type HandOffPlatform = z.infer<typeof handOffPlatform>;

/** `answer` is the one callback that carries a success field. */
export const callbackKind = z.enum(['answer', 'success', 'failure']);
export type CallbackKind = z.infer<typeof callbackKind>;

const BLANK = /\{(\w+)\}/g;
const BLANKS = [
  'amount',
  'cents',
  'currency',
  'reference',
  'callback',
  'success',
  'failure',
] as const;

/** Schemes that run code, read local data or travel unencrypted. */
const UNSAFE_SCHEME =
  /^(javascript|vbscript|data|blob|file|filesystem|content|about|jar|view-source|chrome.*|resource|http|ftp|wss?|consigntill)$/i;

function linkProblem(link: string): string | null {
  const scheme = /^([a-z][a-z0-9+.-]*):/i.exec(link)?.[1];
  if (!scheme) return 'Start with the app’s own prefix, such as payapp://';
  if (UNSAFE_SCHEME.test(scheme)) return `A ${scheme}: link cannot be used`;
  if (/[^!-~]/.test(link)) return 'Use no spaces or accents';

  const used = [...link.matchAll(BLANK)].map(match => match[1]);
  const stray = used.find(name => !BLANKS.some(known => known === name));
  if (stray) return `The till cannot fill in {${stray}}`;
  if (!used.includes('amount') && !used.includes('cents')) {
    return 'Put {amount} or {cents} where the amount goes';
  }
  const twoCallbacks = used.includes('success') && used.includes('failure');
  return used.includes('callback') || twoCallbacks
    ? null
    : 'Put {callback}, or both {success} and {failure}, so that the app can answer';
}

/** How to open one payment app, and how to read its answer. */
export const handOffTemplate = z
  .object({
    link: text(1000).superRefine((link, check) => {
      const message = linkProblem(link);
      if (message) check.addIssue({ code: 'custom', message });
    }),
    successField: text(100).default(''),
    /** Left empty, any value in the success field means paid. */
    successValue: text(100).default(''),
    /** Where the app gives its own reference for the payment. */
    referenceField: text(100).default(''),
  })
  .refine(
    ({ link, successField }) => successField || !link.includes('{callback}'),
    { path: ['successField'], error: 'This is needed with {callback}' },
  );
export type HandOffTemplate = z.infer<typeof handOffTemplate>;

export interface HandOff {
  amount: number;
  paymentId: string;
  token: string;
  /** The server's address on the web; on a phone, the app's own `scheme:/`. */
  callbackBase: string;
}

/** The link that opens the payment app. */
export function handOffLink(
  template: HandOffTemplate,
  { amount, paymentId, token, callbackBase }: HandOff,
): string {
  const callback = (kind: CallbackKind) =>
    `${callbackBase}/hand-off/${token}/${kind}`;
  const values: Record<(typeof BLANKS)[number], string> = {
    amount: decimalAmount(amount),
    cents: String(amount),
    currency: 'EUR',
    reference: paymentId,
    callback: callback('answer'),
    success: callback('success'),
    failure: callback('failure'),
  };
  return template.link.replace(BLANK, (_, name: keyof typeof values) =>
    encodeURIComponent(values[name]),
  );
}

export interface CallbackResult {
  status: 'paid' | 'declined' | 'unknown';
  reference: string;
}

/** What a callback says. One that lacks its success field proves nothing. */
export function readCallback(
  { link, successField, successValue, referenceField }: HandOffTemplate,
  kind: CallbackKind,
  fields: ReadonlyMap<string, string>,
): CallbackResult {
  const reference = referenceField ? (fields.get(referenceField) ?? '') : '';
  if (kind !== 'answer' && link.includes(`{${kind}}`)) {
    return { status: kind === 'success' ? 'paid' : 'declined', reference };
  }
  const said = successField ? fields.get(successField)?.toLowerCase() : '';
  if (!said) return { status: 'unknown', reference };
  const paid = !successValue || said === successValue.toLowerCase();
  return { status: paid ? 'paid' : 'declined', reference };
}
