import type { JSX } from 'react';

import { useInfiniteQuery } from '@tanstack/react-query';

import { listLedgerEntries } from '@consign/domain/consignors/routes';

import { call } from '@app/api/client';
import { SERVER_DATA } from '@app/api/query-client';
import { LongList } from '@app/components/LongList/LongList';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';

import { EntryRow } from '../components/EntryRow';

const PAGE = 200;

export function LedgerScreen({ route }: ScreenProps<'Ledger'>): JSX.Element {
  const { id } = route.params;
  const query = useInfiniteQuery({
    queryKey: [SERVER_DATA, 'ledger', id],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) =>
      call(listLedgerEntries, {
        params: { id },
        query: { limit: PAGE, offset },
      }),
    getNextPageParam: (last, pages) => (last.more ? pages.length * PAGE : null),
  });
  // A sale made between two pages pushes an entry into both.
  const entries = query.data?.pages.flatMap(page => page.entries);
  const once = entries && [
    ...new Map(entries.map(entry => [entry.id, entry])).values(),
  ];
  return (
    <Screen scroll={false}>
      <LongList
        data={once}
        query={query}
        keyOf={entry => entry.id}
        sectionOf={entry => i18n.month(entry.day.slice(0, 7))}
        renderRow={entry => <EntryRow entry={entry} />}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage()
        }
        empty={{ message: i18n.t('Nothing has sold yet.') }}
      />
    </Screen>
  );
}
