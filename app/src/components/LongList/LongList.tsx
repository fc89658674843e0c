import { type JSX, type ReactNode, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { Box } from '@app/device/bare-views';
import { HAIRLINE, radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Group } from '../Group/Group';
import { GroupCaption, GroupFooter } from '../Group/GroupText';
import { pendingNotice, type QueryState, StaleBanner } from '../Loaded/Loaded';
import { Notice, type NoticeProps } from '../Notice/Notice';

interface Props<Entry> {
  /** Undefined while loading. */
  data: readonly Entry[] | undefined;
  /** Gives the loading and failed states. */
  query?: QueryState;
  keyOf: (entry: Entry) => string;
  renderRow: (entry: Entry, index: number) => ReactNode;
  caption?: string;
  /** Starts a new group, under this caption, wherever it changes. */
  sectionOf?: (entry: Entry) => string;
  /** Groups that scroll with the list, above it. */
  header?: ReactNode;
  footer?: string;
  empty: NoticeProps;
  onEndReached?: () => unknown;
  /** The list goes back to its top whenever this changes. */
  scrollKey?: string;
}

/** Any number of rows, drawn as groups. Goes in `<Screen scroll={false}>`. */
export function LongList<Entry>(props: Props<Entry>): JSX.Element {
  const { data, query, renderRow, caption, sectionOf, footer } = props;
  const backgroundColor = usePalette().group;
  const list = useRef<FlashListRef<Entry>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.scrollKey]);
  const sectionAt = (index: number) => {
    const entry = data?.[index];
    return entry === undefined ? null : (sectionOf?.(entry) ?? caption ?? '');
  };
  const pending = query ? pendingNotice(query) : { loading: true };
  return (
    <FlashList
      ref={list}
      data={data}
      keyExtractor={props.keyOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      maintainVisibleContentPosition={FROM_THE_TOP}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Box style={styles.header}>
          {query && <StaleBanner query={query} />}
          {props.header}
        </Box>
      }
      ListEmptyComponent={
        <Group>
          <Notice {...(data ? props.empty : pending)} />
        </Group>
      }
      ListFooterComponent={
        <Box style={styles.footer}>
          {footer && data?.length ? <GroupFooter>{footer}</GroupFooter> : null}
        </Box>
      }
      renderItem={({ item, index }) => {
        const section = sectionAt(index);
        const first = sectionAt(index - 1) !== section;
        const last = sectionAt(index + 1) !== section;
        return (
          <Box style={first && index > 0 && styles.nextSection}>
            {first && section ? <GroupCaption>{section}</GroupCaption> : null}
            <Box
              style={[
                styles.cell,
                first && styles.first,
                last && styles.last,
                { backgroundColor },
              ]}
            >
              <Box style={last && styles.clipSeparator}>
                {renderRow(item, index)}
              </Box>
            </Box>
          </Box>
        );
      }}
    />
  );
}

const FROM_THE_TOP = { disabled: true };
// On the web, any scroll would take the focus out of the search field.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

const styles = StyleSheet.create({
  header: { paddingTop: space.s },
  footer: { paddingBottom: space.xl },
  nextSection: { paddingTop: space.xl },
  cell: { marginHorizontal: space.l, overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  last: {
    borderBottomLeftRadius: radius.group,
    borderBottomRightRadius: radius.group,
  },
  clipSeparator: { marginBottom: -HAIRLINE },
});
