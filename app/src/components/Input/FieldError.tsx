import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { fieldMessage } from '@consign/domain/api/field-errors';

import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';

import { useWatchedError } from '../Fields/hidden-errors';
import { Separator } from '../Row/Separator';
import { Text } from '../Text/Text';

interface Props {
  message?: string;
  /** As a row of its own, under the row that it is about. */
  row?: boolean;
}

export function FieldError({ message, row }: Props): JSX.Element | null {
  useWatchedError(Boolean(message));
  if (!message) return null;
  return (
    <Box style={row ? styles.row : styles.inline}>
      <Text role="alert" variant="footnote" color="danger">
        {fieldMessage(i18n, message)}
      </Text>
      {row && <Separator />}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: space.s },
  inline: { paddingBottom: space.s },
});
