import { type JSX, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '@consign/domain/money/format';
import { priceOf } from '@consign/domain/till/cart';

import { BottomBar } from '@app/components/Screen/BottomBar';
import { Text } from '@app/components/Text/Text';
import { OfflineBanner } from '@app/features/payment/components/OfflineBanner';
import { PayPanel } from '@app/features/payment/components/PayPanel';
import { UnansweredWrites } from '@app/features/payment/components/UnansweredWrites';
import { useCheckoutBusy } from '@app/features/payment/hooks/useCheckout';
import { useAppSelector } from '@app/store/hooks';

import { usePayCart } from '../hooks/usePayCart';
import type { OpenPopup } from '../popups';

import { TillNotice } from './TillNotice';

interface Props {
  open: OpenPopup;
  showTotal?: boolean;
}

export const PayBar = memo(function Bar({
  open,
  showTotal,
}: Props): JSX.Element {
  const cart = useAppSelector(state => state.till.cart);
  const part = useAppSelector(state => state.till.part);
  const busy = useCheckoutBusy();
  const pay = usePayCart(open);
  const { total } = priceOf(cart);
  return (
    <View>
      <UnansweredWrites />
      <TillNotice />
      <OfflineBanner />
      <BottomBar>
        {showTotal && (
          <View style={styles.total}>
            <Text>Total</Text>
            <Text variant="largeTitle">{formatMoney(total)}</Text>
          </View>
        )}
        <PayPanel
          balance={cart.pieces.length > 0 ? total : null}
          creditNotes={cart.creditNotes}
          part={part}
          busy={busy}
          onPay={pay}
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
