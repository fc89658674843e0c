import type { JSX, ReactNode } from 'react';

import { getJournalTotals } from '@consign/domain/journal/routes';
import type { TotalsPeriod } from '@consign/domain/journal/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { facts } from '@consign/domain/text/facts';
import { counted } from '@consign/domain/text/words';
import { formatDay, formatMonth } from '@consign/domain/time/format';
import { type DayRange, monthDays } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { go } from '@app/navigation/navigate';

const periods: Record<
  TotalsPeriod,
  { name: (period: string) => string; days: (period: string) => DayRange }
> = {
  day: { name: formatDay, days: day => ({ from: day, to: day }) },
  month: { name: formatMonth, days: monthDays },
  year: {
    name: String,
    days: year => ({ from: `${year}-01-01`, to: `${year}-12-31` }),
  },
};

export function PeriodTotals(props: {
  by: TotalsPeriod;
  header: ReactNode;
}): JSX.Element {
  const { by, header } = props;
  const query = useApi(getJournalTotals, { query: { by, limit: 1000 } });
  return (
    <LongList
      data={query.data?.totals}
      query={query}
      header={header}
      keyOf={total => total.period}
      renderRow={({ period, count, refunds, vat, net }) => (
        <Row
          label={periods[by].name(period)}
          detail={facts(
            counted(count, 'sale'),
            `VAT ${formatMoney(vat)}`,
            refunds > 0 && `Refunds ${formatMoney(refunds)}`,
          )}
          value={formatMoney(net)}
          valueTone="text"
          onPress={() => go('Sales', periods[by].days(period))}
        />
      )}
      footer="Totals are less refunds, which count on the day they were made."
      empty={{ icon: 'journal', message: 'Totals start with the first sale.' }}
    />
  );
}
