import type { JSX } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

/** Says why a piece may not be found yet. */
export function FirstSyncBanner(): JSX.Element | null {
  const progress = useAppSelector(({ sync }) =>
    sync.filled ? null : sync.progress,
  );
  if (progress === null) return null;
  return (
    <Banner
      tone="tint"
      icon="syncing"
      message={i18n.t(
        'Downloading the stock: {percent}. Some pieces are not here yet.',
        { percent: i18n.percent(progress) },
      )}
    />
  );
}
