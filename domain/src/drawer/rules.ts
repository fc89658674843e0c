import { sum } from '../money/arithmetic';

import type { CashMove, DrawerReport } from './schemas';

type CashParts = Pick<DrawerReport, 'openingFloat' | 'methods' | 'moves'>;

export interface CashLine {
  kind: 'float' | 'taken' | 'givenBack' | CashMove['kind'];
  amount: number;
}

/** The signed amounts that add up to the cash that should be in the drawer. */
export function cashLines(report: CashParts): CashLine[] {
  const cash = report.methods.find(totals => totals.method === 'cash');
  const moved = (kind: CashMove['kind']) => ({
    kind,
    amount: sum(report.moves.filter(m => m.kind === kind).map(m => m.amount)),
  });
  const occasional: CashLine[] = [
    { kind: 'givenBack', amount: -(cash?.givenBack ?? 0) },
    moved('payout'),
    moved('in'),
    moved('out'),
  ];
  return [
    { kind: 'float', amount: report.openingFloat },
    { kind: 'taken', amount: cash?.taken ?? 0 },
    ...occasional.filter(line => line.amount !== 0),
  ];
}

export const expectedCash = (report: CashParts): number =>
  sum(cashLines(report).map(line => line.amount));

export const usualFloatLeft = (openingFloat: number, counted: number): number =>
  Math.min(openingFloat, counted);

/** The money that is in the methods' totals without being a sale. */
export const voucherLines = ({
  vouchers,
}: Pick<DrawerReport, 'vouchers'>): {
  kind: 'giftCards' | 'deposits';
  amount: number;
}[] =>
  (['giftCards', 'deposits'] as const)
    .map(kind => ({ kind, amount: vouchers?.[kind] ?? 0 }))
    .filter(line => line.amount !== 0);
