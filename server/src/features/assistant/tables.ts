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
  /** JSON of the `Plan`, with the figures that it was proposed on. */
  proposedAction: string | null;
  confirmed: 0 | 1;
  /** JSON of what the confirmation made. */
  result: string | null;
  createdAt: string;
}

/** One column of one month of a table. It can be deleted at any time. */
export interface CopyRow {
  shopId: string;
  source: string;
  month: string;
  name: string;
  /** Stands for the source's columns and the time zone that it was made with. */
  layout: string;
  /** The source's mark, read before any row was. */
  mark: number;
  /** From `since` to the day before `until`, the source had no rows but these. */
  since: string;
  until: string;
  /** See `encodeColumn`. */
  data: string;
}

export interface AssistantTables {
  assistantCopies: CopyRow;
  assistantTurns: TurnRow;
}
