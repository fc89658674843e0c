import type {
  CardEntry,
  CardMark,
  CardTotals,
  Movement,
} from '@consign/domain/reconciliation/schemas';
import { methodName } from '@consign/domain/sales/methods';
import { facts } from '@consign/domain/text/facts';

import { i18n } from '@app/language/i18n';

export const markName = (mark: CardMark): string =>
  ({
    handConfirmed: i18n.t('confirmed by hand'),
    unverified: i18n.t('unverified'),
    unsettled: i18n.t('not settled'),
  })[mark];

/** The device, or the method when the amount was typed with none chosen. */
export const sourceName = ({
  deviceId,
  deviceName,
  method,
}: Pick<CardEntry, 'deviceId' | 'deviceName' | 'method'>): string =>
  deviceId ? deviceName : methodName(i18n, method);

export const whenOf = ({ day, time }: Movement): string =>
  time ? `${i18n.day(day)}, ${time}` : i18n.day(day);

export const rowCount = (count: number): string =>
  i18n.t('{count, plural, one {# row} other {# rows}}', { count });

/** What leads to a net amount, and on a second line what is not certain. */
export function breakdown(totals: CardTotals): string {
  const { gross, refunds, fees, net, handConfirmed, unverified, unsettled } =
    totals;
  const amounts = facts(
    gross !== net && i18n.t('Gross {amount}', { amount: i18n.money(gross) }),
    refunds > 0 && i18n.t('Refunds {amount}', { amount: i18n.money(refunds) }),
    fees > 0 && i18n.t('Fees {amount}', { amount: i18n.money(fees) }),
  );
  const marks = facts(
    handConfirmed > 0 &&
      i18n.t('{count} confirmed by hand', { count: handConfirmed }),
    unverified > 0 && i18n.t('{count} unverified', { count: unverified }),
    unsettled > 0 && i18n.t('{count} not settled', { count: unsettled }),
  );
  return [amounts, marks].filter(Boolean).join('\n');
}
