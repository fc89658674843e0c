import { type JSX, useState } from 'react';

import { listCloses } from '@consign/domain/drawer/routes';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { shownDifference } from '../wording';

const FIRST = 60;
const MOST = 1000;

export function PastClosesScreen(): JSX.Element {
  const { timeZone } = useShop();
  const [limit, setLimit] = useState(FIRST);
  const query = useApi(
    listCloses,
    { query: { limit } },
    { keepPrevious: true },
  );
  const closes = query.data?.closes;
  return (
    <Screen scroll={false}>
      <LongList
        data={closes}
        query={query}
        keyOf={close => close.id}
        renderRow={({ id, closedAt, userName, difference, report }) => (
          <Row
            label={i18n.instant(closedAt, timeZone)}
            detail={facts(
              i18n.t('{count, plural, one {# sale} other {# sales}}', {
                count: report.salesCount,
              }),
              i18n.money(report.sales - report.refunds),
              userName,
            )}
            {...shownDifference(difference)}
            onPress={() => go('DayReport', { id })}
          />
        )}
        empty={{
          icon: 'closeRegister',
          title: i18n.t('No closes yet'),
          message: i18n.t(
            'Count the cash and close the register at the end of the day.',
          ),
        }}
        footer={
          closes?.length === MOST
            ? i18n.t('Older closes are in the accountant’s export.')
            : undefined
        }
        onEndReached={() => closes?.length === FIRST && setLimit(MOST)}
      />
    </Screen>
  );
}
