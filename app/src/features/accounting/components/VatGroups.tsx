import type { JSX } from 'react';

import { periodDays } from '@consign/domain/accounting/period';
import { getVatSummary } from '@consign/domain/accounting/routes';
import type { VatRow } from '@consign/domain/accounting/schemas';
import { vatSchemeNames } from '@consign/domain/items/names';
import { sum } from '@consign/domain/money/arithmetic';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const schemeNames = () => ({
  ...vatSchemeNames(i18n),
  commission: i18n.t('On commission'),
});

const basisOf = ({ scheme, net, cost, commission }: VatRow) =>
  facts(
    i18n.t('Sold {amount}', { amount: i18n.money(net) }),
    scheme === 'margin' &&
      i18n.t('Cost {amount}', { amount: i18n.money(cost) }),
    scheme === 'commission' &&
      i18n.t('Commission {amount}', { amount: i18n.money(commission) }),
  );

function missingCosts(rows: VatRow[]): string | undefined {
  const count = sum(rows.map(row => row.withoutCost));
  if (count === 0) return undefined;
  return i18n.t(
    '{count, plural, one {# margin piece} other {# margin pieces}} sold with no purchase price, which counts as 0. The export marks each one.',
    { count },
  );
}

export function VatGroups({ period }: { period: string }): JSX.Element {
  const summary = useApi(getVatSummary, { query: { period } });
  return (
    <Loaded
      query={summary}
      isEmpty={({ rows }) => rows.length === 0}
      empty={{ message: i18n.t('No sales in this period.') }}
    >
      {({ rows, gross, refunds, net, vat }) => (
        <>
          <Group caption={i18n.t('Sales')}>
            <Row
              label={i18n.t('Sold')}
              value={i18n.money(gross)}
              onPress={() => go('Sales', periodDays(period))}
            />
            <Row label={i18n.t('Refunded')} value={i18n.money(-refunds)} />
            <Row label={i18n.t('Net sales')} value={i18n.money(net)} bold />
          </Group>
          <Group caption={i18n.t('VAT')} footer={missingCosts(rows)}>
            {rows.map(row => (
              <Row
                key={`${row.scheme} ${row.vatRate}`}
                label={`${schemeNames()[row.scheme]}, ${i18n.percent(row.vatRate)}`}
                detail={basisOf(row)}
                value={i18n.money(row.vat)}
              />
            ))}
            <Row label={i18n.t('VAT collected')} value={i18n.money(vat)} bold />
          </Group>
        </>
      )}
    </Loaded>
  );
}
