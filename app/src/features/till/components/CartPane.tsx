import { type JSX, memo } from 'react';
import { StyleSheet } from 'react-native';

import { isEmpty } from '@consign/domain/till/cart';

import { Button } from '@app/components/Button/Button';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { space, TARGET } from '@app/theme/metrics';

import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';

import { CartList } from './CartList';
import { PayBar } from './PayBar';
import { TillNotice } from './TillNotice';

/** The right-hand pane of a tablet or desktop. */
export const CartPane = memo(function Pane({
  open,
}: {
  open: OpenPopup;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const empty = useAppSelector(
    ({ till: { cart } }) => isEmpty(cart) && !cart.customer,
  );
  return (
    <>
      <Box style={styles.header}>
        <Text role="heading" aria-level={2} variant="title">
          {i18n.t('Cart')}
        </Text>
        {!empty && (
          <Button
            kind="plain"
            label={i18n.t({ id: 'Clear (cart)', message: 'Clear' })}
            onPress={() => dispatch(tillActions.cartCleared())}
          />
        )}
      </Box>
      <CartList open={open} beside />
      <TillNotice />
      <PayBar open={open} showTotal />
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET,
    marginTop: space.l,
    marginLeft: space.l,
    marginRight: space.xs,
  },
});
