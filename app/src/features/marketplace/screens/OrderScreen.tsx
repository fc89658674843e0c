import type { JSX } from 'react';

import { getOrder, removeOrder } from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';
import { formatDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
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
        title: 'Remove this order?',
        message: 'Its invoice goes with it.',
        confirmLabel: 'Remove',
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
          label="Seller"
          detail={order.sellerIsPro ? 'Professional' : 'Private'}
          value={order.sellerName || 'Not given'}
        />
        <Row
          label="Ordered"
          value={formatDay(shopDay(order.orderedAt, timeZone))}
        />
        <Row
          label="Receipt"
          value={order.receivedConfirmed ? 'Confirmed' : 'Not confirmed'}
        />
        {order.inStock && (
          <Row
            label="See the piece in stock"
            onPress={() => go('Item', { id: order.id })}
          />
        )}
      </Group>
      {(order.sellerIsPro || !order.externalId) && (
        <InvoiceGroup order={order} />
      )}
      {!order.externalId && !order.inStock && (
        <Group>
          <Row
            tone="danger"
            label="Remove order"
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
    <Screen>
      <Loaded query={query}>{order => <OrderDetails saved={order} />}</Loaded>
    </Screen>
  );
}
