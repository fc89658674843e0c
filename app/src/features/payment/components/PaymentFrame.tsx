import { type JSX, type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Banner } from '@app/components/Banner/Banner';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Outcome } from '@app/components/Outcome/Outcome';
import { Box } from '@app/device/bare-views';
import { haptic } from '@app/device/haptics';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { space } from '@app/theme/metrics';
import { isSideways, useWide } from '@app/theme/useWide';

import { useSettled } from '../hooks/useSettled';
import type { Wording } from '../situation';
import { refusalChanged } from '../slice';

interface Props {
  title: string;
  wording: Wording;
  /** Differs whenever the buttons do. */
  step?: string;
  /** What it shows was saved by a try that had got no reply. */
  recovered?: boolean;
  /** Under the wording. */
  children?: ReactNode;
  buttons: ReactNode;
}

const haptics = {
  success: 'success',
  danger: 'error',
  warning: 'warning',
} as const;

/** The shell of every payment state, which holds the amount in one place. */
export function PaymentFrame({
  title,
  wording,
  step = '',
  recovered,
  children,
  buttons,
}: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(state => state.payment.refusal);
  const { width, height } = useWindowDimensions();
  // On a phone held sideways, buttons underneath would hide the words.
  const sideways = isSideways(width, height);
  const wide = useWide();
  const settled = useSettled(step);
  const { icon, tone } = wording;
  const amount =
    wording.amount === undefined ? undefined : i18n.money(wording.amount);
  const headline = [wording.title, amount].filter(Boolean).join(', ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
    if (tone !== 'tint') haptic(haptics[tone]);
  }, [headline, tone]);

  const paddingTop = wide ? 0 : Math.max(0, (height - 720) / 2);
  const controls = (
    <View
      testID="payment-buttons"
      style={[styles.buttons, !settled && styles.deaf]}
    >
      {buttons}
    </View>
  );
  return (
    <ModalScreen
      title={title}
      cancelLabel={null}
      scroll={false}
      bottom={!sideways && controls}
    >
      {refusal ? (
        <Banner
          tone="danger"
          message={refusal}
          action={{
            label: i18n.t('OK'),
            onPress: () => dispatch(refusalChanged(null)),
          }}
        />
      ) : null}
      {recovered && (
        <Banner
          tone="tint"
          message={i18n.t(
            'This is the earlier try, which was saved. Nothing more was taken.',
          )}
        />
      )}
      {wording.cash ? (
        <Banner tone="success" icon="cash" message={wording.cash} />
      ) : null}
      <Box style={styles.columns}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.content}
          contentContainerStyle={{ paddingTop }}
        >
          <Box role="status" aria-live="polite">
            <Outcome
              icon={icon}
              tone={tone}
              amount={amount}
              title={wording.title}
              message={wording.lines.filter(Boolean).join('\n')}
            />
          </Box>
          {children}
        </ScrollView>
        {sideways && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.content}
            contentContainerStyle={styles.beside}
          >
            {controls}
          </ScrollView>
        )}
      </Box>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', marginTop: -space.l },
  content: { flex: 1, outlineOffset: -2 },
  beside: { flexGrow: 1, justifyContent: 'flex-end', padding: space.l },
  buttons: { gap: space.s },
  deaf: { pointerEvents: 'none' },
});
