import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { voucherName } from '@consign/domain/sales/title';
import type { CartVoucher } from '@consign/domain/till/cart';

import { Icon } from '@app/components/Icon/Icon';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { THUMBNAIL_SIZE } from '@app/components/Thumbnail/Thumbnail';
import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { tillActions } from '../slice';

export function VoucherLine({
  voucher,
}: {
  voucher: CartVoucher;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const { id, amount, holdId, holdName } = voucher;
  const title = voucherName(i18n, { holdId });
  return (
    <ItemRow
      title={title}
      facts={[holdName && i18n.t('Hold for {name}', { name: holdName })]}
      price={i18n.money(amount)}
      thumbnail={
        <Box style={styles.icon}>
          <Icon name={holdId ? 'hold' : 'giftCard'} size={28} />
        </Box>
      }
      action={{
        icon: 'remove',
        label: i18n.t('Remove {title}', { title }),
        onPress: () => dispatch(tillActions.voucherRemoved(id)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
