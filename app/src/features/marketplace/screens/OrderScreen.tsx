import type { JSX } from 'react';

import { getOrder, removeOrder } from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go, goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { InvoiceGroup } from '../components/InvoiceGroup';
import { OrderButtons } from '../components/OrderButtons';
import { OrderRow } from '../components/OrderRow';
import { useEntered } from '../hooks/useEntered';

function OrderDetails({ saved }: { saved: Order }) {
  const [order = saved] = useEntered([saved]) ?? [];
  const { timeZone } = useShop();
  const removal = useApiMutation(removeOrder);

  async function remove() {
    if (
      !(await confirm({
        title: i18n.t('Remove this order?'),
        message: i18n.t('Its invoice goes with it.'),
        confirmLabel: i18n.t('Remove'),
        destructive: true,
      }))
    )
      return;
    await removal
      .mutateAsync({ params: { id: order.id } })
      .then(goBack, toastError);
  }

  return (
    <>
      <Group>
        <OrderRow order={order} />
        <OrderButtons order={order} />
      </Group>
      <Group>
        <Row
          label={i18n.t('Seller')}
          detail={
            order.sellerIsPro ? i18n.t('Professional') : i18n.t('Private')
          }
          value={order.sellerName || i18n.t('Not given')}
        />
        <Row
          label={i18n.t('Ordered')}
          value={i18n.day(shopDay(order.orderedAt, timeZone))}
        />
        <Row
          label={i18n.t({ id: 'Receipt (of an order)', message: 'Receipt' })}
          value={
            order.receivedConfirmed
              ? i18n.t({ id: 'Confirmed (receipt)', message: 'Confirmed' })
              : i18n.t('Not confirmed')
          }
        />
        {order.inStock && (
          <Row
            label={i18n.t('See the piece in stock')}
            onPress={() => go('Item', { id: order.id })}
          />
        )}
      </Group>
      {(order.sellerIsPro || !order.externalId || order.invoice) && (
        <InvoiceGroup order={order} />
      )}
      {!order.externalId && !order.inStock && (
        <Group>
          <Row
            tone="danger"
            label={i18n.t('Remove order')}
            busy={removal.isPending}
            onPress={remove}
          />
        </Group>
      )}
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): JSX.Element {
  const query = useApi(
    getOrder,
    { params: { id: route.params.id } },
    { keepSaved: true },
  );
  return (
    <Screen
      actions={
        query.data
          ? [
              {
                icon: 'edit',
                label: i18n.t('Edit'),
                onPress: () => go('OrderForm', { id: route.params.id }),
              },
            ]
          : []
      }
    >
      <Loaded query={query}>{order => <OrderDetails saved={order} />}</Loaded>
    </Screen>
  );
}
