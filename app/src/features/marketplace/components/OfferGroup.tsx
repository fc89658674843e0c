import type { JSX } from 'react';

import { answerOffer } from '@consign/domain/marketplace/routes';
import type { Offer } from '@consign/domain/marketplace/schemas';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const labels = () => ({
  open: i18n.t('Seller’s offer'),
  accepted: i18n.t('Offer accepted'),
  declined: i18n.t('Offer declined'),
});

export function OfferGroup({
  threadId,
  offer,
}: {
  threadId: string;
  offer: Offer;
}): JSX.Element {
  const answering = useApiMutation(answerOffer);
  const price = i18n.money(offer.price);

  async function answer(accept: boolean) {
    const sure = await confirm(
      accept
        ? {
            title: i18n.t('Buy it for {price}?', { price }),
            confirmLabel: i18n.t('Accept'),
          }
        : {
            title: i18n.t('Decline this offer?'),
            confirmLabel: i18n.t('Decline'),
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
      <Row bold label={labels()[offer.status]} value={price} valueTone="text" />
      {offer.status === 'open' && (
        <>
          <Row
            tone="tint"
            label={i18n.t('Accept offer')}
            disabled={answering.isPending}
            onPress={() => answer(true)}
          />
          <Row
            tone="danger"
            label={i18n.t('Decline offer')}
            disabled={answering.isPending}
            onPress={() => answer(false)}
          />
        </>
      )}
      {offer.status === 'accepted' && (
        <Row
          label={i18n.t('See it in To receive')}
          onPress={() => go('ToReceive')}
        />
      )}
    </Group>
  );
}
