import type { Role } from '@consign/domain/accounts/schemas';
import { MAX_CENTS } from '@consign/domain/api/fields';
import { conflict, forbidden } from '@consign/domain/api/refusal';
import { describeFilters } from '@consign/domain/assistant/describe';
import { stockLink } from '@consign/domain/assistant/links';
import {
  changedPrice,
  describeChange,
} from '@consign/domain/assistant/price-change';
import type { ActionRequest } from '@consign/domain/assistant/query';
import type {
  ActionResult,
  AnswerRow,
} from '@consign/domain/assistant/schemas';
import { formatMoney } from '@consign/domain/money/format';
import {
  type PayoutMethod,
  payoutMethod,
  payoutMethodLabels,
} from '@consign/domain/payouts/schemas';
import { counted } from '@consign/domain/text/words';

import type { ShopWrite } from '../../db/shop-write';
import { balanceOf, consignorSummaries } from '../consignors/balances';
import { runningReport } from '../drawer/report';
import { readItems } from '../items/rows';
import { saveItems } from '../items/save-items';
import { payOut } from '../payouts/pay-out';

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
  { db, shop, today, role }: Scope,
  request: Request<'payout'>,
): Promise<Proposal> {
  const due = (await consignorSummaries(db, shop.id, today)).filter(
    ({ id, toPay }) => toPay > 0 && id === (request.consignor?.id ?? id),
  );
  const [first, second] = due;
  const shown = {
    reading: request.consignor
      ? `Payout to ${request.consignor.name}`
      : 'Payout',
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
  if (!first) return { ...shown, note: 'Nothing is to pay yet.' };
  if (role !== 'owner')
    return { ...shown, note: 'Only the owner can make a payout.' };
  if (second)
    return { ...shown, note: `Say whom to pay, such as “Pay ${first.name}”.` };
  if (!method)
    return {
      ...shown,
      note: 'A payout is made in cash, by transfer or by SEPA file.',
    };
  const cash =
    method === 'cash' ? (await runningReport(db, shop)).expectedCash : Infinity;
  const notes = [
    'This is all that is due today.',
    !request.method &&
      'For another way to pay, add “in cash” or “by SEPA file”.',
    cash < first.toPay &&
      `The register should hold only ${formatMoney(cash)}, which is less.`,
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
      summary: `Pay ${first.name} ${formatMoney(first.toPay)} (${payoutMethodLabels[method]})`,
    },
  };
}

async function proposePrices(
  scope: Scope,
  { filters, change }: Request<'price_change'>,
): Promise<Proposal> {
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
    reading: ['Price change', ...describeFilters(filters)].join(', '),
    link: stockLink(filters, scope.today),
    rows: [],
  };
  if (found.length > MOST_PIECES)
    return {
      ...shown,
      note: `I can change ${MOST_PIECES} prices at a time. Narrow it down.`,
    };
  if (pieces.length === 0)
    return { ...shown, note: 'No piece in stock would change.' };
  if (pieces.some(({ to }) => to <= 0 || to > MAX_CENTS))
    return {
      ...shown,
      note: 'This would make a price 0 or less, or above €1,000,000.',
    };
  return {
    ...shown,
    rows: pieces.slice(0, ROWS_SHOWN).map(({ id, title, from, to }) => ({
      label: title,
      detail: `Instead of ${formatMoney(from)}`,
      value: to,
      link: `stock/${id}`,
    })),
    note: `${pieces.length > ROWS_SHOWN ? `The first ${ROWS_SHOWN} are listed below. ` : ''}Afterwards, reprint the labels.`,
    action: {
      plan: {
        kind: 'price_change',
        pieces: pieces.map(({ id, from, to }) => ({ id, from, to })),
      },
      summary: describeChange(change, pieces.length),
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
  conflict(
    'figures_changed',
    'The figures have changed since this was proposed. Ask again.',
  );

export async function carryOut(
  write: ShopWrite,
  role: Role,
  id: string,
  plan: Plan,
): Promise<ActionResult> {
  const { db, shopId, today } = write;
  if (plan.kind === 'payout') {
    const { consignorId, method, amount, name } = plan;
    if (role !== 'owner')
      throw forbidden('Only the shop’s owner can make a payout.');
    if ((await balanceOf(db, shopId, today, consignorId)).toPay !== amount)
      throw changed();
    await payOut(write, { id, consignorId, method });
    return {
      id,
      kind: plan.kind,
      amount,
      summary: `Payout of ${formatMoney(amount)} to ${name} recorded.`,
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
    summary: `${counted(itemIds.length, 'price')} changed. Now reprint the labels.`,
    screenLink: 'labels',
  };
}
