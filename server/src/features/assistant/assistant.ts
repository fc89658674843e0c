import { interpret } from '@consign/domain/assistant/interpret';
import { measures, type Query } from '@consign/domain/assistant/query';
import {
  type Answer,
  type AnswerPayload,
  exampleQuestions,
} from '@consign/domain/assistant/schemas';

import { type Plan, propose } from './actions';
import { answerQuery } from './answer-query';
import type { Scope } from './scope';

/** What answers questions. It only reads: a `plan` waits for the user to confirm it. */
export type Assistant = (
  scope: Scope,
  turn: { id: string; question: string },
) => Promise<{ answer: Answer; plan?: Plan; query?: Query }>;

const list = (
  payload: Omit<AnswerPayload, 'understood'>,
  screenLink: string | null,
  understood = true,
): Answer => ({
  answerType: 'list',
  payload: { rows: [], ...payload, understood },
  screenLink,
  proposedAction: null,
});

/** Reads the question by rules, on this server, and answers from the shop's records. */
export const shopAssistant: Assistant = async (scope, { id, question }) => {
  const meaning = interpret(question, scope);
  switch (meaning.kind) {
    case 'query':
      if (
        measures[meaning.query.measure].source === 'payouts' &&
        scope.role !== 'owner'
      ) {
        return {
          answer: list(
            { reading: 'Payouts', note: 'Only the owner can see payouts.' },
            null,
          ),
        };
      }
      return {
        answer: await answerQuery(scope, meaning.query),
        query: meaning.query,
      };
    case 'guide': {
      const { title, steps, next, link } = meaning.guide;
      const rows = [
        ...steps.map((step, at) => ({ label: `${at + 1}. ${step}` })),
        { label: 'Next', detail: next },
      ];
      return {
        answer: list({ reading: title, rows }, link),
      };
    }
    case 'screen':
      return { answer: list({ reading: meaning.title }, meaning.link) };
    case 'action': {
      const { action, link, ...payload } = await propose(
        scope,
        meaning.request,
      );
      const proposedAction = action
        ? { id, kind: action.plan.kind, summary: action.summary }
        : null;
      return {
        answer: {
          ...list({ ...payload, unit: 'money' }, link),
          proposedAction,
        },
        plan: action?.plan,
      };
    }
    case 'unclear':
      return {
        answer: list(
          {
            reading: 'Sorry, I’m not sure what you mean',
            note: meaning.reason,
            examples: exampleQuestions,
          },
          null,
          false,
        ),
      };
  }
};
