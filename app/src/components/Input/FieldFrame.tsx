import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { Box } from '@app/device/bare-views';
import { space } from '@app/theme/metrics';

import { Separator } from '../Row/Separator';
import { Text } from '../Text/Text';

import { FieldError } from './FieldError';

export interface FieldText {
  label: string;
  /** Grey help under the value. An error takes its place. */
  hint?: string;
  error?: string;
}

interface Props extends FieldText {
  focused?: boolean;
  children: ReactNode;
}

/** A form row: a small label, the control, then its hint or error. */
export function FieldFrame({
  label,
  hint,
  error,
  focused,
  children,
}: Props): JSX.Element {
  const calm = focused ? 'tint' : 'secondary';
  return (
    <Box style={styles.frame}>
      <Text aria-hidden variant="footnote" color={error ? 'danger' : calm}>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="footnote" color="secondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      <Separator />
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.l, paddingTop: 9 },
  hint: { paddingBottom: space.s },
});
