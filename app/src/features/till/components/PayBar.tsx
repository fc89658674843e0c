import { type JSX, memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { priceOf } from '@consign/domain/till/cart';

import { BottomBar } from '@app/components/Screen/BottomBar';
import { Text } from '@app/components/Text/Text';
import { OfflineBanner } from '@app/features/payment/components/OfflineBanner';
import { PayPanel } from '@app/features/payment/components/PayPanel';
import { useCheckoutBusy } from '@app/features/payment/hooks/useCheckout';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { usePayCart } from '../hooks/usePayCart';
import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';

interface Props {
  open: OpenPopup;
  showTotal?: boolean;
  /** Leaves out the cash handed over, where the camera needs its room. */
  compact?: boolean;
}

export const PayBar = memo(function Bar({
  open,
  showTotal,
  compact,
}: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const balance = useAppSelector(({ till: { cart } }) =>
    cart.pieces.length > 0 ? priceOf(cart).total : null,
  );
  const creditNotes = useAppSelector(state => state.till.cart.creditNotes);
  const part = useAppSelector(state => state.till.part);
  const tendered = useAppSelector(state => state.till.tendered);
  const setTendered = useCallback(
    (sum: number | null) => dispatch(tillActions.tenderedSet(sum)),
    [dispatch],
  );
  return (
    <View>
      <OfflineBanner />
      <BottomBar>
        {showTotal && (
          <View style={styles.total}>
            <Text>{i18n.t('Total')}</Text>
            <Text variant="largeTitle">{i18n.money(balance ?? 0)}</Text>
          </View>
        )}
        <PayPanel
          balance={balance}
          creditNotes={creditNotes}
          part={part}
          tendered={tendered}
          onTendered={setTendered}
          compact={compact}
          busy={useCheckoutBusy()}
          onPay={usePayCart(open)}
        />
      </BottomBar>
    </View>
  );
});

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -4,
  },
});
