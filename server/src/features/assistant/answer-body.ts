import type { Shape } from '@consign/domain/assistant/query';
import type { Answer, AnswerPayload } from '@consign/domain/assistant/schemas';

import type { Scope } from './scope';

export const USUAL_ROWS = 10;
export const MOST_ROWS = 50;

export type Body = Omit<AnswerPayload, 'reading' | 'understood'> & {
  type: Answer['answerType'];
};
export type ShapeOf<Kind> = Extract<Shape, { kind: Kind }>;

export const figure = (
  { i18n }: Scope,
  value: number | null,
  unit: AnswerPayload['unit'],
  note?: string,
): Body =>
  value === null
    ? { type: 'list', rows: [], note: i18n.t('Nothing is recorded for this.') }
    : { type: 'number', value, unit, note };
