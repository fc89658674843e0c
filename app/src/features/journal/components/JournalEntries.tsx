import type { JSX, ReactNode } from 'react';

import { useInfiniteQuery } from '@tanstack/react-query';

import { listJournal } from '@consign/domain/journal/routes';
import type {
  JournalEntry,
  JournalKind,
} from '@consign/domain/journal/schemas';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { facts } from '@consign/domain/text/facts';
import { shopTime } from '@consign/domain/time/shop-time';

import { call } from '@app/api/client';
import { SERVER_DATA } from '@app/api/query-client';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const kindLabels = (): Record<JournalKind, string> => ({
  sale: i18n.t('Sale'),
  refund: i18n.t({ id: 'Refund (noun)', message: 'Refund' }),
  void: i18n.t('Voided sale'),
  voucher: i18n.t('Gift card or deposit'),
  voucher_refund: i18n.t('Gift card or deposit refunded'),
  correction: i18n.t('Payment put right'),
  float: i18n.t('Float set'),
  close: i18n.t('Register closed'),
  restore: i18n.t('Backup restored'),
  month_seal: i18n.t('Month sealed'),
  year_seal: i18n.t('Year sealed'),
});

function EntryRow({ entry }: { entry: JournalEntry }) {
  const { timeZone } = useShop();
  const { seq, kind, number, at, amount, saleId } = entry;
  const receipt = number === null ? '' : ` ${formatReceiptNumber(number)}`;
  return (
    <Row
      label={kindLabels()[kind] + receipt}
      detail={facts(
        i18n.t('Entry {entry}', { entry: seq }),
        shopTime(at, timeZone),
      )}
      value={amount === 0 ? undefined : i18n.money(amount)}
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
      sectionOf={entry => i18n.day(entry.day)}
      renderRow={entry => <EntryRow entry={entry} />}
      empty={{
        icon: 'journal',
        message: i18n.t(
          'Every sale, refund, correction and close is written here.',
        ),
      }}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()
      }
    />
  );
}
