import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { confirmReceipt } from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';

import { useApiMutation } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { toast, toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { HAIRLINE, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

function check({ id, itemDraft: piece, sellerName }: Order) {
  go('ItemForm', {
    newId: id,
    source: 'marketplace',
    title: piece.title,
    brand: piece.brand,
    size: piece.size,
    condition: piece.condition ?? undefined,
    purchasePrice: String(piece.purchasePrice),
    photos: piece.photos.join(','),
    sellerName,
  });
}

/** What is left to do with an order. */
export function OrderButtons({ order }: { order: Order }): JSX.Element | null {
  const palette = usePalette();
  const receipt = useApiMutation(confirmReceipt);
  if (order.inStock && order.receivedConfirmed) return null;

  const confirm = () =>
    receipt
      .mutateAsync({ params: { id: order.id } })
      .then(() => toast(i18n.t('Receipt confirmed')), toastError);
  return (
    <View
      role="group"
      aria-label={order.itemDraft.title}
      style={[styles.buttons, { borderColor: palette.separator }]}
    >
      <ButtonRow>
        {!order.inStock && (
          <Button
            kind="secondary"
            icon="edit"
            label={i18n.t({ id: 'Check (an order)', message: 'Check' })}
            onPress={() => check(order)}
          />
        )}
        {!order.receivedConfirmed && (
          <Button
            kind="secondary"
            icon="check"
            label={i18n.t({ id: 'Received (order)', message: 'Received' })}
            busy={receipt.isPending}
            onPress={confirm}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: HAIRLINE,
  },
});
