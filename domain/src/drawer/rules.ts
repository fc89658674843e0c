import { sum } from '../money/arithmetic';

import type { CashCount, CashMove, DrawerReport } from './schemas';

type CashParts = Pick<DrawerReport, 'openingFloat' | 'methods' | 'moves'>;

/** The signed amounts that add up to the cash that should be in the drawer. */
export function cashLines(
  report: CashParts,
): Record<'float' | 'taken' | 'givenBack' | CashMove['kind'], number> {
  const cash = report.methods.find(totals => totals.method === 'cash');
  const moved = (kind: CashMove['kind']) =>
    sum(report.moves.filter(move => move.kind === kind).map(m => m.amount));
  return {
    float: report.openingFloat,
    taken: cash?.taken ?? 0,
    givenBack: 0 - (cash?.givenBack ?? 0),
    payout: moved('payout'),
    in: moved('in'),
    out: moved('out'),
  };
}

export const expectedCash = (report: CashParts): number =>
  sum(Object.values(cashLines(report)));

export const countTotal = (count: CashCount): number =>
  sum(count.map(pile => pile.value * pile.count));

export const usualFloatLeft = (openingFloat: number, counted: number): number =>
  Math.min(openingFloat, counted);
