import { z } from 'zod';

import { id, requiredText } from '../api/fields';
import type { Translator } from '../language/translator';

export const question = requiredText(300);

export const exampleQuestions = (i18n: Translator): string[] => [
  i18n.t('How much did I sell yesterday?'),
  i18n.t('Sales per day this month'),
  i18n.t('Top 5 brands last month'),
  i18n.t('Who do I need to pay?'),
  i18n.t('What is my stock worth?'),
  i18n.t('How do I refund a sale?'),
];

/** Money is in cents. */
const unit = z.enum(['money', 'count', 'decimal', 'days', 'percent']);

export function formatValue(
  i18n: Translator,
  value: number,
  of: z.infer<typeof unit>,
): string {
  if (of === 'money') return i18n.money(value);
  if (of === 'percent') return i18n.percent(value);
  return of === 'days'
    ? i18n.t('{count, plural, one {# day} other {# days}}', { count: value })
    : i18n.number(value);
}

const answerRow = z.object({
  label: z.string(),
  value: z.number().optional(),
  detail: z.string().optional(),
  link: z.string().optional(),
});
export type AnswerRow = z.infer<typeof answerRow>;

const answerPayload = z.object({
  /** How the question was read, such as "Sales, 5 January". */
  reading: z.string(),
  /** False when the question was not understood. There is then no figure. */
  understood: z.boolean(),
  value: z.number().optional(),
  unit: unit.optional(),
  rows: z.array(answerRow).optional(),
  /** What the figure counts, why there is none, or a next step. */
  note: z.string().optional(),
  examples: z.array(z.string()).optional(),
});
export type AnswerPayload = z.infer<typeof answerPayload>;

export const proposedAction = z.object({
  id,
  kind: z.enum(['payout', 'price_change']),
  summary: z.string(),
});

export const answer = z.object({
  answerType: z.enum(['number', 'chart', 'list']),
  payload: answerPayload,
  /** An address in the app, such as `sales?day=yesterday`. */
  screenLink: z.string().nullable(),
  proposedAction: proposedAction.nullable(),
});
export type Answer = z.infer<typeof answer>;

export const MOST_RECORDS = 1000;

/** An answer as it stands now, with the records that make its figure. */
export const answerDetails = answer
  .pick({ answerType: true, payload: true })
  .extend({
    /** The latest first. Each `value` is in cents. */
    records: z.array(answerRow),
    more: z.boolean(),
  });

/** What a confirmed action made: a payout with this id, or new prices. */
export const actionResult = z.object({
  id,
  kind: proposedAction.shape.kind,
  summary: z.string(),
  screenLink: z.string(),
  amount: z.int().optional(),
  itemIds: z.array(id).optional(),
});
export type ActionResult = z.infer<typeof actionResult>;
