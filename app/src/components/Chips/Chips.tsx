import { ScrollView, StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { Box } from '@app/device/bare-views';
import type { IconName } from '@app/theme/icons';
import { space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

/** One line of chips, which scrolls sideways. */
export function Chips({ children }: { children: ReactNode }): JSX.Element {
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.line}
      >
        {children}
      </ScrollView>
    </Box>
  );
}

interface ChipProps {
  label: string;
  /** When the label alone does not say what it does. */
  'aria-label'?: string;
  selected?: boolean;
  /** `expand` for a chip that opens a choice, `close` for one that clears. */
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => unknown;
}

export function Chip({
  label,
  selected = false,
  icon,
  role = 'button',
  ...pressing
}: ChipProps): JSX.Element {
  const palette = usePalette();
  const ink = selected ? 'onTint' : 'text';
  const backgroundColor = selected ? palette.tint : palette.fill;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...pressing}
      style={styles.target}
    >
      <Box style={[styles.chip, icon && styles.withIcon, { backgroundColor }]}>
        <Text
          variant="subhead"
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {icon && <Icon name={icon} size={17} color={ink} />}
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.l, gap: space.s },
  target: {
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TARGET,
    maxWidth: 260,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: TARGET / 2,
  },
  label: { flexShrink: 1 },
  withIcon: { paddingRight: space.s },
});
