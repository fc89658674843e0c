import type { JSX } from 'react';

import { listThreads } from '@consign/domain/marketplace/routes';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Badge } from '@app/components/Badge/Badge';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { MarketplaceBanner } from '../components/MarketplaceBanner';
import { useMarketplace } from '../hooks/useMarketplace';

export function MessagesScreen(): JSX.Element {
  const { timeZone } = useShop();
  const marketplace = useMarketplace();
  const query = useApi(listThreads, {}, { keepSaved: true });
  const today = shopDay(Date.now(), timeZone);
  return (
    <Screen
      scroll={false}
      actions={
        marketplace.status?.linked
          ? [
              {
                icon: 'retry',
                label: i18n.t('Refresh'),
                disabled: marketplace.refreshing,
                onPress: marketplace.refresh,
              },
            ]
          : []
      }
    >
      <LongList
        data={query.data?.threads}
        query={query}
        header={<MarketplaceBanner {...marketplace} />}
        keyOf={thread => thread.id}
        renderRow={({ id, subject, sellerName, offer, updatedAt }) => (
          <Row
            label={subject}
            detail={`${sellerName} | ${i18n.nearDay(shopDay(updatedAt, timeZone), today)}`}
            trailing={
              offer?.status === 'open' ? (
                <Badge
                  tone="tint"
                  label={i18n.t('Offer {price}', {
                    price: i18n.money(offer.price),
                  })}
                />
              ) : undefined
            }
            onPress={() => go('Conversation', { id })}
          />
        )}
        empty={{
          icon: 'messages',
          title: i18n.t('No messages'),
          message: marketplace.status?.name
            ? i18n.t('Messages and offers from sellers arrive here.')
            : i18n.t(
                'There is no marketplace to link yet. Write to sellers in the marketplace’s own app.',
              ),
        }}
      />
    </Screen>
  );
}
