import { z } from 'zod';

import { maskCardNumbers } from './card-numbers';
import {
  APP_SCHEME,
  type CallbackKind,
  callbackKind,
  type HandOffTemplate,
  usesBlank,
} from './hand-off';

/** What a payment app sent back. */
export interface Callback {
  token: string;
  kind: CallbackKind;
  query: string;
}

export const MAX_QUERY_LENGTH = 8000;
const MAX_WORDS_LENGTH = 300;
const MAX_REFERENCE_LENGTH = 100;
const MAX_SHOWN_FIELDS = 30;
const MAX_JSON_DEPTH = 4;

const TOKEN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\.[\w-]{43}/;
const EXPLAINING_FIELD = /message|error|reason|cause|description/i;

/** At a fixed address, the token comes back in whichever field the app echoes. */
export function callbackInQuery(query: string): Callback | null {
  const plain = query.replace(/%(2D|2E|5F)/gi, part =>
    decodeURIComponent(part),
  );
  const token = TOKEN.exec(plain)?.[0];
  return token ? { token, kind: 'answer', query } : null;
}

/** Reads a link that opened the phone app; null if it is no payment's callback. */
export function readCallbackLink(link: string): Callback | null {
  const [, scheme, path = '', whole = ''] =
    /^(\w+):\/*([^?]*)(?:\?(.*))?/s.exec(link) ?? [];
  if (scheme?.toLowerCase() !== APP_SCHEME) return null;
  const query = whole.slice(0, MAX_QUERY_LENGTH);
  const [, token, named] = /^hand-off\/([\w.-]+)\/(\w+)\/?$/.exec(path) ?? [];
  const { data: kind } = callbackKind.safeParse(named);
  return token && kind ? { token, kind, query } : callbackInQuery(query);
}

type Field = [name: string, value: string];

function nestedFields(name: string, value: unknown, depth: number): Field[] {
  if (value === null || depth > MAX_JSON_DEPTH) return [];
  if (typeof value !== 'object') return [[name, String(value)]];
  return Object.entries(value).flatMap(([key, inner]) =>
    nestedFields(`${name}.${key}`, inner, depth + 1),
  );
}

function parameterFields([name, value]: Field): Field[] {
  try {
    if (value.startsWith('{')) return nestedFields(name, JSON.parse(value), 0);
  } catch {
    // Cut short or not JSON after all: it is plain text.
  }
  return [[name, value]];
}

const fieldsOf = (query: string): Field[] =>
  [...new URLSearchParams(query)].flatMap(parameterFields);

/** An app's text, fit to store and show: one line, with no token or card number. */
const shown = (text: string, length: number) =>
  maskCardNumbers(
    text
      .replace(new RegExp(TOKEN, 'g'), '…')
      .replace(/\s+/g, ' ')
      .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
      .trim(),
  )
    .slice(0, length)
    .replace(/\p{Cs}/gu, '');

const shownFields = (fields: Field[]) =>
  fields.slice(0, MAX_SHOWN_FIELDS).map(([name, value]) => ({
    name: shown(name, 100),
    value: shown(value, 200),
  }));

const wholeAnswer = (fields: Field[]) =>
  shown(fields.map(field => field.join('=')).join(', '), MAX_WORDS_LENGTH);

/** A callback in full, for someone to read when no template is at hand. */
export const callbackText = (query: string): string =>
  wholeAnswer(fieldsOf(query));

export const callbackResult = z.object({
  status: z.enum(['paid', 'declined', 'unknown']),
  reference: z.string(),
  /** The app's own words for the result, for the cashier. */
  words: z.string(),
  fields: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type CallbackResult = z.infer<typeof callbackResult>;

const comparable = (value: string) => value.trim().toLowerCase();

const valuesOf = (fields: Field[], wanted: string) =>
  fields
    .filter(([name]) => wanted && name === wanted)
    .map(([, value]) => comparable(value))
    .filter(Boolean);

const RESULT_FIELD = /(status|result|error(.?code)?)$/i;
const SAYS_THE_SAME = {
  success: /^(ok|success(ful)?|succeeded|paid|approved|accepted|completed)$/,
  failure:
    /^((card|payment|transaction|user).)?(fail(ed|ure)?|declined|refused|denied|cancell?ed)$/,
};
const NO_ERROR = /error(.?code)?=(0+|none|null|false)$/i;

/** With no field named, the address is the answer, unless the app says something else beside it. */
function statusAt(address: keyof typeof SAYS_THE_SAME, fields: Field[]) {
  const isDoubtful = fields.some(
    ([name, value]) =>
      value &&
      RESULT_FIELD.test(name) &&
      !NO_ERROR.test(`${name}=${value}`) &&
      !SAYS_THE_SAME[address].test(comparable(value)),
  );
  if (isDoubtful) return 'unknown';
  return address === 'success' ? 'paid' : 'declined';
}

function statusOf(
  template: HandOffTemplate,
  kind: CallbackKind,
  fields: Field[],
): CallbackResult['status'] {
  const { link, successField, successValue, failureField } = template;
  const address = kind !== 'answer' && usesBlank(link, kind) ? kind : null;
  if (!successField) return address ? statusAt(address, fields) : 'unknown';

  const results = valuesOf(fields, successField);
  const failures = valuesOf(fields, failureField || successField);
  const named = template.failureValues.split(',').map(comparable);
  const isPaidValue = (value: string) =>
    successValue === '*' && failureField
      ? failures.length === 0
      : value === comparable(successValue);
  const saysPaid = results.some(isPaidValue) || address === 'success';
  const saysFailed =
    failures.some(value => named.includes(value)) || address === 'failure';

  // Signs that disagree prove nothing.
  if (!saysFailed && results.length > 0 && results.every(isPaidValue))
    return 'paid';
  if (
    !saysPaid &&
    failures.length > 0 &&
    failures.every(value => named.includes(value))
  )
    return 'declined';
  return 'unknown';
}

function wordsOf({ successField }: HandOffTemplate, fields: Field[]): string {
  const explaining = fields.filter(
    ([name, value]) =>
      value && (name === successField || EXPLAINING_FIELD.test(name)),
  );
  if (explaining.length === 0) return wholeAnswer(fields);
  const values = new Set(explaining.map(([, value]) => value));
  return shown([...values].join(' · '), MAX_WORDS_LENGTH);
}

/** Only the named paid value pays, and only a named failure declines. */
export function readCallback(
  template: HandOffTemplate,
  { kind, query }: Pick<Callback, 'kind' | 'query'>,
): CallbackResult {
  const fields = fieldsOf(query);
  const [, reference = ''] =
    fields.find(([name]) => name && name === template.referenceField) ?? [];
  return {
    status: statusOf(template, kind, fields),
    reference: shown(reference, MAX_REFERENCE_LENGTH),
    words: wordsOf(template, fields),
    fields: shownFields(fields),
  };
}
