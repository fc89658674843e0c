import { type JSX, memo, useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { cents } from '@consign/domain/api/fields';
import { quickTenders } from '@consign/domain/till/tender';

import { KeyHint } from '@app/components/Button/KeyHint';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { keys } from '@app/device/function-keys';
import { useShortcuts } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { radius, space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { AmountPopup } from './AmountPopup';

interface Props {
  amount: number;
  /** Null is the exact amount. */
  tendered: number | null;
  onChange: (tendered: number | null) => void;
}

const short = (sum: number) => i18n.money(sum).replace(/[.,]00(?!\d)/, '');

/** The cash that the customer hands over, in one tap. */
export const QuickTenders = memo(function Tenders({
  amount,
  tendered,
  onChange,
}: Props): JSX.Element {
  const [typing, setTyping] = useState(false);
  const startTyping = useCallback(() => setTyping(true), []);

  useShortcuts({ [keys.tendered]: startTyping });
  const sums = quickTenders(amount, 3);
  const other = tendered !== null && !sums.includes(tendered);

  return (
    <Box
      role="group"
      aria-label={i18n.t('Cash handed over')}
      style={styles.tenders}
    >
      <Box style={styles.caption}>
        <Text variant="footnote" color="secondary">
          {i18n.t('Cash handed over')}
        </Text>
        {tendered === null ? (
          <Text variant="footnote" color="secondary">
            {i18n.t('Exact amount')}
          </Text>
        ) : (
          <Text variant="footnote" bold>
            {i18n.t('Change {amount}', {
              amount: i18n.money(tendered - amount),
            })}
          </Text>
        )}
      </Box>
      <Box style={styles.row}>
        {/* Keyed by place: a scan then rewrites the buttons instead of remaking them. */}
        {sums.map((sum, place) => (
          <Tender
            key={place}
            label={short(sum)}
            chosen={sum === tendered}
            onPress={() => onChange(sum === tendered ? null : sum)}
          />
        ))}
        <Tender
          label={other ? short(tendered) : i18n.t('Other')}
          shortcut={keys.tendered}
          chosen={other}
          onPress={startTyping}
        />
      </Box>
      {typing && (
        <AmountPopup
          title={i18n.t('Cash')}
          label={i18n.t('Handed over')}
          help={i18n.t('To pay: {amount}.', { amount: i18n.money(amount) })}
          initial={tendered}
          rule={cents.min(
            amount,
            i18n.t('This is too little. To take a part, split the payment.'),
          )}
          onDone={sum => onChange(sum === amount ? null : sum)}
          onClose={() => setTyping(false)}
        />
      )}
    </Box>
  );
});

const Tender = memo(function Sum(props: {
  label: string;
  shortcut?: string;
  chosen: boolean;
  onPress: () => void;
}): JSX.Element {
  const { label, shortcut, chosen, onPress } = props;
  const palette = usePalette();
  const look = chosen
    ? { backgroundColor: palette.tintSoft, borderColor: palette.tint }
    : { borderColor: palette.separator };
  const state = {
    [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: chosen,
  };
  return (
    <Box style={styles.cell}>
      <Tappable
        aria-label={label}
        {...state}
        onPress={onPress}
        style={[styles.tender, look]}
      >
        <Text variant="subhead" bold={chosen} color={chosen ? 'tint' : 'text'}>
          {label}
        </Text>
      </Tappable>
      {shortcut ? <KeyHint shortcut={shortcut} /> : null}
    </Box>
  );
});

const styles = StyleSheet.create({
  tenders: { gap: 6 },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', gap: space.s },
  cell: { flex: 1 },
  tender: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.button,
    outlineOffset: 1,
  },
});
