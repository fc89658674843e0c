import { MAX_CENTS } from '@consign/domain/api/fields';
import { conflict, forbidden } from '@consign/domain/api/refusal';
import { describeFilters } from '@consign/domain/assistant/describe';
import { stockLink } from '@consign/domain/assistant/links';
import {
  changedPrice,
  describeChange,
} from '@consign/domain/assistant/price-change';
import type { ActionRequest } from '@consign/domain/assistant/query';
import { assistantReasons } from '@consign/domain/assistant/reasons';
import type {
  ActionResult,
  AnswerRow,
} from '@consign/domain/assistant/schemas';
import { explain } from '@consign/domain/language/reason';
import {
  type PayoutMethod,
  payoutMethod,
  payoutMethodName,
} from '@consign/domain/payouts/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { balanceOf, consignorSummaries } from '../consignors/balances';
import { readConsignor } from '../consignors/consignors';
import { runningReport } from '../drawer/report';
import { readItems } from '../items/rows';
import { saveItems } from '../items/save-items';
import { payOut, payoutProblem } from '../payouts/pay-out';

import { rankedPieces } from './figures/pieces';
import type { Scope } from './scope';

const MOST_PIECES = 500;
const ROWS_SHOWN = 20;

/** An action with the figures that the user saw. It runs only while they hold. */
export type Plan =
  | {
      kind: 'payout';
      consignorId: string;
      name: string;
      method: PayoutMethod;
      amount: number;
    }
  | {
      kind: 'price_change';
      pieces: { id: string; from: number; to: number }[];
    };

export interface Proposal {
  reading: string;
  rows: AnswerRow[];
  note: string;
  link: string;
  /** Missing when there is nothing that could be confirmed. */
  action?: { plan: Plan; summary: string };
}

type Request<Kind> = Extract<ActionRequest, { kind: Kind }>;

async function proposePayout(
  { db, shop, today, role, i18n }: Scope,
  request: Request<'payout'>,
): Promise<Proposal> {
  const due = (await consignorSummaries(db, shop.id, today)).filter(
    ({ id, toPay }) => toPay > 0 && id === (request.consignor?.id ?? id),
  );
  const [first, second] = due;
  const shown = {
    reading: request.consignor
      ? i18n.t('Payout to {name}', { name: request.consignor.name })
      : i18n.t('Payout'),
    rows: due.slice(0, ROWS_SHOWN).map(({ id, name, toPay }) => ({
      label: name,
      value: toPay,
      link: `consignors/${id}`,
    })),
    link: request.consignor
      ? `consignors/${request.consignor.id}`
      : 'consignors?due=now',
  };
  // Guessing cash would take money out of the register, so a transfer is the default.
  const method = payoutMethod.safeParse(request.method ?? 'transfer').data;
  if (!first) return { ...shown, note: i18n.t('Nothing is to pay yet.') };
  if (role !== 'owner')
    return { ...shown, note: explain(i18n, assistantReasons.payoutIsOwners()) };
  if (second)
    return {
      ...shown,
      note: i18n.t('Say whom to pay, such as “Pay {name}”.', {
        name: first.name,
      }),
    };
  if (!method)
    return {
      ...shown,
      note: i18n.t('A payout is made in cash, by transfer or by SEPA file.'),
    };
  const problem = await payoutProblem(
    db,
    shop,
    today,
    await readConsignor(db, shop.id, first.id),
    { method, amount: first.toPay },
  );
  if (problem) return { ...shown, note: explain(i18n, problem) };
  const cash =
    method === 'cash' ? (await runningReport(db, shop)).expectedCash : Infinity;
  const notes = [
    i18n.t('This is all that is due today.'),
    !request.method &&
      i18n.t('For another way to pay, add “in cash” or “by SEPA file”.'),
    cash < first.toPay &&
      i18n.t('The register should hold only {amount}, which is less.', {
        amount: i18n.money(cash),
      }),
  ];
  return {
    ...shown,
    note: notes.filter(Boolean).join(' '),
    action: {
      plan: {
        kind: 'payout',
        consignorId: first.id,
        name: first.name,
        method,
        amount: first.toPay,
      },
      summary: i18n.t('Pay {name} {amount} ({method})', {
        name: first.name,
        amount: i18n.money(first.toPay),
        method: payoutMethodName(i18n, method),
      }),
    },
  };
}

