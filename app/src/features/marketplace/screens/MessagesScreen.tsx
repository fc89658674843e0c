import type { JSX } from 'react';

import { listThreads } from '@consign/domain/marketplace/routes';
import { formatMoney } from '@consign/domain/money/format';
import { formatNearDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Badge } from '@app/components/Badge/Badge';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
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
                label: 'Refresh',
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
            detail={`${sellerName} | ${formatNearDay(shopDay(updatedAt, timeZone), today)}`}
            trailing={
              offer?.status === 'open' ? (
                <Badge
                  tone="tint"
                  label={`Offer ${formatMoney(offer.price)}`}
                />
              ) : undefined
            }
            onPress={() => go('Conversation', { id })}
          />
        )}
        empty={{
          icon: 'messages',
          title: 'No messages',
          message: marketplace.status?.name
            ? 'Messages and offers from sellers arrive here.'
            : 'There is no marketplace to link yet. Write to sellers in the marketplace’s own app.',
        }}
      />
    </Screen>
  );
}
