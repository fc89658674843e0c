import type { JSX } from 'react';

import { cashLines } from '@consign/domain/drawer/rules';
import type { DrawerReport } from '@consign/domain/drawer/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { facts } from '@consign/domain/text/facts';
import { formatInstant } from '@consign/domain/time/format';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { methodIcon } from '@app/features/sales/wording';
import { useShop } from '@app/features/session/hooks/useSession';

import { words } from '../wording';

interface Props {
  report: DrawerReport;
}

export function CashGroup({
  report,
  onFloat,
}: Props & { onFloat?: () => void }): JSX.Element {
  const { timeZone } = useShop();
  const caption = report.openedAt
    ? `Cash since ${formatInstant(report.openedAt, timeZone)}`
    : 'Cash in the drawer';
  return (
    <Group caption={caption}>
      {cashLines(report).map(({ kind, amount }) => (
        <Row
          key={kind}
          label={words.cash[kind]}
          value={formatMoney(amount)}
          onPress={kind === 'float' ? onFloat : undefined}
        />
      ))}
      <Row
        bold
        label={words.expected}
        value={formatMoney(report.expectedCash)}
      />
    </Group>
  );
}

/** The sales, methods and cash moves since the drawer opened. */
export function ActivityGroups({ report }: Props): JSX.Element {
  const { timeZone } = useShop();
  const { salesCount, sales, refunds, vat, methods, moves } = report;
  return (
    <>
      <Group caption={words.sales}>
        <Row label={words.salesCount} value={String(salesCount)} />
        {refunds > 0 && (
          <>
            <Row label={words.sales} value={formatMoney(sales)} />
            <Row label={words.refunds} value={formatMoney(-refunds)} />
          </>
        )}
        <Row
          bold
          label={refunds > 0 ? words.net : words.sales}
          detail={`With ${formatMoney(vat)} of VAT`}
          value={formatMoney(sales - refunds)}
        />
      </Group>
      {methods.length > 0 && (
        <Group
          caption="By method"
          footer="Each card total should match that device’s own report."
        >
          {methods.map(({ method, taken, givenBack }) => (
            <Row
              key={method}
              icon={methodIcon(method)}
              label={words.methods[method]}
              detail={
                givenBack > 0
                  ? `${formatMoney(taken)} taken, ${formatMoney(givenBack)} given back`
                  : undefined
              }
              value={formatMoney(taken - givenBack)}
            />
          ))}
        </Group>
      )}
      {moves.length > 0 && (
        <Group caption="Cash in and out">
          {moves.map(move => (
            <Row
              key={move.id}
              icon={move.amount > 0 ? 'cashIn' : 'cashOut'}
              label={move.reason}
              detail={facts(
                formatInstant(move.createdAt, timeZone),
                move.userName,
              )}
              value={formatMoney(move.amount)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
