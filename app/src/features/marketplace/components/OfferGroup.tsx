import type { JSX } from 'react';

import { answerOffer } from '@consign/domain/marketplace/routes';
import type { Offer } from '@consign/domain/marketplace/schemas';
import { formatMoney } from '@consign/domain/money/format';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { go } from '@app/navigation/navigate';

const labels = {
  open: 'Seller’s offer',
  accepted: 'Offer accepted',
  declined: 'Offer declined',
};

export function OfferGroup({
  threadId,
  offer,
}: {
  threadId: string;
  offer: Offer;
}): JSX.Element {
  const answering = useApiMutation(answerOffer);
  const price = formatMoney(offer.price);

  async function answer(accept: boolean) {
    const sure = await confirm(
      accept
        ? { title: `Buy it for ${price}?`, confirmLabel: 'Accept' }
        : {
            title: 'Decline this offer?',
            confirmLabel: 'Decline',
            destructive: true,
          },
    );
    if (sure)
      await answering
        .mutateAsync({
          params: { id: threadId },
          body: { accept, price: offer.price },
        })
        .catch(toastError);
  }

  return (
    <Group>
      <Row bold label={labels[offer.status]} value={price} valueTone="text" />
      {offer.status === 'open' && (
        <>
          <Row
            tone="tint"
            label="Accept offer"
            disabled={answering.isPending}
            onPress={() => answer(true)}
          />
          <Row
            tone="danger"
            label="Decline offer"
            disabled={answering.isPending}
            onPress={() => answer(false)}
          />
        </>
      )}
      {offer.status === 'accepted' && (
        <Row label="See it in To receive" onPress={() => go('ToReceive')} />
      )}
    </Group>
  );
}
