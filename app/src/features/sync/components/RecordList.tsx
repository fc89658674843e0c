import { type JSX, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { LongList } from '@app/components/LongList/LongList';
import type { NoticeProps } from '@app/components/Notice/Notice';
import {
  countRecords,
  readRecords,
  type RecordSource,
} from '@app/db/record-source';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

const PAGE = 60;
/** How many places are added each time the end comes near. */
const STRIDE = 5 * PAGE;

interface Props<T> {
  source: RecordSource;
  renderRecord: (record: T) => ReactNode;
  caption?: (count: number) => string;
  header?: ReactNode;
  footer?: string;
  empty: NoticeProps;
}

/**
 * A list of the device's records. It holds only their places: each row asks for
 * its own page, and pages that scroll out of sight are dropped from memory.
 */
export function RecordList<T>(props: Props<T>): JSX.Element {
  const { source, renderRecord, caption, empty, ...list } = props;
  const filling = useAppSelector(state => state.sync.filled === false);
  // Under another screen, it would read again at each sale and slow the till.
  const enabled = useIsFocused();
  const top = useLocalQuery(
    ['record-list', source],
    async db => ({
      source,
      count: await countRecords(db, source),
      records: await readRecords<T>(db, source, PAGE),
    }),
    { keepPrevious: true, enabled },
  );
  const shown = top.data;
  const listed = JSON.stringify(shown?.source);
  // Other filters start again from the top.
  const [scrolled, setScrolled] = useState({ listed, reach: STRIDE });
  const reach = scrolled.listed === listed ? scrolled.reach : STRIDE;
  const places = useMemo(
    () =>
      shown &&
      Array.from({ length: Math.min(reach, shown.count) }, (_, at) => at),
    [shown, reach],
  );

  function renderRow(place: number) {
    const record = shown?.records[place];
    if (record) return renderRecord(record);
    return (
      shown && (
        <LaterRow {...{ place, enabled, renderRecord }} source={shown.source} />
      )
    );
  }
  return (
    <LongList
      {...list}
      scrollKey={listed}
      data={places}
      query={top}
      keyOf={String}
      renderRow={renderRow}
      caption={shown && caption?.(shown.count)}
      empty={filling ? stillSyncing() : empty}
      onEndReached={() =>
        setScrolled({ listed, reach: (places?.length ?? 0) + STRIDE })
      }
    />
  );
}

const stillSyncing = (): NoticeProps => ({
  icon: 'syncing',
  message: i18n.t(
    'This device has not received the whole shop yet. Stay connected.',
  ),
});

function LaterRow<T>({
  source,
  place,
  enabled,
  renderRecord,
}: Pick<Props<T>, 'source' | 'renderRecord'> & {
  place: number;
  enabled: boolean;
}) {
  const start = place - (place % PAGE);
  const page = useLocalQuery(
    ['record-page', source, start],
    db => readRecords<T>(db, source, PAGE, start),
    { enabled },
  );
  const record = page.data?.[place - start];
  return record ? renderRecord(record) : <View style={styles.waiting} />;
}

const styles = StyleSheet.create({ waiting: { height: 56 } });
