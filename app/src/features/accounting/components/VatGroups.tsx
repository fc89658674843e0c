import type { JSX } from 'react';

import { periodDays } from '@consign/domain/accounting/period';
import { getVatSummary } from '@consign/domain/accounting/routes';
import type { VatRow } from '@consign/domain/accounting/schemas';
import { vatSchemeNames } from '@consign/domain/items/names';
import { sum } from '@consign/domain/money/arithmetic';
import { formatMoney } from '@consign/domain/money/format';
import { counted } from '@consign/domain/text/words';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const schemeNames = { ...vatSchemeNames(i18n), commission: 'On commission' };

function basisOf({ scheme, net, cost, commission }: VatRow): string {
  const sold = `Sold ${formatMoney(net)}`;
  if (scheme === 'margin') return `${sold} | Cost ${formatMoney(cost)}`;
  return scheme === 'commission'
    ? `${sold} | Commission ${formatMoney(commission)}`
    : sold;
}

function missingCosts(rows: VatRow[]): string | undefined {
  const count = sum(rows.map(row => row.withoutCost));
  if (count === 0) return undefined;
  return `${counted(count, 'margin piece')} sold with no purchase price, which counts as 0. The export marks each one.`;
}

export function VatGroups({ period }: { period: string }): JSX.Element {
  const summary = useApi(getVatSummary, { query: { period } });
  return (
    <Loaded
      query={summary}
      isEmpty={({ rows }) => rows.length === 0}
      empty={{ message: 'No sales in this period.' }}
    >
      {({ rows, gross, refunds, net, vat }) => (
        <>
          <Group caption="Sales">
            <Row
              label="Sold"
              value={formatMoney(gross)}
              onPress={() => go('Sales', periodDays(period))}
            />
            <Row label="Refunded" value={formatMoney(-refunds)} />
            <Row label="Net sales" value={formatMoney(net)} bold />
          </Group>
          <Group caption="VAT" footer={missingCosts(rows)}>
            {rows.map(row => (
              <Row
                key={`${row.scheme} ${row.vatRate}`}
                label={`${schemeNames[row.scheme]}, ${row.vatRate}%`}
                detail={basisOf(row)}
                value={formatMoney(row.vat)}
              />
            ))}
            <Row label="VAT collected" value={formatMoney(vat)} bold />
          </Group>
        </>
      )}
    </Loaded>
  );
}