async function proposePrices(
  scope: Scope,
  { filters, change }: Request<'price_change'>,
): Promise<Proposal> {
  const { i18n } = scope;
  const found = await rankedPieces(
    scope,
    { measure: 'stockValue', period: null, filters },
    { order: 'oldest', limit: MOST_PIECES + 1 },
  );
  const pieces = found
    .map(({ id, title, salePrice: from }) => ({
      id,
      title,
      from,
      to: changedPrice(from, change),
    }))
    .filter(({ from, to }) => from !== to);
  const shown = {
    reading: [i18n.t('Price change'), ...describeFilters(i18n, filters)].join(
      ', ',
    ),
    link: stockLink(filters, scope.today),
    rows: [],
  };
  if (found.length > MOST_PIECES)
    return {
      ...shown,
      note: i18n.t('I can change {count} prices at a time. Narrow it down.', {
        count: MOST_PIECES,
      }),
    };
  if (pieces.length === 0)
    return { ...shown, note: i18n.t('No piece in stock would change.') };
  if (pieces.some(({ to }) => to <= 0 || to > MAX_CENTS))
    return {
      ...shown,
      note: i18n.t('This would make a price 0 or less, or above €1,000,000.'),
    };
  return {
    ...shown,
    rows: pieces.slice(0, ROWS_SHOWN).map(({ id, title, from, to }) => ({
      label: title,
      detail: i18n.t('Instead of {price}', { price: i18n.money(from) }),
      value: to,
      link: `stock/${id}`,
    })),
    note:
      pieces.length > ROWS_SHOWN
        ? i18n.t(
            'The first {count} are listed below. Afterwards, reprint the labels.',
            { count: ROWS_SHOWN },
          )
        : i18n.t('Afterwards, reprint the labels.'),
    action: {
      plan: {
        kind: 'price_change',
        pieces: pieces.map(({ id, from, to }) => ({ id, from, to })),
      },
      summary: describeChange(i18n, change, pieces.length),
    },
  };
}

/** Works out what an action would do, and does none of it. */
export const propose = (
  scope: Scope,
  request: ActionRequest,
): Promise<Proposal> =>
  request.kind === 'payout'
    ? proposePayout(scope, request)
    : proposePrices(scope, request);

const changed = () =>
  conflict('figures_changed', assistantReasons.figuresChanged());

export async function carryOut(
  write: ShopWrite,
  { role, i18n }: Pick<Scope, 'role' | 'i18n'>,
  id: string,
  plan: Plan,
): Promise<ActionResult> {
  const { db, shopId, today } = write;
  if (plan.kind === 'payout') {
    const { consignorId, method, amount, name } = plan;
    if (role !== 'owner') throw forbidden(assistantReasons.payoutIsOwners());
    if ((await balanceOf(db, shopId, today, consignorId)).toPay !== amount)
      throw changed();
    await payOut(write, { id, consignorId, method });
    return {
      id,
      kind: plan.kind,
      amount,
      summary: i18n.t('Payout of {amount} to {name} recorded.', {
        amount: i18n.money(amount),
        name,
      }),
      screenLink: `payouts/${id}`,
    };
  }
  const itemIds = plan.pieces.map(piece => piece.id);
  const items = await readItems(db, shopId, itemIds);
  const holds = plan.pieces.every(
    piece =>
      items.get(piece.id)?.status === 'in_stock' &&
      items.get(piece.id)?.salePrice === piece.from,
  );
  if (!holds) throw changed();
  await saveItems(
    write,
    plan.pieces.map(piece => ({ id: piece.id, salePrice: piece.to })),
  );
  return {
    id,
    kind: plan.kind,
    itemIds,
    summary: i18n.t(
      '{count, plural, one {# price changed.} other {# prices changed.}} Now reprint the labels.',
      { count: itemIds.length },
    ),
    screenLink: 'labels',
  };
}
