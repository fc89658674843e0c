import { z } from 'zod';

import { text } from '../api/fields';
import { decimalAmount } from '../money/format';

/** The web app on a phone uses that phone's template. */
export const handOffPlatform = z.enum(['ios', 'android']);
export type HandOffPlatform = z.infer<typeof handOffPlatform>;

/** What opened the payment app, which decides the way back to it. */
export const tillKind = z.enum(['phone_app', 'installed_web_app', 'tab']);
export type TillKind = z.infer<typeof tillKind>;

/** `answer` is the one callback that carries a success field. */
export const callbackKind = z.enum(['answer', 'success', 'failure']);
export type CallbackKind = z.infer<typeof callbackKind>;

export const APP_SCHEME = 'consigntill';
/** What "Try it" charges, in cents. Some apps refuse less. */
export const TRIAL_AMOUNT = 100;

const BLANK = /\{(\w+)\}/g;
const BLANKS = [
  'amount',
  'cents',
  'currency',
  'reference',
  'key',
  'callback',
  'success',
  'failure',
  'fixedCallback',
  'scheme',
  'token',
] as const;
type Blank = (typeof BLANKS)[number];

export const usesBlank = (link: string, ...blanks: Blank[]): boolean =>
  blanks.some(blank => link.includes(`{${blank}}`));

/** Such a link gets every result at one address, so a field must tell them apart. */
const hasOneCallback = (link: string): boolean =>
  usesBlank(link, 'callback', 'fixedCallback', 'scheme');

/** Schemes that run code, read local data or travel unencrypted. */
const UNSAFE_SCHEME =
  /^(javascript|vbscript|data|blob|file|filesystem|content|about|jar|view-source|chrome.*|resource|http|ftp|wss?|consigntill)$/i;

function linkProblem(link: string): string | null {
  const scheme = /^([a-z][a-z0-9+.-]*):/i.exec(link)?.[1];
  if (!scheme)
    return /* i18n */ 'Start with the app’s own prefix, such as payapp://';
  const schemeInIntent = /;scheme=([^;]*)/i.exec(link)?.[1] ?? '';
  if (UNSAFE_SCHEME.test(scheme) || UNSAFE_SCHEME.test(schemeInIntent))
    return /* i18n */ 'This kind of link cannot be used';
  if (/[^!-~]/.test(link)) return /* i18n */ 'Use no spaces or accents';

  const used = [...link.matchAll(BLANK)].map(match => match[1]);
  if (used.some(name => !BLANKS.some(known => known === name)))
    return /* i18n */ 'The link has a blank that the till cannot fill in';
  if (!usesBlank(link, 'amount', 'cents'))
    return /* i18n */ 'The link has no place for the amount';
  if (usesBlank(link, 'fixedCallback', 'scheme') && !usesBlank(link, 'token'))
    return /* i18n */ 'With a fixed callback, the link must carry the token';
  const twoCallbacks = usesBlank(link, 'success') && usesBlank(link, 'failure');
  return hasOneCallback(link) || twoCallbacks
    ? null
    : /* i18n */ 'The link has no callback, so the app could not answer';
}

/** The owner's key with their provider. It goes into links and into JSON as it is. */
export const handOffKey = text(200).regex(
  /^[\w.:+/=-]*$/,
  /* i18n */ 'Paste the key alone, with no spaces or quotes',
);

/**
 * How to open one payment app, and how to read its answer. A field's name may
 * lead into a JSON parameter, as `data.status` does.
 */
export const templateFields = z.object({
  link: z.string(),
  key: handOffKey.default(''),
  successField: text(100).default(''),
  /** Left empty, no value pays. `*` is any value, beside an empty `failureField`. */
  successValue: text(100).default(''),
  /** Where `failureValues` are looked for, if not in `successField`. */
  failureField: text(100).default(''),
  /** Comma-separated. Only these decline. */
  failureValues: text(500).default(''),
  /** Where the app gives its own reference for the payment. */
  referenceField: text(100).default(''),
});
export type HandOffTemplate = z.infer<typeof templateFields>;

export const handOffTemplate = templateFields
  .extend({
    link: text(1000).superRefine((link, check) => {
      const message = linkProblem(link);
      if (message) check.addIssue({ code: 'custom', message });
    }),
  })
  .refine(({ link, successField }) => successField || !hasOneCallback(link), {
    path: ['successField'],
    error: /* i18n */ 'Name the field that holds the result',
  })
  .refine(({ link, key }) => key || !usesBlank(link, 'key'), {
    path: ['key'],
    error: /* i18n */ 'Enter the key from your provider',
  });

/** As stored, by this release or an earlier one: read, never refused. */
export const storedTemplates = z
  .object({ ios: templateFields, android: templateFields })
  .partial();
export type HandOffTemplates = z.infer<typeof storedTemplates>;

export interface HandOff {
  amount: number;
  paymentId: string;
  token: string;
  /** The server's address, as this till calls it. */
  server: string;
  till: TillKind;
}

/** The one address to register with a provider. It is the same from every till. */
export const fixedCallback = (server: string): string => `${server}/hand-off`;

/** The link that opens the payment app. */
export function handOffLink(
  template: HandOffTemplate,
  { amount, paymentId, token, server, till }: HandOff,
): string {
  const base = till === 'phone_app' ? `${APP_SCHEME}:/` : server;
  const callback = (kind: CallbackKind) => `${base}/hand-off/${token}/${kind}`;
  const values: Record<Blank, string> = {
    amount: decimalAmount(amount),
    cents: String(amount),
    currency: 'EUR',
    reference: paymentId,
    key: template.key,
    callback: callback('answer'),
    success: callback('success'),
    failure: callback('failure'),
    fixedCallback: fixedCallback(server),
    scheme: APP_SCHEME,
    token,
  };
  return (
    template.link
      .replace(BLANK, (_, name: Blank) => encodeURIComponent(values[name]))
      // A JSON parameter is written plainly in a template.
      .replace(/["{}[\]]/g, encodeURIComponent)
  );
}
