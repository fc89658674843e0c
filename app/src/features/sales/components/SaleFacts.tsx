import type { JSX } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import type { Sale, SaleLine } from '@consign/domain/sales/schemas';
import { unrefundedLines } from '@consign/domain/sales/transfers';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** A figure of the lines that still count, beside what it was before any refund. */
function netRow(sale: Sale, amountOf: (line: SaleLine) => number) {
  const whole = sum(sale.lines.map(amountOf));
  const net = sum(unrefundedLines(sale).map(amountOf));
  return {
    value: i18n.money(net),
    detail:
      net === whole
        ? undefined
        : i18n.t('{amount} before refunds', { amount: i18n.money(whole) }),
  };
}

export function SaleFacts({ sale }: { sale: Sale }): JSX.Element {
  const { timeZone } = useShop();
  const { customer, lines, voidedAt, holdId } = sale;
  const counts = sale.status !== 'failed' && lines.length > 0;
  const when = (instant: string) => i18n.instant(instant, timeZone);
  return (
    <Group caption={i18n.t('Details')}>
      <Row label={i18n.t('Date')} value={when(sale.paidAt ?? sale.createdAt)} />
      {voidedAt && <Row label={i18n.t('Voided')} value={when(voidedAt)} />}
      <Row
        label={i18n.t('Served by')}
        detail={
          sale.approvedBy
            ? i18n.t('The owner approved the discount')
            : undefined
        }
        value={sale.userName}
      />
      {customer && (
        <Row
          label={i18n.t('Customer')}
          detail={customer.name && customer.email}
          value={customer.name || customer.email}
          onPress={() =>
            go('Sales', { customer: customer.email || customer.name })
          }
        />
      )}
      {holdId && (
        <Row
          label={i18n.t('See the hold')}
          onPress={() => go('Hold', { id: holdId })}
        />
      )}
      {counts && (
        <Row label={i18n.t('VAT')} {...netRow(sale, line => line.vat)} />
      )}
      {counts && lines.some(line => line.consignorId) && (
        <Row
          label={i18n.t('Consignors’ share')}
          {...netRow(sale, line => line.consignorShare ?? 0)}
        />
      )}
    </Group>
  );
}
