import type { JSX } from 'react';

import { listOrders } from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';

import { useApi } from '@app/api/hooks';
import type { IconAction } from '@app/components/Button/IconButton';
import { LongList } from '@app/components/LongList/LongList';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { MarketplaceBanner } from '../components/MarketplaceBanner';
import { OrderButtons } from '../components/OrderButtons';
import { OrderRow } from '../components/OrderRow';
import { useEntered } from '../hooks/useEntered';
import { useMarketplace } from '../hooks/useMarketplace';

const stages = () => [
  i18n.t('To check'),
  i18n.t('In stock, receipt to confirm'),
  i18n.t({ id: 'Done (orders)', message: 'Done' }),
];
const stageOf = (order: Order) =>
  order.inStock ? 1 + Number(order.receivedConfirmed) : 0;

export function ToReceiveScreen(): JSX.Element {
  const marketplace = useMarketplace();
  const query = useApi(listOrders, {}, { keepSaved: true });
  const orders = useEntered(query.data?.orders)?.sort(
    (a, b) => stageOf(a) - stageOf(b),
  );

  const add: IconAction = {
    icon: 'add',
    label: i18n.t('Add an order'),
    onPress: () => go('OrderForm'),
  };
  const refresh: IconAction = {
    icon: 'retry',
    label: i18n.t('Refresh'),
    disabled: marketplace.refreshing,
    onPress: marketplace.refresh,
  };
  return (
    <Screen
      scroll={false}
      actions={marketplace.status?.linked ? [refresh, add] : [add]}
    >
      <LongList
        data={orders}
        query={query}
        header={<MarketplaceBanner {...marketplace} />}
        keyOf={order => order.id}
        sectionOf={order => stages()[stageOf(order)] ?? ''}
        renderRow={order => (
          <>
            <OrderRow
              order={order}
              onPress={() => go('Order', { id: order.id })}
            />
            <OrderButtons key={order.id} order={order} />
          </>
        )}
        footer={i18n.t(
          'Check puts the piece in stock. Received confirms that the order arrived.',
        )}
        empty={{
          icon: 'toReceive',
          title: i18n.t('Nothing to receive'),
          message: marketplace.status?.name
            ? i18n.t('What you buy on the marketplace arrives here.')
            : i18n.t(
                'There is no marketplace to link yet. Add what you buy online by hand, with its invoice.',
              ),
          action: add,
        }}
      />
    </Screen>
  );
}
