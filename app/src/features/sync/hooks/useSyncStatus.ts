import { shallowEqual } from 'react-redux';

import { useOnline } from '@app/api/online';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

import type { SyncState } from '../slice';

export interface SyncStatus {
  kind: 'synced' | 'syncing' | 'offline' | 'attention';
  /** A word or two, for the right of a row. */
  word: string;
}

function statusOf(sync: SyncState, online: boolean): SyncStatus {
  const { waiting, progress, filled, problem } = sync;
  const refused = sync.refused - sync.offered;
  const toCheck = sync.offered + sync.clashes + sync.lostSales;
  if (refused > 0) {
    const word = i18n.t(
      '{refused, plural, one {# refused} other {# refused}}',
      { refused },
    );
    return { kind: 'attention', word };
  }
  if (toCheck > 0) {
    return {
      kind: 'attention',
      word: i18n.t('{count} to check', { count: toCheck }),
    };
  }
  if (!online) {
    return {
      kind: 'offline',
      word:
        waiting > 0
          ? i18n.t('Offline, {waiting} to send', { waiting })
          : i18n.t('Offline'),
    };
  }
  if (problem)
    return {
      kind: 'attention',
      word: i18n.t({ id: 'Failed (sync)', message: 'Failed' }),
    };
  if (progress !== null) {
    return {
      kind: 'syncing',
      word: i18n.t('Syncing {percent}', { percent: i18n.percent(progress) }),
    };
  }
  return waiting > 0 || !filled
    ? { kind: 'syncing', word: i18n.t('Syncing') }
    : { kind: 'synced', word: i18n.t('Up to date') };
}

export function useSyncStatus(): SyncStatus {
  const online = useOnline();
  return useAppSelector(state => statusOf(state.sync, online), shallowEqual);
}
