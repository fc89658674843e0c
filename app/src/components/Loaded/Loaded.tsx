import type { JSX, ReactNode } from 'react';

import { errorMessage } from '@app/api/errors';
import { i18n } from '@app/language/i18n';

import { Banner } from '../Banner/Banner';
import { Group } from '../Group/Group';
import { Notice, type NoticeProps } from '../Notice/Notice';

/** The part of a TanStack query that the kit reads. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused?: boolean;
  refetch: () => unknown;
}

/** What to show while a query has no data. */
export function pendingNotice(query: QueryState): NoticeProps {
  if (!query.error && !query.isPaused) return { loading: true };
  return {
    icon: query.error ? 'error' : 'offline',
    message: query.error
      ? errorMessage(query.error)
      : i18n.t('This needs a connection.'),
    action: { label: i18n.t('Try again'), onPress: query.refetch },
  };
}

/** Says that what is shown could not be refreshed. */
export function StaleBanner({
  query,
}: {
  query: QueryState;
}): JSX.Element | null {
  if (query.data === undefined || !query.error) return null;
  return (
    <Banner
      icon="offline"
      message={i18n.t('Could not refresh. This may be out of date.')}
      action={{ label: i18n.t('Try again'), onPress: query.refetch }}
    />
  );
}

interface Props<Data> {
  query: QueryState<Data>;
  isEmpty?: (data: Data) => boolean;
  empty?: NoticeProps;
  children: (data: Data) => ReactNode;
}

/** Shows a query's groups, or its loading, failed or empty state. */
export function Loaded<Data>({
  query,
  isEmpty,
  empty,
  children,
}: Props<Data>): JSX.Element {
  const { data } = query;
  if (data === undefined) {
    return (
      <Group>
        <Notice {...pendingNotice(query)} />
      </Group>
    );
  }
  return (
    <>
      <StaleBanner query={query} />
      {isEmpty?.(data) ? (
        <Group>
          <Notice {...empty} />
        </Group>
      ) : (
        children(data)
      )}
    </>
  );
}
