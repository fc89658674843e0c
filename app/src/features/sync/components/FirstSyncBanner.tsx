import type { JSX } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

/** Says why a piece may not be found yet, during a download of several pages. */
export function FirstSyncBanner(): JSX.Element | null {
  const stockIsPartial = useAppSelector(({ sync }) => sync.stockIsPartial);
  const progress = useAppSelector(({ sync }) =>
    sync.filled ? null : sync.progress,
  );
  if (!stockIsPartial && progress === null) return null;
  return (
    <Banner
      tone="tint"
      icon="syncing"
      message={
        stockIsPartial
          ? i18n.t('Downloading the stock. Some pieces are not here yet.')
          : i18n.t('The stock is ready. Downloading the history: {percent}.', {
              percent: i18n.percent(progress ?? 0),
            })
      }
    />
  );
}
