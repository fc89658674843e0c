import { type JSX, memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { creditOf, hasGoods, totalOf } from '@consign/domain/till/cart';
import type { PayChoice } from '@consign/domain/till/payment-plan';

import { BottomBar } from '@app/components/Screen/BottomBar';
import { Text } from '@app/components/Text/Text';
import { toastError } from '@app/components/Toast/toast';
import { Box } from '@app/device/bare-views';
import { OfflineBanner } from '@app/features/payment/components/OfflineBanner';
import { PayPanel } from '@app/features/payment/components/PayPanel';
import { useCheckoutBusy } from '@app/features/payment/hooks/useCheckout';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { usePayCart } from '../hooks/usePayCart';
import type { OpenPopup } from '../popups';
import { takeCreditNote } from '../scanning';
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
  const cart = useAppSelector(state => state.till.cart);
  const choice = useAppSelector(state => state.till.choice);
  const change = useCallback(
    (changed: Partial<PayChoice>) =>
      dispatch(tillActions.choiceChanged(changed)),
    [dispatch],
  );
  const balance = hasGoods(cart) ? totalOf(cart) : null;
  return (
    <Box>
      <OfflineBanner />
      <BottomBar>
        {showTotal && (
          <Box style={styles.total}>
            <Text>{i18n.t('Total')}</Text>
            <Text variant="largeTitle">{i18n.money(balance ?? 0)}</Text>
          </Box>
        )}
        <PayPanel
          balance={balance}
          credit={creditOf(cart)}
          choice={choice}
          onChoice={change}
          onCreditNote={note =>
            void dispatch(takeCreditNote(note)).catch(toastError)
          }
          compact={compact}
          busy={useCheckoutBusy()}
          onPay={usePayCart(open)}
        />
      </BottomBar>
    </Box>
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
