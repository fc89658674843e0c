import { type JSX, useEffect, useState } from 'react';

import type { SalesFilter } from '@consign/domain/sales/requests';
import { shopDay } from '@consign/domain/time/shop-time';

import { LongList } from '@app/components/LongList/LongList';
import type { NoticeProps } from '@app/components/Notice/Notice';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { SaleRow } from '../components/SaleRow';
import { SalesFilters } from '../components/SalesFilters';
import { SalesTotals } from '../components/SalesTotals';
import { filterFromLink, receiptNumberIn } from '../filter';
import { useSalesPages } from '../hooks/useSalesPages';

const TYPING_MS = 200;

const noSalesYet = (): NoticeProps => ({
  icon: 'sales',
  title: i18n.t('No sales yet'),
  message: i18n.t('Every sale made at the till is listed here.'),
  action: { label: i18n.t('Open the till'), onPress: () => go('Till') },
});

export function SalesScreen({
  route,
  navigation,
}: ScreenProps<'Sales'>): JSX.Element {
  const { timeZone } = useShop();
  const filter = filterFromLink(route.params);
  const change = (part: SalesFilter) => navigation.setParams(part);

  // The link holds the search once typing pauses.
  const [typing, setTyping] = useState<string | null>(null);
  useEffect(() => {
    if (typing === null) return;
    const timer = setTimeout(() => {
      navigation.setParams({ customer: typing || undefined });
      setTyping(null);
    }, TYPING_MS);
    return () => clearTimeout(timer);
  }, [typing, navigation]);

  const number = receiptNumberIn(filter.customer ?? '');
  const sales = useSalesPages(number === undefined ? filter : { number });
  const today = sales.data?.today ?? shopDay(new Date(), timeZone);
  const noMatch: NoticeProps = {
    icon: 'find',
    message:
      number === undefined
        ? i18n.t('No sale matches these filters.')
        : i18n.t('No receipt has this number.'),
    action: {
      label: i18n.t('Show all sales'),
      onPress: () => navigation.replaceParams({}),
    },
  };

  return (
    <Screen
      scroll={false}
      actions={[
        {
          icon: 'journal',
          label: i18n.t('Sales journal'),
          onPress: () => go('Journal'),
        },
      ]}
      top={
        <>
          <SearchField
            label={i18n.t('Customer or receipt number')}
            value={typing ?? route.params?.customer ?? ''}
            onChangeText={setTyping}
          />
          <SalesFilters filter={filter} today={today} onChange={change} />
        </>
      }
    >
      <LongList
        data={sales.data?.sales}
        query={sales}
        keyOf={sale => sale.id}
        renderRow={sale => <SaleRow sale={sale} />}
        sectionOf={sale =>
          i18n.nearDay(shopDay(sale.paidAt ?? sale.createdAt, timeZone), today)
        }
        header={number === undefined && <SalesTotals filter={filter} />}
        empty={Object.keys(filter).length > 0 ? noMatch : noSalesYet()}
        onEndReached={() =>
          sales.hasNextPage &&
          !sales.isFetchingNextPage &&
          sales.fetchNextPage()
        }
      />
    </Screen>
  );
}
