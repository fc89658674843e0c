import type { IconAction } from '@app/components/Button/IconButton';
import type { SyncStatus } from '@app/features/sync/hooks/useSyncStatus';

export const syncIcons: Record<
  SyncStatus['kind'],
  Pick<IconAction, 'icon' | 'color'>
> = {
  synced: { icon: 'synced' },
  syncing: { icon: 'syncing' },
  offline: { icon: 'offline', color: 'warning' },
  attention: { icon: 'syncProblem', color: 'danger' },
};
