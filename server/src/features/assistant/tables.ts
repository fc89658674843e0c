import type { Answer } from '@consign/domain/assistant/schemas';

export interface TurnRow {
  shopId: string;
  /** Also the id of the action that it proposes, and of the payout that this makes. */
  id: string;
  userId: string;
  question: string;
  answerType: Answer['answerType'];
  /** JSON. */
  payload: string;
  screenLink: string | null;
  /** JSON of the `Query` that the question was read as, if it was one. */
  query: string | null;
  /** JSON of the `Plan`, with the figures that it was proposed on. */
  proposedAction: string | null;
  confirmed: 0 | 1;
  /** JSON of what the confirmation made. */
  result: string | null;
  createdAt: string;
}

export interface AssistantTables {
  assistantTurns: TurnRow;
}
