import { interpret } from '@consign/domain/assistant/interpret';
import { screenLinkFor } from '@consign/domain/assistant/links';
import { measures, type Query } from '@consign/domain/assistant/query';
import { assistantReasons } from '@consign/domain/assistant/reasons';
import {
  type Answer,
  type AnswerPayload,
  exampleQuestions,
} from '@consign/domain/assistant/schemas';
import { explain } from '@consign/domain/language/reason';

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

export const maySee = ({ role }: Scope, { measure }: Query): boolean =>
  role === 'owner' || measures[measure].source !== 'payouts';

/** Under a method, Sales shows the money taken. In a shop with no gift card or deposit, that is its sales too. */
async function everydayScreen({ db, shop, today }: Scope, query: Query) {
  const isMoneyTaken =
    query.measure === 'revenue' &&
    query.filters.method &&
    !(await db
      .selectFrom('vouchers')
      .select('id')
      .where('shopId', '=', shop.id)
      .limit(1)
      .executeTakeFirst());
  return screenLinkFor(
    isMoneyTaken ? { ...query, measure: 'moneyTaken' } : query,
    today,
  );
}

/** Reads the question by rules, on this server, and answers from the shop's records. */
export const shopAssistant: Assistant = async (scope, { id, question }) => {
  const { i18n } = scope;
  const meaning = interpret(question, scope);
  switch (meaning.kind) {
    case 'query':
      if (!maySee(scope, meaning.query)) {
        const note = explain(i18n, assistantReasons.payoutsAreOwners());
        return { answer: list({ reading: i18n.t('Payouts'), note }, null) };
      }
      return {
        answer: {
          ...(await answerQuery(scope, meaning.query)),
          screenLink:
            (await everydayScreen(scope, meaning.query)) ?? `answers/${id}`,
          proposedAction: null,
        },
        query: meaning.query,
      };
    case 'guide': {
      const { title, steps, next } = meaning.guide.text(i18n);
      const rows = [
        ...steps.map((step, at) => ({ label: `${at + 1}. ${step}` })),
        {
          label: i18n.t({ id: 'Next (step of a guide)', message: 'Next' }),
          detail: next,
        },
      ];
      return {
        answer: list({ reading: title, rows }, meaning.guide.link),
      };
    }
    case 'screen':
      return { answer: list({ reading: meaning.title(i18n) }, meaning.link) };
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
            reading: i18n.t('Sorry, I’m not sure what you mean'),
            note: explain(i18n, meaning.reason),
            examples: exampleQuestions(i18n),
          },
          null,
          false,
        ),
      };
  }
};
