import type { JSX, ReactNode } from 'react';

import { useInfiniteQuery } from '@tanstack/react-query';

import { listJournal } from '@consign/domain/journal/routes';
import type {
  JournalEntry,
  JournalKind,
} from '@consign/domain/journal/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { facts } from '@consign/domain/text/facts';
import { formatDay, formatTime } from '@consign/domain/time/format';

import { call } from '@app/api/client';
import { SERVER_DATA } from '@app/api/query-client';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

const kindLabels: Record<JournalKind, string> = {
  sale: 'Sale',
  refund: 'Refund',
  void: 'Voided sale',
  voucher: 'Gift card or deposit',
  voucher_refund: 'Gift card or deposit refunded',
  correction: 'Payment put right',
  float: 'Float set',
  close: 'Register closed',
};

function EntryRow({ entry }: { entry: JournalEntry }) {
  const { timeZone } = useShop();
  const { seq, kind, number, at, amount, saleId } = entry;
  const receipt = number === null ? '' : ` ${formatReceiptNumber(number)}`;
  return (
    <Row
      label={kindLabels[kind] + receipt}
      detail={facts(`Entry ${seq}`, formatTime(at, timeZone))}
      value={amount === 0 ? undefined : formatMoney(amount)}
      valueTone="text"
      onPress={saleId ? () => go('Sale', { id: saleId }) : undefined}
    />
  );
}

export function JournalEntries({ header }: { header: ReactNode }): JSX.Element {
  const query = useInfiniteQuery({
    queryKey: [SERVER_DATA, 'journal pages'],
    queryFn: ({ pageParam: before }) =>
      call(listJournal, { query: { before } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam({ entries }) {
      const oldest = entries.at(-1)?.seq ?? 1;
      return oldest > 1 ? oldest : undefined;
    },
    select: ({ pages }) => pages.flatMap(page => page.entries),
  });
  return (
    <LongList
      data={query.data}
      query={query}
      header={header}
      keyOf={entry => String(entry.seq)}
      sectionOf={entry => formatDay(entry.day)}
      renderRow={entry => <EntryRow entry={entry} />}
      empty={{
        icon: 'journal',
        message: 'Every sale, refund, correction and close is written here.',
      }}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()
      }
    />
  );
}
