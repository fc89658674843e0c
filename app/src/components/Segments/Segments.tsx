import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { radius, space, TARGET } from '@app/theme/metrics';
import { usePalette, useScheme } from '@app/theme/usePalette';

import type { Option } from '../Picker/option';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

export interface SegmentsProps<Value extends string> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

/** Two to four short choices, side by side. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentsProps<Value>): JSX.Element {
  const palette = usePalette();
  const raised = useScheme() === 'dark' ? palette.separator : palette.group;
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: palette.fill },
              chosen && { backgroundColor: raised },
            ]}
          >
            <Text
              variant="subhead"
              centered
              bold={chosen}
              color={chosen ? 'text' : 'onFill'}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 3,
    borderRadius: radius.button,
  },
});
