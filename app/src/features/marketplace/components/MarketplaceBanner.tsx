import type { JSX } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import type { MarketplaceState } from '../hooks/useMarketplace';

/** Says why a list may lack the marketplace's latest news. */
export function MarketplaceBanner({
  status,
  unreachable,
  refresh,
}: MarketplaceState): JSX.Element | null {
  if (unreachable) {
    return (
      <Banner
        icon="unreachable"
        message={i18n.t(
          'The marketplace is not answering. This is what was last saved.',
        )}
        action={{ label: i18n.t('Try again'), onPress: refresh }}
      />
    );
  }
  if (!status?.name || status.linked) return null;
  return (
    <Banner
      tone="tint"
      icon="link"
      message={i18n.t('The marketplace is not linked, so nothing new arrives.')}
      action={{
        label: i18n.t({ id: 'Link (verb)', message: 'Link' }),
        onPress: () => go('MarketplaceLink'),
      }}
    />
  );
}
