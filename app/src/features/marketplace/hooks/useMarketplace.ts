import { useEffect } from 'react';

import {
  getMarketplace,
  refreshMarketplace,
} from '@consign/domain/marketplace/routes';
import type { MarketplaceStatus } from '@consign/domain/marketplace/schemas';

import { isUnreachable } from '@app/api/errors';
import { useApi, useApiMutation } from '@app/api/hooks';

export interface MarketplaceState {
  status: MarketplaceStatus | undefined;
  refresh: () => void;
  refreshing: boolean;
  /** Our server answered, but the marketplace did not. */
  unreachable: boolean;
}

/** The link to the marketplace, whose news is fetched as a screen opens. */
export function useMarketplace(): MarketplaceState {
  const status = useApi(getMarketplace, {}, { keepSaved: true }).data;
  const { mutate, isPending, error } = useApiMutation(refreshMarketplace, {
    refreshOnly: true,
  });
  const linked = status?.linked;
  useEffect(() => {
    if (linked) mutate({});
  }, [linked, mutate]);
  return {
    status,
    refresh: () => mutate({}),
    refreshing: isPending,
    unreachable: Boolean(linked && error && !isUnreachable(error)),
  };
}
