import { z } from 'zod';

import { id, requiredText } from '../api/fields';

export const question = requiredText(300);

export const exampleQuestions = [
  'How much did I sell yesterday?',
  'Sales per day this month',
  'Top 5 brands last month',
  'Who do I need to pay?',
  'What is my stock worth?',
  'How do I refund a sale?',
];

/** Money is in cents. */
const unit = z.enum(['money', 'count', 'decimal', 'days', 'percent']);

export const answerRow = z.object({
  label: z.string(),
  value: z.number().optional(),
  detail: z.string().optional(),
  link: z.string().optional(),
});
export type AnswerRow = z.infer<typeof answerRow>;

export const answerPayload = z.object({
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
