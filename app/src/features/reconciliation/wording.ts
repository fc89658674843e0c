import { formatMoney } from '@consign/domain/money/format';
import {
  type CardMark,
  cardMark,
  type CardTotals,
  type Movement,
} from '@consign/domain/reconciliation/schemas';
import { facts } from '@consign/domain/text/facts';
import { formatDay } from '@consign/domain/time/format';

export const markNames: Record<CardMark, string> = {
  handConfirmed: 'confirmed by hand',
  unverified: 'unverified',
  unsettled: 'not settled',
};

export const whenOf = ({ day, time }: Movement): string =>
  time ? `${formatDay(day)}, ${time}` : formatDay(day);

/** What leads to a net amount, and on a second line what is not certain. */
export function breakdown(totals: CardTotals): string {
  const { gross, refunds, fees, net } = totals;
  const amounts = facts(
    gross !== net && `Gross ${formatMoney(gross)}`,
    refunds > 0 && `Refunds ${formatMoney(refunds)}`,
    fees > 0 && `Fees ${formatMoney(fees)}`,
  );
  const marks = facts(
    ...cardMark.options.map(
      mark => totals[mark] > 0 && `${totals[mark]} ${markNames[mark]}`,
    ),
  );
  return [amounts, marks].filter(Boolean).join('\n');
}
