import { type JSX, useState } from 'react';

import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { refundPart } from '@consign/domain/sales/giving-back';
import {
  methodLabels,
  type PaymentMethod,
} from '@consign/domain/sales/methods';
import { getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { errorMessage } from '@app/api/errors';
import { useApi } from '@app/api/hooks';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { tell } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { useCardChoices } from '@app/features/payment/hooks/useCardChoices';
import {
  useCheckout,
  useCheckoutBusy,
} from '@app/features/payment/hooks/useCheckout';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { LineChooser } from '../components/LineChooser';
import { useLineChoice } from '../hooks/useLineChoice';
import { methodIcon } from '../wording';

/** The sale's own methods, the one that can give most first, then a credit note. */
function refundMethods(sale: Sale): PaymentMethod[] {
  const own = [...sale.refundable].sort((a, b) => b.amount - a.amount);
  return [
    ...new Set([...own.map(each => each.method), 'credit_note' as const]),
  ];
}

function methodHint(sale: Sale, method: PaymentMethod, value: number) {
  if (method === 'credit_note')
    return 'To spend in the shop, at once or in parts';
  const part = refundPart(sale, method, value);
  if (part === value) return undefined;
  return `${formatMoney(part)} now, then ${formatMoney(value - part)} by the sale’s other method`;
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): JSX.Element {
  const query = useApi(getSale, { params: route.params });
  const online = useOnline();
  const checkout = useCheckout();
  const busy = useCheckoutBusy();
  const cards = useCardChoices();
  const choice = useLineChoice(query.data);
  const { itemIds, value } = choice;
  const [picked, setPicked] = useState<PaymentMethod | null>(null);
  const methods = query.data ? refundMethods(query.data) : [];
  const method = methods.find(each => each === picked) ?? methods[0];
  const card =
    query.data && method && cards.toGiveBack(query.data, method, 'refund');

  async function start(device: CardDevice | null) {
    if (!query.data || !method) return;
    const amount = refundPart(query.data, method, value);
    // The Payment screen takes over from here.
    goBack();
    try {
      const order = { itemIds, method, amount, inParts: amount < value };
      await checkout.refund(route.params.id, { ...order, device });
    } catch (error) {
      await tell({ title: 'Not refunded', message: errorMessage(error) });
    }
  }

  const bottom = (
    <Button
      label={
        itemIds.length > 0 ? `Refund ${formatMoney(value)}` : 'Choose a piece'
      }
      disabled={!online || itemIds.length === 0}
      busy={busy}
      onPress={() => card?.withDevice(start)}
    />
  );

  return (
    <ModalScreen bottom={choice.lines.length > 0 && bottom}>
      <Loaded query={query}>
        {sale => (
          <>
            {!online && (
              <Banner icon="offline" message="A refund needs a connection" />
            )}
            <LineChooser
              sale={sale}
              choice={choice}
              footer="They go back in stock once the refund is made."
            />
            {choice.lines.length > 0 && (
              <Group caption="Give back by" footer={card?.note ?? undefined}>
                {methods.map(each => (
                  <Row
                    key={each}
                    icon={methodIcon(each)}
                    label={methodLabels[each]}
                    detail={methodHint(sale, each, value)}
                    checked={each === method}
                    onPress={() => setPicked(each)}
                  />
                ))}
              </Group>
            )}
          </>
        )}
      </Loaded>
    </ModalScreen>
  );
}
