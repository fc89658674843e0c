import type { JSX } from 'react';

import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';

export function OfflineBanner(): JSX.Element | null {
  if (useOnline()) return null;
  return (
    <Banner
      flush
      icon="offline"
      message={i18n.t('Payment needs a connection')}
    />
  );
}
