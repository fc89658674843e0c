import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import type { Tone } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { radius, space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => unknown;
  /** From edge to edge, against a bar. Otherwise it sits like a group. */
  flush?: boolean;
}

const toneIcons: Record<Tone, IconName> = {
  tint: 'info',
  success: 'done',
  warning: 'warning',
  danger: 'error',
};

export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  flush,
}: Props): JSX.Element {
  const backgroundColor = usePalette()[`${tone}Soft`];
  return (
    <Box
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, !flush && styles.inset, { backgroundColor }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={tone} size={22} />
      <Text variant="subhead" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="subhead" bold color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
      {onDismiss && (
        <Box style={styles.dismiss}>
          <IconButton
            icon="close"
            label={i18n.t('Dismiss')}
            color={tone}
            size={20}
            onPress={onDismiss}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  inset: {
    marginHorizontal: space.l,
    marginBottom: space.l,
    borderRadius: radius.group,
  },
  message: { flex: 1, paddingVertical: space.m, fontWeight: '500' },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -space.s },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
});
