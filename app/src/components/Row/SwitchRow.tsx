import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { squareColors, WHITE } from '@app/theme/colors';
import { usePalette } from '@app/theme/usePalette';

import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<
  RowProps,
  'label' | 'detail' | 'icon' | 'iconColor' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so the track is only a picture of its state. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): JSX.Element {
  const palette = usePalette();
  const backgroundColor = value ? squareColors.green : palette.separator;
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Box style={[styles.track, value && styles.on, { backgroundColor }]}>
          <Box style={styles.knob} />
        </Box>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  on: { alignItems: 'flex-end' },
  knob: { width: 27, height: 27, borderRadius: 14, backgroundColor: WHITE },
});
