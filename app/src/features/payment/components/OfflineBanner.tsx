import type { JSX } from 'react';

import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';

export function OfflineBanner(): JSX.Element | null {
  if (useOnline()) return null;
  return <Banner flush icon="offline" message="Payment needs a connection" />;
}
