import { shallowEqual } from 'react-redux';

import { useOnline } from '@app/api/online';
import { useAppSelector } from '@app/store/hooks';

import type { SyncState } from '../slice';

export interface SyncStatus {
  kind: 'synced' | 'syncing' | 'offline' | 'attention';
  /** A word or two, for the right of a row. */
  word: string;
}

function statusOf(sync: SyncState, online: boolean): SyncStatus {
  const { waiting, refused, progress, filled, problem } = sync;
  if (refused > 0) return { kind: 'attention', word: `${refused} refused` };
  if (!online) {
    return {
      kind: 'offline',
      word: waiting > 0 ? `Offline, ${waiting} to send` : 'Offline',
    };
  }
  if (problem) return { kind: 'attention', word: 'Failed' };
  if (progress !== null) {
    return {
      kind: 'syncing',
      word: `Syncing ${progress}%`,
    };
  }
  return waiting > 0 || !filled
    ? { kind: 'syncing', word: 'Syncing' }
    : { kind: 'synced', word: 'Up to date' };
}

export function useSyncStatus(): SyncStatus {
  const online = useOnline();
  return useAppSelector(state => statusOf(state.sync, online), shallowEqual);
}
