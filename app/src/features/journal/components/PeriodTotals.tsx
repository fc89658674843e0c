import type { JSX, ReactNode } from 'react';

import { getJournalTotals, listSeals } from '@consign/domain/journal/routes';
import type { TotalsPeriod } from '@consign/domain/journal/schemas';
import { facts } from '@consign/domain/text/facts';
import { type DayRange, monthDays } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { YearArchives } from './YearArchives';

const periods: Record<
  TotalsPeriod,
  { name: (period: string) => string; days: (period: string) => DayRange }
> = {
  day: { name: day => i18n.day(day), days: day => ({ from: day, to: day }) },
  month: { name: month => i18n.month(month), days: monthDays },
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
  const seals = useApi(listSeals, {}, { enabled: by !== 'day' }).data?.seals;
  const { isOwner } = useSession();
  const years =
    by === 'year' && isOwner
      ? query.data?.totals.map(total => total.period)
      : undefined;
  return (
    <LongList
      data={query.data?.totals}
      query={query}
      header={
        <>
          {header}
          {years && years.length > 0 && <YearArchives years={years} />}
        </>
      }
      keyOf={total => total.period}
      renderRow={({ period, count, refunds, vat, net }) => (
        <Row
          label={periods[by].name(period)}
          detail={facts(
            i18n.t('{count, plural, one {# sale} other {# sales}}', { count }),
            i18n.t('VAT {amount}', { amount: i18n.money(vat) }),
            refunds > 0 &&
              i18n.t('Refunds {amount}', { amount: i18n.money(refunds) }),
            seals?.some(seal => seal.period === period) && i18n.t('Sealed'),
          )}
          value={i18n.money(net)}
          valueTone="text"
          onPress={() => go('Sales', periods[by].days(period))}
        />
      )}
      footer={i18n.t(
        'Totals are less refunds, which count on the day they were made.',
      )}
      empty={{
        icon: 'journal',
        message: i18n.t('Totals start with the first sale.'),
      }}
    />
  );
}
