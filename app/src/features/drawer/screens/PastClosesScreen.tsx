import { type JSX, useState } from 'react';

import { listCloses } from '@consign/domain/drawer/routes';
import { formatMoney } from '@consign/domain/money/format';
import { facts } from '@consign/domain/text/facts';
import { counted } from '@consign/domain/text/words';
import { formatInstant } from '@consign/domain/time/format';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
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
            label={formatInstant(closedAt, timeZone)}
            detail={facts(
              counted(report.salesCount, 'sale'),
              formatMoney(report.sales - report.refunds),
              userName,
            )}
            {...shownDifference(difference)}
            onPress={() => go('DayReport', { id })}
          />
        )}
        empty={{
          icon: 'closeRegister',
          title: 'No closes yet',
          message:
            'Count the cash and close the register at the end of the day.',
        }}
        footer={
          closes?.length === MOST
            ? 'Older closes are in the accountant’s export.'
            : undefined
        }
        onEndReached={() => closes?.length === FIRST && setLimit(MOST)}
      />
    </Screen>
  );
}
